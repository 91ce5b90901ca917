import { finished } from "node:stream";
import type { ErrorRequestHandler, Request, Response } from "express";
import type { Logger } from "pino";
import { isDatabaseOutage } from "../db/outage.ts";
import { BYTES_PER_MEGABYTE } from "../units.ts";
import { redactFeedSecret } from "./feed-path.ts";
import { PROBLEM_CATALOGUE, ProblemError } from "./problem.ts";

// Above the largest body that any route accepts.
const MAX_DISCARDED_BODY_BYTES = 64 * BYTES_PER_MEGABYTE;
const OUTAGE_RETRY_AFTER_SECONDS = 30;

export function rejectUnknownRoute(request: Request): never {
  throw new ProblemError("not_found", `no route matches ${request.method} ${request.baseUrl}${request.path}`);
}

function toProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  // Thrown by Express's router while it decodes a path parameter.
  if (error instanceof URIError)
    return new ProblemError("malformed_request", "path has invalid percent-encoding");
  if (isDatabaseOutage(error))
    return new ProblemError("database_unavailable", "the database failed; the server log has the cause");
  return new ProblemError("internal_error", "unexpected error; the server log has the cause");
}

/**
 * Sends `json` at once, but ends the reply only after discarding the rest of the request. Ending it can
 * close the connection, and a client that is still sending would then read a reset instead of the reply.
 */
function sendEarlyReply(request: Request, response: Response, json: string): void {
  response.set("Content-Length", String(Buffer.byteLength(json))).write(json);
  let discardedBytes = 0;
  request.on("data", (chunk: Buffer) => {
    discardedBytes += chunk.length;
    if (discardedBytes > MAX_DISCARDED_BODY_BYTES) request.destroy();
  });
  finished(request.resume(), () => response.end());
}

/** Sets the status and the headers that go with it. */
function setProblemHeaders(response: Response, { code, options }: ProblemError): void {
  const { status } = PROBLEM_CATALOGUE[code];
  if (options.retryAfterSeconds !== undefined) response.set("Retry-After", String(options.retryAfterSeconds));
  if (status === 503) response.set("Retry-After", String(OUTAGE_RETRY_AFTER_SECONDS));
  if (status === 401) response.set("WWW-Authenticate", "Bearer");
  // A failed download has already set its file's caching headers.
  response.status(status).set("Cache-Control", "no-store").removeHeader("ETag");
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    const problemError = toProblemError(error);
    const problem = problemError.toProblem();
    if (problem.status >= 500) {
      logger.error({ error, method: request.method, path: redactFeedSecret(request.path) }, "request failed");
    }
    if (response.headersSent) {
      next(problemError);
      return;
    }

    setProblemHeaders(response, problemError);
    response.type("application/problem+json");
    if (request.complete) response.json(problem);
    else sendEarlyReply(request, response, JSON.stringify(problem));
  };
}
