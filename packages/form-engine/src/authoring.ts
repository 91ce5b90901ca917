// The engine's internals that the survey designer needs to read and write expressions.
export { parseAnswer } from "./answers/parse-answer.ts";
export { isSelectType } from "./definition/question-types.ts";
export { findFunction } from "./expressions/functions/registry.ts";
export { NAME_PATTERN_SOURCE, parseExpression } from "./expressions/parser.ts";
export { listNamedNodes, walkTree } from "./expressions/syntax-tree.ts";
export type { ExpressionNode } from "./expressions/syntax-tree.ts";
export { splitWords, toText } from "./expressions/values.ts";
export { getChoiceCell } from "./survey/lookup-tables.ts";
export { buildQuestionTree } from "./survey/question-tree.ts";
export { getOrCreateValue, getOwnValue, indexItems } from "./utils/collections.ts";
