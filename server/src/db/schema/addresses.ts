import {
  boolean,
  doublePrecision,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { organizations } from "./accounts.ts";
import { bytea, bytewiseText, TIMESTAMP_OPTIONS } from "./columns.ts";

export const addressLists = pgTable("address_lists", {
  orgId: uuid()
    .primaryKey()
    .references(() => organizations.id),
  addressCount: integer().notNull(),
  isPublic: boolean().notNull().default(false),
  updatedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
});

// The two tables below have no foreign key, whose check for each row would double an import's time.

export const addresses = pgTable(
  "addresses",
  {
    orgId: uuid().notNull(),
    /** The address's index in the order in which equally good matches are listed. */
    ordinal: integer().notNull(),
    label: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.ordinal] })],
);

/** The inverted index of `addresses`; see `modules/addresses/search-index.ts`. */
export const addressTerms = pgTable(
  "address_terms",
  {
    orgId: uuid().notNull(),
    term: bytewiseText().notNull(),
    /** A Roaring bitmap in its portable format. */
    ordinals: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.term] })],
);
