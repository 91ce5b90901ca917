interface Token {
  kind: "text" | "reference" | "delimiter";
  /** For a reference, the question's name. */
  text: string;
  position: number;
}

interface TemplatePart extends Token {
  kind: "text" | "reference";
  isBold: boolean;
  isItalic: boolean;
}

// In order: a reference, an escaped character, a run of emphasis delimiters, plain text.
const TOKEN_PATTERN = /\$\{([^{}]+)\}|\\([*_\\])|(\*+|_+)|[^$\\*_]+|[$\\]/g;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}$}]/u;
const MAX_DELIMITER_LENGTH = 3;

/** Splits a label into text and `${name}` references, styled by Markdown's `*`, `_`, `**` and `__`. */
export function parseTextTemplate(template: string): TemplatePart[] {
  const tokens = Array.from(template.matchAll(TOKEN_PATTERN), createToken);
  const depthChanges = pairDelimiters(tokens, template);
  const parts: TemplatePart[] = [];
  let boldDepth = 0;
  let italicDepth = 0;
  for (const token of tokens) {
    const depthChange = depthChanges.get(token);
    if (depthChange === undefined) {
      const kind = token.kind === "reference" ? "reference" : "text";
      parts.push({
        kind,
        text: token.text,
        position: token.position,
        isBold: boldDepth > 0,
        isItalic: italicDepth > 0,
      });
      continue;
    }
    // One delimiter is italic, two are bold and three are both.
    if (token.text.length !== 1) boldDepth += depthChange;
    if (token.text.length !== 2) italicDepth += depthChange;
  }
  return parts;
}

function createToken(match: RegExpExecArray): Token {
  const [text, questionName, escapedCharacter, delimiter] = match;
  const position = match.index;
  if (questionName) return { kind: "reference", text: questionName.trim(), position };
  if (delimiter && delimiter.length <= MAX_DELIMITER_LENGTH) return { kind: "delimiter", text, position };
  return { kind: "text", text: escapedCharacter ?? text, position };
}

/** Maps each opening delimiter to 1 and its closing delimiter to -1. An unpaired one stays literal text. */
function pairDelimiters(tokens: readonly Token[], template: string): Map<Token, number> {
  const depthChanges = new Map<Token, number>();
  const openersByText = new Map<string, Token>();
  for (const token of tokens) {
    if (token.kind !== "delimiter") continue;
    const previousCharacter = template.charAt(token.position - 1);
    const nextCharacter = template.charAt(token.position + token.text.length);
    const opener = openersByText.get(token.text);
    if (opener && canDelimit(token, previousCharacter, nextCharacter)) {
      depthChanges.set(opener, 1).set(token, -1);
      openersByText.delete(token.text);
    } else if (canDelimit(token, nextCharacter, previousCharacter)) {
      openersByText.set(token.text, token);
    }
  }
  return depthChanges;
}

/** Keeps "2 * 3 * 4" and "plot_id_code" literal. */
function canDelimit(token: Token, innerCharacter: string, outerCharacter: string): boolean {
  if (innerCharacter.trim() === "") return false;
  return token.text.startsWith("*") || !WORD_CHARACTER_PATTERN.test(outerCharacter);
}
