import type { Point } from "../projections/geometry.ts";

export interface WmsTileSource {
  type: "wms";
  url: string;
  layerNames: string[];
  version: string;
  format: string;
  crsName: string;
  /** Whether BBOX lists y before x. */
  isNorthingFirst: boolean;
  /** The GDAL definition of `crsName`; null when that is Web Mercator. */
  warpDefinition: string | null;
}

export interface ArcgisCacheTileSource {
  type: "arcgis_cache";
  url: string;
  /** The GDAL definition of the tiles' coordinate system. */
  definition: string;
  isWebMercator: boolean;
  /** The top left corner of row 0, column 0. */
  origin: Point;
  tileWidth: number;
  tileHeight: number;
  /** `resolution` is in the coordinate system's units per pixel. */
  levels: { level: number; resolution: number }[];
}

/** Everything, other than credentials, that decides how a layer's tiles are made. */
export type TileSource =
  | { type: "xyz"; url: string }
  | WmsTileSource
  | { type: "arcgis_export"; url: string }
  | ArcgisCacheTileSource
  | { type: "geojson"; color: string };
