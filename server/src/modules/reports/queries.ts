import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { organizations } from "../../db/schema/accounts.ts";
import { attachmentFiles } from "../../db/schema/attachments.ts";
import { reportTemplates } from "../../db/schema/reports.ts";
import { surveys } from "../../db/schema/surveys.ts";
import type { ReportTemplate } from "./schemas.ts";

type TemplateRow = typeof reportTemplates.$inferSelect;

const descriptionColumns = {
  id: reportTemplates.id,
  name: reportTemplates.name,
  kind: reportTemplates.kind,
  sizeBytes: sql<number>`octet_length(${reportTemplates.content})`,
  uploadedAt: reportTemplates.uploadedAt,
};

function isSurveyTemplate(surveyId: string, templateId?: string): SQL | undefined {
  const hasId = templateId === undefined ? undefined : eq(reportTemplates.id, templateId);
  return and(eq(reportTemplates.surveyId, surveyId), hasId);
}

/** By name. With `templateId`, at most that one. */
export async function selectTemplates(
  database: Database,
  surveyId: string,
  templateId?: string,
): Promise<ReportTemplate[]> {
  const rows = await database
    .select(descriptionColumns)
    .from(reportTemplates)
    .where(isSurveyTemplate(surveyId, templateId))
    .orderBy(reportTemplates.name, reportTemplates.id);
  return rows.map((row) => ({ ...row, uploadedAt: row.uploadedAt.toISOString() }));
}

export async function findTemplateRow(
  database: Database,
  surveyId: string,
  templateId: string,
): Promise<TemplateRow | undefined> {
  const [row] = await database.select().from(reportTemplates).where(isSurveyTemplate(surveyId, templateId));
  return row;
}

export function countTemplates(database: Database, surveyId: string): Promise<number> {
  return database.$count(reportTemplates, isSurveyTemplate(surveyId));
}

export async function insertTemplate(database: Database, template: TemplateRow): Promise<void> {
  await database.insert(reportTemplates).values(template);
}

export async function updateTemplate(
  database: Database,
  templateId: string,
  changes: Partial<Pick<TemplateRow, "name" | "content" | "uploadedAt">>,
): Promise<void> {
  await database.update(reportTemplates).set(changes).where(eq(reportTemplates.id, templateId));
}

export async function deleteTemplate(database: Database, templateId: string): Promise<void> {
  await database.delete(reportTemplates).where(eq(reportTemplates.id, templateId));
}

export async function findSurveyDetails(
  database: Database,
  surveyId: string,
): Promise<{ orgId: string; organizationName: string; webMapId: string | null } | undefined> {
  const [row] = await database
    .select({ orgId: surveys.orgId, organizationName: organizations.name, webMapId: surveys.webMapId })
    .from(surveys)
    .innerJoin(organizations, eq(organizations.id, surveys.orgId))
    .where(eq(surveys.id, surveyId));
  return row;
}

/** Undefined until the file has arrived. */
export async function findStorageKey(
  database: Database,
  responseId: string,
  attachmentId: string,
): Promise<string | undefined> {
  const [file] = await database
    .select({ storageKey: attachmentFiles.storageKey })
    .from(attachmentFiles)
    .where(and(eq(attachmentFiles.responseId, responseId), eq(attachmentFiles.attachmentId, attachmentId)));
  return file?.storageKey;
}
