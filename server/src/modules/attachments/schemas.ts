import { ATTACHMENT_KINDS, MAX_ATTACHMENT_BYTES } from "@cairnfield/form-engine";
import { z } from "zod";
import { identifierSchema, idParamsSchema, idSchema } from "../../http/schemas.ts";

// A browser's recorder reports a type such as "audio/webm;codecs=opus".
const mimeSchema = identifierSchema
  .overwrite((mime) => mime.replace(/;.*/s, "").trim().toLowerCase())
  .describe("A content type that `kind` allows. Parameters and case are ignored.");

export const attachmentDeclarationSchema = z
  .object({
    id: idSchema,
    questionName: identifierSchema,
    kind: z.enum(ATTACHMENT_KINDS),
    mime: mimeSchema,
    sizeBytes: z.int().positive().max(MAX_ATTACHMENT_BYTES),
    sha256: z.hash("sha256").toLowerCase(),
  })
  .meta({ id: "AttachmentDeclaration" });

export const responseAttachmentSchema = attachmentDeclarationSchema
  .extend({ isReceived: z.boolean() })
  .meta({ id: "ResponseAttachment" });

export const missingAttachmentIdsSchema = z
  .array(idSchema)
  .describe("The files that the current revision declares and the server has not received.");

export const uploadFieldsSchema = z.object({ attachmentId: idSchema });

export const attachmentReceiptSchema = z
  .object({
    attachmentId: idSchema,
    remoteKey: z.string().describe("The file's key in the server's storage."),
    missingAttachmentIds: missingAttachmentIdsSchema,
  })
  .meta({ id: "AttachmentReceipt", description: "Echoes the request's `attachmentId`." });

export const attachmentParamsSchema = idParamsSchema.extend({ attachmentId: idSchema });

export type AttachmentDeclaration = z.output<typeof attachmentDeclarationSchema>;
export type UploadFields = z.output<typeof uploadFieldsSchema>;
export type AttachmentReceipt = z.output<typeof attachmentReceiptSchema>;
