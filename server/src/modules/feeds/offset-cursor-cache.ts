import { LRUCache } from "lru-cache";
import type { PageRequest } from "./page-queries.ts";
import type { RowKey } from "./row-key.ts";

const MAX_ENTRY_COUNT = 1_000;
const TIME_TO_LIVE_MS = 60_000;

function getCacheKey(collectionUrl: string, { area, period }: PageRequest, offset: number): string {
  return JSON.stringify([collectionUrl, area, period, offset]);
}

/**
 * ArcGIS Pro pages by `offset`, whose cost grows with each page. This remembers where a page ended, so that a
 * request for the following offset starts there. A miss is only slower, so servers need not share it.
 */
export class OffsetCursorCache {
  private readonly cursors = new LRUCache<string, RowKey>({ max: MAX_ENTRY_COUNT, ttl: TIME_TO_LIVE_MS });

  /** Returns `request`, with a cursor instead of its offset if one is known. */
  resolveOffset(collectionUrl: string, request: PageRequest): PageRequest {
    if (request.cursor) return request;
    const cursor = this.cursors.get(getCacheKey(collectionUrl, request, request.offset));
    return cursor ? { ...request, cursor, offset: 0 } : request;
  }

  /** `lastKey` ends the full page that answered `request`. */
  recordPageEnd(collectionUrl: string, request: PageRequest, lastKey: RowKey): void {
    if (request.cursor) return;
    this.cursors.set(getCacheKey(collectionUrl, request, request.offset + request.limit), lastKey);
  }
}
