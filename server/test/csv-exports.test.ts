import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { describe, expect } from "vitest";
import { formatCsvHeader, formatCsvRows, isFormulaText } from "../src/modules/exports/csv-text.ts";
import { writeCsv } from "../src/modules/exports/csv-writer.ts";
import { getBaseName } from "../src/modules/exports/file-names.ts";
import { declareFiles, PHOTO } from "./support/attachments.ts";
import {
  COMPLETE_SUBMISSION,
  createEdgeCaseSurvey,
  EDGE_CASE_DEFECT_ROWS,
  EDGE_CASE_FILES,
  EDGE_CASE_LOCATION,
  EDGE_CASE_SCALAR_ANSWERS,
  UNLOCATED_SUBMISSION,
} from "./support/edge-case-survey.ts";
import { createExportContext } from "./support/export-context.ts";
import { readCsv, readZip, runExport } from "./support/exports.ts";
import { buildDefinition, buildQuestion } from "./support/factories.ts";
import { test } from "./support/fixtures.ts";
import { createPublishedSurvey, createResponse } from "./support/requests.ts";

describe("CSV text", () => {
  test.for(["=1+1", "+44 20", "-1+1", "@SUM(A1)", "\t=1", "\r=1", "＝1"])("neutralises %j", (text) => {
    expect(parse(formatCsvRows([[text]]))).toEqual([[`'${text}`]]);
  });

  test.for([-42, -0.5, "-42", "-0.5"])("leaves the negative number %j", (cell) => {
    expect(formatCsvRows([[cell]])).toBe(`${cell}\r\n`);
  });

  test("starts with a byte order mark and neutralises a header", () => {
    expect(formatCsvHeader(["id", "=name"])).toBe("\ufeffid,'=name\r\n");
  });

  test("round-trips any text that is not a formula", () => {
    const unit = fc.constantFrom('"', ",", ";", "\r", "\n", " ", "a", "ش", "🌳", "\0", "=");
    const cell = fc.string({ unit }).filter((text) => !isFormulaText(text));

    fc.assert(
      fc.property(fc.array(fc.tuple(cell, cell)), (rows) => {
        expect(parse(formatCsvRows(rows), { record_delimiter: "\r\n" })).toEqual(rows);
      }),
      { seed: 7 },
    );
  });
});

describe("file names", () => {
  test.for([
    { title: "Street trees (2026)", baseName: "street_trees_2026" },
    { title: "2026 census", baseName: "survey_2026_census" },
    { title: "CON", baseName: "survey_con" },
    { title: "../..", baseName: "survey" },
    { title: "Árboles", baseName: "arboles" },
  ])("the title $title gives $baseName", ({ title, baseName }) => {
    expect(getBaseName(title)).toBe(baseName);
  });

  test("repeats whose names differ only in case get different files", async () => {
    const questions = ["stems", "Stems"].flatMap((name) => [
      buildQuestion(name, { type: "repeat" }),
      buildQuestion(`${name}_girth`, { parentRepeatId: name }),
    ]);
    const context = await createExportContext(buildDefinition({ questions }), []);

    await writeCsv(context);

    const fileNames = await readdir(context.outputDirectory);
    expect(fileNames.toSorted()).toEqual(["survey.csv", "survey_Stems_2.csv", "survey_stems.csv"]);
    expect(context.notices).toMatchObject([{ kind: "renamed" }]);
  });
});

describe("a CSV export", () => {
  test("of no responses has only the header", async () => {
    const context = await createExportContext(buildDefinition(), []);

    await writeCsv(context);

    const text = await readFile(join(context.outputDirectory, "survey.csv"), "utf8");
    expect(text).toMatch(/^\ufeffresponse_id,.*,species\r\n$/);
  });

  test("equals what was submitted, apart from the formulas that it lists", async ({ admin, runJobs }) => {
    const { content, notices } = await runExport(admin, runJobs, await createEdgeCaseSurvey(admin));

    const files = await readZip(content);
    const expectedAnswers = Object.entries(EDGE_CASE_SCALAR_ANSWERS).map(([name, value]) => [
      name,
      `${value}`,
    ]);
    expect(readCsv(files["edge_case_survey.csv"])).toMatchObject([
      {
        ...Object.fromEntries(expectedAnswers),
        formula: "'=1+1",
        hazards: "wires road",
        location_lon: String(EDGE_CASE_LOCATION.lon),
      },
      { response_id: UNLOCATED_SUBMISSION.id, remarks: "no location", location_lon: "" },
    ]);
    expect(notices.map(({ message }) => message)).toEqual([
      expect.stringContaining("formula"),
      expect.stringContaining("defect"),
    ]);
  });

  test("has a file for each repeat, keyed to its parent", async ({ admin, runJobs }) => {
    const { content } = await runExport(admin, runJobs, await createEdgeCaseSurvey(admin));

    const files = await readZip(content);
    const stems = readCsv(files["edge_case_survey_stems.csv"]);
    expect(stems).toMatchObject([
      { response_id: COMPLETE_SUBMISSION.id, girth: "1.25" },
      { response_id: COMPLETE_SUBMISSION.id, girth: "3" },
    ]);
    expect(readCsv(files["edge_case_survey_defects.csv"])).toMatchObject([
      { parent_row_id: stems[0].row_id, ...EDGE_CASE_DEFECT_ROWS[0].answers },
      { parent_row_id: stems[0].row_id, defect: "'-split" },
    ]);
  });

  test("has labels in the chosen language", async ({ admin, runJobs }) => {
    const options = { choiceFormat: "labels", language: "ar" } as const;

    const { content } = await runExport(admin, runJobs, await createEdgeCaseSurvey(admin), options);

    const [row] = readCsv((await readZip(content))["edge_case_survey.csv"]);
    expect(row).toMatchObject({ species: "دردار", hazards: "أسلاك, طريق" });
  });

  test("lists a question whose name a column about the response has", async ({ admin, runJobs }) => {
    const definition = buildDefinition({ questions: [buildQuestion("response_id")] });

    const { notices } = await runExport(admin, runJobs, await createPublishedSurvey(admin, { definition }));

    expect(notices).toEqual([{ kind: "renamed", message: expect.stringContaining("response_id_2") }]);
  });

  test("has each attachment at the path that its cell names", async ({ admin, runJobs }) => {
    const surveyId = await createEdgeCaseSurvey(admin);

    const { content } = await runExport(admin, runJobs, surveyId, { includesAttachments: true });

    const files = await readZip(content);
    const [row] = readCsv(files["edge_case_survey.csv"]);
    expect([row.photo, row.audio, row.signature].map((path) => files[path])).toEqual(
      EDGE_CASE_FILES.map((file) => file.content),
    );
  });

  test("lists an attachment that has not arrived", async ({ admin, runJobs }) => {
    const definition = buildDefinition({ questions: [buildQuestion("photo", { type: "photo" })] });
    const surveyId = await createPublishedSurvey(admin, { definition });
    const { id } = await createResponse(admin, surveyId, declareFiles(PHOTO));

    const { content, notices } = await runExport(admin, runJobs, surveyId, { includesAttachments: true });

    const files = await readZip(content);
    expect(Object.keys(files)).toEqual(["missing-attachments.csv", "street_trees.csv"]);
    expect(readCsv(files["missing-attachments.csv"])).toEqual([
      { response_id: id, question: "photo", path: `attachments/${id}/${PHOTO.id}.jpg` },
    ]);
    expect(notices).toEqual([
      { kind: "changed", message: expect.stringContaining("missing-attachments.csv") },
    ]);
  });
});

test("a repeat's file name is shortened to 200 bytes", async () => {
  const repeat = buildQuestion("ዛ".repeat(100), { type: "repeat" });
  const questions = [repeat, buildQuestion("girth", { parentRepeatId: repeat.id })];
  const context = await createExportContext(buildDefinition({ questions }), []);

  await writeCsv(context);

  expect(await readdir(context.outputDirectory)).toContain(`survey_${"ዛ".repeat(64)}.csv`);
});
