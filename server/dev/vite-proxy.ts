import { Router } from "express";
import { createProxyMiddleware } from "http-proxy-middleware";
import { PUBLIC_FORM_PATH_PREFIX, WEBSITE_PATH } from "../src/website/paths.ts";
import { createWebsiteHeaders } from "../src/website/security-headers.ts";

// React Refresh starts from an inline script, and Vite's client waits for a restart in a blob worker.
const VITE_DIRECTIVES = {
  scriptSrc: ["'self'", "'wasm-unsafe-eval'", "'unsafe-inline'"],
  workerSrc: ["'self'", "blob:"],
  connectSrc: ["'self'", "data:", "blob:", "ws:"],
};

/** Serves the website from Vite's development server, on the API's origin. */
export function createViteProxy(viteUrl: string): Router {
  const proxy = createProxyMiddleware({
    target: viteUrl,
    changeOrigin: true,
    ws: true,
    pathFilter: [`${WEBSITE_PATH}/`, PUBLIC_FORM_PATH_PREFIX],
    pathRewrite: { [`^${PUBLIC_FORM_PATH_PREFIX}.*`]: `${WEBSITE_PATH}/form.html` },
  });
  return Router().use(createWebsiteHeaders(VITE_DIRECTIVES), proxy);
}
