import { getOrCreateValue } from "@cairnfield/form-engine/authoring";
import { ProblemError } from "../../../http/problem.ts";
import { readDataFile } from "../../../imports/csv-reader.ts";
import type { NamedFile } from "../../../imports/named-file.ts";
import { quoteExcerpt, type IssueLog } from "./issue-log.ts";
import type { SheetFormat } from "./sheets/headers.ts";
import { Table } from "./sheets/table.ts";
import type { Sheet } from "./sheets/workbook-reader.ts";

/** `cause` completes a sentence whose subject is the cell that refers to the file. */
type FileResult = { table: Table; cause?: undefined } | { table?: undefined; cause: string };

export function removeCsvExtension(fileName: string): string {
  return fileName.replace(/\.csv$/i, "");
}

/** Forms name a file with or without its extension, and Windows ignores letter case. */
export function toFileKey(fileName: string): string {
  return removeCsvExtension(fileName).normalize().toLowerCase();
}

function readCsvFile(
  { name, content }: NamedFile,
  expectedColumnNames: string[],
  format: SheetFormat,
): FileResult {
  try {
    const { columnNames, headerRowNumber, rows } = readDataFile(content, expectedColumnNames);
    return { table: new Table(name, { rowNumber: headerRowNumber, cells: columnNames }, rows, format) };
  } catch (error) {
    if (!(error instanceof ProblemError)) throw error;
    return { cause: `needs the file ${quoteExcerpt(name)}, which cannot be read: ${error.message}.` };
  }
}

function readDataSheet({ name, rows }: Sheet, format: SheetFormat): FileResult {
  const [headerRow = { rowNumber: 1, cells: [] }] = rows;
  return { table: new Table(name, headerRow, rows.slice(1), format) };
}

/** The CSV files that come with a form, and the sheets that stand for one. A file wins over its sheet. */
export class AttachedFiles {
  readonly missingFileNames = new Set<string>();
  private readonly resultsByKey = new Map<string, Map<SheetFormat, FileResult>>();

  constructor(
    readonly csvFiles: NamedFile[],
    readonly dataSheets: Sheet[],
  ) {}

  hasFile(fileName: string): boolean {
    return [...this.csvFiles, ...this.dataSheets].some(({ name }) => toFileKey(name) === toFileKey(fileName));
  }

  /** Reads a file once in each format. `expectedColumnNames` help to find its header. */
  readFile(fileName: string, expectedColumnNames: string[], format: SheetFormat): FileResult {
    const resultsByFormat = getOrCreateValue(this.resultsByKey, toFileKey(fileName), () => new Map());
    return getOrCreateValue(resultsByFormat, format, () =>
      this.readUncachedFile(fileName, expectedColumnNames, format),
    );
  }

  reportUnusedFiles(log: IssueLog): void {
    for (const { name } of this.csvFiles) {
      if (this.resultsByKey.has(toFileKey(name))) continue;
      log.addWarning({ sheet: name, row: 1 }, "The form does not refer to this file, so it is ignored.");
    }
  }

  private readUncachedFile(fileName: string, expectedColumnNames: string[], format: SheetFormat): FileResult {
    const hasName = ({ name }: { name: string }): boolean => toFileKey(name) === toFileKey(fileName);
    const csvFile = this.csvFiles.find(hasName);
    if (csvFile) return readCsvFile(csvFile, expectedColumnNames, format);
    const dataSheet = this.dataSheets.find(hasName);
    if (dataSheet) return readDataSheet(dataSheet, format);
    const missingFileName = /\.csv$/i.test(fileName) ? fileName : `${fileName}.csv`;
    this.missingFileNames.add(missingFileName);
    return {
      cause: `needs the file ${quoteExcerpt(missingFileName)}, which is missing. Add it to the import.`,
    };
  }
}
