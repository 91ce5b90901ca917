import type { RequestHandler } from "express";
import helmet from "helmet";

const WEBSITE_POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // Mantine and CodeMirror write style elements and attributes.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", "data:", "blob:"],
  mediaSrc: ["'self'", "data:", "blob:"],
  connectSrc: ["'self'", "data:", "blob:"],
  fontSrc: ["'self'", "data:"],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** Replaces the API's headers where a page needs others. `directives` override those of the policy. */
export function createWebsiteHeaders(directives: Record<string, string[]> = {}): RequestHandler[] {
  return [
    helmet.contentSecurityPolicy({ useDefaults: false, directives: { ...WEBSITE_POLICY, ...directives } }),
    helmet.xFrameOptions({ action: "deny" }),
    // With no-referrer, some browsers send `Origin: null`, which fails the session's origin check.
    helmet.referrerPolicy({ policy: "same-origin" }),
  ];
}
