import type { SurveyDefinition } from "@cairnfield/form-engine";
import { createStore, del, delMany, set, values } from "idb-keyval";

const MAX_BACKUP_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** The designer's edits that the server has not confirmed. */
export interface DraftBackup {
  /** One for each designer session, so that two tabs do not overwrite each other's. */
  id: string;
  /** The saved draft that the edits started from. */
  base: { definition: SurveyDefinition; revision: number };
  definition: SurveyDefinition;
}

/** No method rejects, because the designer must also work in a browser that refuses storage. */
export interface BackupStorage {
  /** Also deletes every user's expired backups. */
  findBackup: () => Promise<DraftBackup | undefined>;
  saveBackup: (backup: DraftBackup) => Promise<void>;
  deleteBackup: (id: string) => Promise<void>;
}

interface BackupRecord extends DraftBackup {
  userId: string;
  surveyId: string;
  savedAtMs: number;
}

/** The key of a record is its `id`. */
const runTransaction = createStore("cairnfield-designer", "backups");

async function logFailure<Result>(request: () => Promise<Result>): Promise<Result | undefined> {
  try {
    return await request();
  } catch (error) {
    console.warn("the IndexedDB request for a draft backup failed", error);
    return undefined;
  }
}

function listRecords(): Promise<BackupRecord[]> {
  return values<BackupRecord>(runTransaction);
}

async function deleteRecords(isMatch: (record: BackupRecord) => boolean): Promise<void> {
  const ids = (await listRecords()).filter(isMatch).map(({ id }) => id);
  await delMany(ids, runTransaction);
}

export function deleteUserBackups(userId: string): Promise<void> {
  return logFailure(() => deleteRecords((record) => record.userId === userId));
}

export function createBackupStorage(userId: string, surveyId: string): BackupStorage {
  async function findBackup(): Promise<DraftBackup | undefined> {
    await deleteRecords(({ savedAtMs }) => Date.now() - savedAtMs > MAX_BACKUP_AGE_MS);
    return (await listRecords()).find((record) => record.userId === userId && record.surveyId === surveyId);
  }

  function saveBackup(backup: DraftBackup): Promise<void> {
    const record: BackupRecord = { ...backup, userId, surveyId, savedAtMs: Date.now() };
    return set(backup.id, record, runTransaction);
  }

  return {
    findBackup: () => logFailure(findBackup),
    saveBackup: (backup) => logFailure(() => saveBackup(backup)),
    deleteBackup: (id) => logFailure(() => del(id, runTransaction)),
  };
}
