import type { CompiledQuestion } from "../survey/compiled-survey.ts";
import { getInstance, getScope, getScopeSize, HIDDEN_INSTANCE, type StateView } from "./scopes.ts";
import type { FormContext, FormState, QuestionInstance, RowLocation, Scope } from "./types.ts";

/** Builds the next state by copy-on-write: a scope is copied on its first change and the rest are shared. */
export class StateBuilder implements StateView {
  readonly context: FormContext;
  readonly utcOffsetMinutes: number;
  scopes: Record<string, Scope>;
  instanceCount: number;
  private readonly baseState: FormState;
  private readonly copiedInstancesByScopeId = new Map<string, QuestionInstance[]>();

  constructor(baseState: FormState) {
    this.baseState = baseState;
    this.context = baseState.context;
    this.utcOffsetMinutes = baseState.utcOffsetMinutes;
    this.scopes = { ...baseState.scopes };
    this.instanceCount = baseState.instanceCount;
  }

  getInstance(question: CompiledQuestion, scopeId: string): QuestionInstance {
    return getInstance(getScope(this, scopeId), question);
  }

  setInstance(question: CompiledQuestion, scopeId: string, instance: QuestionInstance): void {
    const wasRelevant = this.getInstance(question, scopeId).questionState.isRelevant;
    this.getWritableInstances(scopeId)[question.instanceIndex] = instance;
    if (wasRelevant !== instance.questionState.isRelevant) {
      this.scopes[scopeId] = { ...getScope(this, scopeId), relevanceCacheKey: {} };
    }
  }

  patchInstance(question: CompiledQuestion, scopeId: string, changes: Partial<QuestionInstance>): void {
    this.setInstance(question, scopeId, { ...this.getInstance(question, scopeId), ...changes });
  }

  addScope(id: string, row: RowLocation | undefined, questionCount: number): void {
    const instances = new Array<QuestionInstance>(questionCount).fill(HIDDEN_INSTANCE);
    this.scopes[id] = { id, row, instances, relevanceCacheKey: {} };
    this.copiedInstancesByScopeId.set(id, instances);
    this.instanceCount += getScopeSize(questionCount);
  }

  setRowLocation(scopeId: string, row: RowLocation): void {
    this.scopes[scopeId] = { ...getScope(this, scopeId), row };
  }

  /** Removes a scope and the rows nested in it. */
  removeScope(scopeId: string): void {
    const removedIds = new Set([scopeId]);
    for (const removedId of removedIds) {
      const { instances } = getScope(this, removedId);
      this.instanceCount -= getScopeSize(instances.length);
      for (const rowId of instances.flatMap((instance) => instance.rowIds ?? [])) removedIds.add(rowId);
    }
    this.scopes = Object.fromEntries(Object.entries(this.scopes).filter(([id]) => !removedIds.has(id)));
  }

  buildState(): FormState {
    return { ...this.baseState, scopes: this.scopes, instanceCount: this.instanceCount };
  }

  private getWritableInstances(scopeId: string): QuestionInstance[] {
    const copiedInstances = this.copiedInstancesByScopeId.get(scopeId);
    if (copiedInstances) return copiedInstances;
    const scope = getScope(this, scopeId);
    const instances = scope.instances.slice();
    this.scopes[scopeId] = { ...scope, instances };
    this.copiedInstancesByScopeId.set(scopeId, instances);
    return instances;
  }
}
