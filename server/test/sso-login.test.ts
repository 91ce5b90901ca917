import type { Configuration } from "oidc-provider";
import { describe, expect } from "vitest";
import { ssoAttempts } from "../src/db/schema/sso.ts";
import { MINUTE_MS } from "./support/fake-clock.ts";
import { PUBLIC_URL, test as baseTest } from "./support/fixtures.ts";
import { countByStatus, runInParallel } from "./support/requests.ts";
import {
  authenticateAtProvider,
  cancelAtProvider,
  CODE_CHALLENGE,
  configureProvider,
  obtainSsoCode,
  sendCodeExchange,
  sendSsoStart,
} from "./support/sso.ts";

const CODE_REDIRECT_PATTERN = /^cairnfield:\/\/sso\?code=[\w-]{43}$/;
const INVALID_CODE_REPLY = { status: 401, body: { code: "invalid_sso_code" } };
const EXPIRED_PAGE_REPLY = {
  status: 400,
  type: "text/html",
  text: expect.stringContaining("This sign-in has expired"),
};

/** `email` is that of a member whose organization has a provider. */
const test = baseTest.extend<{ email: string }>({
  email: async ({ admin, member }, provide) => {
    await configureProvider(admin);
    await provide(member.user.email);
  },
});

function buildClaimsOverride(claims: object): Configuration {
  return {
    claims: { email: ["email", ...Object.keys(claims)] },
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({ sub: email, email, ...claims }),
    }),
  };
}

/** As Okta does for a user who was imported from a directory. */
const UNVERIFIED_IN_USERINFO: Configuration = {
  conformIdTokenClaims: false,
  findAccount: (_context, email) => ({
    accountId: email,
    claims: (use) => ({ sub: email, email, email_verified: use === "userinfo" ? false : undefined }),
  }),
};

describe("POST /auth/sso/start", () => {
  test("finds no provider for an address with no account", async ({ anonymous, email }) => {
    const reply = await sendSsoStart(anonymous, `unknown.${email}`);

    expect(reply).toMatchObject({ status: 404, body: { code: "sso_not_configured" } });
  });

  test("does not use another organization's provider", async ({ anonymous, member, otherOrgAdmin }) => {
    await configureProvider(otherOrgAdmin);

    const reply = await sendSsoStart(anonymous, member.user.email);

    expect(reply).toMatchObject({ status: 404, body: { code: "sso_not_configured" } });
  });

  test.for([
    { redirectUri: "otherapp://sso" },
    { redirectUri: "cairnfield://sso/other" },
    { redirectUri: "http://localhost:8081/sso-return.html" },
    { codeChallenge: "plain" },
  ])("refuses %o", async (overrides, { anonymous, email }) => {
    const reply = await sendSsoStart(anonymous, email, overrides);

    expect(reply).toMatchObject({ status: 422, body: { code: "invalid_request" } });
  });

  test("reports a provider that cannot be reached", async ({ anonymous, admin }) => {
    const provider = await configureProvider(admin);
    provider.server.close();

    const reply = await sendSsoStart(anonymous, admin.user.email);

    expect(reply).toMatchObject({ status: 502, body: { code: "sso_provider_unavailable" } });
  });

  test("requests a new login with state, nonce and the server's own PKCE challenge", async ({
    anonymous,
    member,
    email,
  }) => {
    const reply = await sendSsoStart(anonymous, email.toUpperCase());

    expect(Object.fromEntries(new URL(reply.body.authorizationUrl).searchParams)).toEqual({
      client_id: "cairnfield",
      redirect_uri: `${PUBLIC_URL}/auth/sso/callback/${member.user.orgId}`,
      response_type: "code",
      scope: "openid email",
      state: expect.any(String),
      nonce: expect.any(String),
      code_challenge: expect.not.stringContaining(CODE_CHALLENGE),
      code_challenge_method: "S256",
      login_hint: email,
      prompt: "login",
    });
  });
});

describe("GET /auth/sso/callback/:orgId", () => {
  test.for(["", "?state=unknown&code=unknown"])(
    "shows a page for the query %j",
    async (query, { anonymous, admin }) => {
      const reply = await anonymous.get(`/auth/sso/callback/${admin.user.orgId}${query}`);

      expect(reply).toMatchObject(EXPIRED_PAGE_REPLY);
    },
  );

  test("shows a page after 15 minutes", async ({ anonymous, email, clock }) => {
    const callbackPath = await authenticateAtProvider(anonymous, email);
    clock.advanceTime(15 * MINUTE_MS);

    expect(await anonymous.get(callbackPath)).toMatchObject(EXPIRED_PAGE_REPLY);
  });

  test("shows a page for a state that was used", async ({ anonymous, email }) => {
    const callbackPath = await authenticateAtProvider(anonymous, email);
    await anonymous.get(callbackPath).expect(302);

    expect(await anonymous.get(callbackPath)).toMatchObject(EXPIRED_PAGE_REPLY);
  });

  test("returns access_denied when the user cancels", async ({ anonymous, email }) => {
    const reply = await anonymous.get(await cancelAtProvider(anonymous, email));

    expect(reply.get("Location")).toBe("cairnfield://sso?error=access_denied");
  });

  test("refuses another account of the same organization", async ({ anonymous, email, admin }) => {
    const reply = await anonymous.get(await authenticateAtProvider(anonymous, email, admin.user.email));

    expect(reply.get("Location")).toBe("cairnfield://sso?error=unknown_account");
  });

  test("refuses an account of another organization", async ({ anonymous, email, otherOrgAdmin }) => {
    const reply = await anonymous.get(
      await authenticateAtProvider(anonymous, email, otherOrgAdmin.user.email),
    );

    expect(reply.get("Location")).toBe("cairnfield://sso?error=unknown_account");
  });

  test("sends no code to the provider of another organization that the state belongs to", async ({
    anonymous,
    email,
    otherOrgAdmin,
  }) => {
    const otherProvider = await configureProvider(otherOrgAdmin);
    const { body: otherStart } = await sendSsoStart(anonymous, otherOrgAdmin.user.email);
    const { pathname, searchParams } = new URL(await authenticateAtProvider(anonymous, email), PUBLIC_URL);
    searchParams.set("state", String(new URL(otherStart.authorizationUrl).searchParams.get("state")));
    searchParams.set("iss", otherProvider.settings.issuerUrl);
    const receivedMethods: unknown[] = [];
    otherProvider.server.on("request", ({ method }) => receivedMethods.push(method));

    const reply = await anonymous.get(pathname).query(searchParams.toString());

    expect(receivedMethods).toEqual([]);
    expect(reply).toMatchObject(EXPIRED_PAGE_REPLY);
  });

  test.for([
    { email_verified: false },
    { email_verified: "false" },
    { xms_edov: false },
    { email: undefined },
  ])("refuses the claims %o", async (claims, { anonymous, admin }) => {
    await configureProvider(admin, buildClaimsOverride(claims));

    const reply = await anonymous.get(await authenticateAtProvider(anonymous, admin.user.email));

    expect(reply.get("Location")).toBe("cairnfield://sso?error=unknown_account");
  });

  test.for([
    { claims: { email_verified: false }, expectedCause: "email claim is absent or unverified" },
    { claims: { email: "other@north.example" }, expectedCause: "email claim is not the user's address" },
  ])(
    "logs why it refuses the claims $claims",
    async ({ claims, expectedCause }, { anonymous, admin, logLines }) => {
      await configureProvider(admin, buildClaimsOverride(claims));

      await anonymous.get(await authenticateAtProvider(anonymous, admin.user.email));

      expect(logLines.join()).toContain(expectedCause);
    },
  );

  test("returns provider_error when the client secret is wrong", async ({ anonymous, admin }) => {
    const { settings } = await configureProvider(admin);
    await admin.put("/organization/sso").send({ ...settings, clientSecret: "wrong" });

    const reply = await anonymous.get(await authenticateAtProvider(anonymous, admin.user.email));

    expect(reply.get("Location")).toBe("cairnfield://sso?error=provider_error");
  });

  test.for(["nonce", "providerCodeVerifier"])(
    "returns provider_error for a code that was issued for another %s",
    async (columnName, { anonymous, email, database }) => {
      const callbackPath = await authenticateAtProvider(anonymous, email);
      await database.update(ssoAttempts).set({ [columnName]: "a".repeat(43) });

      const reply = await anonymous.get(callbackPath);

      expect(reply.get("Location")).toBe("cairnfield://sso?error=provider_error");
    },
  );

  test.for<[string, Configuration]>([
    ["gives the address only in userinfo", { conformIdTokenClaims: true }],
    [
      "gives the address only in the ID token",
      { features: { devInteractions: { enabled: false }, userinfo: { enabled: false } } },
    ],
    ["omits email_verified", buildClaimsOverride({})],
    ["sends xms_edov true", buildClaimsOverride({ xms_edov: true })],
    ["has email_verified false only in userinfo", UNVERIFIED_IN_USERINFO],
    ["accepts only client_secret_basic", { clientAuthMethods: ["client_secret_basic"] }],
  ])("returns a code when the provider %s", async ([, overrides], { anonymous, admin }) => {
    await configureProvider(admin, overrides);

    const reply = await anonymous.get(await authenticateAtProvider(anonymous, admin.user.email));

    expect(reply.get("Location")).toMatch(CODE_REDIRECT_PATTERN);
  });

  test("ignores the case of the provider's address", async ({ anonymous, email }) => {
    const reply = await anonymous.get(await authenticateAtProvider(anonymous, email, email.toUpperCase()));

    expect(reply.get("Location")).toMatch(CODE_REDIRECT_PATTERN);
  });

  test("leaves a login popup attached to its opener", async ({ anonymous, email }) => {
    const reply = await anonymous.get(await authenticateAtProvider(anonymous, email)).expect(302);

    expect(reply.get("Cross-Origin-Opener-Policy")).toBeUndefined();
  });
});

describe("POST /auth/sso/token", () => {
  test("refuses an unknown code", async ({ anonymous }) => {
    expect(await sendCodeExchange(anonymous, "unknown")).toMatchObject(INVALID_CODE_REPLY);
  });

  test("refuses a wrong verifier", async ({ anonymous, email }) => {
    const code = await obtainSsoCode(anonymous, email);

    expect(await sendCodeExchange(anonymous, code, CODE_CHALLENGE)).toMatchObject(INVALID_CODE_REPLY);
  });

  test("refuses a code after 2 minutes", async ({ anonymous, email, clock }) => {
    const code = await obtainSsoCode(anonymous, email);
    clock.advanceTime(2 * MINUTE_MS);

    expect(await sendCodeExchange(anonymous, code)).toMatchObject(INVALID_CODE_REPLY);
  });

  test("refuses a code after the provider is deleted", async ({ anonymous, admin, email }) => {
    const code = await obtainSsoCode(anonymous, email);
    await admin.delete("/organization/sso").expect(204);

    expect(await sendCodeExchange(anonymous, code)).toMatchObject(INVALID_CODE_REPLY);
  });

  test("accepts one of 5 parallel exchanges of a code", async ({ anonymous, email }) => {
    const code = await obtainSsoCode(anonymous, email);

    const replies = await runInParallel(5, () => sendCodeExchange(anonymous, code));

    expect(countByStatus(replies)).toEqual({ 200: 1, 401: 4 });
  });

  test("returns the user who started the login", async ({ anonymous, member, email }) => {
    const reply = await sendCodeExchange(anonymous, await obtainSsoCode(anonymous, email));

    expect(reply.body.user).toEqual(member.user);
  });

  test("returns a token that authenticates requests", async ({ anonymous, email }) => {
    const { body: session } = await sendCodeExchange(anonymous, await obtainSsoCode(anonymous, email));

    const reply = await anonymous.get("/surveys").auth(session.token, { type: "bearer" });

    expect(reply.status).toBe(200);
  });
});
