import { and, desc, eq, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { users } from "../../db/schema/accounts.ts";
import { IS_RESPONSE_UNDELETED, responses } from "../../db/schema/responses.ts";
import { surveyGroupShares, surveyUserShares } from "../../db/schema/sharing.ts";
import { surveyDrafts, surveys, surveyVersions } from "../../db/schema/surveys.ts";
import { buildUndeletedCount } from "../responses/queries.ts";
import { isSurveyRetained, summaryColumns } from "../surveys/queries.ts";
import { selectMemberCounts } from "./member-counts.ts";
import type { SurveyOverview } from "./schemas.ts";

interface OverviewFilter {
  orgId: string;
  /** Undefined for all of the organization's surveys. */
  surveyId?: string;
  now: Date;
  /** The start of each day to count, oldest first. The last day has no end. */
  dayStarts: Date[];
}

/** Counts each day as one range of the index, which is quicker than finding each response's day. */
function buildDailyCountsColumn(dayStarts: Date[]): SQL<number[]> {
  const starts = sql`${sql.param(dayStarts)}::timestamptz[]`;
  const ends = sql`${sql.param([...dayStarts.slice(1), "infinity"])}::timestamptz[]`;
  const isInDay = sql`${responses.surveyId} = ${surveys.id}
    and ${responses.receivedAt} >= day.start_time and ${responses.receivedAt} < day.end_time`;
  return sql<number[]>`array(
    select ${buildUndeletedCount(isInDay)}
    from unnest(${starts}, ${ends}) as day(start_time, end_time)
    order by day.start_time)`;
}

export async function selectOverviews(
  database: Database,
  { orgId, surveyId, now, dayStarts }: OverviewFilter,
): Promise<Omit<SurveyOverview, "publicUrl">[]> {
  const lastResponse = database
    .select({ receivedAt: responses.receivedAt, userId: responses.userId })
    .from(responses)
    .where(and(eq(responses.surveyId, surveys.id), IS_RESPONSE_UNDELETED))
    .orderBy(desc(responses.receivedAt), desc(responses.id))
    .limit(1)
    .as("last_response");
  const rows = await database
    .select({
      ...summaryColumns,
      title: surveyDrafts.title,
      defaultLang: surveyDrafts.defaultLang,
      languages: surveyDrafts.languages,
      questionCount: surveyDrafts.questionCount,
      hasQuickCapture: surveyDrafts.hasQuickCapture,
      hasUnpublishedChanges: sql<boolean>`${surveyDrafts.definitionHash} is distinct from ${surveyVersions.definitionHash}`,
      updatedAt: surveyDrafts.updatedAt,
      deletedAt: surveys.deletedAt,
      responseCount: buildUndeletedCount(eq(responses.surveyId, surveys.id)),
      dailyResponseCounts: buildDailyCountsColumn(dayStarts),
      lastReceivedAt: lastResponse.receivedAt,
      lastAuthorName: users.displayName,
      sharing: {
        isOrganizationWide: surveys.isOrganizationWide,
        groupCount: database.$count(surveyGroupShares, eq(surveyGroupShares.surveyId, surveys.id)),
        userCount: database.$count(surveyUserShares, eq(surveyUserShares.surveyId, surveys.id)),
      },
    })
    .from(surveys)
    .innerJoin(surveyDrafts, eq(surveyDrafts.surveyId, surveys.id))
    .leftJoin(
      surveyVersions,
      and(eq(surveyVersions.surveyId, surveys.id), eq(surveyVersions.version, surveys.latestVersion)),
    )
    .leftJoinLateral(lastResponse, sql`true`)
    .leftJoin(users, eq(users.id, lastResponse.userId))
    .where(
      and(
        eq(surveys.orgId, orgId),
        surveyId === undefined ? undefined : eq(surveys.id, surveyId),
        isSurveyRetained(now),
      ),
    )
    .orderBy(surveyDrafts.title, surveys.id);
  const memberCounts = await selectMemberCounts(
    database,
    orgId,
    rows.map(({ id }) => id),
  );
  return rows.map(({ lastReceivedAt, lastAuthorName, ...row }) => ({
    ...row,
    sharing: { ...row.sharing, memberCount: memberCounts.get(row.id) ?? 0 },
    updatedAt: row.updatedAt.toISOString(),
    deletedAt: row.deletedAt?.toISOString() ?? null,
    lastResponse: lastReceivedAt && { receivedAt: lastReceivedAt.toISOString(), authorName: lastAuthorName },
  }));
}
