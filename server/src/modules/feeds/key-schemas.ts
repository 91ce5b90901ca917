import { z } from "zod";
import { idParamsSchema, idSchema, nameSchema } from "../../http/schemas.ts";
import { choiceFormatSchema, languageSchema } from "../datasets/schemas.ts";

export const feedKeyParamsSchema = idParamsSchema.extend({ keyId: idSchema });

const feedKeySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    choiceFormat: choiceFormatSchema,
    language: z.string(),
    createdAt: z.iso.datetime(),
    lastUsedAt: z.iso.datetime().nullable().describe("Accurate to a minute."),
  })
  .meta({ id: "FeedKey" });

export const feedKeyListSchema = z.object({ items: z.array(feedKeySchema) }).meta({ id: "FeedKeyList" });

export const newFeedKeySchema = z
  .strictObject({ name: nameSchema, choiceFormat: choiceFormatSchema.optional(), language: languageSchema })
  .meta({ id: "NewFeedKey", description: "By default, the feed has choices' values." });

export const createdFeedKeySchema = feedKeySchema
  .extend({ url: z.url().describe("The feed's landing page. It contains the secret, which is not stored.") })
  .meta({ id: "CreatedFeedKey" });

export type FeedKey = z.output<typeof feedKeySchema>;
export type NewFeedKey = z.output<typeof newFeedKeySchema>;
export type CreatedFeedKey = z.output<typeof createdFeedKeySchema>;
