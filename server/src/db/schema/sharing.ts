import { sql } from "drizzle-orm";
import { index, integer, pgTable, pgView, primaryKey, timestamp, uuid } from "drizzle-orm/pg-core";
import { groups, users } from "./accounts.ts";
import { TIMESTAMP_OPTIONS } from "./columns.ts";
import { surveys } from "./surveys.ts";

export const surveyUserShares = pgTable(
  "survey_user_shares",
  {
    surveyId: uuid()
      .notNull()
      .references(() => surveys.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
  },
  (table) => [primaryKey({ columns: [table.surveyId, table.userId] }), index().on(table.userId)],
);

export const surveyGroupShares = pgTable(
  "survey_group_shares",
  {
    surveyId: uuid()
      .notNull()
      .references(() => surveys.id, { onDelete: "cascade" }),
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: "cascade" }),
  },
  (table) => [primaryKey({ columns: [table.surveyId, table.groupId] }), index().on(table.groupId)],
);

/**
 * Who each survey is shared with now. A user has one row for each way in which it reaches them.
 * `selectMemberCounts` follows the same rules.
 */
export const surveyGrants = pgView("survey_grants", {
  surveyId: uuid("survey_id").notNull(),
  userId: uuid("user_id").notNull(),
  groupId: uuid("group_id"),
}).as(sql`
  select survey_id, user_id, group_id from survey_group_shares join group_members using (group_id)
  union all
  select survey_id, user_id, null::uuid from survey_user_shares
  union all
  select surveys.id, users.id, null::uuid from surveys join users using (org_id) where is_organization_wide
`);

/** The last time and version at which a user held a grant, recorded before each sharing change. */
export const formerGrants = pgTable(
  "former_grants",
  {
    surveyId: uuid()
      .notNull()
      .references(() => surveys.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    latestVersion: integer().notNull(),
    heldUntil: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [primaryKey({ columns: [table.surveyId, table.userId] })],
);
