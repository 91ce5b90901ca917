import { isValid, parseISO } from "date-fns";
import { formatDate } from "~/text/quantities";
import type { Period } from "./filter-state";

/** Formats `YYYY-MM-DD` as that calendar day, in any time zone. Other text is returned unchanged. */
export function formatDay(day: string): string {
  const date = parseISO(day);
  return isValid(date) ? formatDate(date) : day;
}

export function describePeriod(period: Period | undefined): string {
  if (!period) return "All time";
  if ("dayCount" in period) return period.dayCount === 1 ? "Today" : `Last ${period.dayCount} days`;
  const { firstDay, lastDay } = period;
  return firstDay === lastDay ? formatDay(firstDay) : `${formatDay(firstDay)} – ${formatDay(lastDay)}`;
}
