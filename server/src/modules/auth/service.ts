import type { Clock } from "../../clock.ts";
import type { Database } from "../../db/database.ts";
import { ProblemError } from "../../http/problem.ts";
import type { User } from "../users/schemas.ts";
import type { LoginRateLimiter } from "./login-rate-limiter.ts";
import { verifyPassword } from "./passwords.ts";
import {
  deleteToken,
  findAccountByEmail,
  insertToken,
  prepareFindToken,
  updateTokenLastUsedAt,
  type FindToken,
} from "./queries.ts";
import type { Credentials, Session } from "./schemas.ts";
import { generateSecret, hashSecret } from "./secrets.ts";

const TOKEN_IDLE_TIMEOUT_MS = 90 * 24 * 60 * 60 * 1000;
// lastUsedAt is written at most this often, so that most requests authenticate with one read.
const LAST_USED_RESOLUTION_MS = 60 * 60 * 1000;

export class AuthService {
  private readonly findToken: FindToken;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly rateLimiter: LoginRateLimiter,
  ) {
    this.findToken = prepareFindToken(database);
  }

  async createSession({ email, password }: Credentials, ipAddress: string): Promise<Session> {
    await this.rateLimiter.assertNotBlocked({ email, ipAddress });
    const account = await findAccountByEmail(this.database, email);
    const isPasswordValid = await verifyPassword(password, account?.passwordHash);
    await this.rateLimiter.recordOutcome({ email, ipAddress }, isPasswordValid ? "success" : "failure");
    if (!account || !isPasswordValid)
      throw new ProblemError("invalid_credentials", "email or password is incorrect");

    return this.issueToken(account.user);
  }

  /** The caller has already authenticated `user`. */
  async issueToken(user: User): Promise<Session> {
    const token = generateSecret();
    await insertToken(this.database, {
      tokenHash: hashSecret(token),
      userId: user.id,
      lastUsedAt: this.clock.getCurrentTime(),
    });
    return { token, user };
  }

  async authenticateToken(token: string): Promise<User> {
    const tokenHash = hashSecret(token);
    const storedToken = await this.findToken(tokenHash);
    if (!storedToken) throw new ProblemError("unauthenticated", "token is unknown or revoked");

    const now = this.clock.getCurrentTime();
    const idleMs = now.getTime() - storedToken.lastUsedAt.getTime();
    if (idleMs >= TOKEN_IDLE_TIMEOUT_MS) throw new ProblemError("unauthenticated", "token has expired");
    if (idleMs >= LAST_USED_RESOLUTION_MS) await updateTokenLastUsedAt(this.database, tokenHash, now);
    return storedToken.user;
  }

  revokeToken(token: string): Promise<void> {
    return deleteToken(this.database, hashSecret(token));
  }
}
