import { EventLog } from "./event-log";
import { FaultInjector } from "./fault-injector";
import { Scheduler } from "./scheduler";
import { SeededRandom } from "./seeded-random";

/** One seed's only sources of time and randomness. */
export interface Runtime {
  random: SeededRandom;
  scheduler: Scheduler;
  log: EventLog;
  faults: FaultInjector;
}

export function createRuntime(seed: number): Runtime {
  const random = new SeededRandom(seed);
  const scheduler = new Scheduler();
  const log = new EventLog(scheduler);
  return { random, scheduler, log, faults: new FaultInjector(random, log) };
}
