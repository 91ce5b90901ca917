import pLimit from "p-limit";
import type { DataDependencies } from "../../data-services.ts";
import type { DownloadableFile } from "../../http/file-response.ts";
import { createNotFoundError } from "../../http/problem.ts";
import { idSchema } from "../../http/schemas.ts";
import type { DatasetRow, DatasetTable } from "../datasets/dataset.ts";
import { buildFilterCondition } from "../datasets/filter.ts";
import { selectResponses, streamResponses, type DatasetResponse } from "../datasets/queries.ts";
import { createResponseConverter } from "../datasets/rows.ts";
import type { ResponseFilter } from "../datasets/schemas.ts";
import { hasResponseMovedToNewerVersion } from "../datasets/version-queries.ts";
import { formatCsvHeader, formatCsvRows } from "../exports/csv-text.ts";
import { estimateRepeatArea, selectResponseExtent } from "./extent-queries.ts";
import { createFeatureFormatter, formatFeaturePage } from "./feature-text.ts";
import type { Feed } from "./feed.ts";
import { findCurrentFile } from "./file-queries.ts";
import type { ItemsQuery } from "./items-query.ts";
import { buildCollection, buildFeatureLinks, buildPageLinks, getCollectionUrl } from "./ogc-documents.ts";
import type { Collection } from "./ogc-schemas.ts";
import { OffsetCursorCache } from "./offset-cursor-cache.ts";
import { selectRowPage } from "./page-queries.ts";
import type { RowKey } from "./row-key.ts";

// Well under the pool's size, so that submissions get a connection however many clients read feeds.
const MAX_CONCURRENT_QUERY_COUNT = 4;
const KEY_BATCH_SIZE = 500;

function createRowLister(feed: Feed, table: DatasetTable): (response: DatasetResponse) => DatasetRow[] {
  const convertResponse = createResponseConverter(feed.dataset, feed.choiceFormat);
  return (response) => convertResponse(response).filter((row) => row.table === table);
}

export class FeedService {
  private readonly limitQueries = pLimit(MAX_CONCURRENT_QUERY_COUNT);
  private readonly offsetCursors: OffsetCursorCache;

  constructor(private readonly dependencies: DataDependencies) {
    this.offsetCursors = new OffsetCursorCache(dependencies.database, dependencies.clock);
  }

  async describeCollection(feed: Feed, table: DatasetTable): Promise<Collection> {
    const { database } = this.dependencies;
    const extent = await this.limitQueries(selectResponseExtent, database, feed.dataset);
    const area = table.parent
      ? await this.limitQueries(estimateRepeatArea, database, feed.dataset, table, extent.area)
      : extent.area;
    return buildCollection(feed, table, { ...extent, area });
  }

  /** `search` is the query string that `query` was parsed from. */
  async streamFeaturePage(
    feed: Feed,
    table: DatasetTable,
    { bbox, datetime = {}, cursor, offset, limit }: ItemsQuery,
    search: string,
  ): Promise<AsyncIterable<string>> {
    const request = { area: bbox, period: datetime, cursor, offset, limit };
    const collectionUrl = getCollectionUrl(feed, table);
    const resolvedRequest = await this.limitQueries(() =>
      this.offsetCursors.resolveOffset(collectionUrl, request),
    );
    const { keys, nextCursor } = await this.limitQueries(() =>
      selectRowPage(this.dependencies.database, feed.dataset, table, resolvedRequest),
    );
    if (nextCursor) {
      await this.limitQueries(() => this.offsetCursors.recordPageEnd(collectionUrl, request, nextCursor));
    }
    const links = buildPageLinks(feed, table, search, nextCursor);
    return formatFeaturePage(table, this.streamRows(feed, table, keys), links);
  }

  async getFeatureText(feed: Feed, table: DatasetTable, rowId: string): Promise<string> {
    // A row's id starts with its response's.
    const responseId = idSchema.safeParse(rowId.split("_")[0]).data;
    if (responseId === undefined) throw createNotFoundError("feature", rowId);
    const condition = buildFilterCondition(feed.dataset, { responseIds: [responseId] });
    const responses = await this.limitQueries(() => selectResponses(this.dependencies.database, condition));
    const row = responses
      .flatMap(createRowLister(feed, table))
      .find((candidate) => candidate.rowId === rowId);
    if (!row) throw createNotFoundError("feature", rowId);
    return createFeatureFormatter(table)(row, buildFeatureLinks(feed, table, rowId));
  }

  async *streamCsv(feed: Feed, table: DatasetTable): AsyncGenerator<string> {
    const listRows = createRowLister(feed, table);
    yield formatCsvHeader(table.columns.map(({ name }) => name));
    for await (const responses of this.streamBatches(feed, {})) {
      yield formatCsvRows(responses.flatMap(listRows).map(({ cells }) => cells));
    }
    // The header is sent, so the reply can only fail. The client's next request has the new version's columns.
    if (await this.limitQueries(hasResponseMovedToNewerVersion, this.dependencies.database, feed.dataset)) {
      throw new Error(
        `a response of survey ${feed.dataset.surveyId} moved to a new version during a download`,
      );
    }
  }

  async getAttachment(feed: Feed, responseId: string, attachmentId: string): Promise<DownloadableFile> {
    const { database, storage } = this.dependencies;
    const file = await findCurrentFile(database, feed.dataset.surveyId, responseId, attachmentId);
    if (!file) throw createNotFoundError("attachment", attachmentId);
    return { ...file, openContent: (range) => storage.openFile(file.storageKey, range) };
  }

  private async *streamRows(feed: Feed, table: DatasetTable, keys: RowKey[]): AsyncGenerator<DatasetRow[]> {
    const listRows = createRowLister(feed, table);
    for (let startIndex = 0; startIndex < keys.length; startIndex += KEY_BATCH_SIZE) {
      const batchKeys = keys.slice(startIndex, startIndex + KEY_BATCH_SIZE);
      const selectedRows = new Set(
        batchKeys.map(({ responseId, rowNumber }) => `${responseId}:${rowNumber}`),
      );
      const responseIds = [...new Set(batchKeys.map(({ responseId }) => responseId))];
      for await (const responses of this.streamBatches(feed, { responseIds })) {
        yield responses.flatMap((response) =>
          listRows(response).filter((_row, index) => selectedRows.has(`${response.id}:${index + 1}`)),
        );
      }
    }
  }

  /** Holds no connection and no concurrency slot while the client reads a batch. */
  private async *streamBatches(feed: Feed, filter: ResponseFilter): AsyncGenerator<DatasetResponse[]> {
    const batches = streamResponses(this.dependencies.database, feed.dataset, filter);
    for (;;) {
      const result = await this.limitQueries(() => batches.next());
      if (result.done) return;
      yield result.value;
    }
  }
}
