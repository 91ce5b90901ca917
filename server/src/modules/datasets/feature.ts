import type { Feature, Point } from "geojson";
import type { Cell, DatasetRow } from "./dataset.ts";

export type RowFeature = Feature<Point | null, Record<string, Cell>> & { id: string };

/** An RFC 7946 feature: WGS 84, longitude first, and with every column, null where there is no answer. */
export function convertRowToFeature({ table, rowId, cells, geometry }: DatasetRow): RowFeature {
  const properties: Record<string, Cell> = {};
  for (const [index, { name }] of table.columns.entries()) properties[name] = cells[index] ?? null;
  return {
    type: "Feature",
    id: rowId,
    geometry: geometry && { type: "Point", coordinates: [geometry.lon, geometry.lat] },
    properties,
  };
}
