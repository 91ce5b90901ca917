import { parseAnswer } from "../answers/parse-answer.ts";
import { createQuestionPath } from "../answers/question-path.ts";
import { isRepeatRowArray } from "../answers/repeat-row.ts";
import type { Answers } from "../answers/schema.ts";
import {
  RESPONSE_TOO_LARGE_ERROR,
  type ValidationError,
  type ValidationErrorCode,
} from "../answers/validation-error.ts";
import { isValueType, NUMERIC_TYPES } from "../definition/question-types.ts";
import type { Question } from "../definition/schema.ts";
import { MAX_QUESTION_INSTANCE_COUNT, MAX_REPEAT_ROW_COUNT, MAX_REPORTED_ERROR_COUNT } from "../limits.ts";
import { getScopeSize } from "../state/scopes.ts";
import type { CompiledQuestion, CompiledSurvey } from "../survey/compiled-survey.ts";

/** Finds what no phone sends: unknown or misplaced names, wrong JSON types and oversized repeats. */
export function listShapeErrors(survey: CompiledSurvey, rootAnswers: Answers): ValidationError[] {
  const errors: ValidationError[] = [];
  const seenRowIds = new Set<string>();
  let instanceCount = getScopeSize(survey.rootQuestions.length);

  function checkScope(answers: Answers, repeat?: CompiledQuestion, rowId?: string): void {
    for (const name of Object.keys(answers)) {
      const code = checkAnswer(name, answers[name], repeat);
      if (errors.length >= MAX_REPORTED_ERROR_COUNT) return;
      if (code) errors.push({ path: createQuestionPath(name, rowId), code });
    }
  }

  function checkAnswer(
    name: string,
    value: unknown,
    repeat: CompiledQuestion | undefined,
  ): ValidationErrorCode | undefined {
    const question = survey.questionsByName.get(name);
    if (!question || question.repeats.at(-1) !== repeat) return "unknown_question";
    if (question.definition.type === "repeat") return checkRows(question, value);
    return hasSubmissionType(question.definition, value) ? undefined : "invalid_type";
  }

  function checkRows(repeat: CompiledQuestion, value: unknown): ValidationErrorCode | undefined {
    if (!isRepeatRowArray(value)) return "invalid_type";
    if (value.length > MAX_REPEAT_ROW_COUNT) return "too_many_rows";
    instanceCount += value.length * getScopeSize(repeat.rowQuestions.length);
    for (const { id, answers } of value) {
      if (seenRowIds.has(id.toLowerCase())) return "invalid_type";
      seenRowIds.add(id.toLowerCase());
      checkScope(answers, repeat, id);
    }
    return undefined;
  }

  checkScope(rootAnswers);
  return instanceCount > MAX_QUESTION_INSTANCE_COUNT ? [RESPONSE_TOO_LARGE_ERROR] : errors;
}

/** A draft may hold a number as typed text, but a submission may not. */
function hasSubmissionType(question: Question, value: unknown): boolean {
  const { type } = question;
  if (NUMERIC_TYPES.includes(type)) return typeof value === "number";
  return isValueType(type) && parseAnswer(question, value).errorCode !== "invalid_type";
}
