import type { SurveyDefinition } from "@cairnfield/form-engine";
import type { Agent, Response, Test } from "supertest";
import type { ResponseSubmission } from "../../src/modules/responses/schemas.ts";
import type { Sharing } from "../../src/modules/sharing/schemas.ts";
import type { SurveyUpdate } from "../../src/modules/surveys/schemas.ts";
import { buildDefinition, buildSharing, buildSubmission } from "./factories.ts";
import type { Client } from "./fixtures.ts";

export async function createGroup(admin: Client, memberIds: string[] = []): Promise<string> {
  const { body: group } = await admin.post("/groups").send({ name: "Crew", memberIds }).expect(201);
  return group.id;
}

export async function createDraftSurvey(admin: Client, definition = buildDefinition()): Promise<string> {
  const { body: survey } = await admin.post("/surveys").send({ definition }).expect(201);
  return survey.id;
}

/** Shared with the whole organization unless `sharing` is given. */
export async function createPublishedSurvey(
  admin: Client,
  { definition, ...update }: SurveyUpdate & { definition?: SurveyDefinition } = {},
): Promise<string> {
  const surveyId = await createDraftSurvey(admin, definition);
  const sharing = buildSharing({ isOrganizationWide: true });
  await admin.post(`/surveys/${surveyId}/versions`).expect(201);
  await admin
    .patch(`/surveys/${surveyId}`)
    .send({ sharing, ...update })
    .expect(200);
  return surveyId;
}

export async function updateSurvey(admin: Client, surveyId: string, update: SurveyUpdate): Promise<void> {
  await admin.patch(`/surveys/${surveyId}`).send(update).expect(200);
}

/** Returns the survey's public code. */
export async function enablePublicAccess(admin: Client, surveyId: string): Promise<string> {
  const { body: survey } = await admin.patch(`/surveys/${surveyId}`).send({ access: "public" }).expect(200);
  return survey.publicCode;
}

/** Publishes the draft again first, since the latest version cannot be retired. */
export async function retireVersion(admin: Client, surveyId: string, version: number): Promise<void> {
  await admin.post(`/surveys/${surveyId}/versions`).expect(201);
  await admin.patch(`/surveys/${surveyId}/versions/${version}`).send({ isRetired: true }).expect(200);
}

export async function publishVersion(
  admin: Client,
  surveyId: string,
  definition: SurveyDefinition,
): Promise<void> {
  await admin.put(`/surveys/${surveyId}/draft`).send({ definition }).expect(200);
  await admin.post(`/surveys/${surveyId}/versions`).expect(201);
}

export function setSharing(admin: Client, surveyId: string, sharing: Partial<Sharing>): Test {
  return admin.patch(`/surveys/${surveyId}`).send({ sharing: buildSharing(sharing) });
}

export function sendSubmission(client: Agent, surveyId: string, submission: object): Test {
  return client.post(`/surveys/${surveyId}/responses`).send(submission);
}

/** Stores a response and returns the submission that was sent. */
export async function createResponse(
  client: Agent,
  surveyId: string,
  overrides: Partial<ResponseSubmission> = {},
): Promise<ResponseSubmission> {
  const submission = buildSubmission(overrides);
  await sendSubmission(client, surveyId, submission).expect(201);
  return submission;
}

export async function deleteResponse(admin: Client, surveyId: string, responseId: string): Promise<void> {
  await admin
    .post(`/surveys/${surveyId}/responses/delete`)
    .send({ responseIds: [responseId] })
    .expect(200);
}

export function runInParallel<Result>(
  count: number,
  operation: (index: number) => PromiseLike<Result>,
): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}

export function countByStatus(replies: Response[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
