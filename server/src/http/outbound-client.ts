import type { Readable } from "node:stream";
import axios, { AxiosError, isAxiosError, type AxiosResponse } from "axios";
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from "request-filtering-agent";
import { BYTES_PER_MEGABYTE } from "../units.ts";
import packageManifest from "../../package.json" with { type: "json" };

const MAX_RESPONSE_BODY_BYTES = BYTES_PER_MEGABYTE;
const REQUEST_TIMEOUT_MS = 10_000;
const TRUNCATED_BODY_TIMEOUT_MS = 1_000;
const IDLE_CONNECTION_TIMEOUT_MS = 4_000;
// Tile servers and Nominatim refuse a library's default User-Agent.
const USER_AGENT = `Cairnfield/${packageManifest.version}`;
// The Response constructor refuses a body with these, and any status above the maximum.
const BODILESS_STATUSES = [204, 205, 304];
const MAX_STATUS = 599;
const INCOMPLETE_REPLY_CAUSE = "reply is incomplete or too large";

export interface OutboundPolicy {
  /** Hosts, as `URL.hostname` gives them, that may resolve to a private or loopback address. */
  allowedPrivateHosts: string[];
  allowsPlainHttp: boolean;
}

interface OutboundRequest {
  method?: string;
  headers?: Record<string, string>;
  body?: unknown;
  maxBodyBytes?: number;
  /** Resolves with the start of a body that is too large, stalls or is incomplete, instead of rejecting. */
  truncatesBody?: boolean;
  timeoutMs?: number;
  /** Replaces `timeoutMs`. */
  signal?: AbortSignal;
}

interface Agents {
  httpAgent: RequestFilteringHttpAgent;
  httpsAgent: RequestFilteringHttpsAgent;
}

/** Keeps connections open, since a map fetches many tiles from one host. */
function createAgents(allowPrivateIPAddress: boolean): Agents {
  const options = { allowPrivateIPAddress, keepAlive: true, timeout: IDLE_CONNECTION_TIMEOUT_MS };
  return {
    httpAgent: new RequestFilteringHttpAgent(options),
    httpsAgent: new RequestFilteringHttpsAgent(options),
  };
}

/** Its message quotes nothing of the request's URL. */
class OutboundError extends Error {}

/** The request's signal aborted while the body was being read. */
class BodyTimeoutError extends OutboundError {}

/** Whether `sendRequest` ran out of time, before or after the reply's headers arrived. */
export function isRequestTimeout(error: unknown): boolean {
  return error instanceof BodyTimeoutError || (isAxiosError(error) && error.code === AxiosError.ERR_CANCELED);
}

/** Names the cause of a rejected `sendRequest` without the host or URL that the error's message quotes. */
export function describeRequestFailure(error: unknown): string {
  if (isRequestTimeout(error)) return "timeout";
  if (error instanceof OutboundError) return error.message;
  if (!isAxiosError(error)) return "internal error";
  // The filtering agent's refusal has no code.
  return error.code ?? "private address not in OUTBOUND_ALLOWED_HOSTS";
}

interface BodyReadResult {
  content: Buffer<ArrayBuffer>;
  /** Set if the stream failed before its end. */
  error?: unknown;
}

/** Closes the connection after the first chunk that exceeds `maxBodyBytes`. */
async function readBody(body: AsyncIterable<Buffer>, maxBodyBytes: number): Promise<BodyReadResult> {
  const chunks: Buffer[] = [];
  let sizeBytes = 0;
  try {
    for await (const chunk of body) {
      chunks.push(chunk);
      sizeBytes += chunk.length;
      if (sizeBytes > maxBodyBytes) break;
    }
    return { content: Buffer.concat(chunks) };
  } catch (error) {
    return { content: Buffer.concat(chunks), error };
  }
}

async function readCompleteBody(
  body: Readable,
  maxBodyBytes: number,
  signal: AbortSignal,
): Promise<Buffer<ArrayBuffer>> {
  const { content, error } = await readBody(body, maxBodyBytes);
  if (error && signal.aborted) throw new BodyTimeoutError("timeout", { cause: error });
  if (error || content.length > maxBodyBytes)
    throw new OutboundError(INCOMPLETE_REPLY_CAUSE, { cause: error });
  return content;
}

/** Returns what arrives within TRUNCATED_BODY_TIMEOUT_MS, up to `maxBodyBytes` or the stream's failure. */
async function readTruncatedBody(body: Readable, maxBodyBytes: number): Promise<Buffer<ArrayBuffer>> {
  const timeout = setTimeout(() => body.destroy(), TRUNCATED_BODY_TIMEOUT_MS);
  const { content } = await readBody(body, maxBodyBytes);
  clearTimeout(timeout);
  return content.subarray(0, maxBodyBytes);
}

function toFetchResponse({ status, headers }: AxiosResponse, content: Buffer<ArrayBuffer>): Response {
  if (status > MAX_STATUS) throw new OutboundError(`reply has the invalid status ${status}`);
  const headerEntries = Object.entries(headers).map(([name, value]): [string, string] => [
    name,
    String(value),
  ]);
  const body = BODILESS_STATUSES.includes(status) ? null : content;
  return new Response(body, { status, headers: headerEntries });
}

/** The one client for URLs that an admin supplies. It follows no redirect and limits time and size. */
export class OutboundClient {
  private readonly publicAgents = createAgents(false);
  private readonly privateAgents = createAgents(true);

  constructor(readonly policy: OutboundPolicy) {}

  /** Resolves on any status, as `fetch` does. `fetch` itself ignores the agent that filters addresses. */
  async sendRequest(url: string, request: OutboundRequest = {}): Promise<Response> {
    const {
      method,
      headers,
      body,
      maxBodyBytes = MAX_RESPONSE_BODY_BYTES,
      truncatesBody = false,
      timeoutMs = REQUEST_TIMEOUT_MS,
      signal = AbortSignal.timeout(timeoutMs),
    } = request;
    const { protocol, hostname, href } = new URL(url);
    if (protocol !== "https:" && !(protocol === "http:" && this.policy.allowsPlainHttp)) {
      throw new OutboundError("expected an https: URL");
    }
    const response = await axios.request<Readable>({
      url: href,
      method,
      headers: { "user-agent": USER_AGENT, ...headers },
      data: body,
      ...(this.policy.allowedPrivateHosts.includes(hostname) ? this.privateAgents : this.publicAgents),
      // Through a proxy, the agent would check the proxy's address instead of the target's.
      proxy: false,
      maxRedirects: 0,
      signal,
      responseType: "stream",
      validateStatus: null,
    });
    const content = truncatesBody
      ? await readTruncatedBody(response.data, maxBodyBytes)
      : await readCompleteBody(response.data, maxBodyBytes, signal);
    return toFetchResponse(response, content);
  }
}
