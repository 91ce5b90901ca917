import { and, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { organizations } from "../../db/schema/accounts.ts";
import { IS_SURVEY_UNDELETED, surveys } from "../../db/schema/surveys.ts";
import { IS_SURVEY_CLOSED } from "../surveys/queries.ts";
import type { PublicSurveySummary } from "./schemas.ts";

export interface PublicSurveyRow extends PublicSurveySummary {
  orgId: string;
  webMapId: string | null;
  isClosed: boolean;
}

/** Returns undefined unless the survey is public and published. */
export async function findPublicSurvey(
  database: Database,
  publicCode: string,
): Promise<PublicSurveyRow | undefined> {
  const [survey] = await database
    .select({
      id: surveys.id,
      orgId: surveys.orgId,
      webMapId: surveys.webMapId,
      orgName: organizations.name,
      title: surveys.title,
      version: surveys.latestVersion,
      isClosed: IS_SURVEY_CLOSED,
    })
    .from(surveys)
    .innerJoin(organizations, eq(organizations.id, surveys.orgId))
    .where(and(eq(surveys.publicCode, publicCode), eq(surveys.access, "public"), IS_SURVEY_UNDELETED));
  if (!survey || survey.version === null) return undefined;
  return { ...survey, publicCode, version: survey.version };
}
