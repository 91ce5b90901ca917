declare module "@esri/proj-codes" {
  export interface EsriCoordinateSystem {
    wkid: number;
    latestWkid: number;
    description: string;
    /** `codechange` marks an older WKID of `latestWkid`. */
    deprecated: "no" | "yes" | "codechange";
    wkt: string;
    wkt2?: string;
    authority: string;
    extent?: { areaname: string; slat: number; nlat: number; llon: number; rlon: number }[];
  }

  export function lookup(code: number): EsriCoordinateSystem | undefined;
}
