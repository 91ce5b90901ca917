import { index, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import type { TemplateKind } from "../../modules/reports/schemas.ts";
import { bytea, TIMESTAMP_OPTIONS } from "./columns.ts";
import { surveys } from "./surveys.ts";

export const reportTemplates = pgTable(
  "report_templates",
  {
    id: uuid().primaryKey(),
    surveyId: uuid()
      .notNull()
      .references(() => surveys.id, { onDelete: "cascade" }),
    name: text().notNull(),
    kind: text().$type<TemplateKind>().notNull(),
    /** The .docx file as it was uploaded. */
    content: bytea().notNull(),
    uploadedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [index().on(table.surveyId)],
);
