import type { QuestionType } from "@cairnfield/form-engine";
import { quoteText, readLiteral } from "@cairnfield/form-engine/authoring";
import { formatLiteral, type LiteralKind } from "./literals";
import { isSourceOfTree, parseTree } from "./syntax-trees";

export interface DefaultValueFormat {
  /** Undefined when the type has no fixed default. */
  literalKind?: LiteralKind;
  /** The moment at which the response is started. */
  clock?: { label: string; source: string };
}

export type PlainDefault = { kind: "literal"; text: string } | { kind: "clock" };

const NOW = { label: "Now", source: "now()" };

/** A type that is missing here takes only an expression. */
export const DEFAULT_VALUE_FORMATS: Partial<Record<QuestionType, DefaultValueFormat>> = {
  text: { literalKind: "text" },
  barcode: { literalKind: "text" },
  integer: { literalKind: "integer" },
  decimal: { literalKind: "decimal" },
  range: { literalKind: "decimal" },
  calculate: { literalKind: "any" },
  select_one: { literalKind: "choice" },
  select_multiple: { literalKind: "choice" },
  date: { literalKind: "date", clock: { label: "Today", source: "today()" } },
  time: { literalKind: "time", clock: NOW },
  datetime: { clock: NOW },
};

export function formatPlainDefault(
  value: PlainDefault,
  { literalKind, clock }: DefaultValueFormat,
): string | undefined {
  return value.kind === "clock" ? clock?.source : literalKind && formatLiteral(value.text, literalKind);
}

/** Undefined when `source` needs the expression editor. */
export function parsePlainDefault(
  source: string | undefined,
  { literalKind, clock }: DefaultValueFormat,
): PlainDefault | undefined {
  if (source === undefined || source.trim() === "") return { kind: "literal", text: "" };
  const root = parseTree(source);
  if (!root) return undefined;
  if (isSourceOfTree(clock?.source, root)) return { kind: "clock" };
  const text = readLiteral(root);
  if (text === undefined || literalKind === undefined) return undefined;
  const literal = formatLiteral(text, literalKind);
  // A default is converted to its question's type, so a quoted number or date means the same.
  const isQuoted = literal !== undefined && literalKind !== "any" && isSourceOfTree(quoteText(text), root);
  return isQuoted || isSourceOfTree(literal, root) ? { kind: "literal", text } : undefined;
}
