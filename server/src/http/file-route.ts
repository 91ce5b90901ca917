import { z } from "zod";
import type { RateLimitName } from "../modules/rate-limits/address-rate-limiter.ts";
import type { User } from "../modules/users/schemas.ts";
import type { Services } from "../services.ts";
import { sendFile, type DownloadableFile } from "./file-response.ts";
import { FILE_PART_NAME, openMultipartBody } from "./multipart-body.ts";
import {
  authenticateOptionalToken,
  getBearerToken,
  parseRequest,
  type Route,
  type RouteContract,
  type RouteHandler,
} from "./route.ts";
import { parseRequestInput } from "./validation.ts";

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
  anonymousRateLimit,
  ...contract
}: RouteContract<Input, Status, Body> & {
  /** A `z.object` of the text parts. */
  fields: z.ZodType<Fields> & { shape: z.ZodRawShape };
  maxFileBytes: number;
  anonymousRateLimit: RateLimitName;
  handle: RouteHandler<Input & { user: User | undefined; upload: Upload<Fields> }, Status, Body>;
}): Route {
  return {
    ...contract,
    access: "optional_token",
    multipartBody: z.object({ ...fields.shape, [FILE_PART_NAME]: z.file().max(maxFileBytes) }),
    async handleRequest(request, response, services) {
      const user = await authenticateOptionalToken(request, services, anonymousRateLimit);
      const input = await parseRequest(contract, request, response);
      const multipartBody = openMultipartBody(request, maxFileBytes);
      const upload: Upload<Fields> = {
        content: multipartBody.content,
        parseFields: () => parseRequestInput(fields, Object.fromEntries(multipartBody.fields)),
      };
      const { status, body } = await handle({ ...input, user, upload }, services);
      response.status(status).json(body);
    },
  };
}

/** Defines a GET route that needs a token and answers with a file's bytes. */
export function defineDownloadRoute<Input>({
  handle,
  problems = [],
  ...contract
}: Omit<RouteContract<Input>, "method" | "response"> & {
  handle: (input: Input & { user: User }, services: Services) => Promise<DownloadableFile>;
}): Route {
  return {
    ...contract,
    method: "get",
    access: "authenticated",
    response: {
      mediaType: "*/*",
      schema: z.file(),
      statuses: { 200: "The file", 206: "The bytes in `Range`", 304: "`If-None-Match` has the file's ETag" },
    },
    problems: [...problems, "range_not_satisfiable"],
    async handleRequest(request, response, services) {
      const user = await services.authService.authenticateToken(getBearerToken(request));
      const input = await parseRequest(contract, request, response);
      await sendFile(request, response, await handle({ ...input, user }, services));
    },
  };
}
