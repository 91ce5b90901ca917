import { randomUUID } from "node:crypto";
import type { components } from "@cairnfield/api-types";
import type { Answers } from "@cairnfield/form-engine";
import type { AdminClient } from "@/dev/admin-client";

/** Submits a new response to version 1 as the user of `client`, and resolves to its id. */
export async function submitAnswers(
  client: AdminClient,
  surveyId: string,
  answers: Answers,
  attachments: components["schemas"]["AttachmentDeclaration"][] = [],
): Promise<string> {
  const id = randomUUID();
  const now = new Date().toISOString();
  await client.submitResponse(surveyId, {
    id,
    revisionId: randomUUID(),
    surveyVersion: 1,
    answers,
    attachments,
    createdAt: now,
    submittedAt: now,
  });
  return id;
}
