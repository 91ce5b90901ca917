import { createHash } from "node:crypto";
import type { IncomingMessage } from "node:http";
import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { AwsV4Signer } from "aws4fetch";
import { XMLParser } from "fast-xml-parser";
import { z } from "zod";
import type { S3Settings } from "./s3-settings.ts";
import { IdleTimeoutError, sendHttpRequest } from "./s3-transport.ts";

// Below the idle timeout of a client's connection, so that the client gets a reply.
const DEFAULT_IDLE_TIMEOUT_MS = 20_000;
const RETRY_DELAYS_MS = [100, 500];
// Amazon S3 sends RequestTimeout with status 400, and any of these with status 200 when it completes an upload.
const RETRYABLE_ERROR_CODES = ["InternalError", "RequestTimeout", "ServiceUnavailable", "SlowDown"];

const xmlParser = new XMLParser({
  ignoreDeclaration: true,
  parseTagValue: false,
  isArray: (tagName) => tagName === "Contents",
});
const documentSchema = z.record(z.string(), z.unknown());
const errorDocumentSchema = z.object({ Error: z.object({ Code: z.string() }) });

export interface RequestBody {
  sizeBytes: number;
  /** Called once for the checksum and once for each attempt. */
  readChunks(): AsyncIterable<Buffer> | Iterable<Buffer>;
}

interface S3Request {
  method: "GET" | "PUT" | "POST" | "DELETE";
  /** Omitted for a request to the bucket itself. */
  objectKey?: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  body?: RequestBody;
  idleTimeoutMs?: number;
  signal?: AbortSignal;
}

/** The server replied with an error. `code` is S3's error code, such as NoSuchKey, if the reply has one. */
export class S3ResponseError extends Error {
  constructor(
    method: string,
    readonly status: number,
    readonly code: string | undefined,
  ) {
    super(`S3 ${method} returned status ${status}, code ${code ?? "none"}`);
  }
}

/** Ignores the root element's name, on which compatible servers disagree. */
function parseRootContent(xml: string): unknown {
  return Object.values(documentSchema.parse(xmlParser.parse(xml)))[0];
}

/** A proxy's error page may not be XML. */
function parseErrorCode(xml: string): string | undefined {
  if (!xml.includes("<Error")) return undefined;
  return errorDocumentSchema.safeParse(xmlParser.parse(xml)).data?.Error.Code;
}

function isRetryable(error: unknown): boolean {
  if (!(error instanceof S3ResponseError)) return !(error instanceof IdleTimeoutError);
  return error.status >= 500 || error.status === 429 || RETRYABLE_ERROR_CODES.includes(error.code ?? "");
}

/** Calls `sendAttempt` with the request and its body's headers, again after each retryable failure. */
async function sendWithRetries<Result>(
  request: S3Request,
  sendAttempt: (request: S3Request) => Promise<Result>,
): Promise<Result> {
  const headers = { ...request.headers, ...(request.body && (await buildBodyHeaders(request.body))) };
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await sendAttempt({ ...request, headers });
    } catch (error) {
      if (!isRetryable(error)) throw error;
      await sleep(delayMs, undefined, { signal: request.signal });
    }
  }
  return sendAttempt({ ...request, headers });
}

/** The server refuses a body that does not match its Content-MD5, which the signature covers. */
async function buildBodyHeaders(body: RequestBody): Promise<Record<string, string>> {
  const hash = createHash("md5");
  for await (const chunk of body.readChunks()) hash.update(chunk);
  return { "content-length": String(body.sizeBytes), "content-md5": hash.digest("base64") };
}

function getBucketUrl({ S3_ENDPOINT, S3_BUCKET, S3_PATH_STYLE }: S3Settings): string {
  return S3_PATH_STYLE ? `${S3_ENDPOINT}/${S3_BUCKET}` : S3_ENDPOINT.replace("://", `://${S3_BUCKET}.`);
}

/** Sends signed requests to one bucket, and retries after a broken connection or a temporary refusal. */
export class S3Client {
  readonly bucketUrl: string;
  private readonly signingKeyCache = new Map<string, ArrayBuffer>();

  constructor(
    private readonly settings: S3Settings,
    private readonly idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS,
  ) {
    this.bucketUrl = getBucketUrl(settings);
  }

  /** Resolves to a 2xx response, whose body the caller must consume or destroy. */
  openResponse(request: S3Request): Promise<IncomingMessage> {
    return sendWithRetries(request, (attempt) => this.sendAttempt(attempt));
  }

  /** Reads the whole reply. `result` is the content of its XML root element, if it has one. */
  sendRequest(request: S3Request): Promise<{ etag: string | undefined; result: unknown }> {
    return sendWithRetries(request, async (attempt) => {
      const response = await this.sendAttempt(attempt);
      const xml = await text(response);
      // CompleteMultipartUpload sends status 200 before it knows the outcome.
      const errorCode = parseErrorCode(xml);
      if (errorCode !== undefined) throw new S3ResponseError(request.method, 200, errorCode);
      return { etag: response.headers.etag, result: parseRootContent(xml) };
    });
  }

  private async sendAttempt(request: S3Request): Promise<IncomingMessage> {
    const { method, body, idleTimeoutMs = this.idleTimeoutMs, signal } = request;
    const { url, headers } = await this.signRequest(request);
    const response = await sendHttpRequest({
      method,
      url,
      headers: Object.fromEntries(headers),
      body: body?.readChunks(),
      idleTimeoutMs,
      signal,
    });
    const { statusCode = 0 } = response;
    if (statusCode >= 200 && statusCode < 300) return response;
    throw new S3ResponseError(method, statusCode, parseErrorCode(await text(response)));
  }

  private signRequest({
    method,
    objectKey = "",
    query = {},
    headers,
  }: S3Request): ReturnType<AwsV4Signer["sign"]> {
    const url = new URL(`${this.bucketUrl}/${objectKey.split("/").map(encodeURIComponent).join("/")}`);
    // URLSearchParams would encode a space as "+", which not every server decodes.
    url.search = Object.entries(query)
      .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
      .join("&");
    return new AwsV4Signer({
      method,
      url: url.href,
      headers,
      service: "s3",
      region: this.settings.S3_REGION,
      accessKeyId: this.settings.S3_ACCESS_KEY_ID,
      secretAccessKey: this.settings.S3_SECRET_ACCESS_KEY,
      cache: this.signingKeyCache,
    }).sign();
  }
}
