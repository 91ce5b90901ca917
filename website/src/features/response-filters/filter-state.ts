import { addDays, parseISO, startOfDay, subDays } from "date-fns";
import { z } from "zod";
import type { ResponseFilter } from "~/api/datasets";

export const SEARCH_DEBOUNCE_MS = 300;

/** The API's limits. */
export const MAX_FILTER_TEXT_LENGTH = 200;
export const MAX_CONDITION_COUNT = 20;

const valueSchema = z.union([z.string(), z.number()]);

const answerConditionSchema = z.union([
  z.object({
    questionName: z.string(),
    operator: z.enum(["is_any_of", "is_none_of"]),
    values: z.array(valueSchema).min(1),
  }),
  z.object({ questionName: z.string(), operator: z.enum(["at_least", "at_most"]), value: valueSchema }),
  z.object({ questionName: z.string(), operator: z.literal("contains"), value: z.string() }),
  z.object({ questionName: z.string(), operator: z.enum(["is_answered", "is_unanswered"]) }),
]);

/** The latest days, which include today, or a range of days, which includes both ends. */
const periodSchema = z.union([
  z.object({ dayCount: z.int().min(1).max(10_000) }),
  z.object({ firstDay: z.iso.date(), lastDay: z.iso.date() }),
]);

const filterStateSchema = z
  .object({
    period: periodSchema,
    dateField: z.enum(["received", "started"]),
    userIds: z.array(z.uuid().nullable()),
    versions: z.array(z.int()),
    answers: z.array(answerConditionSchema),
    search: z.string(),
    area: z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
    hasMissingFiles: z.literal(true),
    isDeleted: z.literal(true),
  })
  .partial();

export type AnswerCondition = z.output<typeof answerConditionSchema>;
export type Period = z.output<typeof periodSchema>;

/** The filter as the address holds it. A period stays relative, so a bookmarked "Last 7 days" moves on. */
export type FilterState = z.output<typeof filterStateSchema>;

/** A parameter that was cut short or mistyped gives no filter. */
export function parseFilterState(parameter: string | null): FilterState {
  try {
    return filterStateSchema.parse(JSON.parse(parameter ?? "{}"));
  } catch {
    return {};
  }
}

/** Undefined when the state filters nothing. */
export function serializeFilterState(state: FilterState): string | undefined {
  const parameter = JSON.stringify({
    ...state,
    search: state.search === "" ? undefined : state.search,
    answers: state.answers?.length === 0 ? undefined : state.answers,
  });
  return parameter === "{}" ? undefined : parameter;
}

function getPeriodBounds(period: Period, now: Date): Pick<ResponseFilter, "from" | "before"> {
  if ("dayCount" in period) return { from: startOfDay(subDays(now, period.dayCount - 1)).toISOString() };
  return {
    from: parseISO(period.firstDay).toISOString(),
    before: addDays(parseISO(period.lastDay), 1).toISOString(),
  };
}

/** Days begin at midnight in the browser's time zone. */
export function buildResponseFilter({ period, ...conditions }: FilterState, now: Date): ResponseFilter {
  return { ...conditions, ...(period && getPeriodBounds(period, now)) };
}
