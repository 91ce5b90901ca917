import { hasOuterWhitespace, type ColumnStatistics } from "./column-statistics.ts";
import { buildFields, type Field, type FieldFormat } from "./layers.ts";
import { NameAllocator, SHAPEFILE_FIELD_NAME_RULES } from "./names.ts";
import type { SpooledColumn, TableSpool } from "./table-spool.ts";
import { truncateUtf8 } from "./text.ts";

export const MAX_TEXT_BYTES = 254;
const DATE_WIDTH = "YYYYMMDD".length;
/** Readers take a field of up to this width as a 32-bit integer. */
const INT32_WIDTH = 9;
/** A dBase number has no exponent. A column that needs more characters than this is written as text. */
const MAX_NUMBER_WIDTH = 40;
/** The longest result of `String(number)`. */
const NUMBER_TEXT_WIDTH = 25;

/** Includes the minus sign. */
function getIntegerPartWidth({ minNumber, maxNumber }: ColumnStatistics): number {
  const digitCount = BigInt(Math.trunc(Math.max(-minNumber, maxNumber))).toString().length;
  return digitCount + (minNumber < 0 ? 1 : 0);
}

function getTextFormat({ maxTextBytes }: ColumnStatistics, minWidth: number): FieldFormat {
  return {
    type: "text",
    width: Math.min(Math.max(maxTextBytes, minWidth), MAX_TEXT_BYTES),
    convertCell: (cell) => truncateUtf8(String(cell), MAX_TEXT_BYTES),
  };
}

function getDecimalFormat(statistics: ColumnStatistics): FieldFormat {
  // With no decimal place, readers would take the field as an integer.
  const precision = Math.max(statistics.maxFractionLength, 1);
  const width = Math.max(getIntegerPartWidth(statistics), INT32_WIDTH) + ".".length + precision;
  if (width > MAX_NUMBER_WIDTH || statistics.hasText) return getTextFormat(statistics, NUMBER_TEXT_WIDTH);
  return { type: "real", width, precision };
}

function getFieldFormat({ column, statistics }: SpooledColumn): FieldFormat {
  switch (column.type) {
    case "integer": {
      const width = Math.max(getIntegerPartWidth(statistics), INT32_WIDTH);
      return { type: width > INT32_WIDTH ? "int64" : "int32", width };
    }
    case "decimal":
      return getDecimalFormat(statistics);
    case "date":
      return { type: "date", width: DATE_WIDTH };
    // A dBase date has no time.
    case "datetime":
    case "time":
    case "text":
      return getTextFormat(statistics, 1);
  }
}

/** Each field is as wide as its longest value. */
export function buildShapefileFields(spool: TableSpool): Field[] {
  const allocator = new NameAllocator(SHAPEFILE_FIELD_NAME_RULES);
  return buildFields(spool, (spooledColumn) => {
    const preferredName = spooledColumn.column.name;
    const name = allocator.allocateName(preferredName);
    return [{ ...spooledColumn, ...getFieldFormat(spooledColumn), name, preferredName }];
  });
}

/** A dBase field is padded with spaces, so readers trim its text. */
export function isTextAltered(text: string): boolean {
  return Buffer.byteLength(text) > MAX_TEXT_BYTES || hasOuterWhitespace(text);
}

export function hasAlteredText({ statistics }: Field): boolean {
  return statistics.maxTextBytes > MAX_TEXT_BYTES || statistics.hasOuterWhitespace;
}
