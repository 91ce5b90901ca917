import { describe, expect } from "vitest";
import {
  AUDIO,
  declareFiles,
  downloadFile,
  PHOTO,
  SIGNATURE,
  test as baseTest,
  uploadFile,
} from "./support/attachments.ts";
import { NOT_FOUND_REPLY } from "./support/replies.ts";
import { createResponse } from "./support/requests.ts";

const FILES = [PHOTO, AUDIO, SIGNATURE];
const AUDIO_BYTES = AUDIO.content.length;
const AUDIO_ETAG = `"${AUDIO.declaration.sha256}"`;

const test = baseTest.extend<{ responseId: string }>({
  responseId: async ({ member, surveyId }, provide) => {
    const { id } = await createResponse(member, surveyId, declareFiles(...FILES));
    await Promise.all(FILES.map((file) => uploadFile(member, id, file).expect(201)));
    await provide(id);
  },
});

describe("GET /responses/:id/attachments/:attachmentId", () => {
  test("does not find a declared file that has not arrived", async ({ member, photoResponse }) => {
    const reply = await downloadFile(member, photoResponse.id, PHOTO);

    expect(reply).toMatchObject(NOT_FOUND_REPLY);
  });

  test("does not find another organization's file", async ({ otherOrgAdmin, responseId }) => {
    const reply = await downloadFile(otherOrgAdmin, responseId, PHOTO);

    expect(reply).toMatchObject(NOT_FOUND_REPLY);
  });

  test("does not find another member's file", async ({ otherMember, responseId }) => {
    const reply = await downloadFile(otherMember, responseId, PHOTO);

    expect(reply).toMatchObject(NOT_FOUND_REPLY);
  });

  test("does not find another member's file through a copy of its declaration", async ({
    member,
    otherMember,
    surveyId,
    photoResponse,
  }) => {
    await uploadFile(member, photoResponse.id, PHOTO).expect(201);
    const { id } = await createResponse(otherMember, surveyId, declareFiles(PHOTO));

    const reply = await downloadFile(otherMember, id, PHOTO);

    expect(reply.status).toBe(404);
  });

  test("answers with an uncached 500 when storage has lost the file", async ({
    member,
    surveyId,
    responseId,
    dependencies,
  }) => {
    await dependencies.storage.deleteDirectory(surveyId);

    const reply = await downloadFile(member, responseId, PHOTO);

    expect(reply).toMatchObject({ status: 500, headers: { "cache-control": "no-store" } });
  });

  test.for(FILES)(
    "gives the author the identical bytes of kind $declaration.kind",
    async (file, { member, responseId }) => {
      const reply = await downloadFile(member, responseId, file).expect(200);

      expect(reply.get("Content-Type")).toBe(file.declaration.mime);
      expect(reply.body).toEqual(file.content);
    },
  );

  test("gives an admin a member's file", async ({ admin, responseId }) => {
    const reply = await downloadFile(admin, responseId, PHOTO);

    expect(reply.body).toEqual(PHOTO.content);
  });

  test("forbids content sniffing and scripts", async ({ member, responseId }) => {
    const reply = await downloadFile(member, responseId, PHOTO);

    expect(reply.headers).toMatchObject({
      "x-content-type-options": "nosniff",
      "content-security-policy": "default-src 'none';media-src 'self';sandbox allow-same-origin",
    });
  });

  test("allows only a private, revalidated cache", async ({ member, responseId }) => {
    const reply = await downloadFile(member, responseId, AUDIO);

    expect(reply.headers).toMatchObject({ "cache-control": "private, no-cache", etag: AUDIO_ETAG });
  });

  test("answers a matching If-None-Match with 304", async ({ member, responseId }) => {
    const reply = await downloadFile(member, responseId, AUDIO).set("If-None-Match", AUDIO_ETAG);

    expect(reply.status).toBe(304);
  });
});

describe("Range", () => {
  test("refuses a range that starts past the end", async ({ member, responseId }) => {
    const reply = await downloadFile(member, responseId, AUDIO).set("Range", `bytes=${AUDIO_BYTES}-`);

    expect(reply).toMatchObject({
      status: 416,
      headers: { "content-range": `bytes */${AUDIO_BYTES}` },
      body: { code: "range_not_satisfiable" },
    });
  });

  test.for([
    { range: "0-1", start: 0, end: 1 },
    { range: "100-", start: 100, end: AUDIO_BYTES - 1 },
    { range: "-100", start: AUDIO_BYTES - 100, end: AUDIO_BYTES - 1 },
    { range: "100-99999999", start: 100, end: AUDIO_BYTES - 1 },
  ])("serves bytes $range", async ({ range, start, end }, { member, responseId }) => {
    const reply = await downloadFile(member, responseId, AUDIO).set("Range", `bytes=${range}`).expect(206);

    expect(reply.get("Content-Range")).toBe(`bytes ${start}-${end}/${AUDIO_BYTES}`);
    expect(reply.body).toEqual(AUDIO.content.subarray(start, end + 1));
  });

  test.for([
    { name: "several ranges", headers: { Range: "bytes=0-1,10-11" } },
    { name: "a suffix longer than the file", headers: { Range: `bytes=-${AUDIO_BYTES + 1}` } },
    { name: "another unit", headers: { Range: "seconds=0-1" } },
    { name: "an If-Range of another file", headers: { Range: "bytes=0-1", "If-Range": '"other"' } },
  ])("serves the whole file for $name", async ({ headers }, { member, responseId }) => {
    const reply = await downloadFile(member, responseId, AUDIO).set(headers).expect(200);

    expect(reply.body).toEqual(AUDIO.content);
  });
});
