import express from "express";
import { describe, expect } from "vitest";
import { DEMO_CLIENT } from "../dev/identity-provider/provider.ts";
import { PUBLIC_URL, test, type Client } from "./support/fixtures.ts";
import { getBaseUrl, LOOPBACK_POLICY, startLoopbackServer } from "./support/loopback-server.ts";
import { authenticateAtProvider, configureProvider, obtainSsoCode, startProvider } from "./support/sso.ts";

const NO_PROVIDER = { issuerUrl: null, clientId: null };
const UNAVAILABLE_REPLY = { status: 502, body: { code: "sso_provider_unavailable" } };

function getCallbackUrl({ user }: Client): string {
  return `${PUBLIC_URL}/auth/sso/callback/${user.orgId}`;
}

describe("GET /organization/sso", () => {
  test("gives the callback URL before a provider is set", async ({ admin }) => {
    const reply = await admin.get("/organization/sso");

    expect(reply.body).toEqual({ ...NO_PROVIDER, callbackUrl: getCallbackUrl(admin) });
  });

  test("omits another organization's provider", async ({ admin, otherOrgAdmin }) => {
    await configureProvider(otherOrgAdmin);

    const reply = await admin.get("/organization/sso");

    expect(reply.body).toEqual({ ...NO_PROVIDER, callbackUrl: getCallbackUrl(admin) });
  });

  test("returns the provider without its secret", async ({ admin }) => {
    const { settings } = await configureProvider(admin);

    const reply = await admin.get("/organization/sso");

    expect(reply.body).toEqual({
      issuerUrl: settings.issuerUrl,
      clientId: "cairnfield",
      callbackUrl: getCallbackUrl(admin),
    });
  });
});

describe("PUT /organization/sso", () => {
  test("keeps the stored provider when the new issuer has no discovery document", async ({ admin }) => {
    const { settings } = await configureProvider(admin);

    await admin
      .put("/organization/sso")
      .send({ ...settings, issuerUrl: `${settings.issuerUrl}/other` })
      .expect(502);

    expect((await admin.get("/organization/sso")).body.issuerUrl).toBe(settings.issuerUrl);
  });

  test.for(["/", "/.well-known/openid-configuration"])(
    "accepts the issuer followed by %s",
    async (suffix, { admin, anonymous }) => {
      const { settings } = await startProvider();

      await admin
        .put("/organization/sso")
        .send({ ...settings, issuerUrl: settings.issuerUrl + suffix })
        .expect(200);

      await expect(obtainSsoCode(anonymous, admin.user.email)).resolves.toEqual(expect.any(String));
    },
  );

  test("refuses a discovery document with no endpoints", async ({ admin }) => {
    const app = express();
    const issuerUrl = getBaseUrl(await startLoopbackServer(app));
    app.use((_request, response) => response.json({ issuer: issuerUrl }));

    const reply = await admin.put("/organization/sso").send({ issuerUrl, ...DEMO_CLIENT });

    expect(reply).toMatchObject(UNAVAILABLE_REPLY);
  });

  test("replaces the provider and returns it without its secret", async ({ admin }) => {
    const { settings } = await configureProvider(admin);

    const reply = await admin.put("/organization/sso").send({ ...settings, clientId: "renamed" });

    expect(reply.body).toEqual({
      issuerUrl: settings.issuerUrl,
      clientId: "renamed",
      callbackUrl: getCallbackUrl(admin),
    });
  });

  test("keeps the stored secret when clientSecret is omitted", async ({ admin, anonymous }) => {
    const { settings } = await configureProvider(admin);

    await admin
      .put("/organization/sso")
      .send({ ...settings, clientSecret: undefined })
      .expect(200);

    await expect(obtainSsoCode(anonymous, admin.user.email)).resolves.toEqual(expect.any(String));
  });

  test("requires clientSecret for another issuer", async ({ admin }) => {
    await configureProvider(admin);
    const { settings } = await startProvider();

    const reply = await admin.put("/organization/sso").send({ ...settings, clientSecret: undefined });

    expect(reply).toMatchObject({ status: 422, body: { detail: expect.stringContaining("clientSecret") } });
  });

  describe.for([{ allowedPrivateHosts: [] }, { allowsPlainHttp: false }])(
    "with the policy %o",
    (restriction) => {
      test.override({ outboundPolicy: { ...LOOPBACK_POLICY, ...restriction } });

      test("refuses a plain HTTP provider on loopback", async ({ admin }) => {
        const { settings } = await startProvider();

        expect(await admin.put("/organization/sso").send(settings)).toMatchObject(UNAVAILABLE_REPLY);
      });
    },
  );
});

test("DELETE /organization/sso removes the provider", async ({ admin }) => {
  await configureProvider(admin);

  await admin.delete("/organization/sso").expect(204);

  expect((await admin.get("/organization/sso")).body).toEqual({
    ...NO_PROVIDER,
    callbackUrl: getCallbackUrl(admin),
  });
});

test("logs a provider's error code without the client secret", async ({ anonymous, admin, logLines }) => {
  const { settings } = await startProvider();
  await admin.put("/organization/sso").send({ ...settings, clientSecret: "refused-secret" });

  await anonymous.get(await authenticateAtProvider(anonymous, admin.user.email));

  expect(logLines.join()).toContain("invalid_client");
  expect(logLines.join()).not.toContain("refused-secret");
});
