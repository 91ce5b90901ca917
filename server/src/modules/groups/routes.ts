import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { groupListSchema, groupSchema, groupUpdateSchema, newGroupSchema } from "./schemas.ts";

export const groupRoutes = [
  defineRoute({
    method: "get",
    path: "/groups",
    operationId: "listGroups",
    summary: "List the organization's groups",
    access: "admin",
    request: z.object({}),
    response: { schema: groupListSchema, statuses: { 200: "The groups, by name" } },
    handle: async ({ user }, { groupService }) => ({
      status: 200,
      body: { items: await groupService.listGroups(user.orgId) },
    }),
  }),

  defineRoute({
    method: "post",
    path: "/groups",
    operationId: "createGroup",
    summary: "Create a group",
    access: "admin",
    request: z.object({ body: newGroupSchema }),
    response: { schema: groupSchema, statuses: { 201: "The new group" } },
    handle: async ({ user, body }, { groupService }) => ({
      status: 201,
      body: await groupService.createGroup(user.orgId, body),
    }),
  }),

  defineRoute({
    method: "patch",
    path: "/groups/:id",
    operationId: "updateGroup",
    summary: "Rename a group or replace its members",
    access: "admin",
    request: z.object({ params: idParamsSchema, body: groupUpdateSchema }),
    response: { schema: groupSchema, statuses: { 200: "The updated group" } },
    problems: ["not_found"],
    handle: async ({ user, params, body }, { groupService }) => ({
      status: 200,
      body: await groupService.updateGroup(user.orgId, params.id, body),
    }),
  }),

  defineRoute({
    method: "delete",
    path: "/groups/:id",
    operationId: "deleteGroup",
    summary: "Delete a group and unshare its surveys from it",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { statuses: { 204: "The group is deleted" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { groupService }) => {
      await groupService.deleteGroup(user.orgId, params.id);
      return { status: 204, body: undefined };
    },
  }),
];
