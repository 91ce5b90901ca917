import { integer, pgTable, primaryKey, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { TIMESTAMP_OPTIONS } from "./columns.ts";
import { responses } from "./responses.ts";

/** One row for each declared file that has arrived. Every revision that declares its id shares it. */
export const attachmentFiles = pgTable(
  "attachment_files",
  {
    responseId: uuid()
      .notNull()
      .references(() => responses.id, { onDelete: "cascade" }),
    /** The device's id, unique only within a response. */
    attachmentId: uuid().notNull(),
    storageKey: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    sha256: text().notNull(),
    receivedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [primaryKey({ columns: [table.responseId, table.attachmentId] })],
);
