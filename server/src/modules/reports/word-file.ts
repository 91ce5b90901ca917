import { hash } from "node:crypto";
import { Readable } from "node:stream";
import type { DownloadableFile } from "../../http/file-response.ts";

export const WORD_EXTENSION = ".docx";
const WORD_MIME = "application/vnd.openxmlformats-officedocument.wordprocessingml.document";

export function createWordDownload(content: Buffer, fileName: string): DownloadableFile {
  return {
    fileName,
    mime: WORD_MIME,
    sizeBytes: content.length,
    sha256: hash("sha256", content),
    openContent: (range) =>
      Promise.resolve(Readable.from(range ? content.subarray(range.start, range.end + 1) : content)),
  };
}
