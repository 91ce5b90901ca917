import type { CsvRow } from "./csv-records.ts";

/** "2,5", or "1.234,5" with thousands separators. */
const COMMA_DECIMAL_PATTERN = /^[+\-−]?(?:\d*|[1-9]\d{0,2}(?:[. \u00A0\u202F]\d{3})+),\d+(?:e[+-]?\d+)?$/i;
const POINT_DECIMAL_PATTERN = /^[+\-−]?\d*\.\d+$/;
/** "1,234" and "1.234": the separator can mark thousands or decimals. */
const AMBIGUOUS_NUMBER_PATTERN = /^[+\-−]?[1-9]\d{0,2}[.,]\d{3}$/;

interface CsvCell {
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

function hasCertainDecimal(cells: CsvCell[]): boolean {
  return cells.some(({ text }) => !isAmbiguousNumber(text));
}

/**
 * Gives decimal points to the columns of numbers that have decimal commas. A column in which a separator can
 * also mark thousands is left unchanged, and its first such cell is in `ambiguousCells`.
 */
export function normalizeDecimalCommas(
  rows: CsvRow[],
  delimiter: string,
): { rows: CsvRow[]; ambiguousCells: CsvCell[] } {
  const commaColumns = findCommaDecimalColumns(rows);
  if (commaColumns.size === 0) return { rows, ambiguousCells: [] };
  const pointColumns = groupCellsByColumn(rows, (text) => POINT_DECIMAL_PATTERN.test(text));
  // Comma delimiters and decimal points: the file's locale has no decimal comma, so "1,2" is text.
  if (delimiter === "," && [...pointColumns.keys()].some((columnIndex) => !commaColumns.has(columnIndex))) {
    return { rows, ambiguousCells: [] };
  }

  const hasCommaLocale = delimiter !== "," && [...commaColumns.values()].some(hasCertainDecimal);
  const ambiguousCells: CsvCell[] = [];
  const decimalColumnIndexes = new Set<number>();
  for (const [columnIndex, commaCells] of commaColumns) {
    const uncertainCells =
      hasCommaLocale || hasCertainDecimal(commaCells) ? pointColumns.get(columnIndex) : commaCells;
    const ambiguousCell = uncertainCells?.find(({ text }) => isAmbiguousNumber(text));
    if (ambiguousCell) ambiguousCells.push(ambiguousCell);
    else decimalColumnIndexes.add(columnIndex);
  }

  const normalizedRows = rows.map(({ rowNumber, cells }) => ({
    rowNumber,
    cells: cells.map((text, index) => (decimalColumnIndexes.has(index) ? toPointDecimal(text) : text)),
  }));
  return { rows: normalizedRows, ambiguousCells };
}
