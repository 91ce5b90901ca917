import { describe, expect } from "vitest";
import type { ResponseFilter } from "../src/modules/datasets/schemas.ts";
import {
  COMPLETE_SUBMISSION,
  createEdgeCaseSurvey,
  UNLOCATED_SUBMISSION,
} from "./support/edge-case-survey.ts";
import { getExport, readZip } from "./support/exports.ts";
import { buildDefinition, buildQuestion } from "./support/factories.ts";
import { test as baseTest } from "./support/fixtures.ts";
import {
  createTemplate,
  readReport,
  requestReport,
  runReportExport,
  sendReportExport,
} from "./support/reports.ts";
import { createPublishedSurvey, createResponse, publishVersion } from "./support/requests.ts";
import { copyResponse } from "./support/responses.ts";
import { buildParagraphs, readWordFile } from "./support/word-files.ts";

const OAK_FILTER: ResponseFilter = {
  answers: [{ questionName: "species", operator: "is_any_of", values: ["oak"] }],
};

interface ReportFixtures {
  surveyId: string;
  /** Uploads a summary template of one paragraph, and returns that paragraph of its report. */
  summarizeText: (text: string, filter?: ResponseFilter) => Promise<string>;
}

const test = baseTest.extend<ReportFixtures>({
  surveyId: async ({ admin }, provide) => provide(await createEdgeCaseSurvey(admin)),
  summarizeText: ({ admin, runJobs, surveyId }, provide) =>
    provide(async (text, filter) => {
      const templateId = await createTemplate(admin, surveyId, buildParagraphs(text), "summary");
      const { content } = await runReportExport(admin, runJobs, surveyId, { templateId, filter });
      return (await readWordFile(content)).paragraphs[0];
    }),
});

describe("one response's report", () => {
  test("has the starter template's answers, repeats, map, photo and signature", async ({ admin }) => {
    await createEdgeCaseSurvey(admin);

    const { tables, pictures, header } = await readReport(admin, COMPLETE_SUBMISSION.id);

    expect(tables.flat()).toEqual(
      expect.arrayContaining([
        ['Depth <m> & "sign"', "-0.30000000000000004"],
        ["Species", "Ash & elm"],
        ["girth", "1.25"],
        ["1", "تجويف 🍄"],
      ]),
    );
    expect(pictures.map(({ description }) => description)).toEqual(["Map", "photo", "signature"]);
    expect(header).toBe("North Council\tEdge case survey");
  });

  test("has labels in the requested language", async ({ admin }) => {
    await createEdgeCaseSurvey(admin);

    const { tables } = await readReport(admin, COMPLETE_SUBMISSION.id, { language: "ar" });

    expect(tables.flat()).toContainEqual(["النوع", "دردار"]);
  });

  test("is named after the response's title", async ({ admin }) => {
    const { id } = await createResponse(admin, await createPublishedSurvey(admin), {
      answers: { species: "../Oak: old" },
    });

    const { headers } = await requestReport(admin, id).expect(200);

    expect(headers["content-disposition"]).toMatch(/^attachment; filename="Oak old \d{4}-\d\d-\d\d\.docx"$/);
  });

  test("shows braces in a label and a title as text", async ({ admin }) => {
    const questions = [buildQuestion("species", { labels: { en: "Species {Latin}" } })];
    const definition = buildDefinition({ title: "Trees {#2026}", questions });
    const { id } = await createResponse(admin, await createPublishedSurvey(admin, { definition }));

    const { paragraphs } = await readReport(admin, id);

    expect(paragraphs).toEqual(expect.arrayContaining(["Trees {#2026}", "Species {Latin}"]));
  });

  test("shows a question that only the response's own version has", async ({ admin }) => {
    const surveyId = await createPublishedSurvey(admin);
    const { id } = await createResponse(admin, surveyId);
    await publishVersion(admin, surveyId, buildDefinition({ questions: [buildQuestion("height")] }));

    const { tables } = await readReport(admin, id);

    expect(tables.at(-1)).toEqual([
      ["height", ""],
      ["species", "oak"],
    ]);
  });

  test("has no heading for a group without a label", async ({ admin }) => {
    const questions = [
      buildQuestion("species"),
      buildQuestion("page", { type: "group", labels: {} }),
      buildQuestion("height", { parentGroupId: "page" }),
    ];
    const definition = buildDefinition({ questions });
    const { id } = await createResponse(admin, await createPublishedSurvey(admin, { definition }));

    const { tables } = await readReport(admin, id);

    expect(tables.at(-1)?.map(([label]) => label)).toEqual(["species", "height"]);
  });

  test("refuses a summary template", async ({ admin }) => {
    const { id } = await createResponse(admin, await createPublishedSurvey(admin));

    await requestReport(admin, id, { templateId: "starter_summary" }).expect(422);
  });
});

describe("a batch", () => {
  test("is a ZIP archive with a numbered report for each response", async ({ admin, runJobs, surveyId }) => {
    const templateId = await createTemplate(admin, surveyId, buildParagraphs("{species}"));

    const { content, responseCount } = await runReportExport(admin, runJobs, surveyId, { templateId });

    const filesByPath = await readZip(content);
    const reports = await Promise.all(Object.values(filesByPath).map(readWordFile));
    expect(responseCount).toBe(2);
    expect(Object.keys(filesByPath)).toEqual([
      expect.stringMatching(/^0001 شجرة/),
      expect.stringMatching(/^0002 no location/),
    ]);
    expect(reports.map(({ paragraphs }) => paragraphs)).toEqual([["Ash & elm"], ["English oak"]]);
  });

  test("has only the responses that match the filter", async ({ admin, runJobs, surveyId }) => {
    const templateId = await createTemplate(admin, surveyId, buildParagraphs("{response_id}"));

    const { content } = await runReportExport(admin, runJobs, surveyId, { templateId, filter: OAK_FILTER });

    expect((await readWordFile(content)).paragraphs).toEqual([UNLOCATED_SUBMISSION.id]);
  });

  test("is refused when no response matches", async ({ admin, surveyId }) => {
    await sendReportExport(admin, surveyId, { filter: { search: "absent" } }).expect(422);
  });

  test("is refused past 2,000 responses", async ({ admin, database, surveyId }) => {
    await copyResponse(database, UNLOCATED_SUBMISSION.id, 1_999);

    const { body: problem } = await sendReportExport(admin, surveyId).expect(422);

    expect(problem.code).toBe("report_too_large");
  });

  test("fails when its template is deleted while it is pending", async ({ admin, runJobs, surveyId }) => {
    const templateId = await createTemplate(admin, surveyId);
    const { body: job } = await sendReportExport(admin, surveyId, { templateId }).expect(202);
    await admin.delete(`/surveys/${surveyId}/report-templates/${templateId}`).expect(204);

    await runJobs();

    expect(await getExport(admin, job.id)).toMatchObject({ status: "failed", failure: "source_deleted" });
  });
});

describe("a summary", () => {
  test.for([
    ["{@response_count} by {@contributor_count}: {@filter}", "2 by 1: All responses"],
    ["{#hazards:counts}{@answer} {@count} {@percent}; {/}", "Busy road 1 100%; Overhead wires 1 100%; "],
    ["{girth:answered} {girth:min} {girth:mean} {girth:max}", "2 1.25 2.13 3"],
    ["{planted_on:earliest}", "1987-10-16"],
    ["{#@responses}{species}:{#stems} {girth}{/stems}; {/@responses}", "Ash & elm: 1.25 3; English oak:; "],
  ])("fills %s", async ([text, expectedText], { summarizeText }) => {
    expect(await summarizeText(text)).toBe(expectedText);
  });

  test("honours and describes the filter", async ({ summarizeText }) => {
    const text = await summarizeText("{@response_count} {species:answered} {@filter}", OAK_FILTER);

    expect(text).toBe("1 1 Only responses: “Species” is English oak");
  });

  test("lists 500 responses and counts the rest", async ({ database, summarizeText }) => {
    await copyResponse(database, UNLOCATED_SUBMISSION.id, 1_500);

    const text = await summarizeText("{@response_count} {@unlisted_count} {#@responses}x{/}");

    expect(text).toBe(`1,502 1,002 ${"x".repeat(500)}`);
  });

  test("from the starter template has a count and a bar for each choice", async ({
    admin,
    runJobs,
    surveyId,
  }) => {
    const result = await runReportExport(admin, runJobs, surveyId, { templateId: "starter_summary" });

    const { tables, pictures } = await readWordFile(result.content);
    expect(result.responseCount).toBe(2);
    expect(tables.flat()).toContainEqual(["English oak", "1", "50%", ""]);
    expect(pictures.map(({ description }) => description)).toEqual(["Map", "50%", "50%", "100%", "100%"]);
  });

  test("from the starter template covers no responses", async ({ admin, runJobs, surveyId }) => {
    const request = { templateId: "starter_summary", filter: { search: "absent" } };

    const { content } = await runReportExport(admin, runJobs, surveyId, request);

    expect((await readWordFile(content)).tables[0][0][0]).toBe("Responses\n0");
  });
});
