import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { ReportExportContext } from "../exports/export-writer.ts";
import { getDownloadName } from "../exports/file-names.ts";
import type { ReportExportRequest } from "../exports/schemas.ts";
import type { ReportImageSource } from "./images/image-source.ts";
import type { ReportRenderer } from "./report-renderer.ts";
import { WORD_EXTENSION } from "./word-file.ts";

const FILE_NUMBER_DIGIT_COUNT = 4;

/** The files are numbered oldest first, which also keeps their names unique. */
async function writeBatch(context: ReportExportContext, renderer: ReportRenderer): Promise<void> {
  let reportCount = 0;
  for await (const batch of context.batches) {
    for (const response of batch) {
      const { content, title } = await renderer.renderResponse(response);
      reportCount++;
      const fileNumber = String(reportCount).padStart(FILE_NUMBER_DIGIT_COUNT, "0");
      const name = getDownloadName(
        title || context.dataset.title,
        new Date(response.receivedAt),
        WORD_EXTENSION,
      );
      await writeFile(join(context.outputDirectory, `${fileNumber} ${name}`), content);
      context.onProgress(reportCount);
    }
  }
}

async function writeSummary(context: ReportExportContext, renderer: ReportRenderer): Promise<void> {
  const { content, responseCount } = await renderer.renderSummary(context.filter);
  await writeFile(join(context.outputDirectory, context.baseName + WORD_EXTENSION), content);
  context.onProgress(responseCount);
}

function listImageNotices({ unavailableFileCount, mapRenderer }: ReportImageSource): string[] {
  const messages = [...mapRenderer.failedLayers].map(
    ({ title }) => `The map layer “${title}” could not be loaded, so maps are drawn without it.`,
  );
  if (unavailableFileCount > 0) {
    messages.push(
      `Pictures that have not arrived or could not be read: ${unavailableFileCount}. A note takes the place of each.`,
    );
  }
  return messages;
}

export async function writeReports(
  context: ReportExportContext,
  request: ReportExportRequest,
): Promise<void> {
  const renderer = await context.services.reportService.createRenderer(context.dataset, request);
  await (renderer.template.kind === "summary" ? writeSummary : writeBatch)(context, renderer);
  for (const message of listImageNotices(renderer.imageSource))
    context.addNotice({ kind: "changed", message });
}
