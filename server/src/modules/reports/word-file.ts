import { createBufferDownload, type DownloadableFile } from "../../http/file-response.ts";

export const WORD_EXTENSION = ".docx";
const WORD_MIME = "application/vnd.openxmlformats-officedocument.wordprocessingml.document";

export function createWordDownload(content: Buffer, fileName: string): DownloadableFile {
  return createBufferDownload(content, fileName, WORD_MIME);
}
