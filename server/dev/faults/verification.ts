import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import type { ApiClient } from "../../bench/api-client.ts";
import { runWithConnection } from "../../src/db/database.ts";
import { waitUntil } from "./commands.ts";
import type { Deployment } from "./deployment.ts";
import type { PhoneFleet } from "./phone-fleet.ts";

function selectLines({ cluster }: Deployment, query: ReturnType<typeof sql>): Promise<string[]> {
  return runWithConnection(cluster.databaseUrl, async (database) => {
    const { rows } = await database.execute<{ line: string }>(query);
    return rows.map(({ line }) => line);
  });
}

/** Compares the lists in any order. `expectedItems` has no repeats. */
function assertSameItems(actualItems: string[], expectedItems: string[]): void {
  const missingItems = expectedItems.filter((item) => !actualItems.includes(item));
  assert(missingItems.length === 0, `${missingItems.length} items are missing, such as ${missingItems[0]}`);
  assert.equal(actualItems.length, expectedItems.length, "there are unexpected or repeated items");
}

/** The stored revisions are exactly the acknowledged ones, and an edit is its response's current revision. */
export async function verifyRevisions(
  deployment: Deployment,
  surveyId: string,
  { revisions }: PhoneFleet,
): Promise<void> {
  const editedIds = new Set(revisions.filter(({ isEdit }) => isEdit).map(({ responseId }) => responseId));
  const expectedLines = revisions.map(({ responseId, revisionId, remark, isEdit }) => {
    const state = isEdit || !editedIds.has(responseId) ? "current" : "replaced";
    return `${responseId} ${revisionId} ${remark} ${state}`;
  });
  const query = sql`
    select concat_ws(' ', id, revision_id, answers ->> 'remark', 'current') as line from responses
    where survey_id = ${surveyId} and completed_at is not null
    union all
    select concat_ws(' ', response_id, revision_id, answers ->> 'remark', 'replaced') from response_revisions`;
  assertSameItems(await selectLines(deployment, query), expectedLines);
}

/** The database and the store hold exactly the acknowledged files, and each downloads with its hash. */
export async function verifyFiles(
  deployment: Deployment,
  surveyId: string,
  { files }: PhoneFleet,
  admin: ApiClient,
): Promise<void> {
  const expectedIds = files.map(({ attachmentId }) => attachmentId);
  const query = sql`select attachment_id::text as line from attachment_files`;
  assertSameItems(await selectLines(deployment, query), expectedIds);

  const surveyDirectory = join(deployment.mediaDirectory, surveyId);
  const entries = await readdir(surveyDirectory, { recursive: true, withFileTypes: true });
  const fileNames = entries.filter((entry) => entry.isFile()).map(({ name }) => name);
  assertSameItems(fileNames, expectedIds);

  for (const { responseId, attachmentId, sha256 } of files) {
    const content = await admin.getFile(`/responses/${responseId}/attachments/${attachmentId}`);
    assert.equal(hash("sha256", content), sha256, `attachment ${attachmentId} has other bytes`);
  }
}

/** Each acknowledged revision is one event. Delivery is at least once, so a repeat with the same id is allowed. */
export async function verifyWebhookEvents(
  { receiver }: Deployment,
  { revisions }: PhoneFleet,
): Promise<void> {
  const expectedEvents = revisions.map(
    ({ responseId, isEdit }) => `response.${isEdit ? "edit" : "add"} ${responseId}`,
  );
  await waitUntil("every webhook event arrives", () => receiver.eventsById.size >= expectedEvents.length);
  assertSameItems([...receiver.eventsById.values()], expectedEvents);
}
