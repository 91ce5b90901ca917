import { hash } from "node:crypto";
import { and, eq, gt, lte } from "drizzle-orm";
import type { Clock } from "../../clock.ts";
import type { Database } from "../../db/database.ts";
import { feedOffsetCursors } from "../../db/schema/feeds.ts";
import type { PageRequest } from "./page-queries.ts";
import { encodeRowCursor, rowCursorSchema, type RowKey } from "./row-key.ts";

const TIME_TO_LIVE_MS = 60_000;

/** Hashed because `collectionUrl` contains the feed key's secret. */
function hashRequest(collectionUrl: string, { area, period }: PageRequest, offset: number): string {
  return hash("sha256", JSON.stringify([collectionUrl, area, period, offset]));
}

export async function deleteExpiredOffsetCursors(database: Database, now: Date): Promise<void> {
  await database.delete(feedOffsetCursors).where(lte(feedOffsetCursors.expiresAt, now));
}

/**
 * ArcGIS Pro pages by `offset`, whose cost grows with each page. This remembers where a page ended, so that a
 * request for the following offset starts there. It is in PostgreSQL because, after a deletion, a process that
 * counted from the start or used an older cursor of its own would skip or repeat a row.
 */
export class OffsetCursorCache {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Returns `request`, with a cursor instead of its offset if one is known. */
  async resolveOffset(collectionUrl: string, request: PageRequest): Promise<PageRequest> {
    if (request.cursor || request.offset === 0) return request;
    const [row] = await this.database
      .select({ cursor: feedOffsetCursors.cursor })
      .from(feedOffsetCursors)
      .where(
        and(
          eq(feedOffsetCursors.requestHash, hashRequest(collectionUrl, request, request.offset)),
          gt(feedOffsetCursors.expiresAt, this.clock.getCurrentTime()),
        ),
      );
    return row ? { ...request, cursor: rowCursorSchema.parse(row.cursor), offset: 0 } : request;
  }

  /** `lastKey` ends the full page that answered `request`. */
  async recordPageEnd(collectionUrl: string, request: PageRequest, lastKey: RowKey): Promise<void> {
    if (request.cursor) return;
    const requestHash = hashRequest(collectionUrl, request, request.offset + request.limit);
    const expiresAt = new Date(this.clock.getCurrentTime().getTime() + TIME_TO_LIVE_MS);
    const cursor = encodeRowCursor(lastKey);
    await this.database
      .insert(feedOffsetCursors)
      .values({ requestHash, cursor, expiresAt })
      .onConflictDoUpdate({ target: feedOffsetCursors.requestHash, set: { cursor, expiresAt } });
  }
}
