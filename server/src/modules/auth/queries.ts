import { and, eq, ne, sql } from "drizzle-orm";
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

/** Has the placeholder `tokenHash`; the query must join `users`. */
export const IS_ACTIVE_USER_TOKEN = and(
  eq(authTokens.tokenHash, sql.placeholder("tokenHash")),
  eq(users.isActive, true),
);

/** A prepared statement, because every authenticated request runs it. */
export function prepareFindToken(database: Database): FindToken {
  const statement = database
    .select({ user: userColumns, lastUsedAt: authTokens.lastUsedAt })
    .from(authTokens)
    .innerJoin(users, eq(users.id, authTokens.userId))
    .innerJoin(organizations, eq(organizations.id, users.orgId))
    .where(IS_ACTIVE_USER_TOKEN)
    .prepare("find_token");
  return async (tokenHash) => {
    const [storedToken] = await statement.execute({ tokenHash });
    return storedToken;
  };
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
