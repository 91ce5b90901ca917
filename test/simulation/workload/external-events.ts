import type { NetworkStatus } from "@/lib/device/network-monitor";
import type { Simulation } from "../simulation";
import { DEFINITION } from "./scenario";

const MAX_CLOCK_JUMP_MINUTES = 5_000_000;
const NETWORK_STATUSES: NetworkStatus[] = ["online", "online", "online", "online", "no_internet", "offline"];

export function changeNetwork({ phone, random, log }: Simulation): void {
  const status = random.drawItem(NETWORK_STATUSES);
  const isCellular = random.drawBoolean(0.4);
  log.recordEvent("action", "changeNetwork", JSON.stringify({ status, isCellular }));
  phone.network.monitor.setStatus(status);
  phone.network.monitor.setCellular(isCellular);
}

export function drawClockJump({ phone, random, faults }: Simulation): void {
  const jumpMs = random.drawLogUniform(MAX_CLOCK_JUMP_MINUTES) * 60_000;
  if (faults.drawFault("clockJumpForward", `${jumpMs} ms`)) phone.clockOffsetMs += jumpMs;
  else if (faults.drawFault("clockJumpBackward", `${jumpMs} ms`)) phone.clockOffsetMs -= jumpMs;
}

/** Edits a response whose files have all arrived, so that the phone's next edit of it conflicts. */
export async function editAsAdmin({
  scheduler,
  admin,
  surveyIds,
  random,
  model,
  log,
}: Simulation): Promise<void> {
  await scheduler.runRealIo(async () => {
    const responses = (await admin.listResponses(surveyIds.editable)).filter(({ attachments }) =>
      attachments.every(({ isReceived }) => isReceived),
    );
    if (responses.length === 0) return;
    const { id, answers } = random.drawItem(responses);
    const revision = model.createRevisionName();
    log.recordEvent("action", "editAsAdmin", `${id} ${revision}`);
    await admin.editResponse(id, { revision });
    model.recordAdminEdit(answers, { ...answers, revision });
  });
}

export async function retireVersion({ scheduler, admin, surveyIds, random, log }: Simulation): Promise<void> {
  const [surveyName, surveyId] = random.drawItem(Object.entries(surveyIds));
  log.recordEvent("action", "retireVersion", surveyName);
  await scheduler.runRealIo(async () => {
    const latestVersion = await admin.publishVersion(surveyId, DEFINITION);
    await admin.retireVersion(surveyId, latestVersion - 1);
  });
}
