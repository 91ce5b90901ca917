import type { SurveyDefinition } from "@cairnfield/form-engine";
import { createStore, del, promisifyRequest, set } from "idb-keyval";

/** Edits that the server has not confirmed. */
export interface DraftBackup {
  /** One for each designer session, so that two tabs do not overwrite each other's. */
  id: string;
  /** The saved draft that the edits started from. */
  base: { definition: SurveyDefinition; revision: number };
  definition: SurveyDefinition;
}

/** No method rejects, because the designer must also work in a browser that refuses storage. */
export interface BackupStorage {
  findBackup: () => Promise<DraftBackup | undefined>;
  saveBackup: (backup: DraftBackup) => Promise<void>;
  deleteBackup: (id: string) => Promise<void>;
}

const runTransaction = createStore("cairnfield-designer", "backups");

async function logFailure<Result>(request: () => Promise<Result>): Promise<Result | undefined> {
  try {
    return await request();
  } catch (error) {
    console.warn("the IndexedDB request for a draft backup failed", error);
    return undefined;
  }
}

/** The keys are [userId, surveyId, backupId]. */
export function createBackupStorage(userId: string, surveyId: string): BackupStorage {
  function readFirstBackup(store: IDBObjectStore): Promise<DraftBackup | undefined> {
    // An array sorts after every string.
    const request = store.get(IDBKeyRange.bound([userId, surveyId], [userId, surveyId, []]));
    return promisifyRequest<DraftBackup | undefined>(request);
  }

  return {
    findBackup: () => logFailure(() => runTransaction("readonly", readFirstBackup)),
    saveBackup: (backup) => logFailure(() => set([userId, surveyId, backup.id], backup, runTransaction)),
    deleteBackup: (id) => logFailure(() => del([userId, surveyId, id], runTransaction)),
  };
}
