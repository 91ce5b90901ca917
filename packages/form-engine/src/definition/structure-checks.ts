import { MAX_CHOICE_COUNT, MAX_QUESTION_COUNT } from "../limits.ts";
import { listDuplicates } from "../utils/collections.ts";
import { createQuestionIssue, type DefinitionIssue } from "./issue.ts";
import type { Question, SurveyDefinition } from "./schema.ts";

/** Runs before every other check, so that an oversized definition is refused without being parsed. */
export function listLimitIssues({ questions, choiceLists }: SurveyDefinition): DefinitionIssue[] {
  const issues: DefinitionIssue[] = [];
  if (questions.length > MAX_QUESTION_COUNT) {
    const message = `question count ${questions.length} exceeds MAX_QUESTION_COUNT ${MAX_QUESTION_COUNT}`;
    issues.push({ code: "limit_exceeded", field: "questions", message });
  }
  const choiceCount = choiceLists.reduce((total, list) => total + list.items.length, 0);
  if (choiceCount > MAX_CHOICE_COUNT) {
    const message = `choice count ${choiceCount} exceeds MAX_CHOICE_COUNT ${MAX_CHOICE_COUNT}`;
    issues.push({ code: "limit_exceeded", field: "choiceLists", message });
  }
  return issues;
}

/** Checks the unique ids and names, and the parents, that the question tree is built from. */
export function listStructureIssues(
  questions: readonly Question[],
  questionsById: ReadonlyMap<string, Question>,
): DefinitionIssue[] {
  return [
    ...listDuplicateIssues(questions, "id"),
    ...listDuplicateIssues(questions, "name"),
    ...questions
      .map((question) => findParentIssue(question, questionsById))
      .filter((issue) => issue !== undefined),
  ];
}

function listDuplicateIssues(questions: readonly Question[], field: "id" | "name"): DefinitionIssue[] {
  return listDuplicates(questions, (question) => question[field]).map((question) =>
    createQuestionIssue(question, field, "duplicate_value", `${field} "${question[field]}" is not unique`),
  );
}

function findParentIssue(
  question: Question,
  questionsById: ReadonlyMap<string, Question>,
): DefinitionIssue | undefined {
  const { parentGroupId, parentRepeatId } = question;
  const repeat = parentRepeatId === undefined ? undefined : questionsById.get(parentRepeatId);
  if (parentRepeatId !== undefined && repeat?.type !== "repeat") {
    const message = `parentRepeatId "${parentRepeatId}" is not the id of a repeat`;
    return createQuestionIssue(question, "parentRepeatId", "invalid_parent", message);
  }
  if (parentGroupId === undefined) return undefined;
  const group = questionsById.get(parentGroupId);
  if (group?.type !== "group") {
    const message = `parentGroupId "${parentGroupId}" is not the id of a group`;
    return createQuestionIssue(question, "parentGroupId", "invalid_parent", message);
  }
  if (group.parentRepeatId === parentRepeatId || repeat?.parentGroupId === parentGroupId) return undefined;
  const message = `parentRepeatId must be the nearest repeat that encloses group "${group.name}"`;
  return createQuestionIssue(question, "parentRepeatId", "invalid_parent", message);
}
