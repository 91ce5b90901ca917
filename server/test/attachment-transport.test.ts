import { once } from "node:events";
import { request, type ClientRequest, type OutgoingHttpHeaders } from "node:http";
import { json } from "node:stream/consumers";
import { MAX_ATTACHMENT_BYTES } from "@cairnfield/form-engine";
import { describe, expect, onTestFinished } from "vitest";
import { attachmentFiles } from "../src/db/schema/attachments.ts";
import { AUDIO, declareFiles, listStoredFileNames, PHOTO, test } from "./support/attachments.ts";
import { buildEdit } from "./support/factories.ts";
import type { Client } from "./support/fixtures.ts";
import { sendSubmission } from "./support/requests.ts";

const MULTIPART_TYPE = "multipart/form-data; boundary=test-boundary";
const CLOSING_BOUNDARY = Buffer.from("--test-boundary--\r\n");

function buildPart(disposition: string, content: string | Buffer): Buffer {
  const header = `--test-boundary\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
  return Buffer.concat([header, content, "\r\n"].map((section) => Buffer.from(section)));
}

function buildBody(...parts: Buffer[]): Buffer {
  return Buffer.concat([...parts, CLOSING_BOUNDARY]);
}

const ID_PART = buildPart('name="attachmentId"', PHOTO.id);
const FILE_PART = buildPart('name="file"; filename="photo.jpg"', PHOTO.content);
const VALID_BODY = buildBody(ID_PART, FILE_PART);
const PARTIAL_BODY_BYTES = 10_000;

/** Sends the first `PARTIAL_BODY_BYTES` of a valid body, and asks for the connection to close afterwards. */
function startUpload(client: Client, responseId: string, headers: OutgoingHttpHeaders = {}): ClientRequest {
  const upload = request(`${client.baseUrl}/responses/${responseId}/attachments`, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${client.token}`,
      "Content-Type": MULTIPART_TYPE,
      Connection: "close",
      ...headers,
    },
  });
  onTestFinished(() => void upload.destroy());
  upload.write(VALID_BODY.subarray(0, PARTIAL_BODY_BYTES));
  return upload;
}

/** Resolves once the socket has taken the whole chunk. */
function writeChunk(upload: ClientRequest, chunk: Buffer): Promise<void> {
  return new Promise((resolve, reject) =>
    upload.write(chunk, (error) => (error ? reject(error) : resolve())),
  );
}

function waitForFileCount(mediaDirectory: string, fileCount: number): Promise<void> {
  return expect.poll(() => listStoredFileNames(mediaDirectory), { timeout: 30_000 }).toHaveLength(fileCount);
}

describe("multipart bodies", () => {
  test.for([
    { contentType: "image/jpeg", status: 415 },
    { contentType: "multipart/form-data", status: 400 },
  ])(
    "answers Content-Type $contentType with $status",
    async ({ contentType, status }, { member, photoResponse }) => {
      const reply = await member
        .post(`/responses/${photoResponse.id}/attachments`)
        .type(contentType)
        .send(VALID_BODY);

      expect(reply.status).toBe(status);
    },
  );

  test.for([
    {
      name: "a truncated file part",
      body: VALID_BODY.subarray(0, PARTIAL_BODY_BYTES),
      code: "malformed_request",
    },
    {
      name: "an invalid part header",
      body: buildBody(buildPart("\0", ""), buildPart("\0", "")),
      code: "malformed_request",
    },
    { name: "no attachmentId", body: buildBody(FILE_PART), code: "invalid_request" },
    {
      name: "a path as attachmentId",
      body: buildBody(buildPart('name="attachmentId"', "../a"), FILE_PART),
      code: "invalid_request",
    },
    { name: "no file", body: buildBody(ID_PART), code: "invalid_request" },
    { name: "two files", body: buildBody(ID_PART, FILE_PART, FILE_PART), code: "invalid_request" },
    {
      name: "a file part of another name",
      body: buildBody(ID_PART, buildPart('name="photo"; filename="photo.jpg"', PHOTO.content)),
      code: "invalid_request",
    },
  ])("refuses a body with $name", async ({ body, code }, { member, photoResponse, mediaDirectory }) => {
    const reply = await member
      .post(`/responses/${photoResponse.id}/attachments`)
      .type(MULTIPART_TYPE)
      .send(body);

    expect(reply.body.code).toBe(code);
    expect(await listStoredFileNames(mediaDirectory)).toEqual([]);
  });

  test("accepts attachmentId after the file", async ({ member, photoResponse }) => {
    const body = buildBody(FILE_PART, ID_PART);

    const reply = await member
      .post(`/responses/${photoResponse.id}/attachments`)
      .type(MULTIPART_TYPE)
      .send(body);

    expect(reply.status).toBe(201);
  });
});

describe("early refusals", () => {
  test("refuses an oversized Content-Length before the body arrives", async ({ member, photoResponse }) => {
    const upload = startUpload(member, photoResponse.id, { "Content-Length": 2 * MAX_ATTACHMENT_BYTES });

    const [reply] = await once(upload, "response");

    expect(await json(reply)).toMatchObject({
      status: 413,
      detail: `upload exceeds the limit of ${MAX_ATTACHMENT_BYTES} bytes`,
    });
  });

  test("refuses a chunked body that grows past the limit outside its file", async ({
    member,
    photoResponse,
  }) => {
    const upload = startUpload(member, photoResponse.id);
    await writeChunk(upload, VALID_BODY.subarray(PARTIAL_BODY_BYTES));

    const [[reply]] = await Promise.all([
      once(upload, "response"),
      writeChunk(upload, Buffer.alloc(2 * MAX_ATTACHMENT_BYTES)),
    ]);

    expect(await json(reply)).toMatchObject({ status: 413 });
  });

  test("lets a refused client send its whole body before it reads the reply", async ({
    member,
    photoResponse,
  }) => {
    const upload = startUpload(member, photoResponse.id, { Authorization: "Bearer revoked" });
    const [reply] = await once(upload, "response");

    await writeChunk(upload, Buffer.alloc(MAX_ATTACHMENT_BYTES));

    expect(await json(reply)).toMatchObject({ status: 401 });
  });
});

describe("slow and interrupted uploads", () => {
  test("limits the duration of a request's headers but not of its body", ({ server }) => {
    expect(server).toMatchObject({ headersTimeout: 60_000, requestTimeout: 0, timeout: 120_000 });
  });

  test("closes an idle upload and deletes its partial file", async ({
    server,
    member,
    photoResponse,
    mediaDirectory,
  }) => {
    server.setTimeout(500);

    const [error] = await once(startUpload(member, photoResponse.id), "error");

    expect(error.code).toBe("ECONNRESET");
    await waitForFileCount(mediaDirectory, 0);
  });

  test("leaves no file or row when the client disconnects", async ({
    member,
    photoResponse,
    mediaDirectory,
    database,
  }) => {
    const upload = startUpload(member, photoResponse.id);
    await waitForFileCount(mediaDirectory, 1);

    await once(upload.destroy(), "error");

    await waitForFileCount(mediaDirectory, 0);
    expect(await database.$count(attachmentFiles)).toBe(0);
  });

  test("lists the missing files of an edit that arrived during the upload", async ({
    member,
    surveyId,
    photoResponse,
    mediaDirectory,
  }) => {
    const upload = startUpload(member, photoResponse.id);
    await waitForFileCount(mediaDirectory, 1);
    await sendSubmission(member, surveyId, buildEdit(photoResponse, declareFiles(AUDIO))).expect(201);

    const [reply] = await once(upload.end(VALID_BODY.subarray(PARTIAL_BODY_BYTES)), "response");

    expect(await json(reply)).toMatchObject({ attachmentId: PHOTO.id, missingAttachmentIds: [AUDIO.id] });
  });
});
