import type { SurveyDefinition } from "@cairnfield/form-engine";
import { isNull, sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { organizations, users } from "./accounts.ts";
import { TIMESTAMP_OPTIONS } from "./columns.ts";
import { webMaps } from "./web-maps.ts";

export const surveyAccess = pgEnum("survey_access", ["org", "public"]);

/**
 * `title`, `defaultLang` and `languages` repeat the latest published definition, or the draft until
 * there is one, so that listing surveys reads no definition.
 */
export const surveys = pgTable(
  "surveys",
  {
    id: uuid().primaryKey(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    title: text().notNull(),
    defaultLang: text().notNull(),
    languages: text().array().notNull(),
    latestVersion: integer(),
    access: surveyAccess().notNull().default("org"),
    publicCode: text().unique("surveys_public_code_unique"),
    allowEdit: boolean().notNull().default(false),
    isOrganizationWide: boolean().notNull().default(false),
    webMapId: uuid().references(() => webMaps.id, { onDelete: "set null" }),
    /** Null while the survey is open. */
    closedAt: timestamp(TIMESTAMP_OPTIONS),
    deletedAt: timestamp(TIMESTAMP_OPTIONS),
    /** Set by the cleanup job before it deletes anything, and never reset. It forbids a restore. */
    isPurging: boolean().notNull().default(false),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [index().on(table.orgId)],
);

/** A query that reads a survey, or its responses, for a client includes this. */
export const IS_SURVEY_UNDELETED = isNull(surveys.deletedAt);

// The text of jsonb is canonical, so equal definitions have equal hashes.
const DEFINITION_HASH = sql`md5(definition::text)`;

/** The generated columns let an overview describe a draft without reading its definition. */
export const surveyDrafts = pgTable("survey_drafts", {
  surveyId: uuid()
    .primaryKey()
    .references(() => surveys.id, { onDelete: "cascade" }),
  definition: jsonb().$type<SurveyDefinition>().notNull(),
  revision: integer().notNull().default(1),
  updatedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  updatedBy: uuid().references(() => users.id),
  definitionHash: text().notNull().generatedAlwaysAs(DEFINITION_HASH),
  title: text()
    .notNull()
    .generatedAlwaysAs(sql`definition ->> 'title'`),
  defaultLang: text()
    .notNull()
    .generatedAlwaysAs(sql`definition ->> 'defaultLang'`),
  languages: jsonb()
    .$type<string[]>()
    .notNull()
    .generatedAlwaysAs(sql`definition -> 'languages'`),
  questionCount: integer()
    .notNull()
    .generatedAlwaysAs(
      sql`jsonb_array_length(jsonb_path_query_array(definition, '$.questions[*].type ? (@ != "group")'))`,
    ),
  hasQuickCapture: boolean()
    .notNull()
    .generatedAlwaysAs(sql`definition ->> 'quickCaptureFieldId' is not null`),
});

/** Every column but `isRetired` is immutable. */
export const surveyVersions = pgTable(
  "survey_versions",
  {
    surveyId: uuid()
      .notNull()
      .references(() => surveys.id, { onDelete: "cascade" }),
    version: integer().notNull(),
    definition: jsonb().$type<SurveyDefinition>().notNull(),
    definitionHash: text().notNull().generatedAlwaysAs(DEFINITION_HASH),
    publishedBy: uuid()
      .notNull()
      .references(() => users.id),
    publishedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    isRetired: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.surveyId, table.version] })],
);
