import type { Answers, AnswerValue, Question } from "@cairnfield/form-engine";
import { describe, expect } from "vitest";
import { summarizeQuestions } from "../src/modules/dashboards/question-summaries.ts";
import type { QuestionSummary } from "../src/modules/dashboards/schemas.ts";
import { DatasetService } from "../src/modules/datasets/service.ts";
import { declareFiles, PHOTO } from "./support/attachments.ts";
import { listSummaries } from "./support/dashboards.ts";
import { buildDefinition, buildQuestion } from "./support/factories.ts";
import { test, type Client } from "./support/fixtures.ts";
import { DEFINITION as PHOTO_DEFINITION } from "./support/public-surveys.ts";
import { createPublishedSurvey, createResponse, publishVersion } from "./support/requests.ts";

function buildChoiceDefinition(type: Question["type"], values: string[]): ReturnType<typeof buildDefinition> {
  const items = values.map((value) => ({ value, labels: { en: `${value} label`, es: `${value} etiqueta` } }));
  return buildDefinition({
    languages: ["en", "es"],
    questions: [buildQuestion("subject", { type, choiceListId: "list" })],
    choiceLists: [{ id: "list", items }],
  });
}

async function createAnsweredSurvey(
  admin: Client,
  definition: ReturnType<typeof buildDefinition>,
  answerSets: Answers[],
): Promise<string> {
  const surveyId = await createPublishedSurvey(admin, { definition });
  for (const answers of answerSets) await createResponse(admin, surveyId, { answers });
  return surveyId;
}

async function summarizeAnswers(
  admin: Client,
  type: Question["type"],
  answers: AnswerValue[],
  choiceValues?: string[],
): Promise<QuestionSummary> {
  const definition = choiceValues
    ? buildChoiceDefinition(type, choiceValues)
    : buildDefinition({ questions: [buildQuestion("subject", { type })] });
  const answerSets = answers.map((subject) => ({ subject }));
  const [summary] = await listSummaries(admin, await createAnsweredSurvey(admin, definition, answerSets), [
    "subject",
  ]);
  return summary;
}

describe("a choice", () => {
  test("lists the most chosen first and the unchosen last", async ({ admin }) => {
    const summary = await summarizeAnswers(admin, "select_one", ["oak", "elm", "oak"], ["ash", "elm", "oak"]);

    expect(summary).toEqual({
      kind: "frequencies",
      answeredCount: 3,
      items: [
        { value: "oak", label: "oak label", count: 2 },
        { value: "elm", label: "elm label", count: 1 },
        { value: "ash", label: "ash label", count: 0 },
      ],
      otherCount: 0,
      distinctCount: 2,
    });
  });

  test("counts those past the 50 most chosen together", async ({ admin }) => {
    const values = Array.from({ length: 53 }, (_, index) => `choice_${index}`);

    const summary = await summarizeAnswers(admin, "select_multiple", [values], values);

    expect(summary).toMatchObject({
      answeredCount: 1,
      items: { length: 50 },
      otherCount: 3,
      distinctCount: 53,
    });
  });

  test("is labelled in the requested language", async ({ admin }) => {
    const surveyId = await createAnsweredSurvey(admin, buildChoiceDefinition("select_one", ["oak"]), [
      { subject: "oak" },
    ]);

    const [summary] = await listSummaries(admin, surveyId, ["subject"], { language: "es" });

    expect(summary).toMatchObject({ items: [{ label: "oak etiqueta" }] });
  });

  test("keeps its label after a later version removes it", async ({ admin }) => {
    const surveyId = await createAnsweredSurvey(admin, buildChoiceDefinition("select_one", ["oak"]), [
      { subject: "oak" },
    ]);
    await publishVersion(admin, surveyId, buildChoiceDefinition("select_one", ["elm"]));

    const [summary] = await listSummaries(admin, surveyId, ["subject"]);

    expect(summary).toMatchObject({
      items: [
        { label: "oak label", count: 1 },
        { label: "elm label", count: 0 },
      ],
    });
  });
});

describe("a number", () => {
  test.for([
    { answers: [3, 41, 78], expectedStarts: [0, 10, 20, 30, 40, 50, 60, 70] },
    { answers: [1, 2, 5], expectedStarts: [1, 2, 3, 4, 5] },
    { answers: [0.1, 0.3, 0.7], expectedStarts: [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7] },
    { answers: [-12, 14], expectedStarts: [-15, -10, -5, 0, 5, 10] },
    { answers: [7, 7], expectedStarts: [7] },
    { answers: [0.3, 0.30000000000000004], expectedStarts: [0.3] },
  ])("has round bins for $answers", async ({ answers, expectedStarts }, { admin }) => {
    const summary = await summarizeAnswers(admin, "decimal", answers);

    expect(summary).toMatchObject({ bins: expectedStarts.map((from) => ({ from })) });
  });

  test("can be as large or small as a double", async ({ admin }) => {
    const { MAX_VALUE, MIN_VALUE } = Number;

    const summary = await summarizeAnswers(admin, "decimal", [-MAX_VALUE, MIN_VALUE, MAX_VALUE]);

    expect(summary).toMatchObject({ min: -MAX_VALUE, median: MIN_VALUE, max: MAX_VALUE });
  });
});

describe("dates and times", () => {
  test.for([
    { type: "date", answers: ["2026-03-01", "2026-03-04"], unit: "day", first: "2026-03-01", binCount: 4 },
    { type: "date", answers: ["2026-03-04", "2026-03-20"], unit: "week", first: "2026-03-02", binCount: 3 },
    { type: "date", answers: ["2026-01-15", "2026-12-31"], unit: "month", first: "2026-01-01", binCount: 12 },
    { type: "date", answers: ["1947-06-01", "2026-01-01"], unit: "year", first: "1940-01-01", binCount: 9 },
    { type: "time", answers: ["07:59", "09:00"], unit: "hour", first: "07:00", binCount: 3 },
    { type: "time", answers: ["01:00", "23:59"], unit: "hour", first: "00:00", binCount: 12 },
  ] as const)(
    "$answers are grouped by $unit",
    async ({ type, answers, unit, first, binCount }, { admin }) => {
      const summary = await summarizeAnswers(admin, type, [...answers]);

      expect(summary).toMatchObject({
        earliest: answers[0],
        latest: answers[1],
        unit,
        bins: { length: binCount, 0: { first, count: 1 }, [binCount - 1]: { count: 1 } },
      });
    },
  );

  test("a datetime counts on the day of its own offset", async ({ admin }) => {
    const summary = await summarizeAnswers(admin, "datetime", ["2026-03-01T23:45:00-08:00"]);

    expect(summary).toMatchObject({ bins: [{ first: "2026-03-01", last: "2026-03-01", count: 1 }] });
  });
});

test("texts are compared by their first 200 characters", async ({ admin }) => {
  const prefix = "🌳".repeat(200);

  const summary = await summarizeAnswers(admin, "text", [`${prefix}a`, `${prefix}b`]);

  expect(summary).toMatchObject({ items: [{ value: prefix, count: 2 }] });
});

test("a photo is only counted", async ({ admin }) => {
  const surveyId = await createAnsweredSurvey(admin, PHOTO_DEFINITION, [{}]);
  await createResponse(admin, surveyId, declareFiles(PHOTO));

  const summaries = await listSummaries(admin, surveyId, ["photo"]);

  expect(summaries).toEqual([{ kind: "count", answeredCount: 1 }]);
});

test("an unknown question is refused", async ({ admin }) => {
  const surveyId = await createPublishedSurvey(admin);

  const reply = await admin
    .post(`/surveys/${surveyId}/question-summaries`)
    .send({ questions: [{ tableName: "responses", questionName: "height" }] });

  expect(reply).toMatchObject({ status: 422, body: { code: "invalid_request" } });
});

test("a request for more than 32 questions is refused", async ({ admin }) => {
  const surveyId = await createPublishedSurvey(admin);
  const questions = Array(33).fill({ tableName: "responses", questionName: "species" });

  const reply = await admin.post(`/surveys/${surveyId}/question-summaries`).send({ questions });

  expect(reply).toMatchObject({ status: 422, body: { code: "invalid_request" } });
});

test("summarizeQuestions keeps the order of more questions than one scan takes", async ({
  admin,
  database,
}) => {
  const values = Array.from({ length: 70 }, (_, index) => index);
  const questions = values.map((value) => buildQuestion(`count_${value}`, { type: "integer" }));
  const answers = Object.fromEntries(values.map((value) => [`count_${value}`, value]));
  const surveyId = await createAnsweredSurvey(admin, buildDefinition({ questions }), [answers]);
  const dataset = await new DatasetService(database).getDataset(admin.user.orgId, surveyId);

  const summaries = await summarizeQuestions(database, dataset, {}, dataset.rootTable.questions.toReversed());

  expect(summaries).toMatchObject(values.toReversed().map((median) => ({ median })));
});
