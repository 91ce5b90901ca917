import proj4 from "proj4";
import type { LatLon } from "@/lib/geo/web-mercator";

/** Metres in EPSG:27700. */
export interface GridExtent {
  xmin: number;
  ymin: number;
  xmax: number;
  ymax: number;
}

// `towgs84` holds the seven parameters of EPSG:1314, "OSGB36 to WGS 84 (6)".
const converter = proj4(
  "+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy +units=m " +
    "+towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489",
);

/** `x` is the easting and `y` the northing. */
export function projectToGrid({ lat, lon }: LatLon): { x: number; y: number } {
  return converter.forward({ x: lon, y: lat });
}

export function unprojectFromGrid(easting: number, northing: number): LatLon {
  const { x: lon, y: lat } = converter.inverse({ x: easting, y: northing });
  return { lat, lon };
}

export function listGridCorners({ xmin, ymin, xmax, ymax }: GridExtent): LatLon[] {
  return [xmin, xmax].flatMap((x) => [ymin, ymax].map((y) => unprojectFromGrid(x, y)));
}
