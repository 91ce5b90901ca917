import { randomUUID } from "node:crypto";
import type { Clock } from "../../clock.ts";
import type { Database } from "../../db/database.ts";
import { assertIdsExist, createNotFoundError } from "../../http/problem.ts";
import { lockOrganization } from "../organizations/queries.ts";
import { recordGroupGrants } from "../sharing/queries.ts";
import { selectExistingUserIds } from "../users/queries.ts";
import {
  deleteGroup,
  findGroup,
  insertGroup,
  replaceGroupMembers,
  selectGroups,
  updateGroupName,
} from "./queries.ts";
import type { Group, GroupUpdate, NewGroup } from "./schemas.ts";

/** Locks the organization, as every change to who a survey reaches does, and reads the group. */
async function getGroupForUpdate(transaction: Database, orgId: string, groupId: string): Promise<Group> {
  await lockOrganization(transaction, orgId);
  const group = await findGroup(transaction, orgId, groupId);
  if (!group) throw createNotFoundError("group", groupId);
  return group;
}

async function setMembers(
  transaction: Database,
  orgId: string,
  groupId: string,
  memberIds: string[],
): Promise<void> {
  assertIdsExist("body.memberIds", memberIds, await selectExistingUserIds(transaction, orgId, memberIds));
  await replaceGroupMembers(transaction, groupId, memberIds);
}

export class GroupService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  listGroups(orgId: string): Promise<Group[]> {
    return selectGroups(this.database, orgId);
  }

  createGroup(orgId: string, { name, memberIds }: NewGroup): Promise<Group> {
    return this.database.transaction(async (transaction) => {
      const id = randomUUID();
      await insertGroup(transaction, { id, orgId, name });
      await setMembers(transaction, orgId, id, memberIds);
      return { id, name, memberIds };
    });
  }

  updateGroup(orgId: string, groupId: string, update: GroupUpdate): Promise<Group> {
    return this.database.transaction(async (transaction) => {
      const group = await getGroupForUpdate(transaction, orgId, groupId);
      if (update.name !== undefined) await updateGroupName(transaction, groupId, update.name);
      if (update.memberIds !== undefined) {
        const newMemberIds = new Set(update.memberIds);
        const removedIds = group.memberIds.filter((id) => !newMemberIds.has(id));
        await recordGroupGrants(transaction, groupId, removedIds, this.clock.getCurrentTime());
        await setMembers(transaction, orgId, groupId, update.memberIds);
      }
      return { ...group, ...update };
    });
  }

  deleteGroup(orgId: string, groupId: string): Promise<void> {
    return this.database.transaction(async (transaction) => {
      const { memberIds } = await getGroupForUpdate(transaction, orgId, groupId);
      await recordGroupGrants(transaction, groupId, memberIds, this.clock.getCurrentTime());
      await deleteGroup(transaction, groupId);
    });
  }
}
