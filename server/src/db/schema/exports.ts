import { bigint, index, integer, jsonb, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import type { ExportNotice } from "../../modules/exports/export-writer.ts";
import type { ExportFailure, ExportRequest, ExportStatus } from "../../modules/exports/schemas.ts";
import { users } from "./accounts.ts";
import { TIMESTAMP_OPTIONS } from "./columns.ts";
import { surveys } from "./surveys.ts";

export const exportJobs = pgTable(
  "export_jobs",
  {
    id: uuid().primaryKey(),
    surveyId: uuid()
      .notNull()
      .references(() => surveys.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    request: jsonb().$type<ExportRequest>().notNull(),
    status: text().$type<ExportStatus>().notNull().default("pending"),
    failure: text().$type<ExportFailure>(),
    /** Null until the matching responses are counted. */
    responseCount: integer(),
    processedCount: integer().notNull().default(0),
    notices: jsonb().$type<ExportNotice[]>().notNull().default([]),
    /** The four file columns are null until `status` is "completed". */
    fileName: text(),
    mime: text(),
    sizeBytes: bigint({ mode: "number" }),
    sha256: text(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    /** Updated periodically by the server that runs the export. */
    heartbeatAt: timestamp(TIMESTAMP_OPTIONS),
    expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [index().on(table.surveyId, table.createdAt), index().on(table.expiresAt)],
);
