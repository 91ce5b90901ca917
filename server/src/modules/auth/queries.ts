import { and, eq, ne, type SQL, type SQLWrapper } from "drizzle-orm";
import { batchLookups, defineInputTable, INPUT_INDEX } from "../../db/batching.ts";
import type { Database } from "../../db/database.ts";
import { authTokens, organizations, users } from "../../db/schema/accounts.ts";
import { userColumns } from "../users/queries.ts";
import type { User } from "../users/schemas.ts";

/** Returns undefined for a deactivated user too. */
export async function findAccountByEmail(
  database: Database,
  email: string,
): Promise<{ user: User; passwordHash: string | null } | undefined> {
  const [account] = await database
    .select({ user: userColumns, passwordHash: users.passwordHash })
    .from(users)
    .innerJoin(organizations, eq(organizations.id, users.orgId))
    .where(and(eq(users.email, email), eq(users.isActive, true)));
  return account;
}

export interface TokenRow {
  user: Pick<User, "id">;
  lastUsedAt: Date;
}

export type FindToken<Row extends TokenRow = TokenRow & { user: User }> = (
  tokenHash: string,
) => Promise<Row | undefined>;

/** A condition for a query that joins `users`. */
export function isActiveUserToken(tokenHash: SQLWrapper): SQL | undefined {
  return and(eq(authTokens.tokenHash, tokenHash), eq(users.isActive, true));
}

/** Prepared and batched, because every authenticated request runs it. */
export function prepareFindToken(database: Database): FindToken {
  const lookups = defineInputTable({ tokenHash: "text" });
  // Without its limit, PostgreSQL would merge the subquery into joins that scan whole tables.
  const token = database
    .select({ user: userColumns, lastUsedAt: authTokens.lastUsedAt })
    .from(authTokens)
    .innerJoin(users, eq(users.id, authTokens.userId))
    .innerJoin(organizations, eq(organizations.id, users.orgId))
    .where(isActiveUserToken(lookups.getColumn("tokenHash")))
    .limit(1)
    .as("token");
  const findRow = batchLookups(
    database
      .select({ index: INPUT_INDEX, user: token.user, lastUsedAt: token.lastUsedAt })
      .from(lookups.source)
      .crossJoinLateral(token)
      .prepare("find_tokens"),
  );
  return (tokenHash) => findRow({ tokenHash });
}

export async function insertToken(database: Database, token: typeof authTokens.$inferInsert): Promise<void> {
  await database.insert(authTokens).values(token);
}

export async function updateTokenLastUsedAt(
  database: Database,
  tokenHash: string,
  lastUsedAt: Date,
): Promise<void> {
  await database.update(authTokens).set({ lastUsedAt }).where(eq(authTokens.tokenHash, tokenHash));
}

export async function deleteToken(database: Database, tokenHash: string): Promise<void> {
  await database.delete(authTokens).where(eq(authTokens.tokenHash, tokenHash));
}

export async function deleteUserTokens(
  database: Database,
  userId: string,
  keptTokenHash?: string,
): Promise<void> {
  const isNotKept = keptTokenHash === undefined ? undefined : ne(authTokens.tokenHash, keptTokenHash);
  await database.delete(authTokens).where(and(eq(authTokens.userId, userId), isNotKept));
}
