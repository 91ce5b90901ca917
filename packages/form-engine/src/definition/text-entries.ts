import { getOwnValue } from "../utils/collections.ts";
import type { LocalizedText, SurveyDefinition } from "./schema.ts";

export const QUESTION_TEXT_FIELDS = ["labels", "hints", "requiredMsg", "constraintMsg"] as const;

/** Where one translatable text is. Indexes stay valid while only texts and languages change. */
export type TextEntry =
  | { questionIndex: number; field: (typeof QUESTION_TEXT_FIELDS)[number] }
  | { questionIndex: number; field: "choice"; listIndex: number; choiceIndex: number };

export function findTexts(
  { questions, choiceLists }: SurveyDefinition,
  entry: TextEntry,
): LocalizedText | undefined {
  return entry.field === "choice"
    ? choiceLists[entry.listIndex]?.items[entry.choiceIndex]?.labels
    : questions[entry.questionIndex]?.[entry.field];
}

export function getText(definition: SurveyDefinition, entry: TextEntry, language: string): string {
  return getOwnValue(findTexts(definition, entry), language) ?? "";
}

export function isTextMissing(definition: SurveyDefinition, entry: TextEntry, language: string): boolean {
  return getText(definition, entry, language).trim() === "";
}

/** Every text that exists in some language. A shared list's choices follow the first question that uses it. */
export function listTextEntries(definition: SurveyDefinition): TextEntry[] {
  const unlistedIndexes = new Map(definition.choiceLists.map(({ id }, listIndex) => [id, listIndex]));
  const entries = definition.questions.flatMap(({ choiceListId = "" }, questionIndex): TextEntry[] => {
    const ownEntries = QUESTION_TEXT_FIELDS.map((field) => ({ questionIndex, field }));
    const listIndex = unlistedIndexes.get(choiceListId);
    if (listIndex === undefined) return ownEntries;
    unlistedIndexes.delete(choiceListId);
    const choices = definition.choiceLists[listIndex]?.items ?? [];
    return [
      ...ownEntries,
      ...choices.map((_, choiceIndex): TextEntry => ({
        questionIndex,
        field: "choice",
        listIndex,
        choiceIndex,
      })),
    ];
  });
  return entries.filter((entry) =>
    definition.languages.some((language) => !isTextMissing(definition, entry, language)),
  );
}

export function countMissingTexts(
  definition: SurveyDefinition,
  entries: TextEntry[],
  language: string,
): number {
  return entries.filter((entry) => isTextMissing(definition, entry, language)).length;
}
