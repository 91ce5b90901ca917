import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { TIMESTAMP_OPTIONS } from "./columns.ts";

export const userRole = pgEnum("user_role", ["member", "admin"]);

export const organizations = pgTable("organizations", {
  id: uuid().primaryKey(),
  name: text().notNull(),
  createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
});

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    email: text().notNull().unique(),
    displayName: text().notNull(),
    role: userRole().notNull(),
    /** Null until an invited user sets a password. */
    passwordHash: text(),
    /** Null until the first login. It outlives the user's tokens. */
    lastActiveAt: timestamp(TIMESTAMP_OPTIONS),
    isActive: boolean().notNull().default(true),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [
    index().on(table.orgId),
    check("users_email_lowercase", sql`${table.email} = lower(${table.email})`),
  ],
);

export const groups = pgTable(
  "groups",
  {
    id: uuid().primaryKey(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    name: text().notNull(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [index().on(table.orgId)],
);

export const groupMembers = pgTable(
  "group_members",
  {
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.userId] }), index().on(table.userId)],
);

export const authTokens = pgTable(
  "auth_tokens",
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
    lastUsedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** A user has at most one link, so a new one replaces the last. */
export const passwordLinks = pgTable("password_links", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  tokenHash: text().notNull().unique("password_links_token_hash_unique"),
  expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  /** The admin who was shown the link. Null for one from before this column. */
  issuedBy: uuid().references(() => users.id, { onDelete: "cascade" }),
});

/** Read and written by rate-limiter-flexible, which fixes the columns' names and order. */
export const rateLimits = pgTable("rate_limits", {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});
