import { and, eq, inArray, isNotNull, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { formerGrants, surveyGrants, surveyGroupShares, surveyUserShares } from "../../db/schema/sharing.ts";
import { IS_SURVEY_UNDELETED, surveys } from "../../db/schema/surveys.ts";
import type { User } from "../users/schemas.ts";
import type { Sharing } from "./schemas.ts";

/** A condition on the enclosing query's `surveys` row. */
export function isSharedWithUser(userId: string | SQL): SQL<boolean> {
  const isMatchingGrant = and(eq(surveyGrants.surveyId, surveys.id), eq(surveyGrants.userId, userId));
  return sql<boolean>`exists (select 1 from ${surveyGrants} where ${isMatchingGrant})`;
}

export async function findSharing(
  database: Database,
  orgId: string,
  surveyId: string,
): Promise<Sharing | undefined> {
  const userIds = database
    .select({ id: surveyUserShares.userId })
    .from(surveyUserShares)
    .where(eq(surveyUserShares.surveyId, surveyId));
  const groupIds = database
    .select({ id: surveyGroupShares.groupId })
    .from(surveyGroupShares)
    .where(eq(surveyGroupShares.surveyId, surveyId));
  const [sharing] = await database
    .select({
      isOrganizationWide: surveys.isOrganizationWide,
      userIds: sql<string[]>`array${userIds}`,
      groupIds: sql<string[]>`array${groupIds}`,
    })
    .from(surveys)
    .where(and(eq(surveys.orgId, orgId), eq(surveys.id, surveyId), IS_SURVEY_UNDELETED));
  return sharing;
}

export async function replaceSharing(
  transaction: Database,
  surveyId: string,
  { isOrganizationWide, userIds, groupIds }: Sharing,
): Promise<void> {
  await transaction.update(surveys).set({ isOrganizationWide }).where(eq(surveys.id, surveyId));
  await transaction.delete(surveyUserShares).where(eq(surveyUserShares.surveyId, surveyId));
  await transaction.delete(surveyGroupShares).where(eq(surveyGroupShares.surveyId, surveyId));
  if (userIds.length > 0) {
    await transaction.insert(surveyUserShares).values(userIds.map((userId) => ({ surveyId, userId })));
  }
  if (groupIds.length > 0) {
    await transaction.insert(surveyGroupShares).values(groupIds.map((groupId) => ({ surveyId, groupId })));
  }
}

function buildHeldUntilColumn(heldUntil: Date): SQL.Aliased {
  return sql`${heldUntil.toISOString()}::timestamptz`.as("held_until");
}

/** `grants` selects the columns of `formerGrants`, in their order. */
async function upsertFormerGrants(transaction: Database, grants: SQL): Promise<void> {
  await transaction
    .insert(formerGrants)
    .select(grants)
    .onConflictDoUpdate({
      target: [formerGrants.surveyId, formerGrants.userId],
      set: { latestVersion: sql`excluded.latest_version`, heldUntil: sql`excluded.held_until` },
    });
}

function recordGrants(transaction: Database, grantFilter: SQL | undefined, heldUntil: Date): Promise<void> {
  const currentGrants = transaction
    .selectDistinct({
      surveyId: surveyGrants.surveyId,
      userId: surveyGrants.userId,
      latestVersion: surveys.latestVersion,
      heldUntil: buildHeldUntilColumn(heldUntil),
    })
    .from(surveyGrants)
    .innerJoin(surveys, eq(surveys.id, surveyGrants.surveyId))
    .where(and(grantFilter, isNotNull(surveys.latestVersion)));
  return upsertFormerGrants(transaction, currentGrants.getSQL());
}

/** Call before demoting an admin, who could answer every survey, so that responses already started stay acceptable. */
export function recordAdminGrants(transaction: Database, admin: User, heldUntil: Date): Promise<void> {
  const publishedSurveys = transaction
    .select({
      surveyId: surveys.id,
      userId: sql`${admin.id}::uuid`.as("user_id"),
      latestVersion: surveys.latestVersion,
      heldUntil: buildHeldUntilColumn(heldUntil),
    })
    .from(surveys)
    .where(and(eq(surveys.orgId, admin.orgId), isNotNull(surveys.latestVersion)));
  return upsertFormerGrants(transaction, publishedSurveys.getSQL());
}

/** Call before changing a survey's sharing, so that responses already started stay acceptable. */
export function recordSurveyGrants(transaction: Database, surveyId: string, heldUntil: Date): Promise<void> {
  return recordGrants(transaction, eq(surveyGrants.surveyId, surveyId), heldUntil);
}

/**
 * Call before removing `userIds` from a group, so that responses already started stay acceptable. It writes a
 * row for each of them and each of the group's surveys, so leave out the members who stay.
 */
export function recordGroupGrants(
  transaction: Database,
  groupId: string,
  userIds: string[],
  heldUntil: Date,
): Promise<void> {
  const isEndingGrant = and(eq(surveyGrants.groupId, groupId), inArray(surveyGrants.userId, userIds));
  return recordGrants(transaction, isEndingGrant, heldUntil);
}
