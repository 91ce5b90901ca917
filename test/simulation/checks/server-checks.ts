import { isDeepStrictEqual } from "node:util";
import type { components } from "@cairnfield/api-types";
import { findResponseId } from "../phone/faulty-network";
import type { Simulation } from "../simulation";
import { listAttachmentIds, type ExpectedResponse } from "./response-model";

type ServerResponse = components["schemas"]["SurveyResponse"];

function listServerResponses({ scheduler, admin, surveyIds }: Simulation): Promise<ServerResponse[]> {
  return scheduler.runRealIo(async () => {
    const pages = await Promise.all(Object.values(surveyIds).map((id) => admin.listResponses(id)));
    return pages.flat();
  });
}

function checkOrigin({ model, log }: Simulation, { answers, userId, surveyId }: ServerResponse): void {
  const expected = model.getResponse(answers);
  if (!expected.submittedRevisions.some((revision) => isDeepStrictEqual(revision, answers)))
    log.recordViolation("unsubmittedResponse", JSON.stringify(answers));
  if (userId !== expected.userId || surveyId !== expected.surveyId)
    log.recordViolation("wrongAccount", `${expected.label} has userId ${userId} and surveyId ${surveyId}`);
}

function checkExactlyOnce({ log }: Simulation, expected: ExpectedResponse, stored: ServerResponse[]): void {
  const actual = stored.map(({ answers }) => answers).filter(({ label }) => label === expected.label);
  const possibleOutcomes = expected.possibleStates.map(({ submitted, detached }) =>
    submitted ? [...detached, submitted] : detached,
  );
  const hasRepeatedRevision = new Set(actual.map(({ revision }) => revision)).size < actual.length;
  const detail = JSON.stringify({ actual, possibleOutcomes });

  if (hasRepeatedRevision || possibleOutcomes.every((outcome) => outcome.length < actual.length))
    log.recordViolation("duplicatedResponse", detail);
  else if (!possibleOutcomes.some((outcome) => isDeepStrictEqual(new Set(outcome), new Set(actual))))
    log.recordViolation("lostResponse", detail);
}

async function checkFiles(
  simulation: Simulation,
  { id, answers, attachments }: ServerResponse,
): Promise<void> {
  const { scheduler, admin, model, log } = simulation;
  for (const attachmentId of listAttachmentIds(answers)) {
    const isReceived = attachments.some(
      (attachment) => attachment.id === attachmentId && attachment.isReceived,
    );
    const content =
      isReceived && (await scheduler.runRealIo(() => admin.downloadAttachment(id, attachmentId)));
    if (isDeepStrictEqual(content, model.contentsByAttachmentId.get(attachmentId)))
      log.recordEvent("verified", "file");
    else log.recordViolation("lostFile", `attachment ${attachmentId} of ${JSON.stringify(answers)}`);
  }
}

/** Covers every request that left the phone, including those that the server refused or never received. */
function checkTokens({ phone, log }: Simulation, stored: ServerResponse[]): void {
  const userIdsByAuthorization = new Map<string | undefined, string | null>([[undefined, null]]);
  for (const { request, outcome } of phone.network.exchanges) {
    if (
      request.url.endsWith("/auth/login") &&
      typeof outcome !== "string" &&
      outcome.body.includes('"token"')
    ) {
      const { token, user }: components["schemas"]["Session"] = JSON.parse(outcome.body);
      userIdsByAuthorization.set(`Bearer ${token}`, user.id);
    }
    const responseId = findResponseId(request);
    const isPublic = request.url.includes("/public/") || request.body.includes('"publicCode":"');
    const expectedUserId = isPublic ? null : stored.find(({ id }) => id === responseId)?.userId;
    const userId = userIdsByAuthorization.get(request.authorization);
    if (expectedUserId !== undefined && userId !== expectedUserId)
      log.recordViolation("wrongAccount", `${request.url} was sent as ${userId}, expected ${expectedUserId}`);
  }
}

/** Holds at any time: the server has nothing that was not submitted, and nothing under another account. */
export async function checkOrigins(simulation: Simulation): Promise<void> {
  for (const response of await listServerResponses(simulation)) checkOrigin(simulation, response);
}

/** Holds after recovery. */
export async function checkServerState(simulation: Simulation): Promise<void> {
  const stored = await listServerResponses(simulation);
  for (const expected of simulation.model.responses) checkExactlyOnce(simulation, expected, stored);
  for (const response of stored) {
    checkOrigin(simulation, response);
    await checkFiles(simulation, response);
    simulation.log.recordEvent("verified", response.userId ? "memberResponse" : "publicResponse");
  }
  checkTokens(simulation, stored);
}
