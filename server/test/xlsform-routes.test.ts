import type { SurveyDefinition } from "@cairnfield/form-engine";
import type { Response, Test } from "supertest";
import { describe, expect, onTestFinished, vi } from "vitest";
import { surveys } from "../src/db/schema/surveys.ts";
import type { AppDependencies } from "../src/dependencies.ts";
import { MAX_IMPORT_BYTES, MAX_IMPORT_FILE_COUNT } from "../src/imports/limits.ts";
import { createServices } from "../src/services.ts";
import { Workers } from "../src/workers/worker-process.ts";
import { waitForChildProcess } from "./support/child-processes.ts";
import { buildDefinition, buildQuestion } from "./support/factories.ts";
import { test, type Client } from "./support/fixtures.ts";
import { createDraftSurvey, createPublishedSurvey } from "./support/requests.ts";
import { buildWorkbook } from "./support/workbooks.ts";
import { buildSpeciesWorkbook, SPECIES_CSV } from "./support/xlsform-files.ts";

function sendFiles(admin: Client, files: Record<string, Buffer>): Test {
  const request = admin.post("/xlsforms/convert");
  // Unlike `filename`, `filepath` is sent with its directories.
  for (const [filepath, content] of Object.entries(files)) void request.attach("file", content, { filepath });
  return request;
}

function buildCsvFiles(fileCount: number, content: Buffer): Record<string, Buffer> {
  return Object.fromEntries(Array.from({ length: fileCount }, (_, index) => [`${index}.csv`, content]));
}

function downloadWorkbook(admin: Client, surveyId: string, query = {}): Promise<Response> {
  return admin.get(`/surveys/${surveyId}/xlsform`).query(query).responseType("blob");
}

async function listQuestionNames(admin: Client, workbook: Buffer): Promise<string[]> {
  const { body } = await sendFiles(admin, { "form.xlsx": workbook }).expect(200);
  return (body.definition as SurveyDefinition).questions.map(({ name }) => name);
}

/** Version 1 asks `species`, and the draft asks `height`. */
async function createEditedSurvey(admin: Client): Promise<string> {
  const surveyId = await createPublishedSurvey(admin);
  const definition = buildDefinition({ questions: [buildQuestion("height")] });
  await admin.put(`/surveys/${surveyId}/draft`).send({ definition }).expect(200);
  return surveyId;
}

describe("POST /xlsforms/convert", () => {
  test.for(["xlsx", "xls"] as const)("converts an .%s workbook", async (bookType, { admin }) => {
    const reply = await sendFiles(admin, { [`trees.${bookType}`]: buildSpeciesWorkbook("text", bookType) });

    expect(reply.body).toMatchObject({
      definition: { title: "Street trees", questions: [{ name: "species", type: "text" }] },
      issues: [],
    });
  });

  test("stores no survey", async ({ admin, database }) => {
    await sendFiles(admin, { "trees.xlsx": buildSpeciesWorkbook() }).expect(200);

    expect(await database.$count(surveys)).toBe(0);
  });

  test("returns a definition that can be published", async ({ admin }) => {
    const { body } = await sendFiles(admin, { "trees.xlsx": buildSpeciesWorkbook() });
    const surveyId = await createDraftSurvey(admin, body.definition);

    const reply = await admin.post(`/surveys/${surveyId}/versions`);

    expect(reply.status).toBe(201);
  });

  test("answers 200 with the issues of a form that has an error", async ({ admin }) => {
    const reply = await sendFiles(admin, { "trees.xlsx": buildSpeciesWorkbook("hologram") }).expect(200);

    expect(reply.body.omittedQuestionNames).toEqual(["species"]);
    expect(reply.body.issues).toContainEqual(
      expect.objectContaining({ severity: "error", sheet: "survey", row: 2 }),
    );
  });

  test.for([
    ["an ASCII name", "species.csv", "species.csv"],
    ["a UTF-8 name", "أنواع.csv", "أنواع.csv"],
    ["a directory", "media/species.csv", "species.csv"],
  ])("finds a CSV file that is sent first, with %s", async ([, sentName, referencedName], { admin }) => {
    const workbook = buildSpeciesWorkbook(`select_one_from_file ${referencedName}`);

    const reply = await sendFiles(admin, { [sentName]: SPECIES_CSV, "trees.xlsx": workbook });

    expect(reply.body.definition.choiceLists).toMatchObject([
      { items: [{ value: "oak" }, { value: "elm" }] },
    ]);
  });

  test.for([
    ["no workbook", { "species.csv": SPECIES_CSV }],
    ["two workbooks", { "a.xlsx": buildSpeciesWorkbook(), "b.xlsx": buildSpeciesWorkbook() }],
    ["a truncated workbook", { "trees.xlsx": buildSpeciesWorkbook().subarray(0, 1000) }],
    ["an empty workbook file", { "trees.xlsx": Buffer.alloc(0) }],
  ] as const)("refuses %s as an invalid file", async ([, files], { admin }) => {
    const reply = await sendFiles(admin, files);

    expect(reply.body).toMatchObject({ status: 422, code: "invalid_file" });
  });

  test("refuses a body with no file", async ({ admin }) => {
    const reply = await admin.post("/xlsforms/convert").field("title", "Trees");

    expect(reply.body).toMatchObject({
      code: "invalid_request",
      detail: expect.stringContaining("file parts"),
    });
  });

  test("refuses a file part with another name", async ({ admin }) => {
    const reply = await sendFiles(admin, { "trees.xlsx": buildSpeciesWorkbook() }).attach(
      "csv",
      SPECIES_CSV,
      "species.csv",
    );

    expect(reply.body).toMatchObject({
      code: "invalid_request",
      detail: expect.stringContaining('named "file"'),
    });
  });

  test("refuses a body that ends inside a file", async ({ admin }) => {
    const reply = await admin
      .post("/xlsforms/convert")
      .type("multipart/form-data; boundary=test-boundary")
      .send(
        '--test-boundary\r\nContent-Disposition: form-data; name="file"; filename="trees.xlsx"\r\n\r\nPK',
      );

    expect(reply.body.code).toBe("malformed_request");
  });

  test("refuses more than MAX_IMPORT_FILE_COUNT files", async ({ admin }) => {
    const reply = await sendFiles(admin, buildCsvFiles(MAX_IMPORT_FILE_COUNT + 1, SPECIES_CSV));

    expect(reply.body).toMatchObject({
      code: "invalid_request",
      detail: expect.stringContaining("1 to 100"),
      refusal: { reason: "count_limit", maxCount: MAX_IMPORT_FILE_COUNT },
    });
  });

  test("names the file that exceeds MAX_IMPORT_BYTES", async ({ admin }) => {
    const files = { "trees.xlsx": buildSpeciesWorkbook(), "species.csv": Buffer.alloc(MAX_IMPORT_BYTES + 1) };

    const reply = await sendFiles(admin, files);

    expect(reply.body).toMatchObject({ status: 413, detail: expect.stringContaining("species.csv") });
  });

  test("refuses files that together exceed MAX_IMPORT_TOTAL_BYTES", async ({ admin }) => {
    const reply = await sendFiles(admin, buildCsvFiles(3, Buffer.alloc(0.7 * MAX_IMPORT_BYTES)));

    expect(reply.body).toMatchObject({ status: 413, detail: expect.stringContaining("upload exceeds") });
  });

  test("refuses a form whose definition exceeds MAX_DEFINITION_BYTES", async ({ admin }) => {
    const label = "Oak ".repeat(2_500);
    const choices = Array.from({ length: 5_500 }, (_, index) => ["species", `oak_${index}`, label]);
    const workbook = buildWorkbook({
      survey: [
        ["type", "name", "label"],
        ["select_one species", "species", "Species"],
      ],
      choices: [["list_name", "name", "label"], ...choices],
    });

    const reply = await sendFiles(admin, { "trees.xlsx": workbook });

    expect(reply.body).toMatchObject({
      code: "invalid_file",
      detail: expect.stringContaining("limit of 50 MB"),
    });
  });
});

describe("a conversion is refused as an invalid file", () => {
  /** Converts in a worker process that is not yet started. */
  function startConversion(dependencies: AppDependencies): Promise<unknown> {
    const workers = new Workers();
    onTestFinished(() => workers.terminate());
    const { xlsformService } = createServices({ ...dependencies, workers });
    return xlsformService.convertXlsform([{ name: "trees.xlsx", content: buildSpeciesWorkbook() }]);
  }

  test("after 60 seconds", async ({ dependencies }) => {
    vi.useFakeTimers({ toFake: ["setTimeout"] });
    onTestFinished(() => void vi.useRealTimers());
    const childProcess = waitForChildProcess();
    const conversion = startConversion(dependencies);
    await childProcess;

    vi.advanceTimersByTime(60_000).useRealTimers();

    await expect(conversion).rejects.toMatchObject({
      code: "invalid_file",
      message: expect.stringContaining("time limit of 60 seconds"),
    });
  });

  test("when its worker aborts, as it does at the heap limit", async ({ dependencies }) => {
    const childProcess = waitForChildProcess();
    const conversion = startConversion(dependencies);

    (await childProcess).kill("SIGABRT");

    await expect(conversion).rejects.toMatchObject({
      code: "invalid_file",
      message: expect.stringContaining("memory limit"),
    });
  });
});

describe("GET /surveys/:id/xlsform", () => {
  test("writes the draft when no version is given", async ({ admin }) => {
    const { body: workbook } = await downloadWorkbook(admin, await createEditedSurvey(admin));

    expect(await listQuestionNames(admin, workbook)).toEqual(["height"]);
  });

  test("writes the given version", async ({ admin }) => {
    const { body: workbook } = await downloadWorkbook(admin, await createEditedSurvey(admin), { version: 1 });

    expect(await listQuestionNames(admin, workbook)).toEqual(["species"]);
  });

  test.for([
    ["no question", []],
    ["a rule that does not parse", [buildQuestion("species", { relevant: "${height} >" })]],
    ["a missing choice list", [buildQuestion("species", { type: "select_one", choiceListId: "missing" })]],
  ] as const)("writes a draft that has %s", async ([, questions], { admin }) => {
    const surveyId = await createDraftSurvey(admin, buildDefinition({ questions: [...questions] }));

    const reply = await downloadWorkbook(admin, surveyId);

    expect(reply.status).toBe(200);
  });

  test.for([
    ["2", "not_found"],
    ["0", "invalid_request"],
    ["draft", "invalid_request"],
  ])("answers version %s with %s", async ([version, expectedCode], { admin }) => {
    const surveyId = await createPublishedSurvey(admin);

    const reply = await admin.get(`/surveys/${surveyId}/xlsform`).query({ version });

    expect(reply.body.code).toBe(expectedCode);
  });

  test("sends the media type of a workbook", async ({ admin }) => {
    const reply = await downloadWorkbook(admin, await createDraftSurvey(admin));

    expect(reply.type).toBe("application/vnd.openxmlformats-officedocument.spreadsheetml.sheet");
  });

  test.for([
    ["Street trees", 'filename="Street trees 2026-03-02.xlsx"'],
    ['../Oaks "old"\r\nand new', 'filename="Oaks old and new 2026-03-02.xlsx"'],
    ["Árboles", `filename*=UTF-8''${encodeURIComponent("Árboles 2026-03-02.xlsx")}`],
    ["أشجار 🌳", `filename*=UTF-8''${encodeURIComponent("أشجار 🌳 2026-03-02.xlsx")}`],
  ])("names the file after the title %j", async ([title, expectedParameter], { admin }) => {
    const reply = await downloadWorkbook(admin, await createDraftSurvey(admin, buildDefinition({ title })));

    expect(reply.headers["content-disposition"]).toContain(expectedParameter);
  });
});
