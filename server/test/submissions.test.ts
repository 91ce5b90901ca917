import { randomUUID } from "node:crypto";
import { isNull } from "drizzle-orm";
import { describe, expect } from "vitest";
import { responses } from "../src/db/schema/responses.ts";
import { buildDefinition, buildQuestion, buildSubmission } from "./support/factories.ts";
import { test } from "./support/fixtures.ts";
import { NOT_FOUND_REPLY } from "./support/replies.ts";
import {
  countByStatus,
  createDraftSurvey,
  createPublishedSurvey,
  createResponse,
  publishVersion,
  runInParallel,
  sendSubmission,
} from "./support/requests.ts";

const ANSWERED_POINT = { lat: 52.73, lon: -4.08, accuracyM: null, source: "map" } as const;
const SENT_POINT = { lat: 48.5, lon: -123.25, accuracyM: 4, source: "gps" } as const;

describe("POST /surveys/:id/responses", () => {
  test("does not find another organization's survey", async ({ admin, otherOrgAdmin }) => {
    const surveyId = await createPublishedSurvey(admin);

    const reply = await sendSubmission(otherOrgAdmin, surveyId, buildSubmission());

    expect(reply).toMatchObject(NOT_FOUND_REPLY);
  });

  test("refuses a member that the survey was never shared with", async ({ admin, member }) => {
    const surveyId = await createDraftSurvey(admin);
    await publishVersion(admin, surveyId, buildDefinition());

    const reply = await sendSubmission(member, surveyId, buildSubmission());

    expect(reply).toMatchObject({ status: 403, body: { code: "survey_not_shared" } });
  });

  test.for([
    { field: "id", value: "1" },
    { field: "revisionId", value: null },
    { field: "surveyVersion", value: "1" },
    { field: "surveyVersion", value: 2 ** 31 },
    { field: "answers", value: [] },
    { field: "geometry", value: { lat: 91, lon: 0, accuracyM: null, source: "map" } },
    { field: "createdAt", value: "0000-01-01T00:00:00Z" },
    { field: "createdAt", value: "9999-12-31T23:59:59-23:59" },
    { field: "submittedAt", value: "2026-02-30T10:00:00Z" },
    { field: "submittedAt", value: "2026-03-02T10:00:00" },
    { field: "submittedAt", value: "2026-03-02T10:00:00.0123456789Z" },
  ])("refuses $field $value by name", async ({ field, value }, { admin }) => {
    const surveyId = await createPublishedSurvey(admin);

    const reply = await sendSubmission(admin, surveyId, { ...buildSubmission(), [field]: value });

    expect(reply).toMatchObject({ status: 422, body: { detail: expect.stringContaining(`body.${field}`) } });
  });

  test("refuses 10,001 base revisions and names the limit", async ({ admin }) => {
    const surveyId = await createPublishedSurvey(admin);
    const baseRevisionIds = Array.from({ length: 10_001 }, () => randomUUID());

    const reply = await sendSubmission(admin, surveyId, buildSubmission({ baseRevisionIds }));

    expect(reply).toMatchObject({ status: 422, body: { detail: expect.stringContaining("10000") } });
  });

  test("refuses a null answer and says to omit it", async ({ admin }) => {
    const surveyId = await createPublishedSurvey(admin);

    const reply = await sendSubmission(admin, surveyId, { ...buildSubmission(), answers: { species: null } });

    expect(reply.body.detail).toMatch(/^body\.answers\.species: .*an unanswered question has no key$/);
  });

  test("attributes an error that belongs to no question to answers", async ({ admin }) => {
    const questions = [
      buildQuestion("plots", { type: "repeat", repeatCount: "200" }),
      buildQuestion("stems", { type: "repeat", repeatCount: "200", parentRepeatId: "plots" }),
    ];
    const surveyId = await createPublishedSurvey(admin, { definition: buildDefinition({ questions }) });

    const reply = await sendSubmission(admin, surveyId, buildSubmission({ answers: {} }));

    expect(reply).toMatchObject({
      status: 422,
      body: { detail: expect.stringMatching(/^answers: response_too_large \(MAX_ANSWERS_BYTES/) },
    });
  });

  test("refuses a version that is not published", async ({ admin, member }) => {
    const surveyId = await createPublishedSurvey(admin);

    const reply = await sendSubmission(member, surveyId, buildSubmission({ surveyVersion: 2 }));

    expect(reply).toMatchObject({ status: 409, body: { code: "survey_version_unknown" } });
  });

  test("refuses invalid answers and lists the errors by question", async ({ admin, member, database }) => {
    const questions = [
      buildQuestion("name", { required: true }),
      buildQuestion("age", { type: "integer", constraint: ". < 120" }),
    ];
    const surveyId = await createPublishedSurvey(admin, { definition: buildDefinition({ questions }) });

    const reply = await sendSubmission(member, surveyId, buildSubmission({ answers: { age: 150 } }));

    expect(reply).toMatchObject({ status: 422, body: { code: "invalid_answers" } });
    expect(reply.body.errors).toEqual([
      { path: { name: "name" }, code: "required" },
      { path: { name: "age" }, code: "constraint" },
    ]);
    expect(await database.$count(responses)).toBe(0);
  });

  test("acknowledges a new response with its id and revision", async ({ admin, member }) => {
    const surveyId = await createPublishedSurvey(admin);
    const submission = buildSubmission();

    const reply = await sendSubmission(member, surveyId, submission);

    expect(reply.status).toBe(201);
    expect(reply.body).toEqual({
      remoteId: submission.id,
      revisionId: submission.revisionId,
      missingAttachmentIds: [],
    });
  });

  test("answers a replay with 200 and the same receipt", async ({ admin, member }) => {
    const surveyId = await createPublishedSurvey(admin);
    const submission = buildSubmission();
    const firstReply = await sendSubmission(member, surveyId, submission);

    const reply = await sendSubmission(member, surveyId, submission);

    expect(reply).toMatchObject({ status: 200, body: firstReply.body });
  });

  test("stores one row for 20 parallel sends, which all succeed", async ({ admin, member, database }) => {
    const surveyId = await createPublishedSurvey(admin);
    const submission = buildSubmission();

    const replies = await runInParallel(20, () => sendSubmission(member, surveyId, submission));

    expect(countByStatus(replies)).toEqual({ 201: 1, 200: 19 });
    expect(await database.$count(responses)).toBe(1);
  });

  test.for(["baseRevisionIds", "geometry", "deviceId", "publicCode"])(
    "accepts null for the optional %s",
    async (field, { admin }) => {
      const surveyId = await createPublishedSurvey(admin);

      const reply = await sendSubmission(admin, surveyId, { ...buildSubmission(), [field]: null });

      expect(reply.status).toBe(201);
    },
  );

  test("stores an omitted geometry as SQL NULL", async ({ admin, database }) => {
    await createResponse(admin, await createPublishedSurvey(admin));

    expect(await database.$count(responses, isNull(responses.geometry))).toBe(1);
  });

  test.for([
    { case: "omitted", geometry: undefined, expectedGeometry: ANSWERED_POINT },
    { case: "null", geometry: null, expectedGeometry: ANSWERED_POINT },
    { case: "sent", geometry: SENT_POINT, expectedGeometry: SENT_POINT },
  ])(
    "chooses between the first answered geopoint and a geometry that is $case",
    async ({ geometry, expectedGeometry }, { admin }) => {
      const questions = ["gate", "trunk"].map((name) => buildQuestion(name, { type: "geopoint" }));
      const surveyId = await createPublishedSurvey(admin, { definition: buildDefinition({ questions }) });

      const { id } = await createResponse(admin, surveyId, { answers: { trunk: ANSWERED_POINT }, geometry });

      expect((await admin.get(`/responses/${id}`)).body.geometry).toEqual(expectedGeometry);
    },
  );

  test("validates against the submitted version, not the latest", async ({ admin, member }) => {
    const surveyId = await createPublishedSurvey(admin);
    const questions = [buildQuestion("height", { required: true })];
    await publishVersion(admin, surveyId, buildDefinition({ questions }));

    const firstVersionReply = await sendSubmission(member, surveyId, buildSubmission({ surveyVersion: 1 }));
    const secondVersionReply = await sendSubmission(member, surveyId, buildSubmission({ surveyVersion: 2 }));

    expect(firstVersionReply.status).toBe(201);
    expect(secondVersionReply.status).toBe(422);
  });

  test("accepts a version that was refused before it was published", async ({ admin, member }) => {
    const surveyId = await createPublishedSurvey(admin);
    const submission = buildSubmission({ surveyVersion: 2 });
    await sendSubmission(member, surveyId, submission).expect(409);
    await publishVersion(admin, surveyId, buildDefinition());

    const reply = await sendSubmission(member, surveyId, submission);

    expect(reply.status).toBe(201);
  });

  test("stores the engine's answers, not the submitted ones", async ({ admin, member }) => {
    const questions = [
      buildQuestion("length", { type: "decimal" }),
      buildQuestion("area", { type: "calculate", calculation: "${length} * 3" }),
      buildQuestion("reason", { relevant: "${length} > 10" }),
    ];
    const surveyId = await createPublishedSurvey(admin, { definition: buildDefinition({ questions }) });

    const { id } = await createResponse(member, surveyId, {
      answers: { length: 2, area: 99, reason: "hidden" },
    });

    const reply = await member.get(`/responses/${id}`);
    expect(reply.body.answers).toEqual({ length: 2, area: 6 });
  });

  test("evaluates today() at submittedAt, in its offset", async ({ admin, member }) => {
    const questions = [buildQuestion("visit", { type: "date", constraint: ". = today()" })];
    const surveyId = await createPublishedSurvey(admin, { definition: buildDefinition({ questions }) });
    const submission = buildSubmission({
      answers: { visit: "2026-02-20" },
      submittedAt: "2026-02-20T23:30:00-08:00",
    });

    const reply = await sendSubmission(member, surveyId, submission);

    expect(reply.status).toBe(201);
  });

  test("stores the answers of questions named like Object members", async ({ admin, member }) => {
    const questions = [buildQuestion("constructor"), buildQuestion("toString"), buildQuestion("toJSON")];
    const surveyId = await createPublishedSurvey(admin, { definition: buildDefinition({ questions }) });
    const answers = { constructor: "a", toString: "b", toJSON: "c" };

    const { id } = await createResponse(member, surveyId, { answers });

    const reply = await member.get(`/responses/${id}`);
    expect(reply.body.answers).toEqual(answers);
  });
});
