import { IANAZone } from "luxon";
import { z } from "zod";

const MAX_NAME_LENGTH = 200;
const MAX_IDENTIFIER_LENGTH = 255;
const MAX_ID_LIST_LENGTH = 10_000;

/** Lowercased, as PostgreSQL returns it, so that ids compare as strings. */
export const idSchema = z.uuid().toLowerCase();

export const idListSchema = z
  .array(idSchema)
  .max(MAX_ID_LIST_LENGTH)
  .overwrite((ids) => [...new Set(ids)]);

export const idParamsSchema = z.object({ id: idSchema });

export const identifierSchema = z.string().max(MAX_IDENTIFIER_LENGTH);

export const nameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_NAME_LENGTH)
  // PostgreSQL cannot store it, and a name in a query string skips the JSON body's check.
  .refine((name) => !name.includes("\u0000"), "contains U+0000");

export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine((timestamp) => !/\.\d{10}/.test(timestamp), "expected at most 9 fractional digits");

export const timeZoneSchema = z
  .string()
  .refine((timeZone) => IANAZone.isValidZone(timeZone), "expected an IANA time zone, such as America/Lima");
