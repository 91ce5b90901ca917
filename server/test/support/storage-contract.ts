import { randomBytes } from "node:crypto";
import { Readable } from "node:stream";
import { buffer, text } from "node:stream/consumers";
import { expect, test as baseTest } from "vitest";
import { MissingFileError, storeFile, type FileStorage } from "../../src/storage/file-storage.ts";
import { runInParallel } from "./requests.ts";

export interface StorageUnderTest {
  storage: FileStorage;
  /** Lists what the store holds, without going through `storage`. */
  listFileNames(): Promise<string[]>;
  /** Makes the store unreachable, as an outage or an unmounted volume does. */
  disconnect(): Promise<void>;
}

function createContent(content: string): Readable {
  return Readable.from([Buffer.from(content)]);
}

/** Declares the tests that every FileStorage passes. `openStorage` returns an empty store for one test. */
export function defineStorageContract(openStorage: () => Promise<StorageUnderTest>): void {
  const test = baseTest.extend<{ store: StorageUnderTest; storage: FileStorage }>({
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    store: async ({}, provide) => provide(await openStorage()),
    storage: ({ store }, provide) => provide(store.storage),
  });

  test("holds no file once it is open", async ({ store }) => {
    expect(await store.listFileNames()).toEqual([]);
  });

  test.for([0, 1, 65_536, 1_000_003])(
    "returns a committed file of %i bytes",
    async (sizeBytes, { storage }) => {
      const content = randomBytes(sizeBytes);

      await storeFile(storage, "survey/response/photo", content);

      const storedContent = await buffer(await storage.openFile("survey/response/photo"));
      expect(storedContent.equals(content)).toBe(true);
    },
  );

  test("joins the content's chunks in order", async ({ storage }) => {
    const stagedFile = await storage.stageFile(Readable.from([Buffer.from("first "), Buffer.from("second")]));

    await stagedFile.commit("file");
    await stagedFile.discard();

    expect(await text(await storage.openFile("file"))).toBe("first second");
  });

  test.for(["a b+c", "100%&?#", "névé/雪"])("stores a file under the key %s", async (key, { storage }) => {
    await storeFile(storage, key, "content");

    expect(await text(await storage.openFile(key))).toBe("content");
  });

  test.for([
    { start: 0, end: 0, expected: "0" },
    { start: 2, end: 5, expected: "2345" },
    { start: 9, end: 9, expected: "9" },
    { start: 0, end: 9, expected: "0123456789" },
  ])("returns the bytes from $start to $end", async ({ start, end, expected }, { storage }) => {
    await storeFile(storage, "file", "0123456789");

    expect(await text(await storage.openFile("file", { start, end }))).toBe(expected);
  });

  test("replaces the file that has the key", async ({ storage }) => {
    await storeFile(storage, "file", "the older content");

    await storeFile(storage, "file", "newer");

    expect(await text(await storage.openFile("file"))).toBe("newer");
  });

  test("stores parallel commits of one content to one key once", async ({ store, storage }) => {
    const content = randomBytes(200_000);

    await runInParallel(8, () => storeFile(storage, "survey/photo", content));

    expect(await store.listFileNames()).toEqual(["photo"]);
    expect((await buffer(await storage.openFile("survey/photo"))).equals(content)).toBe(true);
  });

  test("leaves nothing of a discarded file", async ({ store, storage }) => {
    const stagedFile = await storage.stageFile(createContent("content"));

    await stagedFile.discard();

    expect(await store.listFileNames()).toEqual([]);
  });

  test("refuses to commit a discarded file", async ({ store, storage }) => {
    const stagedFile = await storage.stageFile(createContent("content"));
    await stagedFile.discard();

    await expect(stagedFile.commit("file")).rejects.toThrow();
    expect(await store.listFileNames()).toEqual([]);
  });

  test("rethrows the content's error and leaves nothing", async ({ store, storage }) => {
    const error = new Error("connection lost");
    async function* generateContent(): AsyncGenerator<Buffer> {
      yield* createContent("first chunk");
      throw error;
    }

    await expect(storage.stageFile(generateContent())).rejects.toBe(error);
    expect(await store.listFileNames()).toEqual([]);
  });

  test("throws MissingFileError for an unknown key", async ({ storage }) => {
    await expect(storage.openFile("survey/unknown")).rejects.toBeInstanceOf(MissingFileError);
  });

  test("deletes only the file that has the key", async ({ store, storage }) => {
    await storeFile(storage, "survey/deleted", "content");
    await storeFile(storage, "survey/remaining", "content");

    await storage.deleteFile("survey/deleted");

    expect(await store.listFileNames()).toEqual(["remaining"]);
  });

  test("deletes a directory's files at any depth, and none that only shares its prefix", async ({
    store,
    storage,
  }) => {
    for (const key of ["survey/a", "survey/response/b", "survey-2/remaining"])
      await storeFile(storage, key, "content");

    await storage.deleteDirectory("survey");

    expect(await store.listFileNames()).toEqual(["remaining"]);
  });

  test.for(["deleteFile", "deleteDirectory"] as const)(
    "%s ignores an unknown key",
    async (method, { storage }) => {
      await expect(storage[method]("survey/unknown")).resolves.toBeUndefined();
    },
  );

  test.for(["openFile", "deleteFile", "deleteDirectory"] as const)(
    "%s rejects with another error than MissingFileError while the store is unreachable",
    async (method, { store, storage }) => {
      await store.disconnect();

      await expect(storage[method]("survey")).rejects.not.toBeInstanceOf(MissingFileError);
    },
  );

  test("stores nothing while the store is unreachable", async ({ store, storage }) => {
    await store.disconnect();

    await expect(storeFile(storage, "file", "content")).rejects.toThrow();
  });
}
