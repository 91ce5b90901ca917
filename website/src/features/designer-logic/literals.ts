import { parseAnswer, quoteText, toText } from "@cairnfield/form-engine/authoring";

/** How typed text becomes a literal. `any` is a number when the text reads as one. */
export type LiteralKind = "text" | "choice" | "integer" | "decimal" | "date" | "time" | "any";

/** Reads `text` as the form reads an answer of that type. */
function normalizeText(text: string, type: "integer" | "decimal" | "date" | "time"): string | undefined {
  const { answer } = parseAnswer({ id: type, name: type, type, order: 0, labels: {} }, text);
  return typeof answer === "string" || typeof answer === "number" ? toText(answer) : undefined;
}

/** The expression for typed `text`, or undefined when it is empty or not a value of that kind. */
export function formatLiteral(text: string, kind: LiteralKind): string | undefined {
  if (text === "") return undefined;
  switch (kind) {
    case "text":
    case "choice":
      return quoteText(text);
    case "integer":
    case "decimal":
      return normalizeText(text, kind);
    case "date":
      return normalizeText(text, kind) && `date('${text}')`;
    case "time":
      return normalizeText(text, kind) && quoteText(text);
    case "any":
      return normalizeText(text, "decimal") ?? quoteText(text);
  }
}
