import { createReadStream } from "node:fs";
import { appendFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { inArray } from "drizzle-orm";
import { z } from "zod";
import type { Database } from "../../db/database.ts";
import { attachmentFiles } from "../../db/schema/attachments.ts";
import type { DatasetResponse } from "../datasets/queries.ts";
import { getAttachmentPath } from "../datasets/rows.ts";
import { formatCsvHeader, formatCsvRows } from "./csv-text.ts";
import type { ExportContext } from "./export-writer.ts";

const MISSING_FILE_LIST_NAME = "missing-attachments.csv";

const listedAttachmentSchema = z.object({ path: z.string(), storageKey: z.string(), sizeBytes: z.int() });

type ListedAttachment = z.output<typeof listedAttachmentSchema>;

/** Lists the exported responses' files on disk, one JSON line each, for the server to pack from its storage. */
export class AttachmentListWriter {
  private missingFileCount = 0;

  constructor(
    private readonly database: Database,
    private readonly context: ExportContext,
    private readonly listPath: string,
  ) {}

  /** Yields the context's batches unchanged, so the list names exactly the files that the cells do. */
  async *recordBatches(): AsyncGenerator<DatasetResponse[]> {
    await writeFile(this.listPath, "");
    for await (const batch of this.context.batches) {
      await this.recordFiles(batch.filter(({ attachments }) => attachments.length > 0));
      yield batch;
    }
    if (this.missingFileCount === 0) return;
    this.context.addNotice({
      kind: "changed",
      message: `Attachments that have not arrived from their device are left out. ${MISSING_FILE_LIST_NAME} lists all ${this.missingFileCount}.`,
    });
  }

  private async recordFiles(responses: DatasetResponse[]): Promise<void> {
    if (responses.length === 0) return;
    const responseIds = responses.map(({ id }) => id);
    const files = await this.database
      .select()
      .from(attachmentFiles)
      .where(inArray(attachmentFiles.responseId, responseIds));
    const filesByIds = new Map(files.map((file) => [`${file.responseId}/${file.attachmentId}`, file]));
    const lines: string[] = [];
    const missingRows: string[][] = [];
    for (const { id: responseId, attachments } of responses) {
      for (const declaration of attachments) {
        const path = getAttachmentPath(responseId, declaration);
        const file = filesByIds.get(`${responseId}/${declaration.id}`);
        if (file)
          lines.push(`${JSON.stringify({ path, storageKey: file.storageKey, sizeBytes: file.sizeBytes })}\n`);
        else missingRows.push([responseId, declaration.questionName, path]);
      }
    }
    await appendFile(this.listPath, lines.join(""));
    if (missingRows.length > 0) await this.recordMissingFiles(missingRows);
  }

  private async recordMissingFiles(rows: string[][]): Promise<void> {
    const header = this.missingFileCount === 0 ? formatCsvHeader(["response_id", "question", "path"]) : "";
    await appendFile(
      join(this.context.outputDirectory, MISSING_FILE_LIST_NAME),
      header + formatCsvRows(rows),
    );
    this.missingFileCount += rows.length;
  }
}

export async function* readAttachmentList(listPath: string): AsyncGenerator<ListedAttachment> {
  const input = createReadStream(listPath);
  try {
    for await (const line of createInterface({ input })) yield listedAttachmentSchema.parse(JSON.parse(line));
  } finally {
    input.destroy();
  }
}
