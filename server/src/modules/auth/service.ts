import type { Clock } from "../../clock.ts";
import type { Database } from "../../db/database.ts";
import { ProblemError } from "../../http/problem.ts";
import { DAY_MS, HOUR_MS } from "../../units.ts";
import { deleteUserLink } from "../password-links/queries.ts";
import { updateUser } from "../users/queries.ts";
import type { User } from "../users/schemas.ts";
import type { LoginRateLimiter } from "./login-rate-limiter.ts";
import { hashPassword, verifyPassword } from "./passwords.ts";
import {
  deleteToken,
  deleteUserTokens,
  findAccountByEmail,
  insertToken,
  prepareFindToken,
  updateTokenLastUsedAt,
  type FindToken,
  type TokenRow,
} from "./queries.ts";
import type { Credentials, PasswordChange, Session } from "./schemas.ts";
import { generateSecret, hashSecret } from "./secrets.ts";

export const TOKEN_IDLE_TIMEOUT_MS = 90 * DAY_MS;
// lastUsedAt is written at most this often, so that most requests authenticate with one read.
const LAST_USED_RESOLUTION_MS = HOUR_MS;

export class AuthService {
  private readonly findToken: FindToken;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly rateLimiter: LoginRateLimiter,
  ) {
    this.findToken = prepareFindToken(database);
  }

  async createSession(credentials: Credentials, ipAddress: string): Promise<Session> {
    const user = await this.verifyCredentials(credentials, ipAddress);
    if (!user) throw new ProblemError("invalid_credentials", "email or password is incorrect");
    return this.issueToken(user);
  }

  /** The caller has already authenticated `user`. */
  async issueToken(user: User): Promise<Session> {
    const token = generateSecret();
    const now = this.clock.getCurrentTime();
    await insertToken(this.database, { tokenHash: hashSecret(token), userId: user.id, lastUsedAt: now });
    await updateUser(this.database, user.id, { lastActiveAt: now });
    return { token, user };
  }

  /** Returns undefined for a token that is unknown, revoked or expired. */
  async findTokenUser(token: string): Promise<User | undefined> {
    return (await this.verifyToken(token, this.findToken))?.user;
  }

  /** Returns the row that `findToken` reads, unless the token has expired, and records the token's use. */
  async verifyToken<Row extends TokenRow>(
    token: string,
    findToken: FindToken<Row>,
  ): Promise<Row | undefined> {
    const tokenHash = hashSecret(token);
    const storedToken = await findToken(tokenHash);
    if (!storedToken) return undefined;

    const now = this.clock.getCurrentTime();
    const idleMs = now.getTime() - storedToken.lastUsedAt.getTime();
    if (idleMs >= TOKEN_IDLE_TIMEOUT_MS) return undefined;
    if (idleMs >= LAST_USED_RESOLUTION_MS) {
      await updateTokenLastUsedAt(this.database, tokenHash, now);
      await updateUser(this.database, storedToken.user.id, { lastActiveAt: now });
    }
    return storedToken;
  }

  revokeToken(token: string): Promise<void> {
    return deleteToken(this.database, hashSecret(token));
  }

  async changePassword(
    { user, token }: Session,
    { currentPassword, newPassword }: PasswordChange,
    ipAddress: string,
  ): Promise<void> {
    if (!(await this.verifyCredentials({ email: user.email, password: currentPassword }, ipAddress)))
      throw new ProblemError("wrong_password", "body.currentPassword is incorrect");

    const passwordHash = await hashPassword(newPassword);
    await this.database.transaction(async (transaction) => {
      await deleteUserLink(transaction, user.id);
      await updateUser(transaction, user.id, { passwordHash });
      await deleteUserTokens(transaction, user.id, hashSecret(token));
    });
  }

  /** Returns undefined for wrong credentials, and counts the failure against the rate limit. */
  private async verifyCredentials(
    { email, password }: Credentials,
    ipAddress: string,
  ): Promise<User | undefined> {
    await this.rateLimiter.assertNotBlocked({ email, ipAddress });
    const account = await findAccountByEmail(this.database, email);
    const isPasswordValid = await verifyPassword(password, account?.passwordHash ?? null);
    await this.rateLimiter.recordOutcome({ email, ipAddress }, isPasswordValid ? "success" : "failure");
    return isPasswordValid ? account?.user : undefined;
  }
}
