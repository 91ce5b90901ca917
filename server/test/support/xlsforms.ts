import { convertXlsform } from "../../src/modules/xlsforms/import/convert-xlsform.ts";
import { buildWorkbook } from "./workbooks.ts";

export type Row = Record<string, unknown>;

export const YES_NO = [
  { list_name: "yes_no", name: "yes", label: "Yes" },
  { list_name: "yes_no", name: "no", label: "No" },
];

/** The header is every key of the rows, so the first of them is row 2. */
function toCells(rows: Row[]) {
  const headers = [...new Set(rows.flatMap(Object.keys))];
  return [headers, ...rows.map((row) => headers.map((header) => row[header]))];
}

export function convertSheets(sheets: Record<string, unknown[][]>, csvFiles: Record<string, string> = {}) {
  return convertXlsform([
    { name: "Trees.xlsx", content: buildWorkbook(sheets) },
    ...Object.entries(csvFiles).map(([name, text]) => ({ name, content: Buffer.from(text) })),
  ]);
}

/** Converts rows given as objects, and adds shortcuts to the result. */
export async function convertForm(
  survey: Row[],
  {
    csvFiles,
    settings,
    ...otherSheets
  }: {
    choices?: Row[];
    external_choices?: Row[];
    entities?: Row[];
    settings?: Row;
    csvFiles?: Record<string, string>;
  } = {},
) {
  const sheets = { survey, ...otherSheets, ...(settings && { settings: [settings] }) };
  const conversion = await convertSheets(
    Object.fromEntries(Object.entries(sheets).map(([name, rows]) => [name, toCells(rows)])),
    csvFiles,
  );
  const { definition, issues } = conversion;
  return {
    ...conversion,
    names: definition.questions.map(({ name }) => name),
    questions: Object.fromEntries(definition.questions.map((question) => [question.name, question])),
    lists: Object.fromEntries(definition.choiceLists.map(({ id, items }) => [id, items])),
    errors: issues.filter(({ severity }) => severity === "error"),
    warnings: issues.filter(({ severity }) => severity === "warning"),
  };
}

/** Converts one row named "q" below a text question "a", and gives its question with the issues. */
export async function convertRow(row: Row) {
  const form = await convertForm(
    [
      { type: "text", name: "a", label: "A" },
      { type: "text", name: "q", label: "Q", ...row },
    ],
    { choices: YES_NO },
  );
  return { ...form, question: form.questions.q };
}
