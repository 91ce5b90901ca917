import {
  getLocalizedText,
  type Choice,
  type DefinitionIssue,
  type Question,
  type SurveyDefinition,
} from "@cairnfield/form-engine";
import { buildQuestionTree, getOrCreateValue, indexItems } from "@cairnfield/form-engine/authoring";
import { removeEmphasis } from "~/text/markup";

const NO_CHOICES: Choice[] = [];
const orderedQuestionsCache = new WeakMap<Question[], Question[]>();

export function findQuestionByName(definition: SurveyDefinition, name: string): Question | undefined {
  return definition.questions.find((question) => question.name === name);
}

export function listQuestionsInFormOrder({ questions }: SurveyDefinition): Question[] {
  return getOrCreateValue(orderedQuestionsCache, questions, () => {
    const tree = buildQuestionTree(
      questions,
      indexItems(questions, ({ id }) => id),
    );
    return tree.questions.map(({ definition }) => definition);
  });
}

export function listEarlierQuestions(definition: SurveyDefinition, question: Question): Question[] {
  const questions = listQuestionsInFormOrder(definition);
  const index = questions.findIndex(({ id }) => id === question.id);
  return questions.slice(0, Math.max(index, 0));
}

/** Whether an expression can read this question: its answer or, for a repeat, its rows. */
export function isReadable({ type }: Question): boolean {
  return type !== "note" && type !== "group";
}

/** The label in the default language, or else the name. */
export function getQuestionLabel(definition: SurveyDefinition, question: Question): string {
  const label = getLocalizedText({ definition }, question.labels, definition.defaultLang);
  return removeEmphasis(label).trim() || question.name;
}

export function getChoiceLabel(definition: SurveyDefinition, choice: Choice): string {
  return getLocalizedText({ definition }, choice.labels, definition.defaultLang).trim() || choice.value;
}

export function getChoices({ choiceLists }: SurveyDefinition, question: Question | undefined): Choice[] {
  return choiceLists.find(({ id }) => id === question?.choiceListId)?.items ?? NO_CHOICES;
}

/** The property names that a choice filter can read. */
export function listChoiceColumns(choices: readonly Choice[]): string[] {
  const columns = new Set<string>();
  for (const { properties } of choices) {
    for (const column in properties) columns.add(column);
  }
  return [...columns];
}

export function listFieldIssues(
  issues: readonly DefinitionIssue[],
  question: Question | undefined,
  field: DefinitionIssue["field"],
): DefinitionIssue[] {
  return issues.filter((issue) => issue.field === field && issue.questionName === question?.name);
}
