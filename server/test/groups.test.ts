import { describe, expect } from "vitest";
import { groups } from "../src/db/schema/accounts.ts";
import { formerGrants } from "../src/db/schema/sharing.ts";
import { buildSharing } from "./support/factories.ts";
import { test } from "./support/fixtures.ts";
import { NOT_FOUND_REPLY } from "./support/replies.ts";
import { createGroup, createPublishedSurvey } from "./support/requests.ts";

describe("GET /groups", () => {
  test("lists only the organization's groups, with their members", async ({
    admin,
    member,
    otherOrgAdmin,
  }) => {
    const groupId = await createGroup(admin, [member.user.id]);
    await createGroup(otherOrgAdmin);

    const reply = await admin.get("/groups");

    expect(reply.body).toEqual({ items: [{ id: groupId, name: "Crew", memberIds: [member.user.id] }] });
  });
});

describe("POST /groups", () => {
  test("refuses a member of another organization", async ({ admin, otherOrgAdmin, database }) => {
    const reply = await admin.post("/groups").send({ name: "Crew", memberIds: [otherOrgAdmin.user.id] });

    expect(reply).toMatchObject({ status: 422, body: { code: "invalid_request" } });
    expect(await database.$count(groups)).toBe(0);
  });

  test("adds a repeated member once", async ({ admin, member }) => {
    const memberIds = [member.user.id, member.user.id.toUpperCase()];

    const reply = await admin.post("/groups").send({ name: "Crew", memberIds });

    expect(reply).toMatchObject({ status: 201, body: { name: "Crew", memberIds: [member.user.id] } });
  });
});

describe("PATCH /groups/:id", () => {
  test("does not find another organization's group", async ({ admin, otherOrgAdmin }) => {
    const groupId = await createGroup(admin);

    const reply = await otherOrgAdmin.patch(`/groups/${groupId}`).send({ name: "Parks" });

    expect(reply).toMatchObject(NOT_FOUND_REPLY);
  });

  test("refuses a member of another organization", async ({ admin, otherOrgAdmin }) => {
    const groupId = await createGroup(admin);

    const reply = await admin.patch(`/groups/${groupId}`).send({ memberIds: [otherOrgAdmin.user.id] });

    expect(reply).toMatchObject({ status: 422, body: { code: "invalid_request" } });
  });

  test("renames a group and leaves its members", async ({ admin, member }) => {
    const groupId = await createGroup(admin, [member.user.id]);

    await admin.patch(`/groups/${groupId}`).send({ name: "Parks" });

    const reply = await admin.get("/groups");
    expect(reply.body.items).toEqual([{ id: groupId, name: "Parks", memberIds: [member.user.id] }]);
  });

  test("replaces a group's members", async ({ admin, member, otherMember }) => {
    const groupId = await createGroup(admin, [member.user.id]);

    await admin.patch(`/groups/${groupId}`).send({ memberIds: [otherMember.user.id] });

    const reply = await admin.get("/groups");
    expect(reply.body.items).toEqual([{ id: groupId, name: "Crew", memberIds: [otherMember.user.id] }]);
  });

  test("records a former grant only for the member who leaves", async ({
    admin,
    member,
    otherMember,
    database,
  }) => {
    const groupId = await createGroup(admin, [member.user.id, otherMember.user.id]);
    await createPublishedSurvey(admin, { sharing: buildSharing({ groupIds: [groupId] }) });

    await admin
      .patch(`/groups/${groupId}`)
      .send({ memberIds: [otherMember.user.id] })
      .expect(200);

    expect(await database.select().from(formerGrants)).toMatchObject([{ userId: member.user.id }]);
  });
});

describe("DELETE /groups/:id", () => {
  test("does not find another organization's group", async ({ admin, otherOrgAdmin }) => {
    const groupId = await createGroup(admin);

    const reply = await otherOrgAdmin.delete(`/groups/${groupId}`);

    expect(reply).toMatchObject(NOT_FOUND_REPLY);
  });

  test("deletes only the named group", async ({ admin, member }) => {
    const deletedGroupId = await createGroup(admin, [member.user.id]);
    const remainingGroupId = await createGroup(admin);

    await admin.delete(`/groups/${deletedGroupId}`).expect(204);

    const reply = await admin.get("/groups");
    expect(reply.body.items).toEqual([{ id: remainingGroupId, name: "Crew", memberIds: [] }]);
  });
});
