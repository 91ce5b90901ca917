import { inspect } from "node:util";
import { checkCleanup } from "./checks/phone-checks";
import { ResponseModel } from "./checks/response-model";
import { checkServerState } from "./checks/server-checks";
import { SimulatedPhone } from "./phone/simulated-phone";
import type { SimulationEvent } from "./runtime/event-log";
import { createRuntime } from "./runtime/runtime";
import type { Simulation } from "./simulation";
import { recoverFromFaults } from "./workload/recovery";
import type { Scenario } from "./workload/scenario";
import { runWorkload } from "./workload/run-workload";

const VIRTUAL_TIMEOUT_MS = 86_400_000;

async function runPhases(simulation: Simulation): Promise<void> {
  await runWorkload(simulation);
  await recoverFromFaults(simulation);
  checkCleanup(simulation);
  await checkServerState(simulation);
}

/** Resolves to the seed's event log, in which each failed check is a `violation` event. */
export async function simulateSeed(seed: number, scenario: Scenario): Promise<SimulationEvent[]> {
  const runtime = createRuntime(seed);
  const phone = new SimulatedPhone(runtime);
  const phases = runPhases({ ...runtime, ...scenario, phone, model: new ResponseModel() });
  await runtime.scheduler
    .runUntilSettled(phases, VIRTUAL_TIMEOUT_MS)
    .catch((error: unknown) => runtime.log.recordViolation("unexpectedError", inspect(error)));
  phone.storage.database.close();
  return runtime.log.events;
}
