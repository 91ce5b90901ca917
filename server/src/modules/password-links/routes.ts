import { z } from "zod";
import { definePublicRoute, defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { defineSessionRoute } from "../../http/session-route.ts";
import { MAX_CREDENTIALS_BYTES, websiteSessionSchema } from "../auth/schemas.ts";
import {
  invitationSchema,
  newInvitationSchema,
  passwordLinkDetailsSchema,
  passwordLinkRedemptionSchema,
  passwordLinkSchema,
  passwordLinkTokenSchema,
} from "./schemas.ts";

export const passwordLinkRoutes = [
  defineRoute({
    method: "post",
    path: "/users/invitations",
    operationId: "inviteUser",
    summary: "Add a user who has no password yet, with a link that sets one",
    access: "admin",
    request: z.object({ body: newInvitationSchema }),
    response: { schema: invitationSchema, statuses: { 201: "The new user and their link" } },
    problems: ["email_taken"],
    handle: async ({ user, body }, { passwordLinkService }) => ({
      status: 201,
      body: await passwordLinkService.inviteUser(user, body),
    }),
  }),

  defineRoute({
    method: "post",
    path: "/users/:id/password-link",
    operationId: "createPasswordLink",
    summary: "Make a single-use link that sets a user's password, replacing any earlier one",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { schema: passwordLinkSchema, statuses: { 200: "The link" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { passwordLinkService }) => ({
      status: 200,
      body: await passwordLinkService.createLink(user, params.id),
    }),
  }),

  definePublicRoute({
    method: "post",
    path: "/auth/password-link",
    operationId: "describePasswordLink",
    summary: "Get the account that a password link belongs to, without using the link",
    request: z.object({ body: passwordLinkTokenSchema }),
    maxBodyBytes: MAX_CREDENTIALS_BYTES,
    response: { schema: passwordLinkDetailsSchema, statuses: { 200: "The account" } },
    problems: ["password_link_invalid", "rate_limited"],
    handle: async ({ body, ipAddress }, { passwordLinkService }) => ({
      status: 200,
      body: await passwordLinkService.describeLink(body.token, ipAddress),
    }),
  }),

  defineSessionRoute({
    method: "post",
    path: "/auth/password-link/redeem",
    operationId: "redeemPasswordLink",
    summary: "Set the link's user's password, revoke their tokens and set a session cookie",
    request: z.object({ body: passwordLinkRedemptionSchema }),
    maxBodyBytes: MAX_CREDENTIALS_BYTES,
    response: { schema: websiteSessionSchema, statuses: { 200: "The password and the cookie are set" } },
    problems: ["password_link_invalid", "rate_limited"],
    handle: async ({ body, ipAddress }, { passwordLinkService }) => {
      const { token, user } = await passwordLinkService.redeemLink(body, ipAddress);
      return { status: 200, body: { user }, sessionToken: token };
    },
  }),
];
