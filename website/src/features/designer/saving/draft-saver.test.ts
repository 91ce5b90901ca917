import type { SurveyDefinition } from "@cairnfield/form-engine";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { ApiError } from "~/api/client";
import type { DraftBackup } from "~/api/draft-backups";
import { buildIndentedSurvey } from "~/test/indented-survey";
import { updateQuestion } from "../edits/question-edits";
import { createDesignerStore } from "../state/designer-store";
import {
  DraftSaver,
  MAX_REJECTION_COUNT,
  MAX_SAVE_DELAY_MS,
  RETRY_DELAY_MS,
  SAVE_DELAY_MS,
} from "./draft-saver";

const SURVEY = buildIndentedSurvey(["a"]);
const REMOTE_SURVEY = updateQuestion(SURVEY, "a", { required: true });
const NETWORK_ERROR = new ApiError(undefined, undefined);

class FakeDraftServer {
  draft = { definition: SURVEY, revision: 1 };
  requestError: ApiError | undefined;
  /** Thrown after the draft is stored. */
  replyError: ApiError | undefined;

  storeDefinition(definition: SurveyDefinition) {
    this.draft = { definition: JSON.parse(JSON.stringify(definition)), revision: this.draft.revision + 1 };
  }

  getDraft = async () => this.draft;

  putDraft = async (definition: SurveyDefinition, baseRevision: number) => {
    if (this.requestError) throw this.requestError;
    if (baseRevision !== this.draft.revision) throw new ApiError(409, { code: "draft_conflict" });
    this.storeDefinition(definition);
    if (this.replyError) throw this.replyError;
    return this.draft.revision;
  };
}

class FakeBackupStorage {
  readonly backupsById = new Map<string, DraftBackup>();

  findBackup = async () => [...this.backupsById.values()][0];
  saveBackup = async (backup: DraftBackup) => void this.backupsById.set(backup.id, structuredClone(backup));
  deleteBackup = async (id: string) => void this.backupsById.delete(id);
}

function createFixture({ server = new FakeDraftServer(), backupStorage = new FakeBackupStorage() } = {}) {
  const store = createDesignerStore(server.draft.definition);
  const { getDraft, putDraft } = server;
  const gateway = { getDraft, putDraft, onRemoteChange: () => undefined };
  const saver = new DraftSaver(store, server.draft, gateway, backupStorage);
  const stopAutosave = saver.startAutosave();
  return {
    server,
    backupStorage,
    stopAutosave,
    store,
    saver,
    setTitle: (title: string) => store.getState().applyEdit({ ...store.getState().definition, title }),
    getStatus: () => saver.stateStore.getState().status,
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("saves a burst of edits as one revision", async () => {
  const { server, setTitle, getStatus } = createFixture();
  setTitle("O");
  setTitle("Oaks");

  await vi.advanceTimersByTimeAsync(SAVE_DELAY_MS);

  expect(server.draft).toMatchObject({ definition: { title: "Oaks" }, revision: 2 });
  expect(getStatus()).toBe("saved");
});

test("saves during typing that never pauses", async () => {
  const { server, setTitle } = createFixture();

  for (let elapsedMs = 0; elapsedMs < MAX_SAVE_DELAY_MS; elapsedMs += SAVE_DELAY_MS / 2) {
    setTitle(String(elapsedMs));
    await vi.advanceTimersByTimeAsync(SAVE_DELAY_MS / 2);
  }

  expect(server.draft.revision).toBe(2);
});

test("saveNow includes an edit made while its request was in flight", async () => {
  const { server, saver, setTitle } = createFixture();
  setTitle("Elms");
  const revisionPromise = saver.saveNow();
  setTitle("Oaks");

  const revision = await revisionPromise;

  expect(server.draft).toMatchObject({ definition: { title: "Oaks" }, revision });
});

test.each([undefined, 401, 503])("retries after a failure with status %s", async (status) => {
  const { server, setTitle } = createFixture();
  server.requestError = new ApiError(status, undefined);
  setTitle("Oaks");
  await vi.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  server.requestError = undefined;

  await vi.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(server.draft.definition.title).toBe("Oaks");
});

test("reports a refusal without retrying", async () => {
  const { server, saver, setTitle } = createFixture();
  server.requestError = new ApiError(413, undefined);
  setTitle("Oaks");

  await expect(saver.saveNow()).rejects.toBe(server.requestError);

  expect(saver.stateStore.getState()).toMatchObject({ status: "failed", isRetrying: false });
});

test("does not treat its own save, whose reply was lost, as a conflict", async () => {
  const { server, saver, setTitle } = createFixture();
  server.replyError = NETWORK_ERROR;
  setTitle("Elms");
  await vi.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  server.replyError = undefined;
  setTitle("Oaks");

  await saver.saveNow();

  expect(server.draft.definition.title).toBe("Oaks");
});

test("saves an undo of an edit whose reply was lost", async () => {
  const { server, store, saver, setTitle } = createFixture();
  server.replyError = NETWORK_ERROR;
  setTitle("Elms");
  await vi.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  server.replyError = undefined;
  store.getState().undoEdit();

  await saver.saveNow();

  expect(server.draft.definition).toEqual(SURVEY);
});

test("merges another admin's change to something else", async () => {
  const { server, saver, setTitle } = createFixture();
  server.storeDefinition(REMOTE_SURVEY);
  setTitle("Oaks");

  await saver.saveNow();

  expect(server.draft.definition).toEqual({ ...REMOTE_SURVEY, title: "Oaks" });
});

test("waits before retrying a save whose revision is rejected every time", async () => {
  const server = new FakeDraftServer();
  server.requestError = new ApiError(409, { code: "draft_conflict" });
  const putDraft = vi.spyOn(server, "putDraft");
  const { saver, setTitle } = createFixture({ server });
  setTitle("Oaks");

  await expect(saver.saveNow()).rejects.toBe(server.requestError);

  expect(putDraft).toHaveBeenCalledTimes(MAX_REJECTION_COUNT);
  expect(saver.stateStore.getState()).toMatchObject({ status: "failed", isRetrying: true });
});

test("backs up an edit made during a save against the revision of that save", async () => {
  const { server, backupStorage, saver, setTitle } = createFixture();
  setTitle("Elms");
  saver.saveInBackground();
  server.requestError = NETWORK_ERROR;
  setTitle("Oaks");

  await vi.advanceTimersByTimeAsync(SAVE_DELAY_MS / 2);

  expect(await backupStorage.findBackup()).toMatchObject({
    base: { revision: 2 },
    definition: { title: "Oaks" },
  });
});

test("a retry does not recreate a deleted backup", async () => {
  const { server, backupStorage, saver, setTitle } = createFixture();
  server.requestError = NETWORK_ERROR;
  setTitle("Oaks");
  await vi.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  saver.deleteBackup();

  await vi.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(backupStorage.backupsById.size).toBe(0);
});

test("a tab that restored an open tab's backup does not delete that tab's next one", async () => {
  const { server, backupStorage, setTitle } = createFixture();
  server.requestError = NETWORK_ERROR;
  setTitle("Elms");
  await vi.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  const otherTab = createFixture({ server, backupStorage });
  await otherTab.saver.restoreBackup();
  setTitle("Oaks");
  await vi.advanceTimersByTimeAsync(SAVE_DELAY_MS);

  otherTab.saver.deleteBackup();

  expect(await backupStorage.findBackup()).toMatchObject({ definition: { title: "Oaks" } });
});

test("changes neither side while a conflict is unresolved", async () => {
  const { server, store, saver, setTitle } = createFixture();
  server.storeDefinition({ ...SURVEY, title: "Elms" });
  setTitle("Oaks");

  await expect(saver.saveNow()).rejects.toThrow("unresolved merge conflicts");

  expect([server.draft.definition.title, store.getState().definition.title]).toEqual(["Elms", "Oaks"]);
});

test("saves the chosen side of a conflict with the other side's remaining changes", async () => {
  const { server, saver, setTitle } = createFixture();
  server.storeDefinition({ ...REMOTE_SURVEY, title: "Elms" });
  setTitle("Oaks");
  await vi.advanceTimersByTimeAsync(SAVE_DELAY_MS);

  saver.resolveConflicts(() => "local");
  await saver.saveNow();

  expect(server.draft.definition).toEqual({ ...REMOTE_SURVEY, title: "Oaks" });
});

test("takes a newer draft when nothing is unsaved", () => {
  const { store, saver, getStatus } = createFixture();

  saver.receiveDraft({ definition: REMOTE_SURVEY, revision: 2 });

  expect(store.getState().definition).toBe(REMOTE_SURVEY);
  expect(getStatus()).toBe("saved");
});

test("ignores a fetched draft while an edit is unsaved", () => {
  const { store, saver, setTitle } = createFixture();
  setTitle("Oaks");

  saver.receiveDraft({ definition: REMOTE_SURVEY, revision: 2 });

  expect(store.getState().definition.title).toBe("Oaks");
});

test("ignores a fetched draft that is older than the last save", async () => {
  const { store, saver, setTitle } = createFixture();
  setTitle("Oaks");
  await saver.saveNow();

  saver.receiveDraft({ definition: SURVEY, revision: 1 });

  expect(store.getState().definition.title).toBe("Oaks");
});

describe("after a session that ended with an unsaved title", () => {
  async function abandonEdit(title: string) {
    const { server, backupStorage, setTitle, stopAutosave } = createFixture();
    server.requestError = NETWORK_ERROR;
    setTitle(title);
    await vi.advanceTimersByTimeAsync(SAVE_DELAY_MS);
    stopAutosave();
    server.requestError = undefined;
    return { server, backupStorage };
  }

  test("merges the backup with what was saved since", async () => {
    const { server, backupStorage } = await abandonEdit("Oaks");
    server.storeDefinition(REMOTE_SURVEY);

    await createFixture({ server, backupStorage }).saver.restoreBackup();
    await vi.advanceTimersByTimeAsync(SAVE_DELAY_MS);

    expect(server.draft.definition).toEqual({ ...REMOTE_SURVEY, title: "Oaks" });
  });

  test("reports a conflict with a title that was saved since", async () => {
    const { server, backupStorage } = await abandonEdit("Oaks");
    server.storeDefinition({ ...SURVEY, title: "Elms" });
    const { saver, getStatus } = createFixture({ server, backupStorage });

    await saver.restoreBackup();
    await vi.advanceTimersByTimeAsync(SAVE_DELAY_MS);

    expect(getStatus()).toBe("conflict");
  });

  test("deletes the backup once it is saved", async () => {
    const { saver, backupStorage } = createFixture(await abandonEdit("Oaks"));
    await saver.restoreBackup();

    await saver.saveNow();

    expect(backupStorage.backupsById.size).toBe(0);
  });

  test("does not restore a backup that the server already has", async () => {
    const { server, backupStorage } = await abandonEdit("Oaks");
    server.storeDefinition({ ...SURVEY, title: "Oaks" });

    const isRestored = await createFixture({ server, backupStorage }).saver.restoreBackup();

    expect(isRestored).toBe(false);
  });

  test("does not restore a backup that the server has among later changes", async () => {
    const { server, backupStorage } = await abandonEdit("Oaks");
    server.storeDefinition({ ...REMOTE_SURVEY, title: "Oaks" });

    const isRestored = await createFixture({ server, backupStorage }).saver.restoreBackup();

    expect(isRestored).toBe(false);
  });

  test("merges the backup with different content that has its base's revision", async () => {
    const { server, backupStorage } = await abandonEdit("Oaks");
    // A database restore reuses revision numbers.
    server.draft = { definition: REMOTE_SURVEY, revision: 1 };

    await createFixture({ server, backupStorage }).saver.restoreBackup();
    await vi.advanceTimersByTimeAsync(SAVE_DELAY_MS);

    expect(server.draft.definition).toEqual({ ...REMOTE_SURVEY, title: "Oaks" });
  });

  test("saves the backup's side of a conflict when it is chosen", async () => {
    const { server, backupStorage } = await abandonEdit("Oaks");
    server.storeDefinition({ ...REMOTE_SURVEY, title: "Elms" });
    const { saver } = createFixture({ server, backupStorage });
    await saver.restoreBackup();

    saver.resolveConflicts(() => "local");
    await saver.saveNow();

    expect(server.draft.definition).toEqual({ ...REMOTE_SURVEY, title: "Oaks" });
  });

  test("keeps the backup when another session saves", async () => {
    const { saver, backupStorage, setTitle } = createFixture(await abandonEdit("Oaks"));
    setTitle("Elms");

    await saver.saveNow();

    expect(await backupStorage.findBackup()).toMatchObject({ definition: { title: "Oaks" } });
  });
});
