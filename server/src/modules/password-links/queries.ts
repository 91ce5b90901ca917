import { and, eq, gt, isNull } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { organizations, passwordLinks, users } from "../../db/schema/accounts.ts";
import { userColumns } from "../users/queries.ts";
import type { User } from "../users/schemas.ts";

export interface LinkAccount {
  user: User;
  isInvitation: boolean;
}

export async function upsertLink(database: Database, link: typeof passwordLinks.$inferInsert): Promise<void> {
  await database
    .insert(passwordLinks)
    .values(link)
    .onConflictDoUpdate({ target: passwordLinks.userId, set: link });
}

/** Returns undefined if the link is unknown or expired, or its user is deactivated. */
export async function findLinkAccount(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<LinkAccount | undefined> {
  const [account] = await database
    .select({ user: userColumns, isInvitation: isNull(users.passwordHash).mapWith(Boolean) })
    .from(passwordLinks)
    .innerJoin(users, eq(users.id, passwordLinks.userId))
    .innerJoin(organizations, eq(organizations.id, users.orgId))
    .where(
      and(eq(passwordLinks.tokenHash, tokenHash), gt(passwordLinks.expiresAt, now), eq(users.isActive, true)),
    );
  return account;
}

/** Returns true for only one of several parallel callers. */
export async function consumeLink(database: Database, tokenHash: string): Promise<boolean> {
  const { rowCount } = await database.delete(passwordLinks).where(eq(passwordLinks.tokenHash, tokenHash));
  return rowCount === 1;
}

export async function deleteUserLink(database: Database, userId: string): Promise<void> {
  await database.delete(passwordLinks).where(eq(passwordLinks.userId, userId));
}

export async function deleteIssuedLinks(database: Database, issuerId: string): Promise<void> {
  await database.delete(passwordLinks).where(eq(passwordLinks.issuedBy, issuerId));
}
