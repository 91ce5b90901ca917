import { randomUUID } from "node:crypto";
import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT } from "@cairnfield/form-engine";
import { describe, expect } from "vitest";
import { responses } from "../src/db/schema/responses.ts";
import { buildFile, declareFiles, downloadFile, PHOTO, uploadFile } from "./support/attachments.ts";
import { buildDefinition, buildEdit, buildQuestion, buildSubmission } from "./support/factories.ts";
import { test } from "./support/public-surveys.ts";
import { ID_TAKEN_REPLY, NOT_FOUND_REPLY, UNAUTHENTICATED_REPLY } from "./support/replies.ts";
import {
  countByStatus,
  createDraftSurvey,
  createPublishedSurvey,
  createResponse,
  enablePublicAccess,
  runInParallel,
  sendSubmission,
  updateSurvey,
} from "./support/requests.ts";

describe("a new anonymous response", () => {
  test("is refused without a code", async ({ admin, anonymous, surveyId }) => {
    await enablePublicAccess(admin, surveyId);

    expect(await sendSubmission(anonymous, surveyId, buildSubmission())).toMatchObject(UNAUTHENTICATED_REPLY);
  });

  test("is refused with a valid code and an unknown token", async ({ anonymous, surveyId, publicCode }) => {
    const request = sendSubmission(anonymous, surveyId, buildSubmission({ publicCode }));

    expect(await request.auth("unknown", { type: "bearer" })).toMatchObject(UNAUTHENTICATED_REPLY);
  });

  test.for(["2222222222", ""])(
    "finds no survey with the code %j",
    async (publicCode, { admin, anonymous, surveyId }) => {
      await enablePublicAccess(admin, surveyId);

      const reply = await sendSubmission(anonymous, surveyId, buildSubmission({ publicCode }));

      expect(reply).toMatchObject(NOT_FOUND_REPLY);
    },
  );

  test("finds no survey with another survey's code", async ({ admin, anonymous, publicCode }) => {
    const otherSurveyId = await createPublishedSurvey(admin, { access: "public" });

    const reply = await sendSubmission(anonymous, otherSurveyId, buildSubmission({ publicCode }));

    expect(reply).toMatchObject(NOT_FOUND_REPLY);
  });

  test("does not find an unpublished survey", async ({ admin, anonymous }) => {
    const draftSurveyId = await createDraftSurvey(admin);
    const publicCode = await enablePublicAccess(admin, draftSurveyId);

    const reply = await sendSubmission(anonymous, draftSurveyId, buildSubmission({ publicCode }));

    expect(reply).toMatchObject(NOT_FOUND_REPLY);
  });

  test("does not find a survey that is no longer public", async ({
    admin,
    anonymous,
    surveyId,
    publicCode,
  }) => {
    await updateSurvey(admin, surveyId, { access: "org" });

    const reply = await sendSubmission(anonymous, surveyId, buildSubmission({ publicCode }));

    expect(reply).toMatchObject(NOT_FOUND_REPLY);
  });

  test("is stored with no author", async ({ admin, anonymous, surveyId, publicCode }) => {
    const { id } = await createResponse(anonymous, surveyId, { publicCode: publicCode.toLowerCase() });

    const reply = await admin.get(`/responses/${id}`);

    expect(reply.body).toMatchObject({
      answers: { species: "oak" },
      userId: null,
      userDisplayName: null,
      userEmail: null,
    });
  });

  test("is evaluated with no username", async ({ admin, anonymous, database }) => {
    const calculation = "concat('user:', property('username'))";
    const definition = buildDefinition({
      questions: [buildQuestion("species"), buildQuestion("author", { type: "calculate", calculation })],
    });
    const surveyId = await createPublishedSurvey(admin, { definition });

    await createResponse(anonymous, surveyId, { publicCode: await enablePublicAccess(admin, surveyId) });

    expect(await database.select().from(responses)).toMatchObject([{ answers: { author: "user:" } }]);
  });

  test("is stored once from 10 parallel sends", async ({ anonymous, surveyId, publicCode }) => {
    const submission = buildSubmission({ publicCode });

    const replies = await runInParallel(10, () => sendSubmission(anonymous, surveyId, submission));

    expect(countByStatus(replies)).toEqual({ 201: 1, 200: 9 });
  });
});

describe("a stored anonymous response", () => {
  test("cannot be read without a token", async ({ anonymous, anonymousResponse }) => {
    expect(await anonymous.get(`/responses/${anonymousResponse.id}`)).toMatchObject(UNAUTHENTICATED_REPLY);
  });

  test("has files that cannot be read without a token", async ({ anonymous, anonymousResponse }) => {
    await uploadFile(anonymous, anonymousResponse.id, PHOTO).expect(201);

    expect(await downloadFile(anonymous, anonymousResponse.id, PHOTO)).toMatchObject(UNAUTHENTICATED_REPLY);
  });

  test("refuses a change from a member who knows its revision id", async ({
    member,
    surveyId,
    anonymousResponse,
  }) => {
    expect(await sendSubmission(member, surveyId, buildEdit(anonymousResponse))).toMatchObject(
      ID_TAKEN_REPLY,
    );
  });

  test("refuses a change without its revision id, and does not reveal it", async ({
    anonymous,
    surveyId,
    anonymousResponse,
  }) => {
    const edit = buildEdit(anonymousResponse, { baseRevisionIds: [randomUUID()] });

    const reply = await sendSubmission(anonymous, surveyId, edit);

    expect(reply).toMatchObject(ID_TAKEN_REPLY);
    expect(reply.text).not.toContain(anonymousResponse.revisionId);
  });

  test("refuses a change once complete, although allowEdit is true", async ({
    anonymous,
    surveyId,
    anonymousResponse,
  }) => {
    await uploadFile(anonymous, anonymousResponse.id, PHOTO).expect(201);

    const reply = await sendSubmission(anonymous, surveyId, buildEdit(anonymousResponse));

    expect(reply).toMatchObject({ status: 409, body: { code: "response_already_received" } });
  });

  test("acknowledges a replay after an admin's edit with the sent revision id", async ({
    admin,
    anonymous,
    surveyId,
    anonymousResponse,
  }) => {
    const { id, revisionId } = anonymousResponse;
    await sendSubmission(admin, surveyId, buildEdit(anonymousResponse, { attachments: [] })).expect(201);

    const reply = await sendSubmission(anonymous, surveyId, anonymousResponse);

    expect(reply.body).toEqual({ remoteId: id, revisionId, missingAttachmentIds: [] });
  });

  describe.for([{ isClosed: true }, { access: "org" }] as const)("after the survey update %o", (update) => {
    test("acknowledges a replay", async ({ admin, anonymous, surveyId, anonymousResponse }) => {
      await updateSurvey(admin, surveyId, update);

      const reply = await sendSubmission(anonymous, surveyId, anonymousResponse);

      expect(reply).toMatchObject({ status: 200, body: { missingAttachmentIds: [PHOTO.id] } });
    });

    test("accepts its missing file", async ({ admin, anonymous, surveyId, anonymousResponse }) => {
      await updateSurvey(admin, surveyId, update);

      expect(await uploadFile(anonymous, anonymousResponse.id, PHOTO)).toMatchObject({ status: 201 });
    });

    test("accepts a change while a file is missing", async ({
      admin,
      anonymous,
      surveyId,
      anonymousResponse,
    }) => {
      const edit = buildEdit(anonymousResponse, declareFiles(buildFile()));
      await updateSurvey(admin, surveyId, update);

      expect(await sendSubmission(anonymous, surveyId, edit)).toMatchObject({ status: 201 });
    });
  });
});

describe("a member's response to a public survey", () => {
  test("keeps its author when it carries the code", async ({ member, surveyId, publicCode, database }) => {
    await createResponse(member, surveyId, { publicCode });

    expect(await database.select().from(responses)).toMatchObject([{ userId: member.user.id }]);
  });

  test("refuses an anonymous replay", async ({ anonymous, member, surveyId, publicCode }) => {
    const original = await createResponse(member, surveyId, { publicCode });

    expect(await sendSubmission(anonymous, surveyId, original)).toMatchObject(ID_TAKEN_REPLY);
  });

  test("refuses an anonymous change while a file is missing", async ({
    anonymous,
    member,
    surveyId,
    publicCode,
  }) => {
    const original = await createResponse(member, surveyId, { publicCode, ...declareFiles(PHOTO) });

    expect(await sendSubmission(anonymous, surveyId, buildEdit(original))).toMatchObject(ID_TAKEN_REPLY);
  });
});

describe("the 100 MB limit on an anonymous response's files", () => {
  const filesAtLimit = Array.from({ length: 10 }, (_, index) =>
    buildFile({ questionName: `photo${index}`, sizeBytes: MAX_ATTACHMENT_BYTES }),
  );
  const filesOverLimit = [...filesAtLimit, PHOTO];
  const limitReply = {
    status: 422,
    body: { code: "invalid_attachments", detail: expect.stringContaining("MAX_ANONYMOUS_ATTACHMENT_BYTES") },
  };

  test.override({
    surveyId: async ({ admin }, provide) => {
      const questions = filesOverLimit.map(({ declaration }) =>
        buildQuestion(declaration.questionName, { type: "photo" }),
      );
      await provide(await createPublishedSurvey(admin, { definition: buildDefinition({ questions }) }));
    },
  });

  test("refuses a response that declares more", async ({ anonymous, surveyId, publicCode }) => {
    const submission = buildSubmission({ publicCode, ...declareFiles(...filesOverLimit) });

    expect(await sendSubmission(anonymous, surveyId, submission)).toMatchObject(limitReply);
  });

  test("counts the files of replaced revisions", async ({ anonymous, surveyId, publicCode }) => {
    const original = await createResponse(anonymous, surveyId, {
      publicCode,
      ...declareFiles(...filesAtLimit),
    });
    const firstEdit = buildEdit(original, declareFiles(filesAtLimit[0]));
    await sendSubmission(anonymous, surveyId, firstEdit).expect(201);

    const reply = await sendSubmission(anonymous, surveyId, buildEdit(firstEdit, declareFiles(PHOTO)));

    expect(reply).toMatchObject(limitReply);
  });

  test("counts once a file that two revisions declare", async ({ anonymous, surveyId, publicCode }) => {
    const content = { publicCode, ...declareFiles(...filesAtLimit) };
    const edit = buildEdit(await createResponse(anonymous, surveyId, content), content);

    expect(await sendSubmission(anonymous, surveyId, edit)).toMatchObject({ status: 201 });
  });

  test("does not apply to a member", async ({ member, surveyId }) => {
    const submission = buildSubmission(declareFiles(...filesOverLimit));

    expect(await sendSubmission(member, surveyId, submission)).toMatchObject({ status: 201 });
  });
});

test("refuses a revision once an anonymous response's revisions hold 5,000 declarations", async ({
  anonymous,
  admin,
}) => {
  const files = Array.from({ length: MAX_ATTACHMENT_COUNT }, (_, index) =>
    buildFile({ questionName: `photo${index}`, content: PHOTO.content }),
  );
  const questions = files.map(({ declaration }) =>
    buildQuestion(declaration.questionName, { type: "photo" }),
  );
  const surveyId = await createPublishedSurvey(admin, { definition: buildDefinition({ questions }) });
  const content = { publicCode: await enablePublicAccess(admin, surveyId), ...declareFiles(...files) };
  let submission = await createResponse(anonymous, surveyId, content);
  for (let revisionCount = 1; revisionCount < 10; revisionCount++) {
    submission = buildEdit(submission, content);
    await sendSubmission(anonymous, surveyId, submission).expect(201);
  }

  const reply = await sendSubmission(anonymous, surveyId, buildEdit(submission, content));

  expect(reply).toMatchObject({ status: 422, body: { code: "invalid_attachments" } });
});
