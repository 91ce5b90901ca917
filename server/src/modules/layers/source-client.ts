import { AxiosError, isAxiosError } from "axios";
import { describeRequestFailure, type OutboundClient } from "../../http/outbound-client.ts";
import { ProblemError } from "../../http/problem.ts";
import type { Refusal } from "../../http/refusal.ts";
import { BYTES_PER_MEGABYTE } from "../../units.ts";
import { applyCredentials, removeQueryCredentials, type SourceCredentials } from "./credentials.ts";

const MAX_REDIRECT_COUNT = 3;
export const MAX_BODY_BYTES = 16 * BYTES_PER_MEGABYTE;
const TIMEOUT_MS = 15_000;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** `cause` must quote nothing from the source's URL or reply: both can hold credentials. */
export function createSourceError(cause: string, refusal: Refusal): ProblemError {
  return new ProblemError("layer_source_unavailable", `layer source ${cause}`, { refusal });
}

export function createInvalidSourceError(detail: string, refusal: Refusal): ProblemError {
  return new ProblemError("invalid_layer_source", detail, { refusal });
}

function classifyRequestFailure(error: unknown): Refusal {
  if (!isAxiosError(error)) return { reason: "source_unreadable" };
  const { code } = error;
  // The filtering agent's refusal has no code.
  if (code === undefined) return { reason: "source_private_address" };
  if (code === "ENOTFOUND" || code === "EAI_AGAIN") return { reason: "source_unknown_host" };
  if (code === AxiosError.ERR_CANCELED || code === "ETIMEDOUT") return { reason: "source_timeout" };
  if (code.startsWith("ECONN")) return { reason: "source_connection_failed" };
  if (/CERT|TLS|SSL|SIGNATURE/.test(code)) return { reason: "source_certificate_invalid" };
  return { reason: "source_unreadable" };
}

/** Replaces a URL's parameters of the same names in any letter case, which WMS ignores. Null removes one. */
export function setQueryParameters(baseUrl: string | URL, parameters: Record<string, string | null>): URL {
  const url = new URL(baseUrl);
  const replacedNames = Object.keys(parameters).map((name) => name.toLowerCase());
  const keptEntries = [...url.searchParams].filter(([name]) => !replacedNames.includes(name.toLowerCase()));
  const query = new URLSearchParams(keptEntries);
  for (const [name, value] of Object.entries(parameters)) {
    if (value !== null) query.append(name, value);
  }
  // WMS requires a list's commas to be literal, and ArcGIS's WMS does not read "+" as a space.
  url.search = query.toString().replaceAll("%2C", ",").replaceAll("+", "%20");
  return url;
}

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
      throw createSourceError(
        `request failed (${describeRequestFailure(error)})`,
        classifyRequestFailure(error),
      );
    }
  }
}
