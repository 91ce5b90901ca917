import { getReferencedName } from "../syntax-tree.ts";
import { splitWords } from "../values.ts";
import type { FunctionTable } from "./function-definition.ts";

export const SELECT_FUNCTIONS: FunctionTable = {
  selected: {
    arity: [2, 2],
    evaluate: (args) => ` ${args.getText(0).trim()} `.includes(` ${args.getText(1).trim()} `),
  },
  "selected-at": { arity: [2, 2], evaluate: (args) => splitWords(args.getText(0))[args.getNumber(1)] ?? "" },
  "count-selected": { arity: [1, 1], evaluate: (args) => splitWords(args.getText(0)).length },
  "jr:choice-name": {
    arity: [2, 2],
    findArgumentError: ([, questionNode]) =>
      getReferencedName(questionNode) === undefined ? "the second argument must be a reference" : undefined,
    evaluate: (args, environment) => environment.readChoiceLabel(args.getQuestionName(1), args.getText(0)),
  },
};
