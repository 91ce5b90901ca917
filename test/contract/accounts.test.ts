import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { DEMO_ADMIN, DEMO_ORGANIZATION_NAME, DEMO_PASSWORD } from "@/dev/demo/logins";
import { buildProblem, buildSubmission } from "./support/factories";
import { test } from "./support/fixtures";
import { PhoneClient } from "./support/phone-client";

test("the portal identifies the product without a token", async ({ anonymousPhone }) => {
  expect(await anonymousPhone.get("/portal")).toEqual({
    status: 200,
    body: { product: "cairnfield", name: expect.any(String) },
  });
});

test("login returns a token and its user", async ({ anonymousPhone }) => {
  const { email, password, displayName } = DEMO_ADMIN;

  const reply = await anonymousPhone.post("/auth/login", { email, password });

  const organization = { orgId: expect.any(String), orgName: DEMO_ORGANIZATION_NAME };
  const user = { id: expect.any(String), email, displayName, role: "admin", ...organization };
  expect(reply).toEqual({ status: 200, body: { token: expect.any(String), user } });
});

test("login ignores the e-mail address's case and surrounding spaces", async ({ anonymousPhone }) => {
  const credentials = { email: ` ${DEMO_ADMIN.email.toUpperCase()} `, password: DEMO_PASSWORD };

  const reply = await anonymousPhone.post("/auth/login", credentials);

  expect(reply.body.user.email).toBe(DEMO_ADMIN.email);
});

test.for([
  ["a wrong password", { email: DEMO_ADMIN.email, password: "wrong-password" }],
  ["an unknown e-mail address", { email: "unknown@alderbay.example", password: DEMO_PASSWORD }],
])("login refuses %s", async ([, credentials], { anonymousPhone }) => {
  expect(await anonymousPhone.post("/auth/login", credentials)).toEqual(
    buildProblem(401, "invalid_credentials"),
  );
});

test("logout revokes the token", async ({ phone, surveyId }) => {
  const reply = await phone.post("/auth/logout");

  expect(reply.status).toBe(204);
  expect(await phone.submitResponse(surveyId, buildSubmission())).toEqual(
    buildProblem(401, "unauthenticated"),
  );
});

test("logout leaves the user's other tokens valid", async ({ server, phone }) => {
  const secondPhone = await PhoneClient.signIn(server.baseUrl, { ...phone.user, password: DEMO_PASSWORD });

  await phone.post("/auth/logout");

  expect((await secondPhone.get("/surveys")).status).toBe(200);
});

test.for([
  "/surveys",
  "/surveys/:id",
  "/surveys/:id/versions/1",
  "/surveys/:id/responses",
  "/responses/:id",
  "/responses/:id/attachments/:id",
])("GET %s needs a token", async (pattern, { anonymousPhone }) => {
  const path = pattern.replaceAll(":id", randomUUID());

  expect(await anonymousPhone.get(path)).toEqual(buildProblem(401, "unauthenticated"));
});
