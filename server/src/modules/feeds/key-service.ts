import { randomUUID } from "node:crypto";
import type { DataDependencies } from "../../data-services.ts";
import { FEED_PATH_PREFIX } from "../../http/feed-path.ts";
import { createNotFoundError, ProblemError } from "../../http/problem.ts";
import { generateSecret, hashSecret } from "../auth/secrets.ts";
import type { Feed } from "./feed.ts";
import {
  deleteFeedKey,
  findKeyBySecretHash,
  insertFeedKey,
  selectFeedKeys,
  updateLastUsedAt,
  type StoredFeedKey,
} from "./key-queries.ts";
import type { CreatedFeedKey, FeedKey, NewFeedKey } from "./key-schemas.ts";

// A client reads many pages in a row, and one write is enough for them.
const LAST_USE_PRECISION_MS = 60_000;

function describeKey({ id, name, choiceFormat, language, createdAt, lastUsedAt }: StoredFeedKey): FeedKey {
  return {
    id,
    name,
    choiceFormat,
    language,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt?.toISOString() ?? null,
  };
}

export class FeedKeyService {
  constructor(private readonly dependencies: DataDependencies) {}

  async listKeys(orgId: string, surveyId: string): Promise<FeedKey[]> {
    const { database, datasetService } = this.dependencies;
    await datasetService.getDataset(orgId, surveyId);
    return (await selectFeedKeys(database, surveyId)).map(describeKey);
  }

  async createKey(orgId: string, surveyId: string, newKey: NewFeedKey): Promise<CreatedFeedKey> {
    const { database, datasetService, clock } = this.dependencies;
    const dataset = await datasetService.getDataset(orgId, surveyId);
    const { name, choiceFormat = "values", language = dataset.language } = newKey;
    if (!dataset.languages.includes(language)) {
      throw new ProblemError("invalid_request", `body.language: the survey has no language "${language}"`);
    }
    const secret = generateSecret();
    const key: StoredFeedKey = {
      id: randomUUID(),
      surveyId,
      name,
      secretHash: hashSecret(secret),
      choiceFormat,
      language,
      createdAt: clock.getCurrentTime(),
      lastUsedAt: null,
    };
    await insertFeedKey(database, key);
    return { ...describeKey(key), url: this.getFeedUrl(secret) };
  }

  async revokeKey(orgId: string, surveyId: string, keyId: string): Promise<void> {
    const { database, datasetService } = this.dependencies;
    await datasetService.getDataset(orgId, surveyId);
    if (!(await deleteFeedKey(database, surveyId, keyId))) throw createNotFoundError("feed key", keyId);
  }

  /** Refuses with 404, because a 401 makes QGIS and Excel ask for a password. */
  async openFeed(secret: string): Promise<Feed> {
    const { database, datasetService } = this.dependencies;
    const match = await findKeyBySecretHash(database, hashSecret(secret));
    if (!match)
      throw new ProblemError("not_found", "feed key is unknown or revoked, or its survey is deleted");
    const { key, orgId } = match;
    await this.recordUse(key);
    const dataset = await datasetService.getDataset(orgId, key.surveyId, key.language);
    return { url: this.getFeedUrl(secret), dataset, choiceFormat: key.choiceFormat };
  }

  private async recordUse({ id, lastUsedAt }: StoredFeedKey): Promise<void> {
    const { database, clock } = this.dependencies;
    const now = clock.getCurrentTime();
    const isRecorded = lastUsedAt !== null && now.getTime() - lastUsedAt.getTime() < LAST_USE_PRECISION_MS;
    if (!isRecorded) await updateLastUsedAt(database, id, now);
  }

  private getFeedUrl(secret: string): string {
    return `${this.dependencies.config.PUBLIC_URL}${FEED_PATH_PREFIX}/${secret}`;
  }
}
