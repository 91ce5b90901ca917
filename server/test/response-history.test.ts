import type { Answers } from "@cairnfield/form-engine";
import { describe, expect } from "vitest";
import type { ResponseHistory, ResponseRevision } from "../src/modules/response-history/schemas.ts";
import type { ResponseSubmission } from "../src/modules/responses/schemas.ts";
import { buildFile, declareFiles, PHOTO } from "./support/attachments.ts";
import { buildDefinition, buildEdit, buildQuestion, buildRepeatRow } from "./support/factories.ts";
import { MINUTE_MS, START_TIME } from "./support/fake-clock.ts";
import { test as baseTest, type Client } from "./support/fixtures.ts";
import { createPublishedSurvey, createResponse, deleteResponse, publishVersion } from "./support/requests.ts";

const CHOICES = [
  { value: "oak", labels: { en: "English oak" } },
  { value: "elm", labels: { en: "Wych elm" } },
];
const DEFINITION = buildDefinition({
  questions: [
    buildQuestion("species", { type: "select_one", choiceListId: "trees", labels: { en: "Species" } }),
    buildQuestion("neighbours", { type: "select_multiple", choiceListId: "trees" }),
    buildQuestion("age", { type: "integer" }),
    buildQuestion("photo", { type: "photo" }),
    buildQuestion("stems", { type: "repeat", labels: { en: "Stems" } }),
    buildQuestion("remark", { parentRepeatId: "stems" }),
    buildQuestion("wounds", { type: "repeat", parentRepeatId: "stems", labels: { en: "Wounds" } }),
    buildQuestion("cause", { parentRepeatId: "wounds" }),
  ],
  choiceLists: [{ id: "trees", items: CHOICES }],
});

type Overrides = Partial<ResponseSubmission>;

interface HistoryFixtures {
  surveyId: string;
  /** Stores the member's response and then the admin's edits, a minute apart. Returns its id. */
  storeRevisions: (first: Overrides, ...edits: Overrides[]) => Promise<string>;
  /** The revision that changes `before` into `after`. */
  compareAnswers: (before: Answers, after: Answers) => Promise<ResponseRevision | undefined>;
}

async function getHistory(admin: Client, responseId: string, query = {}): Promise<ResponseHistory> {
  return (await admin.get(`/responses/${responseId}/history`).query(query).expect(200)).body;
}

const test = baseTest.extend<HistoryFixtures>({
  surveyId: async ({ admin }, provide) =>
    provide(await createPublishedSurvey(admin, { definition: DEFINITION })),
  storeRevisions: ({ admin, member, surveyId, clock }, provide) =>
    provide(async (first, ...edits) => {
      let current = await createResponse(member, surveyId, first);
      for (const overrides of edits) {
        clock.advanceTime(MINUTE_MS);
        current = buildEdit(current, overrides);
        await admin.put(`/responses/${current.id}`).send(current).expect(201);
      }
      return current.id;
    }),
  compareAnswers: ({ admin, storeRevisions }, provide) =>
    provide(async (before, after) => {
      const responseId = await storeRevisions({ answers: before }, { answers: after });
      return (await getHistory(admin, responseId)).revisions[0];
    }),
});

describe("revisions", () => {
  test("says who stored each and when, newest first", async ({ admin, storeRevisions }) => {
    const responseId = await storeRevisions(declareFiles(PHOTO), declareFiles());

    const history = await getHistory(admin, responseId);

    expect(history).toMatchObject({
      revisions: [
        { revisionNumber: 2, revisedByName: "Admin", revisedAt: "2026-03-02T12:01:00.000Z", fileCount: 0 },
        {
          revisionNumber: 1,
          revisedByName: "Field Worker",
          revisedAt: START_TIME,
          fileCount: 1,
          changes: [],
        },
      ],
      nextBefore: null,
      deletion: null,
    });
  });

  test("continues on a second page without a gap", async ({ admin, storeRevisions }) => {
    const edits = Array.from({ length: 11 }, (_, index) => ({ answers: { age: index + 2 } }));
    const responseId = await storeRevisions({ answers: { age: 1 } }, ...edits);

    const firstPage = await getHistory(admin, responseId);
    const secondPage = await getHistory(admin, responseId, { before: firstPage.nextBefore });

    expect(firstPage.revisions.at(-1)).toMatchObject({ revisionNumber: 3, changes: [{ from: 2, to: 3 }] });
    expect(secondPage).toMatchObject({
      revisions: [{ revisionNumber: 2, changes: [{ from: 1, to: 2 }] }, { revisionNumber: 1 }],
      nextBefore: null,
    });
  });

  test("names who deleted the response", async ({ admin, surveyId, storeRevisions }) => {
    const responseId = await storeRevisions({});
    await deleteResponse(admin, surveyId, responseId);

    const { deletion } = await getHistory(admin, responseId);

    expect(deletion).toEqual({ deletedAt: START_TIME, deletedByName: "Admin" });
  });
});

describe("changes", () => {
  test("lists only the changed answers, in form order, with choice labels", async ({ compareAnswers }) => {
    const revision = await compareAnswers(
      { species: "oak", age: 40, stems: [] },
      { neighbours: ["oak", "elm"], species: "elm", age: 40 },
    );

    expect(revision?.changes).toMatchObject([
      { label: "Species", questionType: "select_one", rowPath: [], from: "English oak", to: "Wych elm" },
      { questionName: "neighbours", from: null, to: "English oak, Wych elm" },
    ]);
  });

  test("keeps an answer of 0 apart from no answer", async ({ compareAnswers }) => {
    expect((await compareAnswers({ age: 0 }, {}))?.changes).toMatchObject([{ from: 0, to: null }]);
  });

  test("gives both attachment ids of a replaced file", async ({ admin, storeRevisions }) => {
    const newPhoto = buildFile();
    const responseId = await storeRevisions(declareFiles(PHOTO), declareFiles(newPhoto));

    const { revisions } = await getHistory(admin, responseId);

    expect(revisions[0]?.changes).toMatchObject([{ questionType: "photo", from: PHOTO.id, to: newPhoto.id }]);
  });

  test("lists a removed row with its answers, and not the row that moved up", async ({ compareAnswers }) => {
    const remainingRow = buildRepeatRow({ remark: "Sound" });

    const revision = await compareAnswers(
      { stems: [buildRepeatRow({ remark: "Split" }), remainingRow] },
      { stems: [remainingRow] },
    );

    const rowPath = [{ label: "Stems", rowNumber: 1 }];
    expect(revision?.changes).toMatchObject([
      { kind: "row_removed", rowPath },
      { kind: "answer", rowPath, from: "Split", to: null },
    ]);
  });

  test("locates a row that was added to a nested repeat", async ({ compareAnswers }) => {
    const [firstStem, secondStem] = [buildRepeatRow({}), buildRepeatRow({})];
    const woundedStem = { ...secondStem, answers: { wounds: [buildRepeatRow({ cause: "Mower" })] } };

    const revision = await compareAnswers(
      { stems: [firstStem, secondStem] },
      { stems: [firstStem, woundedStem] },
    );

    const rowPath = [
      { label: "Stems", rowNumber: 2 },
      { label: "Wounds", rowNumber: 1 },
    ];
    expect(revision?.changes).toMatchObject([
      { kind: "row_added", rowPath },
      { kind: "answer", rowPath, from: null, to: "Mower" },
    ]);
  });

  test("labels an answer by its own version when the next has no such question", async ({
    admin,
    surveyId,
    storeRevisions,
  }) => {
    await publishVersion(
      admin,
      surveyId,
      buildDefinition({ questions: [buildQuestion("age", { type: "integer" })] }),
    );
    const responseId = await storeRevisions(
      { answers: { species: "oak" } },
      { surveyVersion: 2, answers: {} },
    );

    const { revisions } = await getHistory(admin, responseId);

    expect(revisions[0]?.changes).toMatchObject([{ label: "Species", from: "English oak", to: null }]);
  });

  test("counts the changes after the first 200", async ({ compareAnswers }) => {
    const revision = await compareAnswers(
      {},
      { stems: Array.from({ length: 250 }, () => buildRepeatRow({})) },
    );

    expect(revision?.changes).toHaveLength(200);
    expect(revision?.omittedChangeCount).toBe(50);
  });

  test("stops after 100,000 characters and shortens no text", async ({ compareAnswers }) => {
    const remark = "x".repeat(20_000);

    const revision = await compareAnswers(
      {},
      { stems: Array.from({ length: 8 }, () => buildRepeatRow({ remark })) },
    );

    expect(revision?.changes.at(-1)).toMatchObject({ rowPath: [{ rowNumber: 5 }], to: remark });
    expect(revision?.omittedChangeCount).toBe(6);
  });
});
