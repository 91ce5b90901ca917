import { z } from "zod";

import { MAX_NESTING_DEPTH } from "../limits.ts";

/** Each repeat adds an array, a row and its answers. The top level and a geopoint add one each. */
const MAX_JSON_DEPTH = 3 * MAX_NESTING_DEPTH + 2;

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
    // Without `abort`, the enclosing union builds an issue for every invalid row, which takes seconds.
    id: z.guid({ abort: true }),
    get answers() {
      return recursiveAnswersSchema;
    },
  })
  .meta({ id: "RepeatRow" });

const answerValueSchema = z
  .union(
    [z.string(), z.number(), z.boolean(), z.array(z.string()), geopointSchema, z.array(repeatRowSchema)],
    {
      error:
        "expected a string, number, boolean, string array, { lat, lon, accuracyM, source } or array of { id, answers }; an unanswered question has no key",
    },
  )
  .meta({ id: "AnswerValue" });

const recursiveAnswersSchema: z.ZodType<Answers, Answers> = z
  .record(z.string(), answerValueSchema)
  .meta({ id: "Answers", description: "Answers keyed by question name." });

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== "object" || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

// Changes nothing: it only refuses input on which the recursive schema would overflow the stack.
export const answersSchema = z.preprocess((answers: Answers, context) => {
  if (exceedsDepth(answers, MAX_JSON_DEPTH)) {
    context.addIssue(`answers are nested deeper than MAX_NESTING_DEPTH ${MAX_NESTING_DEPTH}`);
  }
  return answers;
}, recursiveAnswersSchema);
