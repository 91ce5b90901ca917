import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import {
  buildChange,
  buildProblem,
  buildReceipt,
  buildSubmission,
  FUTURE_TIMESTAMP,
  PAST_TIMESTAMP,
  REVISED_DEFINITION,
} from "./support/factories";
import { test } from "./support/fixtures";

test("acknowledges a new response with its ids", async ({ phone, surveyId }) => {
  const submission = buildSubmission();

  expect(await phone.submitResponse(surveyId, submission)).toEqual(buildReceipt(201, submission));
});

test("acknowledges a replay with 200", async ({ phone, surveyId, storedSubmission }) => {
  expect(await phone.submitResponse(surveyId, storedSubmission)).toEqual(buildReceipt(200, storedSubmission));
});

test("stores parallel copies of a submission once", async ({ phone, surveyId }) => {
  const submission = buildSubmission();

  const replies = await Promise.all([1, 2, 3].map(() => phone.submitResponse(surveyId, submission)));

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect((await phone.get(`/surveys/${surveyId}/responses`)).body.items).toHaveLength(1);
});

test("drops a hidden question's answer", async ({ phone, surveyId }) => {
  const submission = buildSubmission({ answers: { tree_count: 0, species: "Oak" } });

  await phone.submitResponse(surveyId, submission);

  expect((await phone.get(`/responses/${submission.id}`)).body.answers).toEqual({ tree_count: 0 });
});

test("names the question of an invalid answer", async ({ phone, surveyId }) => {
  const reply = await phone.submitResponse(surveyId, buildSubmission({ answers: {} }));

  expect(reply).toEqual(buildProblem(422, "invalid_answers"));
  expect(reply.body.errors).toEqual([{ path: { name: "tree_count" }, code: "required" }]);
});

test.for([
  ["an id that is not a UUID", { id: "1" }, buildProblem(422, "invalid_request")],
  ["a time with no offset", { submittedAt: "2027-05-14T09:41:00" }, buildProblem(422, "invalid_request")],
  ["an unpublished version", { surveyVersion: 2 }, buildProblem(409, "survey_version_unknown")],
])("refuses %s", async ([, overrides, expectedReply], { phone, surveyId }) => {
  expect(await phone.submitResponse(surveyId, buildSubmission(overrides))).toEqual(expectedReply);
});

test("refuses a response to an unknown survey", async ({ phone }) => {
  expect(await phone.submitResponse(randomUUID(), buildSubmission())).toEqual(buildProblem(404, "not_found"));
});

test("refuses another user's response id", async ({ colleaguePhone, surveyId, storedSubmission }) => {
  const reply = await colleaguePhone.submitResponse(surveyId, storedSubmission);

  expect(reply).toEqual(buildProblem(409, "response_id_taken"));
});

describe.for([
  {
    state: "unshared",
    endAccess: (admin, surveyId) => admin.shareSurvey(surveyId, { userIds: [] }),
    expectedRefusal: buildProblem(403, "survey_not_shared"),
  },
  {
    state: "closed",
    endAccess: (admin, surveyId) => admin.updateSurvey(surveyId, { isClosed: true }),
    expectedRefusal: buildProblem(409, "survey_closed"),
  },
])("a survey that is $state", ({ endAccess, expectedRefusal }) => {
  test("accepts a response that was started earlier", async ({ admin, phone, surveyId }) => {
    const submission = buildSubmission({ createdAt: PAST_TIMESTAMP });
    await endAccess(admin, surveyId);

    expect(await phone.submitResponse(surveyId, submission)).toEqual(buildReceipt(201, submission));
  });

  test("refuses a response that was started later", async ({ admin, phone, surveyId }) => {
    const submission = buildSubmission({ createdAt: FUTURE_TIMESTAMP });
    await endAccess(admin, surveyId);

    expect(await phone.submitResponse(surveyId, submission)).toEqual(expectedRefusal);
  });
});

describe("a replaced version", () => {
  async function retireFirstVersion(admin, surveyId: string) {
    await admin.publishVersion(surveyId, REVISED_DEFINITION);
    await admin.retireVersion(surveyId, 1);
  }

  test("accepts a new response until it is retired", async ({ admin, phone, surveyId }) => {
    const submission = buildSubmission({ surveyVersion: 1 });
    await admin.publishVersion(surveyId, REVISED_DEFINITION);

    expect(await phone.submitResponse(surveyId, submission)).toEqual(buildReceipt(201, submission));
  });

  test("refuses a new response once retired", async ({ admin, phone, surveyId }) => {
    await retireFirstVersion(admin, surveyId);

    const reply = await phone.submitResponse(surveyId, buildSubmission({ surveyVersion: 1 }));

    expect(reply).toEqual(buildProblem(409, "survey_version_retired"));
  });

  test("accepts a replay once retired", async ({ admin, phone, surveyId, storedSubmission }) => {
    await retireFirstVersion(admin, surveyId);

    const reply = await phone.submitResponse(surveyId, storedSubmission);

    expect(reply).toEqual(buildReceipt(200, storedSubmission));
  });

  test("accepts an edit once retired", async ({ admin, adminPhone, surveyId, storedSubmission }) => {
    const change = buildChange(storedSubmission);
    await retireFirstVersion(admin, surveyId);

    expect(await adminPhone.editResponse(change)).toEqual(buildReceipt(201, change));
  });
});
