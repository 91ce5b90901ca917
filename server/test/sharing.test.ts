import { describe, expect } from "vitest";
import { buildDefinition, buildSharing, buildSubmission } from "./support/factories.ts";
import { DAY_MS, MINUTE_MS } from "./support/fake-clock.ts";
import { test, type Client } from "./support/fixtures.ts";
import {
  createDraftSurvey,
  createGroup,
  createPublishedSurvey,
  publishVersion,
  sendSubmission,
  setSharing,
} from "./support/requests.ts";

describe("sharing a survey", () => {
  test("refuses another organization's user", async ({ admin, otherOrgAdmin }) => {
    const surveyId = await createPublishedSurvey(admin);

    const reply = await setSharing(admin, surveyId, { userIds: [otherOrgAdmin.user.id] });

    expect(reply).toMatchObject({ status: 422, body: { detail: expect.stringContaining("userIds") } });
  });

  test("refuses another organization's group", async ({ admin, otherOrgAdmin }) => {
    const surveyId = await createPublishedSurvey(admin);

    const reply = await setSharing(admin, surveyId, { groupIds: [await createGroup(otherOrgAdmin)] });

    expect(reply).toMatchObject({ status: 422, body: { detail: expect.stringContaining("groupIds") } });
  });

  test("starts with no users or groups", async ({ admin }) => {
    const surveyId = await createDraftSurvey(admin);

    const reply = await admin.get(`/surveys/${surveyId}/sharing`);

    expect(reply.body).toEqual({ isOrganizationWide: false, userIds: [], groupIds: [] });
  });

  test("stores the users and groups", async ({ admin, member }) => {
    const sharing = buildSharing({ userIds: [member.user.id], groupIds: [await createGroup(admin)] });
    const surveyId = await createPublishedSurvey(admin, { sharing });

    const reply = await admin.get(`/surveys/${surveyId}/sharing`);

    expect(reply.body).toEqual(sharing);
  });

  test("with a user lists it for that user only", async ({ admin, member, otherMember }) => {
    await createPublishedSurvey(admin, { sharing: buildSharing({ userIds: [member.user.id] }) });

    expect((await member.get("/surveys")).body.items).toHaveLength(1);
    expect((await otherMember.get("/surveys")).body.items).toHaveLength(0);
  });

  test("with a group lists it for the group's members only", async ({ admin, member, otherMember }) => {
    const groupId = await createGroup(admin, [member.user.id]);
    await createPublishedSurvey(admin, { sharing: buildSharing({ groupIds: [groupId] }) });

    expect((await member.get("/surveys")).body.items).toHaveLength(1);
    expect((await otherMember.get("/surveys")).body.items).toHaveLength(0);
  });

  test("with the organization lists it for that organization only", async ({
    admin,
    member,
    otherOrgAdmin,
  }) => {
    const sharing = buildSharing({ isOrganizationWide: true });
    const surveyId = await createPublishedSurvey(admin, { sharing });
    await createPublishedSurvey(otherOrgAdmin, { sharing });

    const reply = await member.get("/surveys");

    expect(reply.body.items).toMatchObject([{ id: surveyId }]);
  });

  test("in several ways lists it once", async ({ admin, member }) => {
    const userIds = [member.user.id];
    const groupIds = [await createGroup(admin, userIds)];
    await createPublishedSurvey(admin, { sharing: { isOrganizationWide: true, userIds, groupIds } });

    const reply = await member.get("/surveys");

    expect(reply.body.items).toHaveLength(1);
  });
});

/** Each case shares a new survey with the user, ends that access and returns the survey's id. */
const REVOCATION_CASES: Record<string, (admin: Client, userId: string) => Promise<string>> = {
  "unsharing from the user": async (admin, userId) => {
    const surveyId = await createPublishedSurvey(admin, { sharing: buildSharing({ userIds: [userId] }) });
    await setSharing(admin, surveyId, { userIds: [] }).expect(200);
    return surveyId;
  },
  "unsharing from the organization": async (admin) => {
    const surveyId = await createPublishedSurvey(admin);
    await setSharing(admin, surveyId, { isOrganizationWide: false }).expect(200);
    return surveyId;
  },
  "removing the user from the group": async (admin, userId) => {
    const groupId = await createGroup(admin, [userId]);
    const surveyId = await createPublishedSurvey(admin, { sharing: buildSharing({ groupIds: [groupId] }) });
    await admin.patch(`/groups/${groupId}`).send({ memberIds: [] }).expect(200);
    return surveyId;
  },
  "removing the user from the group, after a change that kept them": async (admin, userId) => {
    const groupId = await createGroup(admin, [userId, admin.user.id]);
    const surveyId = await createPublishedSurvey(admin, { sharing: buildSharing({ groupIds: [groupId] }) });
    await admin
      .patch(`/groups/${groupId}`)
      .send({ memberIds: [userId] })
      .expect(200);
    await admin
      .patch(`/groups/${groupId}`)
      .send({ memberIds: [admin.user.id] })
      .expect(200);
    return surveyId;
  },
  "deleting the group": async (admin, userId) => {
    const groupId = await createGroup(admin, [userId]);
    const surveyId = await createPublishedSurvey(admin, { sharing: buildSharing({ groupIds: [groupId] }) });
    await admin.delete(`/groups/${groupId}`).expect(204);
    return surveyId;
  },
};

describe.for(Object.entries(REVOCATION_CASES))("after %s", ([, createRevokedSurvey]) => {
  test("the survey is no longer listed", async ({ admin, member }) => {
    await createRevokedSurvey(admin, member.user.id);

    const reply = await member.get("/surveys");

    expect(reply.body.items).toEqual([]);
  });

  test("a response that was started afterwards is refused", async ({ admin, member, clock }) => {
    const surveyId = await createRevokedSurvey(admin, member.user.id);
    clock.advanceTime(MINUTE_MS);
    const createdAt = clock.getCurrentTime().toISOString();

    const reply = await sendSubmission(member, surveyId, buildSubmission({ createdAt }));

    expect(reply).toMatchObject({ status: 403, body: { code: "survey_not_shared" } });
  });

  test("a response to a version that was published afterwards is refused", async ({ admin, member }) => {
    const surveyId = await createRevokedSurvey(admin, member.user.id);
    await publishVersion(admin, surveyId, buildDefinition());

    const reply = await sendSubmission(member, surveyId, buildSubmission({ surveyVersion: 2 }));

    expect(reply).toMatchObject({ status: 403, body: { code: "survey_not_shared" } });
  });

  test("a later sharing change does not extend the access", async ({ admin, member, clock }) => {
    const surveyId = await createRevokedSurvey(admin, member.user.id);
    clock.advanceTime(MINUTE_MS);
    const createdAt = clock.getCurrentTime().toISOString();
    clock.advanceTime(MINUTE_MS);
    await setSharing(admin, surveyId, { userIds: [admin.user.id] }).expect(200);

    const reply = await sendSubmission(member, surveyId, buildSubmission({ createdAt }));

    expect(reply.status).toBe(403);
  });

  test("a response that was started beforehand is accepted", async ({ admin, member, clock }) => {
    const createdAt = clock.getCurrentTime().toISOString();
    clock.advanceTime(MINUTE_MS);
    const surveyId = await createRevokedSurvey(admin, member.user.id);
    clock.advanceTime(7 * DAY_MS);
    const submittedAt = clock.getCurrentTime().toISOString();

    const reply = await sendSubmission(member, surveyId, buildSubmission({ createdAt, submittedAt }));

    expect(reply.status).toBe(201);
  });

  test("a response that was started during a second period of access is accepted", async ({
    admin,
    member,
    clock,
  }) => {
    const surveyId = await createRevokedSurvey(admin, member.user.id);
    await setSharing(admin, surveyId, { userIds: [member.user.id] }).expect(200);
    await publishVersion(admin, surveyId, buildDefinition());
    clock.advanceTime(DAY_MS);
    const createdAt = clock.getCurrentTime().toISOString();
    await setSharing(admin, surveyId, { userIds: [] }).expect(200);

    const reply = await sendSubmission(member, surveyId, buildSubmission({ createdAt, surveyVersion: 2 }));

    expect(reply.status).toBe(201);
  });
});
