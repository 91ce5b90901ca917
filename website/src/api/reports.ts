import { buildFileBody, client, readFileReply, readReply, type Schemas } from "./client";
import type { ApiQuery } from "./query-options";
import { getTimeZone } from "./time-zone";

export type ReportTemplate = Schemas["ReportTemplate"];
export type TemplateKind = Schemas["ReportTemplateKind"];
export type TemplateIssue = Schemas["TemplateIssue"];
export type Placeholder = Schemas["ReportPlaceholder"];

const TEMPLATE_PATH = "/surveys/{id}/report-templates/{templateId}";

export function getTemplateListQuery(id: string): ApiQuery<ReportTemplate[]> {
  return {
    queryKey: ["surveys", id, "report-templates"],
    queryFn: async () =>
      (await readReply(client.GET("/surveys/{id}/report-templates", { params: { path: { id } } }))).items,
  };
}

/** Changes only when `latestVersion` does. */
export function getPlaceholderListQuery(
  id: string,
  latestVersion: number | null,
  kind: TemplateKind,
): ApiQuery<Placeholder[]> {
  const params = { path: { id }, query: { kind } };
  return {
    queryKey: ["surveys", id, "report-placeholders", latestVersion, kind],
    queryFn: async () => (await readReply(client.GET("/surveys/{id}/report-placeholders", { params }))).items,
    staleTime: "static",
  };
}

/** `language` is that of a starter template's labels. */
export function getTemplateFileUrl(id: string, templateId: string, language: string): string {
  return `/surveys/${id}/report-templates/${templateId}/file?${new URLSearchParams({ language }).toString()}`;
}

export function createTemplate(
  id: string,
  name: string,
  kind: TemplateKind,
  file: File,
): Promise<ReportTemplate> {
  const params = { path: { id }, query: { name, kind } };
  return readReply(client.POST("/surveys/{id}/report-templates", { params, ...buildFileBody(file) }));
}

export function replaceTemplateFile(id: string, templateId: string, file: File): Promise<ReportTemplate> {
  const params = { path: { id, templateId } };
  return readReply(client.PUT(`${TEMPLATE_PATH}/file`, { params, ...buildFileBody(file) }));
}

export function renameTemplate(id: string, templateId: string, name: string): Promise<ReportTemplate> {
  return readReply(client.PATCH(TEMPLATE_PATH, { params: { path: { id, templateId } }, body: { name } }));
}

export async function deleteTemplate(id: string, templateId: string): Promise<void> {
  await readReply(client.DELETE(TEMPLATE_PATH, { params: { path: { id, templateId } } }));
}

export function createReportExport(
  id: string,
  request: Omit<Schemas["NewReportExport"], "timeZone">,
): Promise<Schemas["Export"]> {
  const body = { ...request, timeZone: getTimeZone() };
  return readReply(client.POST("/surveys/{id}/reports", { params: { path: { id } }, body }));
}

export function fetchResponseReport(id: string, templateId: string): Promise<File> {
  const params = { path: { id }, query: { templateId, timeZone: getTimeZone() } };
  return readFileReply(client.GET("/responses/{id}/report", { params, parseAs: "blob" }), "Report.docx");
}
