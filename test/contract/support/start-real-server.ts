import getPort from "get-port";
import { startTileSource } from "@/dev/fake-tile-source/http-server";
import { seedDemoMap } from "@/dev/seed-demo-map";
import { startTemporaryServer } from "@/dev/temporary-server";

/** The real server, with a tile source for the demo map's layers. */
export async function startRealServer() {
  const { baseUrl, admin, stopServer } = await startTemporaryServer();
  const tileSource = await startTileSource(await getPort());
  return {
    baseUrl,
    admin,
    addDemoMap: () => seedDemoMap(admin, tileSource),
    stopServer: () => stopServer().finally(tileSource.stopTileSource),
  };
}
