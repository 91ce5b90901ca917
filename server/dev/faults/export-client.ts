import assert from "node:assert/strict";
import type { ApiClient } from "../../bench/api-client.ts";
import { exportSchema, type Export } from "../../src/modules/exports/schemas.ts";
import { waitUntil } from "./commands.ts";
import type { SeededData } from "./seed.ts";

/** Requests exports as the website does. */
export class ExportClient {
  constructor(
    private readonly admin: ApiClient,
    private readonly seededData: SeededData,
  ) {}

  async createExport(): Promise<string> {
    const path = `/surveys/${this.seededData.exportSurveyId}/exports`;
    return exportSchema.parse(await this.admin.postJson(path, { format: "csv" })).id;
  }

  async getExport(id: string): Promise<Export> {
    return exportSchema.parse(await this.admin.getJson(`/exports/${id}`));
  }

  /** Returns "completed", or the failure of an export that the fault has ended. Its retry must then complete. */
  async verifyExport(id: string): Promise<string> {
    const { failure } = await this.waitForEnd(id);
    if (failure === null) {
      await this.verifyFile(id);
      return "completed";
    }
    assert.match(failure, /^(interrupted|disk_full)$/);
    await this.verifyFile(exportSchema.parse(await this.admin.postJson(`/exports/${id}/retry`, {})).id);
    return failure;
  }

  /** Waits for the export, and checks that its file has every response once. */
  async verifyFile(id: string): Promise<void> {
    assert.equal((await this.waitForEnd(id)).failure, null);
    const content = await this.admin.getFile(`/exports/${id}/file`);
    const csvRows = content.toString().trimEnd().split("\n").slice(1);
    assert.equal(csvRows.length, this.seededData.exportRowCount);
    assert.equal(new Set(csvRows).size, csvRows.length);
  }

  private async waitForEnd(id: string): Promise<Export> {
    await waitUntil(`export ${id} ends`, async () =>
      ["completed", "failed"].includes((await this.getExport(id)).status),
    );
    return this.getExport(id);
  }
}
