import { hash } from "node:crypto";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { Request, Response } from "express";
import type { ByteRange } from "../storage/file-storage.ts";
import { ProblemError } from "./problem.ts";

export interface DownloadableFile {
  /** If given, a browser saves the file under this name instead of showing it. */
  fileName?: string;
  mime: string;
  sizeBytes: number;
  sha256: string;
  openContent(range?: ByteRange): Promise<Readable>;
}

export function createBufferDownload(content: Buffer, fileName: string, mime: string): DownloadableFile {
  return {
    fileName,
    mime,
    sizeBytes: content.length,
    sha256: hash("sha256", content),
    openContent: (range) =>
      Promise.resolve(Readable.from(range ? content.subarray(range.start, range.end + 1) : content)),
  };
}

/** Returns undefined for the whole file, which also answers a malformed Range or one with several parts. */
function parseRange(
  request: Request,
  sizeBytes: number,
  etag: string,
): ByteRange | "unsatisfiable" | undefined {
  const ifRange = request.get("If-Range") ?? etag;
  const rangeHeader = request.get("Range");
  if (ifRange !== etag || !rangeHeader?.startsWith("bytes=")) return undefined;
  // A suffix longer than the file selects all of it (RFC 9110), but Express reports it as unsatisfiable.
  const suffixBytes = Number(/^bytes=-(\d+)$/.exec(rangeHeader)?.[1] ?? 0);
  if (suffixBytes > sizeBytes) return undefined;
  const ranges = request.range(sizeBytes, { combine: true });
  if (ranges === -1) return "unsatisfiable";
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

export async function streamContent(content: Readable, response: Response): Promise<void> {
  try {
    await pipeline(content, response);
  } catch (error) {
    // An audio player closes its connection on every seek; the request log records it.
    const isClosedByClient =
      error instanceof Error && "code" in error && error.code === "ERR_STREAM_PREMATURE_CLOSE";
    if (!isClosedByClient) throw error;
  }
}

/** Sends a stored file, honouring If-None-Match, Range and If-Range. */
export async function sendFile(request: Request, response: Response, file: DownloadableFile): Promise<void> {
  const etag = `"${file.sha256}"`;
  // With no-cache a client revalidates its copy, so access is checked on every use.
  response.set({ ETag: etag, "Cache-Control": "private, no-cache" });
  if (request.fresh) {
    response.status(304).end();
    return;
  }

  const range = parseRange(request, file.sizeBytes, etag);
  if (range === "unsatisfiable") {
    response.set("Content-Range", `bytes */${file.sizeBytes}`);
    throw new ProblemError("range_not_satisfiable", `Range is outside the file's ${file.sizeBytes} bytes`);
  }

  const content = await file.openContent(range);
  if (range) response.status(206).set("Content-Range", `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
  if (file.fileName !== undefined) response.attachment(file.fileName);
  response.set({
    "Accept-Ranges": "bytes",
    "Content-Type": file.mime,
    "Content-Length": String(range ? range.end - range.start + 1 : file.sizeBytes),
  });
  await streamContent(content, response);
}
