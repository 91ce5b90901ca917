import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { responses } from "../../db/schema/responses.ts";
import { surveys } from "../../db/schema/surveys.ts";
import { webhookDeliveries, webhooks } from "../../db/schema/webhooks.ts";
import type { WebhookEvent } from "./schemas.ts";

/** For a query that reads `surveys` with a join. */
export const WEBHOOK_IDS = sql<string[]>`array(
  select ${webhooks.id} from ${webhooks} where ${webhooks.surveyId} = ${surveys.id}
  order by ${webhooks.createdAt}, ${webhooks.id})`;

/**
 * Inserts a delivery for each row of `responseRows`, which has the columns id, survey_id and revision_id, and
 * each webhook that takes `event`. The lock skips a webhook that is being deleted, which would otherwise block
 * the statement and then fail it.
 */
export function buildEnqueueStatement(
  responseRows: SQLWrapper,
  event: WebhookEvent,
  occurredAt: Date | SQLWrapper,
): SQL {
  // For a batch of responses, PostgreSQL would run a plain join as a scan of every survey's webhooks.
  return sql`
    insert into ${webhookDeliveries} (webhook_id, event, response_id, revision_id, created_at, next_attempt_at)
    select webhook.id, ${event}, response.id, response.revision_id, ${occurredAt}, ${occurredAt}
    from (select * from ${responseRows}) as response
    cross join lateral (
      select id from ${webhooks} where survey_id = response.survey_id and ${event} = any(events)
      for key share skip locked) as webhook`;
}

/** Enqueues `event` for the response's current revision. Call it in the transaction that causes the event. */
export async function enqueueEvent(
  transaction: Database,
  responseId: string,
  event: WebhookEvent,
  occurredAt: Date,
): Promise<void> {
  const responseRows = sql`${responses} where ${responses.id} = ${responseId}`;
  await transaction.execute(buildEnqueueStatement(responseRows, event, occurredAt));
}
