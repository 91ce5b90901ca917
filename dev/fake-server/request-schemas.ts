import {
  answersSchema,
  ATTACHMENT_KINDS,
  geopointSchema,
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
} from "@cairnfield/form-engine";
import { z } from "zod";

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;
const MAX_QUERY_LENGTH = 200;

const emailSchema = z.string().trim().min(1).toLowerCase();
const timestampSchema = z.iso.datetime({ offset: true });

export const credentialsSchema = z.object({ email: emailSchema, password: z.string().min(1) });

export const signOnStartSchema = z.object({
  email: emailSchema,
  codeChallenge: z.hash("sha256", { enc: "base64url" }),
  redirectUri: z.url(),
});

export const signOnTokenSchema = z.object({ code: z.string(), codeVerifier: z.string() });

const declarationSchema = z.object({
  id: z.guid(),
  questionName: z.string(),
  kind: z.enum(ATTACHMENT_KINDS),
  mime: z.string(),
  sizeBytes: z.int().positive().max(MAX_ATTACHMENT_BYTES),
  sha256: z.hash("sha256"),
});

export const submissionSchema = z.object({
  id: z.guid(),
  revisionId: z.guid(),
  baseRevisionIds: z.array(z.guid()).nullish(),
  surveyVersion: z.int().positive(),
  answers: answersSchema,
  geometry: geopointSchema.nullish(),
  createdAt: timestampSchema,
  submittedAt: timestampSchema,
  deviceId: z.string().nullish(),
  attachments: z.array(declarationSchema).max(MAX_ATTACHMENT_COUNT),
  publicCode: z.string().nullish(),
});

export const uploadSchema = z.object({ attachmentId: z.guid(), file: z.instanceof(Buffer) });

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: z.guid().optional(),
});

export const geocodeQuerySchema = z.object({ q: z.string().trim().min(1).max(MAX_QUERY_LENGTH) });

export type Upload = z.output<typeof uploadSchema>;
export type PageQuery = z.output<typeof pageQuerySchema>;
