import { once } from "node:events";
import type { IncomingMessage, RequestListener, ServerResponse } from "node:http";
import { buffer, text } from "node:stream/consumers";
import { describe, expect, test } from "vitest";
import { MissingFileError, storeFile } from "../src/storage/file-storage.ts";
import { S3Client } from "../src/storage/s3-client.ts";
import { s3SettingsSchema } from "../src/storage/s3-settings.ts";
import { S3Storage } from "../src/storage/s3-storage.ts";
import { MIN_PART_BYTES } from "../src/storage/s3-upload.ts";
import { getBaseUrl, startLoopbackServer } from "./support/loopback-server.ts";

// The replies below are ones that a real S3 server cannot be made to send on demand.

const SHORT_IDLE_TIMEOUT_MS = 2_000;

async function createStorage(requestListener: RequestListener, idleTimeoutMs?: number): Promise<S3Storage> {
  const settings = s3SettingsSchema.parse({
    S3_ENDPOINT: getBaseUrl(await startLoopbackServer(requestListener)),
    S3_BUCKET: "media",
    S3_ACCESS_KEY_ID: "id",
    S3_SECRET_ACCESS_KEY: "secret",
    S3_PATH_STYLE: "true",
  });
  return new S3Storage(new S3Client(settings, idleTimeoutMs));
}

function sendError(response: ServerResponse, status: number, code: string): void {
  response.writeHead(status).end(`<?xml version="1.0"?><Error><Code>${code}</Code></Error>`);
}

test.each([
  { failure: "status 503", sendFailure: (response: ServerResponse) => sendError(response, 503, "SlowDown") },
  {
    failure: "RequestTimeout",
    sendFailure: (response: ServerResponse) => sendError(response, 400, "RequestTimeout"),
  },
  { failure: "a broken connection", sendFailure: (response: ServerResponse) => response.destroy() },
])("sends the whole content again after $failure", async ({ sendFailure }) => {
  const bodies: string[] = [];
  const replies = [sendFailure, (response: ServerResponse) => response.end()];
  const storage = await createStorage(async (request, response) => {
    bodies.push(await text(request));
    replies[bodies.length - 1](response);
  });

  await storeFile(storage, "file", "content");

  expect(bodies).toEqual(["content", "content"]);
});

test.each([
  { status: 500, code: "InternalError", expectedCount: 3 },
  { status: 403, code: "AccessDenied", expectedCount: 1 },
])("rejects with $code after $expectedCount requests", async ({ status, code, expectedCount }) => {
  let requestCount = 0;
  const storage = await createStorage((_request, response) => {
    requestCount++;
    sendError(response, status, code);
  });

  await expect(storeFile(storage, "file", "content")).rejects.toMatchObject({ code });
  expect(requestCount).toBe(expectedCount);
});

test("rejects when the server refuses a large upload without reading it", async () => {
  const storage = await createStorage((_request, response) => sendError(response, 403, "AccessDenied"));

  await expect(storeFile(storage, "file", Buffer.alloc(MIN_PART_BYTES))).rejects.toMatchObject({
    code: "AccessDenied",
  });
});

test("times out when the server never replies", async () => {
  const storage = await createStorage(() => undefined, SHORT_IDLE_TIMEOUT_MS);

  await expect(storeFile(storage, "file", "content")).rejects.toMatchObject({ code: "ETIMEDOUT" });
});

test("times out when a download stalls", async () => {
  const storage = await createStorage(
    (_request, response) => response.write("partial"),
    SHORT_IDLE_TIMEOUT_MS,
  );

  await expect(storage.openFile("file").then(text)).rejects.toMatchObject({ code: "ETIMEDOUT" });
});

test("does not time out while the reader pauses", async () => {
  const sizeBytes = 1_000_000;
  const storage = await createStorage(
    (_request, response) => response.end(Buffer.alloc(sizeBytes)),
    SHORT_IDLE_TIMEOUT_MS,
  );
  const content = await storage.openFile("file");

  await once(content, "timeout");

  expect(await buffer(content)).toHaveLength(sizeBytes);
});

test("fails a download that ends before its Content-Length", async () => {
  const storage = await createStorage((_request, response) => {
    response.writeHead(200, { "content-length": 100 }).write("partial", () => response.destroy());
  });

  await expect(storage.openFile("file").then(text)).rejects.toMatchObject({ code: "ECONNRESET" });
});

test("refuses a whole object in reply to a range", async () => {
  const storage = await createStorage((_request, response) => response.end("0123456789"));

  await expect(storage.openFile("file", { start: 2, end: 5 })).rejects.toThrow("ignored the Range header");
});

test("does not report a proxy's 404 page as a missing file", async () => {
  const storage = await createStorage((_request, response) => response.writeHead(404).end("<h1>Not Found"));

  await expect(storage.openFile("file")).rejects.not.toBeInstanceOf(MissingFileError);
});

describe("a multipart upload", () => {
  const CONTENT = Buffer.alloc(MIN_PART_BYTES + 1);
  const INITIATION = "<InitiateMultipartUploadResult><UploadId>7</UploadId></InitiateMultipartUploadResult>";
  // Amazon S3 sends status 200 and then whitespace, until it knows the outcome of a completion.
  const FAILED_COMPLETION = '<?xml version="1.0"?>\n  \n<Error><Code>InternalError</Code></Error>';
  const COMPLETION =
    '<?xml version="1.0"?>\n  \n<CompleteMultipartUploadResult><ETag>&quot;1-2&quot;</ETag></CompleteMultipartUploadResult>';

  /** The server answers each completion with the next of `completionBodies`. */
  async function createMultipartStorage(completionBodies: string[]) {
    const requests: IncomingMessage[] = [];
    const storage = await createStorage(async (request, response) => {
      requests.push(request);
      await once(request.resume(), "end");
      if (request.method !== "POST") response.setHeader("etag", '"part"').end();
      else response.end(request.url?.includes("uploadId") ? completionBodies.shift() : INITIATION);
    });
    return { storage, requests };
  }

  test("sends no chunked request, which Amazon S3 refuses", async () => {
    const { storage, requests } = await createMultipartStorage([COMPLETION]);

    await storeFile(storage, "file", CONTENT);

    expect(requests.filter(({ headers }) => headers["content-length"] === undefined)).toEqual([]);
  });

  test("repeats a completion that has status 200 and an error body", async () => {
    const { storage } = await createMultipartStorage([FAILED_COMPLETION, COMPLETION]);

    await expect(storeFile(storage, "file", CONTENT)).resolves.toBeUndefined();
  });

  test("is aborted when every completion fails", async () => {
    const { storage, requests } = await createMultipartStorage(Array(3).fill(FAILED_COMPLETION));

    await expect(storeFile(storage, "file", CONTENT)).rejects.toMatchObject({ code: "InternalError" });
    expect(requests.at(-1)).toMatchObject({ method: "DELETE", url: "/media/file?uploadId=7" });
  });
});
