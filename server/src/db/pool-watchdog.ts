import { performance } from "node:perf_hooks";
import { setTimeout as sleep } from "node:timers/promises";
import { DatabaseError, Pool, type Client, type ClientConfig } from "pg";

const PROBE_INTERVAL_MS = 2_000;
/**
 * A probe that fails with less waiting proves nothing about the pool's connections: its own connection broke or
 * could not be opened, or the event loop was blocked until the timeout.
 */
const MIN_PROBE_WAIT_MS = 1_000;

/**
 * Destroys a pool's connections when PostgreSQL stops answering, which fails the queries that wait on them.
 * A timeout on each query could not tell a frozen or unreachable server from a slow query.
 */
export class PoolWatchdog {
  private readonly clients = new Set<Client>();
  /** The clients that have received nothing since the last probe began. */
  private silentClients = new Set<Client>();
  private readonly probePool: Pool;

  /** `config.connectionTimeoutMillis` also limits the wait for a probe's answer. */
  constructor(config: ClientConfig) {
    const query_timeout = config.connectionTimeoutMillis;
    this.probePool = new Pool({ ...config, query_timeout, max: 1, allowExitOnIdle: true });
    // The pool has already removed the idle connection that failed.
    this.probePool.on("error", () => undefined);
  }

  addClient(client: Client): void {
    this.clients.add(client);
    client.connection.stream.on("data", () => this.silentClients.delete(client));
    client.once("end", () => this.clients.delete(client));
  }

  /** Resolves after `pool` has ended. Does not keep the process alive. */
  async watchPool(pool: Pool): Promise<void> {
    while (!pool.ended) {
      if (pool.totalCount > pool.idleCount) await this.probeDatabase();
      await sleep(PROBE_INTERVAL_MS, undefined, { ref: false });
    }
    await this.probePool.end();
  }

  /** If the probe gets no answer, destroys the connections that received nothing meanwhile. */
  async probeDatabase(): Promise<void> {
    this.silentClients = new Set(this.clients);
    const startUtilization = performance.eventLoopUtilization();
    try {
      await this.probePool.query("select 1");
    } catch (cause) {
      // A refusal, such as "too many clients", is an answer.
      if (cause instanceof DatabaseError) return;
      if (performance.eventLoopUtilization(startUtilization).idle < MIN_PROBE_WAIT_MS) return;
      const error = new Error("PostgreSQL did not answer a probe query", { cause });
      for (const client of this.silentClients) client.connection.stream.destroy(error);
    }
  }
}
