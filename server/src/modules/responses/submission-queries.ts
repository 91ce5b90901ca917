import { and, eq, or, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { users } from "../../db/schema/accounts.ts";
import { responseRevisions, responses } from "../../db/schema/responses.ts";
import { formerGrants } from "../../db/schema/sharing.ts";
import { surveys, surveyVersions } from "../../db/schema/surveys.ts";
import { recordCompleteRevision, selectMissingAttachmentIds } from "../attachments/queries.ts";
import { isSharedWithUser } from "../sharing/queries.ts";
import { buildEnqueueStatement, HAS_WEBHOOKS } from "../webhooks/event-queries.ts";

type ResponseRow = Omit<
  typeof responses.$inferSelect,
  "answersBytes" | "latitude" | "longitude" | "deletedAt" | "deletedBy"
>;
export type Revision = Omit<typeof responseRevisions.$inferSelect, "responseId">;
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

/** Everything that decides a submission's outcome, read in one snapshot. */
export interface SubmissionState {
  allowEdit: boolean;
  /** Whether the survey is both public and published. */
  isPublic: boolean;
  closedAt: Date | null;
  deletedAt: Date | null;
  isVersionRetired: boolean;
  isShared: boolean;
  hasWebhooks: boolean;
  formerGrant: { latestVersion: number; heldUntil: Date } | null;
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

/** The statement returns undefined if the scope has no such survey. */
export function prepareFindSubmissionState(database: Database): FindSubmissionState {
  const userId = sql.placeholder("userId");
  const isInScope = or(
    eq(surveys.orgId, sql.placeholder("orgId")),
    eq(surveys.publicCode, sql.placeholder("publicCode")),
  );
  const statement = database
    .select({
      allowEdit: surveys.allowEdit,
      isPublic: sql<boolean>`${surveys.access} = 'public' and ${surveys.latestVersion} is not null`,
      closedAt: surveys.closedAt,
      deletedAt: surveys.deletedAt,
      isVersionRetired: sql<boolean>`${surveyVersions.isRetired} is true`,
      isShared: isSharedWithUser(userId),
      hasWebhooks: HAS_WEBHOOKS,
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
      isReplacedRevision: sql<boolean>`${responseRevisions.revisionId} is not null`,
    })
    .from(surveys)
    .leftJoin(
      surveyVersions,
      and(
        eq(surveyVersions.surveyId, surveys.id),
        eq(surveyVersions.version, sql.placeholder("surveyVersion")),
      ),
    )
    .leftJoin(formerGrants, and(eq(formerGrants.surveyId, surveys.id), eq(formerGrants.userId, userId)))
    .leftJoin(responses, eq(responses.id, sql.placeholder("responseId")))
    .leftJoin(
      responseRevisions,
      and(
        eq(responseRevisions.responseId, responses.id),
        eq(responseRevisions.revisionId, sql.placeholder("revisionId")),
      ),
    )
    .where(and(isInScope, eq(surveys.id, sql.placeholder("surveyId"))))
    .prepare("find_submission_state");
  return async (lookup) => {
    const [state] = await statement.execute(lookup);
    return state;
  };
}

export type InsertResponse = (response: ResponseRow, hasWebhooks: boolean) => Promise<boolean>;

/** Returns false if a response with that id exists. The same statement enqueues a complete response's event. */
export function prepareInsertResponse(database: Database): InsertResponse {
  const insertion = database
    .insert(responses)
    .values({
      id: sql.placeholder("id"),
      surveyId: sql.placeholder("surveyId"),
      userId: sql.placeholder("userId"),
      createdAt: sql.placeholder("createdAt"),
      receivedAt: sql.placeholder("receivedAt"),
      // Wrapped so that pg encodes it: Drizzle's timestamp encoder throws on a null placeholder.
      completedAt: sql`${sql.placeholder("completedAt")}`,
      revisionId: sql.placeholder("revisionId"),
      surveyVersion: sql.placeholder("surveyVersion"),
      answers: sql.placeholder("answers"),
      attachments: sql.placeholder("attachments"),
      // Wrapped so that pg encodes it: Drizzle would turn a null placeholder into JSON null, not SQL NULL.
      geometry: sql`${sql.placeholder("geometry")}`,
      deviceId: sql.placeholder("deviceId"),
      submittedAt: sql.placeholder("submittedAt"),
      revisedBy: sql.placeholder("revisedBy"),
      revisedAt: sql.placeholder("revisedAt"),
    })
    .onConflictDoNothing({ target: responses.id });
  const inserted = database
    .$with("inserted", {})
    .as(sql`${insertion.getSQL()} returning id, survey_id, revision_id`);
  const enqueued = database
    .$with("enqueued", {})
    .as(buildEnqueueStatement(sql`inserted`, "add", sql.placeholder("completedAt")));
  const statement = insertion.prepare("insert_response");
  const statementWithEvent = database
    .with(inserted, enqueued)
    .select({ id: sql`id` })
    .from(sql`inserted`)
    .prepare("insert_response_with_event");
  return async (response, hasWebhooks) => {
    if (hasWebhooks && response.completedAt) return (await statementWithEvent.execute(response)).length === 1;
    const { rowCount } = await statement.execute(response);
    return rowCount === 1;
  };
}

export async function findAuthorEmail(database: Database, responseId: string): Promise<string | undefined> {
  const [author] = await database
    .select({ email: users.email })
    .from(responses)
    .innerJoin(users, eq(users.id, responses.userId))
    .where(eq(responses.id, responseId));
  return author?.email;
}

/**
 * Archives the current revision, stores the new one and returns the ids of its missing files. Returns
 * undefined if the response was edited, deleted or completed after `base` was read.
 */
export function replaceRevision(
  database: Database,
  responseId: string,
  base: StoredResponse,
  revision: Revision,
): Promise<string[] | undefined> {
  return database.transaction(async (transaction) => {
    const [current] = await transaction
      .select()
      .from(responses)
      .where(eq(responses.id, responseId))
      .for("no key update");
    if (current?.revisionId !== base.revisionId || current.deletedAt) return undefined;
    if (current.completedAt && !base.completedAt) return undefined;

    await transaction.insert(responseRevisions).values({ ...current, responseId });
    await transaction.update(responses).set(revision).where(eq(responses.id, responseId));
    const missingIds = await selectMissingAttachmentIds(transaction, responseId, revision.attachments);
    if (missingIds.length === 0) await recordCompleteRevision(transaction, responseId, revision.revisedAt);
    return missingIds;
  });
}
