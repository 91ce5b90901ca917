import { isAmbiguousNumber, toPointDecimal } from "../../../imports/decimal-commas.ts";

const CONDITION_PATTERN = /^(?<keyword>if|unless) (?<condition>.+)$/i;
const COMPARISON_PATTERN = /^(?<name>.*?)(?<operator>!=|<=|>=|=|<|>)(?<operand>.*)$/;
const SIZE_PATTERN = /^(?<name>.+):(?<size>\d+(?:[.,]\d+)?)cm$/i;
const QUOTES_PATTERN = /^["'“”‘’„«]\s*|\s*["'“”‘’»]$/g;

export interface Comparison {
  operator: string;
  operand: string;
}

/** `{name}` or `{name:6cm}`. */
export interface ValueSyntax {
  type: "value";
  name: string;
  sizeCm: number | undefined;
}

/** `{#name}`, `{#if name}`, `{#unless name}` or `{#if name = operand}`. */
export interface BlockStartSyntax {
  type: "block_start";
  name: string;
  keyword: string | undefined;
  comparison: Comparison | undefined;
}

/** `{/name}`, `{/if}`, `{/unless}` or `{/}`. */
export interface BlockEndSyntax {
  type: "block_end";
  name: string;
}

/** Word's AutoCorrect turns a hyphen into a dash. */
function normalizeName(text: string): string {
  return text.replaceAll(" ", "").replace(/\p{Pd}/gu, "-");
}

function parseBlockStart(text: string): BlockStartSyntax {
  const { keyword, condition = text } = CONDITION_PATTERN.exec(text)?.groups ?? {};
  const { name = condition, operator, operand = "" } = COMPARISON_PATTERN.exec(condition)?.groups ?? {};
  return {
    type: "block_start",
    name: normalizeName(name),
    keyword: keyword?.toLowerCase(),
    comparison: operator ? { operator, operand: operand.trim().replace(QUOTES_PATTERN, "") } : undefined,
  };
}

function parseValue(text: string): ValueSyntax {
  const { name = text, size } = SIZE_PATTERN.exec(text)?.groups ?? {};
  return { type: "value", name, sizeCm: size ? Number(size.replace(",", ".")) : undefined };
}

/** `placeholder` includes its braces. Spaces and invisible formatting characters are ignored. */
export function parsePlaceholder(placeholder: string): ValueSyntax | BlockStartSyntax | BlockEndSyntax {
  const text = placeholder
    .slice(1, -1)
    .replace(/\p{Cf}/gu, "")
    .replace(/\s+/g, " ")
    .trim();
  if (text.startsWith("#")) return parseBlockStart(text.slice(1).trim());
  if (text.startsWith("/")) return { type: "block_end", name: parseBlockStart(text.slice(1).trim()).name };
  return parseValue(normalizeName(text));
}

/** "2,5" gives "2.5". "1,250" and any other text stay as they are. */
export function normalizeOperand(operand: string): string {
  return isAmbiguousNumber(operand) ? operand : toPointDecimal(operand);
}

export function foldCase(text: string): string {
  return text.normalize().toLowerCase();
}

export function isMatchingEnd(start: BlockStartSyntax, end: BlockEndSyntax): boolean {
  return ["", start.keyword, foldCase(start.name)].includes(foldCase(end.name));
}

export function formatBlockEnd({ keyword, name }: BlockStartSyntax): string {
  return `{/${keyword ?? name}}`;
}
