import { readFile } from "node:fs/promises";
import { join } from "node:path";
import type { Answers, Question } from "@cairnfield/form-engine";
import { read, utils, type WorkBook } from "@e965/xlsx";
import { expect } from "vitest";
import type { ExportNotice } from "../src/modules/exports/export-writer.ts";
import { getColumnLetters } from "../src/modules/exports/xlsx/cell-xml.ts";
import type { SheetLimits } from "../src/modules/exports/xlsx/split-table.ts";
import { writeXlsx } from "../src/modules/exports/xlsx/xlsx-writer.ts";
import {
  createEdgeCaseSurvey,
  EDGE_CASE_LOCATION,
  EDGE_CASE_SCALAR_ANSWERS,
  UNLOCATED_SUBMISSION,
} from "./support/edge-case-survey.ts";
import { createExportContext } from "./support/export-context.ts";
import { readZip, runExport } from "./support/exports.ts";
import { buildDefinition, buildQuestion } from "./support/factories.ts";
import { test } from "./support/fixtures.ts";

const NO_LIMITS: SheetLimits = { maxRowCount: 1000, maxColumnCount: 1000, maxSizeBytes: Infinity };
const REMARK = buildQuestion("remark");

async function writeWorkbook(
  questions: Question[],
  answerSets: Answers[],
  limits?: Partial<SheetLimits>,
): Promise<{ workbook: WorkBook; content: Buffer; notices: ExportNotice[] }> {
  const context = await createExportContext(buildDefinition({ questions }), answerSets);
  await writeXlsx(context, { ...NO_LIMITS, ...limits });
  const content = await readFile(join(context.outputDirectory, "survey.xlsx"));
  return { workbook: read(content), content, notices: context.notices };
}

/** Values with their types: a date is its serial number. */
function readRows(workbook: WorkBook, sheetName = "responses"): Record<string, unknown>[] {
  return utils.sheet_to_json(workbook.Sheets[sheetName]);
}

test("a workbook equals what was submitted, with typed cells", async ({ admin, runJobs }) => {
  const result = await runExport(admin, runJobs, await createEdgeCaseSurvey(admin), { format: "xlsx" });

  const workbook = read(result.content);
  expect(readRows(workbook)).toMatchObject([
    {
      ...EDGE_CASE_SCALAR_ANSWERS,
      // SheetJS reads every CRLF as LF.
      remarks: EDGE_CASE_SCALAR_ANSWERS.remarks.replace("\r\n", "\n"),
      planted_on: 32_066,
      visit_time: expect.closeTo((7 * 60 + 5) / (24 * 60), 10),
      checked_at: expect.closeTo(46_082 + (18 * 3600 + 15 * 60 + 10.25) / (24 * 3600), 9),
      location_lon: EDGE_CASE_LOCATION.lon,
    },
    { response_id: UNLOCATED_SUBMISSION.id, remarks: "no location" },
  ]);
});

test("dates and times are formatted, with a notice that a datetime is in UTC", async ({ admin, runJobs }) => {
  const result = await runExport(admin, runJobs, await createEdgeCaseSurvey(admin), { format: "xlsx" });

  const workbook = read(result.content);

  expect(utils.sheet_to_json(workbook.Sheets.responses, { raw: false })[0]).toMatchObject({
    planted_on: "1987-10-16",
    visit_time: "07:05",
    checked_at: "2026-03-01 18:15:10 UTC",
  });
  expect(result.notices).toEqual([{ kind: "changed", message: expect.stringMatching(/checked_at.*UTC/) }]);
});

test("each repeat has a sheet", async ({ admin, runJobs }) => {
  const { content } = await runExport(admin, runJobs, await createEdgeCaseSurvey(admin), { format: "xlsx" });

  const workbook = read(content);
  expect(workbook.SheetNames).toEqual(["responses", "stems", "defects"]);
  expect(readRows(workbook, "stems")).toMatchObject([{ girth: 1.25 }, { girth: 3 }]);
});

test.for(["=1+1", " padded ", "bell\u0007\u001b", "a\rb", "_x000D_", "_x0041\u0001", "<&>'\"", "\ufffe"])(
  "the text %j is read back unchanged",
  async (remark) => {
    const { workbook } = await writeWorkbook([REMARK], [{ remark }]);

    expect(readRows(workbook)).toMatchObject([{ remark }]);
  },
);

test.for([
  { type: "date", answer: "1900-03-01", expectedCell: 61 },
  { type: "date", answer: "1900-02-28", expectedCell: "1900-02-28" },
  { type: "time", answer: "18:00", expectedCell: 0.75 },
  { type: "datetime", answer: "2026-03-02T01:00:00+07:00", expectedCell: 46_082.75 },
] as const)("the $type $answer is the cell $expectedCell", async ({ type, answer, expectedCell }) => {
  const { workbook } = await writeWorkbook([buildQuestion("when", { type })], [{ when: answer }]);

  expect(readRows(workbook)).toMatchObject([{ when: expectedCell }]);
});

test("the header row is frozen", async () => {
  const { content } = await writeWorkbook([REMARK], []);

  const sheetXml = String((await readZip(content))["xl/worksheets/sheet1.xml"]);
  expect(sheetXml).toMatch(/<pane ySplit="1" [^>]*state="frozen"/);
});

test("sheet names are legal and unique, and each change is listed", async () => {
  const longName = "x".repeat(40);
  const questions = ["History", "Responses", longName, `${longName}y`].flatMap((name, index) => [
    buildQuestion(name, { type: "repeat" }),
    buildQuestion(`girth_${index}`, { parentRepeatId: name }),
  ]);

  const { workbook, notices } = await writeWorkbook(questions, []);

  const expectedNames = ["History_2", "Responses_2", "x".repeat(31), `${"x".repeat(29)}_2`];
  expect(workbook.SheetNames).toEqual(["responses", ...expectedNames]);
  expect(notices.map(({ kind }) => kind)).toEqual(["renamed", "renamed", "renamed", "renamed"]);
});

test("rows past the limit continue on another sheet", async () => {
  const answerSets = ["a", "b", "c"].map((remark) => ({ remark }));

  const { workbook, notices } = await writeWorkbook([REMARK], answerSets, { maxRowCount: 3 });

  expect(readRows(workbook)).toMatchObject(answerSets.slice(0, 2));
  expect(readRows(workbook, "responses_2")).toMatchObject(answerSets.slice(2));
  expect(notices).toMatchObject([{ kind: "split" }]);
});

test("rows that exactly fill a sheet add no other", async () => {
  const { workbook } = await writeWorkbook([REMARK], [{ remark: "a" }, { remark: "b" }], { maxRowCount: 3 });

  expect(workbook.SheetNames).toEqual(["responses"]);
});

test("rows continue on another sheet once one reaches its size limit", async () => {
  const { workbook } = await writeWorkbook([REMARK], [{ remark: "a" }, { remark: "b" }], { maxSizeBytes: 1 });

  expect(readRows(workbook, "responses_2")).toMatchObject([{ remark: "b" }]);
});

test("columns past the limit continue on another sheet, with the key", async () => {
  const { workbook } = await writeWorkbook([REMARK], [{ remark: "a" }], { maxColumnCount: 12 });

  const [{ response_id: responseId }] = readRows(workbook);
  expect(readRows(workbook, "responses_2")).toEqual([{ response_id: responseId, remark: "a" }]);
});

test("a sheet's name is shortened between surrogate pairs", async () => {
  const adlamLetter = "\u{1E900}";
  const repeat = buildQuestion(adlamLetter.repeat(20), { type: "repeat" });

  const { workbook } = await writeWorkbook([repeat, { ...REMARK, parentRepeatId: repeat.id }], []);

  expect(workbook.SheetNames).toEqual(["responses", adlamLetter.repeat(15)]);
});

test("text that is longer than a cell is whole on the long_text sheet", async () => {
  const remark = "🌳".repeat(20_000);

  const { workbook, notices } = await writeWorkbook([REMARK], [{ remark }]);

  expect(readRows(workbook, "long_text")).toMatchObject([
    { column: "remark", part: 1, text: "🌳".repeat(16_383) },
    { column: "remark", part: 2, text: "🌳".repeat(3_617) },
  ]);
  expect(notices).toMatchObject([{ kind: "shortened" }]);
});

test.for([
  [0, "A"],
  [25, "Z"],
  [26, "AA"],
  [16_383, "XFD"],
] as const)("column %i is %s", ([columnIndex, letters]) => {
  expect(getColumnLetters(columnIndex)).toBe(letters);
});
