import { finished, PassThrough, type Readable } from "node:stream";
import busboy, { type Busboy } from "busboy";
import type { Request } from "express";
import type { NamedFile } from "../imports/named-file.ts";
import { describeError } from "../logger.ts";
import { ProblemError } from "./problem.ts";
import type { Refusal } from "./refusal.ts";

export const FILE_PART_NAME = "file";
/** The allowance for boundaries, part headers and text parts. */
const MAX_OVERHEAD_BYTES = 64 * 1024;
const MAX_FIELD_COUNT = 16;
const MAX_FIELD_BYTES = 1024;

interface MultipartLimits {
  maxFileCount: number;
  maxFileBytes: number;
  maxTotalBytes: number;
}

interface MultipartBody {
  /** The file part. Ends when the whole body is parsed, and throws a ProblemError if the body is invalid. */
  content: AsyncIterable<Buffer>;
  /** The text parts. They can follow the file part, so this is complete only when `content` has ended. */
  fields: Map<string, string>;
}

interface ParserListeners {
  /** Must consume `part`. `fileName` has no directory. */
  onFile: (part: Readable, fileName: string) => void;
  onFinish: () => void;
  onError: (error: ProblemError) => void;
}

function createTooLargeError(subject: string, maxBytes: number): ProblemError {
  return new ProblemError("payload_too_large", `${subject} exceeds the limit of ${maxBytes} bytes`);
}

function createMalformedBodyError(cause: unknown): ProblemError {
  return new ProblemError("malformed_request", `invalid multipart body: ${describeError(cause).message}`);
}

function createFilePartError({ maxFileCount }: MultipartLimits, refusal?: Refusal): ProblemError {
  const expectedParts = maxFileCount === 1 ? "one file part" : `1 to ${maxFileCount} file parts`;
  return new ProblemError("invalid_request", `body: expected ${expectedParts}, named "${FILE_PART_NAME}"`, {
    refusal,
  });
}

/** Checks the request's headers, and reads nothing. */
function createParser(request: Request, limits: MultipartLimits): Busboy {
  if (!request.is("multipart/form-data")) {
    throw new ProblemError("unsupported_media_type", "expected a body with Content-Type multipart/form-data");
  }
  if (Number(request.get("Content-Length")) > limits.maxTotalBytes + MAX_OVERHEAD_BYTES) {
    throw createTooLargeError("upload", limits.maxTotalBytes);
  }
  try {
    return busboy({
      headers: request.headers,
      // Browsers send a file's name as UTF-8 without saying so.
      defParamCharset: "utf8",
      limits: {
        files: limits.maxFileCount,
        // Busboy reports a file that reaches fileSize, not only one that exceeds it.
        fileSize: limits.maxFileBytes + 1,
        fields: MAX_FIELD_COUNT,
        fieldSize: MAX_FIELD_BYTES,
      },
    });
  } catch (error) {
    throw createMalformedBodyError(error);
  }
}

function addParserListeners(
  parser: Busboy,
  limits: MultipartLimits,
  { onFile, onFinish, onError }: ParserListeners,
): void {
  let hasFilePart = false;
  // A part of type application/octet-stream is a file even without a filename.
  parser.on("file", (partName, part, { filename = "" }: { filename?: string }) => {
    hasFilePart = true;
    part.on("error", (error) => onError(createMalformedBodyError(error)));
    part.on("limit", () => onError(createTooLargeError(`file "${filename}"`, limits.maxFileBytes)));
    if (partName === FILE_PART_NAME) onFile(part, filename);
    else onError(createFilePartError(limits));
  });
  parser.on("filesLimit", () =>
    onError(createFilePartError(limits, { reason: "count_limit", maxCount: limits.maxFileCount })),
  );
  parser.on("error", (error) => onError(createMalformedBodyError(error)));
  parser.on("finish", () => (hasFilePart ? onFinish() : onError(createFilePartError(limits))));
}

/** Pipes the request into the parser, and returns the function that disconnects them. */
function startParsing(
  request: Request,
  parser: Busboy,
  limits: MultipartLimits,
  listeners: ParserListeners,
): () => void {
  let bodyBytes = 0;
  function countBodyBytes(chunk: Buffer): void {
    bodyBytes += chunk.length;
    if (bodyBytes > limits.maxTotalBytes + MAX_OVERHEAD_BYTES) {
      listeners.onError(createTooLargeError("upload", limits.maxTotalBytes));
    }
  }
  addParserListeners(parser, limits, listeners);
  finished(request, (error) => {
    if (error) listeners.onError(createMalformedBodyError(error));
  });
  // Not pipeline(): on a failure it would destroy the socket that the refusal is sent on.
  request.on("data", countBodyBytes).pipe(parser);
  return () => request.off("data", countBodyBytes).unpipe(parser);
}

async function* readFilePart(
  request: Request,
  parser: Busboy,
  limits: MultipartLimits,
): AsyncIterable<Buffer> {
  const fileStream = new PassThrough();
  const stopParsing = startParsing(request, parser, limits, {
    onFile: (part) => part.pipe(fileStream, { end: false }),
    onFinish: () => fileStream.end(),
    onError: (error) => fileStream.destroy(error),
  });
  try {
    yield* fileStream;
  } finally {
    stopParsing();
  }
}

/** Checks the headers of a body that has one file part. Nothing is read until `content` is iterated. */
export function openMultipartBody(request: Request, maxFileBytes: number): MultipartBody {
  const limits = { maxFileCount: 1, maxFileBytes, maxTotalBytes: maxFileBytes };
  const fields = new Map<string, string>();
  const parser = createParser(request, limits).on("field", (name, value) => fields.set(name, value));
  return { content: readFilePart(request, parser, limits), fields };
}

/** Reads every file part into memory, in the order sent. */
export async function readMultipartFiles(request: Request, limits: MultipartLimits): Promise<NamedFile[]> {
  const parser = createParser(request, limits);
  const parts: { name: string; chunks: Buffer[] }[] = [];
  await new Promise<void>((resolve, reject) => {
    const stopParsing = startParsing(request, parser, limits, {
      onFile(part, name) {
        const chunks: Buffer[] = [];
        parts.push({ name, chunks });
        part.on("data", (chunk: Buffer) => chunks.push(chunk));
      },
      onFinish: resolve,
      onError(error) {
        stopParsing();
        reject(error);
      },
    });
  });
  return parts.map(({ name, chunks }) => ({ name, content: Buffer.concat(chunks) }));
}
