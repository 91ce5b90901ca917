import escapeHtml from "escape-html";
import { DAY_MS } from "../../../units.ts";
import type { Cell, ColumnType } from "../../datasets/dataset.ts";
import { STYLE_INDEXES } from "./styles.ts";

// Excel counts days from here, but only from March 1900: it takes that year for a leap year.
const EPOCH_MS = Date.UTC(1899, 11, 30);
const MIN_DATE_MS = Date.UTC(1900, 2, 1);
const MAX_DATE_MS = Date.UTC(10_000, 0, 1) - 1;
const LETTER_COUNT = 26;

// What XML 1.0 forbids, a carriage return, which parsers drop, and an underscore that would start an escape.
const ESCAPED_CHARACTER_PATTERN = /[\x00-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[0-9A-Fa-f]{4})/g;

/** "A" for 0, "AA" for 26. */
export function getColumnLetters(columnIndex: number): string {
  const prefix =
    columnIndex < LETTER_COUNT ? "" : getColumnLetters(Math.floor(columnIndex / LETTER_COUNT) - 1);
  return prefix + String.fromCharCode("A".charCodeAt(0) + (columnIndex % LETTER_COUNT));
}

/** As ECMA-376's ST_Xstring, in which `_x000D_` is a carriage return. */
function escapeText(text: string): string {
  return escapeHtml(text).replace(
    ESCAPED_CHARACTER_PATTERN,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`,
  );
}

export function formatTextCell(reference: string, text: string, styleIndex: number): string {
  const space = text.trim() === text ? "" : ' xml:space="preserve"';
  return `<c r="${reference}" s="${styleIndex}" t="inlineStr"><is><t${space}>${escapeText(text)}</t></is></c>`;
}

/** Excel's count of days, in UTC. NaN if it has no such date. */
function toSerialNumber(text: string, type: "date" | "time" | "datetime"): number {
  if (type === "time") return Date.parse(`1970-01-01T${text}Z`) / DAY_MS;
  const timeMs = Date.parse(text);
  return timeMs >= MIN_DATE_MS && timeMs <= MAX_DATE_MS ? (timeMs - EPOCH_MS) / DAY_MS : NaN;
}

/** Text is always an inline string, so it is never a formula and keeps its leading zeros. */
export function formatCell(reference: string, cell: Cell, type: ColumnType): string {
  if (cell === null) return "";
  if (typeof cell === "number") return `<c r="${reference}"><v>${cell}</v></c>`;
  if (type === "date" || type === "time" || type === "datetime") {
    const serialNumber = toSerialNumber(cell, type);
    if (!Number.isNaN(serialNumber)) {
      return `<c r="${reference}" s="${STYLE_INDEXES[type]}"><v>${serialNumber}</v></c>`;
    }
  }
  return formatTextCell(reference, cell, STYLE_INDEXES.text);
}
