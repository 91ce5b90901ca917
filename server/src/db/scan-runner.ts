import { once } from "node:events";
import pLimit from "p-limit";
import type { Pool } from "pg";
import { createDatabase, type Database } from "./database.ts";

// A scan holds one of the pool's 10 connections for seconds, and submissions need the others.
const MAX_ACTIVE_SCAN_COUNT = 3;

type Scan<Result> = (database: Database) => Promise<Result>;

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  if (!signal.aborted) await once(signal, "abort");
  throw signal.reason;
}

/** Runs the queries that can read all of a survey's responses, a few at a time. */
export class ScanRunner {
  private readonly limitScans = pLimit(MAX_ACTIVE_SCAN_COUNT);

  constructor(private readonly pool: Pool) {}

  /**
   * `scan` receives one connection, so it must await each query before the next. Aborting `signal` skips a
   * queued scan and cancels a running one, and either rejects with `signal.reason`.
   */
  runScan<Result>(signal: AbortSignal, scan: Scan<Result>): Promise<Result> {
    return this.limitScans(() => this.runOnConnection(signal, scan));
  }

  private async runOnConnection<Result>(signal: AbortSignal, scan: Scan<Result>): Promise<Result> {
    signal.throwIfAborted();
    const connection = await this.pool.connect();
    let backendPid: number | undefined;
    try {
      const { rows } = await connection.query<{ pid: number }>("select pg_backend_pid() as pid");
      backendPid = rows[0]?.pid;
      return await Promise.race([scan(createDatabase(connection)), rejectOnAbort(signal)]);
    } finally {
      const isAborted = signal.aborted;
      // The connection is closed first, so that the cancellation cannot reach another request's query.
      connection.release(isAborted);
      // PostgreSQL does not notice a closed connection until it has rows to send.
      if (isAborted) await this.pool.query("select pg_cancel_backend($1)", [backendPid]);
    }
  }
}
