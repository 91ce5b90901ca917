import { isDeepStrictEqual } from "node:util";
import type { Answers } from "@cairnfield/form-engine";
import { z } from "zod";
import type { Simulation } from "../simulation";
import { listAttachmentIds, type ExpectedResponse } from "./response-model";

/** Reads SQLite directly, so that a defect in a repository cannot mask a violation. */
function selectColumn({ phone }: Simulation, sql: string, ...parameters: string[]): string[] {
  const rows = phone.storage.database.prepare(sql).raw().all(parameters);
  return z.array(z.string()).parse(rows.flat());
}

function checkDraftFile(simulation: Simulation, attachmentId: string, label: string): void {
  const { phone, model, log } = simulation;
  const [fileName = ""] = selectColumn(
    simulation,
    `select file_name from attachments join responses on responses.id = response_id
     where status = 'draft' and attachments.id = ?`,
    attachmentId,
  );
  const content = phone.storage.storedFiles.get(fileName);
  if (!isDeepStrictEqual(content, model.contentsByAttachmentId.get(attachmentId)))
    log.recordViolation("lostFile", `attachment ${attachmentId} of the draft of ${label}`);
}

/** Checks that the stored draft, or its absence, is a possible state, and rules out the other states. */
export function checkDraft(simulation: Simulation, response: ExpectedResponse): void {
  const { model, log } = simulation;
  const drafts = selectColumn(
    simulation,
    "select draft_answers from responses where status = 'draft' and draft_answers ->> 'label' = ?",
    response.label,
  ).map((json): Answers => JSON.parse(json));

  const matchingStates = response.possibleStates.filter(({ draft }) =>
    isDeepStrictEqual(drafts, draft ? [draft] : []),
  );
  if (matchingStates.length > 0) response.possibleStates = matchingStates;
  else log.recordViolation("wrongDraft", JSON.stringify({ drafts, expected: response.possibleStates }));

  for (const attachmentId of drafts.flatMap(listAttachmentIds)) {
    if (!model.sentAttachmentIds.has(attachmentId)) checkDraftFile(simulation, attachmentId, response.label);
  }
}

export function checkAllDrafts(simulation: Simulation): void {
  for (const response of simulation.model.responses) checkDraft(simulation, response);
}

/** Every response that is queued or has a scheduled retry must be sent with no user action. */
export function checkAutomaticSending(simulation: Simulation, authenticatedAccountId = ""): void {
  const labels = selectColumn(
    simulation,
    `select draft_answers ->> 'label' from responses join accounts on accounts.id = account_id
     where (role = 'anonymous' or account_id = ?)
       and (status in ('outbox', 'sending') or next_attempt_at is not null)`,
    authenticatedAccountId,
  );
  for (const label of labels) simulation.log.recordViolation("stuckResponse", `${label} was not retried`);
}

export function listUnsentResponses(simulation: Simulation): string[] {
  return selectColumn(
    simulation,
    "select json_array(draft_answers ->> 'label', status, json(failure)) from responses where status != 'sent'",
  );
}

export function checkCleanup(simulation: Simulation): void {
  const { phone, log } = simulation;
  const publicLabels = selectColumn(
    simulation,
    "select draft_answers ->> 'label' from responses where status = 'sent' and survey_id = ?",
    simulation.surveyIds.public,
  );
  for (const label of publicLabels) log.recordViolation("retainedPublicResponse", label);

  const usedFileNames = selectColumn(
    simulation,
    "select file_name from attachments join responses on responses.id = response_id where instr(draft_answers, attachments.id)",
  );
  for (const fileName of phone.storage.storedFiles.keys()) {
    if (!usedFileNames.includes(fileName)) log.recordViolation("orphanedFile", fileName);
  }
}
