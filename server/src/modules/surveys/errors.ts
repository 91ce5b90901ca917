import { ProblemError } from "../../http/problem.ts";

/** One reply for a wrong code and for a survey that is missing, unpublished or no longer public. */
export function createUnknownCodeError(): ProblemError {
  return new ProblemError("not_found", "publicCode matches no public survey");
}

export function createSurveyClosedError(surveyId: string): ProblemError {
  return new ProblemError("survey_closed", `survey ${surveyId} is closed`);
}

/** Not `not_found`, which tells a phone that its stored response is gone and that a retry cannot succeed. */
export function createSurveyDeletedError(surveyId: string): ProblemError {
  return new ProblemError("survey_deleted", `survey ${surveyId} is deleted; retry if an admin restores it`);
}
