import { NUMERIC_TYPES } from "../definition/question-types.ts";
import { NUMBER_FUNCTIONS } from "../expressions/functions/number-functions.ts";
import type { BinaryOperator, CallNode, ExpressionNode } from "../expressions/syntax-tree.ts";
import type { CompiledSurvey } from "./compiled-survey.ts";

const ARITHMETIC_OPERATORS: (BinaryOperator | undefined)[] = ["+", "-", "*", "div", "mod"];
const NUMERIC_FUNCTION_NAMES = [
  ...Object.keys(NUMBER_FUNCTIONS),
  ...["sum", "min", "max", "count", "count-non-empty", "count-selected", "position"],
  ...["string-length", "distance", "decimal-date-time", "decimal-time"],
];

function isNumericCall({ name, args }: CallNode, numericNames: Set<string>): boolean {
  if (name === "if") return args.slice(1).every((node) => isNumericNode(node, numericNames));
  if (name === "coalesce" || name === "once") return args.every((node) => isNumericNode(node, numericNames));
  return NUMERIC_FUNCTION_NAMES.includes(name);
}

function isNumericNode(node: ExpressionNode, numericNames: Set<string>): boolean {
  switch (node.kind) {
    case "literal":
      // An empty result is no answer, so it suits a numeric question.
      return typeof node.value === "number" || node.value === "";
    case "reference":
      return numericNames.has(node.name);
    case "negation":
      return true;
    case "chain":
      return ARITHMETIC_OPERATORS.includes(node.steps.at(-1)?.operator);
    case "call":
      return isNumericCall(node, numericNames);
    default:
      return false;
  }
}

/** The questions whose every answer is a number, including each `calculate` whose expression ensures it. */
export function listNumericQuestionNames(survey: CompiledSurvey): Set<string> {
  const numericNames = new Set<string>();
  for (const { name, definition, expressions } of survey.evaluationOrder) {
    const sources = [expressions.calculation, expressions.defaultValue].filter((source) => !!source);
    const isNumericCalculation =
      definition.type === "calculate" &&
      sources.length > 0 &&
      sources.every(({ root }) => isNumericNode(root, numericNames));
    if (isNumericCalculation || NUMERIC_TYPES.includes(definition.type)) numericNames.add(name);
  }
  return numericNames;
}
