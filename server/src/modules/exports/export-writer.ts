import type { Services } from "../../services.ts";
import type { Dataset } from "../datasets/dataset.ts";
import type { DatasetResponse } from "../datasets/queries.ts";
import type { ChoiceFormat } from "../datasets/rows.ts";
import type { ResponseFilter } from "../datasets/schemas.ts";

/** Something that differs from what was submitted, in a sentence for the user. */
export interface ExportNotice {
  kind: "renamed" | "shortened" | "split" | "changed";
  message: string;
}

/** What a writer receives, in the export's own process. */
export interface ExportContext {
  dataset: Dataset;
  choiceFormat: ChoiceFormat;
  /** The target projection of a GIS format: EPSG's or Esri's code, 4326 by default. */
  wkid: number;
  /** The survey's title in lowercase ASCII letters, digits and underscores, starting with a letter. */
  baseName: string;
  /** Can be iterated once. Taking a batch advances the export's progress. */
  batches: AsyncIterable<DatasetResponse[]>;
  /** Everything written here is delivered: one file as it is, and anything more as a ZIP archive. */
  outputDirectory: string;
  /** Deleted when the export ends. */
  scratchDirectory: string;
  addNotice(notice: ExportNotice): void;
}

export type ExportWriter = (context: ExportContext) => Promise<void>;

/**
 * Reports need storage and map tiles, so they are written in the server's process, and hand long computations
 * to a worker. Taking a batch throws once the export is cancelled.
 */
export interface ReportExportContext extends ExportContext {
  filter: ResponseFilter;
  /** Also throws once the export is cancelled. */
  onProgress(processedCount: number): void;
  services: Services;
}
