import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { deliveryRoutes } from "./delivery-routes.ts";
import {
  createdWebhookSchema,
  newWebhookSchema,
  webhookListSchema,
  webhookSchema,
  webhookSecretSchema,
  webhookUpdateSchema,
} from "./schemas.ts";

export const webhookRoutes = [
  defineRoute({
    method: "get",
    path: "/surveys/:id/webhooks",
    operationId: "listWebhooks",
    summary: "List a survey's webhooks",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { schema: webhookListSchema, statuses: { 200: "The webhooks, oldest first, without secrets" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { webhookService }) => ({
      status: 200,
      body: { items: await webhookService.listWebhooks(user.orgId, params.id) },
    }),
  }),

  defineRoute({
    method: "post",
    path: "/surveys/:id/webhooks",
    operationId: "createWebhook",
    summary: "Create a webhook",
    access: "admin",
    request: z.object({ params: idParamsSchema, body: newWebhookSchema }),
    response: { schema: createdWebhookSchema, statuses: { 201: "The new webhook, with its secret" } },
    problems: ["not_found"],
    handle: async ({ user, params, body }, { webhookService }) => ({
      status: 201,
      body: await webhookService.createWebhook(user.orgId, params.id, body),
    }),
  }),

  defineRoute({
    method: "patch",
    path: "/webhooks/:id",
    operationId: "updateWebhook",
    summary: "Change, pause or resume a webhook",
    access: "admin",
    request: z.object({ params: idParamsSchema, body: webhookUpdateSchema }),
    response: { schema: webhookSchema, statuses: { 200: "The updated webhook" } },
    problems: ["not_found"],
    handle: async ({ user, params, body }, { webhookService }) => ({
      status: 200,
      body: await webhookService.updateWebhook(user.orgId, params.id, body),
    }),
  }),

  defineRoute({
    method: "delete",
    path: "/webhooks/:id",
    operationId: "deleteWebhook",
    summary: "Delete a webhook with its log and its unsent events",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { statuses: { 204: "The webhook is deleted" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { webhookService }) => {
      await webhookService.deleteWebhook(user.orgId, params.id);
      return { status: 204, body: undefined };
    },
  }),

  defineRoute({
    method: "get",
    path: "/webhooks/:id/secret",
    operationId: "getWebhookSecret",
    summary: "Get a webhook's signing secret",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { schema: webhookSecretSchema, statuses: { 200: "The secret" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { webhookService }) => ({
      status: 200,
      body: await webhookService.getSecret(user.orgId, params.id),
    }),
  }),

  defineRoute({
    method: "post",
    path: "/webhooks/:id/secret",
    operationId: "rotateWebhookSecret",
    summary: "Replace a webhook's secret; the previous one also signs for 24 hours",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { schema: webhookSecretSchema, statuses: { 200: "The new secret" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { webhookService }) => ({
      status: 200,
      body: await webhookService.rotateSecret(user.orgId, params.id),
    }),
  }),

  ...deliveryRoutes,
];
