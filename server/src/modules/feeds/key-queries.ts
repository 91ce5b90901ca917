import { and, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { feedKeys } from "../../db/schema/feeds.ts";
import { IS_SURVEY_UNDELETED, surveys } from "../../db/schema/surveys.ts";

export type StoredFeedKey = typeof feedKeys.$inferSelect;

export async function selectFeedKeys(database: Database, surveyId: string): Promise<StoredFeedKey[]> {
  return database
    .select()
    .from(feedKeys)
    .where(eq(feedKeys.surveyId, surveyId))
    .orderBy(feedKeys.createdAt, feedKeys.name, feedKeys.id);
}

/** Undefined as well while the key's survey is deleted. */
export async function findKeyBySecretHash(
  database: Database,
  secretHash: string,
): Promise<{ key: StoredFeedKey; orgId: string } | undefined> {
  const [row] = await database
    .select({ key: feedKeys, orgId: surveys.orgId })
    .from(feedKeys)
    .innerJoin(surveys, eq(surveys.id, feedKeys.surveyId))
    .where(and(eq(feedKeys.secretHash, secretHash), IS_SURVEY_UNDELETED));
  return row;
}

export async function insertFeedKey(database: Database, key: StoredFeedKey): Promise<void> {
  await database.insert(feedKeys).values(key);
}

export async function updateLastUsedAt(database: Database, keyId: string, lastUsedAt: Date): Promise<void> {
  await database.update(feedKeys).set({ lastUsedAt }).where(eq(feedKeys.id, keyId));
}

/** Returns false if the survey has no such key. */
export async function deleteFeedKey(database: Database, surveyId: string, keyId: string): Promise<boolean> {
  const { rowCount } = await database
    .delete(feedKeys)
    .where(and(eq(feedKeys.id, keyId), eq(feedKeys.surveyId, surveyId)));
  return rowCount === 1;
}
