import { randomUUID } from "node:crypto";
import { MAX_QUESTION_COUNT } from "@cairnfield/form-engine";
import { expect } from "vitest";
import { streamResponses } from "../src/modules/datasets/queries.ts";
import type { ResponseFilter } from "../src/modules/datasets/schemas.ts";
import { DatasetService } from "../src/modules/datasets/service.ts";
import { declareFiles, PHOTO } from "./support/attachments.ts";
import { buildDefinition, buildQuestion } from "./support/factories.ts";
import { DAY_MS } from "./support/fake-clock.ts";
import { test as baseTest } from "./support/fixtures.ts";
import { createPublishedSurvey, createResponse } from "./support/requests.ts";
import { copyResponse } from "./support/responses.ts";

const DEFINITION = buildDefinition({
  questions: [
    buildQuestion("tag"),
    buildQuestion("note.1"),
    buildQuestion("age", { type: "integer" }),
    buildQuestion("seen", { type: "datetime" }),
    buildQuestion("faults", { type: "select_multiple", choiceListId: "faults" }),
    buildQuestion("photo", { type: "photo" }),
    buildQuestion("stems", { type: "repeat" }),
    buildQuestion("girth", { type: "decimal", parentRepeatId: "stems" }),
  ],
  choiceLists: [
    {
      id: "faults",
      items: [
        { value: "f1", labels: { en: "Dead branches" } },
        { value: "f2", labels: { en: "Fungus" } },
      ],
    },
  ],
});

const test = baseTest.extend<{ listTags: (filter: ResponseFilter) => Promise<unknown[]> }>({
  listTags: async ({ admin, member, clock, database }, provide) => {
    const surveyId = await createPublishedSurvey(admin, { definition: DEFINITION });
    await createResponse(member, surveyId, {
      answers: {
        tag: "A",
        "note.1": 'Says "50%" \\ (.*)',
        age: 5,
        seen: "2026-03-01T23:30:00+02:00",
        faults: ["f1", "f2"],
      },
      geometry: { lat: -17, lon: 179, accuracyM: null, source: "map" },
    });
    clock.advanceTime(DAY_MS);
    const stems = [2.5, 40].map((girth) => ({ id: randomUUID(), answers: { girth } }));
    await createResponse(admin, surveyId, {
      attachments: declareFiles(PHOTO).attachments,
      answers: { tag: "B", "note.1": "ÁRBOL seco", age: 30, photo: PHOTO.id, stems },
    });
    const dataset = await new DatasetService(database).getDataset(admin.user.orgId, surveyId);
    await provide(async (filter) => {
      const tags = [];
      for await (const batch of streamResponses(database, dataset, filter)) {
        tags.push(...batch.map(({ answers }) => answers.tag));
      }
      return tags;
    });
  },
});

test.for([
  [{ questionName: "faults", operator: "is_any_of", values: ["f2"] }, ["A"]],
  [{ questionName: "faults", operator: "is_none_of", values: ["f1", "f3"] }, ["B"]],
  [{ questionName: "age", operator: "at_least", value: 30 }, ["B"]],
  [{ questionName: "age", operator: "at_least", value: "text" }, []],
  [{ questionName: "seen", operator: "at_most", value: "2026-03-01" }, ["A"]],
  [{ questionName: "girth", operator: "at_most", value: 3 }, ["B"]],
  [{ questionName: "girth", operator: "is_unanswered" }, ["A"]],
  [{ questionName: "note.1", operator: "contains", value: '"50%" \\ (.*' }, ["A"]],
  [{ questionName: "note.1", operator: "contains", value: ".*x" }, []],
] as const)("the condition %j selects %j", async ([condition, expectedTags], { listTags }) => {
  expect(await listTags({ answers: [condition] })).toEqual(expectedTags);
});

test.for([
  [{}, ["A", "B"]],
  [{ search: "árbol  SECO" }, ["B"]],
  [{ search: "fungus branch" }, ["A"]],
  [{ search: "worker" }, ["A"]],
  [{ search: "2.5" }, ["B"]],
  [{ search: PHOTO.id.slice(0, 13) }, []],
  [{ from: "2026-03-03T12:00:00Z" }, ["B"]],
  [{ before: "2026-03-03T12:00:00Z" }, ["A"]],
  [{ dateField: "started", from: "2026-03-03T00:00:00Z" }, []],
  [{ userIds: [null] }, []],
  [{ versions: [2] }, []],
  [{ area: { west: 170, south: -20, east: -170, north: -10 } }, ["A"]],
  [{ hasMissingFiles: true }, ["B"]],
  [{ isDeleted: true }, []],
] as const)("the filter %j selects %j", async ([filter, expectedTags], { listTags }) => {
  expect(await listTags(filter)).toEqual(expectedTags);
});

test("refuses a condition on a question that no version has", async ({ listTags }) => {
  const answers = [{ questionName: "colour", operator: "is_answered" }];

  await expect(listTags({ answers })).rejects.toMatchObject({ code: "invalid_request" });
});

test.for([{ from: "0000-01-01T00:00:00Z" }, { before: "9999-12-31T23:59:59-05:00" }])(
  "refuses the filter %j, whose year in UTC is out of range",
  async (filter, { admin }) => {
    const surveyId = await createPublishedSurvey(admin);

    const reply = await admin.post(`/surveys/${surveyId}/response-count`).send({ filter });

    expect(reply.body).toMatchObject({ code: "invalid_request" });
  },
);

test("searches a survey that has the largest number of questions and a long choice list", async ({
  admin,
}) => {
  const items = Array.from({ length: 50_000 }, (_, index) => ({
    value: `v${index}`,
    labels: { en: `Village ${index}` },
  }));
  const questions = Array.from({ length: MAX_QUESTION_COUNT - 1 }, (_, index) => buildQuestion(`q${index}`));
  const definition = buildDefinition({
    questions: [...questions, buildQuestion("home", { type: "select_one", choiceListId: "villages" })],
    choiceLists: [{ id: "villages", items }],
  });
  const surveyId = await createPublishedSurvey(admin, { definition });
  await createResponse(admin, surveyId, { answers: { home: "v49999", q4000: "42" } });

  const reply = await admin
    .post(`/surveys/${surveyId}/response-count`)
    .send({ filter: { search: "village 42" } });

  expect(reply.body).toEqual({ count: 1 });
});

test("streams each response once across batches that share a millisecond", async ({ admin, database }) => {
  const surveyId = await createPublishedSurvey(admin);
  const original = await createResponse(admin, surveyId);
  await copyResponse(database, original.id, 2500);
  const dataset = await new DatasetService(database).getDataset(admin.user.orgId, surveyId);

  const ids = [];
  for await (const batch of streamResponses(database, dataset, {})) ids.push(...batch.map(({ id }) => id));

  expect([ids.length, new Set(ids).size]).toEqual([2501, 2501]);
});
