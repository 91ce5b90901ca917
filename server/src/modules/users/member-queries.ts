import { and, eq, exists, gt, isNotNull, or, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { authTokens, organizations, users } from "../../db/schema/accounts.ts";
import { identityProviders } from "../../db/schema/sso.ts";
import { ProblemError } from "../../http/problem.ts";
import { TOKEN_IDLE_TIMEOUT_MS } from "../auth/service.ts";
import { userColumns } from "./queries.ts";
import type { Member } from "./schemas.ts";

const MEMBER_STATUS = sql<Member["status"]>`case
  when not ${users.isActive} then 'deactivated'
  when ${users.passwordHash} is null and ${users.lastActiveAt} is null then 'invited'
  else 'active' end`;

/** Returns the organization's members, or only the one with `userId`. */
export async function selectMembers(
  database: Database,
  orgId: string,
  now: Date,
  userId?: string,
): Promise<Member[]> {
  const isUnexpired = gt(authTokens.lastUsedAt, new Date(now.getTime() - TOKEN_IDLE_TIMEOUT_MS));
  const rows = await database
    .select({
      ...userColumns,
      status: MEMBER_STATUS,
      deviceCount: database.$count(authTokens, and(eq(authTokens.userId, users.id), isUnexpired)),
      lastActiveAt: users.lastActiveAt,
    })
    .from(users)
    .innerJoin(organizations, eq(organizations.id, users.orgId))
    .where(and(eq(users.orgId, orgId), userId === undefined ? undefined : eq(users.id, userId)))
    .orderBy(users.displayName, users.id);
  return rows.map((row) => ({ ...row, lastActiveAt: row.lastActiveAt?.toISOString() ?? null }));
}

/** Call after a change, in a transaction that has locked the organization. An invited admin does not count. */
export async function assertAdminRemains(transaction: Database, orgId: string): Promise<void> {
  const provider = transaction.select().from(identityProviders).where(eq(identityProviders.orgId, orgId));
  const canSignIn = or(isNotNull(users.passwordHash), and(isNotNull(users.lastActiveAt), exists(provider)));
  const adminCount = await transaction.$count(
    users,
    and(eq(users.orgId, orgId), eq(users.role, "admin"), eq(users.isActive, true), canSignIn),
  );
  if (adminCount === 0)
    throw new ProblemError("last_admin", "the change would leave no active admin who can sign in");
}
