import type { CompiledQuestion, CompiledSurvey, Dependent } from "../survey/compiled-survey.ts";
import { getOrCreateValue } from "../utils/collections.ts";
import type { QuestionSite } from "./form-environment.ts";
import { ReadBudget } from "./read-budget.ts";
import { listDescendantScopeIds } from "./scopes.ts";
import { StateBuilder } from "./state-builder.ts";
import type { FormState } from "./types.ts";

/**
 * Why the state changes. Only an "edit" may overwrite or clear what the user entered, and a
 * "verification" on the server computes nothing that the phone could have computed differently.
 */
type UpdateKind = "load" | "edit" | "context" | "verification";

/** One transition in progress: the next state, and the instances that are still to be evaluated. */
export class FormUpdate {
  readonly survey: CompiledSurvey;
  readonly kind: UpdateKind;
  /** A load evaluates every instance, and so schedules none. */
  readonly isLoading: boolean;
  readonly builder: StateBuilder;
  /** The rows that this update restored or created, by repeat. */
  readonly addedRowIds = new Map<CompiledQuestion, string[]>();
  /** Scopes that this update created, as opposed to restored. Only these receive defaults. */
  readonly newScopeIds = new Set<string>();
  readonly pendingEvaluations = new Map<CompiledQuestion, Set<string>>();
  readonly pendingValidations = new Map<CompiledQuestion, Set<string>>();

  constructor(survey: CompiledSurvey, baseState: FormState, kind: UpdateKind) {
    this.survey = survey;
    this.kind = kind;
    this.isLoading = kind === "load" || kind === "verification";
    this.builder = new StateBuilder(baseState, kind === "verification" ? new ReadBudget() : undefined);
  }

  getSite(question: CompiledQuestion, scopeId: string): QuestionSite {
    return { survey: this.survey, state: this.builder, scopeId, question };
  }

  scheduleEvaluation(question: CompiledQuestion, scopeId: string): void {
    if (!this.isLoading) getOrCreateValue(this.pendingEvaluations, question, createScopeIdSet).add(scopeId);
  }

  scheduleValidation(question: CompiledQuestion, scopeId: string): void {
    getOrCreateValue(this.pendingValidations, question, createScopeIdSet).add(scopeId);
  }

  /** Schedules every instance of a dependent within the scope that it shares with its changed source. */
  scheduleDependent({ question, field, scopeDepth }: Dependent, sharedScopeId: string): void {
    const repeats = question.repeats.slice(scopeDepth);
    for (const scopeId of listDescendantScopeIds(
      this.builder,
      sharedScopeId,
      repeats,
      ({ rowIds }) => rowIds,
    )) {
      if (field === "choiceFilter") this.builder.patchInstance(question, scopeId, { choicesCacheKey: {} });
      if (field === "constraint") this.scheduleValidation(question, scopeId);
      else this.scheduleEvaluation(question, scopeId);
    }
  }
}

function createScopeIdSet(): Set<string> {
  return new Set();
}
