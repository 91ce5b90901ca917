import { randomUUID } from "node:crypto";
import {
  MAX_ATTACHMENT_COUNT,
  MAX_CHOICE_COUNT,
  MAX_EXPRESSION_DEPTH,
  MAX_EXPRESSION_LENGTH,
  MAX_NESTING_DEPTH,
  MAX_QUESTION_COUNT,
  MAX_REPEAT_ROW_COUNT,
  MAX_TEXT_ANSWER_LENGTH,
  type SurveyDefinition,
} from "@cairnfield/form-engine";
import type { Agent, Response } from "supertest";
import { describe, expect } from "vitest";
import type { ResponseSubmission } from "../src/modules/responses/schemas.ts";
import { buildFile, declareFiles, PHOTO } from "./support/attachments.ts";
import { test } from "./support/capped-server.ts";
import { buildDefinition, buildEdit, buildQuestion, buildSubmission } from "./support/factories.ts";
import type { Client } from "./support/fixtures.ts";
import {
  createDraftSurvey,
  createPublishedSurvey,
  createResponse,
  enablePublicAccess,
  sendSubmission,
} from "./support/requests.ts";
import { buildSpeciesWorkbook } from "./support/xlsform-files.ts";

function buildList<Item>(length: number, buildItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => buildItem(index));
}

function buildCalculation(calculation: string): Partial<SurveyDefinition> {
  return { questions: [buildQuestion("total", { type: "calculate", calculation })] };
}

const DEFINITION_LIMITS: {
  name: string;
  limit: number;
  buildFields(size: number): Partial<SurveyDefinition>;
}[] = [
  {
    name: "MAX_QUESTION_COUNT",
    limit: MAX_QUESTION_COUNT,
    buildFields: (count) => ({ questions: buildList(count, (index) => buildQuestion(`q${index}`)) }),
  },
  {
    name: "MAX_CHOICE_COUNT",
    limit: MAX_CHOICE_COUNT,
    buildFields: (count) => ({
      choiceLists: [
        { id: "plots", items: buildList(count, (index) => ({ value: `${index}`, labels: { en: "Plot" } })) },
      ],
    }),
  },
  {
    name: "MAX_NESTING_DEPTH",
    limit: MAX_NESTING_DEPTH,
    buildFields: (depth) => ({
      questions: buildList(depth + 1, (index) =>
        buildQuestion(`q${index}`, {
          type: index < depth ? "group" : "text",
          parentGroupId: index > 0 ? `q${index - 1}` : undefined,
        }),
      ),
    }),
  },
  {
    name: "MAX_EXPRESSION_LENGTH",
    limit: MAX_EXPRESSION_LENGTH,
    buildFields: (length) => buildCalculation(`'${"a".repeat(length - 2)}'`),
  },
  {
    name: "MAX_EXPRESSION_DEPTH",
    limit: MAX_EXPRESSION_DEPTH,
    buildFields: (depth) => buildCalculation(`${"(".repeat(depth)}1${")".repeat(depth)}`),
  },
];

describe.for(DEFINITION_LIMITS)("$name", ({ name, limit, buildFields }) => {
  test("publishes a draft at the limit", async ({ admin }) => {
    const surveyId = await createDraftSurvey(admin, buildDefinition(buildFields(limit)));

    const reply = await admin.post(`/surveys/${surveyId}/versions`);

    expect(reply.status).toBe(201);
  });

  test("stores a draft past the limit, but refuses to publish it", async ({ admin }) => {
    const surveyId = await createDraftSurvey(admin, buildDefinition(buildFields(limit + 1)));

    const reply = await admin.post(`/surveys/${surveyId}/versions`);

    expect(reply).toMatchObject({
      status: 422,
      body: { issues: [{ message: expect.stringContaining(`${name} ${limit}`) }] },
    });
  });
});

test("refuses an XLSForm with one choice too many", async ({ admin }) => {
  const rows = buildList(MAX_CHOICE_COUNT + 1, (index) => `${index},Plot`);

  const reply = await admin
    .post("/xlsforms/convert")
    .attach("file", buildSpeciesWorkbook("select_one_from_file plots.csv"), "trees.xlsx")
    .attach("file", Buffer.from(["name,label", ...rows].join("\n")), "plots.csv");

  expect(reply).toMatchObject({
    status: 422,
    body: { detail: expect.stringContaining(`${MAX_CHOICE_COUNT}`) },
  });
});

test("publishes a draft whose data table has 300,000 rows", async ({ admin }) => {
  const rows = buildList(300_000, (index) => [`${index}`, "oak"]);
  const dataTables = [{ id: "trees", columns: ["tag", "species"], rows }];
  const surveyId = await createDraftSurvey(admin, buildDefinition({ dataTables }));

  const reply = await admin.post(`/surveys/${surveyId}/versions`);

  expect(reply.status).toBe(201);
});

type Content = Partial<ResponseSubmission>;

const RESPONSE_DEFINITION = buildDefinition({
  questions: [
    buildQuestion("species"),
    buildQuestion("stems", { type: "repeat" }),
    buildQuestion("girth", { type: "integer", parentRepeatId: "stems" }),
    ...buildList(MAX_ATTACHMENT_COUNT + 1, (index) => buildQuestion(`photo${index}`, { type: "photo" })),
  ],
});

const RESPONSE_LIMITS: { name: string; limit: number; buildContent(size: number): Content }[] = [
  {
    name: "MAX_TEXT_ANSWER_LENGTH",
    limit: MAX_TEXT_ANSWER_LENGTH,
    buildContent: (length) => ({ answers: { species: "a".repeat(length) } }),
  },
  {
    name: "MAX_REPEAT_ROW_COUNT",
    limit: MAX_REPEAT_ROW_COUNT,
    buildContent: (count) => ({
      answers: { stems: buildList(count, (girth) => ({ id: randomUUID(), answers: { girth } })) },
    }),
  },
  {
    name: "MAX_ATTACHMENT_COUNT",
    limit: MAX_ATTACHMENT_COUNT,
    buildContent: (count) =>
      declareFiles(
        ...buildList(count, (index) => buildFile({ questionName: `photo${index}`, content: PHOTO.content })),
      ),
  },
];

/** Sends `content` as a new response, as an anonymous one, and as an edit. */
async function sendToEachRoute(admin: Client, anonymous: Agent, content: Content): Promise<Response[]> {
  const surveyId = await createPublishedSurvey(admin, { definition: RESPONSE_DEFINITION });
  const publicCode = await enablePublicAccess(admin, surveyId);
  const original = await createResponse(admin, surveyId);
  return Promise.all([
    sendSubmission(admin, surveyId, buildSubmission(content)),
    sendSubmission(anonymous, surveyId, buildSubmission({ ...content, publicCode })),
    admin.put(`/responses/${original.id}`).send(buildEdit(original, content)),
  ]);
}

describe.for(RESPONSE_LIMITS)("$name", ({ limit, buildContent }) => {
  test("accepts a response at the limit", async ({ admin, anonymous }) => {
    const replies = await sendToEachRoute(admin, anonymous, buildContent(limit));

    expect(replies.map(({ status }) => status)).toEqual([201, 201, 201]);
  });

  test("refuses a response past the limit and names it", async ({ admin, anonymous }) => {
    const replies = await sendToEachRoute(admin, anonymous, buildContent(limit + 1));

    const refusal = { status: 422, detail: expect.stringContaining(`${limit}`) };
    expect(replies.map(({ body }) => body)).toMatchObject([refusal, refusal, refusal]);
  });
});
