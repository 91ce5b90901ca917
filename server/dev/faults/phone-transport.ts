import { randomInt } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

const REQUEST_TIMEOUT_MS = 30_000;
/** A hundredth of the app's 30 s, 2 min and 10 min. After the last, the user's Retry starts the schedule again. */
const RETRY_DELAYS_MS = [300, 1_200, 6_000];

export interface PhoneRequest {
  method: "POST" | "PUT";
  path: string;
  body: FormData | object;
}

/** Sends the phones' requests, each attempt to a random server as a load balancer would, and counts the outcomes. */
export class PhoneTransport {
  /** By status, or "dropped" for a refused or closed connection. */
  readonly countsByOutcome = new Map<string, number>();
  retryCount = 0;

  constructor(
    private readonly baseUrls: string[],
    private readonly token: string,
    private readonly abortSignal: AbortSignal,
  ) {}

  /** Returns the body of the first success. Rejects on any reply that an outage does not justify. */
  async sendUntilAcknowledged(request: PhoneRequest): Promise<unknown> {
    for (let attemptIndex = 0; ; attemptIndex++) {
      const reply = await this.sendRequest(request);
      const outcome = String(reply?.response.status ?? "dropped");
      this.countsByOutcome.set(outcome, (this.countsByOutcome.get(outcome) ?? 0) + 1);
      if (reply?.response.ok) return JSON.parse(reply.text);
      if (reply && !(reply.response.status === 503 && reply.response.headers.has("Retry-After"))) {
        throw new Error(`${request.method} ${request.path}: status ${outcome}, body ${reply.text}`);
      }
      this.retryCount++;
      await sleep(RETRY_DELAYS_MS[attemptIndex % RETRY_DELAYS_MS.length], undefined, {
        signal: this.abortSignal,
      });
    }
  }

  /** Returns undefined if the connection fails. */
  private async sendRequest({
    method,
    path,
    body,
  }: PhoneRequest): Promise<{ response: Response; text: string } | undefined> {
    const url = new URL(path, this.baseUrls[randomInt(this.baseUrls.length)]);
    const isForm = body instanceof FormData;
    const headers = {
      authorization: `Bearer ${this.token}`,
      ...(!isForm && { "content-type": "application/json" }),
    };
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(url, {
        method,
        headers,
        body: isForm ? body : JSON.stringify(body),
        signal,
      });
      return { response, text: await response.text() };
    } catch (cause) {
      if (!signal.aborted) return undefined;
      throw new Error(`${method} ${path}: no reply within ${REQUEST_TIMEOUT_MS} ms`, { cause });
    }
  }
}
