import { beforeEach, expect, test, vi } from "vitest";
import { buildIndentedSurvey } from "~/test/indented-survey";
import { createBackupStorage, deleteUserBackups } from "./draft-backups";

const recordsByKey = vi.hoisted(() => new Map<string, unknown>());

// Node has no IndexedDB.
vi.mock("idb-keyval", () => ({
  createStore: () => undefined,
  set: async (key: string, record: unknown) => void recordsByKey.set(key, record),
  values: async () => [...recordsByKey.values()],
  delMany: async (keys: string[]) => keys.forEach((key) => recordsByKey.delete(key)),
}));

const SURVEY = buildIndentedSurvey(["a"]);
const BACKUP = { id: "backup", base: { definition: SURVEY, revision: 1 }, definition: SURVEY };

beforeEach(async () => {
  recordsByKey.clear();
  await createBackupStorage("ana", "trees").saveBackup(BACKUP);
});

test("does not find another user's backup", async () => {
  expect(await createBackupStorage("ben", "trees").findBackup()).toBeUndefined();
});

test("does not find another survey's backup", async () => {
  expect(await createBackupStorage("ana", "benches").findBackup()).toBeUndefined();
});

test("deleteUserBackups keeps another user's backup", async () => {
  await deleteUserBackups("ben");

  expect(await createBackupStorage("ana", "trees").findBackup()).toMatchObject(BACKUP);
});
