import type { Clock } from "../../clock.ts";
import type { Database } from "../../db/database.ts";
import { createNotFoundError } from "../../http/problem.ts";
import { deleteUserTokens } from "../auth/queries.ts";
import type { Session } from "../auth/schemas.ts";
import { hashSecret } from "../auth/secrets.ts";
import { lockOrganization } from "../organizations/queries.ts";
import { deleteIssuedLinks, deleteUserLink } from "../password-links/queries.ts";
import { recordAdminGrants } from "../sharing/queries.ts";
import { assertAdminRemains, selectMembers } from "./member-queries.ts";
import { updateUser } from "./queries.ts";
import type { Member, MemberUpdate } from "./schemas.ts";

/** What an admin sees and changes of the organization's users. */
export class MemberService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  listMembers(orgId: string): Promise<Member[]> {
    return selectMembers(this.database, orgId, this.clock.getCurrentTime());
  }

  async getMember(orgId: string, userId: string): Promise<Member> {
    const [member] = await selectMembers(this.database, orgId, this.clock.getCurrentTime(), userId);
    if (!member) throw createNotFoundError("user", userId);
    return member;
  }

  async updateMember(orgId: string, userId: string, update: MemberUpdate): Promise<Member> {
    const member = await this.getMember(orgId, userId);
    if (Object.keys(update).length === 0) return member;

    await this.database.transaction(async (transaction) => {
      // Otherwise two admins could each remove the other.
      await lockOrganization(transaction, orgId);
      if (update.isActive === false) {
        await deleteUserLink(transaction, userId);
        await deleteUserTokens(transaction, userId);
      }
      // A former admin could otherwise sign in as anyone whose link they had kept.
      if (update.isActive === false || update.role === "member") await deleteIssuedLinks(transaction, userId);
      if (member.role === "admin" && update.role === "member")
        await recordAdminGrants(transaction, member, this.clock.getCurrentTime());
      await updateUser(transaction, userId, update);
      await assertAdminRemains(transaction, orgId);
    });
    return this.getMember(orgId, userId);
  }

  async revokeTokens({ user, token }: Session, userId: string): Promise<void> {
    const member = await this.getMember(user.orgId, userId);
    await deleteUserTokens(this.database, member.id, hashSecret(token));
  }
}
