import { finished, type Readable, type Transform } from "node:stream";
import { setImmediate } from "node:timers/promises";
import { createBrotliDecompress, createGunzip, createInflate } from "node:zlib";
import type { Request } from "express";
import pLimit from "p-limit";
import { describeError } from "../logger.ts";
import { JsonStructureScanner } from "./json-structure.ts";
import { ProblemError } from "./problem.ts";

const CHARSET_PATTERN = /;\s*charset\s*=\s*"?([^\s";]+)/i;
/** Decoded UTF-8 is well formed, and JSON forbids a raw U+0000, so only an escape can produce either. */
const UNSTORABLE_ESCAPE_PATTERN = /\\u(?:0000|d[89a-f])/i;

const LARGE_BODY_BYTES = 256 * 1024;

const utf8Decoder = new TextDecoder();
/** Admits one large body to each iteration of the event loop, so that other requests are served between two. */
const largeBodyQueue = pLimit(1);

type JsonPath = (string | number)[];

/** Iterates an array lazily: Object.entries takes seconds on a very long one. */
export function iterateJsonEntries(value: object): Iterable<[string | number, unknown]> {
  return Array.isArray(value) ? value.entries() : Object.entries(value);
}

/** PostgreSQL's text and jsonb types cannot hold U+0000 or a lone surrogate. */
function isStorableString(text: string): boolean {
  return text.isWellFormed() && !text.includes("\u0000");
}

/** `path` is a stack that the traversal shares, so that a valid body allocates no path. */
function assertStorableJson(value: unknown, path: JsonPath): void {
  if (typeof value === "string" && !isStorableString(value)) {
    throw new ProblemError("invalid_request", `${path.join(".")}: contains U+0000 or a lone surrogate`);
  }
  if (typeof value !== "object" || value === null) return;
  for (const [key, child] of iterateJsonEntries(value)) {
    if (typeof key === "string" && !isStorableString(key)) {
      throw new ProblemError(
        "invalid_request",
        `${path.join(".")}: a key contains U+0000 or a lone surrogate`,
      );
    }
    path.push(key);
    assertStorableJson(child, path);
    path.pop();
  }
}

function createTooLargeError(maxBodyBytes: number): ProblemError {
  return new ProblemError("payload_too_large", `body exceeds the limit of ${maxBodyBytes} bytes`);
}

function createMalformedBodyError(cause: unknown): ProblemError {
  return new ProblemError("malformed_request", `body is not valid JSON: ${describeError(cause).message}`);
}

function assertJsonContentType(request: Request): void {
  if (!request.is("application/json")) {
    throw new ProblemError("unsupported_media_type", "expected a body with Content-Type application/json");
  }
  const charset = CHARSET_PATTERN.exec(request.get("Content-Type") ?? "")?.[1] ?? "utf-8";
  if (charset.toLowerCase() !== "utf-8") {
    throw new ProblemError("unsupported_media_type", `charset is ${charset}, expected utf-8`);
  }
}

function createDecompressor(request: Request): Transform | undefined {
  const encoding = request.get("Content-Encoding")?.toLowerCase() ?? "identity";
  switch (encoding) {
    case "identity":
      return undefined;
    case "gzip":
      return createGunzip();
    case "deflate":
      return createInflate();
    case "br":
      return createBrotliDecompress();
    default:
      throw new ProblemError(
        "unsupported_media_type",
        `Content-Encoding is ${encoding}, expected gzip, deflate or br`,
      );
  }
}

/**
 * Rejects at the first chunk that exceeds a limit. `express.json` would first read the rest of the request,
 * however long that is.
 */
function readBodyBytes(request: Request, maxBodyBytes: number): Promise<Buffer> {
  const decompressor = createDecompressor(request);
  // Not pipeline(): on a failure it would destroy the socket that the refusal is sent on.
  const content: Readable = decompressor ? request.pipe(decompressor) : request;
  const scanner = new JsonStructureScanner(maxBodyBytes);
  const chunks: Buffer[] = [];
  let bodyBytes = 0;

  return new Promise((resolve, reject) => {
    function stopReading(): void {
      content.off("data", addChunk);
      chunks.length = 0;
      if (decompressor) request.unpipe(decompressor.destroy()).resume();
    }
    function rejectBody(error: unknown): void {
      stopReading();
      reject(error instanceof ProblemError ? error : createMalformedBodyError(error));
    }
    function addChunk(chunk: Buffer): void {
      try {
        bodyBytes += chunk.length;
        if (bodyBytes > maxBodyBytes) throw createTooLargeError(maxBodyBytes);
        scanner.scanChunk(chunk);
        chunks.push(chunk);
      } catch (error) {
        rejectBody(error);
      }
    }
    content.on("data", addChunk).on("end", () => {
      resolve(Buffer.concat(chunks));
      stopReading();
    });
    decompressor?.on("error", rejectBody);
    finished(request, (error) => {
      if (error) rejectBody(error);
    });
  });
}

function parseJson(text: string): unknown {
  try {
    // Some clients send no body when every field is optional.
    return text === "" ? {} : JSON.parse(text);
  } catch (error) {
    throw createMalformedBodyError(error);
  }
}

/** Returns JSON that PostgreSQL can store and that recursive code can traverse. */
export async function readJsonBody(request: Request, maxBodyBytes: number): Promise<unknown> {
  assertJsonContentType(request);
  if (Number(request.get("Content-Length")) > maxBodyBytes) throw createTooLargeError(maxBodyBytes);
  const content = await readBodyBytes(request, maxBodyBytes);
  if (content.length > LARGE_BODY_BYTES) await largeBodyQueue(() => setImmediate());
  const text = utf8Decoder.decode(content);
  const body = parseJson(text);
  if (UNSTORABLE_ESCAPE_PATTERN.test(text)) assertStorableJson(body, ["body"]);
  return body;
}
