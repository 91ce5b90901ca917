import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { onTestFinished } from "vitest";

export interface DatabaseProxy {
  databaseUrl: string;
  /** "stopped" closes a connection when its client sends anything; "frozen" discards what it sends. */
  state: "running" | "stopped" | "frozen";
}

/** Forwards loopback connections to the PostgreSQL server at `databaseUrl` until the current test ends. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const clientSockets: Socket[] = [];
  const server = createServer((clientSocket) => {
    const databaseSocket = connect(target);
    clientSockets.push(clientSocket);
    databaseSocket.on("error", () => clientSocket.destroy()).pipe(clientSocket);
    clientSocket.on("error", () => databaseSocket.destroy()).on("close", () => databaseSocket.destroy());
    clientSocket.on("data", (chunk) => {
      if (proxy.state === "running") databaseSocket.write(chunk);
      if (proxy.state === "stopped") clientSocket.destroy();
    });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => {
    server.close();
    for (const socket of clientSockets) socket.destroy();
  });

  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  const proxy: DatabaseProxy = { databaseUrl: url.href, state: "running" };
  return proxy;
}
