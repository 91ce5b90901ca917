import { MAX_ATTACHMENT_BYTES } from "@cairnfield/form-engine";
import { z } from "zod";
import { defineDownloadRoute, defineUploadRoute } from "../../http/file-route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { attachmentParamsSchema, attachmentReceiptSchema, uploadFieldsSchema } from "./schemas.ts";

export const attachmentRoutes = [
  defineUploadRoute({
    method: "post",
    path: "/responses/:id/attachments",
    operationId: "uploadAttachment",
    summary: "Store a declared file, as the author or an admin; an anonymous response needs no token",
    request: z.object({ params: idParamsSchema }),
    fields: uploadFieldsSchema,
    maxFileBytes: MAX_ATTACHMENT_BYTES,
    anonymousRateLimit: "anonymousUpload",
    isAnonymous: ({ params }, { attachmentService }) => attachmentService.isAnonymousResponse(params.id),
    response: {
      schema: attachmentReceiptSchema,
      statuses: { 200: "A replay: the file was already stored", 201: "The file is stored" },
    },
    problems: [
      "not_found",
      "survey_deleted",
      "response_id_taken",
      "attachment_not_declared",
      "attachment_mismatch",
      "rate_limited",
      "storage_unavailable",
    ],
    handle: async ({ user, params, upload }, { attachmentService }) => {
      const { receipt, isReplay } = await attachmentService.uploadAttachment(user, params.id, upload);
      return { status: isReplay ? 200 : 201, body: receipt };
    },
  }),

  defineDownloadRoute({
    path: "/responses/:id/attachments/:attachmentId",
    operationId: "getAttachment",
    summary: "Get a received file's bytes, as the response's author or an admin",
    request: z.object({ params: attachmentParamsSchema }),
    problems: ["not_found", "storage_unavailable"],
    handle: ({ user, params }, { attachmentService }) =>
      attachmentService.getAttachment(user, params.id, params.attachmentId),
  }),
];
