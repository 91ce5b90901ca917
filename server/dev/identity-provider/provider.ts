import { generateKeyPairSync, randomUUID } from "node:crypto";
import express, { Router } from "express";
import Provider, { type Configuration } from "oidc-provider";
import { z } from "zod";
import { SSO_CALLBACK_PATH_PREFIX } from "../../src/modules/sso/schemas.ts";
import { MemoryAdapter } from "./memory-adapter.ts";
import { renderErrorPage, renderLoginPage } from "./pages.ts";

export const IDENTITY_PROVIDER_PATH = "/dev-identity";
export const DEMO_CLIENT = { clientId: "cairnfield", clientSecret: "cairnfield-demo" };
const LIFETIME_SECONDS = 60 * 60;

const loginFormSchema = z.object({ email: z.string() });

function getInteractionPath(uid: string): string {
  return `${IDENTITY_PROVIDER_PATH}/interaction/${uid}`;
}

function buildConfiguration(callbackUrlPrefix: string): Configuration {
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  return {
    adapter: MemoryAdapter,
    clients: [
      {
        client_id: DEMO_CLIENT.clientId,
        client_secret: DEMO_CLIENT.clientSecret,
        redirect_uris: [callbackUrlPrefix],
        id_token_signed_response_alg: "ES256",
      },
    ],
    jwks: { keys: [privateKey.export({ format: "jwk" })] },
    cookies: { keys: [randomUUID()] },
    claims: { email: ["email", "email_verified"] },
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({ sub: email, email, email_verified: true }),
    }),
    // The library's own pages load a font from the internet.
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    interactions: { url: (_context, { uid }) => getInteractionPath(uid) },
    renderError: (context, { error, error_description }) => {
      context.type = "html";
      context.body = renderErrorPage(error_description ?? error);
    },
    ttl: {
      AccessToken: LIFETIME_SECONDS,
      Grant: LIFETIME_SECONDS,
      IdToken: LIFETIME_SECONDS,
      Interaction: LIFETIME_SECONDS,
      Session: LIFETIME_SECONDS,
    },
  };
}

/**
 * An OpenID Connect provider that logs in any address, for the server at `publicUrl`. Mount it at
 * `IDENTITY_PROVIDER_PATH`.
 */
export function createIdentityProvider(
  issuerUrl: string,
  publicUrl: string,
  overrides: Configuration = {},
): Router {
  const callbackUrlPrefix = publicUrl + SSO_CALLBACK_PATH_PREFIX;
  const provider = new Provider(issuerUrl, { ...buildConfiguration(callbackUrlPrefix), ...overrides });
  // One client serves every organization. This is the library's recipe for wildcards in development.
  provider.Client.prototype.redirectUriAllowed = (redirectUri) => redirectUri.startsWith(callbackUrlPrefix);
  const router = Router();

  router.get("/interaction/:uid", async (request, response) => {
    const { uid, params } = await provider.interactionDetails(request, response);
    const loginHint = typeof params.login_hint === "string" ? params.login_hint : "";
    response.send(renderLoginPage(getInteractionPath(uid), loginHint));
  });

  router.post("/interaction/:uid", express.urlencoded(), async (request, response) => {
    const { email: accountId } = loginFormSchema.parse(request.body);
    const grant = new provider.Grant({ accountId, clientId: DEMO_CLIENT.clientId });
    grant.addOIDCScope("openid email");
    await provider.interactionFinished(request, response, {
      login: { accountId },
      consent: { grantId: await grant.save() },
    });
  });

  router.get("/interaction/:uid/cancel", (request, response) =>
    provider.interactionFinished(request, response, { error: "access_denied" }),
  );

  return router.use(provider.callback());
}
