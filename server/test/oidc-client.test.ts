import { expect, test } from "vitest";
import { DEMO_CLIENT } from "../dev/identity-provider/provider.ts";
import { OidcClient } from "../src/modules/sso/oidc-client.ts";
import { PUBLIC_URL } from "./support/fixtures.ts";
import { LOOPBACK_POLICY } from "./support/loopback-server.ts";

const ENTRA_ORIGIN = "https://login.microsoftonline.com";

/** The client opens no connection: each request receives a discovery document that names `issuer`. */
function createOidcClient(issuer: string): OidcClient {
  const metadata = {
    issuer,
    authorization_endpoint: `${ENTRA_ORIGIN}/authorize`,
    token_endpoint: `${ENTRA_ORIGIN}/token`,
  };
  return new OidcClient(
    { policy: LOOPBACK_POLICY, sendRequest: () => Promise.resolve(Response.json(metadata)) },
    PUBLIC_URL,
  );
}

test.for([
  { issuerUrl: `${ENTRA_ORIGIN}/common/v2.0`, issuer: `${ENTRA_ORIGIN}/{tenantid}/v2.0` },
  {
    issuerUrl: `${ENTRA_ORIGIN}/common/v2.0/.well-known/openid-configuration`,
    issuer: `${ENTRA_ORIGIN}/{tenantid}/v2.0`,
  },
  { issuerUrl: "https://login.example.org", issuer: "https://other.example.org" },
])("refuses $issuerUrl when its document names $issuer", async ({ issuerUrl, issuer }) => {
  const discovery = createOidcClient(issuer).discoverProvider({ issuerUrl, ...DEMO_CLIENT });

  await expect(discovery).rejects.toMatchObject({ code: "sso_provider_unavailable" });
});

test.for([`${ENTRA_ORIGIN}/5d1c7b0e-8a3f-4c29-b6e4-2f90a1d37c58/v2.0`, "https://login.example.org"])(
  "accepts the issuer %s",
  async (issuerUrl) => {
    const configuration = await createOidcClient(issuerUrl).discoverProvider({ issuerUrl, ...DEMO_CLIENT });

    expect(configuration.serverMetadata().issuer).toBe(issuerUrl);
  },
);
