import ISO6391 from "iso-639-1";
import { getEnglishLanguageName } from "~/text/language-names";
import { createSlug, deriveColumnName } from "./choice-values";

export type ColumnRole =
  | { kind: "value" }
  | { kind: "label"; language: string }
  | { kind: "property"; name: string }
  /** `language` is set for a label in a language that the survey does not have. */
  | { kind: "ignored"; language?: string };

export interface ImportTarget {
  defaultLang: string;
  languages: readonly string[];
  /** The list's property names, those that its cascade reads first. */
  columns: readonly string[];
}

/** In order of preference, for a table that has several. */
const VALUE_HEADINGS = ["value", "stored_value", "code", "name", "id"];
const LIST_NAME_HEADING = "list_name";
const LABEL_HEADING_PATTERN = /^labels?(?:$|[\s:_(-]+(.*))/i;
const CODE_PATTERN = /^(?:[\p{Ll}\d_.-]+|[\p{Lu}\d_.-]+)$/u;

function listLanguageNames(language: string): string[] {
  return [language, getEnglishLanguageName(language), ISO6391.getNativeName(language)].map(createSlug);
}

/** Reads "es", "Spanish", "Español" or "Spanish (es)". */
function findLanguage(text: string, languages: readonly string[]): string | undefined {
  const names = [text, ...text.normalize("NFKC").split("(").reverse()]
    .map(createSlug)
    .filter((name) => name !== "");
  return names.flatMap((name) =>
    languages.filter((language) => listLanguageNames(language).includes(name)),
  )[0];
}

function findLabelRole(heading: string, { defaultLang, languages }: ImportTarget): ColumnRole | undefined {
  const labelMatch = LABEL_HEADING_PATTERN.exec(heading);
  if (labelMatch && !labelMatch[1]) return { kind: "label", language: defaultLang };
  const languageText = labelMatch?.[1] ?? heading;
  const language = findLanguage(languageText, languages);
  if (language !== undefined) return { kind: "label", language };
  return labelMatch || ISO6391.getCode(heading) ? { kind: "ignored", language: languageText } : undefined;
}

export function createPropertyRole(
  heading: string | undefined,
  index: number,
  target: ImportTarget,
): ColumnRole {
  const name = deriveColumnName(heading || String(index + 1));
  return {
    kind: "property",
    name: target.columns.find((column) => deriveColumnName(column) === name) ?? name,
  };
}

export function getRoleKey(role: ColumnRole): string {
  if (role.kind === "label") return `label ${role.language}`;
  return role.kind === "property" ? `property ${role.name}` : role.kind;
}

export function isValueHeading(cell: string): boolean {
  return VALUE_HEADINGS.includes(createSlug(cell));
}

export function isLabelHeading(cell: string): boolean {
  return /^labels?(?:$|:)/i.test(cell);
}

export function isHeaderRow(row: readonly string[], target: ImportTarget): boolean {
  const hasKeyword = row.some((cell) => isValueHeading(cell) || isLabelHeading(cell));
  // "English" alone, or beside "en", is more likely a choice than a heading.
  const languages = row.flatMap((cell) => findLanguage(cell, target.languages) ?? []);
  return hasKeyword || new Set(languages).size > 1;
}

function guessRolesFromHeadings(headings: readonly string[], target: ImportTarget): ColumnRole[] {
  const slugs = headings.map(createSlug);
  const labelRoles = headings.map((heading) => findLabelRole(heading, target));
  const defaultLabelRole: ColumnRole = { kind: "label", language: target.defaultLang };
  // "name" is XLSForm's stored value, but with no label beside it it is what people read.
  const hasDefaultLabel = labelRoles.some(
    (role) => role?.kind === "label" && role.language === target.defaultLang,
  );
  const labelIndex = hasDefaultLabel ? -1 : slugs.indexOf("name");
  const valueIndex = VALUE_HEADINGS.map((slug) => slugs.indexOf(slug)).find(
    (index) => index >= 0 && index !== labelIndex,
  );

  const roles = headings.map((heading, index): ColumnRole => {
    if (index === labelIndex) return defaultLabelRole;
    if (index === valueIndex) return { kind: "value" };
    if (slugs[index] === LIST_NAME_HEADING) return { kind: "ignored" };
    return labelRoles[index] ?? createPropertyRole(heading, index, target);
  });
  const propertyIndex = roles.findIndex(({ kind }) => kind === "property");
  const hasLabel = roles.some(({ kind }) => kind === "label");
  return hasLabel || propertyIndex < 0 ? roles : roles.with(propertyIndex, defaultLabelRole);
}

function guessRolesFromCells(rows: readonly string[][], target: ImportTarget): ColumnRole[] {
  const [firstRow = []] = rows;
  const hasValues = firstRow.length > 1 && rows.every(([cell = ""]) => CODE_PATTERN.test(cell));
  const leadingRoles: ColumnRole[] = [{ kind: "label", language: target.defaultLang }];
  if (hasValues) leadingRoles.unshift({ kind: "value" });
  return firstRow.map((_cell, index): ColumnRole => {
    const name = target.columns[index - leadingRoles.length];
    return (
      leadingRoles[index] ??
      (name ? { kind: "property", name } : createPropertyRole(undefined, index, target))
    );
  });
}

/** A column that is empty, or repeats an earlier column's role, is ignored. */
export function guessColumnRoles(
  rows: readonly string[][],
  hasHeader: boolean,
  target: ImportTarget,
): ColumnRole[] {
  const isFilled = (rows[0] ?? []).map((_cell, index) => rows.some((row) => row[index]));
  const filledRows = isFilled.includes(false)
    ? rows.map((row) => row.filter((_cell, index) => isFilled[index]))
    : rows;
  const roles = hasHeader
    ? guessRolesFromHeadings(filledRows[0] ?? [], target)
    : guessRolesFromCells(filledRows, target);
  const keys = roles.map(getRoleKey);
  const distinctRoles = roles.map((role, index) =>
    role.kind === "ignored" || keys.indexOf(getRoleKey(role)) === index ? role : undefined,
  );
  return isFilled.map((hasCells) => (hasCells ? distinctRoles.shift() : undefined) ?? { kind: "ignored" });
}

/** Gives `role` to the column at `index`. A column that had it is ignored from then on. */
export function assignColumnRole(
  roles: readonly ColumnRole[],
  index: number,
  role: ColumnRole,
): ColumnRole[] {
  return roles.map((other, otherIndex) => {
    if (otherIndex === index) return role;
    return other.kind !== "ignored" && getRoleKey(other) === getRoleKey(role) ? { kind: "ignored" } : other;
  });
}
