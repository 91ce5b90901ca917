import { finished } from "node:stream/promises";
import { fileTypeFromBuffer } from "file-type";
import { fromBufferPromise } from "yauzl";
import { BYTES_PER_MEGABYTE } from "../../../http/json-body.ts";
import { ProblemError } from "../../../http/problem.ts";
import { createInvalidFileError } from "../../../imports/text-file.ts";

const MAX_UNPACKED_MEGABYTES = 250;
/** Parsed XML takes about 20 times its size in memory. */
const MAX_XML_MEGABYTES = 30;
const MAX_ENTRY_COUNT = 5_000;
const CONTENT_TYPES_PATH = "[Content_Types].xml";
const XML_ENTRY_PATTERN = /\.(?:xml|rels)$/i;
/** Word stores a password-protected document in this stream of a compound file, the container of .doc. */
const ENCRYPTED_STREAM_NAME = Buffer.from("EncryptedPackage", "utf16le");

export function createDamagedFileError(cause: unknown): ProblemError {
  return new ProblemError("invalid_file", "file is damaged or truncated", { cause });
}

export function createFileTypeError(extension: string): ProblemError {
  return createInvalidFileError(`file type is ${extension}, expected docx`);
}

async function assertFileType(content: Buffer): Promise<void> {
  const fileType = await fileTypeFromBuffer(content);
  const extension = fileType?.ext ?? "unknown";
  // A truncated document, or one that lists its content types late, is detected as a plain ZIP archive.
  if (extension === "docx" || extension === "zip") return;
  if (extension === "cfb" && content.includes(ENCRYPTED_STREAM_NAME)) {
    throw createInvalidFileError("file is encrypted");
  }
  throw createFileTypeError(extension === "cfb" ? "doc" : extension);
}

/** yauzl fails an entry that inflates past its declared size, so the declared sizes can be trusted. */
async function assertValidEntries(content: Buffer): Promise<void> {
  const archive = await fromBufferPromise(content);
  if (archive.entryCount > MAX_ENTRY_COUNT) {
    throw createInvalidFileError(`file exceeds ${MAX_ENTRY_COUNT} entries`);
  }
  let unpackedBytes = 0;
  let xmlBytes = 0;
  let hasContentTypes = false;
  for await (const entry of archive.eachEntry()) {
    if (entry.isEncrypted()) throw createInvalidFileError("file is encrypted");
    hasContentTypes ||= entry.fileName === CONTENT_TYPES_PATH;
    unpackedBytes += entry.uncompressedSize;
    if (XML_ENTRY_PATTERN.test(entry.fileName)) xmlBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE) {
      throw createInvalidFileError(`file exceeds ${MAX_UNPACKED_MEGABYTES} MB unpacked`);
    }
    if (xmlBytes > MAX_XML_MEGABYTES * BYTES_PER_MEGABYTE) {
      throw createInvalidFileError(`file exceeds ${MAX_XML_MEGABYTES} MB of XML`);
    }
    const stream = await archive.openReadStreamPromise(entry);
    await finished(stream.resume());
  }
  if (!hasContentTypes) throw createFileTypeError("zip");
}

/** Throws `invalid_file` unless `content` is an intact, unencrypted ZIP archive that is safe to unpack. */
export async function assertReadablePackage(content: Buffer): Promise<void> {
  try {
    await assertFileType(content);
    await assertValidEntries(content);
  } catch (error) {
    throw error instanceof ProblemError ? error : createDamagedFileError(error);
  }
}
