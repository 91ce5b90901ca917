import { createStore } from "zustand";
import type { Draft, DraftStorage } from "./draft-storage";

export type SaveStatus = "unchanged" | "pending" | "saved" | "failed";

/** Writes at once, one write at a time. Changes made during a write share the next one. */
export class DraftAutosave {
  readonly statusStore = createStore<SaveStatus>(() => "unchanged");
  private queue = Promise.resolve();
  private isWriteQueued = false;

  constructor(
    private readonly storage: Pick<DraftStorage, "saveDraft" | "deleteDraft">,
    private readonly buildDraft: () => Draft,
  ) {}

  /** Never rejects. A failure stays in `statusStore` until a write succeeds. */
  saveDraft(): Promise<void> {
    if (this.statusStore.getState() !== "failed") this.statusStore.setState("pending");
    if (!this.isWriteQueued) this.queue = this.queue.then(() => this.writeDraft());
    this.isWriteQueued = true;
    return this.queue;
  }

  /** Never rejects. A sent draft that stays behind is replayed, and so deleted, on the next visit. */
  deleteDraft(): Promise<void> {
    this.queue = this.queue
      .then(() => this.storage.deleteDraft())
      .catch((error: unknown) => console.warn("deleting the draft failed", error))
      .then(() => this.statusStore.setState("unchanged"));
    return this.queue;
  }

  private async writeDraft(): Promise<void> {
    this.isWriteQueued = false;
    try {
      await this.storage.saveDraft(this.buildDraft());
      this.markSaved();
    } catch (error) {
      console.warn("saving the draft failed", error);
      this.statusStore.setState("failed");
    }
  }

  private markSaved(): void {
    this.statusStore.setState(this.isWriteQueued ? "pending" : "saved");
  }
}
