import type { ChoiceList, Question, SurveyDefinition } from "@cairnfield/form-engine";
import { getOrCreateValue, NAME_PATTERN_SOURCE } from "@cairnfield/form-engine/authoring";

// `${name}` or `../name`.
const REFERENCE_PATTERN = new RegExp(String.raw`\$\{\s*([^{}\s]+)\s*\}|\.\./(${NAME_PATTERN_SOURCE})`, "gu");

// Edits share unchanged objects, so a keystroke scans only the question that it changed.
const namesBySource = new WeakMap<Question | ChoiceList, string[]>();

export function listTextReferences(text: string | undefined): string[] {
  return Array.from(text?.matchAll(REFERENCE_PATTERN) ?? [], (match) => match[1] ?? match[2] ?? "");
}

/** Every string of a question, translations included, or every label of a list. */
function listSourceTexts(source: Question | ChoiceList): string[] {
  if ("items" in source) return source.items.flatMap(({ labels }) => Object.values(labels));
  return Object.values(source)
    .flatMap((value): unknown[] => (typeof value === "object" ? Object.values(value) : [value]))
    .filter((value) => typeof value === "string");
}

/** The question names that `source` mentions in its expressions and texts. */
function listReferences(source: Question | ChoiceList): string[] {
  return getOrCreateValue(namesBySource, source, () =>
    listTextReferences(listSourceTexts(source).join("\n")),
  );
}

/** Includes names that no question has any more. */
export function collectReferencedNames(definition: SurveyDefinition): Set<string> {
  return new Set([
    ...definition.questions.flatMap(listReferences),
    ...definition.choiceLists.flatMap(listReferences),
    ...listTextReferences(definition.responseTitle),
  ]);
}

/** The questions that mention any of `names`, themselves or in their choices. */
export function listReferringQuestions(definition: SurveyDefinition, names: ReadonlySet<string>): Question[] {
  function isReferring(source: Question | ChoiceList): boolean {
    return listReferences(source).some((name) => names.has(name));
  }
  const listIds = new Set(definition.choiceLists.filter(isReferring).map(({ id }) => id));
  return definition.questions.filter(
    (question) => isReferring(question) || listIds.has(question.choiceListId ?? ""),
  );
}
