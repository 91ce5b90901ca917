import { randomUUID } from "node:crypto";
import type { components } from "@cairnfield/api-types";
import type { Answers } from "@cairnfield/form-engine";

type Schemas = components["schemas"];

/** The submission that sets `changedAnswers` in `response` and keeps its other answers and its files. */
export function buildResponseEdit(
  response: Schemas["SurveyResponse"],
  changedAnswers: Answers,
): Schemas["ResponseSubmission"] {
  const { id, surveyVersion, geometry, createdAt, submittedAt, deviceId, attachments } = response;
  return {
    id,
    revisionId: randomUUID(),
    baseRevisionIds: [response.revisionId],
    surveyVersion,
    answers: { ...response.answers, ...changedAnswers },
    geometry,
    createdAt,
    submittedAt,
    deviceId,
    attachments,
  };
}
