import { compareValues } from "./comparison.ts";
import type { Environment } from "./environment.ts";
import { CallArguments } from "./functions/call-arguments.ts";
import { findFunction } from "./functions/registry.ts";
import type { BinaryOperator, CallNode, ChainNode, ExpressionNode } from "./syntax-tree.ts";
import { toBoolean, toNumber, type Value } from "./values.ts";

export function evaluateNode(node: ExpressionNode, environment: Environment): Value {
  switch (node.kind) {
    case "literal":
      return node.value;
    case "reference":
      return environment.readAnswer(node.name);
    case "current":
      return environment.readCurrentAnswer();
    case "ancestor":
      return environment.readRowPosition(node.levelCount);
    case "column":
      return environment.readChoiceColumn(node.name);
    case "negation":
      return -toNumber(evaluateNode(node.operand, environment), environment.utcOffsetMinutes);
    case "chain":
      return evaluateChain(node, environment);
    case "call":
      return evaluateCall(node, environment);
  }
}

function evaluateChain(node: ChainNode, environment: Environment): Value {
  let result = evaluateNode(node.first, environment);
  for (const { operator, operand } of node.steps) {
    if (operator === "and") result = toBoolean(result) && toBoolean(evaluateNode(operand, environment));
    else if (operator === "or") result = toBoolean(result) || toBoolean(evaluateNode(operand, environment));
    else result = applyOperator(operator, result, evaluateNode(operand, environment), environment);
  }
  return result;
}

function applyOperator(
  operator: Exclude<BinaryOperator, "and" | "or">,
  left: Value,
  right: Value,
  { utcOffsetMinutes }: Environment,
): Value {
  switch (operator) {
    case "+":
      return toNumber(left, utcOffsetMinutes) + toNumber(right, utcOffsetMinutes);
    case "-":
      return toNumber(left, utcOffsetMinutes) - toNumber(right, utcOffsetMinutes);
    case "*":
      return toNumber(left, utcOffsetMinutes) * toNumber(right, utcOffsetMinutes);
    case "div":
      return toNumber(left, utcOffsetMinutes) / toNumber(right, utcOffsetMinutes);
    case "mod":
      return toNumber(left, utcOffsetMinutes) % toNumber(right, utcOffsetMinutes);
    default:
      return compareValues(operator, left, right, utcOffsetMinutes);
  }
}

function evaluateCall(node: CallNode, environment: Environment): Value {
  const definition = findFunction(node.name);
  if (!definition) throw new Error(`function "${node.name}" is not defined`);
  return definition.evaluate(new CallArguments(node.args, environment, evaluateNode), environment);
}
