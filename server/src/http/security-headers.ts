import type { RequestHandler } from "express";
import helmet from "helmet";

// A browser that opens a reply runs no script and submits no form. Only pages replace this policy.
const DEFAULT_POLICY = {
  defaultSrc: ["'none'"],
  // The browser's own player requests an opened audio file again, from the file's origin.
  mediaSrc: ["'self'"],
  sandbox: ["allow-same-origin"],
};

/** Sets the security headers of every reply, including files and errors. */
export function createSecurityHeaders(publicUrl: string): RequestHandler {
  return helmet({
    contentSecurityPolicy: { useDefaults: false, directives: DEFAULT_POLICY },
    strictTransportSecurity: new URL(publicUrl).protocol === "https:",
  });
}
