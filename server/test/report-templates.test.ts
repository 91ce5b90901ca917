import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { reportTemplates } from "../src/db/schema/reports.ts";
import { BYTES_PER_MEGABYTE } from "../src/units.ts";
import { EDGE_CASE_DEFINITION } from "./support/edge-case-survey.ts";
import { START_TIME } from "./support/fake-clock.ts";
import { test as baseTest } from "./support/fixtures.ts";
import { createTemplate, uploadTemplate } from "./support/reports.ts";
import { createDraftSurvey, createPublishedSurvey } from "./support/requests.ts";
import { buildParagraphs, buildRun, buildWordFile, buildZip } from "./support/word-files.ts";

const COMPOUND_FILE_HEADER = Buffer.from("d0cf11e0a1b11ae1".padEnd(1024, "0"), "hex");
const BODY = buildParagraphs("{species}");
const TEMPLATE = await buildWordFile(BODY);

const test = baseTest.extend<{ surveyId: string; templatesPath: string }>({
  surveyId: async ({ admin }, provide) =>
    provide(await createPublishedSurvey(admin, { definition: EDGE_CASE_DEFINITION })),
  templatesPath: ({ surveyId }, provide) => provide(`/surveys/${surveyId}/report-templates`),
});

test("lists an uploaded template", async ({ admin, surveyId, templatesPath }) => {
  const { body: template } = await uploadTemplate(admin, surveyId, TEMPLATE).expect(201);

  const { body: list } = await admin.get(templatesPath).expect(200);

  expect(list.items).toEqual([
    {
      id: template.id,
      name: "Site visit",
      kind: "response",
      sizeBytes: TEMPLATE.length,
      uploadedAt: new Date(START_TIME).toISOString(),
    },
  ]);
});

test("renames a template", async ({ admin, surveyId, templatesPath }) => {
  const templateId = await createTemplate(admin, surveyId);

  await admin.patch(`${templatesPath}/${templateId}`).send({ name: "Notice" }).expect(200);

  expect((await admin.get(templatesPath)).body.items).toMatchObject([{ name: "Notice" }]);
});

test("deletes a template", async ({ admin, surveyId, templatesPath }) => {
  const templateId = await createTemplate(admin, surveyId);

  await admin.delete(`${templatesPath}/${templateId}`).expect(204);

  expect((await admin.get(templatesPath)).body.items).toEqual([]);
});

test("downloads the file that replaced a template's", async ({ admin, surveyId, templatesPath }) => {
  const filePath = `${templatesPath}/${await createTemplate(admin, surveyId)}/file`;

  await admin.put(filePath).attach("file", TEMPLATE, "new.docx").expect(200);

  expect((await admin.get(filePath).responseType("blob")).body).toEqual(TEMPLATE);
});

test("keeps a template's file when its replacement has an unknown placeholder", async ({
  admin,
  surveyId,
  templatesPath,
}) => {
  const { body: template } = await uploadTemplate(admin, surveyId, TEMPLATE).expect(201);
  const filePath = `${templatesPath}/${template.id}/file`;
  const replacement = await buildWordFile(buildParagraphs("{speceis}"));

  const { body: problem } = await admin.put(filePath).attach("file", replacement, "new.docx").expect(422);

  expect(problem).toMatchObject({
    code: "invalid_template",
    templateIssues: [{ code: "unknown_placeholder", placeholder: "{speceis}", suggestion: "{species}" }],
  });
  expect((await admin.get(filePath).responseType("blob")).body).toEqual(TEMPLATE);
});

test("keeps a template's file when its replacement is truncated", async ({
  admin,
  surveyId,
  templatesPath,
}) => {
  const { body: template } = await uploadTemplate(admin, surveyId, TEMPLATE).expect(201);
  const filePath = `${templatesPath}/${template.id}/file`;

  await admin.put(filePath).attach("file", TEMPLATE.subarray(0, -100), "new.docx").expect(422);

  expect((await admin.get(filePath).responseType("blob")).body).toEqual(TEMPLATE);
});

test("does not find a template through another survey", async ({ admin, surveyId }) => {
  const templateId = await createTemplate(admin, surveyId);
  const otherSurveyId = await createPublishedSurvey(admin);

  await admin.get(`/surveys/${otherSurveyId}/report-templates/${templateId}/file`).expect(404);
});

test("refuses a template for an unpublished survey", async ({ admin }) => {
  await uploadTemplate(admin, await createDraftSurvey(admin), TEMPLATE).expect(409);
});

test("refuses a survey's 51st template", async ({ admin, database, surveyId }) => {
  const template = {
    surveyId,
    name: "Old",
    kind: "response",
    content: TEMPLATE,
    uploadedAt: new Date(),
  } as const;
  await database
    .insert(reportTemplates)
    .values(Array.from({ length: 50 }, () => ({ ...template, id: randomUUID() })));

  const { body: problem } = await uploadTemplate(admin, surveyId, TEMPLATE).expect(422);

  expect(problem).toMatchObject({
    detail: "survey already has 50 templates",
    refusal: { reason: "count_limit", maxCount: 50 },
  });
});

test.for(["response", "summary"] as const)(
  "accepts its own %s starter template",
  async (kind, { admin, surveyId, templatesPath }) => {
    const { body: starter } = await admin
      .get(`${templatesPath}/starter_${kind}/file`)
      .responseType("blob")
      .expect(200);

    await uploadTemplate(admin, surveyId, starter, kind).expect(201);
  },
);

test.for(["response", "summary"] as const)(
  "accepts every %s placeholder that it lists",
  async (kind, { admin, surveyId }) => {
    const { body: list } = await admin
      .get(`/surveys/${surveyId}/report-placeholders`)
      .query({ kind })
      .expect(200);
    const placeholders: { name: string; type: string; loopName: string | null }[] = list.items;
    const listTexts = (loopName: string | null): string[] =>
      placeholders
        .filter((placeholder) => placeholder.loopName === loopName)
        .flatMap(({ name, type }) =>
          type === "loop" ? [`{#${name}}`, ...listTexts(name), "{/}"] : [`{${name}}`],
        );

    expect(listTexts(null)).toContain("{defect}");
    await uploadTemplate(
      admin,
      surveyId,
      await buildWordFile(buildParagraphs(...listTexts(null))),
      kind,
    ).expect(201);
  },
);

const REFUSED_FILES: [string, () => Buffer | Promise<Buffer>, string][] = [
  ["an empty file", () => Buffer.alloc(0), "file type is unknown, expected docx"],
  ["a PDF", () => Buffer.from("%PDF-1.7\n1 0 obj\n"), "file type is pdf, expected docx"],
  ["a .doc file", () => COMPOUND_FILE_HEADER, "file type is doc, expected docx"],
  [
    "an encrypted document",
    () => Buffer.concat([COMPOUND_FILE_HEADER, Buffer.from("EncryptedPackage", "utf16le")]),
    "file is encrypted",
  ],
  [
    "a document with macros",
    () => buildWordFile(BODY, { mainContentType: "application/vnd.ms-word.document.macroEnabled.main+xml" }),
    "expected docx",
  ],
  ["another ZIP archive", () => buildZip({ "notes.txt": "{species}" }), "file type is zip, expected docx"],
  ["a truncated document", () => TEMPLATE.subarray(0, -100), "file is damaged or truncated"],
  ["malformed XML", () => buildWordFile(`${BODY}<w:p>`), "file is damaged or truncated"],
  [
    "a document with no placeholder",
    () => buildWordFile(buildParagraphs("Hello")),
    "file has no placeholders",
  ],
  [
    "a loop that starts inside a hyperlink",
    () =>
      buildWordFile(`<w:p><w:hyperlink>${buildRun("{#stems}")}</w:hyperlink>${buildRun("x{/stems}")}</w:p>`),
    "file cannot be filled",
  ],
  [
    "31 MB of XML",
    () => buildWordFile(BODY, { otherFiles: { "word/styles.xml": Buffer.alloc(31 * BYTES_PER_MEGABYTE) } }),
    "file exceeds 30 MB of XML",
  ],
  [
    "251 MB unpacked",
    () =>
      buildWordFile(BODY, {
        otherFiles: { "word/media/image1.bmp": Buffer.alloc(251 * BYTES_PER_MEGABYTE) },
      }),
    "file exceeds 250 MB unpacked",
  ],
];

test.for(REFUSED_FILES)(
  "refuses %s and stores nothing",
  async ([, buildFile, detail], { admin, surveyId, templatesPath }) => {
    const { body: problem } = await uploadTemplate(admin, surveyId, await buildFile()).expect(422);

    expect(problem).toMatchObject({ code: "invalid_file", detail: expect.stringContaining(detail) });
    expect((await admin.get(templatesPath)).body.items).toEqual([]);
  },
);

test("refuses a file over 25 MB", async ({ admin, surveyId }) => {
  await uploadTemplate(admin, surveyId, Buffer.alloc(25 * BYTES_PER_MEGABYTE + 1)).expect(413);
});
