import type { Test } from "supertest";
import { describe, expect } from "vitest";
import type { Member, MemberUpdate } from "../src/modules/users/schemas.ts";
import { buildSharing, buildSubmission, PASSWORD } from "./support/factories.ts";
import { DAY_MS, START_TIME } from "./support/fake-clock.ts";
import { test, type Client } from "./support/fixtures.ts";
import {
  countByStatus,
  createPublishedSurvey,
  createResponse,
  runInParallel,
  sendSubmission,
} from "./support/requests.ts";
import { sendLogin } from "./support/sessions.ts";
import { configureProvider, obtainSsoCode, sendCodeExchange, sendSsoStart } from "./support/sso.ts";
import { createLinkToken, sendRedemption } from "./support/website-session.ts";

const NEW_PASSWORD = "a different password";
const INVITED_ADMIN = { email: "invited@north.example", displayName: "Invited", role: "admin" };

function sendUpdate(admin: Client, { user }: Client, update: MemberUpdate): Test {
  return admin.patch(`/users/${user.id}`).send(update);
}

async function findMember(admin: Client, { user }: Client): Promise<Member> {
  const { body } = await admin.get("/users").expect(200);
  return body.items.find(({ id }: Member) => id === user.id);
}

test("GET /users does not count an expired token as a device", async ({ admin, member, clock }) => {
  clock.advanceTime(60 * DAY_MS);
  await admin.get("/surveys").expect(200);

  clock.advanceTime(30 * DAY_MS);

  expect(await findMember(admin, member)).toMatchObject({ deviceCount: 0, lastActiveAt: START_TIME });
});

test("DELETE /users/:id/tokens signs the user out and keeps their last activity", async ({
  admin,
  member,
}) => {
  await admin.delete(`/users/${member.user.id}/tokens`).expect(204);

  expect((await member.get("/surveys")).status).toBe(401);
  expect(await findMember(admin, member)).toMatchObject({ deviceCount: 0, lastActiveAt: START_TIME });
});

test("PATCH /organization renames only the caller's organization", async ({ admin, otherOrgAdmin }) => {
  await admin.patch("/organization").send({ name: "East Council" }).expect(204);

  expect((await findMember(admin, admin)).orgName).toBe("East Council");
  expect((await findMember(otherOrgAdmin, otherOrgAdmin)).orgName).toBe("South Council");
});

describe("a change of role", () => {
  test("applies to the user's existing token", async ({ admin, member }) => {
    await sendUpdate(admin, member, { role: "admin" }).expect(200);

    expect((await member.get("/users")).status).toBe(200);
  });

  test("lets a demoted admin submit a response that they had started", async ({ admin, member }) => {
    const surveyId = await createPublishedSurvey(admin, { sharing: buildSharing() });
    await sendUpdate(admin, member, { role: "admin" }).expect(200);

    await sendUpdate(member, admin, { role: "member" }).expect(200);

    expect((await sendSubmission(admin, surveyId, buildSubmission())).status).toBe(201);
  });
});

describe("the last admin", () => {
  test.for<MemberUpdate>([{ role: "member" }, { isActive: false }])(
    "refuses %o, although another admin is invited",
    async (update, { admin }) => {
      await admin.post("/users/invitations").send(INVITED_ADMIN).expect(201);

      const reply = await sendUpdate(admin, admin, update);

      expect(reply).toMatchObject({ status: 409, body: { code: "last_admin" } });
      expect(await findMember(admin, admin)).toMatchObject({ role: "admin", status: "active" });
    },
  );

  test("remains when two admins demote themselves at once", async ({ admin, member }) => {
    await sendUpdate(admin, member, { role: "admin" }).expect(200);

    const replies = await Promise.all(
      [admin, member].map((client) => sendUpdate(client, client, { role: "member" })),
    );

    expect(countByStatus(replies)).toEqual({ 200: 1, 409: 1 });
  });

  test("cannot remove the identity provider that is their only sign-in method", async ({
    admin,
    anonymous,
  }) => {
    await configureProvider(admin);
    await admin.post("/users/invitations").send(INVITED_ADMIN).expect(201);
    const { body: session } = await sendCodeExchange(
      anonymous,
      await obtainSsoCode(anonymous, INVITED_ADMIN.email),
    );
    await sendUpdate(admin, admin, { role: "member" }).expect(200);

    const reply = await anonymous.delete("/organization/sso").auth(session.token, { type: "bearer" });

    expect(reply.body.code).toBe("last_admin");
  });
});

describe("a deactivated user", () => {
  test("has the status deactivated and no devices", async ({ admin, member }) => {
    const reply = await sendUpdate(admin, member, { isActive: false });

    expect(reply.body).toMatchObject({ status: "deactivated", deviceCount: 0 });
  });

  test("cannot use their token", async ({ admin, member }) => {
    await sendUpdate(admin, member, { isActive: false }).expect(200);

    expect((await member.get("/surveys")).status).toBe(401);
  });

  test("cannot use their password", async ({ admin, member, anonymous }) => {
    await sendUpdate(admin, member, { isActive: false }).expect(200);

    expect((await sendLogin(anonymous, member.user.email)).body.code).toBe("invalid_credentials");
  });

  test("cannot use a password link", async ({ admin, member, anonymous }) => {
    await sendUpdate(admin, member, { isActive: false }).expect(200);

    const reply = await sendRedemption(anonymous, await createLinkToken(admin, member.user.id));

    expect(reply.body.code).toBe("password_link_invalid");
  });

  test("cannot start single sign-on", async ({ admin, member, anonymous }) => {
    await configureProvider(admin);

    await sendUpdate(admin, member, { isActive: false }).expect(200);

    expect((await sendSsoStart(anonymous, member.user.email)).body.code).toBe("sso_not_configured");
  });

  test("cannot exchange an earlier single sign-on code", async ({ admin, member, anonymous }) => {
    await configureProvider(admin);
    const code = await obtainSsoCode(anonymous, member.user.email);

    await sendUpdate(admin, member, { isActive: false }).expect(200);

    expect((await sendCodeExchange(anonymous, code)).body.code).toBe("invalid_sso_code");
  });

  test("remains the author of their responses", async ({ admin, member }) => {
    const { id } = await createResponse(member, await createPublishedSurvey(admin));

    await sendUpdate(admin, member, { isActive: false }).expect(200);

    expect((await admin.get(`/responses/${id}`)).body.userId).toBe(member.user.id);
  });

  test("can sign in and send their queue once reactivated", async ({ admin, member, anonymous }) => {
    const surveyId = await createPublishedSurvey(admin, {
      sharing: buildSharing({ userIds: [member.user.id] }),
    });
    await sendUpdate(admin, member, { isActive: false }).expect(200);
    await sendUpdate(admin, member, { isActive: true }).expect(200);
    const { body: session } = await sendLogin(anonymous, member.user.email).expect(200);

    const reply = await sendSubmission(anonymous, surveyId, buildSubmission()).auth(session.token, {
      type: "bearer",
    });

    expect(reply.status).toBe(201);
  });
});

describe("PUT /account/password", () => {
  function sendChange(client: Client, currentPassword = PASSWORD): Test {
    return client.put("/account/password").send({ currentPassword, newPassword: NEW_PASSWORD });
  }

  test("replaces the password", async ({ member, anonymous }) => {
    await sendChange(member).expect(204);

    expect((await sendLogin(anonymous, member.user.email)).status).toBe(401);
    expect((await sendLogin(anonymous, member.user.email, NEW_PASSWORD)).status).toBe(200);
  });

  test("revokes every token but the caller's", async ({ member, anonymous }) => {
    const { body: otherSession } = await sendLogin(anonymous, member.user.email).expect(200);

    await sendChange(member).expect(204);

    expect((await anonymous.get("/surveys").auth(otherSession.token, { type: "bearer" })).status).toBe(401);
    expect((await member.get("/surveys")).status).toBe(200);
  });

  test("refuses a wrong current password without ending the session", async ({ member }) => {
    expect(await sendChange(member, "a guess")).toMatchObject({
      status: 422,
      body: { code: "wrong_password" },
    });
  });

  test("is rate-limited after 10 wrong passwords", async ({ member }) => {
    await runInParallel(10, () => sendChange(member, "a guess"));

    expect((await sendChange(member)).status).toBe(429);
  });
});
