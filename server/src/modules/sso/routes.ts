import { z } from "zod";
import { definePageRoute } from "../../http/page-route.ts";
import { definePublicRoute, defineRoute } from "../../http/route.ts";
import { defineSessionRoute } from "../../http/session-route.ts";
import { createNoticePage } from "../../pages/notice-page.ts";
import { MAX_CREDENTIALS_BYTES, sessionSchema, websiteSessionSchema } from "../auth/schemas.ts";
import {
  callbackParamsSchema,
  callbackQuerySchema,
  identityProviderSchema,
  SSO_CALLBACK_PATH_PREFIX,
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

  definePageRoute({
    path: `${SSO_CALLBACK_PATH_PREFIX}:orgId`,
    operationId: "handleSingleSignOnCallback",
    summary: "Receive the identity provider's result and return the browser to the app",
    request: z.object({ params: callbackParamsSchema, query: callbackQuerySchema }),
    statuses: {
      302: "To `redirectUri`, with `code`, or with `error`: access_denied, unknown_account or provider_error",
      400: "`state` is unknown, used, expired or another organization's",
    },
    handle: async ({ params, query }, { ssoLoginService }) => {
      const redirectUrl = await ssoLoginService.handleCallback(params.orgId, query);
      return redirectUrl
        ? { status: 302, redirectUrl }
        : { status: 400, page: createNoticePage("ssoExpired") };
    },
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

  defineSessionRoute({
    method: "post",
    path: "/auth/session/sso",
    operationId: "createWebsiteSessionFromSingleSignOn",
    summary: "Exchange a single-use code and its PKCE verifier for a session cookie",
    request: z.object({ body: ssoCodeExchangeSchema }),
    maxBodyBytes: MAX_CREDENTIALS_BYTES,
    response: { schema: websiteSessionSchema, statuses: { 200: "The cookie is set" } },
    problems: ["invalid_sso_code"],
    handle: async ({ body }, { ssoLoginService }) => {
      const { token, user } = await ssoLoginService.exchangeCode(body);
      return { status: 200, body: { user }, sessionToken: token };
    },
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
    problems: ["last_admin"],
    handle: async ({ user }, { ssoSettingsService }) => {
      await ssoSettingsService.deleteProvider(user);
      return { status: 204, body: undefined };
    },
  }),
];
