import { z } from "zod";
import { definePublicRoute, defineRoute } from "../../http/route.ts";
import { defineSessionRoute } from "../../http/session-route.ts";
import {
  credentialsSchema,
  MAX_CREDENTIALS_BYTES,
  passwordChangeSchema,
  sessionSchema,
  websiteSessionSchema,
  websiteSessionStateSchema,
} from "./schemas.ts";

export const authRoutes = [
  definePublicRoute({
    method: "post",
    path: "/auth/login",
    operationId: "createSession",
    summary: "Exchange an e-mail address and password for a token",
    request: z.object({ body: credentialsSchema }),
    maxBodyBytes: MAX_CREDENTIALS_BYTES,
    response: { schema: sessionSchema, statuses: { 200: "The token and its user" } },
    problems: ["invalid_credentials", "rate_limited"],
    handle: async ({ body, ipAddress }, { authService }) => ({
      status: 200,
      body: await authService.createSession(body, ipAddress),
    }),
  }),

  defineRoute({
    method: "post",
    path: "/auth/logout",
    operationId: "revokeToken",
    summary: "Revoke the request's token",
    access: "authenticated",
    request: z.object({}),
    response: { statuses: { 204: "The token is revoked" } },
    handle: async ({ token }, { authService }) => {
      await authService.revokeToken(token);
      return { status: 204, body: undefined };
    },
  }),

  defineSessionRoute({
    method: "post",
    path: "/auth/session",
    operationId: "createWebsiteSession",
    summary: "Exchange an e-mail address and password for a session cookie",
    request: z.object({ body: credentialsSchema }),
    maxBodyBytes: MAX_CREDENTIALS_BYTES,
    response: { schema: websiteSessionSchema, statuses: { 200: "The cookie is set" } },
    problems: ["invalid_credentials", "rate_limited"],
    handle: async ({ body, ipAddress }, { authService }) => {
      const { token, user } = await authService.createSession(body, ipAddress);
      return { status: 200, body: { user }, sessionToken: token };
    },
  }),

  defineSessionRoute({
    method: "get",
    path: "/auth/session",
    operationId: "getWebsiteSession",
    summary: "Get the session cookie's user, and renew the cookie",
    request: z.object({}),
    response: { schema: websiteSessionStateSchema, statuses: { 200: "The user, or null" } },
    handle: async ({ sessionToken }, { authService }) => {
      const user = sessionToken && (await authService.findTokenUser(sessionToken));
      return user ? { status: 200, body: { user }, sessionToken } : { status: 200, body: { user: null } };
    },
  }),

  defineSessionRoute({
    method: "delete",
    path: "/auth/session",
    operationId: "deleteWebsiteSession",
    summary: "Revoke and clear the session cookie",
    request: z.object({}),
    response: { statuses: { 204: "The browser is signed out" } },
    handle: () => ({ status: 204, body: undefined, sessionToken: null }),
  }),

  defineRoute({
    method: "put",
    path: "/account/password",
    operationId: "changePassword",
    summary: "Change the caller's password and revoke their other tokens",
    access: "authenticated",
    request: z.object({ body: passwordChangeSchema }),
    maxBodyBytes: MAX_CREDENTIALS_BYTES,
    response: { statuses: { 204: "The password is changed" } },
    problems: ["wrong_password", "rate_limited"],
    handle: async ({ user, token, ipAddress, body }, { authService }) => {
      await authService.changePassword({ user, token }, body, ipAddress);
      return { status: 204, body: undefined };
    },
  }),
];
