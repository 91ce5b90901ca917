import { existsSync } from "node:fs";
import { join } from "node:path";
import compression from "compression";
import express, { Router, type RequestHandler } from "express";
import { CommandError } from "../cli/command.ts";
import { rejectUnknownRoute } from "../http/error-handler.ts";
import { PUBLIC_FORM_PATH_PREFIX, WEBSITE_PATH } from "./paths.ts";
import { createWebsiteHeaders } from "./security-headers.ts";

const ADMIN_PAGE_FILE_NAME = "index.html";
const FORM_PAGE_FILE_NAME = "form.html";

export function assertWebsiteBuilt(directory: string): void {
  for (const fileName of [ADMIN_PAGE_FILE_NAME, FORM_PAGE_FILE_NAME]) {
    if (!existsSync(join(directory, fileName))) {
      throw new CommandError(
        `WEBSITE_DIRECTORY ${directory} has no ${fileName}. Run \`npm run build\` with WEBSITE_DIRECTORY unset.`,
      );
    }
  }
}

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
    .get(`${WEBSITE_PATH}/{*path}`, createPageHandler(directory, ADMIN_PAGE_FILE_NAME))
    .get(`${PUBLIC_FORM_PATH_PREFIX}:code`, createPageHandler(directory, FORM_PAGE_FILE_NAME));
}
