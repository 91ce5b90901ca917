import type { IncomingHttpHeaders, ServerResponse } from "node:http";
import { text } from "node:stream/consumers";
import { Webhook as Verifier } from "standardwebhooks";
import { vi } from "vitest";
import type { Clock } from "../../src/clock.ts";
import type { WebhookDispatcher } from "../../src/modules/webhooks/dispatcher.ts";
import type {
  DeliverySummary,
  NewWebhook,
  Webhook,
  WebhookSecret,
} from "../../src/modules/webhooks/schemas.ts";
import { createServices } from "../../src/services.ts";
import { buildDefinition, buildQuestion } from "./factories.ts";
import { test as baseTest, type Client } from "./fixtures.ts";
import { getBaseUrl, startLoopbackServer } from "./loopback-server.ts";
import { createPublishedSurvey } from "./requests.ts";

const WAIT_TIMEOUT_MS = 15_000;

export interface ReceivedRequest {
  headers: IncomingHttpHeaders;
  body: string;
}

/** A webhook endpoint on loopback, which records its requests. */
export class Receiver {
  readonly requests: ReceivedRequest[] = [];
  url = "";
  private sendReply = (response: ServerResponse): unknown => response.end("ok");

  static async start(): Promise<Receiver> {
    const receiver = new Receiver();
    const server = await startLoopbackServer(async (request, response) => {
      receiver.requests.push({ headers: request.headers, body: await text(request) });
      receiver.sendReply(response);
    });
    receiver.url = `${getBaseUrl(server)}/hook`;
    return receiver;
  }

  setReply(status: number, body = "", headers: Record<string, string> = {}): void {
    this.sendReply = (response) => response.writeHead(status, headers).end(body);
  }

  /** Sends `status` and `bodyStart`, and never ends the body. */
  setStalledReply(status: number, bodyStart: string): void {
    this.sendReply = (response) => response.writeHead(status).write(bodyStart);
  }

  disableReplies(): void {
    this.sendReply = () => undefined;
  }

  listPayloads() {
    return this.requests.map(({ body }) => JSON.parse(body));
  }

  async waitForRequestCount(count: number): Promise<void> {
    await vi.waitUntil(() => this.requests.length >= count, WAIT_TIMEOUT_MS);
  }
}

export async function createWebhook(
  admin: Client,
  surveyId: string,
  overrides: Partial<NewWebhook> & { url: string },
): Promise<Webhook & WebhookSecret> {
  const newWebhook = { events: ["add", "edit"], ...overrides };
  const { body: webhook } = await admin.post(`/surveys/${surveyId}/webhooks`).send(newWebhook).expect(201);
  return webhook;
}

export async function listDeliveries(admin: Client, webhookId: string): Promise<DeliverySummary[]> {
  const { body: page } = await admin.get(`/webhooks/${webhookId}/deliveries`).expect(200);
  return page.items;
}

export async function setPaused(admin: Client, webhookId: string, isPaused: boolean): Promise<void> {
  await admin.patch(`/webhooks/${webhookId}`).send({ isPaused }).expect(200);
}

/** Returns the parsed payload or throws. The library checks the timestamp against the system time. */
export function verifyRequest(secret: string, { headers, body }: ReceivedRequest, clock: Clock): unknown {
  vi.setSystemTime(clock.getCurrentTime());
  try {
    const headerEntries = Object.entries(headers).map(([name, value]) => [name, String(value)]);
    return new Verifier(secret).verify(body, Object.fromEntries(headerEntries));
  } finally {
    vi.useRealTimers();
  }
}

interface WebhookFixtures {
  /** Allows edits, and has the questions `species`, `photo` and `signature`. */
  surveyId: string;
  receiver: Receiver;
  /** Sends the survey's add and edit events to `receiver`. */
  webhook: Webhook & WebhookSecret;
  dispatcher: WebhookDispatcher;
  /** That of a second server on the same database. */
  otherDispatcher: WebhookDispatcher;
}

async function provideDispatcher({ dependencies }, provide): Promise<void> {
  const { webhookDispatcher } = createServices(dependencies);
  await provide(webhookDispatcher);
  await webhookDispatcher.stopPolling(0);
}

export const test = baseTest.extend<WebhookFixtures>({
  surveyId: async ({ admin }, provide) => {
    const questions = [
      buildQuestion("species"),
      buildQuestion("photo", { type: "photo" }),
      buildQuestion("signature", { type: "signature" }),
    ];
    await provide(
      await createPublishedSurvey(admin, { definition: buildDefinition({ questions }), allowEdit: true }),
    );
  },
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  receiver: async ({}, provide) => provide(await Receiver.start()),
  webhook: async ({ admin, surveyId, receiver }, provide) =>
    provide(await createWebhook(admin, surveyId, { url: receiver.url })),
  dispatcher: provideDispatcher,
  otherDispatcher: provideDispatcher,
});
