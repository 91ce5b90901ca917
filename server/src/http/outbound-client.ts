import axios, { type AxiosResponse } from "axios";
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from "request-filtering-agent";
import { BYTES_PER_MEGABYTE } from "./json-body.ts";

const MAX_RESPONSE_BODY_BYTES = BYTES_PER_MEGABYTE;
const REQUEST_TIMEOUT_MS = 10_000;

export interface OutboundPolicy {
  /** Hosts, as `URL.hostname` gives them, that may resolve to a private or loopback address. */
  allowedPrivateHosts: string[];
  allowsPlainHttp: boolean;
}

interface OutboundRequest {
  method?: string;
  headers?: Record<string, string>;
  body?: unknown;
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
  constructor(readonly policy: OutboundPolicy) {}

  /** Resolves on any status, as `fetch` does. `fetch` itself ignores the agent that filters addresses. */
  async sendRequest(url: string, { method, headers, body }: OutboundRequest = {}): Promise<Response> {
    const { protocol, hostname, href } = new URL(url);
    if (protocol !== "https:" && !(protocol === "http:" && this.policy.allowsPlainHttp)) {
      throw new Error(`outbound request has protocol ${protocol}, expected https:`);
    }
    const agentOptions = { allowPrivateIPAddress: this.policy.allowedPrivateHosts.includes(hostname) };
    const response = await axios.request<Buffer<ArrayBuffer>>({
      url: href,
      method,
      headers,
      data: body,
      httpAgent: new RequestFilteringHttpAgent(agentOptions),
      httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
      // Through a proxy, the agent would check the proxy's address instead of the target's.
      proxy: false,
      maxRedirects: 0,
      maxContentLength: MAX_RESPONSE_BODY_BYTES,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      responseType: "arraybuffer",
      validateStatus: null,
    });
    return toFetchResponse(response);
  }
}
