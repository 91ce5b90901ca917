import * as oidc from "openid-client";
import { z } from "zod";
import type { OutboundClient } from "../../http/outbound-client.ts";
import { ProblemError } from "../../http/problem.ts";
import type { StoredProvider } from "./queries.ts";
import { SSO_CALLBACK_PATH_PREFIX, type CallbackQuery, type IdentityProvider } from "./schemas.ts";

/** The random values that bind a provider's callback to the request that caused it. */
interface AuthorizationSecrets {
  state: string;
  nonce: string;
  providerCodeVerifier: string;
}

const DISCOVERY_PATH = "/.well-known/openid-configuration";

// Some providers omit the claim, and some send it as a string.
const verifiedClaimSchema = z.literal([true, "true"]).optional();

const emailClaimsSchema = z.object({
  email: z.email().toLowerCase(),
  email_verified: verifiedClaimSchema,
  // Entra ID's optional counterpart: whether the owner of the address's domain is verified.
  xms_edov: verifiedClaimSchema,
});

/** Prefers client_secret_post, because Google refuses the URL-encoded credentials of client_secret_basic. */
function createClientAuthentication(clientSecret: string): oidc.ClientAuth {
  return (server, client, body, headers) => {
    const authenticateClient = server.token_endpoint_auth_methods_supported?.includes("client_secret_post")
      ? oidc.ClientSecretPost(clientSecret)
      : oidc.ClientSecretBasic(clientSecret);
    authenticateClient(server, client, body, headers);
  };
}

/** `issuerUrl` may be the document's own URL, which is what Entra ID and Keycloak show to an admin. */
function getDiscoveryUrl(issuerUrl: string): URL {
  const url = new URL(issuerUrl);
  if (!url.pathname.endsWith(DISCOVERY_PATH)) url.pathname = url.pathname.replace(/\/?$/, DISCOVERY_PATH);
  return url;
}

/** Also refuses Entra ID's multi-tenant issuer, which lets any tenant claim any e-mail address. */
function assertMatchingIssuer({ issuer }: oidc.ServerMetadata, issuerUrl: string): void {
  if (getDiscoveryUrl(issuer).href !== getDiscoveryUrl(issuerUrl).href) {
    throw new Error(`discovery document has issuer ${issuer}, expected ${issuerUrl}`);
  }
}

function assertValidEndpoints(metadata: oidc.ServerMetadata, allowsPlainHttp: boolean): void {
  const endpointSchema = z.url({ protocol: allowsPlainHttp ? /^https?$/ : /^https$/ });
  z.object({ authorization_endpoint: endpointSchema, token_endpoint: endpointSchema }).parse(metadata);
}

function createProviderUnavailableError(cause: unknown): ProblemError {
  return new ProblemError(
    "sso_provider_unavailable",
    "OpenID Connect discovery failed; issuerUrl must be the provider's https issuer or discovery URL, on a public or allowed host",
    { cause },
  );
}

/** Returns the OAuth error code, such as invalid_client, which openid-client leaves out of its messages. */
export function getProviderErrorCode(error: unknown): string | undefined {
  if (error instanceof oidc.ResponseBodyError || error instanceof oidc.AuthorizationResponseError) {
    return error.error;
  }
  return error instanceof oidc.WWWAuthenticateChallengeError ? error.cause[0]?.parameters.error : undefined;
}

/** The server's side of the OpenID Connect authorization code flow. */
export class OidcClient {
  constructor(
    private readonly outboundClient: OutboundClient,
    private readonly publicUrl: string,
  ) {}

  /** Distinct for each organization, so that a callback's path identifies the provider that sent it. */
  getCallbackUrl(orgId: string): string {
    return new URL(this.publicUrl + SSO_CALLBACK_PATH_PREFIX + orgId).href;
  }

  async discoverProvider({
    issuerUrl,
    clientId,
    clientSecret,
  }: IdentityProvider): Promise<oidc.Configuration> {
    const { allowsPlainHttp } = this.outboundClient.policy;
    const options: oidc.DiscoveryRequestOptions = {
      [oidc.customFetch]: (url, request) => this.outboundClient.sendRequest(url, request),
      // eslint-disable-next-line @typescript-eslint/no-deprecated -- Marked only to stand out; it has no replacement.
      execute: allowsPlainHttp ? [oidc.allowInsecureRequests] : [],
    };
    try {
      const authentication = createClientAuthentication(clientSecret);
      const configuration = await oidc.discovery(
        getDiscoveryUrl(issuerUrl),
        clientId,
        {},
        authentication,
        options,
      );
      assertMatchingIssuer(configuration.serverMetadata(), issuerUrl);
      assertValidEndpoints(configuration.serverMetadata(), allowsPlainHttp);
      return configuration;
    } catch (error) {
      throw createProviderUnavailableError(error);
    }
  }

  async buildAuthorizationUrl(
    provider: StoredProvider,
    email: string,
    { state, nonce, providerCodeVerifier }: AuthorizationSecrets,
  ): Promise<string> {
    return oidc.buildAuthorizationUrl(await this.discoverProvider(provider), {
      redirect_uri: this.getCallbackUrl(provider.orgId),
      scope: "openid email",
      state,
      nonce,
      code_challenge: await oidc.calculatePKCECodeChallenge(providerCodeVerifier),
      code_challenge_method: "S256",
      login_hint: email,
      // Crews share phones, and the browser can still hold the previous user's session at the provider.
      prompt: "login",
    }).href;
  }

  /** Redeems the callback's code. Returns the lowercased address; undefined if it is absent or unverified. */
  async fetchVerifiedEmail(
    provider: StoredProvider,
    query: CallbackQuery,
    { state, nonce, providerCodeVerifier }: AuthorizationSecrets,
  ): Promise<string | undefined> {
    const configuration = await this.discoverProvider(provider);
    const currentUrl = new URL(this.getCallbackUrl(provider.orgId));
    currentUrl.search = new URLSearchParams(query).toString();
    const tokens = await oidc.authorizationCodeGrant(configuration, currentUrl, {
      expectedState: state,
      expectedNonce: nonce,
      pkceCodeVerifier: providerCodeVerifier,
    });
    const idTokenClaims = tokens.claims();
    if (!idTokenClaims) throw new Error("token response has no id_token");

    // Only as a fallback: Okta's userinfo has email_verified false for users imported from a directory.
    const claims = idTokenClaims.email
      ? idTokenClaims
      : await oidc.fetchUserInfo(configuration, tokens.access_token, idTokenClaims.sub);
    return emailClaimsSchema.safeParse(claims).data?.email;
  }
}
