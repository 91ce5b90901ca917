import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs one line for each request. Headers, query strings and bodies are left out: they hold secrets. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path, ip }, response, next) => {
    const startTimeMs = performance.now();
    response.once("close", () => {
      const fields = { method, path, ip, durationMs: Math.round(performance.now() - startTimeMs) };
      if (response.writableFinished)
        logger.info({ ...fields, status: response.statusCode }, "request completed");
      else logger.info(fields, "request aborted");
    });
    next();
  };
}
