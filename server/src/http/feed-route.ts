import { Readable } from "node:stream";
import type { Request, Response } from "express";
import { z } from "zod";
import type { Feed } from "../modules/feeds/feed.ts";
import type { Services } from "../services.ts";
import { FEED_PATH_PREFIX } from "./feed-path.ts";
import { sendFile, streamContent, type DownloadableFile } from "./file-response.ts";
import { FILE_RESPONSE_CONTRACT } from "./file-route.ts";
import { ProblemError } from "./problem.ts";
import { parseRequest, type Awaitable, type Route, type RouteContract } from "./route.ts";

export const FEED_ROOT_PATH = `${FEED_PATH_PREFIX}/:key`;

/** Every feed route's `params` includes these. */
export const feedParamsSchema = z.object({ key: z.string().describe("The secret of a feed key.") });

// No cookie is read, so a page on any origin gets only what its own copy of the secret opens.
const CROSS_ORIGIN_HEADERS = {
  "Access-Control-Allow-Origin": "*",
  "Cross-Origin-Resource-Policy": "cross-origin",
};

/** `path` is relative to `FEED_ROOT_PATH`. */
type FeedContract<Input, Result> = Omit<RouteContract<Input>, "method" | "response"> & {
  /** `search` is the unparsed query string, as `URL.search` gives it. */
  handle: (input: Input & { feed: Feed; search: string }, services: Services) => Awaitable<Result>;
};

interface ReplyContract<Body> {
  mediaType: string;
  schema: z.ZodType<Body>;
}

/** OGC API Features requires 400 for an unknown or invalid parameter, where other routes answer 422. */
function throwAsBadRequest(error: unknown): never {
  const isInvalid = error instanceof ProblemError && error.code === "invalid_request";
  throw isInvalid ? new ProblemError("malformed_request", error.message) : error;
}

function defineFeedRoute<Input, Result>(
  { handle, path, problems = [], ...contract }: FeedContract<Input, Result>,
  responseContract: Route["response"],
  sendResult: (request: Request, response: Response, result: Result) => Awaitable<void>,
): Route {
  return {
    ...contract,
    method: "get",
    path: FEED_ROOT_PATH + path,
    access: "public",
    response: responseContract,
    problems: ["not_found", ...problems],
    async handleRequest(request, response, services) {
      response.set(CROSS_ORIGIN_HEADERS);
      const feed = await services.feedKeyService.openFeed(feedParamsSchema.parse(request.params).key);
      const input = await parseRequest(contract, request).catch(throwAsBadRequest);
      const { search } = new URL(request.originalUrl, feed.url);
      await sendResult(request, response, await handle({ ...input, feed, search }, services));
    },
  };
}

/** Defines a route under a feed key that answers with one JSON document. */
export function defineFeedDocumentRoute<Input, Body>({
  mediaType,
  schema,
  ...contract
}: ReplyContract<Body> & FeedContract<Input, NoInfer<Body>>): Route {
  const responseContract = { mediaType, schema, statuses: { 200: "The document" } };
  return defineFeedRoute(contract, responseContract, (_request, response, body) => {
    // A Buffer, because Express would add a charset to the media type of a string.
    response.setHeader("Content-Type", mediaType).send(Buffer.from(JSON.stringify(body)));
  });
}

type TextChunks = AsyncIterable<string> | string[];

/** A proxy that speaks HTTP/1.0 would take a normal close for the end of the body. */
async function* resetConnectionOnError(chunks: TextChunks, response: Response): AsyncGenerator<string> {
  try {
    yield* chunks;
  } catch (error) {
    response.socket?.resetAndDestroy();
    throw error;
  }
}

/** Defines a route under a feed key that streams text. A chunk is produced only when the client can take it. */
export function defineFeedTextRoute<Input>({
  mediaType,
  schema,
  ...contract
}: ReplyContract<unknown> & FeedContract<Input, TextChunks>): Route {
  const responseContract = { mediaType, schema, statuses: { 200: "A failure resets the connection" } };
  return defineFeedRoute(contract, responseContract, async (request, response, chunks) => {
    response.type(mediaType);
    if (request.method === "HEAD") {
      response.end();
      return;
    }
    const content = Readable.from(resetConnectionOnError(chunks, response), { highWaterMark: 1 });
    await streamContent(content, response);
  });
}

/** Defines a route under a feed key that answers with a file's bytes. */
export function defineFeedFileRoute<Input>(contract: FeedContract<Input, DownloadableFile>): Route {
  return defineFeedRoute(
    { ...contract, problems: ["range_not_satisfiable", "storage_unavailable"] },
    FILE_RESPONSE_CONTRACT,
    sendFile,
  );
}
