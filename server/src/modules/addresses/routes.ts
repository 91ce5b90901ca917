import { z } from "zod";
import { defineImportRoute } from "../../http/import-route.ts";
import { defineRoute } from "../../http/route.ts";
import { addressImportQuerySchema, addressListSchema, addressListUpdateSchema } from "./schemas.ts";

export const addressRoutes = [
  defineRoute({
    method: "get",
    path: "/addresses",
    operationId: "getAddressList",
    summary: "Describe the organization's address list",
    access: "admin",
    request: z.object({}),
    response: { schema: addressListSchema, statuses: { 200: "The list's summary" } },
    handle: async ({ user }, { addressService }) => ({
      status: 200,
      body: await addressService.getAddressList(user.orgId),
    }),
  }),

  defineImportRoute({
    method: "put",
    path: "/addresses",
    operationId: "replaceAddresses",
    summary: "Replace the organization's address list with a CSV file's rows",
    request: z.object({ query: addressImportQuerySchema }),
    response: { schema: addressListSchema, statuses: { 200: "The new list's summary" } },
    problems: ["unknown_projection"],
    handle: async ({ user, query, file }, { addressService }) => ({
      status: 200,
      body: await addressService.replaceAddresses(user.orgId, file, query.wkid),
    }),
  }),

  defineRoute({
    method: "patch",
    path: "/addresses",
    operationId: "updateAddressList",
    summary: "Open the address list to public surveys, or close it",
    access: "admin",
    request: z.object({ body: addressListUpdateSchema }),
    response: { schema: addressListSchema, statuses: { 200: "The list's summary" } },
    problems: ["not_found"],
    handle: async ({ user, body }, { addressService }) => ({
      status: 200,
      body: await addressService.setPublicAccess(user.orgId, body.isPublic),
    }),
  }),

  defineRoute({
    method: "delete",
    path: "/addresses",
    operationId: "deleteAddressList",
    summary: "Delete the organization's address list",
    access: "admin",
    request: z.object({}),
    response: { statuses: { 204: "The organization has no address list" } },
    handle: async ({ user }, { addressService }) => {
      await addressService.deleteAddressList(user.orgId);
      return { status: 204, body: undefined };
    },
  }),
];
