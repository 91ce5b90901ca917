import type { ResponseStatus } from "@/lib/db/repositories/response-repository";
import type { SurveyKey } from "@/lib/db/repositories/survey-repository";
import type { AppServices } from "@/lib/services/app-services";
import { checkDraft } from "../checks/phone-checks";
import { listAttachmentIds } from "../checks/response-model";
import type { Simulation, UserAction } from "../simulation";
import { listVisibleResponses } from "./account-actions";
import { OpenForm } from "./open-form";

const MAX_TYPING_DURATION_MS = 60_000;

async function openMemberSurvey(
  { surveyRepository, surveyService }: AppServices,
  key: SurveyKey,
): Promise<SurveyKey> {
  const [survey] = await surveyRepository.listSurveys(key.accountId, key.surveyId);
  if (!survey) await surveyService.refreshSurveyList(key.accountId);
  if (!survey?.downloadedVersion) await surveyService.downloadSurvey(key.accountId, key.surveyId);
  return key;
}

export async function downloadSurveys(
  { surveyIds, baseUrl, publicCode }: Simulation,
  services: AppServices,
): Promise<void> {
  const accountId = services.authService.getAuthenticatedAccountId();
  if (!accountId) throw new Error("no account is signed in");
  await openMemberSurvey(services, { accountId, surveyId: surveyIds.editable });
  await openMemberSurvey(services, { accountId, surveyId: surveyIds.uneditable });
  await services.publicSurveyService.openSurvey(baseUrl, publicCode);
}

/** Makes changes, with autosaves between them, and ends with Submit or Save draft. */
async function fillForm({ random }: Simulation, { device }: AppServices, form: OpenForm): Promise<void> {
  try {
    await form.changeAnswers();
    await new Promise<void>((resolve) =>
      device.clock.startTimer(resolve, random.drawLogUniform(MAX_TYPING_DURATION_MS)),
    );
    while (random.drawBoolean(0.4)) {
      await form.saveDraft();
      if (random.drawBoolean()) await form.changeAnswers();
    }
    await (random.drawBoolean(0.8) ? form.submitResponse() : form.saveDraft());
  } finally {
    await form.closeForm();
  }
}

export async function collectResponse(simulation: Simulation, services: AppServices): Promise<void> {
  const { random, model, surveyIds, baseUrl, publicCode } = simulation;
  const surveyId = random.drawItem([surveyIds.editable, ...Object.values(surveyIds)]);
  const author = surveyId === surveyIds.public ? undefined : await services.authService.restoreSession();
  const surveyKey = author
    ? await openMemberSurvey(services, { accountId: author.id, surveyId })
    : await services.publicSurveyService.openSurvey(baseUrl, publicCode);

  const form = new OpenForm(simulation, services, await services.responseLoader.startResponse(surveyKey));
  form.enterAnswer("label", model.addResponse(surveyKey.surveyId, author?.userId ?? null));
  await fillForm(simulation, services, form);
}

async function editResponse(
  simulation: Simulation,
  services: AppServices,
  status: ResponseStatus,
): Promise<void> {
  const { random, model, log, surveyIds } = simulation;
  const responses = (await listVisibleResponses(services, status)).filter(
    ({ surveyId }) => status !== "sent" || surveyId === surveyIds.editable,
  );
  if (responses.length === 0) return;
  const { id, accountId } = random.drawItem(responses);

  services.syncService.suspendResponse(id);
  try {
    const opened = await services.responseLoader.openForEditing(accountId, id);
    if (!opened) return;
    log.recordEvent("action", `editResponse (${status})`, id);
    const form = new OpenForm(simulation, services, opened);
    const { identity, lastSubmission } = opened.response;
    const isNewWorkingCopy = identity.id !== id;
    if (isNewWorkingCopy)
      listAttachmentIds(form.answers).forEach((fileId) => model.sentAttachmentIds.add(fileId));
    if (opened.isStoredDraft) checkDraft(simulation, model.getResponse(form.answers));

    // After a submitted new response is discarded, the server's state is unspecified.
    const isDiscardable = lastSubmission === null || identity.remoteId !== null;
    if (isDiscardable && random.drawBoolean(0.2)) await form.discardResponse();
    else await fillForm(simulation, services, form);
  } finally {
    services.syncService.resumeResponse(id);
  }
}

export function createEditAction(status: ResponseStatus): UserAction {
  return (simulation, services) => editResponse(simulation, services, status);
}

export async function submitAllDrafts(simulation: Simulation, services: AppServices): Promise<void> {
  for (const { id, accountId } of await listVisibleResponses(services, "draft")) {
    const opened = await services.responseLoader.openForEditing(accountId, id);
    if (!opened) throw new Error(`draft ${id} is not editable`);
    const form = new OpenForm(simulation, services, opened);
    checkDraft(simulation, simulation.model.getResponse(form.answers));
    simulation.log.recordEvent("verified", "draft");
    await form.submitResponse();
  }
}
