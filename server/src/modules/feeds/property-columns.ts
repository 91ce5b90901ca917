import type { DatasetColumn, DatasetTable } from "../datasets/dataset.ts";
import { NameAllocator, type NameRules } from "../exports/gis/names.ts";

export const GEOMETRY_NAME = "geometry";

const PROPERTY_NAME_RULES: NameRules = {
  maxLength: Infinity,
  sanitizeName: (name) => name,
  // GDAL gives a feature's own id as a field named "id".
  reservedNames: ["id", GEOMETRY_NAME],
};

/** The table's columns, renamed where GDAL and ArcGIS, which ignore case, would take one for another. */
export function listPropertyColumns({ columns }: DatasetTable): DatasetColumn[] {
  const allocator = new NameAllocator(PROPERTY_NAME_RULES);
  const namesByColumn = new Map(
    columns
      .toSorted((a, b) => a.publicationIndex - b.publicationIndex)
      .map((column) => [column, allocator.allocateName(column.name)]),
  );
  return columns.map((column) => ({ ...column, name: namesByColumn.get(column) ?? column.name }));
}
