import { and, desc, eq, getTableColumns, isNull, lte, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { webhookDeliveries } from "../../db/schema/webhooks.ts";
import type { DeliveryPageQuery } from "./schemas.ts";

export type DeliveryRow = typeof webhookDeliveries.$inferSelect;

export type DeliverySummaryRow = Pick<
  DeliveryRow,
  "id" | "event" | "responseId" | "status" | "createdAt" | "nextAttemptAt" | "attempts"
>;

/** Newest first. Reads one row more than `limit`, which tells whether another page follows. */
export function selectDeliverySummaries(
  database: Database,
  webhookId: string,
  { status, cursor, limit }: DeliveryPageQuery,
): Promise<DeliverySummaryRow[]> {
  const { id, event, responseId, createdAt, nextAttemptAt, attempts } = getTableColumns(webhookDeliveries);
  return database
    .select({ id, event, responseId, status: webhookDeliveries.status, createdAt, nextAttemptAt, attempts })
    .from(webhookDeliveries)
    .where(
      and(
        eq(webhookDeliveries.webhookId, webhookId),
        status && eq(webhookDeliveries.status, status),
        cursor && sql`(${createdAt}, ${id}) < (${cursor.receivedAt}, ${cursor.id})`,
      ),
    )
    .orderBy(desc(createdAt), desc(id))
    .limit(limit + 1);
}

/** Searches every organization. The caller checks access. */
export async function findDelivery(database: Database, deliveryId: string): Promise<DeliveryRow | undefined> {
  const [delivery] = await database
    .select()
    .from(webhookDeliveries)
    .where(eq(webhookDeliveries.id, deliveryId));
  return delivery;
}

export async function insertDelivery(
  database: Database,
  delivery: typeof webhookDeliveries.$inferInsert,
): Promise<void> {
  await database.insert(webhookDeliveries).values(delivery);
}

/** Keeps a payload that is already stored, and returns the stored one: undefined if the delivery is deleted. */
export async function storePayload(
  database: Database,
  deliveryId: string,
  payload: string,
): Promise<string | undefined> {
  const [delivery] = await database
    .update(webhookDeliveries)
    .set({ payload: sql`coalesce(${webhookDeliveries.payload}, ${payload})` })
    .where(eq(webhookDeliveries.id, deliveryId))
    .returning({ payload: webhookDeliveries.payload });
  return delivery?.payload ?? undefined;
}

export async function deleteFinishedDeliveries(database: Database, cutoff: Date): Promise<void> {
  const lastActivityAt = sql`coalesce(${webhookDeliveries.lastAttemptAt}, ${webhookDeliveries.createdAt})`;
  await database
    .delete(webhookDeliveries)
    .where(and(isNull(webhookDeliveries.nextAttemptAt), lte(lastActivityAt, cutoff)));
}
