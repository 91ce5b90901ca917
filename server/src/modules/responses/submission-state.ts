import { and, eq, or, sql } from "drizzle-orm";
import { batchLookups, defineInputTable, INPUT_INDEX } from "../../db/batching.ts";
import type { Database } from "../../db/database.ts";
import { responseRevisions, responses } from "../../db/schema/responses.ts";
import { formerGrants } from "../../db/schema/sharing.ts";
import { surveys, surveyVersions } from "../../db/schema/surveys.ts";
import { isSharedWithUser } from "../sharing/queries.ts";

export type StoredResponse = Pick<
  typeof responses.$inferSelect,
  | "surveyId"
  | "userId"
  | "revisionId"
  | "surveyVersion"
  | "submittedAt"
  | "attachments"
  | "completedAt"
  | "deletedAt"
>;

type FormerGrant = Pick<typeof formerGrants.$inferSelect, "latestVersion" | "heldUntil">;

/** Everything that decides a submission's outcome, read in one snapshot. */
export interface SubmissionState {
  allowEdit: boolean;
  /** Whether the survey is both public and published. */
  isPublic: boolean;
  closedAt: Date | null;
  deletedAt: Date | null;
  isVersionRetired: boolean;
  isShared: boolean;
  formerGrant: FormerGrant | null;
  /** The response with the submitted id, in any organization: ids are unique across the server. */
  storedResponse: StoredResponse | null;
  /** Whether the submitted revision was stored earlier and then replaced by an edit. */
  isReplacedRevision: boolean;
}

/** A user reaches a survey through their organization; an anonymous caller, through its code. */
export type SubmissionScope =
  { orgId: string; userId: string; publicCode: null } | { orgId: null; userId: null; publicCode: string };

type SubmissionLookup = SubmissionScope & {
  surveyId: string;
  surveyVersion: number;
  responseId: string;
  revisionId: string;
};
export type FindSubmissionState = (lookup: SubmissionLookup) => Promise<SubmissionState | undefined>;

const LOOKUPS = defineInputTable({
  orgId: "uuid",
  userId: "uuid",
  publicCode: "text",
  surveyId: "uuid",
  surveyVersion: "integer",
  responseId: "uuid",
  revisionId: "uuid",
});

/** Through a subquery, Drizzle gives a row that a left join lacks as an object of nulls. */
function isJoinedRow<Row>(row: { [Key in keyof Row]: Row[Key] | null }): row is Row {
  return Object.values(row).some((value) => value !== null);
}

/** The look-up gives undefined if the scope has no such survey. */
export function prepareFindSubmissionState(database: Database): FindSubmissionState {
  const userId = LOOKUPS.getColumn("userId");
  const isInScope = or(
    eq(surveys.orgId, LOOKUPS.getColumn("orgId")),
    eq(surveys.publicCode, LOOKUPS.getColumn("publicCode")),
  );
  // Without its limit, PostgreSQL would merge the subquery into joins that scan whole tables.
  const state = database
    .select({
      allowEdit: surveys.allowEdit,
      isPublic: sql<boolean>`${surveys.access} = 'public' and ${surveys.latestVersion} is not null`.as(
        "is_public",
      ),
      closedAt: surveys.closedAt,
      deletedAt: sql<Date | null>`${surveys.deletedAt}`.mapWith(surveys.deletedAt).as("survey_deleted_at"),
      isVersionRetired: sql<boolean>`${surveyVersions.isRetired} is true`.as("is_version_retired"),
      isShared: isSharedWithUser(userId).as("is_shared"),
      formerGrant: { latestVersion: formerGrants.latestVersion, heldUntil: formerGrants.heldUntil },
      storedResponse: {
        surveyId: responses.surveyId,
        userId: responses.userId,
        revisionId: responses.revisionId,
        surveyVersion: responses.surveyVersion,
        submittedAt: responses.submittedAt,
        attachments: responses.attachments,
        completedAt: responses.completedAt,
        deletedAt: responses.deletedAt,
      },
      isReplacedRevision: sql<boolean>`${responseRevisions.revisionId} is not null`.as(
        "is_replaced_revision",
      ),
    })
    .from(surveys)
    .leftJoin(
      surveyVersions,
      and(
        eq(surveyVersions.surveyId, surveys.id),
        eq(surveyVersions.version, LOOKUPS.getColumn("surveyVersion")),
      ),
    )
    .leftJoin(formerGrants, and(eq(formerGrants.surveyId, surveys.id), eq(formerGrants.userId, userId)))
    .leftJoin(responses, eq(responses.id, LOOKUPS.getColumn("responseId")))
    .leftJoin(
      responseRevisions,
      and(
        eq(responseRevisions.responseId, responses.id),
        eq(responseRevisions.revisionId, LOOKUPS.getColumn("revisionId")),
      ),
    )
    .where(and(isInScope, eq(surveys.id, LOOKUPS.getColumn("surveyId"))))
    .limit(1)
    .as("state");
  const statement = database
    .select({
      index: INPUT_INDEX,
      allowEdit: state.allowEdit,
      isPublic: state.isPublic,
      closedAt: state.closedAt,
      deletedAt: state.deletedAt,
      isVersionRetired: state.isVersionRetired,
      isShared: state.isShared,
      formerGrant: state.formerGrant,
      storedResponse: state.storedResponse,
      isReplacedRevision: state.isReplacedRevision,
    })
    .from(LOOKUPS.source)
    .crossJoinLateral(state)
    .prepare("find_submission_states");
  const findRow = batchLookups(statement);
  return async (lookup) => {
    const row = await findRow(lookup);
    if (!row) return undefined;
    const { formerGrant, storedResponse } = row;
    return {
      ...row,
      formerGrant: isJoinedRow<FormerGrant>(formerGrant) ? formerGrant : null,
      storedResponse: isJoinedRow<StoredResponse>(storedResponse) ? storedResponse : null,
    };
  };
}
