import type { CsvRow } from "./csv-records.ts";

/** "2,5", or "1.234,5" with thousands separators. */
const COMMA_DECIMAL_PATTERN = /^[+\-−]?(?:\d*|[1-9]\d{0,2}(?:[. \u00A0\u202F]\d{3})+),\d+(?:e[+-]?\d+)?$/i;
const POINT_DECIMAL_PATTERN = /^[+\-−]?\d*\.\d+$/;
/** "1,234" and "1.234": the separator can mark thousands or decimals. */
const AMBIGUOUS_NUMBER_PATTERN = /^[+\-−]?[1-9]\d{0,2}[.,]\d{3}$/;

export interface CsvCell {
  rowNumber: number;
  text: string;
}

export function isCommaDecimal(text: string): boolean {
  return COMMA_DECIMAL_PATTERN.test(text);
}

export function isAmbiguousNumber(text: string): boolean {
  return AMBIGUOUS_NUMBER_PATTERN.test(text);
}

/** Returns any other text than a number with a decimal comma unchanged. */
export function toPointDecimal(text: string): string {
  return isCommaDecimal(text) ? text.replaceAll(/[.\s]/g, "").replace(",", ".") : text;
}

function groupCellsByColumn(rows: CsvRow[], isIncluded: (text: string) => boolean): Map<number, CsvCell[]> {
  const cellsByColumnIndex = new Map<number, CsvCell[]>();
  for (const { rowNumber, cells } of rows) {
    for (const [columnIndex, text] of cells.entries()) {
      if (!isIncluded(text)) continue;
      const column = cellsByColumnIndex.get(columnIndex) ?? [];
      column.push({ rowNumber, text });
      cellsByColumnIndex.set(columnIndex, column);
    }
  }
  return cellsByColumnIndex;
}

/** A column with any other comma, as in "Smith, J" or "1,2,3", holds text. */
function findCommaDecimalColumns(rows: CsvRow[]): Map<number, CsvCell[]> {
  const columns = groupCellsByColumn(rows, (text) => text.includes(","));
  return new Map([...columns].filter(([, cells]) => cells.every(({ text }) => isCommaDecimal(text))));
}

/**
 * Rewrites the columns of numbers that have decimal commas. If the separator of a number in them can also
 * mark thousands, returns that number's cell and the rows unchanged.
 */
export function normalizeDecimalCommas(rows: CsvRow[]): { rows: CsvRow[]; ambiguousCell?: CsvCell } {
  const commaColumns = findCommaDecimalColumns(rows);
  const commaCells = [...commaColumns.values()].flat();
  if (commaCells.every(({ text }) => isAmbiguousNumber(text))) return { rows, ambiguousCell: commaCells[0] };

  const pointColumns = groupCellsByColumn(rows, (text) => POINT_DECIMAL_PATTERN.test(text));
  const ambiguousCell = [...commaColumns.keys()]
    .flatMap((columnIndex) => pointColumns.get(columnIndex) ?? [])
    .find(({ text }) => isAmbiguousNumber(text));
  if (ambiguousCell) return { rows, ambiguousCell };

  return {
    rows: rows.map(({ rowNumber, cells }) => ({
      rowNumber,
      cells: cells.map((text, columnIndex) => (commaColumns.has(columnIndex) ? toPointDecimal(text) : text)),
    })),
  };
}
