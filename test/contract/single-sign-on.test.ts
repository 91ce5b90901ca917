import { hash } from "node:crypto";
import { expect } from "vitest";
import { DEMO_ADMIN } from "@/dev/demo/logins";
import { followAuthorizationUrl } from "./support/browser";
import { buildProblem } from "./support/factories";
import { test } from "./support/fixtures";
import { PhoneClient } from "./support/phone-client";

const CODE_VERIFIER = "v".repeat(43);

function startSignOn(phone: PhoneClient, email: string) {
  const codeChallenge = hash("sha256", CODE_VERIFIER, "base64url");
  return phone.post("/auth/sso/start", { email, codeChallenge, redirectUri: "cairnfield://sso" });
}

async function getDeepLink(phone: PhoneClient) {
  const { body } = await startSignOn(phone, DEMO_ADMIN.email);
  return followAuthorizationUrl(body.authorizationUrl, DEMO_ADMIN.email);
}

function exchangeCode(phone: PhoneClient, deepLink: URL, codeVerifier = CODE_VERIFIER) {
  return phone.post("/auth/sso/token", { code: deepLink.searchParams.get("code"), codeVerifier });
}

test("the browser returns to the app with only a code", async ({ anonymousPhone }) => {
  const deepLink = await getDeepLink(anonymousPhone);

  expect(deepLink.href).toMatch(/^cairnfield:\/\/sso\?code=[\w-]+$/);
});

test("the code and its verifier give the user a session", async ({ server, anonymousPhone, adminPhone }) => {
  const deepLink = await getDeepLink(anonymousPhone);

  const { body: session } = await exchangeCode(anonymousPhone, deepLink);

  expect(session.user).toEqual(adminPhone.user);
  expect((await new PhoneClient(server.baseUrl, session).get("/surveys")).status).toBe(200);
});

test("refuses a code with another verifier", async ({ anonymousPhone }) => {
  const deepLink = await getDeepLink(anonymousPhone);

  const reply = await exchangeCode(anonymousPhone, deepLink, "w".repeat(43));

  expect(reply).toEqual(buildProblem(401, "invalid_sso_code"));
});

test("refuses a code that has been used", async ({ anonymousPhone }) => {
  const deepLink = await getDeepLink(anonymousPhone);
  await exchangeCode(anonymousPhone, deepLink);

  expect(await exchangeCode(anonymousPhone, deepLink)).toEqual(buildProblem(401, "invalid_sso_code"));
});

test("an unknown e-mail address has no identity provider", async ({ anonymousPhone }) => {
  const reply = await startSignOn(anonymousPhone, "unknown@alderbay.example");

  expect(reply).toEqual(buildProblem(404, "sso_not_configured"));
});
