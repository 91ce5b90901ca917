import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { z } from "zod";
import { queryDatabase } from "@/dev/query-database";
import { startTemporaryServer } from "@/dev/temporary-server";
import { EventTotals } from "./event-totals";
import { formatEvent, type SimulationEvent } from "./runtime/event-log";
import { FAULT_PROBABILITIES } from "./runtime/fault-injector";
import { simulateSeed } from "./simulate-seed";
import { createScenario } from "./workload/scenario";

const DEFAULT_SEED_COUNT = 36;
const LONG_RUN_SEED_COUNT = 200;
// Every seed's phone has the same address, and the server's rate limits are sized for 40 phones.
const SEEDS_PER_RATE_LIMIT_RESET = 40;
const RARE_ACTIONS = [
  "editResponse (draft)",
  "editResponse (failed)",
  "editResponse (sent)",
  "discardSubmittedEdit",
  "retryResponse",
  "keepServerResponse",
  "overwriteServerResponse",
  "resubmitAsNewResponse",
  "copyToLatestVersion",
];

const { SIMULATION_FIRST_SEED: firstSeed, SIMULATION_SEED_COUNT: seedCount } = z
  .object({
    SIMULATION_FIRST_SEED: z.coerce.number().int().default(1),
    SIMULATION_SEED_COUNT: z.coerce.number().int().positive().default(DEFAULT_SEED_COUNT),
  })
  .parse(process.env);
const seeds = Array.from({ length: seedCount }, (_, index) => firstSeed + index);
const totals = new EventTotals();
let server: Awaited<ReturnType<typeof startTemporaryServer>>;

async function runSeed(seed: number): Promise<SimulationEvent[]> {
  if (seed % SEEDS_PER_RATE_LIMIT_RESET === 0)
    await queryDatabase(server.databaseUrl, "delete from rate_limits");
  return simulateSeed(seed, await createScenario(server.baseUrl, server.admin));
}

function describeRun(seed: number, events: SimulationEvent[]): string {
  const command = `SIMULATION_FIRST_SEED=${seed} SIMULATION_SEED_COUNT=1 npm run test:simulation`;
  return [`event log of seed ${seed}`, ...events.map(formatEvent), `Reproduce with ${command}\n`].join("\n");
}

beforeAll(async () => {
  // The app logs every injected fault.
  vi.stubGlobal("console", { ...console, warn: () => undefined, info: () => undefined });
  server = await startTemporaryServer();
  return server.stopServer;
});

afterAll(() => {
  process.stdout.write(`Totals of ${seedCount} seeds from seed ${firstSeed}\n${totals.formatTotals()}\n`);
});

test.concurrent.each(seeds)("seed %i loses, duplicates and misattributes nothing", async (seed) => {
  const events = await runSeed(seed);

  totals.addEvents(events);
  const violations = events.filter(({ category }) => category === "violation").map(formatEvent);
  expect(violations, describeRun(seed, events)).toEqual([]);
});

test("a seed produces the same event log in every run", async () => {
  const [firstEvents, secondEvents] = await Promise.all([runSeed(firstSeed), runSeed(firstSeed)]);

  expect(secondEvents).toEqual(firstEvents);
});

describe.runIf(seedCount >= DEFAULT_SEED_COUNT)("across the seeds", () => {
  test.each(Object.keys(FAULT_PROBABILITIES))("the fault %s occurs", (kind) => {
    expect(totals.getCount("fault", kind)).toBeGreaterThan(0);
  });
});

describe.runIf(seedCount >= LONG_RUN_SEED_COUNT)("across the seeds of a long run", () => {
  test.each(RARE_ACTIONS)("the action %s occurs", (name) => {
    expect(totals.getCount("action", name)).toBeGreaterThan(0);
  });
});
