import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema, idSchema } from "../../http/schemas.ts";
import { deliveryPageQuerySchema, deliveryPageSchema, deliverySchema, webhookSchema } from "./schemas.ts";

const deliveryParamsSchema = idParamsSchema.extend({ deliveryId: idSchema });

export const deliveryRoutes = [
  defineRoute({
    method: "post",
    path: "/webhooks/:id/test",
    operationId: "sendWebhookTest",
    summary: "Send a test event with sample answers",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { schema: deliverySchema, statuses: { 201: "The delivery, whether or not it succeeded" } },
    problems: ["not_found", "survey_version_unknown"],
    handle: async ({ user, params }, { webhookDeliveryService }) => ({
      status: 201,
      body: await webhookDeliveryService.sendTestEvent(user, params.id),
    }),
  }),

  defineRoute({
    method: "get",
    path: "/webhooks/:id/deliveries",
    operationId: "listWebhookDeliveries",
    summary: "List a webhook's deliveries",
    access: "admin",
    request: z.object({ params: idParamsSchema, query: deliveryPageQuerySchema }),
    response: { schema: deliveryPageSchema, statuses: { 200: "A page of deliveries, newest first" } },
    problems: ["not_found"],
    handle: async ({ user, params, query }, { webhookDeliveryService }) => ({
      status: 200,
      body: await webhookDeliveryService.listDeliveries(user.orgId, params.id, query),
    }),
  }),

  defineRoute({
    method: "get",
    path: "/webhooks/:id/deliveries/:deliveryId",
    operationId: "getWebhookDelivery",
    summary: "Get a delivery with its payload",
    access: "admin",
    request: z.object({ params: deliveryParamsSchema }),
    response: { schema: deliverySchema, statuses: { 200: "The delivery" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { webhookDeliveryService }) => ({
      status: 200,
      body: await webhookDeliveryService.getDelivery(user.orgId, params.id, params.deliveryId),
    }),
  }),

  defineRoute({
    method: "post",
    path: "/webhooks/:id/deliveries/:deliveryId/attempts",
    operationId: "resendWebhookDelivery",
    summary: "Send a delivery again, with the same id and payload",
    access: "admin",
    request: z.object({ params: deliveryParamsSchema }),
    response: { schema: deliverySchema, statuses: { 201: "The delivery, with the new attempt last" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { webhookDeliveryService }) => ({
      status: 201,
      body: await webhookDeliveryService.resendDelivery(user.orgId, params.id, params.deliveryId),
    }),
  }),

  defineRoute({
    method: "post",
    path: "/webhooks/:id/retry",
    operationId: "retryFailedWebhookDeliveries",
    summary: "Queue every failed delivery again",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { schema: webhookSchema, statuses: { 200: "The webhook, with its new counts" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { webhookService }) => ({
      status: 200,
      body: await webhookService.retryFailedDeliveries(user.orgId, params.id),
    }),
  }),
];
