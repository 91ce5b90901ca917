import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import { onTestFinished } from "vitest";
import { z } from "zod";
import type { OutboundPolicy } from "../../src/http/outbound-client.ts";

export const LOOPBACK_POLICY: OutboundPolicy = { allowedPrivateHosts: ["127.0.0.1"], allowsPlainHttp: true };

export async function listenOnLoopback(server: Server): Promise<Server> {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return server;
}

export function getBaseUrl(server: Server): string {
  const { port } = z.object({ port: z.int() }).parse(server.address());
  return `http://127.0.0.1:${port}`;
}

/** The server closes when the current test ends. */
export function startLoopbackServer(requestListener: RequestListener): Promise<Server> {
  const server = createServer(requestListener);
  onTestFinished(() => server.close().closeAllConnections());
  return listenOnLoopback(server);
}
