import type { Simulation, UserAction } from "../simulation";
import {
  clearDownloadedData,
  downloadSentPage,
  renewSignIn,
  requeueAllResponses,
  signOut,
  switchAccount,
  toggleWifiOnly,
} from "./account-actions";
import { changeNetwork, drawClockJump, editAsAdmin, retireVersion } from "./external-events";
import { resolveRandomFailure } from "./failure-actions";
import { collectResponse, createEditAction, downloadSurveys } from "./form-actions";
import { performAction } from "./perform-action";

const STEP_COUNT = 40;
const MAX_IDLE_DURATION_MS = 100_000;
const MAX_ENVIRONMENT_INTERVAL_MS = 200_000;

const ACTION_WEIGHTS: [UserAction, number][] = [
  [collectResponse, 9],
  [createEditAction("draft"), 3],
  [createEditAction("failed"), 9],
  [createEditAction("sent"), 8],
  [resolveRandomFailure, 4],
  [requeueAllResponses, 1],
  [downloadSentPage, 2],
  [clearDownloadedData, 1],
  [toggleWifiOnly, 1],
  [renewSignIn, 6],
  [switchAccount, 1],
  [signOut, 1],
];
const WEIGHTED_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) => Array<UserAction>(weight).fill(action));

/** Changes the network and the clock on a timer, so also during an action, until `signal` aborts. */
async function varyEnvironment(simulation: Simulation, signal: AbortSignal): Promise<void> {
  const { scheduler, random } = simulation;
  while (!signal.aborted) {
    changeNetwork(simulation);
    drawClockJump(simulation);
    await scheduler.waitForDuration(Math.ceil(random.drawFraction() * MAX_ENVIRONMENT_INTERVAL_MS));
  }
}

/** The user and the admin act at random while faults occur. */
export async function runWorkload(simulation: Simulation): Promise<void> {
  const { scheduler, random, faults } = simulation;
  await performAction(simulation, renewSignIn);
  await performAction(simulation, downloadSurveys);

  const environmentController = new AbortController();
  faults.startFaults();
  void varyEnvironment(simulation, environmentController.signal);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await performAction(simulation, random.drawItem(WEIGHTED_ACTIONS));
    if (random.drawBoolean(0.08)) await editAsAdmin(simulation);
    if (random.drawBoolean(0.01)) await retireVersion(simulation);
    await scheduler.waitForDuration(random.drawLogUniform(MAX_IDLE_DURATION_MS));
  }
  environmentController.abort();
  faults.stopFaults();
}
