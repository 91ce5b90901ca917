import type { OutboundClient } from "../../http/outbound-client.ts";
import { BYTES_PER_MEGABYTE } from "../../units.ts";
import { applyCredentials, removeQueryCredentials, type SourceCredentials } from "./credentials.ts";
import { createFailedRequestError, createSourceError } from "./source-errors.ts";

const MAX_REDIRECT_COUNT = 3;
export const MAX_BODY_BYTES = 16 * BYTES_PER_MEGABYTE;
const TIMEOUT_MS = 15_000;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** Fetches from one layer's source with its credentials. Every failure is `layer_source_unavailable`. */
export class SourceClient {
  constructor(
    private readonly outboundClient: OutboundClient,
    private readonly credentials: SourceCredentials | null,
  ) {}

  async fetchContent(url: URL): Promise<Buffer> {
    return this.readContent(await this.followRedirects(url, MAX_BODY_BYTES));
  }

  /** Returns null where a tile cache has no tile. */
  async fetchOptionalContent(url: URL, maxBodyBytes = MAX_BODY_BYTES): Promise<Buffer | null> {
    const response = await this.followRedirects(url, maxBodyBytes);
    return response.status === 404 || response.status === 204 ? null : this.readContent(response);
  }

  private async readContent(response: Response): Promise<Buffer> {
    const { ok, status } = response;
    if (!ok) throw createSourceError(`answered with status ${status}`, { reason: "source_status", status });
    return Buffer.from(await response.arrayBuffer());
  }

  private async followRedirects(sourceUrl: URL, maxBodyBytes: number): Promise<Response> {
    let { url, headers } = applyCredentials(sourceUrl, this.credentials);
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
      const response = await this.sendRequest(url, headers, maxBodyBytes);
      const location = response.headers.get("Location");
      if (!REDIRECT_STATUSES.includes(response.status) || location === null || !URL.canParse(location, url))
        return response;
      const target = new URL(location, url);
      if (target.origin === sourceUrl.origin) {
        url = target.href;
      } else {
        // Credentials are for the source's origin alone, and a redirect often repeats the request's query.
        url = removeQueryCredentials(target, this.credentials).href;
        headers = {};
      }
    }
    throw createSourceError(`redirected more than ${MAX_REDIRECT_COUNT} times`, {
      reason: "source_redirect_loop",
    });
  }

  private async sendRequest(
    url: string,
    headers: Record<string, string>,
    maxBodyBytes: number,
  ): Promise<Response> {
    try {
      return await this.outboundClient.sendRequest(url, { headers, maxBodyBytes, timeoutMs: TIMEOUT_MS });
    } catch (error) {
      throw createFailedRequestError(error);
    }
  }
}
