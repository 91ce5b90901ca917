import type { DatasetTable } from "../../datasets/dataset.ts";
import type { ExportContext, ExportNotice } from "../export-writer.ts";
import type { Layer } from "./layers.ts";

export const MAX_LISTED_ITEM_COUNT = 30;

/** Adds one notice for all of `items`, or none if there are none. */
export function reportItems(
  context: ExportContext,
  kind: ExportNotice["kind"],
  introduction: string,
  items: string[],
): void {
  if (items.length === 0) return;
  const unlistedCount = items.length - MAX_LISTED_ITEM_COUNT;
  const remainder = unlistedCount > 0 ? ` and ${unlistedCount.toLocaleString("en")} more` : "";
  const list = items.slice(0, MAX_LISTED_ITEM_COUNT).join(", ");
  context.addNotice({ kind, message: `${introduction}: ${list}${remainder}.` });
}

export function reportRenamedTables(
  context: ExportContext,
  tables: { table: DatasetTable; name: string }[],
): void {
  const renames = tables
    .filter(({ table, name }) => name !== table.name)
    .map(({ table, name }) => `${table.name} → ${name}`);
  reportItems(context, "renamed", "These tables were renamed to suit the format", renames);
}

export function listFieldRenames(layers: Layer[]): string[] {
  const renames = layers
    .flatMap(({ fields }) => fields)
    .filter(({ name, preferredName }) => name !== preferredName)
    .map(({ name, preferredName }) => `${preferredName} → ${name}`);
  return [...new Set(renames)];
}

/** Reports the tables that were renamed or split, and the fields that were renamed. */
export function reportLayout(context: ExportContext, layers: Layer[]): void {
  const firstLayers = layers.filter(({ partNumber }) => partNumber === 1);
  const tableNames = firstLayers.map(({ spool, name }) => ({ table: spool.table, name }));
  reportRenamedTables(context, tableNames);
  reportItems(context, "renamed", "These fields were renamed to suit the format", listFieldRenames(layers));

  const laterLayers = layers.filter(({ partNumber }) => partNumber > 1);
  reportItems(
    context,
    "split",
    "A table had too many fields for one layer. Join these layers to it by their ID field",
    laterLayers.filter(({ rowRange }) => rowRange.start === 0).map(({ name }) => name),
  );
  reportItems(
    context,
    "split",
    "A table had too many rows for one file. They continue in",
    laterLayers.filter(({ rowRange }) => rowRange.start > 0).map(({ name }) => name),
  );
}
