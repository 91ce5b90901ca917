import { randomUUID } from "node:crypto";
import type { Clock } from "../../clock.ts";
import type { Database } from "../../db/database.ts";
import { ProblemError } from "../../http/problem.ts";
import { DAY_MS } from "../../units.ts";
import { SET_PASSWORD_PATH } from "../../website/paths.ts";
import { hashPassword } from "../auth/passwords.ts";
import { deleteUserTokens } from "../auth/queries.ts";
import type { Session } from "../auth/schemas.ts";
import { generateSecret, hashSecret } from "../auth/secrets.ts";
import type { AuthService } from "../auth/service.ts";
import type { IpRateLimiter } from "../rate-limits/ip-rate-limiter.ts";
import type { MemberService } from "../users/member-service.ts";
import { insertUser, updateUser } from "../users/queries.ts";
import type { User } from "../users/schemas.ts";
import { consumeLink, findLinkAccount, upsertLink, type LinkAccount } from "./queries.ts";
import type {
  Invitation,
  NewInvitation,
  PasswordLink,
  PasswordLinkDetails,
  PasswordLinkRedemption,
} from "./schemas.ts";

const LINK_LIFETIME_MS = 7 * DAY_MS;

function createInvalidLinkError(): ProblemError {
  return new ProblemError("password_link_invalid", "body.token is unknown, used, replaced or expired");
}

/** Invitations and password resets. An admin passes the link on, so the server sends no mail. */
export class PasswordLinkService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly authService: AuthService,
    private readonly memberService: MemberService,
    private readonly rateLimiter: IpRateLimiter,
    private readonly publicUrl: string,
  ) {}

  async inviteUser({ id: issuerId, orgId }: User, invitation: NewInvitation): Promise<Invitation> {
    const userId = randomUUID();
    const link = await this.database.transaction(async (transaction) => {
      await insertUser(transaction, { id: userId, orgId, ...invitation });
      return this.issueLink(transaction, userId, issuerId);
    });
    return { member: await this.memberService.getMember(orgId, userId), link };
  }

  async createLink({ id: issuerId, orgId }: User, userId: string): Promise<PasswordLink> {
    const member = await this.memberService.getMember(orgId, userId);
    return this.issueLink(this.database, member.id, issuerId);
  }

  async describeLink(token: string, ipAddress: string): Promise<PasswordLinkDetails> {
    const { user, isInvitation } = await this.getAccount(token, ipAddress);
    const { email, displayName, orgName, role } = user;
    return { email, displayName, orgName, role, isInvitation };
  }

  async redeemLink({ token, password }: PasswordLinkRedemption, ipAddress: string): Promise<Session> {
    const { user } = await this.getAccount(token, ipAddress);
    const passwordHash = await hashPassword(password);
    await this.database.transaction(async (transaction) => {
      if (!(await consumeLink(transaction, hashSecret(token)))) throw createInvalidLinkError();
      await updateUser(transaction, user.id, { passwordHash });
      await deleteUserTokens(transaction, user.id);
    });
    return this.authService.issueToken(user);
  }

  private async issueLink(database: Database, userId: string, issuedBy: string): Promise<PasswordLink> {
    const token = generateSecret();
    const expiresAt = new Date(this.clock.getCurrentTime().getTime() + LINK_LIFETIME_MS);
    await upsertLink(database, { userId, tokenHash: hashSecret(token), expiresAt, issuedBy });
    // A browser never sends the fragment, so the token reaches no proxy's log.
    return { url: `${this.publicUrl}${SET_PASSWORD_PATH}#${token}`, expiresAt: expiresAt.toISOString() };
  }

  private async getAccount(token: string, ipAddress: string): Promise<LinkAccount> {
    await this.rateLimiter.recordRequests("passwordLink", ipAddress);
    const account = await findLinkAccount(this.database, hashSecret(token), this.clock.getCurrentTime());
    if (!account) throw createInvalidLinkError();
    return account;
  }
}
