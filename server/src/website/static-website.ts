import { join } from "node:path";
import compression from "compression";
import express, { Router, type RequestHandler } from "express";
import { rejectUnknownRoute } from "../http/error-handler.ts";
import { PUBLIC_FORM_PATH_PREFIX, WEBSITE_PATH } from "./paths.ts";
import { createWebsiteHeaders } from "./security-headers.ts";

function createPageHandler(directory: string, fileName: string): RequestHandler {
  return (_request, response) => {
    response.sendFile(fileName, { root: directory, headers: { "Cache-Control": "no-cache" } });
  };
}

/** Serves the website's build. Its own router handles every path below `WEBSITE_PATH` that is not a file. */
export function createStaticWebsite(directory: string): Router {
  // An asset's name holds its content's hash.
  const serveAssets = express.static(join(directory, "assets"), {
    immutable: true,
    maxAge: "1y",
    redirect: false,
  });
  const serveOtherFiles = express.static(directory, {
    index: false,
    setHeaders: (response) => response.setHeader("Cache-Control", "no-cache"),
  });
  return Router()
    .use([WEBSITE_PATH, PUBLIC_FORM_PATH_PREFIX], createWebsiteHeaders(), compression())
    .use(`${WEBSITE_PATH}/assets`, serveAssets, rejectUnknownRoute)
    .use(WEBSITE_PATH, serveOtherFiles)
    .get(`${WEBSITE_PATH}/{*path}`, createPageHandler(directory, "index.html"))
    .get(`${PUBLIC_FORM_PATH_PREFIX}:code`, createPageHandler(directory, "form.html"));
}
