import { areAnswersEqual } from "../answers/conversion.ts";
import type { CompiledQuestion } from "../survey/compiled-survey.ts";
import { isEventDriven } from "../survey/dependency-graph.ts";
import { evaluateInstance } from "./evaluate-instance.ts";
import type { QuestionSite } from "./form-environment.ts";
import type { FormUpdate } from "./form-update.ts";
import { getAncestorScope, ROOT_SCOPE_ID } from "./scopes.ts";
import type { FormState, QuestionInstance } from "./types.ts";
import { needsValidation, validateInstance } from "./validate-instance.ts";

/** Evaluates every instance of a loaded response, sources before their dependents. */
export function completeLoad(update: FormUpdate): FormState {
  const { survey, builder, addedRowIds } = update;
  const validationSites: QuestionSite[] = [];

  function loadInstance(question: CompiledQuestion, scopeId: string): void {
    const site = update.getSite(question, scopeId);
    const instance = evaluateInstance(update, site, builder.getInstance(question, scopeId));
    builder.setInstance(question, scopeId, instance);
    if (needsValidation(question, instance)) validationSites.push(site);
  }

  survey.evaluationOrder.forEach((question) => {
    const repeat = question.repeats.at(-1);
    if (repeat) addedRowIds.get(repeat)?.forEach((rowId) => loadInstance(question, rowId));
    else loadInstance(question, ROOT_SCOPE_ID);
  });
  validationSites.forEach((site) => validateInstance(builder, site));
  return builder.buildState();
}

/**
 * Evaluates the scheduled instances and whatever their changes affect. Sources precede their dependents
 * in the evaluation order, so one pass is enough and no instance is evaluated twice.
 */
export function completeUpdate(update: FormUpdate): FormState {
  const { survey, builder, pendingEvaluations, pendingValidations } = update;
  for (const question of survey.evaluationOrder) {
    if (pendingEvaluations.size === 0) break;
    const scopeIds = pendingEvaluations.get(question);
    if (!scopeIds) continue;
    evaluateQuestion(update, question, scopeIds);
    pendingEvaluations.delete(question);
  }
  pendingValidations.forEach((scopeIds, question) => {
    for (const scopeId of scopeIds) validateInstance(builder, update.getSite(question, scopeId));
  });
  return builder.buildState();
}

function evaluateQuestion(
  update: FormUpdate,
  question: CompiledQuestion,
  scopeIds: ReadonlySet<string>,
): void {
  const changedScopeIds: string[] = [];
  for (const scopeId of scopeIds) {
    const previousInstance = update.builder.getInstance(question, scopeId);
    const instance = evaluateInstance(update, update.getSite(question, scopeId), previousInstance);
    update.builder.setInstance(question, scopeId, instance);
    if (needsValidation(question, instance)) update.scheduleValidation(question, scopeId);
    if (isChangeObservable(previousInstance, instance)) changedScopeIds.push(scopeId);
  }
  if (changedScopeIds.length > 0) scheduleDependents(update, question, changedScopeIds);
}

function isChangeObservable(previous: QuestionInstance, next: QuestionInstance): boolean {
  return (
    previous.questionState.isRelevant !== next.questionState.isRelevant ||
    previous.visibleRowIds !== next.visibleRowIds ||
    !areAnswersEqual(previous.answer, next.answer)
  );
}

function scheduleDependents(update: FormUpdate, source: CompiledQuestion, scopeIds: readonly string[]): void {
  for (const dependent of source.dependents) {
    if (isEventDriven(dependent.question, dependent.field)) continue;
    // A repeat schedules its children itself, and only in the rows whose visibility changed.
    if (dependent.isInherited && source.definition.type === "repeat") continue;
    const levelCount = source.repeats.length - dependent.scopeDepth;
    const sharedScopeIds =
      levelCount === 0
        ? scopeIds
        : new Set(scopeIds.map((id) => getAncestorScope(update.builder, id, levelCount).id));
    for (const sharedScopeId of sharedScopeIds) update.scheduleDependent(dependent, sharedScopeId);
  }
}
