import type { ErrorRequestHandler, Request } from "express";
import type { Logger } from "pino";
import { ProblemError } from "./problem.ts";

export function rejectUnknownRoute(request: Request): never {
  throw new ProblemError("not_found", `no route matches ${request.method} ${request.path}`);
}

function toProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  // Thrown by Express's router while it decodes a path parameter.
  if (error instanceof URIError)
    return new ProblemError("malformed_request", "path has invalid percent-encoding");
  return new ProblemError("internal_error", "unexpected error; the server log has the cause");
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    const problemError = toProblemError(error);
    const problem = problemError.toProblem();
    if (problem.status >= 500) {
      logger.error({ error, method: request.method, path: request.path }, "request failed");
    }
    if (response.headersSent) {
      next(problemError);
      return;
    }

    const { retryAfterSeconds } = problemError.options;
    if (retryAfterSeconds !== undefined) response.set("Retry-After", String(retryAfterSeconds));
    if (problem.status === 401) response.set("WWW-Authenticate", "Bearer");
    response.status(problem.status).type("application/problem+json").json(problem);
  };
}
