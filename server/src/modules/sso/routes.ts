import { z } from "zod";
import { definePublicRoute, defineRoute } from "../../http/route.ts";
import { MAX_CREDENTIALS_BYTES, sessionSchema } from "../auth/schemas.ts";
import {
  identityProviderSchema,
  ssoCodeExchangeSchema,
  ssoRequestSchema,
  ssoSettingsSchema,
  ssoStartSchema,
} from "./schemas.ts";

export const ssoRoutes = [
  definePublicRoute({
    method: "post",
    path: "/auth/sso/start",
    operationId: "startSingleSignOn",
    summary: "Start a login at the identity provider of an account's organization",
    request: z.object({ body: ssoRequestSchema }),
    maxBodyBytes: MAX_CREDENTIALS_BYTES,
    response: { schema: ssoStartSchema, statuses: { 200: "The URL to open in a browser" } },
    problems: ["sso_not_configured", "sso_provider_unavailable", "rate_limited"],
    handle: async ({ body, ipAddress }, { ssoLoginService }) => ({
      status: 200,
      body: { authorizationUrl: await ssoLoginService.startLogin(body, ipAddress) },
    }),
  }),

  definePublicRoute({
    method: "post",
    path: "/auth/sso/token",
    operationId: "exchangeSingleSignOnCode",
    summary: "Exchange a single-use code and its PKCE verifier for a token",
    request: z.object({ body: ssoCodeExchangeSchema }),
    maxBodyBytes: MAX_CREDENTIALS_BYTES,
    response: { schema: sessionSchema, statuses: { 200: "The token and its user" } },
    problems: ["invalid_sso_code"],
    handle: async ({ body }, { ssoLoginService }) => ({
      status: 200,
      body: await ssoLoginService.exchangeCode(body),
    }),
  }),

  defineRoute({
    method: "get",
    path: "/organization/sso",
    operationId: "getSingleSignOnSettings",
    summary: "Get the organization's identity provider, without its secret, and the callback URL",
    access: "admin",
    request: z.object({}),
    response: { schema: ssoSettingsSchema, statuses: { 200: "The settings" } },
    handle: async ({ user }, { ssoSettingsService }) => ({
      status: 200,
      body: await ssoSettingsService.getSettings(user),
    }),
  }),

  defineRoute({
    method: "put",
    path: "/organization/sso",
    operationId: "replaceIdentityProvider",
    summary: "Set the organization's identity provider, after reading its discovery document",
    access: "admin",
    request: z.object({ body: identityProviderSchema }),
    response: { schema: ssoSettingsSchema, statuses: { 200: "The stored settings" } },
    problems: ["sso_provider_unavailable"],
    handle: async ({ user, body }, { ssoSettingsService }) => ({
      status: 200,
      body: await ssoSettingsService.replaceProvider(user, body),
    }),
  }),

  defineRoute({
    method: "delete",
    path: "/organization/sso",
    operationId: "deleteIdentityProvider",
    summary: "Remove the organization's identity provider",
    access: "admin",
    request: z.object({}),
    response: { statuses: { 204: "The organization has no identity provider" } },
    handle: async ({ user }, { ssoSettingsService }) => {
      await ssoSettingsService.deleteProvider(user);
      return { status: 204, body: undefined };
    },
  }),
];
