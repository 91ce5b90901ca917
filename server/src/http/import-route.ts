import { buffer } from "node:stream/consumers";
import type { Request } from "express";
import { z } from "zod";
import { MAX_IMPORT_BYTES, MAX_IMPORT_FILE_COUNT, MAX_IMPORT_TOTAL_BYTES } from "../imports/limits.ts";
import type { NamedFile } from "../imports/named-file.ts";
import type { User } from "../modules/users/schemas.ts";
import { authorizeCaller } from "./authentication.ts";
import { FILE_PART_NAME, openMultipartBody, readMultipartFiles } from "./multipart-body.ts";
import { parseRequest, type Route, type RouteContract, type RouteHandler } from "./route.ts";

const importFileSchema = z.file().max(MAX_IMPORT_BYTES);

/** The caller is checked before `readFiles` reads the body into memory. */
function buildImportRoute<Input, Files, Status extends number, Body>(
  {
    handle,
    problems = [],
    ...contract
  }: RouteContract<Input, Status, Body> & {
    handle: RouteHandler<Input & { user: User } & Files, Status, Body>;
  },
  filePartSchema: z.ZodType,
  maxBodyBytes: number,
  readFiles: (request: Request) => Promise<Files>,
): Route {
  return {
    ...contract,
    access: "admin",
    maxBodyBytes,
    multipartBody: z.object({ [FILE_PART_NAME]: filePartSchema }),
    problems: [...problems, "invalid_file"],
    async handleRequest(request, response, services) {
      const { user } = await authorizeCaller(request, services, { ...contract, access: "admin" });
      const input = await parseRequest(contract, request);
      const { status, body } = await handle({ ...input, user, ...(await readFiles(request)) }, services);
      response.status(status).json(body);
    },
  };
}

/** Defines an admin route that takes one file. */
export function defineImportRoute<Input, Status extends number, Body>(
  options: RouteContract<Input, Status, Body> & {
    handle: RouteHandler<Input & { user: User; file: Buffer }, Status, Body>;
  },
): Route {
  return buildImportRoute<Input, { file: Buffer }, Status, Body>(
    options,
    importFileSchema,
    MAX_IMPORT_BYTES,
    async (request) => ({
      file: await buffer(openMultipartBody(request, MAX_IMPORT_BYTES).content),
    }),
  );
}

/** Defines an admin route that takes one or more files, with their names. */
export function defineMultiFileImportRoute<Input, Status extends number, Body>(
  options: RouteContract<Input, Status, Body> & {
    handle: RouteHandler<Input & { user: User; files: NamedFile[] }, Status, Body>;
  },
): Route {
  const filesSchema = z.array(importFileSchema).min(1).max(MAX_IMPORT_FILE_COUNT);
  return buildImportRoute<Input, { files: NamedFile[] }, Status, Body>(
    options,
    filesSchema,
    MAX_IMPORT_TOTAL_BYTES,
    async (request) => ({
      files: await readMultipartFiles(request, {
        maxFileCount: MAX_IMPORT_FILE_COUNT,
        maxFileBytes: MAX_IMPORT_BYTES,
        maxTotalBytes: MAX_IMPORT_TOTAL_BYTES,
      }),
    }),
  );
}
