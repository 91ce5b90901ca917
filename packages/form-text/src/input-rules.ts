import { hasAppearance, type Question } from "@cairnfield/form-engine";

const MAX_INLINE_CHOICE_COUNT = 10;
const SEARCH_APPEARANCES = ["minimal", "autocomplete", "search"];

/** Whether a choice question is a searchable list instead of cards. */
export function usesChoiceSearch(question: Question, choiceCount: number): boolean {
  return (
    choiceCount > MAX_INLINE_CHOICE_COUNT ||
    SEARCH_APPEARANCES.some((appearance) => hasAppearance(question, appearance))
  );
}

/** Whether the user can neither add nor delete rows of a repeat. */
export function hasFixedRows({ readOnly, repeatCount }: Question): boolean {
  return readOnly === true || Boolean(repeatCount?.trim());
}

export function toggleSign(text: string): string {
  const unsignedText = text.replace(/^\s*[-+\u2212]?/, "");
  return /^\s*[-\u2212]/.test(text) ? unsignedText : `-${unsignedText}`;
}
