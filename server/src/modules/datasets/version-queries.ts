import { and, eq, gt, lte } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { responseRevisions, responses } from "../../db/schema/responses.ts";
import { surveys } from "../../db/schema/surveys.ts";
import { isOrganizationSurvey } from "../surveys/queries.ts";
import { getLatestVersion, type Dataset } from "./dataset.ts";

/** Undefined if the organization has no such survey, and null if it is unpublished. */
export async function findLatestVersion(
  database: Database,
  orgId: string,
  surveyId: string,
): Promise<number | null | undefined> {
  const [survey] = await database
    .select({ latestVersion: surveys.latestVersion })
    .from(surveys)
    .where(isOrganizationSurvey(orgId, surveyId));
  return survey?.latestVersion;
}

/** Whether an edit has moved a response from one of the dataset's versions to a newer one, and so out of it. */
export async function hasResponseMovedToNewerVersion(database: Database, dataset: Dataset): Promise<boolean> {
  const latestVersion = getLatestVersion(dataset);
  const rows = await database
    .select({ id: responses.id })
    .from(responses)
    .innerJoin(responseRevisions, eq(responseRevisions.responseId, responses.id))
    .where(
      and(
        eq(responses.surveyId, dataset.surveyId),
        gt(responses.surveyVersion, latestVersion),
        lte(responseRevisions.surveyVersion, latestVersion),
      ),
    )
    .limit(1);
  return rows.length > 0;
}
