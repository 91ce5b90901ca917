import { lte } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { authTokens, passwordLinks, rateLimits } from "../../db/schema/accounts.ts";
import { cachedTiles } from "../../db/schema/web-maps.ts";
import { webhooks } from "../../db/schema/webhooks.ts";

export async function deleteIdleTokens(database: Database, cutoff: Date): Promise<void> {
  await database.delete(authTokens).where(lte(authTokens.lastUsedAt, cutoff));
}

export async function deleteExpiredPasswordLinks(database: Database, now: Date): Promise<void> {
  await database.delete(passwordLinks).where(lte(passwordLinks.expiresAt, now));
}

export async function deleteExpiredRateLimits(database: Database, now: Date): Promise<void> {
  await database.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
}

export async function clearExpiredWebhookSecrets(database: Database, now: Date): Promise<void> {
  await database
    .update(webhooks)
    .set({ previousSecret: null, previousSecretExpiresAt: null })
    .where(lte(webhooks.previousSecretExpiresAt, now));
}

export async function deleteTilesFetchedBefore(database: Database, cutoff: Date): Promise<void> {
  await database.delete(cachedTiles).where(lte(cachedTiles.fetchedAt, cutoff));
}
