import { z } from "zod";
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
import { FILE_PART_NAME, openMultipartBody } from "./multipart-body.ts";
import { parseRequest, type Route, type RouteContract, type RouteHandler } from "./route.ts";
import { parseRequestInput } from "./validation.ts";

const IMAGE_MAX_AGE_SECONDS = 300;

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
