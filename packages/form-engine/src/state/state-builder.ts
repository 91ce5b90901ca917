import type { CompiledQuestion } from "../survey/compiled-survey.ts";
import type { ReadBudget } from "./read-budget.ts";
import { getInstance, getScope, getScopeSize, HIDDEN_INSTANCE, type StateView } from "./scopes.ts";
import type { CacheKey, FormContext, FormState, QuestionInstance, RowLocation, Scope } from "./types.ts";

interface WritableScope extends Scope {
  row?: RowLocation;
  instances: QuestionInstance[];
  relevanceCacheKey: CacheKey;
}

/** Builds the next state by copy-on-write: a scope is copied on its first change and the rest are shared. */
export class StateBuilder implements StateView {
  readonly context: FormContext;
  readonly utcOffsetMinutes: number;
  readonly readBudget: ReadBudget | undefined;
  scopes: Record<string, Scope>;
  instanceCount: number;
  private readonly baseState: FormState;
  private readonly writableScopesById = new Map<string, WritableScope>();

  constructor(baseState: FormState, readBudget: ReadBudget | undefined) {
    this.readBudget = readBudget;
    this.baseState = baseState;
    this.context = baseState.context;
    this.utcOffsetMinutes = baseState.utcOffsetMinutes;
    this.scopes = { ...baseState.scopes };
    this.instanceCount = baseState.instanceCount;
  }

  getInstance(question: CompiledQuestion, scopeId: string): QuestionInstance {
    return getInstance(this.scopes[scopeId], question);
  }

  setInstance(question: CompiledQuestion, scopeId: string, instance: QuestionInstance): void {
    const scope = this.getWritableScope(scopeId);
    const wasRelevant = getInstance(scope, question).questionState.isRelevant;
    if (wasRelevant !== instance.questionState.isRelevant) scope.relevanceCacheKey = {};
    scope.instances[question.instanceIndex] = instance;
  }

  patchInstance(question: CompiledQuestion, scopeId: string, changes: Partial<QuestionInstance>): void {
    this.setInstance(question, scopeId, { ...this.getInstance(question, scopeId), ...changes });
  }

  addScope(id: string, row: RowLocation | undefined, questionCount: number): void {
    const instances = new Array<QuestionInstance>(questionCount).fill(HIDDEN_INSTANCE);
    this.scopes[id] = { id, row, instances, relevanceCacheKey: {} };
    this.instanceCount += getScopeSize(questionCount);
  }

  setRowLocation(scopeId: string, row: RowLocation): void {
    this.getWritableScope(scopeId).row = row;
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

  /** Frozen, because Immer stops at a frozen object and would otherwise visit every question on each edit. */
  buildState(): FormState {
    return Object.freeze({ ...this.baseState, scopes: this.scopes, instanceCount: this.instanceCount });
  }

  private getWritableScope(scopeId: string): WritableScope {
    const existingCopy = this.writableScopesById.get(scopeId);
    if (existingCopy) return existingCopy;
    const scope = getScope(this, scopeId);
    const copy = { ...scope, instances: scope.instances.slice() };
    this.scopes[scopeId] = copy;
    this.writableScopesById.set(scopeId, copy);
    return copy;
  }
}
