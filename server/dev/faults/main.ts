import pLimit from "p-limit";
import { CommandError, runCommand } from "../../src/cli/command.ts";
import { TeardownStack } from "./deployment.ts";
import { ScenarioRun, type ResultRow } from "./scenario-run.ts";
import { SCENARIOS, type Scenario } from "./scenarios.ts";

// Verification mostly waits, so it is not limited.
const limitLoad = pLimit(2);
const teardownStacks = new Set<TeardownStack>();

function selectScenarios(names: string[]): Scenario[] {
  const knownNames = SCENARIOS.map(({ name }) => name);
  const unknownName = names.find((name) => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new CommandError(`Unknown scenario ${unknownName}. Expected any of: ${knownNames.join(", ")}.`);
  }
  return SCENARIOS.filter(({ name }) => names.length === 0 || names.includes(name));
}

async function runScenario(scenario: Scenario): Promise<ResultRow> {
  const teardowns = new TeardownStack();
  teardownStacks.add(teardowns);
  try {
    const scenarioRun = await limitLoad(async () => {
      const startedRun = await ScenarioRun.startRun(scenario, teardowns);
      await startedRun.runFault();
      return startedRun;
    });
    const resultRow = await scenarioRun.verifyOutcome();
    console.log(`${scenario.name}: passed`);
    return { result: "passed", ...resultRow };
  } catch (error) {
    console.error(`${scenario.name}: FAILED`, error);
    process.exitCode = 1;
    return { result: "FAILED" };
  } finally {
    await teardowns.runTeardowns();
  }
}

/** PostgreSQL runs detached and a tmpfs stays mounted, so an interrupted run must still remove them. */
async function abortRuns(): Promise<never> {
  limitLoad.clearQueue();
  await Promise.allSettled([...teardownStacks].map((teardowns) => teardowns.runTeardowns()));
  process.exit(1);
}

await runCommand(async () => {
  const scenarios = selectScenarios(process.argv.slice(2));
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => void abortRuns());
  const rows = await Promise.all(
    scenarios.map(async (scenario) => [scenario.name, await runScenario(scenario)] as const),
  );
  console.table(Object.fromEntries(rows));
});
