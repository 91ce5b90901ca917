import { checkAllDrafts } from "../checks/phone-checks";
import type { Simulation, UserAction } from "../simulation";

/** Checks the drafts in what the old process committed. Launches again if a fault ends the launch. */
export async function restartApp(simulation: Simulation): Promise<void> {
  const { phone, log } = simulation;
  do {
    phone.terminateApp();
    checkAllDrafts(simulation);
    log.recordEvent("action", "launchApp");
    await phone.launchApp();
  } while (!phone.isAppRunning);
}

export async function performAction(simulation: Simulation, action: UserAction): Promise<void> {
  if (!simulation.phone.isAppRunning) await restartApp(simulation);
  await simulation.phone.runAction((services) => action(simulation, services));
}
