import { hash } from "node:crypto";
import type { Logger } from "pino";
import type { Clock } from "../../clock.ts";
import type { Database } from "../../db/database.ts";
import { ProblemError } from "../../http/problem.ts";
import { MINUTE_MS } from "../../units.ts";
import { findAccountByEmail } from "../auth/queries.ts";
import type { Session } from "../auth/schemas.ts";
import { generateSecret, hashSecret } from "../auth/secrets.ts";
import type { AuthService } from "../auth/service.ts";
import type { IpRateLimiter } from "../rate-limits/ip-rate-limiter.ts";
import { findActiveUser } from "../users/queries.ts";
import { getProviderErrorCode, type OidcClient } from "./oidc-client.ts";
import {
  consumeAttempt,
  consumeCode,
  findProvider,
  insertAttempt,
  insertCode,
  type SsoAttempt,
} from "./queries.ts";
import type { CallbackQuery, SsoCodeExchange, SsoRequest } from "./schemas.ts";

const ATTEMPT_LIFETIME_MS = 15 * MINUTE_MS;
const CODE_LIFETIME_MS = 2 * MINUTE_MS;

/** The `error` parameter of the redirect to the app. */
type SsoError = "access_denied" | "unknown_account" | "provider_error";

export class SsoLoginService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly logger: Logger,
    private readonly oidcClient: OidcClient,
    private readonly authService: AuthService,
    private readonly rateLimiter: IpRateLimiter,
    private readonly redirectUris: string[],
  ) {}

  /** Returns the identity provider's authorization URL. */
  async startLogin({ email, codeChallenge, redirectUri }: SsoRequest, ipAddress: string): Promise<string> {
    if (!this.redirectUris.includes(redirectUri)) {
      throw new ProblemError(
        "invalid_request",
        `body.redirectUri: expected ${this.redirectUris.join(" or ")}`,
      );
    }
    await this.rateLimiter.recordRequests("ssoStart", ipAddress);
    const account = await findAccountByEmail(this.database, email);
    const provider = account && (await findProvider(this.database, account.user.orgId));
    if (!provider)
      throw new ProblemError("sso_not_configured", "no identity provider is configured for email");

    const state = generateSecret();
    const secrets = { nonce: generateSecret(), providerCodeVerifier: generateSecret() };
    const authorizationUrl = await this.oidcClient.buildAuthorizationUrl(provider, email, {
      state,
      ...secrets,
    });
    await insertAttempt(this.database, {
      stateHash: hashSecret(state),
      orgId: account.user.orgId,
      userId: account.user.id,
      codeChallenge,
      redirectUri,
      expiresAt: this.getExpiryTime(ATTEMPT_LIFETIME_MS),
      ...secrets,
    });
    return authorizationUrl;
  }

  /** Returns the app's redirect URI with a code or an error; undefined if `state` is not valid for `orgId`. */
  async handleCallback(orgId: string, query: CallbackQuery): Promise<string | undefined> {
    const { state } = query;
    if (!state) return undefined;
    const attempt = await consumeAttempt(this.database, hashSecret(state));
    if (!attempt || this.isExpired(attempt)) return undefined;
    // Prevents a mix-up attack, in which one organization's provider receives a code that another's issued.
    if (attempt.orgId !== orgId) return undefined;

    const redirectUrl = new URL(attempt.redirectUri);
    const error = await this.findCallbackError(attempt, { ...query, state });
    if (error) redirectUrl.searchParams.set("error", error);
    else redirectUrl.searchParams.set("code", await this.issueCode(attempt));
    return redirectUrl.href;
  }

  /** The first exchange consumes the code, also when its verifier is wrong. */
  async exchangeCode({ code, codeVerifier }: SsoCodeExchange): Promise<Session> {
    const storedCode = await consumeCode(this.database, hashSecret(code));
    const isValid =
      storedCode?.codeChallenge === hash("sha256", codeVerifier, "base64url") && !this.isExpired(storedCode);
    const user = isValid && (await findActiveUser(this.database, storedCode.orgId, storedCode.userId));
    if (!user) {
      throw new ProblemError(
        "invalid_sso_code",
        "code is unknown, used or expired, or codeVerifier is wrong",
      );
    }
    return this.authService.issueToken(user);
  }

  /** Returns undefined only if the provider has authenticated the account that started the attempt. */
  private async findCallbackError(
    { orgId, userId, nonce, providerCodeVerifier }: SsoAttempt,
    query: CallbackQuery & { state: string },
  ): Promise<SsoError | undefined> {
    if (query.error === "access_denied") return "access_denied";
    const provider = await findProvider(this.database, orgId);
    const user = await findActiveUser(this.database, orgId, userId);
    if (!provider || !user) return "unknown_account";

    try {
      const secrets = { state: query.state, nonce, providerCodeVerifier };
      const email = await this.oidcClient.fetchVerifiedEmail(provider, query, secrets);
      if (email === user.email) return undefined;
      const cause = email ? "email claim is not the user's address" : "email claim is absent or unverified";
      this.logger.warn({ orgId, userId, cause }, "single sign-on refused");
      return "unknown_account";
    } catch (error) {
      const providerErrorCode = getProviderErrorCode(error);
      this.logger.warn({ error, orgId, providerErrorCode }, "identity provider failed");
      return "provider_error";
    }
  }

  private async issueCode({ orgId, userId, codeChallenge }: SsoAttempt): Promise<string> {
    const code = generateSecret();
    const expiresAt = this.getExpiryTime(CODE_LIFETIME_MS);
    await insertCode(this.database, { codeHash: hashSecret(code), orgId, userId, codeChallenge, expiresAt });
    return code;
  }

  private getExpiryTime(lifetimeMs: number): Date {
    return new Date(this.clock.getCurrentTime().getTime() + lifetimeMs);
  }

  private isExpired({ expiresAt }: { expiresAt: Date }): boolean {
    return expiresAt <= this.clock.getCurrentTime();
  }
}
