import type { ResponseStatus, ResponseSummary } from "@/lib/db/repositories/response-repository";
import type { AppServices } from "@/lib/services/app-services";
import type { Simulation } from "../simulation";
import type { Member } from "./scenario";

const PAGE_SIZE = 50;

/** The signed-in account, if any, and the anonymous one once it has opened the public survey. */
async function listVisibleAccountIds({ authService, surveyRepository }: AppServices): Promise<string[]> {
  const account = await authService.restoreSession();
  const publicSurveys = await surveyRepository.listPublicSurveys();
  return [...(account ? [account.id] : []), ...publicSurveys.map(({ accountId }) => accountId)];
}

export async function listVisibleResponses(
  services: AppServices,
  status: ResponseStatus,
): Promise<ResponseSummary[]> {
  const pages = (await listVisibleAccountIds(services)).map((accountId) =>
    services.responseRepository.listSummaries({ accountId, statuses: [status] }, PAGE_SIZE),
  );
  return (await Promise.all(pages)).flat();
}

export async function signOut({ log }: Simulation, { authService }: AppServices): Promise<void> {
  if (!(await authService.restoreSession())) return;
  log.recordEvent("action", "signOut");
  await authService.signOut();
}

/** Does nothing when `member` already has a valid sign-in. */
export async function signIn(simulation: Simulation, services: AppServices, member: Member): Promise<void> {
  const { log, baseUrl } = simulation;
  const { authService, syncService } = services;
  if ((await authService.restoreSession())?.userId !== member.userId) await signOut(simulation, services);
  if (authService.getAuthenticatedAccountId()) return;
  log.recordEvent("action", "signIn", member.name);
  await authService.signIn({ kind: "selfHosted", baseUrl, name: "" }, member.credentials);
  void syncService.sendQueuedResponses();
}

/** Signs in as either member when nobody is signed in or the sign-in has expired. */
export async function renewSignIn(simulation: Simulation, services: AppServices): Promise<void> {
  if (services.authService.getAuthenticatedAccountId()) return;
  await signIn(simulation, services, simulation.random.drawItem(simulation.members));
}

export async function switchAccount(simulation: Simulation, services: AppServices): Promise<void> {
  const account = await services.authService.restoreSession();
  const otherMembers = simulation.members.filter(({ userId }) => userId !== account?.userId);
  await signIn(simulation, services, simulation.random.drawItem(otherMembers));
}

export async function requeueAllResponses({ log }: Simulation, services: AppServices): Promise<void> {
  log.recordEvent("action", "requeueAllResponses");
  for (const accountId of await listVisibleAccountIds(services))
    await services.syncService.requeueResponses({ accountId });
}

/** The user does not wait for the page, so it can arrive during a later action. */
export async function downloadSentPage(simulation: Simulation, services: AppServices): Promise<void> {
  const { phone, random, log, surveyIds } = simulation;
  const account = await services.authService.restoreSession();
  if (!account) return;
  const surveyId = random.drawItem([surveyIds.editable, surveyIds.uneditable]);
  if ((await services.surveyRepository.listSurveys(account.id, surveyId)).length === 0) return;
  log.recordEvent("action", "downloadSentPage");
  void phone.runAction(async () => void (await services.sentResponseService.downloadPage(account, surveyId)));
}

export async function clearDownloadedData({ log }: Simulation, services: AppServices): Promise<void> {
  const account = await services.authService.restoreSession();
  if (!account) return;
  log.recordEvent("action", "clearDownloadedData");
  await services.storageService.clearDownloadedData(account.id);
}

export async function toggleWifiOnly({ log }: Simulation, services: AppServices): Promise<void> {
  const isWifiOnly = !services.preferenceService.getPreferences().isWifiOnly;
  log.recordEvent("action", "toggleWifiOnly", String(isWifiOnly));
  const write = services.preferenceService.updatePreferences({ isWifiOnly });
  if (!isWifiOnly) void services.syncService.sendQueuedResponses();
  await write;
}
