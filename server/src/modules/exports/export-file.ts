import { createHash } from "node:crypto";
import { extname, join } from "node:path";
import type { FileStorage } from "../../storage/file-storage.ts";
import { readAttachmentList } from "./attachment-list.ts";
import { getDownloadName } from "./file-names.ts";
import { getFileMime } from "./media-types.ts";
import type { ExportJob } from "./queries.ts";
import type { ExportRequest } from "./schemas.ts";
import type { WorkDirectory } from "./work-directory.ts";
import { generateZip, listDirectoryEntries, type ZipEntry } from "./zip/zip-archive.ts";

// GDAL and QGIS open an archive with one of these extensions without unpacking it.
const ZIP_EXTENSIONS_BY_FORMAT: Partial<Record<ExportRequest["format"], string>> = {
  shapefile: ".shp.zip",
  filegdb: ".gdb.zip",
};

export interface StoredExportFile {
  fileName: string;
  mime: string;
  sizeBytes: number;
  sha256: string;
}

export function getExportStorageKey(exportId: string): string {
  return `exports/${exportId}`;
}

async function* appendAttachments(
  entries: ZipEntry[],
  storage: FileStorage,
  listPath: string,
): AsyncGenerator<ZipEntry> {
  yield* entries;
  for await (const { path, storageKey, sizeBytes } of readAttachmentList(listPath)) {
    yield { path, sizeBytes, isCompressible: false, openContent: () => storage.openFile(storageKey) };
  }
}

/** Opens the file only when it is first read: a failed store reads nothing, and so would never close it. */
async function* readEntry(entry: ZipEntry): AsyncGenerator<Buffer> {
  yield* await entry.openContent();
}

async function packOutput(
  storage: FileStorage,
  request: ExportRequest,
  directory: WorkDirectory,
): Promise<{ extension: string; content: AsyncIterable<Buffer> }> {
  const includesAttachments = request.format !== "report" && request.includesAttachments;
  const files = await listDirectoryEntries(directory.outputDirectory);
  const [firstFile] = files;
  if (firstFile && files.length === 1 && !includesAttachments) {
    return { extension: extname(firstFile.path), content: readEntry(firstFile) };
  }
  const entries = includesAttachments
    ? appendAttachments(files, storage, directory.attachmentListPath)
    : files;
  return {
    extension: ZIP_EXTENSIONS_BY_FORMAT[request.format] ?? ".zip",
    content: generateZip(entries, join(directory.path, "central-directory")),
  };
}

/** Streams the output directory into storage: one file as it is, and anything more as a ZIP archive. */
export async function storeExportFile(
  storage: FileStorage,
  { id, request, createdAt }: ExportJob,
  title: string,
  directory: WorkDirectory,
  signal: AbortSignal,
): Promise<StoredExportFile> {
  const { extension, content } = await packOutput(storage, request, directory);
  const hash = createHash("sha256");
  let sizeBytes = 0;

  async function* measureContent(): AsyncGenerator<Buffer> {
    for await (const chunk of content) {
      signal.throwIfAborted();
      hash.update(chunk);
      sizeBytes += chunk.length;
      yield chunk;
    }
  }

  const stagedFile = await storage.stageFile(measureContent());
  try {
    await stagedFile.commit(getExportStorageKey(id), signal);
  } finally {
    await stagedFile.discard();
  }
  const fileName = getDownloadName(title, createdAt, extension);
  return { fileName, mime: getFileMime(fileName), sizeBytes, sha256: hash.digest("hex") };
}
