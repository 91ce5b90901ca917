import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { responseRevisions, responses } from "../src/db/schema/responses.ts";
import { buildDefinition, buildEdit, buildQuestion, buildSubmission } from "./support/factories.ts";
import { test as baseTest } from "./support/fixtures.ts";
import { ID_TAKEN_REPLY, NOT_FOUND_REPLY } from "./support/replies.ts";
import {
  countByStatus,
  createPublishedSurvey,
  createResponse,
  runInParallel,
  sendSubmission,
} from "./support/requests.ts";

const test = baseTest.extend<{ editableSurveyId: string }>({
  editableSurveyId: async ({ admin }, provide) =>
    provide(await createPublishedSurvey(admin, { allowEdit: true })),
});

describe("POST /surveys/:id/responses with a stored id", () => {
  test("refuses an edit by another organization's admin", async ({
    member,
    otherOrgAdmin,
    editableSurveyId,
  }) => {
    const original = await createResponse(member, editableSurveyId);
    const otherSurveyId = await createPublishedSurvey(otherOrgAdmin, { allowEdit: true });

    const reply = await sendSubmission(otherOrgAdmin, otherSurveyId, buildEdit(original));

    expect(reply).toMatchObject(ID_TAKEN_REPLY);
  });

  test("refuses an edit by another member", async ({ member, otherMember, editableSurveyId }) => {
    const original = await createResponse(member, editableSurveyId);

    const reply = await sendSubmission(otherMember, editableSurveyId, buildEdit(original));

    expect(reply).toMatchObject(ID_TAKEN_REPLY);
  });

  test("refuses a replay by another member", async ({ member, otherMember, editableSurveyId }) => {
    const original = await createResponse(member, editableSurveyId);

    const reply = await sendSubmission(otherMember, editableSurveyId, original);

    expect(reply).toMatchObject(ID_TAKEN_REPLY);
  });

  test("refuses the author's edit when allowEdit is false", async ({ admin, member }) => {
    const surveyId = await createPublishedSurvey(admin, { allowEdit: false });
    const original = await createResponse(member, surveyId);

    const reply = await sendSubmission(member, surveyId, buildEdit(original));

    expect(reply).toMatchObject({ status: 409, body: { code: "response_already_received" } });
  });

  test("refuses an edit without baseRevisionIds", async ({ member, editableSurveyId }) => {
    const edit = buildEdit(await createResponse(member, editableSurveyId), { baseRevisionIds: undefined });

    const reply = await sendSubmission(member, editableSurveyId, edit);

    expect(reply).toMatchObject({ status: 409, body: { code: "revision_conflict" } });
  });

  test("refuses an edit whose base revision was replaced", async ({ admin, member, editableSurveyId }) => {
    const original = await createResponse(member, editableSurveyId);
    await sendSubmission(admin, editableSurveyId, buildEdit(original)).expect(201);

    const reply = await sendSubmission(member, editableSurveyId, buildEdit(original));

    expect(reply).toMatchObject({ status: 409, body: { code: "revision_conflict" } });
  });

  test("refuses an edit with invalid answers", async ({ member, editableSurveyId }) => {
    const edit = buildEdit(await createResponse(member, editableSurveyId), { answers: { species: ["oak"] } });

    const reply = await sendSubmission(member, editableSurveyId, edit);

    expect(reply).toMatchObject({ status: 422, body: { code: "invalid_answers" } });
  });

  test("stores an edit and archives the earlier revision", async ({ member, editableSurveyId, database }) => {
    const original = await createResponse(member, editableSurveyId);
    const edit = buildEdit(original);

    await sendSubmission(member, editableSurveyId, edit).expect(201);

    expect(await database.select().from(responses)).toMatchObject([
      { revisionId: edit.revisionId, answers: edit.answers },
    ]);
    expect(await database.select().from(responseRevisions)).toMatchObject([
      { revisionId: original.revisionId, answers: original.answers },
    ]);
  });

  test("accepts an edit that also lists a revision that never arrived", async ({
    member,
    editableSurveyId,
  }) => {
    const original = await createResponse(member, editableSurveyId);
    const edit = buildEdit(original, { baseRevisionIds: [original.revisionId, randomUUID()] });

    const reply = await sendSubmission(member, editableSurveyId, edit);

    expect(reply.status).toBe(201);
  });

  test("lets an admin edit when allowEdit is false, keeping the author", async ({
    admin,
    member,
    database,
  }) => {
    const surveyId = await createPublishedSurvey(admin, { allowEdit: false });
    const original = await createResponse(member, surveyId);

    await sendSubmission(admin, surveyId, buildEdit(original)).expect(201);

    expect(await database.select().from(responses)).toMatchObject([
      { userId: member.user.id, revisedBy: admin.user.id },
    ]);
  });

  test("evaluates property('username') as the author when an admin edits", async ({
    admin,
    member,
    database,
  }) => {
    const author = buildQuestion("author", { type: "calculate", calculation: "property('username')" });
    const definition = buildDefinition({ questions: [buildQuestion("species"), author] });
    const surveyId = await createPublishedSurvey(admin, { definition });
    const original = await createResponse(member, surveyId);

    await sendSubmission(admin, surveyId, buildEdit(original)).expect(201);

    expect(await database.select().from(responses)).toMatchObject([
      { answers: { author: member.user.email } },
    ]);
  });

  test("acknowledges a late replay of a replaced revision without restoring it", async ({
    member,
    editableSurveyId,
    database,
  }) => {
    const original = await createResponse(member, editableSurveyId);
    const edit = buildEdit(original);
    await sendSubmission(member, editableSurveyId, edit).expect(201);

    const reply = await sendSubmission(member, editableSurveyId, original);

    expect(reply).toMatchObject({ status: 200, body: { revisionId: original.revisionId } });
    expect(await database.select().from(responses)).toMatchObject([{ answers: edit.answers }]);
  });

  test("applies 20 parallel sends of one edit once", async ({ member, editableSurveyId, database }) => {
    const edit = buildEdit(await createResponse(member, editableSurveyId));

    const replies = await runInParallel(20, () => sendSubmission(member, editableSurveyId, edit));

    expect(countByStatus(replies)).toEqual({ 201: 1, 200: 19 });
    expect(await database.$count(responseRevisions)).toBe(1);
  });

  test("accepts one of 10 parallel edits of the same base revision", async ({ member, editableSurveyId }) => {
    const original = await createResponse(member, editableSurveyId);

    const replies = await runInParallel(10, () =>
      sendSubmission(member, editableSurveyId, buildEdit(original)),
    );

    expect(countByStatus(replies)).toEqual({ 201: 1, 409: 9 });
  });
});

describe("PUT /responses/:id", () => {
  test("does not find a response that was never submitted", async ({ member }) => {
    const submission = buildSubmission();

    const reply = await member.put(`/responses/${submission.id}`).send(submission);

    expect(reply).toMatchObject(NOT_FOUND_REPLY);
  });

  test("does not find another member's response", async ({ member, otherMember, editableSurveyId }) => {
    const edit = buildEdit(await createResponse(member, editableSurveyId));

    const reply = await otherMember.put(`/responses/${edit.id}`).send(edit);

    expect(reply).toMatchObject(NOT_FOUND_REPLY);
  });

  test("refuses a body whose id is not the path's", async ({ member, editableSurveyId }) => {
    const original = await createResponse(member, editableSurveyId);

    const reply = await member
      .put(`/responses/${original.id}`)
      .send(buildEdit(original, { id: randomUUID() }));

    expect(reply).toMatchObject({ status: 422, body: { code: "invalid_request" } });
  });

  test("stores the author's edit", async ({ member, editableSurveyId, database }) => {
    const edit = buildEdit(await createResponse(member, editableSurveyId));

    await member.put(`/responses/${edit.id}`).send(edit).expect(201);

    expect(await database.select().from(responses)).toMatchObject([{ answers: edit.answers }]);
  });
});

describe("an edit on a later day", () => {
  const laterTimes = { createdAt: "2026-03-09T08:00:00Z", submittedAt: "2026-03-09T09:00:00Z" };

  test("keeps the original createdAt and submittedAt", async ({ member, editableSurveyId }) => {
    const original = await createResponse(member, editableSurveyId);
    await sendSubmission(member, editableSurveyId, buildEdit(original, laterTimes)).expect(201);

    const reply = await member.get(`/responses/${original.id}`);

    expect(reply.body).toMatchObject({ createdAt: original.createdAt, submittedAt: original.submittedAt });
  });

  test("evaluates today() at the original submittedAt", async ({ admin, database }) => {
    const visitDate = buildQuestion("visit_date", { type: "calculate", calculation: "today()" });
    const definition = buildDefinition({ questions: [buildQuestion("species"), visitDate] });
    const surveyId = await createPublishedSurvey(admin, { definition });
    const original = await createResponse(admin, surveyId, { submittedAt: "2026-03-02T23:00:00-08:00" });

    await sendSubmission(admin, surveyId, buildEdit(original, laterTimes)).expect(201);

    expect(await database.select().from(responses)).toMatchObject([
      { answers: { visit_date: "2026-03-02" } },
    ]);
  });
});

describe("recovery on a device", () => {
  test("accepts a second edit after the first edit's reply was lost", async ({
    member,
    editableSurveyId,
  }) => {
    const original = await createResponse(member, editableSurveyId);
    const firstEdit = buildEdit(original);
    await sendSubmission(member, editableSurveyId, firstEdit).expect(201);
    const secondEdit = buildEdit(original, { baseRevisionIds: [original.revisionId, firstEdit.revisionId] });

    const reply = await member.put(`/responses/${original.id}`).send(secondEdit);

    expect(reply.status).toBe(201);
  });

  test("keeps an edit that arrived before its delayed first revision", async ({
    member,
    editableSurveyId,
    database,
  }) => {
    const original = buildSubmission();
    const edit = buildEdit(original);
    await sendSubmission(member, editableSurveyId, edit).expect(201);

    await sendSubmission(member, editableSurveyId, original).expect(409);

    expect(await database.select().from(responses)).toMatchObject([{ revisionId: edit.revisionId }]);
  });

  test("accepts a conflicting revision once it lists the current one", async ({
    admin,
    member,
    editableSurveyId,
  }) => {
    const original = await createResponse(member, editableSurveyId);
    const edit = buildEdit(original);
    await sendSubmission(admin, editableSurveyId, buildEdit(original)).expect(201);
    await member.put(`/responses/${edit.id}`).send(edit).expect(409);
    const { body: current } = await member.get(`/responses/${edit.id}`);

    const reply = await member
      .put(`/responses/${edit.id}`)
      .send({ ...edit, baseRevisionIds: [original.revisionId, current.revisionId] });

    expect(reply).toMatchObject({ status: 201, body: { revisionId: edit.revisionId } });
  });

  test("reports no conflict that the author is not allowed to overwrite", async ({ admin, member }) => {
    const surveyId = await createPublishedSurvey(admin, { allowEdit: false });
    const original = await createResponse(member, surveyId);
    await admin.put(`/responses/${original.id}`).send(buildEdit(original)).expect(201);

    const reply = await sendSubmission(member, surveyId, buildEdit(original));

    expect(reply.body.code).toBe("response_already_received");
  });
});
