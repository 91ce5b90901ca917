import { listDuplicates } from "../utils/collections.ts";
import { createQuestionIssue, type DefinitionIssue } from "./issue.ts";
import type { ChoiceList, Question, SurveyDefinition } from "./schema.ts";

/** Checks the choice lists and the questions that use them. */
export function listChoiceIssues({ questions, choiceLists }: SurveyDefinition): DefinitionIssue[] {
  const questionNamesByListId = indexQuestionNamesByListId(questions);
  const issues = choiceLists.flatMap((list) =>
    listChoiceValueIssues(list, questionNamesByListId.get(list.id)),
  );
  const listsById = new Map(choiceLists.map((list) => [list.id, list]));
  // Expressions read a multiple choice as space-separated values.
  const listsWithWhitespace = new Set(
    choiceLists.filter(({ items }) => items.some(({ value }) => /\s/.test(value))),
  );

  for (const question of questions) {
    const { choiceListId } = question;
    if (choiceListId === undefined) continue;
    const list = listsById.get(choiceListId);
    if (!list) {
      const message = `choice list "${choiceListId}" is not in the survey`;
      issues.push(createQuestionIssue(question, "choiceListId", "unknown_name", message));
    } else if (list.items.length === 0) {
      const message = `choice list "${choiceListId}" is empty`;
      issues.push(createQuestionIssue(question, "choiceListId", "missing_value", message));
    } else if (question.type === "select_multiple" && listsWithWhitespace.has(list)) {
      const message = `select_multiple cannot use choice list "${choiceListId}", whose values contain whitespace`;
      issues.push(createQuestionIssue(question, "choiceListId", "invalid_value", message));
    }
  }
  return issues;
}

/** The name of the first question that uses each choice list, by the list's id. */
export function indexQuestionNamesByListId(questions: readonly Question[]): Map<string | undefined, string> {
  return new Map([...questions].reverse().map(({ choiceListId, name }) => [choiceListId, name]));
}

function listChoiceValueIssues(
  { id, items }: ChoiceList,
  questionName: string | undefined,
): DefinitionIssue[] {
  // A cascade may repeat a value under different properties, such as a "Central" ward in two districts.
  const duplicates = listDuplicates(items, ({ value, properties = {} }) =>
    JSON.stringify([value, properties]),
  );
  const issues = duplicates.map(({ value }): DefinitionIssue => ({
    code: "duplicate_value",
    questionName,
    field: "choiceLists",
    message: `value "${value}" is not unique in choice list "${id}"`,
  }));
  if (items.some(({ value }) => value.trim() === "")) {
    issues.push({
      code: "missing_value",
      questionName,
      field: "choiceLists",
      message: `choice list "${id}" has an empty value`,
    });
  }
  return issues;
}
