import { hash, randomUUID } from "node:crypto";
import type { FakeAccounts } from "./accounts";
import type { Schemas } from "./messages";
import { FakeProblem } from "./problem";

/** Single sign-on with no identity provider: the authorization URL approves the sign-in at once. */
export class FakeSingleSignOn {
  isEnabled = true;
  private readonly attemptsByCode = new Map<
    string,
    Schemas["SingleSignOnRequest"] & { user: Schemas["User"] }
  >();

  constructor(private readonly accounts: FakeAccounts) {}

  startAttempt(request: Schemas["SingleSignOnRequest"], serverOrigin: string): Schemas["SingleSignOnStart"] {
    const user = this.accounts.findUser(request.email);
    if (!user || !this.isEnabled) {
      throw new FakeProblem("sso_not_configured", `email ${request.email} has no identity provider`);
    }
    const code = randomUUID();
    this.attemptsByCode.set(code, { ...request, user });
    return { authorizationUrl: `${serverOrigin}/fake-identity/${code}` };
  }

  /** The link back to the app, to which the authorization URL redirects. */
  getReturnUrl(code: string): string {
    const attempt = this.attemptsByCode.get(code);
    if (!attempt) throw new FakeProblem("not_found", `sign-in attempt ${code} not found`);
    const url = new URL(attempt.redirectUri);
    url.searchParams.set("code", code);
    return url.href;
  }

  /** A wrong `codeVerifier` also consumes the code. */
  redeemCode({ code, codeVerifier }: Schemas["SingleSignOnCodeExchange"]): Schemas["Session"] {
    const attempt = this.attemptsByCode.get(code);
    this.attemptsByCode.delete(code);
    if (attempt?.codeChallenge !== hash("sha256", codeVerifier, "base64url")) {
      throw new FakeProblem("invalid_sso_code", "code is unknown or used, or codeVerifier does not match");
    }
    return this.accounts.createSession(attempt.user);
  }
}
