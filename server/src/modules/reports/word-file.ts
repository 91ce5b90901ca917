import { createBufferDownload, type DownloadableFile } from "../../http/file-response.ts";
import { WORD_MIME } from "../exports/media-types.ts";

export const WORD_EXTENSION = ".docx";

export function createWordDownload(content: Buffer, fileName: string): DownloadableFile {
  return createBufferDownload(content, fileName, WORD_MIME);
}
