import {
  findFunction,
  listTokens,
  parseExpression,
  quoteText,
  replaceTokens,
  type Token,
} from "@cairnfield/form-engine/authoring";
import { parseBoolean } from "../questions/booleans.ts";

const SMART_QUOTE_PATTERN = /[‘’‚“”„]/;

function isParsable(source: string): boolean {
  return parseExpression(source).status === "parsed";
}

/** As in `'oak’ or ${tree} = ‘ash'`, which parses as one text. */
function isUnclosedText({ kind, text }: Token): boolean {
  return kind === "string" && /^['"]/.test(text) && SMART_QUOTE_PATTERN.test(text) && text.includes("${");
}

/** An apostrophe inside a text stays as it is. */
function straightenDelimiters(source: string): string {
  return replaceTokens(source, ({ kind, text }) => {
    if (kind !== "string" || !SMART_QUOTE_PATTERN.test(text.charAt(0))) return undefined;
    return /^[“”]/.test(text) ? `"${text.slice(1, -1)}"` : quoteText(text.slice(1, -1));
  });
}

/** A pasted rule has `&gt;` and `&lt;` from an XForm's XML, or invisible marks from right-to-left text. */
function removePasteArtifacts(source: string): string {
  if (!/[&\p{Cf}]/u.test(source) || isParsable(source)) return source;
  const unescapedSource = source.replaceAll("&gt;", ">").replaceAll("&lt;", "<");
  return replaceTokens(unescapedSource, ({ text }) => (/^\p{Cf}$/u.test(text) ? "" : undefined));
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

function lowercaseKeywords(source: string): string {
  if (!/\b(?:AND|And|OR|Or|DIV|MOD|NULL)\b|[A-Z][\w-]{0,30}\s*\(/.test(source)) return source;
  const isParsed = isParsable(source);
  return replaceTokens(source, (token, index, tokens) =>
    findLowercaseToken(token, tokens[index + 1], isParsed),
  );
}

/** Normalizes spreadsheet syntax: smart quotes, `TRUE` for `true()`, and `AND`, `OR` or `IF(` in capitals. */
export function normalizeSpelling(cell: string): string {
  if (/^(?:yes|no|true|false)$/i.test(cell)) return `${String(parseBoolean(cell))}()`;
  const source = lowercaseKeywords(removePasteArtifacts(cell));
  if (!SMART_QUOTE_PATTERN.test(source)) return source;
  if (isParsable(source) && !listTokens(source).some(isUnclosedText)) return straightenDelimiters(source);
  // Autocorrect curls any of the quotes, so they need not come in pairs.
  return normalizeSpelling(cell.replace(/[‘’‚]/g, "'").replace(/[“”„]/g, '"'));
}
