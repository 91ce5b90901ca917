import { convertAnswerToScalar, convertValueToAnswer } from "../answers/conversion.ts";
import { parseAnswer } from "../answers/parse-answer.ts";
import type { AnswerValue } from "../answers/schema.ts";
import { isComputableType } from "../definition/question-types.ts";
import { evaluateNode } from "../expressions/evaluator.ts";
import { walkTree, type ExpressionNode } from "../expressions/syntax-tree.ts";
import type { CompiledExpression, CompiledQuestion } from "../survey/compiled-survey.ts";
import { FormEnvironment, type QuestionSite } from "./form-environment.ts";
import type { FormUpdate } from "./form-update.ts";
import type { QuestionInstance } from "./types.ts";

const HIDDEN_INPUT = JSON.stringify([]);
const EMPTY_INPUTS = [HIDDEN_INPUT, JSON.stringify(""), JSON.stringify([""])];

interface ComputedValue {
  value: AnswerValue | undefined;
  calculationInputs?: readonly string[];
}

/** What decides whether a stored result is replaced. */
interface CalculationStatus {
  hasValue: boolean;
  isRelevant: boolean;
  wasRelevant: boolean;
  isRestored: boolean;
  hasInputChanged: boolean;
}

/** Applies a question's default and calculation to its current value. */
export function computeValue(
  update: FormUpdate,
  site: QuestionSite,
  previous: QuestionInstance,
  isRelevant: boolean,
): ComputedValue {
  const { question } = site;
  const { calculation, defaultValue, trigger } = question.expressions;
  const isComputed =
    (calculation ?? defaultValue) !== undefined && isComputableType(question.definition.type);
  if (!isComputed) return { value: previous.questionState.value };
  const isNewScope = update.newScopeIds.has(site.scopeId);
  const value =
    isNewScope && defaultValue ? evaluateAnswer(defaultValue, site) : previous.questionState.value;
  if (!calculation) return { value };

  // The common case: the result is a function of the other answers, so nothing needs to be remembered.
  if (question.definition.type === "calculate" && !calculation.isVolatile && !trigger) {
    return { value: isRelevant ? evaluateAnswer(calculation, site) : undefined };
  }
  if (update.kind === "verification") return { value };

  const wasRelevant = previous.questionState.isRelevant;
  const calculationInputs = readInputs(trigger ?? calculation, site);
  // Hiding a section hides a question together with its inputs, and must not cost it a typed answer.
  const ignoresHiding =
    trigger !== undefined || (wasRelevant !== isRelevant && !question.definition.readOnly);
  const status: CalculationStatus = {
    hasValue: value !== undefined,
    isRelevant,
    wasRelevant,
    isRestored: update.kind === "load" && !isNewScope,
    hasInputChanged:
      update.kind === "edit" &&
      hasAnyInputChanged(previous.calculationInputs, calculationInputs, ignoresHiding),
  };
  if (!isCalculationDue(question, calculation, status)) return { value, calculationInputs };
  const currentValue = convertAnswerToScalar(parseAnswer(question.definition, value).answer);
  return { value: evaluateAnswer(calculation, { ...site, currentValue }), calculationInputs };
}

function isCalculationDue(
  question: CompiledQuestion,
  calculation: CompiledExpression,
  status: CalculationStatus,
): boolean {
  const { hasValue, isRelevant, wasRelevant, isRestored, hasInputChanged } = status;
  if (question.expressions.trigger) return hasInputChanged;
  if (!hasValue && !isRelevant) return false;
  if (hasInputChanged) return true;
  // An empty input question receives its first value when it is shown.
  if (question.definition.type !== "calculate") return !hasValue && !wasRelevant && !isRestored;
  // A volatile calculate follows the clock, but keeps a restored or random result.
  return !hasValue || (isRelevant && !isRestored && !calculation.isRandom);
}

function evaluateAnswer(expression: CompiledExpression, site: QuestionSite): AnswerValue | undefined {
  const value = evaluateNode(expression.root, new FormEnvironment(site));
  return convertValueToAnswer(value, site.question.definition.type, site.state.utcOffsetMinutes);
}

/** Serializes the value of each subexpression that reads the form. */
function readInputs(expression: CompiledExpression, site: QuestionSite): string[] {
  const environment = new FormEnvironment(site);
  const inputs: string[] = [];
  walkTree(expression.root, (node) => {
    if (!isInputNode(node)) return true;
    inputs.push(JSON.stringify(evaluateNode(node, environment)));
    return false;
  });
  return inputs;
}

function isInputNode(node: ExpressionNode): boolean {
  if (node.kind === "call") return node.name === "position" || node.name === "indexed-repeat";
  return node.kind === "reference";
}

function hasAnyInputChanged(
  previousInputs: readonly string[] | undefined,
  inputs: readonly string[],
  ignoresHiding: boolean,
): boolean {
  return inputs.some((input, index) => {
    const previousInput = previousInputs?.[index] ?? input;
    if (EMPTY_INPUTS.includes(previousInput) && EMPTY_INPUTS.includes(input)) return false;
    if (ignoresHiding && (previousInput === HIDDEN_INPUT || input === HIDDEN_INPUT)) return false;
    return previousInput !== input;
  });
}
