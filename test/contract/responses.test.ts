import { expect } from "vitest";
import { buildProblem, buildSubmission } from "./support/factories";
import { test } from "./support/fixtures";

test("returns a response as it was sent, with its author", async ({ phone, surveyId }) => {
  const geometry = { lat: 50.7, lon: -3.5, accuracyM: 4, source: "gps" } as const;
  const submission = buildSubmission({ geometry, deviceId: "device-1" });
  await phone.submitResponse(surveyId, submission);

  const { body } = await phone.get(`/responses/${submission.id}`);

  expect(body).toEqual({
    ...submission,
    surveyId,
    userId: phone.user.id,
    userEmail: phone.user.email,
    userDisplayName: phone.user.displayName,
    receivedAt: expect.any(String),
    revisedAt: body.receivedAt,
  });
});

test("a response with no geometry takes its first geopoint answer", async ({ phone, surveyId }) => {
  const location = { lat: 52.73, lon: -4.08, accuracyM: null, source: "map" } as const;
  const submission = buildSubmission({ answers: { tree_count: 1, location } });
  await phone.submitResponse(surveyId, submission);

  const { body } = await phone.get(`/responses/${submission.id}`);

  expect(body.geometry).toEqual(location);
});

test("another member's response is not found", async ({ colleaguePhone, storedSubmission }) => {
  expect(await colleaguePhone.get(`/responses/${storedSubmission.id}`)).toEqual(
    buildProblem(404, "not_found"),
  );
});

test("a member lists only their own responses", async ({ adminPhone, phone, surveyId, storedSubmission }) => {
  await adminPhone.submitResponse(surveyId, buildSubmission());
  const { body: ownResponse } = await phone.get(`/responses/${storedSubmission.id}`);

  const reply = await phone.get(`/surveys/${surveyId}/responses`);

  expect(reply).toEqual({ status: 200, body: { items: [ownResponse], nextCursor: null } });
});

test("an admin lists a member's responses", async ({ adminPhone, surveyId, storedSubmission }) => {
  const { body } = await adminPhone.get(`/surveys/${surveyId}/responses`);

  expect(body.items).toMatchObject([{ id: storedSubmission.id }]);
});

test("a member lists their responses to an unshared survey", async ({
  admin,
  phone,
  surveyId,
  storedSubmission,
}) => {
  await admin.shareSurvey(surveyId, { userIds: [] });

  const { body } = await phone.get(`/surveys/${surveyId}/responses`);

  expect(body.items).toMatchObject([{ id: storedSubmission.id }]);
});

test("lists the newest response first", async ({ phone, surveyId }) => {
  for (let count = 0; count < 3; count++) await phone.submitResponse(surveyId, buildSubmission());

  const { body } = await phone.get(`/surveys/${surveyId}/responses`);

  const receivedTimes = body.items.map(({ receivedAt }) => receivedAt);
  expect(receivedTimes).toHaveLength(3);
  expect(receivedTimes).toEqual(receivedTimes.toSorted().reverse());
});

test("the pages hold each response once, and the last has no cursor", async ({ phone, surveyId }) => {
  const submissions = Array.from({ length: 4 }, () => buildSubmission());
  for (const submission of submissions) await phone.submitResponse(surveyId, submission);
  const path = `/surveys/${surveyId}/responses?limit=2`;

  const { body: firstPage } = await phone.get(path);
  const { body: lastPage } = await phone.get(`${path}&cursor=${firstPage.nextCursor}`);

  const listedIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
  expect(listedIds.sort()).toEqual(submissions.map(({ id }) => id).sort());
  expect(lastPage.nextCursor).toBeNull();
});
