import { randomUUID } from "node:crypto";
import { and, countDistinct, eq } from "drizzle-orm";
import fc from "fast-check";
import { expect } from "vitest";
import type { Database } from "../src/db/database.ts";
import { users } from "../src/db/schema/accounts.ts";
import { surveyGrants } from "../src/db/schema/sharing.ts";
import { replaceGroupMembers } from "../src/modules/groups/queries.ts";
import { replaceSharing } from "../src/modules/sharing/queries.ts";
import { selectMemberCounts } from "../src/modules/survey-overviews/member-counts.ts";
import { test } from "./support/fixtures.ts";
import { createDraftSurvey, createGroup } from "./support/requests.ts";

const PARAMETERS = { seed: 7, numRuns: 60 };

/** Inserts four active users and two deactivated ones. */
async function insertUsers(database: Database, orgId: string): Promise<string[]> {
  const rows = [true, true, true, true, false, false].map((isActive, index) => ({
    id: randomUUID(),
    orgId,
    email: `user${index}@north.example`,
    displayName: "Field Worker",
    role: "member" as const,
    isActive,
  }));
  await database.insert(users).values(rows);
  return rows.map(({ id }) => id);
}

async function countGrantedUsers(database: Database, surveyId: string): Promise<number> {
  const [{ count }] = await database
    .select({ count: countDistinct(users.id) })
    .from(surveyGrants)
    .innerJoin(users, eq(users.id, surveyGrants.userId))
    .where(and(eq(surveyGrants.surveyId, surveyId), eq(users.isActive, true)));
  return count;
}

test("a member count equals the distinct active users in the grants view", async ({
  admin,
  otherOrgAdmin,
  database,
}) => {
  const { orgId } = admin.user;
  const userIds = await insertUsers(database, orgId);
  const groupIds = [await createGroup(admin), await createGroup(admin), await createGroup(admin)];
  const surveyId = await createDraftSurvey(admin);
  await createGroup(otherOrgAdmin, [otherOrgAdmin.user.id]);
  const memberships = fc.tuple(...groupIds.map(() => fc.subarray(userIds)));
  const sharings = fc.record({
    isOrganizationWide: fc.constantFrom(false, false, false, true),
    userIds: fc.subarray(userIds),
    groupIds: fc.subarray(groupIds),
  });

  const property = fc.asyncProperty(memberships, sharings, async (memberIdLists, sharing) => {
    for (const [index, groupId] of groupIds.entries())
      await replaceGroupMembers(database, groupId, memberIdLists[index]);
    await replaceSharing(database, surveyId, sharing);

    const memberCounts = await selectMemberCounts(database, orgId, [surveyId]);

    expect(memberCounts.get(surveyId)).toBe(await countGrantedUsers(database, surveyId));
  });

  await fc.assert(property, PARAMETERS);
});
