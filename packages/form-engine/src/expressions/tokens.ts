import { IDENTIFIER_PATTERN_SOURCE, NUMBER_PATTERN_SOURCE, PATH_PATTERN_SOURCE } from "./parser.ts";

const TOKEN_KINDS = ["string", "reference", "number", "path", "keyword", "name", "symbol"] as const;

export interface Token {
  kind: (typeof TOKEN_KINDS)[number];
  text: string;
  from: number;
  to: number;
}

const PATTERNS_BY_KIND: Record<Token["kind"], string> = {
  string: `'[^']*'?|"[^"]*"?|[‘’][^‘’']*[‘’']?|[“”][^“”"]*[“”"]?`,
  reference: String.raw`\$\{(?:[^{}$]*\}|[\p{L}\p{M}\p{N}_.\-]*)`,
  number: NUMBER_PATTERN_SOURCE,
  path: PATH_PATTERN_SOURCE,
  keyword: String.raw`(?:or|and|not|div|mod)(?![\p{L}\p{N}_-])`,
  name: IDENTIFIER_PATTERN_SOURCE,
  symbol: String.raw`[<>=!]=|\S`,
};

const TOKEN_PATTERN = new RegExp(TOKEN_KINDS.map((kind) => `(${PATTERNS_BY_KIND[kind]})`).join("|"), "gu");

/**
 * Splits `source` for colouring and for edits in place. Unlike the engine's parser it accepts unfinished
 * text, and it never decides what an expression means.
 */
export function listTokens(source: string): Token[] {
  return Array.from(source.matchAll(TOKEN_PATTERN), (match) => ({
    kind: TOKEN_KINDS.find((_kind, index) => match[index + 1] !== undefined) ?? "symbol",
    text: match[0],
    from: match.index,
    to: match.index + match[0].length,
  }));
}

/** Replaces each token for which `getReplacement` returns text, and keeps the author's spacing. */
export function replaceTokens(
  source: string,
  getReplacement: (token: Token, index: number, tokens: Token[]) => string | undefined,
): string {
  const tokens = listTokens(source);
  const parts = tokens.map(
    (token, index) =>
      source.slice(tokens[index - 1]?.to ?? 0, token.from) +
      (getReplacement(token, index, tokens) ?? token.text),
  );
  return parts.join("") + source.slice(tokens.at(-1)?.to ?? 0);
}

/** The question that `${name}` or `../name` reads. A lone `.` gives ".". */
export function getReferenceName(token: Token | undefined): string | undefined {
  if (token?.kind === "path") return token.text.split("/").at(-1);
  return token?.kind === "reference" && token.text.endsWith("}") ? token.text.slice(2, -1).trim() : undefined;
}

/** The token that an issue at `position` is about: the last one when `position` is past the end. */
export function findTokenAt(tokens: readonly Token[], position: number): Token | undefined {
  return tokens.find(({ to }) => to > position) ?? tokens.at(-1);
}
