import {
  findFunction,
  parseExpression,
  quoteText,
  replaceTokens,
  type Token,
} from "@cairnfield/form-engine/authoring";

const SMART_QUOTE_PATTERN = /[‘’‚“”„]/;

function isParsable(source: string): boolean {
  return parseExpression(source).status === "parsed";
}

/** Autocorrect curls any of the quotes. An apostrophe inside a correctly quoted text stays as it is. */
function straightenQuotes(source: string): string {
  if (!SMART_QUOTE_PATTERN.test(source)) return source;
  if (!isParsable(source)) return source.replace(/[‘’‚]/g, "'").replace(/[“”„]/g, '"');
  return replaceTokens(source, ({ kind, text }) => {
    if (kind !== "string" || !SMART_QUOTE_PATTERN.test(text.charAt(0))) return undefined;
    return /^[“”]/.test(text) ? `"${text.slice(1, -1)}"` : quoteText(text.slice(1, -1));
  });
}

/** Rules that are copied from an XForm's XML have `&gt;` and `&lt;`. */
function unescapeComparisons(source: string): string {
  if (!source.includes("&") || isParsable(source)) return source;
  return source.replaceAll("&gt;", ">").replaceAll("&lt;", "<");
}

function findLowercaseToken(
  { kind, text }: Token,
  nextToken: Token | undefined,
  isParsed: boolean,
): string | undefined {
  const lowercaseText = text.toLowerCase();
  if (kind !== "name" || text === lowercaseText) return undefined;
  if (lowercaseText === "null") return lowercaseText;
  if (nextToken?.text === "(" && findFunction(lowercaseText)) return lowercaseText;
  return !isParsed && /^(?:and|or|div|mod)$/.test(lowercaseText) ? lowercaseText : undefined;
}

/** Mends what a spreadsheet's habits do to an expression: smart quotes, and `AND`, `OR` or `IF(` in capitals. */
export function normalizeSpelling(cell: string): string {
  const source = unescapeComparisons(straightenQuotes(cell));
  if (!/\b(?:AND|And|OR|Or|DIV|MOD|NULL)\b|[A-Z][\w-]*\s*\(/.test(source)) return source;
  const isParsed = isParsable(source);
  return replaceTokens(source, (token, index, tokens) =>
    findLowercaseToken(token, tokens[index + 1], isParsed),
  );
}
