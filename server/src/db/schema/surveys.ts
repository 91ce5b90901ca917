import type { SurveyDefinition } from "@cairnfield/form-engine";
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
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [index().on(table.orgId)],
);

export const surveyDrafts = pgTable("survey_drafts", {
  surveyId: uuid()
    .primaryKey()
    .references(() => surveys.id, { onDelete: "cascade" }),
  definition: jsonb().$type<SurveyDefinition>().notNull(),
  updatedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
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
    publishedBy: uuid()
      .notNull()
      .references(() => users.id),
    publishedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    isRetired: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.surveyId, table.version] })],
);
