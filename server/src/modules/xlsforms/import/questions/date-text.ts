import { DateTime } from "luxon";

/** Dots imply that the day is first. With slashes or hyphens it can be first or second. */
const DATE_FORMATS = [
  "yyyy-M-d",
  "yyyy/M/d",
  "d.M.yyyy",
  "d/M/yyyy",
  "M/d/yyyy",
  "d-M-yyyy",
  "M-d-yyyy",
  "d MMM yyyy",
  "d MMMM yyyy",
  "d-MMM-yyyy",
  "MMM d, yyyy",
  "MMMM d, yyyy",
];

/** A date that was typed as text, in ISO 8601. Undefined when it is no date, or could be two, as 01/02/2030. */
export function parseDateText(text: string): string | undefined {
  const dates = new Set(
    DATE_FORMATS.flatMap(
      (format) => DateTime.fromFormat(text, format, { locale: "en", zone: "utc" }).toISODate() ?? [],
    ),
  );
  return dates.size === 1 ? [...dates][0] : undefined;
}
