import type { Answers } from "@cairnfield/form-engine";
import isEqual from "fast-deep-equal";
import { createStore, promisifyRequest } from "idb-keyval";
import { v4 as createUuid } from "uuid";
import type { Attachment } from "~/features/web-form/state/form-store";
import type { PublicSurvey } from "./public-api";
import type { ResponseIdentity } from "./submission";

interface DraftFields extends ResponseIdentity {
  answers: Answers;
  language: string;
  pageName?: string;
  openRowId?: string;
  /** True from Submit until the response is sent or edited. */
  isQueued: boolean;
}

export interface Draft {
  fields: DraftFields;
  /** The version that the draft is bound to. */
  publicSurvey: PublicSurvey;
  attachments: Attachment[];
}

interface DraftRecord extends DraftFields {
  draftId: string;
  /** New for every write that changes the content, which shows a tab that another has edited since. */
  writeId: string;
  updatedAtMs: number;
}

// The keys are ["draft", code, draftId], ["survey", draftId] and ["file", draftId, attachmentId], so that a
// keystroke writes only the first.
const runTransaction = createStore("cairnfield-public-form", "drafts");

/** An array sorts after every string. */
function getPrefixRange(...prefix: string[]): IDBKeyRange {
  return IDBKeyRange.bound(prefix, [...prefix, []]);
}

function readValues<Value>(store: IDBObjectStore, ...prefix: string[]): Promise<Value[]> {
  const request: IDBRequest = store.getAll(getPrefixRange(...prefix));
  return promisifyRequest<Value[]>(request);
}

/** What a copy of the draft would preserve. The page and the language are not worth one. */
function getContent({ fields, publicSurvey }: Draft): unknown {
  return [fields.responseId, fields.answers, fields.submission, publicSurvey.version];
}

/**
 * One tab's draft of one public survey. When another tab has changed or deleted the same draft, this tab
 * continues in a copy from its next edit, so that neither overwrites the other.
 */
export class DraftStorage {
  private lastWrite: { record: DraftRecord; draft: Draft } | undefined;

  constructor(private readonly code: string) {}

  /** The draft that this tab had before a reload, or else the newest. */
  async loadDraft(): Promise<Draft | undefined> {
    return runTransaction("readonly", async (store) => {
      const records = await readValues<DraftRecord>(store, "draft", this.code);
      records.sort((first, second) => second.updatedAtMs - first.updatedAtMs);
      const record = records.find(({ draftId }) => draftId === history.state) ?? records[0];
      if (!record) return undefined;
      const [publicSurvey] = await readValues<PublicSurvey>(store, "survey", record.draftId);
      if (!publicSurvey) throw new Error(`draftId ${record.draftId} has no stored survey`);
      const draft = {
        fields: record,
        publicSurvey,
        attachments: await readValues<Attachment>(store, "file", record.draftId),
      };
      this.recordWrite(record, draft);
      return draft;
    });
  }

  /** Writes all of it or nothing. Calls must not overlap. */
  saveDraft(draft: Draft): Promise<void> {
    return runTransaction("readwrite", async (store) => {
      const ownWrite = (await this.isLastWriter(store)) ? this.lastWrite : undefined;
      const isEdited = !this.lastWrite || !isEqual(getContent(this.lastWrite.draft), getContent(draft));
      if (!ownWrite && !isEdited) return;

      const draftId = ownWrite?.record.draftId ?? createUuid();
      const storedIds = new Set(ownWrite?.draft.attachments.map(({ id }) => id));
      for (const attachment of draft.attachments) {
        if (!storedIds.delete(attachment.id)) store.put(attachment, ["file", draftId, attachment.id]);
      }
      for (const unusedId of storedIds) store.delete(["file", draftId, unusedId]);
      if (ownWrite?.draft.publicSurvey.version !== draft.publicSurvey.version)
        store.put(draft.publicSurvey, ["survey", draftId]);

      const writeId = ownWrite && !isEdited ? ownWrite.record.writeId : createUuid();
      const record = { ...draft.fields, draftId, writeId, updatedAtMs: Date.now() };
      store.put(record, ["draft", this.code, draftId]);
      await promisifyRequest(store.transaction);
      this.recordWrite(record, draft);
    });
  }

  /** Leaves a draft that another tab has changed since. */
  deleteDraft(): Promise<void> {
    return runTransaction("readwrite", async (store) => {
      if (!this.lastWrite || !(await this.isLastWriter(store))) return;
      const { draftId } = this.lastWrite.record;
      store.delete(["draft", this.code, draftId]);
      store.delete(["survey", draftId]);
      store.delete(getPrefixRange("file", draftId));
      await promisifyRequest(store.transaction);
    });
  }

  private async isLastWriter(store: IDBObjectStore): Promise<boolean> {
    if (!this.lastWrite) return false;
    const { draftId, writeId } = this.lastWrite.record;
    const [storedRecord] = await readValues<DraftRecord>(store, "draft", this.code, draftId);
    return storedRecord?.writeId === writeId;
  }

  private recordWrite(record: DraftRecord, draft: Draft): void {
    this.lastWrite = { record, draft };
    // The history entry belongs to this tab and survives a reload.
    if (history.state !== record.draftId) history.replaceState(record.draftId, "");
  }
}
