import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs one warning, at the first request that an untrusted peer forwards. */
export function createProxyWarning(logger: Logger): RequestHandler {
  let hasWarned = false;
  return (request, _response, next) => {
    if (!hasWarned && request.get("X-Forwarded-For") && request.ips.length === 0) {
      hasWarned = true;
      logger.warn(
        { ip: request.ip },
        "ignored X-Forwarded-For; if ip is a proxy, its clients share one rate limit until TRUSTED_PROXIES lists it",
      );
    }
    next();
  };
}
