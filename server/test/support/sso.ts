import type { Server } from "node:http";
import express from "express";
import type { Configuration } from "oidc-provider";
import type { Agent, Test } from "supertest";
import { completeInteraction, type InteractionSubmitter } from "../../dev/identity-provider/interaction.ts";
import {
  createIdentityProvider,
  DEMO_CLIENT,
  IDENTITY_PROVIDER_PATH,
} from "../../dev/identity-provider/provider.ts";
import { APP_REDIRECT_URI, type IdentityProvider, type SsoRequest } from "../../src/modules/sso/schemas.ts";
import { PUBLIC_URL, type Client } from "./fixtures.ts";
import { getBaseUrl, startLoopbackServer } from "./loopback-server.ts";

// The example pair in RFC 7636, appendix B.
export const CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk";
export const CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM";

interface TestProvider {
  server: Server;
  settings: IdentityProvider;
}

export async function startProvider(overrides?: Configuration): Promise<TestProvider> {
  const app = express();
  const server = await startLoopbackServer(app);
  const issuerUrl = getBaseUrl(server) + IDENTITY_PROVIDER_PATH;
  app.use(IDENTITY_PROVIDER_PATH, createIdentityProvider(issuerUrl, PUBLIC_URL, overrides));
  return { server, settings: { issuerUrl, ...DEMO_CLIENT } };
}

/** Starts a provider and sets it for the admin's organization. */
export async function configureProvider(admin: Client, overrides?: Configuration): Promise<TestProvider> {
  const provider = await startProvider(overrides);
  await admin.put("/organization/sso").send(provider.settings).expect(200);
  return provider;
}

export function sendSsoStart(client: Agent, email: string, overrides: Partial<SsoRequest> = {}): Test {
  return client
    .post("/auth/sso/start")
    .send({ email, codeChallenge: CODE_CHALLENGE, redirectUri: APP_REDIRECT_URI, ...overrides });
}

export function sendCodeExchange(client: Agent, code: string, codeVerifier = CODE_VERIFIER): Test {
  return client.post("/auth/sso/token").send({ code, codeVerifier });
}

/** Starts a login and acts as its browser. Returns the callback's path and query, without requesting it. */
async function runInteraction(
  client: Agent,
  email: string,
  submitInteraction: InteractionSubmitter,
): Promise<string> {
  const { body } = await sendSsoStart(client, email).expect(200);
  return completeInteraction(body.authorizationUrl, submitInteraction);
}

export function authenticateAtProvider(client: Agent, email: string, providerEmail = email): Promise<string> {
  return runInteraction(client, email, (browser, path) =>
    browser.post(path).type("form").send({ email: providerEmail }),
  );
}

export function cancelAtProvider(client: Agent, email: string): Promise<string> {
  return runInteraction(client, email, (browser, path) => browser.get(`${path}/cancel`));
}

/** Returns the single-use code that the app receives after a login. */
export async function obtainSsoCode(client: Agent, email: string): Promise<string> {
  const reply = await client.get(await authenticateAtProvider(client, email)).expect("Location", /\?code=/);
  return String(new URL(reply.headers.location).searchParams.get("code"));
}
