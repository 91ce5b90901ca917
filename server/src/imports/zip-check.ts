import { finished } from "node:stream/promises";
import { fromBufferPromise, type Entry, type ZipFile } from "yauzl";
import { ProblemError } from "../http/problem.ts";
import { BYTES_PER_MEGABYTE } from "../units.ts";
import { createDamagedFileError, createInvalidFileError } from "./errors.ts";

const MAX_UNPACKED_MEGABYTES = 250;
const MAX_ENTRY_COUNT = 5_000;
const XML_ENTRY_PATTERN = /\.(?:xml|rels)$/i;

function sumUnpackedMegabytes(entries: Entry[]): number {
  return entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) / BYTES_PER_MEGABYTE;
}

async function listEntries(archive: ZipFile, description: string): Promise<Entry[]> {
  if (archive.entryCount > MAX_ENTRY_COUNT) {
    throw createInvalidFileError(`${description} exceeds ${MAX_ENTRY_COUNT} entries`);
  }
  const entries: Entry[] = [];
  for await (const entry of archive.eachEntry()) entries.push(entry);
  return entries;
}

function assertWithinLimits(entries: Entry[], description: string, maxXmlMegabytes: number): void {
  if (entries.some((entry) => entry.isEncrypted())) {
    throw createInvalidFileError(`${description} is encrypted`, { reason: "file_encrypted" });
  }
  if (sumUnpackedMegabytes(entries) > MAX_UNPACKED_MEGABYTES) {
    throw createInvalidFileError(`${description} exceeds ${MAX_UNPACKED_MEGABYTES} MB unpacked`, {
      reason: "unpacked_size_limit",
      maxMegabytes: MAX_UNPACKED_MEGABYTES,
    });
  }
  if (
    sumUnpackedMegabytes(entries.filter(({ fileName }) => XML_ENTRY_PATTERN.test(fileName))) > maxXmlMegabytes
  ) {
    throw createInvalidFileError(`${description} exceeds ${maxXmlMegabytes} MB of XML`, {
      reason: "unpacked_size_limit",
      maxMegabytes: maxXmlMegabytes,
    });
  }
}

/**
 * Throws `invalid_file` unless `content` is a complete, unencrypted ZIP archive that is safe to unpack, and
 * returns its entries' names. `description` is the subject of the error's detail, such as "workbook".
 */
export async function assertZipIntact(
  content: Uint8Array,
  description: string,
  maxXmlMegabytes = MAX_UNPACKED_MEGABYTES,
): Promise<string[]> {
  try {
    const archive = await fromBufferPromise(Buffer.from(content.buffer, content.byteOffset, content.length));
    const entries = await listEntries(archive, description);
    assertWithinLimits(entries, description, maxXmlMegabytes);
    // yauzl fails an entry that inflates to another size than it declares, which verifies the sums above.
    for (const entry of entries) await finished((await archive.openReadStreamPromise(entry)).resume());
    return entries.map(({ fileName }) => fileName);
  } catch (error) {
    throw error instanceof ProblemError ? error : createDamagedFileError(description, error);
  }
}
