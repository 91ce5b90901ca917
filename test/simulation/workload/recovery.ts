import { checkAllDrafts, checkAutomaticSending, listUnsentResponses } from "../checks/phone-checks";
import { checkOrigins } from "../checks/server-checks";
import type { Simulation } from "../simulation";
import { requeueAllResponses, signIn } from "./account-actions";
import { resolveAllFailures } from "./failure-actions";
import { submitAllDrafts } from "./form-actions";
import { performAction, restartApp } from "./perform-action";

/** Longer than any late request and any sequence of timeouts and retry delays. */
const IDLE_DURATION_MS = 3_600_000;

/** A draft can get a 409, and resolving a 409 can make a draft. */
const RECOVERY_ACTIONS = [requeueAllResponses, submitAllDrafts, resolveAllFailures, submitAllDrafts];

async function sendRemainingWork(simulation: Simulation): Promise<void> {
  const { phone, scheduler } = simulation;
  for (const member of simulation.members) {
    await phone.runAction((services) => signIn(simulation, services, member));
    for (const action of RECOVERY_ACTIONS) {
      await performAction(simulation, action);
      await scheduler.waitForDuration(IDLE_DURATION_MS);
    }
  }
}

/** With no more faults, the user does only what the app offers. A restart comes last, so it repairs nothing. */
export async function recoverFromFaults(simulation: Simulation): Promise<void> {
  const { phone, scheduler, log } = simulation;
  log.recordEvent("action", "startRecovery");
  phone.network.monitor.setStatus("online");
  phone.network.monitor.setCellular(false);
  if (!phone.isAppRunning) await restartApp(simulation);
  await scheduler.waitForDuration(IDLE_DURATION_MS);

  // The checks share the app's connection, on which a failed ROLLBACK can leave uncommitted rows.
  phone.storage.discardOpenTransaction();
  await phone.runAction(async ({ authService }) =>
    checkAutomaticSending(simulation, authService.getAuthenticatedAccountId()),
  );
  checkAllDrafts(simulation);
  await checkOrigins(simulation);

  await sendRemainingWork(simulation);
  // "Send as new" gets a second 409 when the response's version has been retired.
  if (listUnsentResponses(simulation).length > 0) await sendRemainingWork(simulation);
  for (const response of listUnsentResponses(simulation)) log.recordViolation("stuckResponse", response);

  await restartApp(simulation);
  await scheduler.waitForDuration(IDLE_DURATION_MS);
}
