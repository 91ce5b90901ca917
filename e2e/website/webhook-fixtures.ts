import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { z } from "zod";
import type { AdminClient } from "@/dev/admin-client";
import { submitAnswers } from "../support/responses";
import type { WebsiteDriver } from "../support/website-driver";

/** A webhook endpoint on loopback, which records its requests. */
export class Receiver {
  readonly requests: { webhookId: unknown; body: string }[] = [];
  reply = { status: 200, body: "ok" };

  private readonly server = createServer(async (request, response) => {
    const webhookId = request.headers["webhook-id"];
    this.requests.push({ webhookId, body: await text(request) });
    response.writeHead(this.reply.status).end(this.reply.body);
  });

  async startServer() {
    await once(this.server.listen(0, "127.0.0.1"), "listening");
  }

  stopServer() {
    this.server.close().closeAllConnections();
  }

  get url() {
    const { port } = z.object({ port: z.int() }).parse(this.server.address());
    return `http://127.0.0.1:${port}/work-orders`;
  }
}

// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
export async function provideReceiver({}, provide: (receiver: Receiver) => Promise<void>) {
  const receiver = new Receiver();
  await receiver.startServer();
  await provide(receiver);
  receiver.stopServer();
}

/** Leaves the new webhook's secret on screen. */
export async function addWebhook(site: WebsiteDriver, url: string) {
  await site.pressButton("New webhook");
  await site.fillField("Endpoint address", url);
  await site.pressDialogButton("Add webhook");
  await site.getButton("Copy: Secret").waitFor();
}

/** For the survey `ROAD_DEFECTS`. */
export function submitDefect(admin: AdminClient, surveyId: string) {
  const location = { lat: 52.73, lon: -4.08, accuracyM: 4, source: "gps" } as const;
  return submitAnswers(admin, surveyId, { location, defect_type: "crack" });
}
