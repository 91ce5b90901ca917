import { FakeNetworkMonitor } from "@/dev/fakes/fake-network-monitor";
import type { Runtime } from "../runtime/runtime";
import { sendRequest, sendTruncatedRequest, type HttpReply, type HttpRequest } from "./http-transport";

const MAX_LATENCY_MS = 10_000;
const MIN_LATE_DELIVERY_MS = MAX_LATENCY_MS;
const MAX_LATE_DELIVERY_MS = 900_000;
const MAX_RETRY_AFTER_SECONDS = 1800;
const CAPTIVE_PORTAL_BODIES = ["<html>Accept the terms to continue</html>", '{"captive":true}', ""];

/** The phone sees a `reset` at once, and a `stall` only through its own timeout. */
type ConnectionFailure = "reset" | "stall";

export interface Exchange {
  request: HttpRequest;
  outcome: HttpReply | ConnectionFailure;
}

/** The id of the response that `request` reads or writes, if any. */
export function findResponseId({ url, body }: HttpRequest): string | undefined {
  return (/\/responses\/([\w-]+)/.exec(url) ?? /^\{"id":"([\w-]+)"/.exec(body.toString()))?.[1];
}

/** Omits the ids that the server generates, which differ between runs of a seed. */
function describeRequest(request: HttpRequest): string {
  const route = new URL(request.url).pathname.replace(/^\/(surveys|responses|public)\/[\w-]+/, "/$1/:id");
  return `${request.method} ${route} ${findResponseId(request) ?? ""}`;
}

function buildProxyReply(status: number, headers: HttpReply["headers"] = {}): HttpReply {
  return { status, headers, body: `<html>Error ${status}</html>` };
}

/** The link between the phone and the real server. A request on it outlives the process that sent it. */
export class FaultyNetwork {
  readonly monitor = new FakeNetworkMonitor();
  readonly exchanges: Exchange[] = [];

  constructor(private readonly runtime: Runtime) {}

  async transmitRequest(request: HttpRequest): Promise<Exchange["outcome"]> {
    const serverOutcome = (await this.traverseLink()) ? await this.deliverWithFaults(request) : "reset";
    const outcome = (await this.traverseLink()) ? serverOutcome : "reset";
    this.exchanges.push({ request, outcome });
    const outcomeName = typeof outcome === "string" ? outcome : String(outcome.status);
    this.runtime.log.recordEvent("request", outcomeName, describeRequest(request));
    return outcome;
  }

  /** Resolves to false when the phone is offline. */
  private async traverseLink(): Promise<boolean> {
    const { scheduler, random } = this.runtime;
    await scheduler.waitForDuration(random.drawLogUniform(MAX_LATENCY_MS));
    return (await this.monitor.getState()).status !== "offline";
  }

  private async deliverWithFaults(request: HttpRequest): Promise<Exchange["outcome"]> {
    const { faults, random, scheduler } = this.runtime;
    const description = describeRequest(request);
    const connectionFailure = random.drawItem<ConnectionFailure>(["reset", "reset", "stall"]);

    const proxyReply = this.drawProxyReply(description);
    if (proxyReply) return proxyReply;
    if (faults.drawFault("droppedRequest", description)) return connectionFailure;
    if (faults.drawFault("lateRequest", description)) {
      scheduler.startTimer(
        () => this.deliverLate(request),
        MIN_LATE_DELIVERY_MS + random.drawLogUniform(MAX_LATE_DELIVERY_MS),
      );
      return connectionFailure;
    }
    if (request.url.endsWith("/attachments") && faults.drawFault("cutUpload", description)) {
      await scheduler.runRealIo(() => sendTruncatedRequest(request, random.drawFraction()));
      return connectionFailure;
    }
    if (request.authorization && faults.drawFault("revokedToken", description))
      await this.revokeToken(request);

    const reply = await scheduler.runRealIo(() => this.deliverRequest(request));
    if (faults.drawFault("lostReply", description)) return connectionFailure;
    return faults.drawFault("status5xxAfterDelivery", description) ? buildProxyReply(504) : reply;
  }

  private drawProxyReply(description: string): HttpReply | undefined {
    const { faults, random } = this.runtime;
    if (faults.drawFault("captivePortal", description))
      return { status: 200, headers: {}, body: random.drawItem(CAPTIVE_PORTAL_BODIES) };
    if (faults.drawFault("status401", description)) return buildProxyReply(401);
    if (faults.drawFault("status429", description))
      return buildProxyReply(429, { "retry-after": String(random.drawLogUniform(MAX_RETRY_AFTER_SECONDS)) });
    if (faults.drawFault("status5xx", description)) return buildProxyReply(random.drawItem([500, 502, 503]));
    return undefined;
  }

  private async deliverLate(request: HttpRequest): Promise<void> {
    const { status } = await this.deliverRequest(request);
    this.runtime.log.recordEvent("request", `${status} (late)`, describeRequest(request));
  }

  private async deliverRequest(request: HttpRequest): Promise<HttpReply> {
    const reply = await sendRequest(request);
    // A retry would otherwise hide the server's own error among the injected ones.
    if (reply.status >= 500)
      this.runtime.log.recordViolation("unexpectedError", `${describeRequest(request)}: ${reply.body}`);
    return reply;
  }

  private async revokeToken(request: HttpRequest): Promise<void> {
    const url = new URL("/auth/logout", request.url).href;
    const logoutRequest = { ...request, method: "POST", url, body: Buffer.alloc(0) };
    await this.runtime.scheduler.runRealIo(() => this.deliverRequest(logoutRequest));
  }
}
