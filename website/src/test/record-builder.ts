import { compileSurvey } from "@cairnfield/form-engine";
import { t } from "i18next";
import type { SurveyResponse } from "~/api/responses";
import { buildResponseRecord, type ResponseRecord } from "~/features/response-detail/response-record";
import { buildSurvey } from "./survey-builder";

const TIMESTAMP = "2026-03-02T12:00:00.000Z";

export function buildRecord(
  questions: Parameters<typeof buildSurvey>[0],
  overrides: Partial<SurveyResponse>,
): ResponseRecord {
  return buildResponseRecord(t, compileSurvey(buildSurvey(questions)), {
    id: "response-id",
    surveyId: "survey-id",
    surveyVersion: 1,
    revisionId: "base-revision-id",
    userId: "user-id",
    userDisplayName: "Field Worker",
    userEmail: "worker@north.example",
    answers: {},
    attachments: [],
    geometry: null,
    deviceId: "device-id",
    createdAt: TIMESTAMP,
    submittedAt: TIMESTAMP,
    receivedAt: TIMESTAMP,
    revisedAt: TIMESTAMP,
    ...overrides,
  });
}
