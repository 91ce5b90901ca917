import { compileSurvey, type CompiledSurvey } from "@cairnfield/form-engine";
import { LRUCache } from "lru-cache";
import type { Database } from "../../db/database.ts";
import { findVersionDefinition } from "./queries.ts";

const MAX_CACHED_VERSION_COUNT = 500;
// The JSON length of a definition approximates the memory that its compiled form takes.
const MAX_CACHED_JSON_LENGTH = 100_000_000;

interface VersionKey {
  surveyId: string;
  version: number;
}

/** Published versions are immutable, so an entry is never stale, in any server process. */
export class CompiledSurveyCache {
  private readonly cache: LRUCache<string, CompiledSurvey, VersionKey>;

  constructor(database: Database) {
    this.cache = new LRUCache({
      max: MAX_CACHED_VERSION_COUNT,
      maxSize: MAX_CACHED_JSON_LENGTH,
      // A load that is evicted before it ends still resolves for the requests that await it.
      ignoreFetchAbort: true,
      fetchMethod: async (_cacheKey, _staleValue, { context, options }) => {
        const definition = await findVersionDefinition(database, context.surveyId, context.version);
        if (!definition) return undefined;
        options.size = JSON.stringify(definition).length;
        return compileSurvey(definition);
      },
    });
  }

  /** Parallel calls for one version share one load. The caller checks access to the survey. */
  findCompiledSurvey(surveyId: string, version: number): Promise<CompiledSurvey | undefined> {
    return this.cache.fetch(`${surveyId}:${version}`, { context: { surveyId, version } });
  }
}
