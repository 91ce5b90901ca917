// What the GeoPackage and the file geodatabase have in common.

import type { DatasetColumn } from "../../datasets/dataset.ts";
import { allocateUniqueName } from "../../datasets/unique-names.ts";
import type { ExportContext } from "../export-writer.ts";
import { DomainRegistry, MAX_DOMAIN_CHOICE_COUNT } from "./domains.ts";
import {
  buildFields,
  planLayers,
  type Field,
  type FieldFormat,
  type Layer,
  type TableFields,
} from "./layers.ts";
import { NameAllocator, type NameRules } from "./names.ts";
import { reportItems, reportLayout } from "./notices.ts";
import type { SpooledColumn, TableSpool } from "./table-spool.ts";
import { convertToSingleLine, truncateUtf8 } from "./text.ts";

/** A geodatabase's limit is 255 characters. The remainder is for a suffix that makes the alias unique. */
const MAX_ALIAS_BYTES = 230;
const MAX_YEAR = 9999;

/** Null past `MAX_YEAR`, where GDAL would fail the conversion. The column's `_local` field keeps the value. */
function convertToUtc(cell: string | number): string | null {
  const time = new Date(cell);
  return time.getUTCFullYear() > MAX_YEAR ? null : time.toISOString();
}

export const UTC_DATETIME_FORMAT: FieldFormat = { type: "datetime", convertCell: convertToUtc };

export interface DatabaseFormat {
  tableNameRules: NameRules;
  fieldNameRules: NameRules;
  maxFieldCount: number;
  getTextFormat: (column: SpooledColumn) => FieldFormat;
  getIntegerFormat: (column: SpooledColumn) => FieldFormat;
  dateFormat: FieldFormat;
  /** Removes the characters that an alias cannot hold. */
  sanitizeAlias: (label: string) => string;
}

function getFieldFormat(spooledColumn: SpooledColumn, format: DatabaseFormat): FieldFormat {
  const { type } = spooledColumn.column;
  switch (type) {
    case "text":
    case "time":
      return format.getTextFormat(spooledColumn);
    case "integer":
      return format.getIntegerFormat(spooledColumn);
    case "decimal":
      if (!spooledColumn.statistics.hasText) return { type: "real" };
      return { ...format.getTextFormat(spooledColumn), convertCell: String };
    case "date":
      return format.dateFormat;
    case "datetime":
      return UTC_DATETIME_FORMAT;
  }
}

/** The other timestamps are the server's, and already in UTC. */
function hasDeviceOffset({ type, source, name }: DatasetColumn): boolean {
  return type === "datetime" && (source.kind === "answer" || name === "submitted_at");
}

function convertToAlias(label: string, { sanitizeAlias }: DatabaseFormat): string {
  return truncateUtf8(sanitizeAlias(convertToSingleLine(label)), MAX_ALIAS_BYTES);
}

function buildTableFields(spool: TableSpool, format: DatabaseFormat, domains?: DomainRegistry): Field[] {
  const allocator = new NameAllocator(format.fieldNameRules);
  // GeoPackage requires a table's aliases to be unique.
  const usedAliases = new Set<string>();

  return buildFields(spool, (spooledColumn) => {
    const { column } = spooledColumn;
    const label = convertToAlias(column.label, format);
    function createField(preferredName: string, alias: string, fieldFormat: FieldFormat): Field {
      const name = allocator.allocateName(preferredName);
      return {
        ...spooledColumn,
        ...fieldFormat,
        name,
        preferredName,
        alias: allocateUniqueName(alias, usedAliases),
      };
    }

    const field = createField(column.name, label, getFieldFormat(spooledColumn, format));
    if (column.source.kind === "answer") field.domain = domains?.findDomain(column.source.question);
    if (!hasDeviceOffset(column)) return [field];
    return [
      field,
      createField(`${column.name}_local`, `${label} (local)`, format.getTextFormat(spooledColumn)),
    ];
  });
}

function reportFieldChanges(
  context: ExportContext,
  tables: TableFields[],
  format: DatabaseFormat,
  domains?: DomainRegistry,
): void {
  const fields = tables.flatMap((table) => table.fields);
  reportItems(
    context,
    "changed",
    "Dates with a time are in UTC. These fields hold them as text, in the device's own time zone",
    fields.filter(({ column, type }) => hasDeviceOffset(column) && type === "text").map(({ name }) => name),
  );
  reportItems(
    context,
    "shortened",
    "The aliases of these fields are shorter than their labels",
    fields
      .filter(({ column }) => convertToAlias(column.label, format) !== convertToSingleLine(column.label))
      .map(({ name }) => name),
  );
  reportItems(
    context,
    "changed",
    `These lists have over ${MAX_DOMAIN_CHOICE_COUNT.toLocaleString("en")} choices, so their fields have no domain`,
    [...(domains?.oversizedListIds ?? [])],
  );
}

/** Also reports everything that the layers change. */
export function planDatabaseLayers(
  context: ExportContext,
  spools: TableSpool[],
  format: DatabaseFormat,
): Layer[] {
  const domains = context.choiceFormat === "values" ? new DomainRegistry(context.dataset) : undefined;
  const tables = spools.map((spool) => ({ spool, fields: buildTableFields(spool, format, domains) }));
  const limits = { maxFieldCount: format.maxFieldCount, maxRecordBytes: Infinity, maxTableBytes: Infinity };
  const layers = planLayers(tables, format.tableNameRules, limits);
  reportLayout(context, layers);
  reportFieldChanges(context, tables, format, domains);
  return layers;
}
