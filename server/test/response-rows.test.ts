import { describe, expect } from "vitest";
import type { RowPage } from "../src/modules/response-table/schemas.ts";
import { PHOTO, test as attachmentTest, uploadFile } from "./support/attachments.ts";
import { buildDefinition, buildEdit, buildQuestion } from "./support/factories.ts";
import { MINUTE_MS, START_TIME } from "./support/fake-clock.ts";
import { test as baseTest, type Client } from "./support/fixtures.ts";
import {
  createPublishedSurvey,
  createResponse,
  deleteResponse,
  publishVersion,
  runInParallel,
} from "./support/requests.ts";

const TREE_DEFINITION = buildDefinition({
  responseTitle: "concat(${tag}, ' · ', ${condition})",
  questions: [
    buildQuestion("tag"),
    buildQuestion("condition", { type: "select_one", choiceListId: "conditions" }),
    buildQuestion("location", { type: "geopoint" }),
  ],
  choiceLists: [{ id: "conditions", items: [{ value: "poor", labels: { en: "Poor" } }] }],
});

/** `surveyId` has the responses "a" to "e", received in that order. */
const test = baseTest.extend<{ surveyId: string }>({
  surveyId: async ({ admin, clock }, provide) => {
    const surveyId = await createPublishedSurvey(admin);
    for (const species of "abcde") {
      await createResponse(admin, surveyId, { answers: { species } });
      clock.advanceTime(MINUTE_MS);
    }
    await provide(surveyId);
  },
});

async function getPage(admin: Client, surveyId: string, request: object = {}): Promise<RowPage> {
  const { body } = await admin
    .post(`/surveys/${surveyId}/response-rows`)
    .send({ filter: {}, columnNames: [], limit: 2, ...request })
    .expect(200);
  return body;
}

function listTitles({ rows }: RowPage): (string | null)[] {
  return rows.map(({ title }) => title);
}

describe("paging", () => {
  test.for([
    { order: "newest_first", direction: "forward", expectedTitles: ["e", "d"] },
    { order: "newest_first", direction: "backward", expectedTitles: ["b", "a"] },
    { order: "oldest_first", direction: "forward", expectedTitles: ["a", "b"] },
    { order: "oldest_first", direction: "backward", expectedTitles: ["d", "e"] },
  ])(
    "$order and $direction without a cursor gives $expectedTitles",
    async ({ expectedTitles, ...request }, { admin, surveyId }) => {
      expect(listTitles(await getPage(admin, surveyId, request))).toEqual(expectedTitles);
    },
  );

  test("previousCursor leads back to the first page, which has none", async ({ admin, surveyId }) => {
    const firstPage = await getPage(admin, surveyId);
    const secondPage = await getPage(admin, surveyId, { cursor: firstPage.nextCursor });

    const page = await getPage(admin, surveyId, { direction: "backward", cursor: secondPage.previousCursor });

    expect(page).toEqual({ ...firstPage, previousCursor: null });
  });

  test("nextCursor leads back to the last page, which has none", async ({ admin, surveyId }) => {
    const lastPage = await getPage(admin, surveyId, { direction: "backward" });
    const earlierPage = await getPage(admin, surveyId, {
      direction: "backward",
      cursor: lastPage.previousCursor,
    });

    const page = await getPage(admin, surveyId, { cursor: earlierPage.nextCursor });

    expect(page).toEqual({ ...lastPage, nextCursor: null });
  });

  test("a new response does not shift the next page", async ({ admin, surveyId }) => {
    const { nextCursor } = await getPage(admin, surveyId);

    await createResponse(admin, surveyId);

    expect(listTitles(await getPage(admin, surveyId, { cursor: nextCursor }))).toEqual(["c", "b"]);
  });

  test("responses that arrived in the same millisecond each appear once", async ({ admin }) => {
    const surveyId = await createPublishedSurvey(admin);
    const submissions = await runInParallel(4, () => createResponse(admin, surveyId));

    const firstPage = await getPage(admin, surveyId);
    const secondPage = await getPage(admin, surveyId, { cursor: firstPage.nextCursor });

    const rowIds = [...firstPage.rows, ...secondPage.rows].map(({ id }) => id);
    expect(rowIds.toSorted()).toEqual(submissions.map(({ id }) => id).toSorted());
  });
});

describe("filters", () => {
  const filter = { answers: [{ questionName: "species", operator: "is_none_of", values: ["e", "c"] }] };

  test("a page has only the matching rows", async ({ admin, surveyId }) => {
    expect(listTitles(await getPage(admin, surveyId, { filter }))).toEqual(["d", "b"]);
  });

  test("the count covers every page", async ({ admin, surveyId }) => {
    const { body } = await admin.post(`/surveys/${surveyId}/response-count`).send({ filter }).expect(200);

    expect(body).toEqual({ count: 3 });
  });

  test("a deleted response moves to the deleted view", async ({ admin, surveyId }) => {
    const [newestRow] = (await getPage(admin, surveyId, { limit: 1 })).rows;

    await deleteResponse(admin, surveyId, newestRow.id);

    expect(listTitles(await getPage(admin, surveyId))).toEqual(["d", "c"]);
    expect(listTitles(await getPage(admin, surveyId, { filter: { isDeleted: true } }))).toEqual(["e"]);
  });
});

describe("a row", () => {
  test("has the requested cells as labels, and what the page shows beside them", async ({
    admin,
    member,
  }) => {
    const surveyId = await createPublishedSurvey(admin, { definition: TREE_DEFINITION });
    const location = { lat: 52.7, lon: -4.1, accuracyM: 3, source: "gps" } as const;
    const { id } = await createResponse(member, surveyId, {
      answers: { tag: "007", condition: "poor", location },
    });

    const { rows } = await getPage(admin, surveyId, {
      columnNames: ["condition", "survey_version"],
      colorQuestionName: "condition",
    });

    expect(rows).toEqual([
      {
        id,
        title: "007 · Poor",
        authorName: "Field Worker",
        receivedAt: START_TIME,
        position: { lat: 52.7, lon: -4.1 },
        missingFileCount: 0,
        isEdited: false,
        colorValue: "poor",
        cells: { condition: "Poor", survey_version: 1 },
      },
    ]);
  });

  test("has a null cell for a question that a later version added", async ({ admin, surveyId }) => {
    // Makes the server cache the first version's dataset.
    await getPage(admin, surveyId);
    await publishVersion(admin, surveyId, TREE_DEFINITION);

    const { rows } = await getPage(admin, surveyId, { columnNames: ["species", "tag"], limit: 1 });

    expect(rows).toMatchObject([{ cells: { species: "e", tag: null } }]);
  });

  test("is marked once it is edited", async ({ admin, clock }) => {
    const surveyId = await createPublishedSurvey(admin, { allowEdit: true });
    const submission = await createResponse(admin, surveyId);
    clock.advanceTime(MINUTE_MS);

    await admin.put(`/responses/${submission.id}`).send(buildEdit(submission)).expect(201);

    expect((await getPage(admin, surveyId)).rows).toMatchObject([{ title: "elm", isEdited: true }]);
  });

  attachmentTest(
    "counts a file as missing until it arrives",
    async ({ admin, member, surveyId, photoResponse }) => {
      expect((await getPage(admin, surveyId)).rows).toMatchObject([{ missingFileCount: 1 }]);

      await uploadFile(member, photoResponse.id, PHOTO).expect(201);

      expect((await getPage(admin, surveyId)).rows).toMatchObject([{ missingFileCount: 0 }]);
    },
  );
});

test.for([{ columnNames: ["height"] }, { cursor: "page-2" }, { limit: 101 }])(
  "%j is an invalid request",
  async (request, { admin }) => {
    const surveyId = await createPublishedSurvey(admin);

    const { body } = await admin
      .post(`/surveys/${surveyId}/response-rows`)
      .send({ filter: {}, columnNames: [], ...request })
      .expect(422);

    expect(body.code).toBe("invalid_request");
  },
);
