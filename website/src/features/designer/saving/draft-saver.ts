import type { SurveyDefinition } from "@cairnfield/form-engine";
import isEqual from "fast-deep-equal";
import { v4 as createUuid } from "uuid";
import { createStore } from "zustand";
import { ApiError, hasProblemCode } from "~/api/client";
import { mergeDefinitions, normalizeJson } from "../merge/merge-definitions";
import type { ConflictResolver, MergeConflict } from "../merge/merge-values";
import type { DesignerStore } from "../state/designer-store";
import type { BackupStorage } from "./backup-storage";

export const SAVE_DELAY_MS = 800;
/** Continuous typing is still saved this often. */
export const MAX_SAVE_DELAY_MS = 10_000;
export const RETRY_DELAY_MS = 5000;

export interface Draft {
  definition: SurveyDefinition;
  revision: number;
  updatedByName?: string | null;
}

export type SaveState =
  | { status: "saved" }
  | { status: "saving" }
  | { status: "failed"; error: unknown; isRetrying: boolean }
  | { status: "conflict"; remoteDraft: Draft };

export interface DraftGateway {
  getDraft: () => Promise<Draft>;
  /** Resolves to the new revision. Rejects with `draft_conflict` when `baseRevision` is not the latest. */
  putDraft: (definition: SurveyDefinition, baseRevision: number) => Promise<number>;
  onRemoteChange: () => void;
}

function isRetryable(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  const { status } = error;
  return status === undefined || status === 401 || status === 408 || status === 429 || status >= 500;
}

/**
 * Saves the store's definition, one request at a time, and merges in what other admins have saved. Edits are
 * backed up in the browser until the server has them.
 */
export class DraftSaver {
  readonly stateStore = createStore<SaveState>(() => ({ status: "saved" }));
  /** Sent since `savedDraft` with no reply, so the server may hold any of them. */
  private readonly unconfirmedDefinitions = new Set<SurveyDefinition>();
  private activeSave: Promise<number> | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private saveDeadlineMs: number | undefined;
  private isStarted = false;
  private backupId = createUuid();

  constructor(
    private readonly store: DesignerStore,
    private savedDraft: Draft,
    private readonly gateway: DraftGateway,
    private readonly backupStorage: BackupStorage,
  ) {}

  /** Returns the function that stops autosaving. */
  startAutosave(): () => void {
    this.isStarted = true;
    const unsubscribe = this.store.subscribe((state, previousState) => {
      if (state.definition !== previousState.definition) this.handleEdit();
    });
    return () => {
      this.isStarted = false;
      unsubscribe();
      clearTimeout(this.timer);
    };
  }

  /** Applies the edits that a closed tab left unsaved, as one undoable step. Resolves to whether there were any. */
  async restoreBackup(): Promise<boolean> {
    const backup = await this.backupStorage.findBackup();
    if (!backup || !this.isStarted || this.hasUnsavedChanges()) return false;
    this.backupId = backup.id;
    if (isEqual(normalizeJson(backup.definition), this.savedDraft.definition)) {
      this.deleteBackup();
      return false;
    }
    // The save then conflicts with any later revision, and merges it.
    this.savedDraft = backup.base;
    this.store.getState().applyEdit(backup.definition);
    return true;
  }

  deleteBackup(): void {
    void this.backupStorage.deleteBackup(this.backupId);
  }

  hasUnsavedChanges(): boolean {
    const isEdited = this.store.getState().definition !== this.savedDraft.definition;
    return isEdited || this.unconfirmedDefinitions.size > 0;
  }

  /** Resolves to the revision that holds every edit so far. */
  saveNow(): Promise<number> {
    clearTimeout(this.timer);
    this.saveDeadlineMs = undefined;
    if (this.hasUnsavedChanges()) this.saveBackup();
    this.activeSave ??= this.saveEdits().finally(() => (this.activeSave = undefined));
    return this.activeSave;
  }

  /** The outcome is reported through `stateStore`. */
  saveInBackground(): void {
    void Promise.allSettled([this.saveNow()]);
  }

  /** Takes a fetched draft only when nothing is unsaved. Otherwise the next save merges it. */
  receiveDraft(draft: Draft): void {
    // The fetch shows that the connection and the session work again.
    if (this.stateStore.getState().status === "failed") this.saveInBackground();
    if (this.activeSave || this.hasUnsavedChanges() || draft.revision <= this.savedDraft.revision) return;
    this.adoptDraft(draft, draft.definition);
  }

  /** Merges the current edits with `remoteDraft`, taking its side of each conflict. Changes nothing. */
  previewMerge(remoteDraft: Draft): { definition: SurveyDefinition; conflicts: MergeConflict[] } {
    const conflicts: MergeConflict[] = [];
    const definition = this.mergeDraft(remoteDraft, (conflict) => {
      conflicts.push(conflict);
      return "remote";
    });
    return { definition, conflicts };
  }

  resolveConflicts(resolve: ConflictResolver): void {
    const state = this.stateStore.getState();
    if (state.status !== "conflict") return;
    this.setState({ status: "saving" });
    this.adoptDraft(state.remoteDraft, this.mergeDraft(state.remoteDraft, resolve));
    this.saveInBackground();
  }

  private setState(state: SaveState): void {
    this.stateStore.setState(state, true);
  }

  private saveBackup(): void {
    const { definition } = this.store.getState();
    void this.backupStorage.saveBackup({ id: this.backupId, base: this.savedDraft, definition });
  }

  private scheduleSave(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isStarted) this.timer = setTimeout(() => this.saveInBackground(), delayMs);
  }

  private handleEdit(): void {
    const { status } = this.stateStore.getState();
    if (status === "saved" && !this.hasUnsavedChanges()) return;
    if (status === "saved") this.setState({ status: "saving" });
    this.saveDeadlineMs ??= Date.now() + MAX_SAVE_DELAY_MS;
    this.scheduleSave(Math.min(SAVE_DELAY_MS, this.saveDeadlineMs - Date.now()));
  }

  private async saveEdits(): Promise<number> {
    try {
      while (this.hasUnsavedChanges() && !this.hasConflict()) await this.sendDefinition();
    } catch (error) {
      this.setState({ status: "failed", error, isRetrying: isRetryable(error) });
      if (isRetryable(error)) this.scheduleSave(RETRY_DELAY_MS);
      throw error;
    }
    if (this.hasConflict()) throw new Error("the draft has unresolved merge conflicts");
    this.deleteBackup();
    this.setState({ status: "saved" });
    return this.savedDraft.revision;
  }

  private hasConflict(): boolean {
    return this.stateStore.getState().status === "conflict";
  }

  private async sendDefinition(): Promise<void> {
    const { definition } = this.store.getState();
    this.unconfirmedDefinitions.add(definition);
    try {
      const revision = await this.gateway.putDraft(definition, this.savedDraft.revision);
      this.confirmDraft({ definition, revision });
    } catch (error) {
      if (!hasProblemCode(error, "draft_conflict")) throw error;
      this.reconcileDraft(await this.gateway.getDraft());
    }
  }

  private reconcileDraft(remoteDraft: Draft): void {
    const ownDefinition = [...this.unconfirmedDefinitions].find((definition) =>
      isEqual(normalizeJson(definition), remoteDraft.definition),
    );
    if (ownDefinition) {
      this.confirmDraft({ definition: ownDefinition, revision: remoteDraft.revision });
      return;
    }
    const { definition, conflicts } = this.previewMerge(remoteDraft);
    if (conflicts.length > 0) this.setState({ status: "conflict", remoteDraft });
    else this.adoptDraft(remoteDraft, definition);
  }

  private mergeDraft(remoteDraft: Draft, resolve: ConflictResolver): SurveyDefinition {
    const base = this.savedDraft.definition;
    const local = this.store.getState().definition;
    return mergeDefinitions({ base, local, remote: remoteDraft.definition }, resolve);
  }

  private confirmDraft(draft: Draft): void {
    this.savedDraft = draft;
    this.unconfirmedDefinitions.clear();
  }

  private adoptDraft(remoteDraft: Draft, definition: SurveyDefinition): void {
    this.confirmDraft(remoteDraft);
    this.store.getState().replaceDefinition(definition);
    this.gateway.onRemoteChange();
  }
}
