import { fileTypeFromBuffer } from "file-type";
import type { ProblemError } from "../../../http/problem.ts";
import { createInvalidFileError } from "../../../imports/errors.ts";
import { assertZipIntact } from "../../../imports/zip-check.ts";

/** Parsed XML takes about 20 times its size in memory. */
const MAX_XML_MEGABYTES = 30;
const CONTENT_TYPES_PATH = "[Content_Types].xml";
/** Word stores a password-protected document in this stream of a compound file, the container of .doc. */
const ENCRYPTED_STREAM_NAME = Buffer.from("EncryptedPackage", "utf16le");

export function createFileTypeError(extension: string): ProblemError {
  return createInvalidFileError(`file type is ${extension}, expected docx`, {
    reason: "not_docx",
    extension,
  });
}

async function assertFileType(content: Buffer): Promise<void> {
  const fileType = await fileTypeFromBuffer(content);
  const extension = fileType?.ext ?? "unknown";
  // A truncated document, or one that lists its content types late, is detected as a plain ZIP archive.
  if (extension === "docx" || extension === "zip") return;
  if (extension === "cfb" && content.includes(ENCRYPTED_STREAM_NAME)) {
    throw createInvalidFileError("file is encrypted", { reason: "file_encrypted" });
  }
  throw createFileTypeError(extension === "cfb" ? "doc" : extension);
}

/** Throws `invalid_file` unless `content` is an intact, unencrypted Office package that is safe to unpack. */
export async function assertReadablePackage(content: Buffer): Promise<void> {
  await assertFileType(content);
  const entryNames = await assertZipIntact(content, "file", MAX_XML_MEGABYTES);
  if (!entryNames.includes(CONTENT_TYPES_PATH)) throw createFileTypeError("zip");
}
