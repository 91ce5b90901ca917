export { answersSchema, geopointSchema } from "./answers/schema.ts";
export type { Answers, AnswerValue, Geopoint, RepeatRow } from "./answers/schema.ts";
export { VALIDATION_ERROR_CODES } from "./answers/validation-error.ts";
export type { QuestionPath, ValidationError, ValidationErrorCode } from "./answers/validation-error.ts";
export { DEFINITION_ISSUE_CODES } from "./definition/issue.ts";
export type { DefinitionIssue } from "./definition/issue.ts";
export { DEFAULT_RANGE, surveyDefinitionSchema } from "./definition/schema.ts";
export type {
  Choice,
  ChoiceList,
  LocalizedText,
  Question,
  QuestionType,
  SurveyDefinition,
} from "./definition/schema.ts";
export {
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
  MAX_CHOICE_COUNT,
  MAX_EXPRESSION_DEPTH,
  MAX_EXPRESSION_LENGTH,
  MAX_NESTING_DEPTH,
  MAX_QUESTION_COUNT,
  MAX_REPEAT_ROW_COUNT,
  MAX_RESPONSE_BYTES,
  MAX_TEXT_ANSWER_LENGTH,
} from "./limits.ts";
export type { FormContext, FormState, QuestionState } from "./state/types.ts";
