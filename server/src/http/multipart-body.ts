import { finished, PassThrough } from "node:stream";
import busboy, { type Busboy } from "busboy";
import type { Request } from "express";
import { describeError } from "../logger.ts";
import { ProblemError } from "./problem.ts";

export const FILE_PART_NAME = "file";
/** The allowance for boundaries, part headers and text parts. */
const MAX_OVERHEAD_BYTES = 64 * 1024;
const MAX_FIELD_COUNT = 16;
const MAX_FIELD_BYTES = 1024;

interface MultipartBody {
  /** The file part. Ends when the whole body is parsed, and throws a ProblemError if the body is invalid. */
  content: AsyncIterable<Buffer>;
  /** The text parts. They can follow the file part, so this is complete only when `content` has ended. */
  fields: Map<string, string>;
}

function createTooLargeError(maxFileBytes: number): ProblemError {
  return new ProblemError("payload_too_large", `upload exceeds the limit of ${maxFileBytes} bytes`);
}

function createMalformedBodyError(cause: unknown): ProblemError {
  return new ProblemError("malformed_request", `invalid multipart body: ${describeError(cause).message}`);
}

function createFilePartError(): ProblemError {
  return new ProblemError("invalid_request", `body: expected one file part, named "${FILE_PART_NAME}"`);
}

function createParser(request: Request, maxFileBytes: number): Busboy {
  // Busboy reports a file that reaches fileSize, not only one that exceeds it.
  const limits = {
    files: 1,
    fileSize: maxFileBytes + 1,
    fields: MAX_FIELD_COUNT,
    fieldSize: MAX_FIELD_BYTES,
  };
  try {
    return busboy({ headers: request.headers, limits });
  } catch (error) {
    throw createMalformedBodyError(error);
  }
}

/** Turns the parser's events into one stream, which carries the file part and every failure. */
function createFileStream(parser: Busboy, maxFileBytes: number): PassThrough {
  const fileStream = new PassThrough();
  let hasFilePart = false;
  parser.on("file", (partName, part) => {
    hasFilePart = partName === FILE_PART_NAME;
    part.on("error", (error) => fileStream.destroy(createMalformedBodyError(error)));
    part.on("limit", () => fileStream.destroy(createTooLargeError(maxFileBytes)));
    part.pipe(fileStream, { end: false });
  });
  parser.on("filesLimit", () => fileStream.destroy(createFilePartError()));
  parser.on("error", (error) => fileStream.destroy(createMalformedBodyError(error)));
  parser.on("finish", () => (hasFilePart ? fileStream.end() : fileStream.destroy(createFilePartError())));
  return fileStream;
}

async function* readFilePart(request: Request, parser: Busboy, maxFileBytes: number): AsyncIterable<Buffer> {
  const fileStream = createFileStream(parser, maxFileBytes);
  let bodyBytes = 0;
  function countBodyBytes(chunk: Buffer): void {
    bodyBytes += chunk.length;
    if (bodyBytes > maxFileBytes + MAX_OVERHEAD_BYTES) fileStream.destroy(createTooLargeError(maxFileBytes));
  }
  finished(request, (error) => {
    if (error) fileStream.destroy(createMalformedBodyError(error));
  });
  try {
    // Not pipeline(): on a failure it would destroy the socket that the refusal is sent on.
    request.on("data", countBodyBytes).pipe(parser);
    yield* fileStream;
  } finally {
    request.off("data", countBodyBytes).unpipe(parser);
  }
}

/** Checks the headers of a body that has one file part. Nothing is read until `content` is iterated. */
export function openMultipartBody(request: Request, maxFileBytes: number): MultipartBody {
  if (!request.is("multipart/form-data")) {
    throw new ProblemError("unsupported_media_type", "expected a body with Content-Type multipart/form-data");
  }
  if (Number(request.get("Content-Length")) > maxFileBytes + MAX_OVERHEAD_BYTES) {
    throw createTooLargeError(maxFileBytes);
  }
  const fields = new Map<string, string>();
  const parser = createParser(request, maxFileBytes).on("field", (name, value) => fields.set(name, value));
  return { content: readFilePart(request, parser, maxFileBytes), fields };
}
