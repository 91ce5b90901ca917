import { DateTime } from "luxon";
import type { ResponseFilter } from "../datasets/schemas.ts";
import type { ResponseTotals } from "./schemas.ts";

const MIN_DAY_COUNT = 14;
const MAX_EMPTY_LEADING_DAY_COUNT = 366;
const MAX_EMPTY_TRAILING_DAY_COUNT = 30;

type Days = ResponseTotals["days"];

/**
 * The start of each day to count, in `now`'s zone, and then the end of the last. They follow the filter's
 * dates, but end by today and start at most a year before the survey did.
 */
export function listDayStarts(
  { from, before }: ResponseFilter,
  surveyStartTime: Date,
  now: DateTime,
): DateTime[] {
  const toDayStart = (time: Date): DateTime => DateTime.fromJSDate(time, { zone: now.zone }).startOf("day");
  const today = now.startOf("day");
  const lastDay =
    before === undefined ? today : DateTime.min(today, toDayStart(new Date(Date.parse(before) - 1)));
  const surveyDay = toDayStart(surveyStartTime);
  const firstDay =
    from === undefined
      ? DateTime.min(surveyDay, lastDay.minus({ days: MIN_DAY_COUNT - 1 }))
      : DateTime.max(toDayStart(new Date(from)), surveyDay.minus({ days: MAX_EMPTY_LEADING_DAY_COUNT }));

  // Daylight saving time can skip midnight, so a day can start at 01:00 and last 23 hours.
  const dayCount = Math.max(0, Math.round(lastDay.diff(firstDay, "days").days) + 1);
  return Array.from({ length: dayCount + 1 }, (_, index) => firstDay.plus({ days: index }).startOf("day"));
}

/** At an end that the filter leaves open, drops the days before the first response or long after the last. */
export function trimEmptyDays(days: Days, { from, before }: ResponseFilter): Days {
  const firstIndex = days.findIndex(({ count }) => count > 0);
  const lastIndex = days.findLastIndex(({ count }) => count > 0);
  if (firstIndex === -1) return from === undefined ? days.slice(-MIN_DAY_COUNT) : days;

  const exceedsTrailingDayLimit =
    before === undefined && days.length - 1 - lastIndex > MAX_EMPTY_TRAILING_DAY_COUNT;
  const endIndex = exceedsTrailingDayLimit && from === undefined ? lastIndex + 1 : days.length;
  const startIndex = from === undefined ? Math.max(0, Math.min(firstIndex, endIndex - MIN_DAY_COUNT)) : 0;
  return days.slice(startIndex, endIndex);
}
