import { randomUUID } from "node:crypto";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { MAX_ATTACHMENT_BYTES } from "@cairnfield/form-engine";
import { describe, expect } from "vitest";
import { attachmentFiles } from "../src/db/schema/attachments.ts";
import { responses } from "../src/db/schema/responses.ts";
import {
  AUDIO,
  buildFile,
  declareFiles,
  listStoredFileNames,
  PHOTO,
  SIGNATURE,
  test,
  uploadFile,
} from "./support/attachments.ts";
import { buildDefinition, buildEdit, buildQuestion } from "./support/factories.ts";
import { DAY_MS, MINUTE_MS } from "./support/fake-clock.ts";
import {
  buildFileContent,
  buildMp4Header,
  JPEG_HEADER,
  MP3_HEADER,
  OPUS_HEADER,
  PNG_HEADER,
  PNG_WITH_COLOR_PROFILE_HEADER,
  VORBIS_HEADER,
  WAV_HEADER,
  WEBM_HEADER,
  WEBP_HEADER,
} from "./support/media-files.ts";
import { NOT_FOUND_REPLY, UNAUTHENTICATED_REPLY } from "./support/replies.ts";
import { countByStatus, createPublishedSurvey, createResponse, runInParallel } from "./support/requests.ts";

describe("access", () => {
  test("does not find an unknown response", async ({ member }) => {
    const reply = await uploadFile(member, randomUUID(), PHOTO);

    expect(reply).toMatchObject(NOT_FOUND_REPLY);
  });

  test("does not find another organization's response", async ({ otherOrgAdmin, photoResponse }) => {
    const reply = await uploadFile(otherOrgAdmin, photoResponse.id, PHOTO);

    expect(reply).toMatchObject(NOT_FOUND_REPLY);
  });

  test("does not find another member's response", async ({ otherMember, photoResponse }) => {
    const reply = await uploadFile(otherMember, photoResponse.id, PHOTO);

    expect(reply).toMatchObject(NOT_FOUND_REPLY);
  });

  test("does not find a member's response for an anonymous caller", async ({ anonymous, photoResponse }) => {
    const reply = await uploadFile(anonymous, photoResponse.id, PHOTO);

    expect(reply).toMatchObject(NOT_FOUND_REPLY);
  });

  test("refuses an expired token", async ({ member, photoResponse, clock }) => {
    clock.advanceTime(90 * DAY_MS);

    const reply = await uploadFile(member, photoResponse.id, PHOTO);

    expect(reply).toMatchObject(UNAUTHENTICATED_REPLY);
  });

  test("accepts an admin's upload to a member's response", async ({ admin, photoResponse }) => {
    const reply = await uploadFile(admin, photoResponse.id, PHOTO);

    expect(reply.status).toBe(201);
  });

  test("needs no token for an anonymous response", async ({ anonymous, photoResponse, database }) => {
    await database.update(responses).set({ userId: null });

    const reply = await uploadFile(anonymous, photoResponse.id, PHOTO);

    expect(reply.status).toBe(201);
  });
});

describe("verification", () => {
  test("refuses an id that is not declared", async ({ member, photoResponse, mediaDirectory }) => {
    const reply = await uploadFile(member, photoResponse.id, AUDIO);

    expect(reply).toMatchObject({ status: 422, body: { code: "attachment_not_declared" } });
    expect(await listStoredFileNames(mediaDirectory)).toEqual([]);
  });

  test.for([
    { name: "another size", file: buildFile({ sizeBytes: 1 }), cause: "sizeBytes" },
    { name: "no bytes", file: buildFile({ sizeBytes: 1, content: Buffer.alloc(0) }), cause: "sizeBytes 0" },
    { name: "another hash", file: buildFile({ sha256: PHOTO.declaration.sha256 }), cause: "sha256" },
    {
      name: "another image format",
      file: buildFile({ content: SIGNATURE.content }),
      cause: "mime image/png",
    },
    { name: "HTML", file: buildFile({ content: Buffer.from("<html></html>") }), cause: "mime unknown" },
    {
      name: "a truncated header",
      file: buildFile({ content: buildFileContent(PNG_HEADER, 10) }),
      cause: "mime unknown",
    },
  ])(
    "refuses a declared JPEG that has $name",
    async ({ file, cause }, { member, surveyId, mediaDirectory }) => {
      const { id } = await createResponse(member, surveyId, declareFiles(file));

      const reply = await uploadFile(member, id, file);

      expect(reply).toMatchObject({
        status: 422,
        body: { code: "attachment_mismatch", detail: expect.stringContaining(cause) },
      });
      expect(await listStoredFileNames(mediaDirectory)).toEqual([]);
    },
  );

  test("refuses a file one byte over MAX_ATTACHMENT_BYTES", async ({ member, photoResponse }) => {
    const content = buildFileContent(JPEG_HEADER, MAX_ATTACHMENT_BYTES + 1);

    const reply = await uploadFile(member, photoResponse.id, { ...PHOTO, content });

    expect(reply).toMatchObject({ status: 413, body: { code: "payload_too_large" } });
  });

  test("stores a file of exactly MAX_ATTACHMENT_BYTES", async ({ member, surveyId, mediaDirectory }) => {
    const file = buildFile({ content: buildFileContent(JPEG_HEADER, MAX_ATTACHMENT_BYTES) });
    const { id } = await createResponse(member, surveyId, declareFiles(file));

    const reply = await uploadFile(member, id, file).expect(201);

    const storedContent = await readFile(join(mediaDirectory, reply.body.remoteKey));
    expect(storedContent.equals(file.content)).toBe(true);
  });

  test.for([
    ["PNG", "photo", "image/png", PNG_HEADER],
    ["WebP", "photo", "image/webp", WEBP_HEADER],
    ["PNG with a 16 KB colour profile", "signature", "image/png", PNG_WITH_COLOR_PROFILE_HEADER],
    ["brand M4A", "audio", "audio/mp4", buildMp4Header("M4A ")],
    ["brand mp42", "audio", "audio/mp4", buildMp4Header("mp42")],
    ["brand isom", "audio", "audio/mp4", buildMp4Header("isom")],
    ["brand 3gp4", "audio", "audio/mp4", buildMp4Header("3gp4")],
    ["WebM", "audio", "audio/webm;codecs=opus", WEBM_HEADER],
    ["Opus", "audio", "audio/ogg", OPUS_HEADER],
    ["Vorbis", "audio", "audio/ogg", VORBIS_HEADER],
    ["MP3", "audio", "audio/mpeg", MP3_HEADER],
    ["WAV", "audio", "audio/wav", WAV_HEADER],
  ] as const)("accepts %s as kind %s and mime %s", async ([, kind, mime, header], { member, surveyId }) => {
    const file = buildFile({ kind, mime, content: buildFileContent(header) });
    const { id } = await createResponse(member, surveyId, declareFiles(file));

    const reply = await uploadFile(member, id, file);

    expect(reply.status).toBe(201);
  });
});

describe("storing", () => {
  test("records nothing when the file cannot be stored", async ({
    member,
    surveyId,
    photoResponse,
    mediaDirectory,
    database,
  }) => {
    // A file at this path makes creating the survey's directory fail.
    await writeFile(join(mediaDirectory, surveyId), "");

    await uploadFile(member, photoResponse.id, PHOTO).expect(503);

    expect(await database.$count(attachmentFiles)).toBe(0);
  });

  test("acknowledges a file and lists those still missing", async ({ member, surveyId }) => {
    const { id } = await createResponse(member, surveyId, declareFiles(PHOTO, AUDIO));

    const reply = await uploadFile(member, id, PHOTO).expect(201);

    expect(reply.body).toEqual({
      attachmentId: PHOTO.id,
      remoteKey: `${surveyId}/${id}/${PHOTO.id}`,
      missingAttachmentIds: [AUDIO.id],
    });
  });

  test("answers a replay with 200 and the same receipt", async ({ member, photoResponse }) => {
    const firstReply = await uploadFile(member, photoResponse.id, PHOTO).expect(201);

    const reply = await uploadFile(member, photoResponse.id, PHOTO);

    expect(reply).toMatchObject({ status: 200, body: firstReply.body });
  });

  test("keeps a stored file when other bytes are sent for its id", async ({
    member,
    photoResponse,
    mediaDirectory,
  }) => {
    const { body: receipt } = await uploadFile(member, photoResponse.id, PHOTO).expect(201);

    await uploadFile(member, photoResponse.id, buildFile({ id: PHOTO.id })).expect(422);

    expect(await readFile(join(mediaDirectory, receipt.remoteKey))).toEqual(PHOTO.content);
  });

  test("completes the response at its last file", async ({ member, surveyId, database, clock }) => {
    const { id } = await createResponse(member, surveyId, declareFiles(PHOTO, AUDIO));
    await uploadFile(member, id, PHOTO).expect(201);
    clock.advanceTime(MINUTE_MS);

    await uploadFile(member, id, AUDIO).expect(201);

    expect(await database.select().from(responses)).toMatchObject([{ completedAt: clock.getCurrentTime() }]);
  });

  test("stores 20 parallel uploads of one file once", async ({ member, photoResponse, mediaDirectory }) => {
    const replies = await runInParallel(20, () => uploadFile(member, photoResponse.id, PHOTO));

    expect(countByStatus(replies)).toEqual({ 201: 1, 200: 19 });
    expect(await listStoredFileNames(mediaDirectory)).toEqual([PHOTO.id]);
  });

  test("records 20 parallel uploads of different files one after another", async ({ admin, member }) => {
    const files = Array.from({ length: 20 }, (_, index) => buildFile({ questionName: `photo_${index}` }));
    const questions = files.map((file) => buildQuestion(file.declaration.questionName, { type: "photo" }));
    const surveyId = await createPublishedSurvey(admin, { definition: buildDefinition({ questions }) });
    const { id } = await createResponse(member, surveyId, declareFiles(...files));

    const replies = await Promise.all(files.map((file) => uploadFile(member, id, file)));

    const missingCounts = replies.map((reply) => reply.body.missingAttachmentIds.length);
    expect(new Set(missingCounts)).toEqual(new Set(files.keys()));
  });
});

test("stores a late file that an admin's edit has removed from the answers", async ({
  admin,
  member,
  photoResponse,
}) => {
  await admin
    .put(`/responses/${photoResponse.id}`)
    .send(buildEdit(photoResponse, declareFiles()))
    .expect(201);

  const reply = await uploadFile(member, photoResponse.id, PHOTO);

  expect(reply).toMatchObject({ status: 201, body: { missingAttachmentIds: [] } });
});
