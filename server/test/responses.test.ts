import { MAX_TEXT_ANSWER_LENGTH } from "@cairnfield/form-engine";
import { describe, expect } from "vitest";
import type { ResponsePage } from "../src/modules/responses/schemas.ts";
import { buildDefinition, buildEdit, buildQuestion } from "./support/factories.ts";
import { MINUTE_MS, START_TIME } from "./support/fake-clock.ts";
import { test, type Client } from "./support/fixtures.ts";
import { NOT_FOUND_REPLY } from "./support/replies.ts";
import {
  createPublishedSurvey,
  createResponse,
  runInParallel,
  sendSubmission,
  setSharing,
} from "./support/requests.ts";

async function getPage(client: Client, surveyId: string, query: object = {}): Promise<ResponsePage> {
  const reply = await client.get(`/surveys/${surveyId}/responses`).query(query).expect(200);
  return reply.body;
}

function getSortedIds(items: { id: string }[]): string[] {
  return items.map((item) => item.id).toSorted();
}

describe("GET /surveys/:id/responses", () => {
  test("does not find another organization's survey", async ({ admin, otherOrgAdmin }) => {
    const surveyId = await createPublishedSurvey(admin);

    const reply = await otherOrgAdmin.get(`/surveys/${surveyId}/responses`);

    expect(reply).toMatchObject(NOT_FOUND_REPLY);
  });

  test.for([
    "limit=0",
    "limit=201",
    "limit=1.5",
    "limit=ten",
    "cursor=abc",
    "cursor=%00",
    "cursor=a&cursor=b",
  ])("refuses the query %s", async (query, { admin }) => {
    const surveyId = await createPublishedSurvey(admin);

    const reply = await admin.get(`/surveys/${surveyId}/responses?${query}`);

    expect(reply).toMatchObject({ status: 422, body: { code: "invalid_request" } });
  });

  test("gives a member only their own responses", async ({ admin, member, otherMember }) => {
    const surveyId = await createPublishedSurvey(admin);
    const { id } = await createResponse(member, surveyId);
    await createResponse(otherMember, surveyId);

    const page = await getPage(member, surveyId);

    expect(page.items).toMatchObject([{ id }]);
  });

  test("gives a member their responses after the survey is unshared", async ({ admin, member }) => {
    const surveyId = await createPublishedSurvey(admin);
    const { id } = await createResponse(member, surveyId);
    await setSharing(admin, surveyId, { isOrganizationWide: false }).expect(200);

    const page = await getPage(member, surveyId);

    expect(page.items).toMatchObject([{ id }]);
  });

  test("gives an admin every response to that survey, newest first", async ({
    admin,
    member,
    otherMember,
    clock,
  }) => {
    const surveyId = await createPublishedSurvey(admin);
    const older = await createResponse(member, surveyId);
    clock.advanceTime(MINUTE_MS);
    const newer = await createResponse(otherMember, surveyId);
    await createResponse(member, await createPublishedSurvey(admin));

    const page = await getPage(admin, surveyId);

    expect(page.items).toMatchObject([{ id: newer.id }, { id: older.id }]);
  });

  test("has no nextCursor when the last page is exactly full", async ({ admin }) => {
    const surveyId = await createPublishedSurvey(admin);
    await runInParallel(2, () => createResponse(admin, surveyId));

    const page = await getPage(admin, surveyId, { limit: 2 });

    expect(page.nextCursor).toBeNull();
  });

  test("returns each response once when all arrived in the same millisecond", async ({ admin }) => {
    const surveyId = await createPublishedSurvey(admin);
    const submissions = await runInParallel(7, () => createResponse(admin, surveyId));

    const firstPage = await getPage(admin, surveyId, { limit: 4 });
    const secondPage = await getPage(admin, surveyId, { limit: 4, cursor: firstPage.nextCursor });

    expect(getSortedIds([...firstPage.items, ...secondPage.items])).toEqual(getSortedIds(submissions));
  });

  test("continues on the next page once a page's answers exceed 10 MB", async ({ admin }) => {
    const questions = Array.from({ length: 200 }, (_, index) => buildQuestion(`remarks${index}`));
    const surveyId = await createPublishedSurvey(admin, { definition: buildDefinition({ questions }) });
    const answers = Object.fromEntries(
      questions.map(({ name }) => [name, "a".repeat(MAX_TEXT_ANSWER_LENGTH)]),
    );
    await runInParallel(4, () => createResponse(admin, surveyId, { answers }));

    const firstPage = await getPage(admin, surveyId);
    const secondPage = await getPage(admin, surveyId, { cursor: firstPage.nextCursor });

    expect([firstPage.items.length, secondPage.items.length]).toEqual([3, 1]);
  });

  test("keeps the next page stable while responses are added and edited", async ({ admin, clock }) => {
    const surveyId = await createPublishedSurvey(admin);
    const oldest = await createResponse(admin, surveyId);
    clock.advanceTime(MINUTE_MS);
    await createResponse(admin, surveyId);
    const firstPage = await getPage(admin, surveyId, { limit: 1 });
    clock.advanceTime(MINUTE_MS);
    await createResponse(admin, surveyId);
    await sendSubmission(admin, surveyId, buildEdit(oldest)).expect(201);

    const secondPage = await getPage(admin, surveyId, { cursor: firstPage.nextCursor });

    expect(secondPage.items).toMatchObject([{ id: oldest.id }]);
  });
});

describe("GET /responses/:id", () => {
  test("does not find another organization's response", async ({ admin, otherOrgAdmin }) => {
    const { id } = await createResponse(admin, await createPublishedSurvey(admin));

    const reply = await otherOrgAdmin.get(`/responses/${id}`);

    expect(reply).toMatchObject(NOT_FOUND_REPLY);
  });

  test("does not find another member's response", async ({ admin, member, otherMember }) => {
    const { id } = await createResponse(member, await createPublishedSurvey(admin));

    const reply = await otherMember.get(`/responses/${id}`);

    expect(reply).toMatchObject(NOT_FOUND_REPLY);
  });

  test("gives an admin the response as it was submitted", async ({ admin, member }) => {
    const surveyId = await createPublishedSurvey(admin);
    const content = {
      answers: { species: 'بلوط 🌳 "oak"\n\\u0000' },
      geometry: { lat: 48.5, lon: -123.25, accuracyM: 4, source: "gps" },
      deviceId: "device-1",
      createdAt: "2026-02-27T08:00:00.123Z",
      submittedAt: "2026-02-27T14:15:00+05:45",
    } as const;
    const { id, revisionId } = await createResponse(member, surveyId, content);

    const reply = await admin.get(`/responses/${id}`);

    expect(reply.body).toEqual({
      ...content,
      id,
      attachments: [],
      revisionId,
      surveyId,
      surveyVersion: 1,
      userId: member.user.id,
      userEmail: member.user.email,
      userDisplayName: "Field Worker",
      receivedAt: START_TIME,
      revisedAt: START_TIME,
    });
  });
});
