import { and, eq, isNotNull, sql, type Placeholder, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { formerGrants, surveyGrants, surveyGroupShares, surveyUserShares } from "../../db/schema/sharing.ts";
import { surveys } from "../../db/schema/surveys.ts";
import type { Sharing } from "./schemas.ts";

/** A condition on the enclosing query's `surveys` row. */
export function isSharedWithUser(userId: string | Placeholder): SQL<boolean> {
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
    .where(and(eq(surveys.orgId, orgId), eq(surveys.id, surveyId)));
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

async function recordGrants(transaction: Database, grantFilter: SQL, heldUntil: Date): Promise<void> {
  const currentGrants = transaction
    .selectDistinct({
      surveyId: surveyGrants.surveyId,
      userId: surveyGrants.userId,
      latestVersion: surveys.latestVersion,
      heldUntil: sql`${heldUntil.toISOString()}::timestamptz`.as("held_until"),
    })
    .from(surveyGrants)
    .innerJoin(surveys, eq(surveys.id, surveyGrants.surveyId))
    .where(and(grantFilter, isNotNull(surveys.latestVersion)));
  await transaction
    .insert(formerGrants)
    .select(currentGrants)
    .onConflictDoUpdate({
      target: [formerGrants.surveyId, formerGrants.userId],
      set: { latestVersion: sql`excluded.latest_version`, heldUntil },
    });
}

/** Call before changing a survey's sharing, so that responses already started stay acceptable. */
export function recordSurveyGrants(transaction: Database, surveyId: string, heldUntil: Date): Promise<void> {
  return recordGrants(transaction, eq(surveyGrants.surveyId, surveyId), heldUntil);
}

/** Call before changing a group's members, so that responses already started stay acceptable. */
export function recordGroupGrants(transaction: Database, groupId: string, heldUntil: Date): Promise<void> {
  return recordGrants(transaction, eq(surveyGrants.groupId, groupId), heldUntil);
}
