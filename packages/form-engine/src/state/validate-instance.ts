import type { ValidationError, ValidationErrorCode } from "../answers/validation-error.ts";
import type { LocalizedText, Question } from "../definition/schema.ts";
import type { CompiledQuestion } from "../survey/compiled-survey.ts";
import { evaluateCondition, type QuestionSite } from "./form-environment.ts";
import { getPath } from "./scopes.ts";
import type { StateBuilder } from "./state-builder.ts";
import type { QuestionInstance } from "./types.ts";

/** False for an instance that has no error and no rule that could give it one. */
export function needsValidation(
  { definition, expressions }: CompiledQuestion,
  instance: QuestionInstance,
): boolean {
  if (instance.inputErrorCode !== undefined || instance.questionState.error !== undefined) return true;
  if (definition.required === true || definition.blocking === true) return true;
  return expressions.constraint !== undefined && !isEmptyInstance(instance);
}

function isEmptyInstance({ answer, visibleRowIds }: QuestionInstance): boolean {
  return answer === undefined && !visibleRowIds?.length;
}

/** Stores an instance's error, leaving its state untouched when the error is the same. */
export function validateInstance(builder: StateBuilder, site: QuestionSite): void {
  const { question, scopeId } = site;
  const instance = builder.getInstance(question, scopeId);
  const code = findErrorCode(site, instance);
  if (code === instance.questionState.error?.code) return;
  const error = code === undefined ? undefined : createError(question, scopeId, code);
  builder.patchInstance(question, scopeId, { questionState: { ...instance.questionState, error } });
}

function findErrorCode(site: QuestionSite, instance: QuestionInstance): ValidationErrorCode | undefined {
  const { definition, expressions, isDisplayed } = site.question;
  if (!instance.questionState.isRelevant) return undefined;
  if (instance.inputErrorCode) return instance.inputErrorCode;
  // The user could neither see nor correct an error on these.
  if (!isDisplayed) return undefined;
  if (definition.type === "note") return definition.blocking ? "constraint" : undefined;
  if (isEmptyInstance(instance)) return definition.required ? "required" : undefined;
  return evaluateCondition(expressions.constraint, site) ? undefined : "constraint";
}

function createError(
  question: CompiledQuestion,
  scopeId: string,
  code: ValidationErrorCode,
): ValidationError {
  const path = getPath(question, scopeId);
  const messages = getAuthorMessages(question.definition, code);
  return messages ? { path, code, messages } : { path, code };
}

function getAuthorMessages(question: Question, code: ValidationErrorCode): LocalizedText | undefined {
  if (code === "required") return question.requiredMsg;
  return code === "constraint" ? question.constraintMsg : undefined;
}
