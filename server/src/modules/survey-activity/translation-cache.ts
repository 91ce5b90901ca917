import { countMissingTexts, listTextEntries } from "@cairnfield/form-engine/authoring";
import { LRUCache } from "lru-cache";
import type { Database } from "../../db/database.ts";
import { findDraftDefinition, type DraftKey } from "./queries.ts";
import type { IncompleteTranslation } from "./schemas.ts";

const MAX_CACHED_DRAFT_COUNT = 10_000;

/** A key includes the definition's hash, so an entry is never stale, in any server process. */
export class TranslationCache {
  private readonly cache = new LRUCache<string, IncompleteTranslation[]>({ max: MAX_CACHED_DRAFT_COUNT });

  constructor(private readonly database: Database) {}

  async listIncompleteTranslations(draftKey: DraftKey): Promise<IncompleteTranslation[]> {
    const { surveyId, definitionHash } = draftKey;
    const cacheKey = `${surveyId}:${definitionHash}`;
    const cachedTranslations = this.cache.get(cacheKey);
    if (cachedTranslations) return cachedTranslations;

    const definition = await findDraftDefinition(this.database, draftKey);
    if (!definition) return [];
    const entries = listTextEntries(definition);
    const translations = [...new Set(definition.languages)]
      .filter((language) => language !== definition.defaultLang)
      .map((language) => ({
        surveyId,
        language,
        missingTextCount: countMissingTexts(definition, entries, language),
      }))
      .filter(({ missingTextCount }) => missingTextCount > 0);
    this.cache.set(cacheKey, translations);
    return translations;
  }
}
