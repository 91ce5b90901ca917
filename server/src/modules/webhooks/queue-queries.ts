import { and, eq, exists, isNotNull, lte, not, notExists, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { responses } from "../../db/schema/responses.ts";
import { IS_SURVEY_UNDELETED, surveys } from "../../db/schema/surveys.ts";
import { webhookDeliveries, webhooks } from "../../db/schema/webhooks.ts";
import type { DeliveryRow } from "./log-queries.ts";
import { IS_FAILED_EVENT } from "./queries.ts";
import type { DeliveryAttempt } from "./schemas.ts";

export interface DueWebhook {
  id: string;
  orgId: string;
}

export type DeliveryState = Pick<DeliveryRow, "status" | "nextAttemptAt" | "retryIndex">;

/** A deleted response's deliveries stay pending, and are due again once it is restored. */
function buildDueCondition(database: Database, now: Date): SQL | undefined {
  const deletedResponse = database
    .select({ id: responses.id })
    .from(responses)
    .where(and(eq(responses.id, webhookDeliveries.responseId), isNotNull(responses.deletedAt)));
  return and(lte(webhookDeliveries.nextAttemptAt, now), notExists(deletedResponse));
}

export function selectDueWebhooks(database: Database, now: Date): Promise<DueWebhook[]> {
  const dueDeliveries = database
    .select({ id: webhookDeliveries.id })
    .from(webhookDeliveries)
    .where(and(eq(webhookDeliveries.webhookId, webhooks.id), buildDueCondition(database, now)));
  return database
    .select({ id: webhooks.id, orgId: surveys.orgId })
    .from(webhooks)
    .innerJoin(surveys, eq(surveys.id, webhooks.surveyId))
    .where(and(not(webhooks.isPaused), IS_SURVEY_UNDELETED, exists(dueDeliveries)));
}

/** Takes the longest-due deliveries. No other process takes them before `leaseExpiresAt`. */
export function leaseDueDeliveries(
  database: Database,
  webhookId: string,
  { now, leaseExpiresAt, limit }: { now: Date; leaseExpiresAt: Date; limit: number },
): Promise<DeliveryRow[]> {
  const dueIds = database
    .select({ id: webhookDeliveries.id })
    .from(webhookDeliveries)
    .where(and(eq(webhookDeliveries.webhookId, webhookId), buildDueCondition(database, now)))
    .orderBy(webhookDeliveries.nextAttemptAt)
    .limit(limit)
    .for("no key update", { skipLocked: true });
  // An array is evaluated once, whereas a plan may evaluate `in (subquery)` repeatedly and exceed `limit`.
  return database
    .update(webhookDeliveries)
    .set({ nextAttemptAt: leaseExpiresAt })
    .where(sql`${webhookDeliveries.id} = any(array${dueIds})`)
    .returning();
}

/** Logs `attempt` and applies `state`, unless a parallel attempt has succeeded: a success is final. */
export async function recordAttempt(
  database: Database,
  deliveryId: string,
  attempt: DeliveryAttempt,
  state: Partial<DeliveryState>,
): Promise<void> {
  const { id, status, attempts } = webhookDeliveries;
  const logEntry = {
    attempts: sql`${attempts} || ${JSON.stringify(attempt)}::jsonb`,
    lastAttemptAt: new Date(attempt.startedAt),
  };
  const { rowCount } = await database
    .update(webhookDeliveries)
    .set({ ...logEntry, ...state })
    .where(and(eq(id, deliveryId), not(eq(status, "succeeded"))));
  if (rowCount === 0) await database.update(webhookDeliveries).set(logEntry).where(eq(id, deliveryId));
}

/** Restarts the retry schedule of each failed delivery. */
export async function requeueFailedDeliveries(
  database: Database,
  webhookId: string,
  now: Date,
): Promise<void> {
  await database
    .update(webhookDeliveries)
    .set({ status: "pending", nextAttemptAt: now, retryIndex: 0 })
    .where(and(eq(webhookDeliveries.webhookId, webhookId), IS_FAILED_EVENT));
}
