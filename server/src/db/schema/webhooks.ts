import { sql } from "drizzle-orm";
import { boolean, index, integer, jsonb, pgEnum, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import type { DeliveryAttempt, WebhookEvent } from "../../modules/webhooks/schemas.ts";
import { TIMESTAMP_OPTIONS } from "./columns.ts";
import { responses } from "./responses.ts";
import { surveys } from "./surveys.ts";

export const deliveryEvent = pgEnum("webhook_delivery_event", ["add", "edit", "test"]);
export const deliveryStatus = pgEnum("webhook_delivery_status", ["pending", "succeeded", "failed"]);

export const webhooks = pgTable(
  "webhooks",
  {
    id: uuid().primaryKey(),
    surveyId: uuid()
      .notNull()
      .references(() => surveys.id, { onDelete: "cascade" }),
    url: text().notNull(),
    events: deliveryEvent().array().$type<WebhookEvent[]>().notNull(),
    isPaused: boolean().notNull().default(false),
    /** Not hashed, because signing needs it. */
    secret: text().notNull(),
    previousSecret: text(),
    previousSecretExpiresAt: timestamp(TIMESTAMP_OPTIONS),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [index().on(table.surveyId)],
);

/** One row for each event and webhook: both the queue and the log. `id` is the `webhook-id` header. */
export const webhookDeliveries = pgTable(
  "webhook_deliveries",
  {
    id: uuid().primaryKey().defaultRandom(),
    webhookId: uuid()
      .notNull()
      .references(() => webhooks.id, { onDelete: "cascade" }),
    event: deliveryEvent().notNull(),
    /** Null for a test event, as is `revisionId`. */
    responseId: uuid().references(() => responses.id, { onDelete: "cascade" }),
    revisionId: uuid(),
    /** The request's body. Null until first needed, so that a submission does not pay for it. */
    payload: text(),
    status: deliveryStatus().notNull().default("pending"),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    /** Null unless `status` is pending. During an attempt, when its lease expires. */
    nextAttemptAt: timestamp(TIMESTAMP_OPTIONS),
    /** The index into the retry schedule. A redelivery does not change it. */
    retryIndex: integer().notNull().default(0),
    attempts: jsonb().$type<DeliveryAttempt[]>().notNull().default([]),
    lastAttemptAt: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [
    index().on(table.webhookId, table.createdAt, table.id),
    index().on(table.responseId),
    index()
      .on(table.webhookId, table.nextAttemptAt)
      .where(sql`next_attempt_at is not null`),
    index()
      .on(table.webhookId, table.lastAttemptAt)
      .where(sql`last_attempt_at is not null`),
    index("webhook_deliveries_failed_index")
      .on(table.webhookId, table.createdAt, table.id)
      .where(sql`status = 'failed'`),
  ],
);
