// The engine's internals that the survey designer and the XLSForm converter need to edit a definition.
export { parseAnswer } from "./answers/parse-answer.ts";
export { isComputableType, isSelectType, NUMERIC_TYPES } from "./definition/question-types.ts";
export type { DataTable } from "./definition/schema.ts";
export {
  countMissingTexts,
  findTexts,
  getText,
  isTextMissing,
  listTextEntries,
  QUESTION_TEXT_FIELDS,
} from "./definition/text-entries.ts";
export type { TextEntry } from "./definition/text-entries.ts";
export { parseTextTemplate } from "./definition/text-template.ts";
export { formatReference, quoteText, readLiteral } from "./expressions/formatting.ts";
export { findFunction } from "./expressions/functions/registry.ts";
export { NAME_PATTERN_SOURCE, parseExpression } from "./expressions/parser.ts";
export { listNamedNodes, walkTree } from "./expressions/syntax-tree.ts";
export type { ExpressionNode } from "./expressions/syntax-tree.ts";
export { findTokenAt, getReferenceName, listTokens, replaceTokens } from "./expressions/tokens.ts";
export type { Token } from "./expressions/tokens.ts";
export { splitWords, toText } from "./expressions/values.ts";
export { MAX_QUESTION_NAME_LENGTH } from "./limits.ts";
export { getChoiceCell } from "./survey/lookup-tables.ts";
export { buildQuestionTree } from "./survey/question-tree.ts";
export { getOrCreateValue, getOwnValue, groupItems, indexItems } from "./utils/collections.ts";
