import type { LocalizedText } from "@cairnfield/form-engine";
import { getOwnValue } from "@cairnfield/form-engine/authoring";
import { ProblemError } from "../../../http/problem.ts";
import { escapeMarkup } from "../import/text/markup.ts";

export interface OutputSheet {
  name: string;
  /** The header is first. */
  rows: (string | null)[][];
}

/** A row's cells by header. */
export type OutputRow = Map<string, string | undefined>;

/** An optional column is written only when a row has a value for it. */
export function buildSheet(
  name: string,
  requiredHeaders: string[],
  optionalHeaders: string[],
  rows: OutputRow[],
): OutputSheet {
  const headers = [
    ...requiredHeaders,
    ...optionalHeaders.filter((header) => rows.some((row) => row.get(header)?.trim())),
  ];
  return {
    name,
    rows: [headers, ...rows.map((row) => headers.map((header) => row.get(header)?.trim() || null))],
  };
}

export function listTextHeaders(column: string, languages: string[]): string[] {
  return languages.map((language) => `${column}::${language}`);
}

export function listTextCells(
  column: string,
  languages: string[],
  texts: LocalizedText | undefined,
): [string, string][] {
  return languages.map((language) => [
    `${column}::${language}`,
    escapeMarkup(getOwnValue(texts, language)?.trim() ?? ""),
  ]);
}

/** An import trims each cell, which would change a value that answers are compared with. */
export function assertTrimmed(value: string, description: string): string {
  if (value === value.trim()) return value;
  throw new ProblemError(
    "invalid_request",
    `${description} has the value ${JSON.stringify(value)}, whose leading or trailing space an XLSForm cannot keep`,
  );
}
