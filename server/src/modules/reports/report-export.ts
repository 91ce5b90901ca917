import type { ExportContext } from "../exports/export-writer.ts";

/** `templateId` is an uploaded template's UUID, "starter_response" or "starter_summary". */
export async function writeReports(context: ExportContext, templateId: string): Promise<void> {
  await Promise.reject(new Error(`template ${templateId} of survey ${context.dataset.surveyId} is unknown`));
}
