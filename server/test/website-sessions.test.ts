import { describe, expect } from "vitest";
import { declareFiles, PHOTO, uploadFile } from "./support/attachments.ts";
import { buildSubmission, PASSWORD } from "./support/factories.ts";
import { PUBLIC_URL } from "./support/fixtures.ts";
import { test as baseTest } from "./support/public-surveys.ts";
import { createResponse, sendSubmission } from "./support/requests.ts";
import { CODE_VERIFIER, configureProvider, obtainSsoCode, sendSsoStart } from "./support/sso.ts";
import { createLayer, createWebMap, GEOJSON_SOURCE } from "./support/web-maps.ts";
import { getSessionHeaders, sendSignIn, signInToWebsite } from "./support/website-session.ts";

const FOREIGN_ORIGINS = ["https://other.example.org", `${PUBLIC_URL}:8443`, "null"];
const STALE_COOKIE = "__Host-cairnfield_session=revoked";

const test = baseTest.extend<{ headers: { Cookie: string; Origin: string } }>({
  headers: async ({ anonymous, admin }, provide) =>
    provide(await signInToWebsite(anonymous, admin.user.email)),
});

describe("POST /auth/session", () => {
  test("returns the user and no token", async ({ anonymous, admin }) => {
    const reply = await sendSignIn(anonymous, admin.user.email);

    expect(reply.body).toEqual({ user: admin.user });
  });

  test("sets an HttpOnly, Secure, SameSite cookie", async ({ anonymous, admin }) => {
    const reply = await sendSignIn(anonymous, admin.user.email);

    expect(reply.headers["set-cookie"][0]).toMatch(/^__Host-.*; HttpOnly; Secure; SameSite=Strict$/);
  });

  test("sets no cookie for a wrong password", async ({ anonymous, admin }) => {
    const reply = await sendSignIn(anonymous, admin.user.email, "wrong password").expect(401);

    expect(reply.headers["set-cookie"]).toBeUndefined();
  });

  test.for(FOREIGN_ORIGINS)("refuses Origin %s", async (origin, { anonymous, admin }) => {
    const reply = await sendSignIn(anonymous, admin.user.email).set("Origin", origin);

    expect(reply).toMatchObject({ status: 403, body: { code: "origin_not_allowed" } });
  });

  test("revokes the cookie that it replaces", async ({ anonymous, admin, headers }) => {
    await sendSignIn(anonymous, admin.user.email).set(headers).expect(200);

    expect((await anonymous.get("/surveys").set(headers)).status).toBe(401);
  });

  describe("with an http PUBLIC_URL", () => {
    const origin = "http://192.168.1.20:4000";
    test.override({ settings: { PUBLIC_URL: origin } });

    test("sets a cookie that is not Secure", async ({ anonymous, admin }) => {
      const reply = await sendSignIn(anonymous, admin.user.email).set("Origin", origin);

      expect(reply.headers["set-cookie"][0]).toMatch(/^cairnfield_session=.*; HttpOnly; SameSite=Strict$/);
    });
  });
});

describe("GET /auth/session", () => {
  test("returns the cookie's user", async ({ anonymous, admin, headers }) => {
    expect((await anonymous.get("/auth/session").set(headers)).body).toEqual({ user: admin.user });
  });

  test.for(["", STALE_COOKIE])("returns null for the cookie '%s'", async (cookie, { anonymous }) => {
    const reply = await anonymous.get("/auth/session").set("Cookie", cookie);

    expect(reply).toMatchObject({ status: 200, body: { user: null } });
  });
});

test("DELETE /auth/session revokes and clears the cookie", async ({ anonymous, headers }) => {
  const reply = await anonymous.delete("/auth/session").set(headers).expect(204);

  expect(reply.headers["set-cookie"][0]).toContain("Expires=Thu, 01 Jan 1970");
  expect((await anonymous.get("/surveys").set(headers)).status).toBe(401);
});

describe("single sign-on", () => {
  test("accepts the website's redirect URI", async ({ anonymous, admin }) => {
    await configureProvider(admin);

    const reply = await sendSsoStart(anonymous, admin.user.email, { redirectUri: `${PUBLIC_URL}/admin/sso` });

    expect(reply.status).toBe(200);
  });

  test("exchanges its code for a cookie, with no token in the body", async ({ anonymous, admin }) => {
    await configureProvider(admin);
    const code = await obtainSsoCode(anonymous, admin.user.email);

    const reply = await anonymous
      .post("/auth/session/sso")
      .set("Origin", PUBLIC_URL)
      .send({ code, codeVerifier: CODE_VERIFIER });

    expect(reply.body).toEqual({ user: admin.user });
    expect((await anonymous.get("/users").set(getSessionHeaders(reply))).status).toBe(200);
  });
});

describe("a token route", () => {
  test("accepts the cookie for a write from the server's origin", async ({ anonymous, headers }) => {
    const reply = await anonymous.patch("/organization").set(headers).send({ name: "East Council" });

    expect(reply.status).toBe(204);
  });

  test.for(FOREIGN_ORIGINS)(
    "refuses the cookie for a write from %s",
    async (origin, { anonymous, headers, surveyId }) => {
      const reply = await anonymous.post(`/surveys/${surveyId}/versions`).set({ ...headers, Origin: origin });

      expect(reply).toMatchObject({ status: 403, body: { code: "origin_not_allowed" } });
    },
  );

  test("refuses the cookie for a submission with no Origin", async ({ anonymous, headers, surveyId }) => {
    const reply = await sendSubmission(anonymous, surveyId, buildSubmission()).set("Cookie", headers.Cookie);

    expect(reply.status).toBe(403);
  });

  test("accepts the cookie for a download with no Origin", async ({
    anonymous,
    member,
    headers,
    surveyId,
  }) => {
    const { id } = await createResponse(member, surveyId, declareFiles(PHOTO));
    await uploadFile(member, id, PHOTO).expect(201);

    const reply = await anonymous
      .get(`/responses/${id}/attachments/${PHOTO.id}`)
      .set("Cookie", headers.Cookie);

    expect(reply.status).toBe(200);
  });

  test("ignores the cookie when there is an Authorization header", async ({ member, headers }) => {
    expect((await member.get("/users").set(headers)).body.code).toBe("forbidden");
  });

  test("ignores the Origin of a request with a Bearer token", async ({ admin }) => {
    const reply = await admin
      .put("/account/password")
      .set("Origin", FOREIGN_ORIGINS[0])
      .send({ currentPassword: PASSWORD, newPassword: PASSWORD });

    expect(reply.status).toBe(204);
  });
});

describe("a public request from a signed-in browser", () => {
  test("stores an anonymous response", async ({ anonymous, admin, headers, surveyId, publicCode }) => {
    const submission = buildSubmission({ publicCode });

    await sendSubmission(anonymous, surveyId, submission).set(headers).expect(201);

    expect((await admin.get(`/responses/${submission.id}`)).body.userId).toBeNull();
  });

  test("succeeds with a revoked cookie", async ({ anonymous, surveyId, publicCode }) => {
    const reply = await sendSubmission(anonymous, surveyId, buildSubmission({ publicCode })).set(
      "Cookie",
      STALE_COOKIE,
    );

    expect(reply.status).toBe(201);
  });

  test("uploads to an anonymous response without an Origin", async ({
    anonymous,
    headers,
    anonymousResponse,
  }) => {
    const reply = await uploadFile(anonymous, anonymousResponse.id, PHOTO).set("Cookie", headers.Cookie);

    expect(reply.status).toBe(201);
  });

  test("gets no tile of a private layer", async ({ anonymous, admin, headers, publicCode }) => {
    const layer = await createLayer(admin, await createWebMap(admin), GEOJSON_SOURCE);
    const tilePath = `/layers/${layer.id}/tiles/0/0/0`;
    await anonymous.get(tilePath).set(headers).expect(204);

    expect((await anonymous.get(tilePath).query({ publicCode }).set(headers)).status).toBe(404);
  });
});
