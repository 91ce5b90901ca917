import {
  createFormState,
  getResponseTitle,
  type CompiledSurvey,
  type FormState,
} from "@cairnfield/form-engine";
import type { Dataset } from "./dataset.ts";
import type { DatasetResponse } from "./queries.ts";

/** One revision's answers, with the context that they were validated in. */
export type StoredAnswers = Pick<DatasetResponse, "answers" | "submittedAt" | "userEmail" | "deviceId">;

/** The form as the server validated it. */
export function restoreFormState(survey: CompiledSurvey, response: StoredAnswers): FormState {
  return createFormState(survey, response.answers, {
    now: response.submittedAt,
    username: response.userEmail ?? undefined,
    deviceId: response.deviceId ?? undefined,
  });
}

export function findResponseTitle(
  { surveysByVersion, language }: Dataset,
  response: DatasetResponse,
): string | undefined {
  const survey = surveysByVersion.get(response.surveyVersion);
  return survey && getResponseTitle(survey, restoreFormState(survey, response), language);
}
