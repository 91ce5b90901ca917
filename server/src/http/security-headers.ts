import type { RequestHandler } from "express";
import helmet from "helmet";

// A browser that opens a reply runs no script and gives it an opaque origin. Only pages replace this policy.
const DEFAULT_POLICY = { defaultSrc: ["'none'"], sandbox: [] };

/** Sets the security headers of every reply, including files and errors. */
export function createSecurityHeaders(publicUrl: string): RequestHandler {
  return helmet({
    contentSecurityPolicy: { useDefaults: false, directives: DEFAULT_POLICY },
    strictTransportSecurity: new URL(publicUrl).protocol === "https:",
  });
}
