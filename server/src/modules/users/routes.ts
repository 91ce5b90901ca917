import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { newUserSchema, userListSchema, userSchema } from "./schemas.ts";

export const userRoutes = [
  defineRoute({
    method: "get",
    path: "/users",
    operationId: "listUsers",
    summary: "List the organization's users",
    access: "admin",
    request: z.object({}),
    response: { schema: userListSchema, statuses: { 200: "The users, by display name" } },
    handle: async ({ user }, { userService }) => ({
      status: 200,
      body: { items: await userService.listUsers(user.orgId) },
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
];
