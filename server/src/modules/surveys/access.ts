import type { Database } from "../../db/database.ts";
import { createNotFoundError } from "../../http/problem.ts";
import { hasSurvey } from "./queries.ts";

/** Throws `not_found` unless the organization has the survey, undeleted. */
export async function assertSurveyExists(database: Database, orgId: string, surveyId: string): Promise<void> {
  if (!(await hasSurvey(database, orgId, surveyId))) throw createNotFoundError("survey", surveyId);
}
