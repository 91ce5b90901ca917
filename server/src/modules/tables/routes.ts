import { z } from "zod";
import { defineImportRoute } from "../../http/import-route.ts";
import { parsedTableSchema } from "./schemas.ts";

export const tableRoutes = [
  defineImportRoute({
    method: "post",
    path: "/tables/parse",
    operationId: "parseTable",
    summary: "Split a CSV file or pasted text into cells, without storing it",
    request: z.object({}),
    response: { schema: parsedTableSchema, statuses: { 200: "The table" } },
    handle: async ({ file }, { tableService }) => ({
      status: 200,
      body: await tableService.parseTable(file),
    }),
  }),
];
