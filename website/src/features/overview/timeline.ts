import { format, isSameYear, isToday, parseISO, startOfISOWeek, startOfMonth } from "date-fns";
import type { ResponseTotals } from "~/api/dashboards";
import { describePeriod } from "~/features/response-filters/period-text";
import { formatDate } from "~/text/quantities";

export const TIMELINE_UNITS = ["day", "week", "month"] as const;
export type TimelineUnit = (typeof TIMELINE_UNITS)[number];

const MAX_DEFAULT_BAR_COUNT = 92;
const DAYS_PER_WEEK = 7;

type Days = ResponseTotals["days"];

export interface TimelineBar {
  /** Unique, unlike `tick`. */
  firstDay: string;
  tick: string;
  label: string;
  count: number;
}

/** The narrowest unit that keeps the bars wide enough to read. */
export function getDefaultUnit(dayCount: number): TimelineUnit {
  if (dayCount <= MAX_DEFAULT_BAR_COUNT) return "day";
  return dayCount / DAYS_PER_WEEK <= MAX_DEFAULT_BAR_COUNT ? "week" : "month";
}

export function describeDayRange(days: Days): string {
  return describePeriod({ firstDay: days[0]?.date ?? "", lastDay: days.at(-1)?.date ?? "" });
}

function describeBar(unit: TimelineUnit, start: Date, days: Days): Pick<TimelineBar, "tick" | "label"> {
  switch (unit) {
    case "day":
      return {
        tick: isToday(start) ? "Today" : formatDate(start),
        label: `${format(start, "EEE")} ${formatDate(start)}`,
      };
    case "week":
      return { tick: formatDate(start), label: describeDayRange(days) };
    case "month":
      return {
        tick: format(start, isSameYear(start, new Date()) ? "MMM" : "MMM yyyy"),
        label: format(start, "MMMM yyyy"),
      };
  }
}

/** Weeks start on Monday. The first and last bars can cover only part of their week or month. */
export function groupDays(days: Days, unit: TimelineUnit): TimelineBar[] {
  const getStart = { day: (date: Date) => date, week: startOfISOWeek<Date>, month: startOfMonth<Date> }[unit];
  const groupsByStartMs = new Map<number, { firstDay: string; days: Days }>();
  for (const day of days) {
    const startMs = getStart(parseISO(day.date)).getTime();
    const group = groupsByStartMs.get(startMs) ?? { firstDay: day.date, days: [] };
    group.days.push(day);
    groupsByStartMs.set(startMs, group);
  }
  return [...groupsByStartMs.values()].map((group) => ({
    firstDay: group.firstDay,
    ...describeBar(unit, parseISO(group.firstDay), group.days),
    count: group.days.reduce((total, { count }) => total + count, 0),
  }));
}
