import type { TFunction } from "i18next";

// Dates and times are formatted in UTC, so that the device's time zone cannot move them.

/** `calendarDate` is `YYYY-MM-DD`. Any other text is returned as it is. */
export function formatCalendarDate(t: TFunction, calendarDate: string): string {
  const date = new Date(`${calendarDate}T12:00:00Z`);
  return Number.isNaN(date.getTime()) ? calendarDate : t("dates.calendarDate", { date });
}

/** `clockTime` is `HH:mm`. Any other text is returned as it is. */
export function formatClockTime(t: TFunction, clockTime: string): string {
  const date = new Date(`2001-01-01T${clockTime}:00Z`);
  return Number.isNaN(date.getTime()) ? clockTime : t("dates.clockTime", { date });
}

/** The date and time of an ISO 8601 value, in its own offset. */
export function splitDatetime(datetime: string): { date: string; time: string } {
  const [date = "", time = ""] = datetime.split("T");
  return { date, time: time.slice(0, "HH:mm".length) };
}
