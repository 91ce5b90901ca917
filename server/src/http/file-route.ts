import { buffer } from "node:stream/consumers";
import type { Request } from "express";
import { z } from "zod";
import { MAX_IMPORT_BYTES, MAX_IMPORT_FILE_COUNT, MAX_IMPORT_TOTAL_BYTES } from "../imports/limits.ts";
import type { NamedFile } from "../imports/named-file.ts";
import type { User } from "../modules/users/schemas.ts";
import type { Services } from "../services.ts";
import {
  authorizeCaller,
  getIpAddress,
  identifyCaller,
  identifyOptionalCaller,
  type AnonymousAccess,
} from "./authentication.ts";
import { sendFile, type DownloadableFile } from "./file-response.ts";
import { FILE_PART_NAME, openMultipartBody, readMultipartFiles } from "./multipart-body.ts";
import { parseRequest, type Route, type RouteContract, type RouteHandler } from "./route.ts";
import { parseRequestInput } from "./validation.ts";

const IMAGE_MAX_AGE_SECONDS = 300;

const importFileSchema = z.file().max(MAX_IMPORT_BYTES);

/** What `sendFile` answers with. */
export const FILE_RESPONSE_CONTRACT = {
  mediaType: "*/*",
  schema: z.file(),
  statuses: { 200: "The file", 206: "The bytes in `Range`", 304: "`If-None-Match` has the file's ETag" },
};

export interface EncodedImage {
  mediaType: string;
  content: Buffer;
}

export interface Upload<Fields> {
  content: AsyncIterable<Buffer>;
  /** Validates the text parts. Call it after `content` has ended, since they can follow the file part. */
  parseFields(): Fields;
}

/** Defines a route that takes one file in a multipart body. A token is optional, but must be valid if sent. */
export function defineUploadRoute<Input, Fields, Status extends number, Body>({
  handle,
  fields,
  maxFileBytes,
  ...contract
}: RouteContract<Input, Status, Body> &
  AnonymousAccess<Input> & {
    /** A `z.object` of the text parts. */
    fields: z.ZodType<Fields> & { shape: z.ZodRawShape };
    maxFileBytes: number;
    handle: RouteHandler<Input & { user: User | undefined; upload: Upload<Fields> }, Status, Body>;
  }): Route {
  return {
    ...contract,
    access: "optional_token",
    multipartBody: z.object({ ...fields.shape, [FILE_PART_NAME]: z.file().max(maxFileBytes) }),
    async handleRequest(request, response, services) {
      const input = await identifyOptionalCaller(request, services, contract, () =>
        parseRequest(contract, request),
      );
      const multipartBody = openMultipartBody(request, maxFileBytes);
      const upload: Upload<Fields> = {
        content: multipartBody.content,
        parseFields: () => parseRequestInput(fields, Object.fromEntries(multipartBody.fields)),
      };
      const { status, body } = await handle({ ...input, upload }, services);
      response.status(status).json(body);
    },
  };
}

/** Defines a GET route that needs a token and answers with a file's bytes. */
export function defineDownloadRoute<Input>({
  handle,
  access = "authenticated",
  problems = [],
  ...contract
}: Omit<RouteContract<Input>, "method" | "response"> & {
  access?: "authenticated" | "admin";
  handle: (input: Input & { user: User }, services: Services) => Promise<DownloadableFile>;
}): Route {
  return {
    ...contract,
    method: "get",
    access,
    response: FILE_RESPONSE_CONTRACT,
    problems: [...problems, "range_not_satisfiable"],
    async handleRequest(request, response, services) {
      const { user } = await authorizeCaller(request, services, { ...contract, access });
      const input = await parseRequest(contract, request);
      await sendFile(request, response, await handle({ ...input, user }, services));
    },
  };
}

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

/** Defines a GET route that answers with an image, or 204 for null. A token is optional, but must be valid. */
export function defineImageRoute<Input, Caller>({
  findCaller,
  handle,
  ...contract
}: Omit<RouteContract<Input>, "method" | "response"> &
  AnonymousAccess<Input> & {
    /** Takes the input, so that one query can verify the token and read what it gives access to. */
    findCaller: (token: string, input: Input, services: Services) => Promise<Caller | undefined>;
    handle: (
      input: Input & { user: Caller | undefined; ipAddress: string },
      services: Services,
    ) => Promise<EncodedImage | null>;
  }): Route {
  return {
    ...contract,
    method: "get",
    access: "optional_token",
    response: {
      mediaType: "image/*",
      schema: z.file(),
      statuses: { 200: "The image", 204: "Nothing to draw" },
    },
    async handleRequest(request, response, services) {
      const parsedInput = await parseRequest(contract, request);
      const input = await identifyCaller(
        request,
        services,
        contract,
        () => parsedInput,
        (token) => findCaller(token, parsedInput, services),
      );
      const image = await handle({ ...input, ipAddress: getIpAddress(request) }, services);
      response
        .set("Cache-Control", `private, max-age=${IMAGE_MAX_AGE_SECONDS}`)
        .vary("Authorization, Cookie");
      if (image) response.type(image.mediaType).send(image.content);
      else response.status(204).end();
    },
  };
}
