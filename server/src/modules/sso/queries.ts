import { eq, lte } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { identityProviders, ssoAttempts, ssoCodes } from "../../db/schema/sso.ts";
import type { IdentityProvider } from "./schemas.ts";

export type StoredProvider = typeof identityProviders.$inferSelect;
export type SsoAttempt = typeof ssoAttempts.$inferSelect;
type SsoCode = typeof ssoCodes.$inferSelect;

export async function findProvider(database: Database, orgId: string): Promise<StoredProvider | undefined> {
  const [provider] = await database
    .select()
    .from(identityProviders)
    .where(eq(identityProviders.orgId, orgId));
  return provider;
}

export async function upsertProvider(
  database: Database,
  orgId: string,
  provider: IdentityProvider,
): Promise<void> {
  await database
    .insert(identityProviders)
    .values({ orgId, ...provider })
    .onConflictDoUpdate({ target: identityProviders.orgId, set: provider });
}

export async function deleteProvider(database: Database, orgId: string): Promise<void> {
  await database.delete(identityProviders).where(eq(identityProviders.orgId, orgId));
}

export async function insertAttempt(database: Database, attempt: SsoAttempt): Promise<void> {
  await database.insert(ssoAttempts).values(attempt);
}

/** Deletes and returns the row in one statement, so that only one of several parallel callers gets it. */
export async function consumeAttempt(database: Database, stateHash: string): Promise<SsoAttempt | undefined> {
  const [attempt] = await database
    .delete(ssoAttempts)
    .where(eq(ssoAttempts.stateHash, stateHash))
    .returning();
  return attempt;
}

export async function insertCode(database: Database, code: SsoCode): Promise<void> {
  await database.insert(ssoCodes).values(code);
}

/** Single-use, like `consumeAttempt`. */
export async function consumeCode(database: Database, codeHash: string): Promise<SsoCode | undefined> {
  const [code] = await database.delete(ssoCodes).where(eq(ssoCodes.codeHash, codeHash)).returning();
  return code;
}

export async function deleteExpiredLogins(database: Database, now: Date): Promise<void> {
  await database.delete(ssoAttempts).where(lte(ssoAttempts.expiresAt, now));
  await database.delete(ssoCodes).where(lte(ssoCodes.expiresAt, now));
}
