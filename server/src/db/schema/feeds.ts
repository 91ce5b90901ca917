import { index, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import type { ChoiceFormat } from "../../modules/datasets/rows.ts";
import { TIMESTAMP_OPTIONS } from "./columns.ts";
import { surveys } from "./surveys.ts";

/** A key reads one survey's feed. Revoking it deletes the row. */
export const feedKeys = pgTable(
  "feed_keys",
  {
    id: uuid().primaryKey(),
    surveyId: uuid()
      .notNull()
      .references(() => surveys.id, { onDelete: "cascade" }),
    name: text().notNull(),
    secretHash: text().notNull().unique(),
    choiceFormat: text().$type<ChoiceFormat>().notNull(),
    language: text().notNull(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    lastUsedAt: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [index().on(table.surveyId)],
);

/** Where a feed's page ended, for a client that asks for the next page by offset. */
export const feedOffsetCursors = pgTable("feed_offset_cursors", {
  requestHash: text().primaryKey(),
  cursor: text().notNull(),
  expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
});
