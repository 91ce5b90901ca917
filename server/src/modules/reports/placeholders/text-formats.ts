import { DateTime } from "luxon";

const DATETIME_FORMAT = "yyyy-MM-dd HH:mm";
const COUNT_FORMAT = new Intl.NumberFormat("en");
const STATISTIC_FORMAT = new Intl.NumberFormat("en", {
  maximumFractionDigits: 2,
  maximumSignificantDigits: 3,
  roundingPriority: "morePrecision",
  useGrouping: false,
});
const PERCENT_FORMAT = new Intl.NumberFormat("en", { style: "percent", maximumFractionDigits: 1 });

/** Such as "2026-03-01 23:45 UTC+5:30". Without `timeZone` it keeps the timestamp's own offset. */
export function formatTimestamp(timestamp: string, timeZone?: string): string {
  const dateTime = DateTime.fromISO(timestamp, { zone: timeZone, setZone: timeZone === undefined });
  if (!dateTime.isValid) return timestamp;
  return `${dateTime.toFormat(DATETIME_FORMAT)} UTC${dateTime.offset === 0 ? "" : dateTime.toFormat("Z")}`;
}

export function formatCount(count: number): string {
  return COUNT_FORMAT.format(count);
}

export function formatStatistic(value: number): string {
  return STATISTIC_FORMAT.format(value);
}

export function formatPercent(share: number): string {
  return PERCENT_FORMAT.format(share);
}
