import type { SurveyDefinition } from "@cairnfield/form-engine";
import { and, desc, eq, isNotNull, isNull, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { users } from "../../db/schema/accounts.ts";
import { IS_RESPONSE_UNDELETED, responses } from "../../db/schema/responses.ts";
import { IS_SURVEY_UNDELETED, surveyDrafts, surveys } from "../../db/schema/surveys.ts";
import type { StoredAnswers } from "../datasets/stored-answers.ts";
import { MAX_CHECKED_LANGUAGE_COUNT } from "./schemas.ts";

export interface LatestResponseRow extends StoredAnswers {
  id: string;
  surveyId: string;
  surveyVersion: number;
  authorName: string | null;
  receivedAt: Date;
}

export interface DraftKey {
  surveyId: string;
  definitionHash: string;
}

/** Reads `limit` index entries of each survey, so the time does not depend on the number of responses. */
export function selectLatestResponses(
  database: Database,
  orgId: string,
  limit: number,
): Promise<LatestResponseRow[]> {
  const surveyKeys = database
    .select({ id: responses.id, receivedAt: responses.receivedAt })
    .from(responses)
    .where(and(eq(responses.surveyId, surveys.id), IS_RESPONSE_UNDELETED))
    .orderBy(desc(responses.receivedAt), desc(responses.id))
    .limit(limit)
    .as("survey_keys");
  const latestKeys = database
    .select({ id: surveyKeys.id })
    .from(surveys)
    .crossJoinLateral(surveyKeys)
    .where(and(eq(surveys.orgId, orgId), IS_SURVEY_UNDELETED))
    .orderBy(desc(surveyKeys.receivedAt), desc(surveyKeys.id))
    .limit(limit)
    .as("latest_keys");
  return database
    .select({
      id: responses.id,
      surveyId: responses.surveyId,
      surveyVersion: responses.surveyVersion,
      authorName: users.displayName,
      userEmail: users.email,
      deviceId: responses.deviceId,
      answers: responses.answers,
      submittedAt: responses.submittedAt,
      receivedAt: responses.receivedAt,
    })
    .from(latestKeys)
    .innerJoin(responses, eq(responses.id, latestKeys.id))
    .leftJoin(users, eq(users.id, responses.userId))
    .orderBy(desc(responses.receivedAt), desc(responses.id));
}

/** The drafts of published, open surveys that have several languages. Reads no definition. */
export function selectMultilingualDraftKeys(database: Database, orgId: string): Promise<DraftKey[]> {
  return database
    .select({ surveyId: surveyDrafts.surveyId, definitionHash: surveyDrafts.definitionHash })
    .from(surveys)
    .innerJoin(surveyDrafts, eq(surveyDrafts.surveyId, surveys.id))
    .where(
      and(
        eq(surveys.orgId, orgId),
        IS_SURVEY_UNDELETED,
        isNotNull(surveys.latestVersion),
        isNull(surveys.closedAt),
        sql`jsonb_array_length(${surveyDrafts.languages}) between 2 and ${MAX_CHECKED_LANGUAGE_COUNT}`,
      ),
    )
    .orderBy(surveyDrafts.title, surveys.id);
}

/** Undefined if the draft has changed since its key was read. The caller checks access. */
export async function findDraftDefinition(
  database: Database,
  { surveyId, definitionHash }: DraftKey,
): Promise<SurveyDefinition | undefined> {
  const [draft] = await database
    .select({ definition: surveyDrafts.definition })
    .from(surveyDrafts)
    .where(and(eq(surveyDrafts.surveyId, surveyId), eq(surveyDrafts.definitionHash, definitionHash)));
  return draft?.definition;
}
