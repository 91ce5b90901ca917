import { z } from "zod";

export const geopointSchema = z
  .strictObject({
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    accuracyM: z.number().min(0).nullable(),
    source: z.enum(["gps", "map", "search", "manual"]),
  })
  .refine((geopoint) => geopoint.source === "gps" || geopoint.accuracyM === null, {
    path: ["accuracyM"],
    error: 'accuracyM must be null unless source is "gps"',
  })
  .meta({ id: "Geopoint", description: "A WGS 84 position." });

export type Geopoint = z.infer<typeof geopointSchema>;

export interface RepeatRow {
  /** A UUID, unique in the response. */
  id: string;
  answers: Answers;
}

export type AnswerValue = string | number | boolean | string[] | Geopoint | RepeatRow[];

/** Keyed by question name. A group adds no level; a repeat does. */
export type Answers = Record<string, AnswerValue>;

const repeatRowSchema: z.ZodType<RepeatRow, RepeatRow> = z
  .strictObject({
    id: z.guid(),
    get answers() {
      return answersSchema;
    },
  })
  .meta({ id: "RepeatRow" });

const answerValueSchema = z
  .union([z.string(), z.number(), z.boolean(), z.array(z.string()), geopointSchema, z.array(repeatRowSchema)])
  .meta({ id: "AnswerValue" });

export const answersSchema: z.ZodType<Answers, Answers> = z
  .record(z.string(), answerValueSchema)
  .meta({ id: "Answers", description: "Answers keyed by question name." });
