import { groupItems } from "../utils/collections.ts";
import { createQuestionIssue, type DefinitionIssue } from "./issue.ts";
import { areTypesInterchangeable, NUMERIC_TYPES } from "./question-types.ts";
import type { QuestionType, SurveyDefinition } from "./schema.ts";

/** A name and type that a published version used. `version` is the latest that did. */
export interface PublishedQuestion {
  name: string;
  type: QuestionType;
  version: number;
}

// A calculation gives a number or text, and a single choice is stored as text.
const TEXT_COLUMN_TYPES: QuestionType[] = ["text", "barcode", "select_one", "calculate"];
const NUMBER_COLUMN_TYPES: QuestionType[] = [...NUMERIC_TYPES, "calculate"];
const ANSWERLESS_TYPES: QuestionType[] = ["note", "group"];

function canShareColumn(first: QuestionType, second: QuestionType): boolean {
  return (
    areTypesInterchangeable(first, second) ||
    [first, second].some((type) => ANSWERLESS_TYPES.includes(type)) ||
    [TEXT_COLUMN_TYPES, NUMBER_COLUMN_TYPES].some((types) => types.includes(first) && types.includes(second))
  );
}

/** The answers of every version share one column for each name, so a name keeps its kind of value. */
export function listTypeChangeIssues(
  definition: SurveyDefinition,
  publishedQuestions: readonly PublishedQuestion[],
): DefinitionIssue[] {
  const publishedByName = groupItems(publishedQuestions, ({ name }) => name);
  return definition.questions.flatMap((question) => {
    const earlierUses = publishedByName.get(question.name) ?? [];
    // Versions from before this rule may disagree with each other. The latest type stays publishable.
    const latestVersion = Math.max(...earlierUses.map(({ version }) => version));
    const isUnchanged = earlierUses.some(
      ({ type, version }) => version === latestVersion && type === question.type,
    );
    const conflict = earlierUses.find(({ type }) => !canShareColumn(type, question.type));
    if (!conflict || isUnchanged) return [];
    const message = `name "${question.name}" has type "${conflict.type}" in version ${conflict.version}, which is incompatible with "${question.type}"; use a new name`;
    return [createQuestionIssue(question, "type", "incompatible_type_change", message)];
  });
}
