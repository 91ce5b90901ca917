import { parseDayCount } from "../utils/calendar.ts";

/** Empty is "". Dates, times and multiple choices are text, as in XForms. */
export type Scalar = string | number | boolean;

/** A list holds one answer per visible repeat row. A hidden question reads as the empty list. */
export type Value = Scalar | readonly Scalar[];

const SIGNIFICANT_DIGIT_COUNT = 15;
const MIN_ROUNDED_INTEGER = 10 ** SIGNIFICANT_DIGIT_COUNT;
export const NUMERIC_TEXT_PATTERN = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)$/;

export function toScalar(value: Value): Scalar {
  return typeof value === "object" ? (value[0] ?? "") : value;
}

export function toList(value: Value): readonly Scalar[] {
  return typeof value === "object" ? value : [value];
}

export function toBoolean(value: Value): boolean {
  return Boolean(toScalar(value));
}

/** Empty and non-numeric text are NaN. Dates count days, and times are fractions of a day. */
export function toNumber(value: Value, utcOffsetMinutes: number): number {
  if (typeof value === "number") return value;
  const scalar = toScalar(value);
  if (typeof scalar !== "string") return Number(scalar);
  const text = scalar.trim();
  if (text === "") return NaN;
  return NUMERIC_TEXT_PATTERN.test(text) ? Number(text) : parseDayCount(text, utcOffsetMinutes);
}

export function toText(value: Value): string {
  const scalar = toScalar(value);
  return typeof scalar === "number" ? formatNumber(scalar) : String(scalar);
}

export function isEmptyValue(value: Value): boolean {
  const scalar = toScalar(value);
  return typeof scalar === "number" ? !Number.isFinite(scalar) : scalar === "";
}

/** Removes binary floating-point noise, so that 0.1 + 0.2 is 0.3. Also turns -0 into 0. */
export function roundToSignificantDigits(value: number): number {
  if (value === 0) return 0;
  if (Number.isInteger(value) && Math.abs(value) < MIN_ROUNDED_INTEGER) return value;
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/** Like `roundToSignificantDigits`, but leaves a 16-digit integer exact. */
export function removeRoundingError(value: number): number {
  return Number.isInteger(value) ? value : roundToSignificantDigits(value);
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter((word) => word !== "");
}

/** Never uses exponent notation, which `toNumber` would not read back. */
function formatNumber(value: number): string {
  if (Number.isSafeInteger(value)) return String(value);
  const magnitude = roundToSignificantDigits(Math.abs(value));
  if (!Number.isFinite(magnitude)) return "";
  const sign = value < 0 ? "-" : "";
  const [mantissa = "", exponentText] = String(magnitude).split("e");
  if (exponentText === undefined) return sign + mantissa;
  const digits = mantissa.replace(".", "");
  const exponent = Number(exponentText);
  return sign + (exponent < 0 ? `0.${"0".repeat(-exponent - 1)}${digits}` : digits.padEnd(exponent + 1, "0"));
}
