import type { ExpressionNode } from "../syntax-tree.ts";
import { isEmptyValue, toNumber } from "../values.ts";
import type { FunctionDefinition, FunctionTable } from "./function-definition.ts";

/** Defines a function that folds its non-empty values, and gives `emptyResult` when there are none. */
function defineAggregate(
  combineNumbers: (left: number, right: number) => number,
  emptyResult: number,
): FunctionDefinition {
  return {
    arity: [1, Infinity],
    evaluate: (args, { utcOffsetMinutes }) => {
      let result: number | undefined;
      for (const scalar of args.listScalars()) {
        if (scalar === "") continue;
        const operand = toNumber(scalar, utcOffsetMinutes);
        result = result === undefined ? operand : combineNumbers(result, operand);
      }
      return result ?? emptyResult;
    },
  };
}

function findIndexedRepeatError(nodes: readonly ExpressionNode[]): string | undefined {
  if (nodes.length % 2 === 0) return "each repeat needs a position";
  const referenceNodes = nodes.filter((_node, index) => index === 0 || index % 2 === 1);
  if (referenceNodes.every((node) => node.kind === "reference")) return undefined;
  return "the question and each repeat must be given as a reference";
}

export const REPEAT_FUNCTIONS: FunctionTable = {
  sum: defineAggregate((left, right) => left + right, 0),
  min: defineAggregate(Math.min, NaN),
  max: defineAggregate(Math.max, NaN),
  count: { arity: [1, 1], evaluate: (args) => args.listScalars().length },
  "count-non-empty": {
    arity: [1, 1],
    evaluate: (args) => args.listScalars().filter((scalar) => !isEmptyValue(scalar)).length,
  },
  position: {
    arity: [1, 1],
    findArgumentError: ([node]) => (node?.kind === "ancestor" ? undefined : 'the argument must be ".."'),
    // An ancestor node evaluates to its row's position.
    evaluate: (args) => args.getValue(0),
  },
  "indexed-repeat": {
    arity: [3, Infinity],
    findArgumentError: findIndexedRepeatError,
    evaluate: (args, environment) => {
      const positionsByRepeatName = new Map<string, number>();
      for (let index = 1; index < args.count; index += 2) {
        positionsByRepeatName.set(args.getQuestionName(index), args.getNumber(index + 1));
      }
      return environment.readIndexedAnswer(args.getQuestionName(0), positionsByRepeatName);
    },
  },
};
