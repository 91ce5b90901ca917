import type { SurveyDefinition } from "@cairnfield/form-engine";
import isEqual from "fast-deep-equal";
import { v4 as createUuid } from "uuid";
import { createStore } from "zustand";
import { ApiError, hasProblemCode } from "~/api/client";
import type { BackupStorage, DraftBackup } from "~/api/draft-backups";
import { mergeDefinitions, normalizeJson } from "../merge/merge-definitions";
import type { ConflictResolver, MergeConflict, Versions } from "../merge/merge-values";
import type { DesignerStore } from "../state/designer-store";

export const SAVE_DELAY_MS = 800;
/** Continuous typing is still saved this often. */
export const MAX_SAVE_DELAY_MS = 10_000;
export const RETRY_DELAY_MS = 5000;
/** After this many consecutive `draft_conflict` replies, a save fails and is retried after `RETRY_DELAY_MS`. */
export const MAX_REJECTION_COUNT = 5;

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

interface MergePreview {
  definition: SurveyDefinition;
  conflicts: MergeConflict[];
}

/** Takes the remote side of each conflict. */
function buildMergePreview(versions: Versions<SurveyDefinition>): MergePreview {
  const conflicts: MergeConflict[] = [];
  const definition = mergeDefinitions(versions, (conflict) => {
    conflicts.push(conflict);
    return "remote";
  });
  return { definition, conflicts };
}

function hasDefinition(draft: Draft, definition: SurveyDefinition): boolean {
  return isEqual(normalizeJson(definition), draft.definition);
}

function isRetryable(error: unknown): boolean {
  if (hasProblemCode(error, "draft_conflict")) return true;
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
  private readonly backupId = createUuid();
  private lastBackup: DraftBackup | undefined;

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
    this.applyBackup(backup);
    // The tab that wrote `backup` may still be open, so its id is not reused.
    this.saveBackup();
    void this.backupStorage.deleteBackup(backup.id);
    return this.hasUnsavedChanges();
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
    this.saveBackup();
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
  previewMerge(remoteDraft: Draft): MergePreview {
    return buildMergePreview(this.getVersions(remoteDraft));
  }

  resolveConflicts(resolve: ConflictResolver): void {
    const state = this.stateStore.getState();
    if (state.status !== "conflict") return;
    this.setState({ status: "saving" });
    this.adoptDraft(state.remoteDraft, mergeDefinitions(this.getVersions(state.remoteDraft), resolve));
    this.saveInBackground();
  }

  private setState(state: SaveState): void {
    this.stateStore.setState(state, true);
  }

  private applyBackup({ base, definition: local }: DraftBackup): void {
    const remoteDraft = this.savedDraft;
    if (hasDefinition(remoteDraft, local)) return;
    const versions = { base: base.definition, local, remote: remoteDraft.definition };
    const { definition, conflicts } = buildMergePreview(versions);
    if (conflicts.length > 0) {
      this.savedDraft = base;
      this.setState({ status: "conflict", remoteDraft });
      this.store.getState().applyEdit(local);
    } else if (!hasDefinition(remoteDraft, definition)) {
      this.store.getState().applyEdit(definition);
    }
  }

  /** Writes each state once, so that a retry does not recreate a backup after a discard or a sign-out. */
  private saveBackup(): void {
    const { definition } = this.store.getState();
    const isWritten = this.lastBackup?.base === this.savedDraft && this.lastBackup.definition === definition;
    if (isWritten || !this.isStarted || !this.hasUnsavedChanges()) return;
    this.lastBackup = { id: this.backupId, base: this.savedDraft, definition };
    void this.backupStorage.saveBackup(this.lastBackup);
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
      await this.sendUntilSaved();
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

  /** Also stops at a merge conflict. */
  private async sendUntilSaved(): Promise<void> {
    let rejectionCount = 0;
    while (this.hasUnsavedChanges() && !this.hasConflict()) {
      try {
        await this.sendDefinition();
        rejectionCount = 0;
      } catch (error) {
        rejectionCount += 1;
        if (!hasProblemCode(error, "draft_conflict") || rejectionCount === MAX_REJECTION_COUNT) throw error;
        this.reconcileDraft(await this.gateway.getDraft());
      }
    }
  }

  private async sendDefinition(): Promise<void> {
    const { definition } = this.store.getState();
    this.unconfirmedDefinitions.add(definition);
    // An earlier request may have advanced `savedDraft`, and a backup with an older base would merge wrongly.
    this.saveBackup();
    const revision = await this.gateway.putDraft(definition, this.savedDraft.revision);
    this.confirmDraft({ definition, revision });
  }

  private reconcileDraft(remoteDraft: Draft): void {
    const ownDefinition = [...this.unconfirmedDefinitions].find((definition) =>
      hasDefinition(remoteDraft, definition),
    );
    if (ownDefinition) {
      this.confirmDraft({ definition: ownDefinition, revision: remoteDraft.revision });
      return;
    }
    const { definition, conflicts } = this.previewMerge(remoteDraft);
    if (conflicts.length > 0) this.setState({ status: "conflict", remoteDraft });
    else this.adoptDraft(remoteDraft, definition);
  }

  private getVersions(remoteDraft: Draft): Versions<SurveyDefinition> {
    const base = this.savedDraft.definition;
    const local = this.store.getState().definition;
    return { base, local, remote: remoteDraft.definition };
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
