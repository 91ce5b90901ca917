import { differenceInDays, format, formatDistanceStrict, isSameYear, isToday, parseISO } from "date-fns";

const MAX_RELATIVE_DAY_COUNT = 7;
const JUST_NOW_MS = 60_000;

export function formatNumber(value: number): string {
  return value.toLocaleString("en");
}

/** Such as "1 member" or "1,284 responses". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatDate(timestamp: string | Date): string {
  return format(timestamp, isSameYear(timestamp, new Date()) ? "d MMM" : "d MMM yyyy");
}

/** Such as "Today 10:38" or "15 Oct 16:40". */
export function formatTimestamp(timestamp: string): string {
  const time = parseISO(timestamp);
  return `${isToday(time) ? "Today" : formatDate(time)} ${format(time, "HH:mm")}`;
}

/** "4 minutes ago" within a week, and otherwise the date. */
export function formatTimeAgo(timestamp: string): string {
  const now = new Date();
  if (now.getTime() - Date.parse(timestamp) < JUST_NOW_MS) return "Just now";
  if (differenceInDays(now, timestamp) >= MAX_RELATIVE_DAY_COUNT) return formatDate(timestamp);
  return formatDistanceStrict(timestamp, now, { addSuffix: true });
}

/** Such as "840 kB" or "1.2 MB". */
export function formatFileSize(sizeBytes: number): string {
  const [unit, unitBytes] = sizeBytes >= 1e9 ? ["GB", 1e9] : sizeBytes >= 1e6 ? ["MB", 1e6] : ["kB", 1e3];
  return `${Math.max(sizeBytes / unitBytes, 0.1).toLocaleString("en", { maximumFractionDigits: 1 })} ${unit}`;
}
