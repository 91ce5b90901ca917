// Values that an author typed as text. Each function gives undefined for text that is invalid or ambiguous.

import { DateTime } from "luxon";
import { isAmbiguousNumber, isCommaDecimal, toPointDecimal } from "../../../../imports/decimal-commas.ts";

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

const TIME_FORMATS = ["H:mm", "H:mm:ss", "H:mm:ss.u", "H:mm:ssZZ", "H:mm:ss.uZZ", "h:mm a", "h:mm:ss a"];

function parseFormats(text: string, formats: string[]): DateTime[] {
  return formats
    .map((format) => DateTime.fromFormat(text, format, { locale: "en", zone: "utc", setZone: true }))
    .filter(({ isValid }) => isValid);
}

/** In ISO 8601. 01/02/2030 is ambiguous. */
export function parseDateText(text: string): string | undefined {
  const [date, otherDate] = new Set(
    parseFormats(text, DATE_FORMATS).map((match) => match.toFormat("yyyy-MM-dd")),
  );
  return otherDate === undefined ? date : undefined;
}

/** As HH:mm, without any offset. */
export function parseTimeText(text: string): string | undefined {
  return parseFormats(text.replace(/Z$/, ""), TIME_FORMATS)[0]?.toFormat("HH:mm");
}

/** In ISO 8601. */
export function parseDatetimeText(text: string): string | undefined {
  const isoText = text.replace(" ", "T");
  return /^\d{4}-\d\d-\d\d(?:T\d\d:\d\d|$)/.test(isoText) && DateTime.fromISO(isoText).isValid
    ? isoText
    : undefined;
}

/** The comma of 2,5 marks decimals. That of 1,500 is ambiguous. */
export function parseNumberText(text: string): number | undefined {
  if (text === "" || (isCommaDecimal(text) && isAmbiguousNumber(text))) return undefined;
  const number = Number(toPointDecimal(text));
  return Number.isFinite(number) ? number : undefined;
}
