import { randomUUID } from "node:crypto";
import { MAX_ATTACHMENT_BYTES } from "@cairnfield/form-engine";
import { assert, describe, expect } from "vitest";
import { responses } from "../src/db/schema/responses.ts";
import { replaceRevision } from "../src/modules/responses/submission-queries.ts";
import {
  AUDIO,
  buildFile,
  declareFiles,
  downloadFile,
  PHOTO,
  test,
  uploadFile,
} from "./support/attachments.ts";
import { buildDefinition, buildEdit, buildQuestion, buildSubmission } from "./support/factories.ts";
import { MINUTE_MS, START_TIME } from "./support/fake-clock.ts";
import { createPublishedSurvey, createResponse, sendSubmission } from "./support/requests.ts";

describe("declarations of a new response", () => {
  test.for([
    {
      name: "an answer with no declaration",
      fields: { answers: { photo: PHOTO.id } },
      cause: "is not declared",
    },
    {
      name: "a declaration with no answer",
      fields: { ...declareFiles(PHOTO), answers: {} },
      cause: "no answer names it",
    },
    { name: "a repeated declaration", fields: declareFiles(PHOTO, PHOTO), cause: "more than once" },
    {
      name: "a kind other than the question's",
      fields: declareFiles(buildFile({ kind: "photo", questionName: "audio" })),
      cause: "kind photo",
    },
    {
      name: "an SVG photo",
      fields: declareFiles(buildFile({ mime: "image/svg+xml" })),
      cause: "image/svg+xml",
    },
    {
      name: "a JPEG signature",
      fields: declareFiles(buildFile({ kind: "signature", mime: "image/jpeg" })),
      cause: "is not one of image/png",
    },
  ])("refuses $name", async ({ fields, cause }, { member, surveyId, database }) => {
    const reply = await sendSubmission(member, surveyId, buildSubmission(fields));

    expect(reply).toMatchObject({
      status: 422,
      body: { code: "invalid_attachments", detail: expect.stringContaining(cause) },
    });
    expect(await database.$count(responses)).toBe(0);
  });

  test("refuses a sizeBytes over MAX_ATTACHMENT_BYTES", async ({ member, surveyId }) => {
    const submission = buildSubmission(declareFiles(buildFile({ sizeBytes: MAX_ATTACHMENT_BYTES + 1 })));

    const reply = await sendSubmission(member, surveyId, submission);

    expect(reply).toMatchObject({ status: 422, body: { code: "invalid_request" } });
  });

  test("lists every declared file as missing, in form order", async ({ member, surveyId }) => {
    const reply = await sendSubmission(member, surveyId, buildSubmission(declareFiles(AUDIO, PHOTO)));

    expect(reply).toMatchObject({ status: 201, body: { missingAttachmentIds: [PHOTO.id, AUDIO.id] } });
  });

  test("lists only the files that are still missing on a replay", async ({ member, surveyId }) => {
    const submission = await createResponse(member, surveyId, declareFiles(PHOTO, AUDIO));
    await uploadFile(member, submission.id, PHOTO).expect(201);

    const reply = await sendSubmission(member, surveyId, submission);

    expect(reply).toMatchObject({ status: 200, body: { missingAttachmentIds: [AUDIO.id] } });
  });

  test("asks again for a file that arrived for another response", async ({
    member,
    surveyId,
    photoResponse,
  }) => {
    await uploadFile(member, photoResponse.id, PHOTO).expect(201);

    const reply = await sendSubmission(member, surveyId, buildSubmission(declareFiles(PHOTO)));

    expect(reply).toMatchObject({ status: 201, body: { missingAttachmentIds: [PHOTO.id] } });
  });

  test("does not ask for the file of a hidden answer", async ({ admin, member }) => {
    const questions = [buildQuestion("photo", { type: "photo", relevant: "false()" })];
    const surveyId = await createPublishedSurvey(admin, { definition: buildDefinition({ questions }) });

    const reply = await sendSubmission(member, surveyId, buildSubmission(declareFiles(PHOTO)));

    expect(reply).toMatchObject({ status: 201, body: { missingAttachmentIds: [] } });
  });

  test("asks once for a file that two repeat rows name", async ({ admin, member }) => {
    const questions = [
      buildQuestion("defects", { type: "repeat" }),
      buildQuestion("photo", { type: "photo", parentRepeatId: "defects" }),
    ];
    const surveyId = await createPublishedSurvey(admin, { definition: buildDefinition({ questions }) });
    const { answers, attachments } = declareFiles(PHOTO);
    const defects = [randomUUID(), randomUUID()].map((id) => ({ id, answers }));

    const reply = await sendSubmission(
      member,
      surveyId,
      buildSubmission({ answers: { defects }, attachments }),
    );

    expect(reply).toMatchObject({ status: 201, body: { missingAttachmentIds: [PHOTO.id] } });
  });

  test("stores id, mime and sha256 in their canonical form", async ({ member, surveyId }) => {
    const file = buildFile({
      id: PHOTO.id.toUpperCase(),
      mime: "Image/JPEG; name=photo",
      sha256: PHOTO.declaration.sha256.toUpperCase(),
    });

    const { id } = await createResponse(member, surveyId, declareFiles(file));

    expect((await member.get(`/responses/${id}`)).body.attachments).toMatchObject([PHOTO.declaration]);
  });

  test("completes a response that declares no file at once", async ({ member, surveyId, database }) => {
    await createResponse(member, surveyId, declareFiles());

    expect(await database.select().from(responses)).toMatchObject([{ completedAt: new Date(START_TIME) }]);
  });
});

describe("declarations of a later revision", () => {
  test("refuses the author's edit after the last file when allowEdit is false", async ({
    member,
    surveyId,
    photoResponse,
  }) => {
    await uploadFile(member, photoResponse.id, PHOTO).expect(201);

    const reply = await sendSubmission(member, surveyId, buildEdit(photoResponse, declareFiles(AUDIO)));

    expect(reply).toMatchObject({ status: 409, body: { code: "response_already_received" } });
  });

  test("refuses the author's edit while only an admin's later file is missing", async ({
    admin,
    member,
    surveyId,
  }) => {
    const adminEdit = buildEdit(await createResponse(member, surveyId, declareFiles()), declareFiles(PHOTO));
    await sendSubmission(admin, surveyId, adminEdit).expect(201);

    const reply = await sendSubmission(member, surveyId, buildEdit(adminEdit, declareFiles()));

    expect(reply).toMatchObject({ status: 409, body: { code: "response_already_received" } });
  });

  test("does not store an edit that was allowed just before the last file arrived", async ({
    member,
    photoResponse,
    database,
  }) => {
    const [incompleteResponse] = await database.select().from(responses);
    assert(incompleteResponse);
    const revision = { ...incompleteResponse, revisionId: randomUUID() };
    await uploadFile(member, photoResponse.id, PHOTO).expect(201);

    await replaceRevision(database, photoResponse.id, incompleteResponse, revision);

    expect(await database.select().from(responses)).toMatchObject([{ revisionId: photoResponse.revisionId }]);
  });

  test("refuses other content for an id of the current revision", async ({ member, photoResponse }) => {
    const edit = buildEdit(photoResponse, declareFiles(buildFile({ id: PHOTO.id })));

    const reply = await member.put(`/responses/${edit.id}`).send(edit);

    expect(reply).toMatchObject({ status: 422, body: { code: "invalid_attachments" } });
  });

  test("refuses other content for an id of a replaced revision", async ({
    member,
    surveyId,
    photoResponse,
  }) => {
    const audioEdit = buildEdit(photoResponse, declareFiles(AUDIO));
    await sendSubmission(member, surveyId, audioEdit).expect(201);
    const edit = buildEdit(audioEdit, declareFiles(buildFile({ id: PHOTO.id })));

    const reply = await sendSubmission(member, surveyId, edit);

    expect(reply).toMatchObject({ status: 422, body: { code: "invalid_attachments" } });
  });

  test("accepts the author's edit while a file is missing and allowEdit is false", async ({
    member,
    surveyId,
    photoResponse,
  }) => {
    const reply = await sendSubmission(member, surveyId, buildEdit(photoResponse, declareFiles(AUDIO)));

    expect(reply).toMatchObject({ status: 201, body: { missingAttachmentIds: [AUDIO.id] } });
  });

  test("does not ask again for a file that has arrived", async ({ admin, member, photoResponse }) => {
    await uploadFile(member, photoResponse.id, PHOTO).expect(201);
    const edit = buildEdit(photoResponse, declareFiles(PHOTO, AUDIO));

    const reply = await admin.put(`/responses/${edit.id}`).send(edit);

    expect(reply).toMatchObject({ status: 201, body: { missingAttachmentIds: [AUDIO.id] } });
  });

  test("keeps the file of a replaced revision", async ({ admin, member, surveyId, photoResponse }) => {
    await uploadFile(member, photoResponse.id, PHOTO).expect(201);

    await sendSubmission(admin, surveyId, buildEdit(photoResponse, declareFiles())).expect(201);

    expect((await downloadFile(admin, photoResponse.id, PHOTO)).body).toEqual(PHOTO.content);
  });

  test("lists the current revision's missing files on a replay of a replaced one", async ({
    member,
    surveyId,
    photoResponse,
  }) => {
    await sendSubmission(member, surveyId, buildEdit(photoResponse, declareFiles(AUDIO))).expect(201);

    const reply = await sendSubmission(member, surveyId, photoResponse);

    expect(reply).toMatchObject({ status: 200, body: { missingAttachmentIds: [AUDIO.id] } });
  });

  test("completes the response when an edit removes its last missing file", async ({
    member,
    surveyId,
    photoResponse,
    database,
    clock,
  }) => {
    clock.advanceTime(MINUTE_MS);

    await sendSubmission(member, surveyId, buildEdit(photoResponse, declareFiles())).expect(201);

    expect(await database.select().from(responses)).toMatchObject([{ completedAt: clock.getCurrentTime() }]);
  });
});

describe("attachments of a listed response", () => {
  test("marks a file as received only in the response that it was sent for", async ({
    member,
    surveyId,
    photoResponse,
    clock,
  }) => {
    clock.advanceTime(MINUTE_MS);
    const { id } = await createResponse(member, surveyId, declareFiles(PHOTO, AUDIO));
    await uploadFile(member, id, PHOTO).expect(201);

    const reply = await member.get(`/surveys/${surveyId}/responses`);

    expect(reply.body.items).toMatchObject([
      {
        id,
        attachments: [
          { ...PHOTO.declaration, isReceived: true },
          { ...AUDIO.declaration, isReceived: false },
        ],
      },
      { id: photoResponse.id, attachments: [{ ...PHOTO.declaration, isReceived: false }] },
    ]);
  });
});
