import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { memberSchema, memberUpdateSchema, newUserSchema, userListSchema, userSchema } from "./schemas.ts";

export const userRoutes = [
  defineRoute({
    method: "get",
    path: "/users",
    operationId: "listUsers",
    summary: "List the organization's users",
    access: "admin",
    request: z.object({}),
    response: { schema: userListSchema, statuses: { 200: "The users, by display name" } },
    handle: async ({ user }, { memberService }) => ({
      status: 200,
      body: { items: await memberService.listMembers(user.orgId) },
    }),
  }),

  defineRoute({
    method: "post",
    path: "/users",
    operationId: "createUser",
    summary: "Add a user to the organization",
    access: "admin",
    request: z.object({ body: newUserSchema }),
    response: { schema: userSchema, statuses: { 201: "The new user" } },
    problems: ["email_taken"],
    handle: async ({ user, body }, { userService }) => ({
      status: 201,
      body: await userService.createUser(user, body),
    }),
  }),

  defineRoute({
    method: "patch",
    path: "/users/:id",
    operationId: "updateMember",
    summary: "Rename a user, change their role, or deactivate or reactivate them",
    access: "admin",
    request: z.object({ params: idParamsSchema, body: memberUpdateSchema }),
    response: { schema: memberSchema, statuses: { 200: "The updated user" } },
    problems: ["not_found", "last_admin"],
    handle: async ({ user, params, body }, { memberService }) => ({
      status: 200,
      body: await memberService.updateMember(user.orgId, params.id, body),
    }),
  }),

  defineRoute({
    method: "delete",
    path: "/users/:id/tokens",
    operationId: "revokeMemberTokens",
    summary: "Sign a user out of every phone and browser, except the one that makes this request",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { statuses: { 204: "The tokens are revoked" } },
    problems: ["not_found"],
    handle: async ({ user, token, params }, { memberService }) => {
      await memberService.revokeTokens({ user, token }, params.id);
      return { status: 204, body: undefined };
    },
  }),
];
