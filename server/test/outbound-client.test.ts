import { once } from "node:events";
import type { Server } from "node:http";
import { describe, expect, test } from "vitest";
import { describeRequestFailure, OutboundClient } from "../src/http/outbound-client.ts";
import { BYTES_PER_MEGABYTE } from "../src/units.ts";
import { getBaseUrl, LOOPBACK_POLICY, startLoopbackServer } from "./support/loopback-server.ts";

/** Returns the URL of a server that answers every request in the same way. */
async function startTargetServer({ status = 200, headers = {}, body = "content" } = {}): Promise<string> {
  return getBaseUrl(
    await startLoopbackServer((_request, response) => response.writeHead(status, headers).end(body)),
  );
}

test.each(["http://127.0.0.1", "http://localhost", "https://127.0.0.1", "https://localhost"])(
  "refuses %s when no host is allowed",
  async (origin) => {
    const { port } = new URL(await startTargetServer());
    const client = new OutboundClient({ ...LOOPBACK_POLICY, allowedPrivateHosts: [] });

    await expect(client.sendRequest(`${origin}:${port}`)).rejects.toThrow("private IP address");
  },
);

test("refuses another name for an allowed host's address", async () => {
  const { port } = new URL(await startTargetServer());

  const result = new OutboundClient(LOOPBACK_POLICY).sendRequest(`http://localhost:${port}`);

  await expect(result).rejects.toThrow("private IP address");
});

test("refuses plain HTTP to an allowed host", async () => {
  const client = new OutboundClient({ ...LOOPBACK_POLICY, allowsPlainHttp: false });

  await expect(client.sendRequest(await startTargetServer())).rejects.toThrow("expected an https: URL");
});

test("refuses a body over 1 MB", async () => {
  const url = await startTargetServer({ body: "a".repeat(BYTES_PER_MEGABYTE + 1) });

  await expect(new OutboundClient(LOOPBACK_POLICY).sendRequest(url)).rejects.toThrow("too large");
});

test("reports a body that ends before its Content-Length", async () => {
  const server = await startLoopbackServer((_request, response) => {
    response.writeHead(200, { "content-length": 100 }).write("partial", () => response.destroy());
  });

  const result = new OutboundClient(LOOPBACK_POLICY).sendRequest(getBaseUrl(server));

  expect(await result.catch(describeRequestFailure)).toBe("reply is incomplete or too large");
});

test("reports a body that stalls as a timeout", async () => {
  const server = await startLoopbackServer((_request, response) => response.write("partial"));

  const result = new OutboundClient(LOOPBACK_POLICY).sendRequest(getBaseUrl(server), { timeoutMs: 500 });

  expect(await result.catch(describeRequestFailure)).toBe("timeout");
});

describe("with truncatesBody", () => {
  function sendTruncatingRequest(server: Server): Promise<Response> {
    return new OutboundClient(LOOPBACK_POLICY).sendRequest(getBaseUrl(server), { truncatesBody: true });
  }

  test("returns the status of a reply that ends before its Content-Length", async () => {
    const server = await startLoopbackServer((_request, response) => {
      response.writeHead(202, { "content-length": 100 }).write("partial", () => response.destroy());
    });

    expect((await sendTruncatingRequest(server)).status).toBe(202);
  });

  test.each(["identity", "gzip"])(
    "closes the connection when a body in %s encoding stalls",
    async (encoding) => {
      const server = await startLoopbackServer((_request, response) => {
        response.writeHead(202, { "content-encoding": encoding }).flushHeaders();
      });
      const connectionClosed = once(server, "connection").then(([socket]) => once(socket, "close"));

      const response = await sendTruncatingRequest(server);

      expect(response.status).toBe(202);
      await expect(connectionClosed).resolves.toBeDefined();
    },
  );
});

test("reports a status that HTTP does not define", async () => {
  const result = new OutboundClient(LOOPBACK_POLICY).sendRequest(await startTargetServer({ status: 999 }));

  expect(await result.catch(describeRequestFailure)).toBe("reply has the invalid status 999");
});

test("does not follow a redirect", async () => {
  const url = await startTargetServer({ status: 302, headers: { Location: await startTargetServer() } });

  const response = await new OutboundClient(LOOPBACK_POLICY).sendRequest(url);

  expect(response.status).toBe(302);
});

test("returns the body from an allowed host", async () => {
  const response = await new OutboundClient(LOOPBACK_POLICY).sendRequest(await startTargetServer());

  expect(await response.text()).toBe("content");
});
