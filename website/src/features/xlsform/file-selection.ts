import { v4 as createUuid } from "uuid";
import { findFileSizeError } from "~/api/refusal-text";
import type { ChosenFile } from "~/api/xlsforms";

export const ACCEPTED_EXTENSIONS = ".xlsx,.xls,.csv";

export interface FileSelection {
  workbook: ChosenFile | undefined;
  csvFiles: ChosenFile[];
}

export interface FileRefusal {
  fileName: string;
  reason: string;
}

export const EMPTY_SELECTION: FileSelection = { workbook: undefined, csvFiles: [] };

function isWorkbook({ name }: File): boolean {
  return /\.xlsx?$/i.test(name);
}

function findRefusalReason(file: File, workbookCount: number): string | null {
  if (!isWorkbook(file) && !/\.csv$/i.test(file.name))
    return "It is not an Excel workbook (.xlsx or .xls) or a CSV file.";
  if (isWorkbook(file) && workbookCount > 1) return "A survey comes from one workbook. Choose only one.";
  if (file.size === 0) return "The file is empty.";
  return findFileSizeError(file);
}

/** A browser cannot read a chosen file once it has changed on disk, and every conversion sends all of them. */
async function copyToMemory(file: File): Promise<File> {
  return new File([await file.arrayBuffer()], file.name, { lastModified: file.lastModified });
}

/** Splits the files of one drop or one pick into those that can be converted and those that cannot. */
export async function readFiles(
  files: File[],
): Promise<{ chosenFiles: ChosenFile[]; refusals: FileRefusal[] }> {
  const workbookCount = files.filter(isWorkbook).length;
  const chosenFiles: ChosenFile[] = [];
  const refusals: FileRefusal[] = [];
  for (const file of files) {
    const reason = findRefusalReason(file, workbookCount);
    if (reason !== null) {
      refusals.push({ fileName: file.name, reason });
      continue;
    }
    try {
      chosenFiles.push({ id: createUuid(), file: await copyToMemory(file) });
    } catch (error) {
      if (!(error instanceof DOMException)) throw error;
      refusals.push({ fileName: file.name, reason: "The file could not be opened. Choose it again." });
    }
  }
  return { chosenFiles, refusals };
}

/** A workbook replaces the previous workbook, and a CSV file replaces the one with its name. */
export function addFile(selection: FileSelection, chosenFile: ChosenFile): FileSelection {
  if (isWorkbook(chosenFile.file)) return { ...selection, workbook: chosenFile };
  const name = chosenFile.file.name.toLowerCase();
  const otherFiles = selection.csvFiles.filter(({ file }) => file.name.toLowerCase() !== name);
  return { ...selection, csvFiles: [...otherFiles, chosenFile] };
}

export function removeFile({ workbook, csvFiles }: FileSelection, id: string): FileSelection {
  return {
    workbook: workbook?.id === id ? undefined : workbook,
    csvFiles: csvFiles.filter((csvFile) => csvFile.id !== id),
  };
}

/** The workbook comes first. */
export function listFiles({ workbook, csvFiles }: FileSelection): ChosenFile[] {
  return workbook ? [workbook, ...csvFiles] : csvFiles;
}
