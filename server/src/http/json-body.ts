import { promisify } from "node:util";
import express, { type Request, type RequestHandler, type Response } from "express";
import { ProblemError } from "./problem.ts";

const MAX_JSON_DEPTH = 64;
const MAX_ARRAY_LENGTH = 250_000;
const MAX_OBJECT_KEY_COUNT = 10_000;

/** Iterates an array lazily: Object.entries takes seconds on a very long one. */
export function iterateJsonEntries(value: object): Iterable<[string | number, unknown]> {
  return Array.isArray(value) ? value.entries() : Object.entries(value);
}

/** PostgreSQL's text and jsonb types cannot hold U+0000 or a lone surrogate. */
function isStorableString(text: string): boolean {
  return text.isWellFormed() && !text.includes("\u0000");
}

function assertEntryCount(container: object, path: string): void {
  const [entryCount, maxEntryCount] = Array.isArray(container)
    ? [container.length, MAX_ARRAY_LENGTH]
    : [Object.keys(container).length, MAX_OBJECT_KEY_COUNT];
  if (entryCount > maxEntryCount) {
    throw new ProblemError(
      "invalid_request",
      `${path}: ${entryCount} entries exceed the limit of ${maxEntryCount}`,
    );
  }
}

function assertStorableJson(value: unknown, path: string, depth: number): void {
  if (typeof value === "string" && !isStorableString(value)) {
    throw new ProblemError("invalid_request", `${path}: contains U+0000 or a lone surrogate`);
  }
  if (typeof value !== "object" || value === null) return;
  if (depth > MAX_JSON_DEPTH) {
    throw new ProblemError("invalid_request", `body: nesting exceeds MAX_JSON_DEPTH ${MAX_JSON_DEPTH}`);
  }
  assertEntryCount(value, path);
  for (const [key, child] of iterateJsonEntries(value)) {
    if (typeof key === "string" && !isStorableString(key)) {
      throw new ProblemError("invalid_request", `${path}: a key contains U+0000 or a lone surrogate`);
    }
    assertStorableJson(child, `${path}.${key}`, depth + 1);
  }
}

function mapParserError(error: unknown, maxBodyBytes: number): unknown {
  if (!(error instanceof Error && "status" in error)) return error;
  switch (error.status) {
    case 400:
      return new ProblemError("malformed_request", `body is not valid JSON: ${error.message}`);
    case 413:
      return new ProblemError("payload_too_large", `body exceeds the limit of ${maxBodyBytes} bytes`);
    case 415:
      return new ProblemError("unsupported_media_type", error.message);
    default:
      return error;
  }
}

/** Returns JSON that PostgreSQL can store and that recursive code can traverse. */
export async function readJsonBody(
  request: Request,
  response: Response,
  maxBodyBytes: number,
): Promise<unknown> {
  if (!request.is("application/json")) {
    throw new ProblemError("unsupported_media_type", "expected a body with Content-Type application/json");
  }
  const parseJson: RequestHandler = express.json({ limit: maxBodyBytes });
  try {
    await promisify(parseJson)(request, response);
  } catch (error) {
    throw mapParserError(error, maxBodyBytes);
  }
  assertStorableJson(request.body, "body", 1);
  return request.body;
}
