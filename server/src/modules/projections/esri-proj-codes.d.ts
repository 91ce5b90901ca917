declare module "@esri/proj-codes" {
  export interface EsriCoordinateSystem {
    latestWkid: number;
    wkt: string;
    wkt2?: string;
    authority: string;
    extent?: { areaname: string; slat: number; nlat: number; llon: number; rlon: number }[];
  }

  export function lookup(code: number): EsriCoordinateSystem | undefined;
}
