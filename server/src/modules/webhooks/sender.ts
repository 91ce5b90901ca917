import type { Clock } from "../../clock.ts";
import { describeRequestFailure, type OutboundClient } from "../../http/outbound-client.ts";
import type { DeliveryAttempt } from "./schemas.ts";
import { buildSignatureHeaders, type SigningSecrets } from "./signature.ts";

export const REQUEST_TIMEOUT_MS = 15_000;
const MAX_EXCERPT_LENGTH = 500;

type Endpoint = SigningSecrets & { url: string };

export interface SendResult {
  attempt: DeliveryAttempt;
  /** The reply's Retry-After header. */
  retryAfter: string | null;
}

type Outcome = Omit<DeliveryAttempt, "startedAt" | "durationMs"> & Pick<SendResult, "retryAfter">;

/** jsonb holds neither a NUL character nor half of a surrogate pair. */
function getExcerpt(text: string): string {
  return text.slice(0, MAX_EXCERPT_LENGTH).replaceAll("\0", "\uFFFD").toWellFormed();
}

/** Makes one signed request. An endpoint's failure is a result, never an exception. */
export class WebhookSender {
  private readonly activeRequests = new Set<AbortController>();

  constructor(
    private readonly outboundClient: OutboundClient,
    private readonly clock: Clock,
  ) {}

  async sendPayload(endpoint: Endpoint, message: { id: string; payload: string }): Promise<SendResult> {
    const now = this.clock.getCurrentTime();
    const headers = { "content-type": "application/json", ...buildSignatureHeaders(endpoint, message, now) };
    const startTimeMs = performance.now();
    const { retryAfter, ...outcome } = await this.sendRequest(endpoint.url, headers, message.payload);
    const durationMs = Math.round(performance.now() - startTimeMs);
    return { attempt: { startedAt: now.toISOString(), durationMs, ...outcome }, retryAfter };
  }

  abortRequests(): void {
    for (const controller of this.activeRequests) controller.abort("server stopped");
  }

  private async sendRequest(url: string, headers: Record<string, string>, payload: string): Promise<Outcome> {
    const controller = new AbortController();
    const { signal } = controller;
    const timeout = setTimeout(() => controller.abort("timeout"), REQUEST_TIMEOUT_MS);
    this.activeRequests.add(controller);
    try {
      // A Buffer, because axios would parse a string before it sent it.
      const body = Buffer.from(payload);
      const reply = await this.outboundClient.sendRequest(url, {
        method: "POST",
        headers,
        body,
        signal,
        // Standard Webhooks judges an attempt by its status alone.
        truncatesBody: true,
      });
      return {
        isSuccessful: reply.ok,
        statusCode: reply.status,
        replyExcerpt: getExcerpt(await reply.text()),
        error: null,
        retryAfter: reply.headers.get("Retry-After"),
      };
    } catch (cause) {
      const error = signal.aborted ? String(signal.reason) : describeRequestFailure(cause);
      return { isSuccessful: false, statusCode: null, replyExcerpt: "", error, retryAfter: null };
    } finally {
      clearTimeout(timeout);
      this.activeRequests.delete(controller);
    }
  }
}
