import type { Agent, Test } from "supertest";
import type { NewReportExport, ReportOptions, TemplateKind } from "../../src/modules/reports/schemas.ts";
import { finishExport, type ExportResult } from "./exports.ts";
import { buildParagraphs, buildWordFile, readWordFile, type WordContent } from "./word-files.ts";

const TEMPLATE_BODY = buildParagraphs("{@survey}");

/** Suits any survey, and both kinds. */
export const TEMPLATE_FILE = await buildWordFile(TEMPLATE_BODY);

export function uploadTemplate(
  client: Agent,
  surveyId: string,
  content: Buffer,
  kind: TemplateKind = "response",
): Test {
  return client
    .post(`/surveys/${surveyId}/report-templates`)
    .query({ name: "Site visit", kind })
    .attach("file", content, "template.docx");
}

/** `body` is WordprocessingML. Returns the template's id. */
export async function createTemplate(
  admin: Agent,
  surveyId: string,
  body = TEMPLATE_BODY,
  kind?: TemplateKind,
): Promise<string> {
  const { body: template } = await uploadTemplate(admin, surveyId, await buildWordFile(body), kind).expect(
    201,
  );
  return template.id;
}

/** With the starter template unless overridden. */
export function requestReport(client: Agent, responseId: string, options: Partial<ReportOptions> = {}): Test {
  return client.get(`/responses/${responseId}/report`).query({ templateId: "starter_response", ...options });
}

export async function downloadReport(
  admin: Agent,
  responseId: string,
  options?: Partial<ReportOptions>,
): Promise<Buffer> {
  return (await requestReport(admin, responseId, options).responseType("blob").expect(200)).body;
}

export async function readReport(
  admin: Agent,
  responseId: string,
  options?: Partial<ReportOptions>,
): Promise<WordContent> {
  return readWordFile(await downloadReport(admin, responseId, options));
}

/** A batch with the starter template unless overridden. */
export function sendReportExport(
  client: Agent,
  surveyId: string,
  request: Partial<NewReportExport> = {},
): Test {
  return client.post(`/surveys/${surveyId}/reports`).send({ templateId: "starter_response", ...request });
}

export async function runReportExport(
  admin: Agent,
  runJobs: () => Promise<void>,
  surveyId: string,
  request?: Partial<NewReportExport>,
): Promise<ExportResult> {
  const { body: job } = await sendReportExport(admin, surveyId, request).expect(202);
  return finishExport(admin, runJobs, job.id);
}
