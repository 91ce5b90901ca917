import { and, eq, inArray, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { groupMembers, groups } from "../../db/schema/accounts.ts";
import type { Group } from "./schemas.ts";

export async function selectGroups(database: Database, orgId: string, filter?: SQL): Promise<Group[]> {
  return database
    .select({
      id: groups.id,
      name: groups.name,
      memberIds: sql<string[]>`array_remove(array_agg(${groupMembers.userId}), null)`,
    })
    .from(groups)
    .leftJoin(groupMembers, eq(groupMembers.groupId, groups.id))
    .where(and(eq(groups.orgId, orgId), filter))
    .groupBy(groups.id)
    .orderBy(groups.name, groups.id);
}

export async function findGroup(
  database: Database,
  orgId: string,
  groupId: string,
): Promise<Group | undefined> {
  const [group] = await selectGroups(database, orgId, eq(groups.id, groupId));
  return group;
}

/** Returns those of `groupIds` that belong to the organization. */
export async function selectExistingGroupIds(
  database: Database,
  orgId: string,
  groupIds: string[],
): Promise<Set<string>> {
  const rows = await database
    .select({ id: groups.id })
    .from(groups)
    .where(and(eq(groups.orgId, orgId), inArray(groups.id, groupIds)));
  return new Set(rows.map((row) => row.id));
}

export async function insertGroup(database: Database, group: typeof groups.$inferInsert): Promise<void> {
  await database.insert(groups).values(group);
}

export async function updateGroupName(database: Database, groupId: string, name: string): Promise<void> {
  await database.update(groups).set({ name }).where(eq(groups.id, groupId));
}

/** Leaves the rows of the members who stay. */
export async function replaceGroupMembers(
  transaction: Database,
  groupId: string,
  memberIds: string[],
): Promise<void> {
  const userIds = sql`${sql.param(memberIds)}::uuid[]`;
  await transaction
    .delete(groupMembers)
    .where(and(eq(groupMembers.groupId, groupId), sql`${groupMembers.userId} <> all(${userIds})`));
  await transaction
    .insert(groupMembers)
    .select(sql`select ${groupId}::uuid, unnest(${userIds})`)
    .onConflictDoNothing();
}

export async function deleteGroup(database: Database, groupId: string): Promise<void> {
  await database.delete(groups).where(eq(groups.id, groupId));
}
