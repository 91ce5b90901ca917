import { read, SSF, type CellObject, type Range, type WorkBook } from "@e965/xlsx";
import { createDamagedFileError, createInvalidFileError } from "../../../../imports/errors.ts";
import { assertZipIntact } from "../../../../imports/zip-check.ts";

const ZIP_SIGNATURE = Buffer.from("504b0304", "hex");
/** Of a compound file, which holds an .xls workbook or an encrypted .xlsx. */
const COMPOUND_FILE_SIGNATURE = Buffer.from("d0cf11e0a1b11ae1", "hex");
const WORKBOOK_ENTRY_PATTERN = /^xl\/workbook\.(?:xml|bin)$|^content\.xml$/i;
const SIGNIFICANT_DIGIT_COUNT = 15;
/** SheetJS throws on some other formats. */
const PERCENT_FORMAT_PATTERN = /^[#0,.]+(?:\\? )?(?:\\?%|" ?%")$/;

interface NumberFormats {
  is_date(format: string): boolean;
  format(format: string | number, value: number, options?: { date1904: boolean }): string;
}

// eslint-disable-next-line @typescript-eslint/no-unsafe-assignment -- SheetJS gives SSF no type.
const numberFormats: NumberFormats = SSF;

export interface SheetRow {
  /** From 1, as a spreadsheet shows it. */
  rowNumber: number;
  /** Trimmed values. A number has a decimal point and no format, and a date is in ISO 8601. */
  cells: (string | undefined)[];
  /** By column index, what a spreadsheet shows for a formatted number, such as "50%". */
  displayTexts?: Map<number, string>;
  /** By column index, the cells that have no value: an error such as "#REF!", or a formula with no result. */
  faultyTexts?: Map<number, string>;
  /** The filled cells that are merged with the row below. */
  mergedColumnIndexes?: number[];
}

export interface Sheet {
  name: string;
  /** Without the empty ones. */
  rows: SheetRow[];
}

function hasSignature(content: Uint8Array, signature: Buffer): boolean {
  return signature.equals(content.subarray(0, signature.length));
}

/** Without this check SheetJS reads any bytes as a text table. */
async function assertWorkbookFormat(content: Uint8Array): Promise<void> {
  if (hasSignature(content, COMPOUND_FILE_SIGNATURE)) return;
  const entryNames = hasSignature(content, ZIP_SIGNATURE) ? await assertZipIntact(content, "workbook") : [];
  if (entryNames.some((name) => WORKBOOK_ENTRY_PATTERN.test(name))) return;
  throw createInvalidFileError("file is not an Excel workbook; save it as .xlsx");
}

function parseWorkbook(content: Uint8Array): WorkBook {
  try {
    // Without sheetStubs, SheetJS skips a formula that has no saved result.
    return read(content, { dense: true, sheetStubs: true, cellNF: true, cellText: false, cellHTML: false });
  } catch (error) {
    const isEncrypted = error instanceof Error && /password|encrypt/i.test(error.message);
    if (isEncrypted) throw createInvalidFileError("workbook is encrypted; save it without a password");
    throw createDamagedFileError("workbook", error);
  }
}

function formatNumberCell(value: number, format: string, date1904: boolean): string {
  const numberText = String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  if (!numberFormats.is_date(format)) return numberText;
  const dateFormat = Number.isInteger(value) ? "yyyy-mm-dd" : 'yyyy-mm-dd"T"hh:mm:ss';
  // A number outside the calendar formats as empty text.
  return numberFormats.format(value < 1 ? "hh:mm" : dateFormat, value, { date1904 }) || numberText;
}

/** U+0000 and lone surrogates cannot be stored in jsonb. */
function cleanText(text: string): string {
  return text.trim().replace(/\r\n?/g, "\n").replaceAll("\0", "\uFFFD").toWellFormed();
}

function readRow(cells: (CellObject | undefined)[], rowNumber: number, date1904: boolean): SheetRow {
  const row: SheetRow = { rowNumber, cells: [] };
  // forEach skips the holes of a sparse array, such as the thousand empty columns that some sheets declare.
  cells.forEach((cell, columnIndex) => {
    const { t: cellType, v: value, f: formula, z: format = "General" } = cell ?? {};
    if (cellType === "e" || (cellType === "z" && formula !== undefined)) {
      (row.faultyTexts ??= new Map()).set(columnIndex, formula === undefined ? "an error" : `=${formula}`);
    } else if (typeof value === "number") {
      row.cells[columnIndex] = formatNumberCell(value, String(format), date1904);
      if (PERCENT_FORMAT_PATTERN.test(String(format)))
        (row.displayTexts ??= new Map()).set(columnIndex, numberFormats.format(format, value));
    } else if (typeof value === "boolean") {
      row.cells[columnIndex] = value ? "TRUE" : "FALSE";
    } else if (typeof value === "string" && value.trim() !== "") {
      row.cells[columnIndex] = cleanText(value);
    }
  });
  return row;
}

function markMergedCells(rows: SheetRow[], merges: Range[]): void {
  const rowsByIndex = new Map(rows.map((row) => [row.rowNumber - 1, row]));
  for (const { s: start, e: end } of merges) {
    const row = rowsByIndex.get(start.r);
    if (end.r > start.r && row?.cells[start.c]) (row.mergedColumnIndexes ??= []).push(start.c);
  }
}

/** Refuses a wrong, damaged or oversized file with `invalid_file`. */
export async function readWorkbook(content: Uint8Array): Promise<Sheet[]> {
  await assertWorkbookFormat(content);
  const workbook = parseWorkbook(content);
  const date1904 = workbook.Workbook?.WBProps?.date1904 ?? false;
  return workbook.SheetNames.map((name) => {
    const rows: SheetRow[] = [];
    const sheet = workbook.Sheets[name];
    // SheetJS skips a sheet that it cannot parse.
    if (!sheet) throw createDamagedFileError(`sheet "${name}"`, undefined);
    sheet["!data"]?.forEach((cells, rowIndex) => {
      const row = readRow(cells, rowIndex + 1, date1904);
      if (row.cells.length > 0 || row.faultyTexts) rows.push(row);
    });
    markMergedCells(rows, sheet["!merges"] ?? []);
    return { name, rows };
  });
}
