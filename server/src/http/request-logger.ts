import type { RequestHandler } from "express";
import type { Logger } from "pino";
import { redactFeedSecret } from "./feed-path.ts";

/** Logs one line for each request. Headers, query strings and bodies are left out: they hold secrets. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path, ip }, response, next) => {
    const startTimeMs = performance.now();
    response.once("close", () => {
      const durationMs = Math.round(performance.now() - startTimeMs);
      // An aborted request has a status too when the client stopped sending after an early refusal.
      const status = response.headersSent ? response.statusCode : undefined;
      const message = response.writableFinished ? "request completed" : "request aborted";
      logger.info({ method, path: redactFeedSecret(path), ip, durationMs, status }, message);
    });
    next();
  };
}
