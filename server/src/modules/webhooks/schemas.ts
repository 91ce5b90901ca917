import { z } from "zod";
import { deliveryEvent, deliveryStatus } from "../../db/schema/webhooks.ts";
import { idSchema, timestampSchema } from "../../http/schemas.ts";
import { pageQuerySchema } from "../responses/schemas.ts";

const MAX_URL_LENGTH = 2_000;

const deliveryEventSchema = z.enum(deliveryEvent.enumValues);
const deliveryStatusSchema = z.enum(deliveryStatus.enumValues);
const webhookEventSchema = deliveryEventSchema.exclude(["test"]).meta({ id: "WebhookEvent" });

const deliveryAttemptSchema = z
  .object({
    startedAt: timestampSchema,
    durationMs: z.int(),
    isSuccessful: z.boolean().describe("Whether the reply's status was 2xx."),
    statusCode: z.int().nullable().describe("Null when no reply arrived."),
    replyExcerpt: z.string().describe("The start of the reply's body."),
    error: z.string().nullable().describe("Why no reply arrived, such as `timeout` or `ECONNREFUSED`."),
  })
  .meta({ id: "WebhookAttempt" });

export const webhookSchema = z
  .object({
    id: idSchema,
    surveyId: idSchema,
    url: z.string(),
    events: z.array(webhookEventSchema),
    isPaused: z.boolean().describe("A paused webhook keeps its events and sends them when it is resumed."),
    createdAt: timestampSchema,
    pendingCount: z.int(),
    failedCount: z.int().describe("Deliveries that have no retry left. Test events do not count."),
    lastAttempt: deliveryAttemptSchema.nullable(),
  })
  .meta({ id: "Webhook" });

export const webhookListSchema = z.object({ items: z.array(webhookSchema) }).meta({ id: "WebhookList" });

export const webhookSecretSchema = z
  .object({ secret: z.string().describe("A Standard Webhooks symmetric secret: `whsec_`, then Base64.") })
  .meta({ id: "WebhookSecret" });

export const createdWebhookSchema = webhookSchema
  .extend(webhookSecretSchema.shape)
  .meta({ id: "CreatedWebhook" });

export const newWebhookSchema = z
  .object({
    url: z.url({ protocol: /^https?$/, error: "expected an https: URL" }).max(MAX_URL_LENGTH),
    events: z
      .array(webhookEventSchema)
      .min(1)
      .overwrite((events) => [...new Set(events)]),
  })
  .meta({ id: "NewWebhook" });

// Strict, because a misspelled optional field would otherwise succeed and change nothing.
export const webhookUpdateSchema = newWebhookSchema
  .extend({ isPaused: z.boolean() })
  .partial()
  .strict()
  .meta({ id: "WebhookUpdate" });

const deliverySummarySchema = z
  .object({
    id: idSchema.describe("Sent as `webhook-id` with every attempt."),
    event: deliveryEventSchema,
    responseId: idSchema.nullable().describe("Null for a test event."),
    status: deliveryStatusSchema,
    createdAt: timestampSchema,
    nextAttemptAt: timestampSchema.nullable().describe("Null unless `status` is `pending`."),
    attempts: z.array(deliveryAttemptSchema).describe("Oldest first."),
  })
  .meta({ id: "WebhookDeliverySummary" });

export const deliverySchema = deliverySummarySchema
  .extend({ payload: z.string().describe("The request's body, which is the same for every attempt.") })
  .meta({ id: "WebhookDelivery" });

export const deliveryPageQuerySchema = pageQuerySchema.extend({ status: deliveryStatusSchema.optional() });

export const deliveryPageSchema = z
  .object({ items: z.array(deliverySummarySchema), nextCursor: z.string().nullable() })
  .meta({ id: "WebhookDeliveryPage" });

export type WebhookEvent = z.output<typeof webhookEventSchema>;
export type DeliveryAttempt = z.output<typeof deliveryAttemptSchema>;
export type Webhook = z.output<typeof webhookSchema>;
export type WebhookSecret = z.output<typeof webhookSecretSchema>;
export type NewWebhook = z.output<typeof newWebhookSchema>;
export type WebhookUpdate = z.output<typeof webhookUpdateSchema>;
export type DeliverySummary = z.output<typeof deliverySummarySchema>;
export type Delivery = z.output<typeof deliverySchema>;
export type DeliveryPageQuery = z.output<typeof deliveryPageQuerySchema>;
export type DeliveryPage = z.output<typeof deliveryPageSchema>;
