import { isEmptyValue, toList, toNumber, type Scalar } from "../values.ts";
import type { CallArguments } from "./call-arguments.ts";
import type { FunctionTable } from "./function-definition.ts";

/** ODK's documentation counts "yes", and the XForms specification counts a positive number. */
function isItemChecked(item: Scalar, utcOffsetMinutes: number): boolean {
  return item === "yes" || toNumber(item, utcOffsetMinutes) > 0;
}

/** The first two arguments are the bounds, and a negative bound does not apply. */
function isWithinChecklistBounds(args: CallArguments, total: number): boolean {
  const min = args.getNumber(0);
  const max = args.getNumber(1);
  return (min < 0 || total >= min) && (max < 0 || total <= max);
}

export const LOGIC_FUNCTIONS: FunctionTable = {
  true: { arity: [0, 0], evaluate: () => true },
  false: { arity: [0, 0], evaluate: () => false },
  not: { arity: [1, 1], evaluate: (args) => !args.getBoolean(0) },
  boolean: { arity: [1, 1], evaluate: (args) => args.getBoolean(0) },
  "boolean-from-string": { arity: [1, 1], evaluate: (args) => ["true", "1"].includes(args.getText(0)) },
  if: { arity: [3, 3], evaluate: (args) => args.getValue(args.getBoolean(0) ? 1 : 2) },
  coalesce: {
    arity: [2, Infinity],
    evaluate: (args) => args.listScalars().find((scalar) => !isEmptyValue(scalar)) ?? "",
  },
  once: {
    arity: [1, 1],
    isVolatile: true,
    evaluate: (args, environment) => {
      const currentAnswer = environment.readCurrentAnswer();
      return isEmptyValue(currentAnswer) ? args.getValue(0) : currentAnswer;
    },
  },
  checklist: {
    arity: [3, Infinity],
    evaluate: (args, { utcOffsetMinutes }) => {
      const checkedItems = args.listScalars(2).filter((item) => isItemChecked(item, utcOffsetMinutes));
      return isWithinChecklistBounds(args, checkedItems.length);
    },
  },
  "weighted-checklist": {
    arity: [4, Infinity],
    findArgumentError: (nodes) => (nodes.length % 2 === 0 ? undefined : "each value needs a weight"),
    evaluate: (args, { utcOffsetMinutes }) => {
      let total = 0;
      for (let argumentIndex = 2; argumentIndex < args.count; argumentIndex += 2) {
        const weights = toList(args.getValue(argumentIndex + 1));
        toList(args.getValue(argumentIndex)).forEach((item, index) => {
          if (isItemChecked(item, utcOffsetMinutes))
            total += toNumber(weights[index] ?? "", utcOffsetMinutes);
        });
      }
      return isWithinChecklistBounds(args, total);
    },
  },
};
