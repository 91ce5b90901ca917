import { Semaphore } from "async-mutex";
import { hasHttpStatus, RequestError, type RequestFailure } from "@/lib/api/request-failure";
import { fetchTile } from "@/lib/api/tiles";
import type { Clock } from "@/lib/device/clock";
import type { TileAddress } from "@/lib/device/tile-store";
import { getTileKey } from "@/lib/geo/tiles";
import type { AuthService } from "./auth-service";
import { getRetryAfterMs } from "./retry-policy";
import type { DownloadedTile } from "./tile-cache";

// Android runs five requests to one host at a time, so one is always left for sync.
const MAX_CONCURRENT_REQUESTS = 4;
const PRIORITIES = { baseLayer: 2, overlay: 1, offlineArea: 0 };

export interface TileSource {
  accountId: string;
  publicCode: string | null;
  layerId: string;
  revision: string;
}

interface FetchOptions {
  priority: keyof typeof PRIORITIES;
  /** The remaining tiles are abandoned after this many failures in a row. */
  maxFailureCount: number;
  signal: AbortSignal;
  onTile: (tile: DownloadedTile) => void;
}

interface SharedRequest {
  reply: Promise<Uint8Array | null>;
  controller: AbortController;
  callerCount: number;
}

/** The one queue of tile requests. Callers that need the same tile share a request. */
export class TileFetcher {
  private readonly semaphore = new Semaphore(MAX_CONCURRENT_REQUESTS);
  private readonly requests = new Map<string, SharedRequest>();
  private readonly rateLimitsByAccountId = new Map<string, RequestError>();

  constructor(private readonly dependencies: { authService: AuthService; clock: Clock }) {}

  /** Fetches `tiles` in order and resolves to the last failure, if any. An abort resolves it at once. */
  async fetchTiles(
    source: TileSource,
    tiles: TileAddress[],
    { priority, maxFailureCount, signal, onTile }: FetchOptions,
  ): Promise<RequestFailure | undefined> {
    if (signal.aborted) return undefined;
    let endBatch = (): void => undefined;
    const batchEnded = new Promise<undefined>((resolve) => (endBatch = () => resolve(undefined)));
    signal.addEventListener("abort", endBatch);
    let lastFailure: RequestFailure | undefined;
    let failureCount = 0;

    const receiveTile = async (tile: TileAddress): Promise<void> => {
      try {
        const bytes = await this.fetchSharedTile(source, tile, priority, batchEnded);
        if (bytes === undefined) return;
        failureCount = 0;
        onTile({ ...tile, bytes });
      } catch (error) {
        if (!(error instanceof RequestError)) throw error;
        lastFailure = error.failure;
        failureCount += 1;
        if (failureCount >= maxFailureCount) endBatch();
      }
    };
    try {
      await Promise.all(tiles.map(receiveTile));
      return lastFailure;
    } finally {
      endBatch();
      signal.removeEventListener("abort", endBatch);
    }
  }

  /** Resolves to undefined if `batchEnded` comes first. The request is aborted when its last caller has left. */
  private async fetchSharedTile(
    source: TileSource,
    tile: TileAddress,
    priority: FetchOptions["priority"],
    batchEnded: Promise<undefined>,
  ): Promise<Uint8Array | null | undefined> {
    const key = `${source.accountId}/${source.layerId}/${source.revision}/${getTileKey(tile)}`;
    const request = this.requests.get(key) ?? this.queueRequest(source, tile, priority);
    this.requests.set(key, request);
    request.callerCount += 1;
    try {
      return await Promise.race([request.reply, batchEnded]);
    } finally {
      request.callerCount -= 1;
      if (request.callerCount === 0) {
        this.requests.delete(key);
        request.controller.abort();
      }
    }
  }

  private queueRequest(
    source: TileSource,
    tile: TileAddress,
    priority: FetchOptions["priority"],
  ): SharedRequest {
    const controller = new AbortController();
    const sendRequest = (): Promise<Uint8Array | null> => this.sendRequest(source, tile, controller.signal);
    const reply = this.semaphore.runExclusive(sendRequest, 1, PRIORITIES[priority]);
    return { reply, controller, callerCount: 0 };
  }

  /** After a 429, the account's requests fail with it, unsent, until its Retry-After has passed. */
  private async sendRequest(
    source: TileSource,
    tile: TileAddress,
    signal: AbortSignal,
  ): Promise<Uint8Array | null> {
    const { authService, clock } = this.dependencies;
    const { accountId } = source;
    if (signal.aborted) throw new Error(`request for tile ${getTileKey(tile)} was aborted in the queue`);
    const rateLimit = this.rateLimitsByAccountId.get(accountId);
    if (rateLimit) throw rateLimit;
    try {
      return await authService.callAsAccount(accountId, (client, connection) =>
        fetchTile(client, connection, { ...source, tile, signal }),
      );
    } catch (error) {
      if (error instanceof RequestError && hasHttpStatus(error.failure, 429)) {
        this.rateLimitsByAccountId.set(accountId, error);
        clock.startTimer(() => this.rateLimitsByAccountId.delete(accountId), getRetryAfterMs(error.failure));
      }
      throw error;
    }
  }
}
