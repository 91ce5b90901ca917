import { and, eq, inArray } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { organizations, users } from "../../db/schema/accounts.ts";
import { ProblemError } from "../../http/problem.ts";
import type { User } from "./schemas.ts";

/** The columns of a `User`; the query must join `organizations`. */
export const userColumns = {
  id: users.id,
  email: users.email,
  displayName: users.displayName,
  role: users.role,
  orgId: users.orgId,
  orgName: organizations.name,
};

export async function findActiveUser(
  database: Database,
  orgId: string,
  userId: string,
): Promise<User | undefined> {
  const [user] = await database
    .select(userColumns)
    .from(users)
    .innerJoin(organizations, eq(organizations.id, users.orgId))
    .where(and(eq(users.orgId, orgId), eq(users.id, userId), eq(users.isActive, true)));
  return user;
}

/** Returns those of `userIds` that belong to the organization. */
export async function selectExistingUserIds(
  database: Database,
  orgId: string,
  userIds: string[],
): Promise<Set<string>> {
  const rows = await database
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.orgId, orgId), inArray(users.id, userIds)));
  return new Set(rows.map((row) => row.id));
}

export async function insertUser(database: Database, user: typeof users.$inferInsert): Promise<void> {
  const { rowCount } = await database.insert(users).values(user).onConflictDoNothing({ target: users.email });
  if (rowCount !== 1) throw new ProblemError("email_taken", `email ${user.email} is already registered`);
}

export async function updateUser(
  database: Database,
  userId: string,
  changes: Partial<typeof users.$inferSelect>,
): Promise<void> {
  await database.update(users).set(changes).where(eq(users.id, userId));
}
