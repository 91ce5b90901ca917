import type { SurveyDefinition } from "@cairnfield/form-engine";
import { utils, write } from "@e965/xlsx";
import { ProblemError } from "../../../http/problem.ts";
import { buildChoicesSheet, nameChoiceLists } from "./choices-sheet.ts";
import { buildDataSheets } from "./data-sheets.ts";
import { buildSheet, type OutputSheet } from "./output-sheet.ts";
import { buildSurveySheet } from "./survey-sheet.ts";

const MAX_CELL_LENGTH = 32_767;
const MIN_COLUMN_WIDTH = 12;
const MAX_COLUMN_WIDTH = 60;
const WIDTH_SAMPLE_ROW_COUNT = 200;

function buildSettingsSheet(definition: SurveyDefinition): OutputSheet {
  const { title, defaultLang, languages, questions, responseTitle, quickCaptureFieldId } = definition;
  const hasUnusedLanguage = languages.some(
    (language) => !questions.some(({ labels }) => labels[language]?.trim()),
  );
  const settings = new Map([
    ["form_title", title],
    ["default_language", defaultLang],
    ["languages", hasUnusedLanguage ? languages.join("\n") : undefined],
    ["instance_name", responseTitle],
    ["quick_capture", questions.find(({ id }) => id === quickCaptureFieldId)?.name],
    // Other converters refuse a cascade that repeats a value unless this is set.
    ["allow_choice_duplicates", "yes"],
  ]);
  return buildSheet("settings", [], [...settings.keys()], [settings]);
}

function assertCellsFit({ name, rows }: OutputSheet): void {
  const rowIndex = rows.findIndex((cells) => cells.some((cell = "") => cell.length > MAX_CELL_LENGTH));
  if (rowIndex < 0) return;
  throw new ProblemError(
    "invalid_request",
    `row ${rowIndex + 1} of sheet "${name}" has a text that exceeds a cell's limit of ${MAX_CELL_LENGTH} characters`,
  );
}

function listColumnWidths({ rows }: OutputSheet): number[] {
  const widths: number[] = [];
  for (const cells of rows.slice(0, WIDTH_SAMPLE_ROW_COUNT)) {
    cells.forEach(
      (cell = "", index) => (widths[index] = Math.max(widths[index] ?? MIN_COLUMN_WIDTH, cell.length + 2)),
    );
  }
  return widths.map((width) => Math.min(width, MAX_COLUMN_WIDTH));
}

/**
 * Writes an .xlsx workbook in which every cell is text, never a formula. Throws `invalid_request` for a value
 * that a workbook cannot hold. CPU-bound: call it in a worker process.
 */
export function writeXlsform(definition: SurveyDefinition): Uint8Array {
  const listNamesById = nameChoiceLists(definition);
  const sheets = [
    buildSurveySheet(definition, listNamesById),
    buildChoicesSheet(definition, listNamesById),
    buildSettingsSheet(definition),
    ...buildDataSheets(definition.dataTables ?? []),
  ];
  const workbook = utils.book_new();
  for (const sheet of sheets) {
    assertCellsFit(sheet);
    const worksheet = utils.aoa_to_sheet(sheet.rows, { dense: true });
    worksheet["!cols"] = listColumnWidths(sheet).map((width) => ({ wch: width }));
    utils.book_append_sheet(workbook, worksheet, sheet.name);
  }
  const content: unknown = write(workbook, {
    type: "buffer",
    bookType: "xlsx",
    bookSST: true,
    compression: true,
  });
  if (content instanceof Uint8Array) return content;
  throw new Error('write() with type "buffer" returned no Uint8Array');
}
