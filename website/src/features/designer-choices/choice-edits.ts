import { MAX_CHOICE_COUNT, type Choice, type Question, type SurveyDefinition } from "@cairnfield/form-engine";
import { getChoices } from "~/features/designer-logic/question-lookup";
import { formatNumber } from "~/text/quantities";
import { listQuestionsWithSameList, setChoices } from "./choice-lists";
import { deriveValue, getChoiceKey, hasDerivedValue } from "./choice-values";
import { listValueReaders, renameValueReferences } from "./value-references";

export const CHOICE_LIMIT_MESSAGE = `A survey can have at most ${formatNumber(MAX_CHOICE_COUNT)} choices.`;

export interface ChoiceScope {
  definition: SurveyDefinition;
  question: Question;
  publishedDefinition?: SurveyDefinition;
}

export function countSurveyChoices({ choiceLists }: SurveyDefinition): number {
  return choiceLists.reduce((count, { items }) => count + items.length, 0);
}

/** Expressions read a multiple choice as values separated by spaces. */
export function isUsedByMultipleChoice({ definition, question }: ChoiceScope): boolean {
  return listQuestionsWithSameList(definition, question).some(({ type }) => type === "select_multiple");
}

export function isValuePublished({ question, publishedDefinition }: ChoiceScope, value: string): boolean {
  if (!publishedDefinition) return false;
  const publishedQuestion = publishedDefinition.questions.find(({ id }) => id === question.id);
  return [question, publishedQuestion].some((owner) =>
    getChoices(publishedDefinition, owner).some((choice) => choice.value === value),
  );
}

/** The new choice takes the last one's cells in `cascadeColumns`, since siblings are typed in a run. */
export function appendChoice(
  { definition, question }: ChoiceScope,
  label: string,
  cascadeColumns: readonly string[],
): SurveyDefinition {
  const choices = getChoices(definition, question);
  const value = deriveValue(label, (candidate) => choices.some((choice) => choice.value === candidate));
  const choice: Choice = { value, labels: { [definition.defaultLang]: label } };
  const cells = Object.entries(choices.at(-1)?.properties ?? {}).filter(([column]) =>
    cascadeColumns.includes(column),
  );
  if (cells.length > 0) choice.properties = Object.fromEntries(cells);
  return setChoices(definition, question, [...choices, choice]);
}

/** The stored value follows the default label until it is edited, published or named by a rule. */
export function setChoiceLabel(
  scope: ChoiceScope,
  index: number,
  language: string,
  label: string,
): SurveyDefinition {
  const { definition, question } = scope;
  const choices = getChoices(definition, question);
  const choice = choices[index];
  if (!choice) return definition;

  const isValueDerived =
    language === definition.defaultLang &&
    hasDerivedValue(choice, language) &&
    !isValuePublished(scope, choice.value) &&
    listValueReaders(definition, question, new Set([choice.value])).length === 0;
  const isReserved = (candidate: string): boolean =>
    isValuePublished(scope, candidate) ||
    choices.some((other) => other !== choice && other.value === candidate);
  const value = isValueDerived ? deriveValue(label, isReserved) : choice.value;
  const labels = { ...choice.labels, [language]: label };
  return setChoices(definition, question, choices.with(index, { ...choice, value, labels }));
}

/** Why the choice at `index` cannot store `value`. */
export function findValueError(scope: ChoiceScope, index: number, value: string): string | undefined {
  if (value === "") return "A stored value cannot be empty.";
  if (/\s/.test(value) && isUsedByMultipleChoice(scope))
    return "In a multiple choice, stored values cannot have spaces.";
  const choices = getChoices(scope.definition, scope.question);
  const key = getChoiceKey({ value, labels: {}, properties: choices[index]?.properties });
  const isDuplicate = choices.some(
    (other, otherIndex) => otherIndex !== index && other.value === value && getChoiceKey(other) === key,
  );
  return isDuplicate ? `Another choice already stores “${value}”.` : undefined;
}

/** Rules follow the new value, unless another choice of a cascade still has the old one. */
export function setChoiceValue(
  { definition, question }: ChoiceScope,
  index: number,
  value: string,
): SurveyDefinition {
  const choices = getChoices(definition, question);
  const choice = choices[index];
  if (!choice) return definition;
  const nextChoices = choices.with(index, { ...choice, value });
  const edited = setChoices(definition, question, nextChoices);
  const isOldValueInUse = choice.value === "" || nextChoices.some((other) => other.value === choice.value);
  return isOldValueInUse ? edited : renameValueReferences(edited, question, choice.value, value);
}

/** The readers that would name a missing value if the list became `nextChoices`. */
export function listBrokenReaders(
  { definition, question }: ChoiceScope,
  nextChoices: readonly Choice[],
): string[] {
  const removedValues = new Set(getChoices(definition, question).map(({ value }) => value));
  for (const { value } of nextChoices) removedValues.delete(value);
  return removedValues.size === 0 ? [] : listValueReaders(definition, question, removedValues);
}
