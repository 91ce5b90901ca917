import { hasAppearance, type LocalizedText, type Question, type QuestionType } from "@cairnfield/form-engine";
import { splitWords } from "@cairnfield/form-engine/authoring";
import { quoteExcerpt } from "../issue-log.ts";
import type { QuestionDraft } from "./question-draft.ts";

export const HIDDEN_APPEARANCE = "hidden";
/** This product's own: shows a question that XLSForm would hide. */
export const VISIBLE_APPEARANCE = "visible";

const SEARCHABLE_LIST = ["minimal", "autocomplete", "search"];

/** What the app shows, or what its standard control already does. */
const SUPPORTED_APPEARANCES: Partial<Record<QuestionType, string[]>> = {
  text: ["multiline", "numbers"],
  select_one: [...SEARCHABLE_LIST, "quick"],
  select_multiple: SEARCHABLE_LIST,
  range: ["rating"],
  geopoint: ["maps", "placement-map"],
  group: ["field-list"],
  repeat: ["field-list", "table"],
};

/** XLSForm never shows a calculate, nor a calculated question with no text. The engine shows what has a label. */
export function needsHiddenAppearance({ type, labels, hints, calculation }: Question): boolean {
  const hasText = (texts: LocalizedText = {}): boolean =>
    Object.values(texts).some((text) => text.trim() !== "");
  if (type === "calculate") return hasText(labels);
  return Boolean(calculation?.trim()) && !hasText(labels) && !hasText(hints);
}

export function isInvisible(question: Question): boolean {
  const isUnlabelledCalculate = question.type === "calculate" && Object.keys(question.labels).length === 0;
  return isUnlabelledCalculate || hasAppearance(question, HIDDEN_APPEARANCE);
}

function convertWord(word: string, draft: QuestionDraft): string[] {
  const { question } = draft;
  const lowercaseWord = word.toLowerCase();
  if (question.type === "photo" && (lowercaseWord === "signature" || lowercaseWord === "draw")) {
    question.type = "signature";
    if (lowercaseWord === "draw") draft.addWarning("appearance", "The drawing is made on a signature pad.");
    return [];
  }
  if (lowercaseWord === "label" && question.choiceListId !== undefined) {
    Object.assign(question, { readOnly: true, required: undefined });
    draft.addWarning("appearance", "The heading of a grid is shown as a question that cannot be answered.");
    return [word];
  }
  if (lowercaseWord === "table-list") {
    draft.addWarning("appearance", "A table-list is shown as one page of questions, not as a grid.");
    return ["field-list"];
  }
  const supportedWords = [
    HIDDEN_APPEARANCE,
    VISIBLE_APPEARANCE,
    ...(SUPPORTED_APPEARANCES[question.type] ?? []),
  ];
  if (supportedWords.includes(lowercaseWord)) return [lowercaseWord];
  const message = lowercaseWord.startsWith("ex:")
    ? "The app opens no other app, so the answer is entered by hand."
    : `The appearance ${quoteExcerpt(word)} has no effect here.`;
  draft.addWarning("appearance", message);
  return [word];
}

/** Call after the texts and the calculation are set. An appearance with no effect is kept for a later export. */
export function applyAppearance(draft: QuestionDraft): void {
  const { question } = draft;
  const cell = draft.getCell("appearance").replace(/\bfield[ _]?list\b/i, "field-list");
  if (/\bsearch\s*\(/i.test(cell)) {
    const message = `${draft.getQuotedName()} takes its choices from search(), which is not supported. Use select_one_from_file.`;
    draft.reject("appearance", message);
    return;
  }
  const words = splitWords(`${question.appearance ?? ""} ${cell}`).flatMap((word) =>
    convertWord(word, draft),
  );
  const isVisible = words.includes(VISIBLE_APPEARANCE);
  if (needsHiddenAppearance(question) && !isVisible && !words.includes(HIDDEN_APPEARANCE))
    words.push(HIDDEN_APPEARANCE);
  question.appearance = words.filter((word) => word !== VISIBLE_APPEARANCE).join(" ") || undefined;
}
