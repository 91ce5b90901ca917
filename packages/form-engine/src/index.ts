export { listSelectedValues } from "./answers/conversion.ts";
export { parseCoordinate, splitCoordinatePair } from "./answers/parse-coordinates.ts";
export type { CoordinateAxis } from "./answers/parse-coordinates.ts";
export type { QuestionPath } from "./answers/question-path.ts";
export { answersSchema, geopointSchema } from "./answers/schema.ts";
export type { Answers, AnswerValue, Geopoint, RepeatRow } from "./answers/schema.ts";
export { RESPONSE_TOO_LARGE_ERROR, VALIDATION_ERROR_CODES } from "./answers/validation-error.ts";
export type { ValidationError, ValidationErrorCode } from "./answers/validation-error.ts";
export { DEFINITION_ISSUE_CODES } from "./definition/issue.ts";
export type { DefinitionIssue } from "./definition/issue.ts";
export { findLanguageCode, isSameLanguage } from "./definition/language-codes.ts";
export { getLocalizedText } from "./definition/localized-text.ts";
export { ATTACHMENT_KINDS, hasAppearance, isAttachmentType } from "./definition/question-types.ts";
export type { AttachmentKind } from "./definition/question-types.ts";
export { DEFAULT_RANGE, surveyDefinitionSchema } from "./definition/schema.ts";
export type {
  Choice,
  ChoiceList,
  LocalizedText,
  Question,
  QuestionType,
  SurveyDefinition,
} from "./definition/schema.ts";
export { listTypeChangeIssues } from "./definition/type-changes.ts";
export type { PublishedQuestion } from "./definition/type-changes.ts";
export {
  MAX_ANONYMOUS_ATTACHMENT_BYTES,
  MAX_ANSWERS_BYTES,
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
  MAX_CHOICE_COUNT,
  MAX_EXPRESSION_DEPTH,
  MAX_EXPRESSION_LENGTH,
  MAX_NESTING_DEPTH,
  MAX_QUESTION_COUNT,
  MAX_QUESTION_INSTANCE_COUNT,
  MAX_QUICK_CAPTURE_CHOICE_COUNT,
  MAX_REPEAT_ROW_COUNT,
  MAX_RESPONSE_BYTES,
  MAX_TEXT_ANSWER_LENGTH,
} from "./limits.ts";
export { applyQuickCapture, findQuickCaptureName } from "./quick-capture/capture-state.ts";
export {
  addRepeatRow,
  createFormState,
  removeRepeatRow,
  setAnswer,
  setFormContext,
} from "./state/transitions.ts";
export type { FormContext, FormState, QuestionState } from "./state/types.ts";
export { listAttachmentAnswers } from "./submission/attachment-answers.ts";
export type { AttachmentAnswer } from "./submission/attachment-answers.ts";
export { copyCompatibleAnswers } from "./submission/copy-answers.ts";
export { findFirstGeopoint } from "./submission/geometry.ts";
export { getDraftAnswers, getSubmissionAnswers } from "./submission/response-answers.ts";
export { listValidationErrors, validateSubmission } from "./submission/validation.ts";
export { compileSurvey, validateDefinition } from "./survey/compile-survey.ts";
export { getQuestion } from "./survey/compiled-survey.ts";
export type { CompiledSurvey, FormPage } from "./survey/compiled-survey.ts";
export { findChoice } from "./survey/lookup-tables.ts";
export { listNumericQuestionNames } from "./survey/numeric-questions.ts";
export { listChoices } from "./view/choices.ts";
export {
  getAnswerText,
  getGenericLabel,
  getGenericText,
  getResponseTitle,
  resolveText,
} from "./view/display-text.ts";
export type { TextSegment } from "./view/display-text.ts";
export {
  isBlankNote,
  listEnclosingGroups,
  listPages,
  listRowQuestionPaths,
  listRowQuestions,
} from "./view/pages.ts";
export { getQuestionState, listQuestionErrors, listRepeatRowIds } from "./view/question-selectors.ts";
export { getRangeScale } from "./view/range-scale.ts";
export type { RangeScale } from "./view/range-scale.ts";
export { hasRowCapacity, listRowAncestry } from "./view/repeat-selectors.ts";
export type { RowPosition } from "./view/repeat-selectors.ts";
