import { createReadStream } from "node:fs";
import { open, readdir, stat } from "node:fs/promises";
import { extname, join, sep } from "node:path";
import { pipeline } from "node:stream";
import { constants, crc32, createDeflateRaw } from "node:zlib";
import {
  encodeCentralHeader,
  encodeDataDescriptor,
  encodeEndRecords,
  encodeLocalHeader,
  type EntryTotals,
} from "./zip-records.ts";

const CHUNK_BYTES = 256 * 1024;
// Below 4 GiB by more than deflate can add to incompressible content.
const MIN_ZIP64_ENTRY_BYTES = 4_000_000_000;
const COMPRESSED_EXTENSIONS = [".docx", ".xlsx"];

export interface ZipEntry {
  /** Segments are separated by "/". */
  path: string;
  sizeBytes: number;
  isCompressible: boolean;
  openContent(): Promise<AsyncIterable<Buffer>>;
}

/** Every file under `directory`, sorted by path. */
export async function listDirectoryEntries(directory: string): Promise<ZipEntry[]> {
  const entries: ZipEntry[] = [];
  for (const relativePath of (await readdir(directory, { recursive: true })).toSorted()) {
    const filePath = join(directory, relativePath);
    const stats = await stat(filePath);
    if (!stats.isFile()) continue;
    entries.push({
      path: relativePath.replaceAll(sep, "/"),
      sizeBytes: stats.size,
      isCompressible: !COMPRESSED_EXTENSIONS.includes(extname(relativePath)),
      openContent: async () => (await open(filePath)).createReadStream({ highWaterMark: CHUNK_BYTES }),
    });
  }
  return entries;
}

/** Yields the entry's deflated content, and adds it up in `totals`. */
async function* deflateEntry(entry: ZipEntry, totals: EntryTotals): AsyncGenerator<Buffer> {
  async function* readContent(): AsyncGenerator<Buffer> {
    for await (const chunk of await entry.openContent()) {
      totals.crc = crc32(chunk, totals.crc);
      totals.uncompressedBytes += chunk.length;
      yield chunk;
    }
  }

  const level = entry.isCompressible ? constants.Z_BEST_SPEED : constants.Z_NO_COMPRESSION;
  const chunkSize = Math.min(CHUNK_BYTES, entry.sizeBytes + constants.Z_MIN_CHUNK);
  // An error destroys the last stream, so the loop throws it and the callback has nothing to do.
  const deflated: AsyncIterable<Buffer> = pipeline(
    readContent(),
    createDeflateRaw({ level, chunkSize }),
    () => undefined,
  );
  for await (const chunk of deflated) {
    totals.compressedBytes += chunk.length;
    yield chunk;
  }
}

/**
 * Yields a ZIP archive, with ZIP64 where a size or count needs it. One entry is open at a time and the central
 * directory waits in the file `spoolPath`, so memory is constant. yazl and zip-stream keep every entry in memory.
 */
export async function* generateZip(
  entries: Iterable<ZipEntry> | AsyncIterable<ZipEntry>,
  spoolPath: string,
): AsyncGenerator<Buffer> {
  const modifiedAt = new Date();
  const spool = await open(spoolPath, "w+");
  let entryCount = 0;
  let offset = 0;
  try {
    for await (const entry of entries) {
      const hasZip64Sizes = entry.sizeBytes >= MIN_ZIP64_ENTRY_BYTES;
      const header = { name: Buffer.from(entry.path), modifiedAt, offset, hasZip64Sizes };
      const totals = { crc: 0, compressedBytes: 0, uncompressedBytes: 0 };
      const localHeader = encodeLocalHeader(header);
      yield localHeader;
      yield* deflateEntry(entry, totals);
      const dataDescriptor = encodeDataDescriptor(header, totals);
      yield dataDescriptor;
      await spool.appendFile(encodeCentralHeader(header, totals));
      offset += localHeader.length + totals.compressedBytes + dataDescriptor.length;
      entryCount++;
    }
  } finally {
    await spool.close();
  }
  yield* createReadStream(spoolPath);
  yield encodeEndRecords(entryCount, offset, (await stat(spoolPath)).size);
}
