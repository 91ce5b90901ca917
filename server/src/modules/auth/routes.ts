import { z } from "zod";
import { definePublicRoute, defineRoute } from "../../http/route.ts";
import { credentialsSchema, MAX_CREDENTIALS_BYTES, sessionSchema } from "./schemas.ts";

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
];
