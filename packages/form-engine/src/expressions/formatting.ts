import type { ExpressionNode } from "./syntax-tree.ts";
import { toText } from "./values.ts";

export function formatReference(name: string): string {
  return `\${${name}}`;
}

/** The language has no escapes, so text with both kinds of quote is built with `concat`. */
export function quoteText(text: string): string {
  if (!text.includes("'")) return `'${text}'`;
  if (!text.includes('"')) return `"${text}"`;
  return `concat('${text.split("'").join(`', "'", '`)}')`;
}

/** The text of a constant as authors write one, such as `-1` or `date('2030-12-31')`. Otherwise undefined. */
export function readLiteral(node: ExpressionNode): string | undefined {
  if (node.kind === "literal") return toText(node.value);
  if (node.kind === "negation" && node.operand.kind === "literal") return `-${toText(node.operand.value)}`;
  if (node.kind !== "call" || (node.name !== "concat" && node.name !== "date")) return undefined;
  return node.args.every(({ kind }) => kind === "literal") ? node.args.map(readLiteral).join("") : undefined;
}
