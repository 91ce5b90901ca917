import { randomBytes } from "node:crypto";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { Readable } from "node:stream";
import { buffer, text } from "node:stream/consumers";
import { describe, expect, onTestFinished } from "vitest";
import { runEntryPoint } from "../../dev/processes.ts";
import { MissingFileError, storeFile, type FileStorage } from "../../src/storage/file-storage.ts";
import { S3Client } from "../../src/storage/s3-client.ts";
import { s3SettingsSchema } from "../../src/storage/s3-settings.ts";
import { openS3Storage, S3Storage } from "../../src/storage/s3-storage.ts";
import { MIN_PART_BYTES } from "../../src/storage/s3-upload.ts";
import { listStoredFileNames } from "../support/attachments.ts";
import { PUBLIC_URL, test } from "../support/fixtures.ts";
import { startS3Server, type S3Server } from "../support/s3-server.ts";
import { defineStorageContract } from "../support/storage-contract.ts";

const LIST_PAGE_SIZE = 1000;

async function startTestServer(): Promise<S3Server> {
  const s3Server = await startS3Server();
  onTestFinished(() => s3Server.close());
  return s3Server;
}

function openStorage(s3Server: S3Server, settings = {}): Promise<FileStorage> {
  return openS3Storage(s3SettingsSchema.parse({ ...s3Server.settings, ...settings }));
}

function createClient(s3Server: S3Server, settings = {}): S3Client {
  return new S3Client(s3SettingsSchema.parse({ ...s3Server.settings, ...settings }));
}

describe("FileStorage contract", () => {
  defineStorageContract(async () => {
    const s3Server = await startTestServer();
    return {
      storage: await openStorage(s3Server, { S3_PREFIX: "tenants/north" }),
      listFileNames: () => listStoredFileNames(s3Server.bucketDirectory),
      disconnect: () => s3Server.stop(),
    };
  });
});

test.each([
  { prefix: undefined, expectedPath: "survey/photo" },
  { prefix: "tenants/north/", expectedPath: "tenants/north/survey/photo" },
])("stores an object at $expectedPath with S3_PREFIX $prefix", async ({ prefix, expectedPath }) => {
  const s3Server = await startTestServer();

  await storeFile(await openStorage(s3Server, { S3_PREFIX: prefix }), "survey/photo", "content");

  expect(await readFile(join(s3Server.bucketDirectory, expectedPath), "utf8")).toBe("content");
});

test("joins the parts of a file larger than MIN_PART_BYTES", async () => {
  const storage = await openStorage(await startTestServer());
  const content = randomBytes(2 * MIN_PART_BYTES + 1);

  await storeFile(storage, "exports/large", content);

  expect((await buffer(await storage.openFile("exports/large"))).equals(content)).toBe(true);
});

test("leaves no multipart upload after an aborted commit", async () => {
  const s3Server = await startTestServer();
  const storage = await openStorage(s3Server);
  const stagedFile = await storage.stageFile(Readable.from([Buffer.alloc(MIN_PART_BYTES + 1)]));
  onTestFinished(() => stagedFile.discard());

  await expect(stagedFile.commit("exports/large", AbortSignal.abort())).rejects.toThrow("aborted");

  const uploadList = await text(
    await createClient(s3Server).openResponse({ method: "GET", query: { uploads: "" } }),
  );
  expect(uploadList).toContain("ListMultipartUploadsResult");
  expect(uploadList).not.toContain("exports/large");
});

test("stores nothing when the content changes after its checksum", async () => {
  const s3Server = await startTestServer();
  const contents = ["original", "modified"];
  const body = { sizeBytes: 8, readChunks: () => [Buffer.from(contents.shift() ?? "modified")] };

  const request = createClient(s3Server).sendRequest({ method: "PUT", objectKey: "file", body });

  await expect(request).rejects.toMatchObject({ code: "BadDigest" });
  expect(await listStoredFileNames(s3Server.bucketDirectory)).toEqual([]);
});

test("deletes a directory that has more objects than one listing returns", async () => {
  const s3Server = await startTestServer();
  const directory = join(s3Server.bucketDirectory, "survey");
  await mkdir(directory);
  for (let index = 0; index <= LIST_PAGE_SIZE; index++) await writeFile(join(directory, `file-${index}`), "");

  await (await openStorage(s3Server)).deleteDirectory("survey");

  expect(await listStoredFileNames(s3Server.bucketDirectory)).toEqual([]);
});

test("reads again after the S3 server restarts", async () => {
  const s3Server = await startTestServer();
  const storage = await openStorage(s3Server);
  await storeFile(storage, "file", "content");

  await s3Server.stop();
  await s3Server.restart();

  expect(await text(await storage.openFile("file"))).toBe("content");
});

test("does not report a missing bucket as a missing file", async () => {
  const storage = new S3Storage(createClient(await startTestServer(), { S3_BUCKET: "unknown" }));

  await expect(storage.openFile("file")).rejects.not.toBeInstanceOf(MissingFileError);
});

test.each([
  { name: "S3_BUCKET", expectedCode: "NoSuchBucket" },
  { name: "S3_ACCESS_KEY_ID", expectedCode: "InvalidAccessKeyId" },
  { name: "S3_SECRET_ACCESS_KEY", expectedCode: "SignatureDoesNotMatch" },
])("refuses to open with a wrong $name, in one line", async ({ name, expectedCode }) => {
  const storage = openStorage(await startTestServer(), { [name]: "wrong" });

  await expect(storage).rejects.toThrow(
    new RegExp(`^Cannot write to the bucket .*${expectedCode}.*${name}.*$`),
  );
});

test("stops the server's start with one line while the S3 server is down", async ({ databaseUrl }) => {
  const s3Server = await startTestServer();
  await s3Server.stop();

  const result = await runEntryPoint(["src/main.ts"], {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL,
    ...s3Server.settings,
  });

  expect(result).toEqual({
    exitCode: 1,
    stderr: expect.stringMatching(/^Cannot write to the bucket .*ECONNREFUSED.*S3_ENDPOINT.*\n$/),
  });
});
