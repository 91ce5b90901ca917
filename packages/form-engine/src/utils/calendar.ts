// A "wall-clock Date" holds local calendar fields in its UTC fields, so that no result depends on the
// time zone of the device or server that computes it.

const MS_PER_DAY = 86_400_000;
const MS_PER_MINUTE = 60_000;

// Hermes reads month 13 as January of the next year, where other engines refuse it.
const DATE_PATTERN = /^\d{4}-(?:0[1-9]|1[0-2])-\d{2}$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d(?:\.\d{1,9})?))?$/;
const DATETIME_PATTERN = /^([\d-]{10})T([\d:.]{5,18})(?:Z|([+-])([01]\d|2[0-3]):([0-5]\d))$/;

interface Datetime {
  epochMs: number;
  utcOffsetMinutes: number;
}

/** Parses `YYYY-MM-DD` into milliseconds since 1970-01-01. Undefined unless it is a calendar date. */
export function parseDate(text: string): number | undefined {
  if (!DATE_PATTERN.test(text)) return undefined;
  const date = new Date(`${text}T00:00:00Z`);
  // Date rolls February 30 over into March instead of refusing it.
  return date.getUTCDate() === Number(text.slice(8)) && isYearSupported(date) ? date.getTime() : undefined;
}

/** Parses `HH:mm`, with optional seconds, into milliseconds since midnight. */
export function parseTime(text: string): number | undefined {
  const match = TIME_PATTERN.exec(text);
  if (!match) return undefined;
  const [, hours, minutes, seconds = "0"] = match;
  return (Number(hours) * 60 + Number(minutes)) * MS_PER_MINUTE + Math.round(Number(seconds) * 1000);
}

/** Parses ISO 8601 with a mandatory offset. */
export function parseDatetime(text: string): Datetime | undefined {
  const match = DATETIME_PATTERN.exec(text);
  if (!match) return undefined;
  const [, date = "", time = "", sign, offsetHours = "0", offsetMinutes = "0"] = match;
  const dateMs = parseDate(date);
  const timeMs = parseTime(time);
  if (dateMs === undefined || timeMs === undefined) return undefined;
  const utcOffsetMinutes = (sign === "-" ? -1 : 1) * (Number(offsetHours) * 60 + Number(offsetMinutes));
  return { epochMs: dateMs + timeMs - utcOffsetMinutes * MS_PER_MINUTE, utcOffsetMinutes };
}

/** Parses a date, time or datetime into local days since 1970-01-01. Only text with an offset is shifted. */
export function parseDayCount(text: string, utcOffsetMinutes: number): number {
  const localMs =
    parseDate(text) ??
    parseTime(text) ??
    parseLocalDatetime(text, utcOffsetMinutes) ??
    parseTimeWithOffset(text, utcOffsetMinutes);
  return (localMs ?? NaN) / MS_PER_DAY;
}

/** A datetime with no offset is already local. */
function parseLocalDatetime(text: string, utcOffsetMinutes: number): number | undefined {
  const datetime = parseDatetime(text);
  return datetime ? datetime.epochMs + utcOffsetMinutes * MS_PER_MINUTE : parseDatetime(`${text}Z`)?.epochMs;
}

/** XForms writes a time as `18:00:00.000+02:00`. */
function parseTimeWithOffset(text: string, utcOffsetMinutes: number): number | undefined {
  const localMs = parseLocalDatetime(`2000-01-01T${text}`, utcOffsetMinutes);
  return localMs === undefined ? undefined : localMs % MS_PER_DAY;
}

function isYearSupported(date: Date): boolean {
  return date.getUTCFullYear() >= 1 && date.getUTCFullYear() <= 9999;
}

export function createWallClockDate(dayCount: number): Date | undefined {
  const date = new Date(Math.round(dayCount * MS_PER_DAY));
  return isYearSupported(date) ? date : undefined;
}

/** Like the two formatters below, returns "" when `dayCount` is NaN or outside the years 1 to 9999. */
export function formatDate(dayCount: number): string {
  return createWallClockDate(dayCount)?.toISOString().slice(0, 10) ?? "";
}

export function formatTime(dayCount: number): string {
  return createWallClockDate(dayCount)?.toISOString().slice(11, 16) ?? "";
}

export function formatDatetime(dayCount: number, utcOffsetMinutes: number): string {
  const sign = utcOffsetMinutes < 0 ? "-" : "+";
  const offset = formatTime((Math.abs(utcOffsetMinutes) * MS_PER_MINUTE) / MS_PER_DAY);
  return createWallClockDate(dayCount)?.toISOString().replace("Z", `${sign}${offset}`) ?? "";
}
