import { runWithConnection } from "../../db/database.ts";
import type { Dataset } from "../datasets/dataset.ts";
import { DatasetService } from "../datasets/service.ts";
import { AttachmentListWriter } from "./attachment-list.ts";
import { writeCsv } from "./csv-writer.ts";
import type { ExportTask } from "./export-process.ts";
import { ExportSource, type ExportOutcome } from "./export-source.ts";
import type { ExportNotice, ExportWriter } from "./export-writer.ts";
import { writeFileGeodatabase, writeGeoJson, writeGeoPackage, writeShapefile } from "./gis/writers.ts";
import type { DataFormat } from "./schemas.ts";
import { writeXlsx } from "./xlsx/xlsx-writer.ts";

const WRITERS_BY_FORMAT: Record<DataFormat, ExportWriter> = {
  csv: writeCsv,
  xlsx: writeXlsx,
  shapefile: writeShapefile,
  filegdb: writeFileGeodatabase,
  geopackage: writeGeoPackage,
  geojson: writeGeoJson,
};

/** The columns that have another name than their question's in every format. */
function listRenamedColumnNotices({ tables }: Dataset): ExportNotice[] {
  return tables.flatMap((table) =>
    table.columns
      .filter(({ name, preferredName }) => name !== preferredName)
      .map(({ name, preferredName }) => ({
        kind: "renamed",
        message: `“${preferredName}” in ${table.name} is named “${name}”, because another column has its name.`,
      })),
  );
}

/** Fills the task's output directory. Runs in the export's own process. */
export function writeExport(
  { databaseUrl, orgId, surveyId, request, directory }: ExportTask,
  onProgress: (processedCount: number) => void,
): Promise<ExportOutcome> {
  return runWithConnection(databaseUrl, async (database) => {
    const dataset = await new DatasetService(database).getDataset(orgId, surveyId, request.language);
    const source = new ExportSource(database, dataset, request.filter, onProgress);
    const context = source.createContext(directory, request);
    for (const notice of listRenamedColumnNotices(dataset)) context.addNotice(notice);
    const batches = request.includesAttachments
      ? new AttachmentListWriter(database, context, directory.attachmentListPath).recordBatches()
      : context.batches;
    await WRITERS_BY_FORMAT[request.format]({ ...context, batches });
    return source.getOutcome();
  });
}
