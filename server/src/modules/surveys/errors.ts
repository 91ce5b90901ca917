import { ProblemError } from "../../http/problem.ts";

/** One reply for a wrong code and for a survey that is missing, unpublished or no longer public. */
export function createUnknownCodeError(): ProblemError {
  return new ProblemError("not_found", "publicCode matches no public survey");
}

export function createSurveyClosedError(surveyId: string): ProblemError {
  return new ProblemError("survey_closed", `survey ${surveyId} is closed`);
}
