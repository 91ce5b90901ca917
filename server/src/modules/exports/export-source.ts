import type { Database } from "../../db/database.ts";
import type { Dataset } from "../datasets/dataset.ts";
import { streamResponses, type DatasetResponse } from "../datasets/queries.ts";
import type { ResponseFilter } from "../datasets/schemas.ts";
import type { ExportContext, ExportNotice } from "./export-writer.ts";
import { getBaseName } from "./file-names.ts";
import type { WorkDirectory } from "./work-directory.ts";

const MAX_NOTICE_COUNT = 1_000;

export interface ExportOutcome {
  processedCount: number;
  notices: ExportNotice[];
}

/** Gives a writer its responses, and collects its progress and notices. */
export class ExportSource {
  private readonly notices: ExportNotice[] = [];
  private processedCount = 0;

  constructor(
    private readonly database: Database,
    private readonly dataset: Dataset,
    private readonly filter: ResponseFilter,
    private readonly onProgress: (processedCount: number) => void,
  ) {}

  createContext(
    { outputDirectory, scratchDirectory }: WorkDirectory,
    { choiceFormat, wkid }: Pick<ExportContext, "choiceFormat" | "wkid">,
  ): ExportContext {
    return {
      dataset: this.dataset,
      choiceFormat,
      wkid,
      baseName: getBaseName(this.dataset.title),
      batches: this.readBatches(),
      outputDirectory,
      scratchDirectory,
      addNotice: (notice) => this.notices.push(notice),
    };
  }

  getOutcome(): ExportOutcome {
    const notices = this.notices.slice(0, MAX_NOTICE_COUNT);
    const omittedCount = this.notices.length - notices.length;
    if (omittedCount > 0) {
      notices.push({ kind: "changed", message: `More changes like these are not listed: ${omittedCount}.` });
    }
    return { processedCount: this.processedCount, notices };
  }

  private async *readBatches(): AsyncGenerator<DatasetResponse[]> {
    for await (const batch of streamResponses(this.database, this.dataset, this.filter)) {
      yield batch;
      this.processedCount += batch.length;
      this.onProgress(this.processedCount);
    }
  }
}
