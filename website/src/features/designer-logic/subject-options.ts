import type { Question } from "@cairnfield/form-engine";
import { isReadable, listEarlierQuestions, listQuestionsInFormOrder } from "./question-lookup";
import { CURRENT_ANSWER, findSubject, type RuleScope } from "./rules";
import { createQuestionOption, findOptions, type SearchOption } from "./search-options";

export type ConditionField = "relevant" | "constraint";

function createCurrentAnswerOption({ definition, question }: RuleScope): SearchOption {
  return {
    value: CURRENT_ANSWER,
    label: "This answer",
    icon: createQuestionOption(definition, question).icon,
  };
}

export function createSubjectOption(subjectName: string, scope: RuleScope): SearchOption | undefined {
  if (subjectName === CURRENT_ANSWER) return createCurrentAnswerOption(scope);
  const subject = findSubject(subjectName, scope);
  return subject && createQuestionOption(scope.definition, subject);
}

/** Earlier questions come first, the nearest at the top. A question's relevance cannot read itself. */
export function findSubjectOptions(scope: RuleScope, field: ConditionField, search: string): SearchOption[] {
  const { definition, question } = scope;
  const earlierQuestions = listEarlierQuestions(definition, question);
  const laterQuestions = listQuestionsInFormOrder(definition).slice(earlierQuestions.length + 1);
  const subjects: Question[] = [
    ...(field === "constraint" ? [question] : []),
    ...earlierQuestions.toReversed(),
    ...laterQuestions,
  ];
  return findOptions(
    subjects.filter(isReadable),
    (subject) =>
      subject === question ? createCurrentAnswerOption(scope) : createQuestionOption(definition, subject),
    search,
  );
}
