import { and, desc, eq, getTableColumns, inArray, isNotNull, ne, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { IS_SURVEY_UNDELETED, surveys } from "../../db/schema/surveys.ts";
import { webhookDeliveries, webhooks } from "../../db/schema/webhooks.ts";
import type { DeliveryAttempt, Webhook } from "./schemas.ts";

/** Holds the secrets, so no route returns it. */
export type WebhookRow = typeof webhooks.$inferSelect;

/** A test event is never retried, so its failure leaves nothing to act on. */
export const IS_FAILED_EVENT = and(
  eq(webhookDeliveries.status, "failed"),
  ne(webhookDeliveries.event, "test"),
);

async function selectWebhooks(database: Database, condition: SQL): Promise<Webhook[]> {
  const isOfWebhook = eq(webhookDeliveries.webhookId, webhooks.id);
  const lastDelivery = database
    .select({ attempt: sql<DeliveryAttempt | null>`${webhookDeliveries.attempts} -> -1`.as("attempt") })
    .from(webhookDeliveries)
    .where(and(isOfWebhook, isNotNull(webhookDeliveries.lastAttemptAt)))
    .orderBy(desc(webhookDeliveries.lastAttemptAt))
    .limit(1)
    .as("last_delivery");
  const rows = await database
    .select({
      id: webhooks.id,
      surveyId: webhooks.surveyId,
      url: webhooks.url,
      events: webhooks.events,
      isPaused: webhooks.isPaused,
      createdAt: webhooks.createdAt,
      pendingCount: database.$count(
        webhookDeliveries,
        and(isOfWebhook, isNotNull(webhookDeliveries.nextAttemptAt)),
      ),
      failedCount: database.$count(webhookDeliveries, and(isOfWebhook, IS_FAILED_EVENT)),
      lastAttempt: lastDelivery.attempt,
    })
    .from(webhooks)
    .leftJoinLateral(lastDelivery, sql`true`)
    .where(condition)
    .orderBy(webhooks.createdAt, webhooks.id);
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export function selectSurveyWebhooks(database: Database, surveyId: string): Promise<Webhook[]> {
  return selectWebhooks(database, eq(webhooks.surveyId, surveyId));
}

/** Leaves out the webhooks of deleted surveys. */
export function selectOrganizationWebhooks(database: Database, orgId: string): Promise<Webhook[]> {
  const surveyIds = database
    .select({ id: surveys.id })
    .from(surveys)
    .where(and(eq(surveys.orgId, orgId), IS_SURVEY_UNDELETED));
  return selectWebhooks(database, inArray(webhooks.surveyId, surveyIds));
}

/** Searches every organization. The caller checks access. */
export async function findWebhook(database: Database, webhookId: string): Promise<Webhook | undefined> {
  const [webhook] = await selectWebhooks(database, eq(webhooks.id, webhookId));
  return webhook;
}

export async function findWebhookRow(
  database: Database,
  orgId: string,
  webhookId: string,
): Promise<WebhookRow | undefined> {
  const [webhook] = await database
    .select(getTableColumns(webhooks))
    .from(webhooks)
    .innerJoin(surveys, eq(surveys.id, webhooks.surveyId))
    .where(and(eq(webhooks.id, webhookId), eq(surveys.orgId, orgId), IS_SURVEY_UNDELETED));
  return webhook;
}

export function countWebhooks(database: Database, surveyId: string): Promise<number> {
  return database.$count(webhooks, eq(webhooks.surveyId, surveyId));
}

export async function insertWebhook(
  database: Database,
  webhook: typeof webhooks.$inferInsert,
): Promise<void> {
  await database.insert(webhooks).values(webhook);
}

export async function updateWebhook(
  database: Database,
  webhookId: string,
  changes: Partial<WebhookRow>,
): Promise<void> {
  // Drizzle refuses an empty update.
  if (Object.keys(changes).length === 0) return;
  await database.update(webhooks).set(changes).where(eq(webhooks.id, webhookId));
}

export async function deleteWebhook(database: Database, webhookId: string): Promise<void> {
  await database.delete(webhooks).where(eq(webhooks.id, webhookId));
}
