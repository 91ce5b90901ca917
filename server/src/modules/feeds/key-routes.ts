import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import {
  createdFeedKeySchema,
  feedKeyListSchema,
  feedKeyParamsSchema,
  newFeedKeySchema,
} from "./key-schemas.ts";

export const feedKeyRoutes = [
  defineRoute({
    method: "get",
    path: "/surveys/:id/feed-keys",
    operationId: "listFeedKeys",
    summary: "List a survey's feed keys, without their secrets",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { schema: feedKeyListSchema, statuses: { 200: "The keys, oldest first" } },
    problems: ["not_found", "survey_version_unknown"],
    handle: async ({ user, params }, { feedKeyService }) => ({
      status: 200,
      body: { items: await feedKeyService.listKeys(user.orgId, params.id) },
    }),
  }),

  defineRoute({
    method: "post",
    path: "/surveys/:id/feed-keys",
    operationId: "createFeedKey",
    summary: "Create a key that reads a survey's responses and their files",
    access: "admin",
    request: z.object({ params: idParamsSchema, body: newFeedKeySchema }),
    response: { schema: createdFeedKeySchema, statuses: { 201: "The new key, with its URL" } },
    problems: ["not_found", "survey_version_unknown"],
    handle: async ({ user, params, body }, { feedKeyService }) => ({
      status: 201,
      body: await feedKeyService.createKey(user.orgId, params.id, body),
    }),
  }),

  defineRoute({
    method: "delete",
    path: "/surveys/:id/feed-keys/:keyId",
    operationId: "revokeFeedKey",
    summary: "Revoke a feed key",
    access: "admin",
    request: z.object({ params: feedKeyParamsSchema }),
    response: { statuses: { 204: "The key is revoked" } },
    problems: ["not_found", "survey_version_unknown"],
    handle: async ({ user, params }, { feedKeyService }) => {
      await feedKeyService.revokeKey(user.orgId, params.id, params.keyId);
      return { status: 204, body: undefined };
    },
  }),
];
