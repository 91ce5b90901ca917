import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import { parse } from "csv-parse/sync";
import type { Agent, Test } from "supertest";
import yauzl, { type Entry, type ZipFile } from "yauzl";
import type { DataExportRequest, Export } from "../../src/modules/exports/schemas.ts";

type ExportOptions = Partial<DataExportRequest>;

export interface ExportResult extends Export {
  content: Buffer;
}

/** A CSV export unless overridden. */
export function sendExport(client: Agent, surveyId: string, options: ExportOptions = {}): Test {
  return client.post(`/surveys/${surveyId}/exports`).send({ format: "csv", ...options });
}

/** Returns the id of a pending export. */
export async function createExport(admin: Agent, surveyId: string, options?: ExportOptions): Promise<string> {
  const { body } = await sendExport(admin, surveyId, options).expect(202);
  return body.id;
}

export async function getExport(admin: Agent, exportId: string): Promise<Export> {
  const { body } = await admin.get(`/exports/${exportId}`).expect(200);
  return body;
}

export function downloadExport(client: Agent, exportId: string): Test {
  return client.get(`/exports/${exportId}/file`).responseType("blob");
}

/** Runs a pending export of any kind and downloads its file. Throws unless it completes. */
export async function finishExport(
  admin: Agent,
  runJobs: () => Promise<void>,
  exportId: string,
): Promise<ExportResult> {
  await runJobs();
  const job = await getExport(admin, exportId);
  if (job.status !== "completed") throw new Error(`export is ${job.status}, with failure ${job.failure}`);
  const { body: content } = await downloadExport(admin, exportId).expect(200);
  return { ...job, content };
}

export async function runExport(
  admin: Agent,
  runJobs: () => Promise<void>,
  surveyId: string,
  options?: ExportOptions,
): Promise<ExportResult> {
  return finishExport(admin, runJobs, await createExport(admin, surveyId, options));
}

/** An archive's files by path. */
export async function readZip(content: Buffer): Promise<Record<string, Buffer>> {
  const archive = await promisify<Buffer, ZipFile>(yauzl.fromBuffer)(content);
  const entries: Entry[] = [];
  await new Promise((resolve, reject) => {
    archive
      .on("entry", (entry) => entries.push(entry))
      .on("end", resolve)
      .on("error", reject);
  });
  const openEntry = promisify(archive.openReadStream.bind(archive));
  const filesByPath: Record<string, Buffer> = {};
  for (const entry of entries) filesByPath[entry.fileName] = await buffer(await openEntry(entry));
  return filesByPath;
}

/** Each record by its header's names. */
export function readCsv(content: Buffer | string): Record<string, string>[] {
  return parse(content, { bom: true, columns: true });
}
