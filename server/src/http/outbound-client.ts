import axios, { AxiosError, isAxiosError, type AxiosResponse } from "axios";
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from "request-filtering-agent";
import { BYTES_PER_MEGABYTE } from "../units.ts";
import packageManifest from "../../package.json" with { type: "json" };

const MAX_RESPONSE_BODY_BYTES = BYTES_PER_MEGABYTE;
const REQUEST_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_TIMEOUT_MS = 4_000;
// Tile servers and Nominatim refuse a library's default User-Agent.
const USER_AGENT = `Cairnfield/${packageManifest.version}`;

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

/** Names the cause of a rejected `sendRequest` without the host or URL that the error's message quotes. */
export function describeRequestFailure(error: unknown): string {
  if (!isAxiosError(error)) return "expected an https: URL";
  if (error.code === AxiosError.ERR_CANCELED) return "timeout";
  if (error.code === AxiosError.ERR_BAD_RESPONSE) return "reply is incomplete or too large";
  // The filtering agent's refusal has no code.
  return error.code ?? "private address not in OUTBOUND_ALLOWED_HOSTS";
}

function toFetchResponse({ data, status, headers }: AxiosResponse<Buffer<ArrayBuffer>>): Response {
  const headerEntries = Object.entries(headers).map(([name, value]): [string, string] => [
    name,
    String(value),
  ]);
  return new Response(data.length > 0 ? data : null, { status, headers: headerEntries });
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
      timeoutMs = REQUEST_TIMEOUT_MS,
      signal = AbortSignal.timeout(timeoutMs),
    } = request;
    const { protocol, hostname, href } = new URL(url);
    if (protocol !== "https:" && !(protocol === "http:" && this.policy.allowsPlainHttp)) {
      throw new Error(`outbound request has protocol ${protocol}, expected https:`);
    }
    const response = await axios.request<Buffer<ArrayBuffer>>({
      url: href,
      method,
      headers: { "user-agent": USER_AGENT, ...headers },
      data: body,
      ...(this.policy.allowedPrivateHosts.includes(hostname) ? this.privateAgents : this.publicAgents),
      // Through a proxy, the agent would check the proxy's address instead of the target's.
      proxy: false,
      maxRedirects: 0,
      maxContentLength: maxBodyBytes,
      signal,
      responseType: "arraybuffer",
      validateStatus: null,
    });
    return toFetchResponse(response);
  }
}
