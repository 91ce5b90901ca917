import { areAnswersEqual, listSelectedValues } from "../answers/conversion.ts";
import { parseAnswer, type ParsedAnswer } from "../answers/parse-answer.ts";
import type { AnswerValue } from "../answers/schema.ts";
import { isSelectType } from "../definition/question-types.ts";
import { computeValue } from "./calculation.ts";
import { evaluateCondition, findAvailableChoice, type QuestionSite } from "./form-environment.ts";
import type { FormUpdate } from "./form-update.ts";
import { evaluateRows } from "./repeat-rows.ts";
import { getInstance, getScope } from "./scopes.ts";
import type { QuestionInstance, QuestionState } from "./types.ts";

/** Computes one instance's relevance and value. Everything that it depends on is already up to date. */
export function evaluateInstance(
  update: FormUpdate,
  site: QuestionSite,
  previous: QuestionInstance,
): QuestionInstance {
  const { definition, expressions } = site.question;
  const isRelevant = isParentRelevant(site) && evaluateCondition(expressions.relevant, site);
  if (definition.type === "repeat") {
    const questionState = updateQuestionState(previous.questionState, undefined, isRelevant);
    return { questionState, ...evaluateRows(update, site, previous, isRelevant) };
  }

  const { value: computedValue, calculationInputs } = computeValue(update, site, previous, isRelevant);
  // A hidden selection is left alone, since the filter's own inputs may be hidden with it.
  const shouldFilter =
    expressions.choiceFilter !== undefined &&
    isRelevant &&
    (update.kind === "edit" || update.newScopeIds.has(site.scopeId));
  const value = shouldFilter ? removeFilteredChoices(site, computedValue) : computedValue;
  const parsedAnswer = isRelevant && value !== undefined ? parseInput(site, value) : undefined;
  // Nobody could correct a hidden question's invalid result, so it counts as empty.
  const inputErrorCode = site.question.isHidden ? undefined : parsedAnswer?.errorCode;
  return {
    questionState: updateQuestionState(previous.questionState, value, isRelevant),
    answer: parsedAnswer?.answer,
    inputErrorCode,
    calculationInputs,
    choicesCacheKey: expressions.choiceFilter && (previous.choicesCacheKey ?? {}),
  };
}

function isParentRelevant({ state, scopeId, question: { parent } }: QuestionSite): boolean {
  if (!parent) return true;
  const scope = getScope(state, scopeId);
  if (parent.definition.type === "group" || !scope.row)
    return getInstance(scope, parent).questionState.isRelevant;
  const { visibleRowIds = [] } = getInstance(getScope(state, scope.row.parentScopeId), parent);
  return scope.row.index < visibleRowIds.length;
}

function updateQuestionState(
  previous: QuestionState,
  value: AnswerValue | undefined,
  isRelevant: boolean,
): QuestionState {
  const isUnchanged = previous.isRelevant === isRelevant && areAnswersEqual(previous.value, value);
  return isUnchanged ? previous : { value, isRelevant, error: previous.error };
}

function parseInput(site: QuestionSite, value: AnswerValue | undefined): ParsedAnswer {
  const { definition } = site.question;
  const parsedAnswer = parseAnswer(definition, value);
  if (!isSelectType(definition.type)) return parsedAnswer;
  const isValid = listSelectedValues(parsedAnswer.answer).every((choiceValue) =>
    isValueAvailable(site, choiceValue),
  );
  return isValid ? parsedAnswer : { errorCode: "invalid_choice" };
}

function isValueAvailable(site: QuestionSite, choiceValue: string): boolean {
  return findAvailableChoice(site, choiceValue) !== undefined;
}

function removeFilteredChoices(site: QuestionSite, value: AnswerValue | undefined): AnswerValue | undefined {
  const selectedValues = listSelectedValues(value);
  const availableValues = selectedValues.filter((choiceValue) => isValueAvailable(site, choiceValue));
  if (availableValues.length === selectedValues.length) return value;
  return availableValues.length === 0 ? undefined : availableValues;
}
