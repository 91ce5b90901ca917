import type { ResponseSubmission } from "../../src/modules/responses/schemas.ts";
import { declareFiles, PHOTO } from "./attachments.ts";
import { buildDefinition, buildQuestion } from "./factories.ts";
import { test as baseTest } from "./fixtures.ts";
import { createPublishedSurvey, createResponse, enablePublicAccess } from "./requests.ts";

export const DEFINITION = buildDefinition({
  questions: [buildQuestion("species"), buildQuestion("photo", { type: "photo" })],
});

interface PublicSurveyFixtures {
  /** Has `DEFINITION` and allows edits. It is public once a test names `publicCode`. */
  surveyId: string;
  publicCode: string;
  /** An anonymous response, which declares `PHOTO` and lacks its file. */
  anonymousResponse: ResponseSubmission;
}

export const test = baseTest.extend<PublicSurveyFixtures>({
  surveyId: async ({ admin }, provide) =>
    provide(await createPublishedSurvey(admin, { definition: DEFINITION, allowEdit: true })),
  publicCode: async ({ admin, surveyId }, provide) => provide(await enablePublicAccess(admin, surveyId)),
  anonymousResponse: async ({ anonymous, surveyId, publicCode }, provide) =>
    provide(await createResponse(anonymous, surveyId, { publicCode, ...declareFiles(PHOTO) })),
});
