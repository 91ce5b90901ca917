import type { Answers, Geopoint } from "@cairnfield/form-engine";
import { isNull, sql } from "drizzle-orm";
import {
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import type { AttachmentDeclaration } from "../../modules/attachments/schemas.ts";
import { users } from "./accounts.ts";
import { TIMESTAMP_OPTIONS } from "./columns.ts";
import { surveyVersions } from "./surveys.ts";

/** The columns that an edit replaces. */
const revisionColumns = {
  revisionId: uuid().notNull(),
  surveyVersion: integer().notNull(),
  answers: jsonb().$type<Answers>().notNull(),
  /** The files that `answers` name, in form order. `attachmentFiles` holds those that have arrived. */
  attachments: jsonb().$type<AttachmentDeclaration[]>().notNull().default([]),
  geometry: jsonb().$type<Geopoint>(),
  deviceId: text(),
  /** ISO 8601 as sent: expressions are evaluated in its offset, which timestamptz would discard. */
  submittedAt: text().notNull(),
  revisedBy: uuid().references(() => users.id),
  revisedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
};

/** One row for each response, holding its current revision. `id` and `createdAt` are the device's. */
export const responses = pgTable(
  "responses",
  {
    id: uuid().primaryKey(),
    surveyId: uuid().notNull(),
    userId: uuid().references(() => users.id),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    receivedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    /** When the response first had every file that it declared; null until then. No edit resets it. */
    completedAt: timestamp(TIMESTAMP_OPTIONS),
    deletedAt: timestamp(TIMESTAMP_OPTIONS),
    deletedBy: uuid().references(() => users.id),
    /**
     * Null until the cleanup job makes the deletion final. A "completed" row is a tombstone: it has no content,
     * and keeps a late replay or edit from being stored as a new response.
     */
    purgeStatus: text().$type<"started" | "completed">(),
    ...revisionColumns,
    /** Lets a list limit its size before it reads any answers. */
    answersBytes: integer()
      .notNull()
      .generatedAlwaysAs(sql`octet_length(answers::text)`),
    /** Let a map or an area filter scan positions without converting them from jsonb. */
    latitude: doublePrecision().generatedAlwaysAs(sql`(geometry ->> 'lat')::float8`),
    longitude: doublePrecision().generatedAlwaysAs(sql`(geometry ->> 'lon')::float8`),
  },
  (table) => [
    foreignKey({
      name: "responses_survey_version_fk",
      columns: [table.surveyId, table.surveyVersion],
      foreignColumns: [surveyVersions.surveyId, surveyVersions.version],
    }),
    index().on(table.surveyId, table.receivedAt, table.id),
    index().on(table.surveyId, table.surveyVersion),
    // A feed pages through a bounding box in the order of the first, and reads its extent from both.
    index().on(table.surveyId, table.latitude, table.longitude, table.id),
    index().on(table.surveyId, table.longitude),
    index().on(table.surveyId, table.userId, table.receivedAt, table.id),
    index("responses_deleted_index")
      .on(table.surveyId, table.receivedAt, table.id)
      .where(sql`${table.deletedAt} is not null`),
    index("responses_pending_purge_index")
      .on(table.deletedAt)
      .where(sql`${table.deletedAt} is not null and ${table.purgeStatus} is distinct from 'completed'`),
  ],
);

/** A query that reads or counts responses for a client includes this. */
export const IS_RESPONSE_UNDELETED = isNull(responses.deletedAt);

/** A query that also matches deleted responses for a client includes this. */
export const IS_RESPONSE_UNPURGED = isNull(responses.purgeStatus);

/** The revisions that edits have replaced. */
export const responseRevisions = pgTable(
  "response_revisions",
  {
    responseId: uuid()
      .notNull()
      .references(() => responses.id, { onDelete: "cascade" }),
    ...revisionColumns,
  },
  (table) => [primaryKey({ columns: [table.responseId, table.revisionId] })],
);
