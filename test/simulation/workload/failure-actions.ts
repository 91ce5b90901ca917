import type { Answers } from "@cairnfield/form-engine";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";
import type { AppServices } from "@/lib/services/app-services";
import { classifyFailure, type FailureCategory } from "@/lib/services/failure-category";
import type { Simulation } from "../simulation";
import { listVisibleResponses } from "./account-actions";

type FailureAction = (
  simulation: Simulation,
  services: AppServices,
  failed: ResponseSummary,
) => Promise<void>;

/** The revision that a 409 says the server holds. Also checks that the 409 had a cause. */
async function readConflictingAnswers(
  { scheduler, admin, model, log }: Simulation,
  { device }: AppServices,
  failed: ResponseSummary,
): Promise<Answers> {
  const serverResponses = await scheduler.runRealIo(() => admin.listResponses(failed.surveyId));
  // The device's timer never fires if the process has ended meanwhile, which ends this action too.
  await new Promise<void>((resolve) => device.clock.startTimer(resolve, 0));
  const answers = serverResponses.find(({ id }) => id === (failed.remoteId ?? failed.id))?.answers;
  if (!answers) throw new Error(`response ${failed.id} got status 409 but is not on the server`);

  const { label, isEditedByAdmin, submittedRevisions } = model.getResponse(answers);
  const hasCause =
    classifyFailure(failed) === "revisionConflict" ? isEditedByAdmin : submittedRevisions.length > 1;
  if (!hasCause) log.recordViolation("falseConflict", label);
  return answers;
}

async function readLocalAnswers(
  { responseRepository }: AppServices,
  { id }: ResponseSummary,
): Promise<Answers> {
  const stored = await responseRepository.findResponseById(id);
  if (!stored) throw new Error(`response ${id} is not stored`);
  return stored.draftAnswers;
}

const retryResponse: FailureAction = (_simulation, { syncService }, { id, accountId }) =>
  syncService.requeueResponses({ accountId, responseId: id });

const keepServerResponse: FailureAction = async (simulation, services, failed) => {
  const answers = await readConflictingAnswers(simulation, services, failed);
  const write = services.refusalService.keepServerResponse(failed.id);
  await simulation.model.trackWrite(answers, write, () => ({ submitted: answers }));
};

const overwriteServerResponse: FailureAction = async (simulation, services, failed) => {
  await readConflictingAnswers(simulation, services, failed);
  const answers = await readLocalAnswers(services, failed);
  const write = services.refusalService.overwriteServerResponse(failed.id);
  await simulation.model.trackWrite(answers, write, () => ({ submitted: answers }));
};

const resubmitAsNewResponse: FailureAction = async (simulation, services, failed) => {
  const answers = await readConflictingAnswers(simulation, services, failed);
  const write = services.refusalService.resubmitAsNewResponse(failed.id);
  await simulation.model.trackWrite(answers, write, ({ detached }) => ({ detached: [...detached, answers] }));
};

const copyToLatestVersion: FailureAction = async ({ model }, services, failed) => {
  const answers = await readLocalAnswers(services, failed);
  const write = services.refusalService.copyToLatestVersion(failed.id);
  await model.trackWrite(answers, write, ({ submitted }) => ({
    draft: submitted,
    submitted: undefined,
  }));
};

/** What the Failed list offers besides Edit. The workload gives no cause for `idUnusable`. */
const ACTIONS_BY_CATEGORY: Record<FailureCategory, FailureAction[]> = {
  versionRetired: [copyToLatestVersion],
  revisionConflict: [keepServerResponse, overwriteServerResponse],
  alreadyReceived: [keepServerResponse, resubmitAsNewResponse],
  idUnusable: [],
  other: [retryResponse],
};

async function resolveFailure(
  simulation: Simulation,
  services: AppServices,
  failed: ResponseSummary,
): Promise<void> {
  const runAction = simulation.random.drawItem(ACTIONS_BY_CATEGORY[classifyFailure(failed)]);
  simulation.log.recordEvent("action", runAction.name, `${failed.id} ${JSON.stringify(failed.failure)}`);
  await runAction(simulation, services, failed);
}

export async function resolveRandomFailure(simulation: Simulation, services: AppServices): Promise<void> {
  const responses = await listVisibleResponses(services, "failed");
  if (responses.length > 0) await resolveFailure(simulation, services, simulation.random.drawItem(responses));
}

export async function resolveAllFailures(simulation: Simulation, services: AppServices): Promise<void> {
  for (const failed of await listVisibleResponses(services, "failed"))
    await resolveFailure(simulation, services, failed);
}
