import { randomUUID } from "node:crypto";
import { DEMO_ORGANIZATION_NAME } from "../demo/logins";
import type { Schemas } from "./messages";
import { FakeProblem } from "./problem";

export const ORGANIZATION = { orgId: "alder-bay", orgName: DEMO_ORGANIZATION_NAME };

interface StoredSession {
  user: Schemas["User"];
  isValid: boolean;
}

/** The users of the one organization, and their tokens. */
export class FakeAccounts {
  private readonly accountsByEmail = new Map<string, { user: Schemas["User"]; password: string }>();
  private readonly sessionsByToken = new Map<string, StoredSession>();

  /** The id is the e-mail address, so a phone's local data still belongs to the user after a restart. */
  addUser({ password, ...profile }: Schemas["NewUser"]): Schemas["User"] {
    const user = { id: profile.email, ...profile, ...ORGANIZATION };
    this.accountsByEmail.set(user.email, { user, password });
    return user;
  }

  findUser(email: string): Schemas["User"] | undefined {
    return this.accountsByEmail.get(email)?.user;
  }

  verifyCredentials({ email, password }: Schemas["Credentials"]): Schemas["User"] {
    const account = this.accountsByEmail.get(email);
    if (account?.password === password) return account.user;
    throw new FakeProblem("invalid_credentials", "email or password is incorrect");
  }

  createSession(user: Schemas["User"]): Schemas["Session"] {
    const token = randomUUID();
    this.sessionsByToken.set(token, { user, isValid: true });
    return { token, user };
  }

  authenticateToken(token: string | undefined): Schemas["User"] {
    return this.getValidSession(token).user;
  }

  /** Also finds the user of a revoked or expired token. */
  findTokenOwner(token: string): Schemas["User"] | undefined {
    return this.sessionsByToken.get(token)?.user;
  }

  revokeToken(token: string | undefined): void {
    this.getValidSession(token).isValid = false;
  }

  expireTokens(): void {
    for (const session of this.sessionsByToken.values()) session.isValid = false;
  }

  private getValidSession(token: string | undefined): StoredSession {
    const session = this.sessionsByToken.get(token ?? "");
    if (session?.isValid) return session;
    throw new FakeProblem("unauthenticated", "token is missing, unknown, revoked or expired");
  }
}
