import { Client } from "pg";
import { expect } from "vitest";
import { PoolWatchdog } from "../src/db/pool-watchdog.ts";
import { startDatabaseProxy, type DatabaseProxy } from "./support/database-proxy.ts";
import { test as baseTest } from "./support/fixtures.ts";

const PROBE_TIMEOUT_MS = 3_000;

function blockEventLoop(durationMs: number): void {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs);
}

/** Only the watchdog's probe passes through `proxy`. `client` connects directly. */
const test = baseTest.extend<{ proxy: DatabaseProxy; watchdog: PoolWatchdog; client: Client }>({
  proxy: async ({ databaseUrl }, provide) => provide(await startDatabaseProxy(databaseUrl)),
  watchdog: ({ proxy }, provide) =>
    provide(
      new PoolWatchdog({ connectionString: proxy.databaseUrl, connectionTimeoutMillis: PROBE_TIMEOUT_MS }),
    ),
  client: async ({ databaseUrl, watchdog }, provide) => {
    const client = new Client(databaseUrl).on("error", () => undefined);
    await client.connect();
    watchdog.addClient(client);
    await provide(client);
    await client.end();
  },
});

test("destroys a connection that receives nothing while a probe times out", async ({
  proxy,
  watchdog,
  client,
}) => {
  proxy.state = "frozen";

  await watchdog.probeDatabase();

  await expect(client.query("select 1")).rejects.toThrow();
});

test("keeps a connection that is answered while a probe times out", async ({ proxy, watchdog, client }) => {
  proxy.state = "frozen";

  await Promise.all([watchdog.probeDatabase(), client.query("select 1")]);

  await expect(client.query("select 1")).resolves.toMatchObject({ rowCount: 1 });
});

test("keeps a connection when only the probe's connection is closed", async ({ proxy, watchdog, client }) => {
  proxy.state = "stopped";

  await watchdog.probeDatabase();

  await expect(client.query("select 1")).resolves.toMatchObject({ rowCount: 1 });
});

test("keeps a connection when a blocked event loop makes the probe time out", async ({
  watchdog,
  client,
}) => {
  const probe = watchdog.probeDatabase();

  blockEventLoop(PROBE_TIMEOUT_MS);
  await probe;

  await expect(client.query("select 1")).resolves.toMatchObject({ rowCount: 1 });
});
