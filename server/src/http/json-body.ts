import { promisify } from "node:util";
import express, { type Request, type RequestHandler, type Response } from "express";
import { ProblemError } from "./problem.ts";

const MAX_JSON_DEPTH = 64;
const MAX_ARRAY_LENGTH = 250_000;
const MAX_OBJECT_KEY_COUNT = 10_000;

type JsonPath = (string | number)[];
type BodyParser = (request: Request, response: Response) => Promise<unknown>;

const parsersByLimit = new Map<number, BodyParser>();

/** Iterates an array lazily: Object.entries takes seconds on a very long one. */
export function iterateJsonEntries(value: object): Iterable<[string | number, unknown]> {
  return Array.isArray(value) ? value.entries() : Object.entries(value);
}

/** PostgreSQL's text and jsonb types cannot hold U+0000 or a lone surrogate. */
function isStorableString(text: string): boolean {
  return text.isWellFormed() && !text.includes("\u0000");
}

function createValueError(path: JsonPath, message: string): ProblemError {
  return new ProblemError("invalid_request", `${path.join(".")}: ${message}`);
}

function assertEntryCount(entryCount: number, maxEntryCount: number, path: JsonPath): void {
  if (entryCount > maxEntryCount) {
    throw createValueError(path, `${entryCount} entries exceed the limit of ${maxEntryCount}`);
  }
}

/** `path` is a stack that the traversal shares, so that a valid body allocates no path. */
function assertStorableJson(value: unknown, path: JsonPath): void {
  if (typeof value === "string" && !isStorableString(value)) {
    throw createValueError(path, "contains U+0000 or a lone surrogate");
  }
  if (typeof value !== "object" || value === null) return;
  if (path.length > MAX_JSON_DEPTH) {
    throw createValueError(["body"], `nesting exceeds MAX_JSON_DEPTH ${MAX_JSON_DEPTH}`);
  }
  if (Array.isArray(value)) assertEntryCount(value.length, MAX_ARRAY_LENGTH, path);
  else assertEntryCount(Object.keys(value).length, MAX_OBJECT_KEY_COUNT, path);
  for (const [key, child] of iterateJsonEntries(value)) {
    if (typeof key === "string" && !isStorableString(key)) {
      throw createValueError(path, "a key contains U+0000 or a lone surrogate");
    }
    path.push(key);
    assertStorableJson(child, path);
    path.pop();
  }
}

function getParser(maxBodyBytes: number): BodyParser {
  let parser = parsersByLimit.get(maxBodyBytes);
  if (!parser) {
    const middleware: RequestHandler = express.json({ limit: maxBodyBytes });
    parser = promisify(middleware);
    parsersByLimit.set(maxBodyBytes, parser);
  }
  return parser;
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
  try {
    await getParser(maxBodyBytes)(request, response);
  } catch (error) {
    throw mapParserError(error, maxBodyBytes);
  }
  assertStorableJson(request.body, ["body"]);
  return request.body;
}
