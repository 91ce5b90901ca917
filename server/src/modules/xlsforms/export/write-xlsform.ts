import { readFile } from "node:fs/promises";
import { join } from "node:path";
import type { SurveyDefinition } from "@cairnfield/form-engine";
import { ProblemError } from "../../../http/problem.ts";
import { runInTaskDirectory } from "../../../workers/task-directory.ts";
import { MAX_CELL_LENGTH } from "../../exports/xlsx/limits.ts";
import { Workbook } from "../../exports/xlsx/workbook.ts";
import type { SheetColumn } from "../../exports/xlsx/worksheet.ts";
import { buildChoicesSheet, nameChoiceLists } from "./choices-sheet.ts";
import { buildDataSheets } from "./data-sheets.ts";
import { buildSheet, type OutputSheet } from "./output-sheet.ts";
import { buildSurveySheet } from "./survey-sheet.ts";

const WIDTH_SAMPLE_ROW_COUNT = 200;

function buildSettingsSheet(definition: SurveyDefinition): OutputSheet {
  const { title, defaultLang, languages, questions, responseTitle, quickCaptureFieldId } = definition;
  const hasUnusedLanguage = languages.some(
    (language) => !questions.some(({ labels }) => labels[language]?.trim()),
  );
  const hasRepeatedValue = definition.choiceLists.some(
    ({ items }) => new Set(items.map(({ value }) => value)).size < items.length,
  );
  const settings = new Map([
    ["form_title", title],
    ["default_language", defaultLang],
    ["languages", hasUnusedLanguage ? languages.join("\n") : undefined],
    ["instance_name", responseTitle],
    ["quick_capture", questions.find(({ id }) => id === quickCaptureFieldId)?.name],
    // Other converters refuse a cascade that repeats a value unless this is set.
    ["allow_choice_duplicates", hasRepeatedValue ? "yes" : undefined],
  ]);
  return buildSheet("settings", [], [...settings.keys()], [settings]);
}

function assertCellsFit({ name, rows }: OutputSheet): void {
  const rowIndex = rows.findIndex((cells) => cells.some((cell) => (cell?.length ?? 0) > MAX_CELL_LENGTH));
  if (rowIndex < 0) return;
  throw new ProblemError(
    "invalid_request",
    `row ${rowIndex + 1} of sheet "${name}" has a text that exceeds a cell's limit of ${MAX_CELL_LENGTH} characters`,
  );
}

function addSheet(workbook: Workbook, { name, rows }: OutputSheet): void {
  const [headers = [], ...bodyRows] = rows;
  const sampleRows = rows.slice(0, WIDTH_SAMPLE_ROW_COUNT);
  const columnCount = Math.max(...sampleRows.map((cells) => cells.length));
  const columns = Array.from({ length: columnCount }, (_, index): SheetColumn => ({
    name: headers[index] ?? "",
    type: "text",
    textLength: Math.max(...sampleRows.map((cells) => cells[index]?.length ?? 0)),
  }));
  const worksheet = workbook.addSheet(name, columns);
  for (const cells of bodyRows) worksheet.addRow(cells);
}

/**
 * Writes an .xlsx workbook in which every cell is text, never a formula. Throws `invalid_request` for a value
 * that a workbook cannot hold. CPU-bound: call it in a worker process.
 */
export async function writeXlsform(definition: SurveyDefinition): Promise<Uint8Array> {
  const listNamesById = nameChoiceLists(definition);
  const sheets = [
    buildSurveySheet(definition, listNamesById),
    buildChoicesSheet(definition, listNamesById),
    buildSettingsSheet(definition),
    ...buildDataSheets(definition.dataTables ?? []),
  ];
  sheets.forEach(assertCellsFit);

  return runInTaskDirectory("cairnfield-xlsform-", async (directory) => {
    const workbook = await Workbook.create(directory);
    for (const sheet of sheets) addSheet(workbook, sheet);
    const path = join(directory, "form.xlsx");
    await workbook.save(path);
    return readFile(path);
  });
}
