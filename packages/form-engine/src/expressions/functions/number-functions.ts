import { removeRoundingError, roundToSignificantDigits } from "../values.ts";
import type { FunctionDefinition, FunctionTable } from "./function-definition.ts";

function defineUnaryFunction(computeResult: (operand: number) => number): FunctionDefinition {
  return { arity: [1, 1], evaluate: (args) => computeResult(args.getNumber(0)) };
}

function roundNumber(value: number, decimalCount: number): number {
  const scale = 10 ** Math.trunc(decimalCount);
  // 1.005 * 100 is 100.49999999999999 in binary, and would otherwise round down.
  return roundToSignificantDigits(Math.round(roundToSignificantDigits(value * scale)) / scale);
}

export const NUMBER_FUNCTIONS: FunctionTable = {
  number: { arity: [1, 1], evaluate: (args) => args.getNumber(0) },
  int: defineUnaryFunction((operand) => Math.trunc(removeRoundingError(operand))),
  floor: defineUnaryFunction((operand) => Math.floor(removeRoundingError(operand))),
  ceiling: defineUnaryFunction((operand) => Math.ceil(removeRoundingError(operand))),
  round: {
    arity: [1, 2],
    evaluate: (args) => roundNumber(args.getNumber(0), args.count === 2 ? args.getNumber(1) : 0),
  },
  abs: defineUnaryFunction(Math.abs),
  pow: { arity: [2, 2], evaluate: (args) => args.getNumber(0) ** args.getNumber(1) },
  sqrt: defineUnaryFunction(Math.sqrt),
  exp: defineUnaryFunction(Math.exp),
  exp10: defineUnaryFunction((exponent) => 10 ** exponent),
  log: defineUnaryFunction(Math.log),
  log10: defineUnaryFunction(Math.log10),
  sin: defineUnaryFunction(Math.sin),
  cos: defineUnaryFunction(Math.cos),
  tan: defineUnaryFunction(Math.tan),
  asin: defineUnaryFunction(Math.asin),
  acos: defineUnaryFunction(Math.acos),
  atan: defineUnaryFunction(Math.atan),
  atan2: { arity: [2, 2], evaluate: (args) => Math.atan2(args.getNumber(0), args.getNumber(1)) },
  pi: { arity: [0, 0], evaluate: () => Math.PI },
  random: { arity: [0, 0], isRandom: () => true, evaluate: () => Math.random() },
};
