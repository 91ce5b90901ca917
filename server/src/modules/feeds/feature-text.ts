import type { Cell, ColumnType, DatasetRow, DatasetTable } from "../datasets/dataset.ts";
import { convertRowToFeature } from "../datasets/feature.ts";
import type { Link } from "./ogc-schemas.ts";
import { listPropertyColumns } from "./property-columns.ts";

type FormatFeature = (row: DatasetRow, links?: Link[]) => string;

/** A whole decimal is written `3.0`: a client that infers an integer from `3` truncates a later `4.5`. */
function formatCell(cell: Cell, type: ColumnType): string {
  return type === "decimal" && Number.isSafeInteger(cell) ? `${String(cell)}.0` : JSON.stringify(cell);
}

export function createFeatureFormatter(table: DatasetTable): FormatFeature {
  const properties = listPropertyColumns(table).map(({ name, type }) => ({
    key: JSON.stringify(name),
    type,
  }));
  return (row, links) => {
    const members = JSON.stringify({ ...convertRowToFeature(row), properties: undefined, links });
    const entries = properties.map(
      ({ key, type }, index) => `${key}:${formatCell(row.cells[index] ?? null, type)}`,
    );
    return `${members.slice(0, -1)},"properties":{${entries.join(",")}}}`;
  };
}

/** Yields a GeoJSON feature collection one batch at a time, so that a page of large responses is never cut. */
export async function* formatFeaturePage(
  table: DatasetTable,
  batches: AsyncIterable<DatasetRow[]>,
  links: Link[],
): AsyncGenerator<string> {
  const formatFeature = createFeatureFormatter(table);
  let featureCount = 0;
  yield '{"type":"FeatureCollection","features":[';
  for await (const rows of batches) {
    if (rows.length === 0) continue;
    yield (featureCount > 0 ? "," : "") + rows.map((row) => formatFeature(row)).join(",");
    featureCount += rows.length;
  }
  yield `],"numberReturned":${featureCount},"links":${JSON.stringify(links)}}`;
}
