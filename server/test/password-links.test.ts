import { describe, expect } from "vitest";
import { passwordLinks } from "../src/db/schema/accounts.ts";
import { IpRateLimiter } from "../src/modules/rate-limits/ip-rate-limiter.ts";
import { DAY_MS } from "./support/fake-clock.ts";
import { PUBLIC_URL, test as baseTest } from "./support/fixtures.ts";
import { countByStatus, runInParallel } from "./support/requests.ts";
import { sendLogin } from "./support/sessions.ts";
import { configureProvider, obtainSsoCode, sendCodeExchange } from "./support/sso.ts";
import {
  createLinkToken,
  getLinkToken,
  getSessionHeaders,
  sendRedemption,
} from "./support/website-session.ts";

const INVITEE = { email: "invited@north.example", displayName: "Invited Worker", role: "member" };

const test = baseTest.extend<{ invitationToken: string }>({
  invitationToken: async ({ admin }, provide) => {
    const { body: invitation } = await admin.post("/users/invitations").send(INVITEE).expect(201);
    await provide(getLinkToken(invitation.link));
  },
});

describe("an invitation", () => {
  test("adds an invited member with a link that lasts 7 days", async ({ admin }) => {
    const reply = await admin.post("/users/invitations").send(INVITEE);

    expect(reply.body).toMatchObject({
      member: { ...INVITEE, status: "invited", deviceCount: 0, lastActiveAt: null },
      link: {
        url: expect.stringContaining(`${PUBLIC_URL}/admin/set-password#`),
        expiresAt: "2026-03-09T12:00:00.000Z",
      },
    });
  });

  test("refuses an address that is registered", async ({ admin, otherOrgAdmin }) => {
    const reply = await admin
      .post("/users/invitations")
      .send({ ...INVITEE, email: otherOrgAdmin.user.email });

    expect(reply.body.code).toBe("email_taken");
  });

  test("is described without being used", async ({ anonymous, invitationToken: token }) => {
    const reply = await anonymous.post("/auth/password-link").send({ token });

    expect(reply.body).toEqual({ ...INVITEE, orgName: "North Council", isInvitation: true });
    expect((await sendRedemption(anonymous, token)).status).toBe(200);
  });

  test("allows no password until it is redeemed", async ({ anonymous, invitationToken }) => {
    expect((await sendLogin(anonymous, INVITEE.email)).status).toBe(401);

    await sendRedemption(anonymous, invitationToken).expect(200);

    expect((await sendLogin(anonymous, INVITEE.email)).status).toBe(200);
  });

  test("allows single sign-on, with no password", async ({ admin, anonymous }) => {
    await configureProvider(admin);
    await admin.post("/users/invitations").send(INVITEE).expect(201);

    await sendCodeExchange(anonymous, await obtainSsoCode(anonymous, INVITEE.email)).expect(200);

    expect((await admin.get("/users")).body.items).toContainEqual(
      expect.objectContaining({ ...INVITEE, status: "active" }),
    );
  });
});

describe("a password link", () => {
  test("signs the browser in, with no token in the body", async ({ anonymous, invitationToken }) => {
    const reply = await sendRedemption(anonymous, invitationToken);

    expect(reply.body).toEqual({ user: expect.objectContaining(INVITEE) });
    expect((await anonymous.get("/auth/session").set(getSessionHeaders(reply))).body).toEqual(reply.body);
  });

  test("is a reset for a user who has a password", async ({ admin, member, anonymous }) => {
    const token = await createLinkToken(admin, member.user.id);

    expect((await anonymous.post("/auth/password-link").send({ token })).body.isInvitation).toBe(false);
  });

  test("revokes the user's tokens", async ({ admin, member, anonymous }) => {
    await sendRedemption(anonymous, await createLinkToken(admin, member.user.id)).expect(200);

    expect((await member.get("/surveys")).status).toBe(401);
  });

  test("works for only one of several parallel requests", async ({ anonymous, invitationToken }) => {
    const replies = await runInParallel(4, () => sendRedemption(anonymous, invitationToken));

    expect(countByStatus(replies)).toEqual({ 200: 1, 410: 3 });
  });

  test("stays usable after a password that is too short", async ({ anonymous, invitationToken }) => {
    await sendRedemption(anonymous, invitationToken, "short").expect(422);

    expect((await sendRedemption(anonymous, invitationToken)).status).toBe(200);
  });

  test("is replaced by a newer one", async ({ admin, member, anonymous }) => {
    const firstToken = await createLinkToken(admin, member.user.id);

    await createLinkToken(admin, member.user.id);

    expect((await sendRedemption(anonymous, firstToken)).body.code).toBe("password_link_invalid");
  });

  test("expires after 7 days", async ({ anonymous, invitationToken, clock }) => {
    clock.advanceTime(7 * DAY_MS);

    expect((await sendRedemption(anonymous, invitationToken)).body.code).toBe("password_link_invalid");
  });

  test("is not stored in plaintext", async ({ database, invitationToken }) => {
    const links = await database.select().from(passwordLinks);

    expect(links).toHaveLength(1);
    expect(JSON.stringify(links)).not.toContain(invitationToken);
  });

  test("is refused after 200 requests from one address", async ({ anonymous, pool, invitationToken }) => {
    await new IpRateLimiter(pool).recordRequests("passwordLink", "127.0.0.1", 200);

    expect((await sendRedemption(anonymous, invitationToken)).status).toBe(429);
  });
});

test.for([{ isActive: false }, { role: "member" }])(
  "refuses a link once its issuer is changed to %o",
  async (update, { admin, member, otherMember, anonymous }) => {
    await admin.patch(`/users/${member.user.id}`).send({ role: "admin" }).expect(200);
    const token = await createLinkToken(member, otherMember.user.id);
    await admin.patch(`/users/${member.user.id}`).send(update).expect(200);

    const reply = await sendRedemption(anonymous, token);

    expect(reply.body.code).toBe("password_link_invalid");
  },
);
