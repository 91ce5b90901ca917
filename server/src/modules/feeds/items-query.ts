import { DateTime } from "luxon";
import { z } from "zod";
import type { BoundingBox } from "../datasets/schemas.ts";
import type { PageRequest } from "./page-queries.ts";
import { rowCursorSchema } from "./row-key.ts";

const DEFAULT_LIMIT = 100;
const MAX_LIMIT = 10_000;
// QGIS writes an open interval's ends as the years 0 and 9999, and PostgreSQL has no year 0.
const MIN_TIME_MS = 0;
const MAX_TIME_MS = Date.UTC(9999, 0);
const OPEN_INTERVAL_ENDS = ["", ".."];

const dateSchema = z.iso.date();
const instantSchema = z.union([dateSchema, z.iso.datetime({ offset: true, local: true })]);

/** Undefined if `text` is invalid. */
function parseArea(text: string): BoundingBox | undefined {
  const numbers = text.split(",").map((field) => (field.trim() === "" ? Number.NaN : Number(field)));
  if (![4, 6].includes(numbers.length) || !numbers.every(Number.isFinite)) return undefined;
  // With six numbers, the third of each corner is a height.
  const [west = 0, south = 0] = numbers;
  const [east = 0, north = 0] = numbers.slice(numbers.length / 2);
  return south <= north ? { west, south, east, north } : undefined;
}

function formatBound(timeMs: number): string {
  return new Date(Math.min(Math.max(timeMs, MIN_TIME_MS), MAX_TIME_MS)).toISOString();
}

/** Both ends are inclusive, and a date stands for its whole day in UTC. Undefined if `text` is invalid. */
function parsePeriod(text: string): PageRequest["period"] | undefined {
  // An offset's unescaped plus sign arrives as a space.
  const [start = "", end = start, ...extraParts] = text.replaceAll(" ", "+").split("/");
  const instants = [start, end].filter((part) => !OPEN_INTERVAL_ENDS.includes(part));
  const isValid = instants.length > 0 && instants.every((instant) => instantSchema.validate(instant));
  if (!isValid || extraParts.length > 0) return undefined;

  const parseTime = (instant: string): DateTime => DateTime.fromISO(instant, { zone: "utc" });
  const endPrecision = dateSchema.validate(end) ? { days: 1 } : { milliseconds: 1 };
  const fromMs = instants.includes(start) ? parseTime(start).toMillis() : MIN_TIME_MS;
  const beforeMs = instants.includes(end) ? parseTime(end).plus(endPrecision).toMillis() : MAX_TIME_MS;
  return fromMs < beforeMs ? { from: formatBound(fromMs), before: formatBound(beforeMs) } : undefined;
}

/** Strict, because OGC API Features forbids ignoring a parameter. */
export const formatQuerySchema = z.strictObject({
  f: z.enum(["json", "geojson"]).optional().describe("Has no effect. Some clients always send it."),
});

export const itemsQuerySchema = formatQuerySchema.extend({
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .overwrite((limit) => Math.min(limit, MAX_LIMIT))
    .default(DEFAULT_LIMIT)
    .meta({ maximum: MAX_LIMIT, description: "A value above the maximum counts as the maximum." }),
  bbox: z
    .string()
    .transform(parseArea)
    .refine((area) => area !== undefined, "expected west,south,east,north with south at most north")
    .optional()
    .meta({
      type: "array",
      items: { type: "number" },
      minItems: 4,
      maxItems: 6,
      param: { style: "form", explode: false },
      description: "West, south, east and north in WGS 84. A feature with no geometry always matches.",
    }),
  datetime: z
    .string()
    .transform(parsePeriod)
    .refine((period) => period !== undefined, "expected an RFC 3339 time or date, or START/END")
    .optional()
    .describe("When the response was received: an instant, a date, or START/END with `..` for an open end."),
  cursor: rowCursorSchema.optional().describe("From a `next` link."),
  offset: z.coerce
    .number()
    .int()
    .min(0)
    .default(0)
    .describe("For ArcGIS Pro, which ignores `next` links. Fast only where the previous page ended."),
});

export type ItemsQuery = z.output<typeof itemsQuerySchema>;
