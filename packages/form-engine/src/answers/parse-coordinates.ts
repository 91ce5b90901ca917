import { convertDigitsToAscii } from "../utils/unicode.ts";

export type CoordinateAxis = "lat" | "lon";
type CoordinateErrorCode = "empty" | "malformed" | "wrong_axis" | "out_of_range";
export type ParsedCoordinate =
  { degrees: number; errorCode?: undefined } | { degrees?: undefined; errorCode: CoordinateErrorCode };

const MAX_TEXT_LENGTH = 100;
const MAX_DEGREES = { lat: 90, lon: 180 };
// "O" is west in Spanish, French and Portuguese but east in German and Dutch, so it is not accepted.
const HEMISPHERES = { lat: "NS", lon: "EW" };
const COORDINATE_PATTERN = /^([NSEW+-]?) ?([\d. ]+?) ?([NSEW]?)$/;
// Only the last of degrees, minutes and seconds may have a fraction.
const PARTS_PATTERN = /^(?:\d+ ){0,2}\d+(?:\.\d+)?$/;
// A phone's keyboard turns ' and " into curly quotes, and many type the ordinal º for the degree sign.
const UNIT_SYMBOL_PATTERN = /[°º˚'′’‘´`"″”“:\s]+/g;
const PAIR_SEPARATOR_PATTERNS = [/[;/]/, /,\s+/, /,/, /(?<=[NS])\s*(?=[\dEW])/i, /\s+(?=[EW])/i, /\s+/];

function normalizeText(text: string): string {
  return convertDigitsToAscii(text)
    .toUpperCase()
    .replace(/[\u2212\u2013\u2014]/g, "-")
    .replace(/[,\u066B]/g, ".")
    .replace(UNIT_SYMBOL_PATTERN, " ")
    .trim();
}

/** Reads decimal degrees, with a comma or a point, or degrees and minutes with optional seconds. */
export function parseCoordinate(text: string, axis: CoordinateAxis): ParsedCoordinate {
  if (text.trim() === "") return { errorCode: "empty" };
  const match = text.length <= MAX_TEXT_LENGTH && COORDINATE_PATTERN.exec(normalizeText(text));
  const [, prefix = "", parts = "", suffix = ""] = match || [];
  if (!PARTS_PATTERN.test(parts) || (prefix && suffix)) return { errorCode: "malformed" };

  const sign = prefix || suffix || "+";
  if (!`+-${HEMISPHERES[axis]}`.includes(sign)) return { errorCode: "wrong_axis" };
  const [degrees = 0, minutes = 0, seconds = 0] = parts.split(" ").map(Number);
  if (minutes >= 60 || seconds >= 60) return { errorCode: "malformed" };
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  if (magnitude > MAX_DEGREES[axis]) return { errorCode: "out_of_range" };
  return { degrees: "-SW".includes(sign) && magnitude > 0 ? -magnitude : magnitude };
}

/**
 * Splits pasted text that holds a latitude and then a longitude, such as "52.73, -4.08". Returns undefined
 * for any other text, including one that is also a valid single coordinate, such as "52,73" or "52 43".
 */
export function splitCoordinatePair(text: string): Record<CoordinateAxis, string> | undefined {
  if (parseCoordinate(text, "lat").errorCode !== "malformed") return undefined;
  for (const separator of PAIR_SEPARATOR_PATTERNS) {
    const [lat = "", lon = "", ...otherParts] = text.trim().split(separator);
    const isPair = !parseCoordinate(lat, "lat").errorCode && !parseCoordinate(lon, "lon").errorCode;
    if (isPair && otherParts.length === 0) return { lat: lat.trim(), lon: lon.trim() };
  }
  return undefined;
}
