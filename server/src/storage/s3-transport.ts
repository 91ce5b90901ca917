import http, { type IncomingMessage } from "node:http";
import https from "node:https";
import { pipeline } from "node:stream/promises";

export interface HttpRequest {
  method: string;
  url: URL;
  headers: Record<string, string>;
  body?: AsyncIterable<Buffer> | Iterable<Buffer>;
  idleTimeoutMs: number;
  signal?: AbortSignal;
}

export class IdleTimeoutError extends Error {
  readonly code = "ETIMEDOUT";

  constructor(idleTimeoutMs: number) {
    super(`S3 connection was idle for idleTimeoutMs ${idleTimeoutMs}`);
  }
}

function limitBodyIdleTime(response: IncomingMessage, idleTimeoutMs: number): void {
  response.on("timeout", () => {
    // With unread bytes in the buffer, the connection is idle because of backpressure from the reader.
    if (response.readableLength > 0) response.setTimeout(idleTimeoutMs);
    else response.destroy(new IdleTimeoutError(idleTimeoutMs));
  });
}

/**
 * Resolves on any status, once the headers arrive. Both bodies stream with backpressure. It replaces `fetch`,
 * whose abort signal limits the total time, which for a large file has no bound.
 */
export function sendHttpRequest(options: HttpRequest): Promise<IncomingMessage> {
  const { method, url, headers, body = [], idleTimeoutMs, signal } = options;
  return new Promise((resolve, reject) => {
    const transport = url.protocol === "https:" ? https : http;
    const request = transport.request(url, { method, headers, signal, timeout: idleTimeoutMs });
    const abortRequest = (): void => void request.destroy(new IdleTimeoutError(idleTimeoutMs));
    request.on("timeout", abortRequest).on("error", reject);
    request.on("response", (response) => {
      request.off("timeout", abortRequest);
      limitBodyIdleTime(response, idleTimeoutMs);
      // A server can refuse a request before it has read the body.
      response.on("close", () => {
        if (!request.writableFinished) request.destroy();
      });
      resolve(response);
    });
    pipeline(body, request).catch(reject);
  });
}
