import { File, Paths } from "expo-file-system";
import { createExpoFileStore } from "./file-store";

// expo-file-system runs on its own in-memory native module. The one of expo-crypto computes nothing.
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  digest: (algorithm, bytes) => jest.requireActual("node:crypto").subtle.digest(algorithm, bytes),
}));

const SHA256_OF_ABC = "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad";
const files = createExpoFileStore();

function writeTemporaryFile() {
  const file = new File(Paths.cache, "capture.jpg");
  file.write("abc");
  return file.uri;
}

afterEach(() => {
  for (const entry of Paths.document.list()) entry.delete();
  jest.restoreAllMocks();
});

test("returns the size and SHA-256 of an imported file", async () => {
  expect(await files.importFile(writeTemporaryFile(), "a.jpg")).toEqual({
    sizeBytes: 3,
    sha256: SHA256_OF_ABC,
  });
});

test("stores an imported file under the document directory", async () => {
  await files.importFile(writeTemporaryFile(), "a.jpg");

  const uri = files.findFileUri("a.jpg");
  expect(uri).toBe(`${Paths.document.uri}attachments/a.jpg`);
  expect(await new File(uri).text()).toBe("abc");
});

test("removes an imported file from temporary storage", async () => {
  const sourceUri = writeTemporaryFile();

  await files.importFile(sourceUri, "a.jpg");

  expect(new File(sourceUri).exists).toBe(false);
});

test("rejects an import when the move fails", async () => {
  jest.spyOn(File.prototype, "move").mockRejectedValue(new Error("ENOSPC"));

  await expect(files.importFile(writeTemporaryFile(), "a.jpg")).rejects.toThrow("ENOSPC");
});

test("lists no files before the first import", () => {
  expect(files.listFileNames()).toEqual([]);
});

test("lists the names of the imported files", async () => {
  await files.importFile(writeTemporaryFile(), "a.jpg");
  await files.importFile(writeTemporaryFile(), "b.m4a");

  expect(files.listFileNames()).toEqual(["a.jpg", "b.m4a"]);
});

test("finds no URI for a deleted file", async () => {
  await files.importFile(writeTemporaryFile(), "a.jpg");

  await files.deleteFile("a.jpg");

  expect(files.findFileUri("a.jpg")).toBeUndefined();
});

test("ignores the deletion of a file that does not exist", async () => {
  await expect(files.deleteFile("missing.jpg")).resolves.toBeUndefined();
});
