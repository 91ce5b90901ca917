import { once } from "node:events";
import { readFile } from "node:fs/promises";
import type { IncomingMessage } from "node:http";
import { createServer } from "node:https";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { z } from "zod";
import { runProgram } from "./commands.ts";

const payloadSchema = z.object({ type: z.string(), data: z.object({ id: z.string() }) });

export interface WebhookReceiver {
  url: string;
  certificatePath: string;
  /** "TYPE RESPONSE_ID" by `webhook-id`, which a repeated delivery of an event shares. */
  eventsById: Map<string, string>;
  close(): void;
}

/** Listens on loopback with a self-signed certificate, because the production build sends only to https. */
export async function startWebhookReceiver(directory: string): Promise<WebhookReceiver> {
  const keyPath = join(directory, "key.pem");
  const certificatePath = join(directory, "certificate.pem");
  await runProgram("openssl", [
    ...["req", "-x509", "-newkey", "rsa:2048", "-nodes", "-days", "1", "-subj", "/CN=127.0.0.1"],
    ...["-addext", "subjectAltName=IP:127.0.0.1", "-keyout", keyPath, "-out", certificatePath],
  ]);

  const eventsById = new Map<string, string>();
  async function recordEvent(request: IncomingMessage): Promise<void> {
    const { type, data } = payloadSchema.parse(await json(request));
    eventsById.set(String(request.headers["webhook-id"]), `${type} ${data.id}`);
  }

  const credentials = { key: await readFile(keyPath), cert: await readFile(certificatePath) };
  const server = createServer(credentials, (request, response) => {
    // A killed server leaves its request incomplete.
    recordEvent(request).then(
      () => response.end(),
      () => response.destroy(),
    );
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = z.object({ port: z.int() }).parse(server.address());
  const closeServer = (): void => server.close().closeAllConnections();
  return { url: `https://127.0.0.1:${port}`, certificatePath, eventsById, close: closeServer };
}
