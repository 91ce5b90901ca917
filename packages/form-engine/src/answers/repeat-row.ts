import { isUuid } from "../utils/uuid.ts";
import type { RepeatRow } from "./schema.ts";

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

function isRepeatRow(value: unknown): boolean {
  return isRecord(value) && isUuid(value.id) && isRecord(value.answers) && Object.keys(value).length === 2;
}

/** Checks the rows' own shape, not the answers inside them. */
export function isRepeatRowArray(value: unknown): value is RepeatRow[] {
  return Array.isArray(value) && value.every(isRepeatRow);
}
