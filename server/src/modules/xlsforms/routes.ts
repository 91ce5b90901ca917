import { z } from "zod";
import { defineDownloadRoute } from "../../http/file-route.ts";
import { defineMultiFileImportRoute } from "../../http/import-route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { versionParamsSchema } from "../versions/schemas.ts";
import { xlsformConversionSchema } from "./schemas.ts";

const downloadQuerySchema = z.object({
  version: versionParamsSchema.shape.version
    .optional()
    .describe("A published version. Absent for the draft."),
});

export const xlsformRoutes = [
  defineMultiFileImportRoute({
    method: "post",
    path: "/xlsforms/convert",
    operationId: "convertXlsform",
    summary: "Convert an XLSForm workbook and its CSV files to a survey definition, without storing it",
    request: z.object({}),
    response: { schema: xlsformConversionSchema, statuses: { 200: "The definition and every issue" } },
    handle: async ({ files }, { xlsformService }) => ({
      status: 200,
      body: await xlsformService.convertXlsform(files),
    }),
  }),

  defineDownloadRoute({
    path: "/surveys/:id/xlsform",
    operationId: "downloadXlsform",
    summary: "Write a survey's draft or a published version as an XLSForm workbook",
    access: "admin",
    request: z.object({ params: idParamsSchema, query: downloadQuerySchema }),
    problems: ["not_found"],
    handle: ({ user, params, query }, { xlsformService }) =>
      xlsformService.createDownload(user, params.id, query.version),
  }),
];
