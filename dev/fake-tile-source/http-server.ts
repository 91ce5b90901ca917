import { once } from "node:events";
import express, { type Request, type Response } from "express";
import QuickLRU from "quick-lru";
import { renderStreetMapTile } from "./street-map";
import { tileAddressSchema } from "./tile-address";
import { handleWmsRequest, type TypedContent } from "./wms";

const HOST = "127.0.0.1";
const MAX_ZOOM = 20;
const MAX_MEMOIZED_REPLY_COUNT = 2000;

export interface TileSource {
  /** A template with `{z}`, `{x}` and `{y}`. */
  xyzUrl: string;
  wmsUrl: string;
  stopTileSource: () => void;
}

/** Serves the street map as XYZ tiles and the survey plan as a WMS, on loopback only. */
export async function startTileSource(port: number): Promise<TileSource> {
  const origin = `http://${HOST}:${port}`;
  const repliesByUrl = new QuickLRU<string, TypedContent>({ maxSize: MAX_MEMOIZED_REPLY_COUNT });

  async function sendMemoizedReply(
    { url }: Request,
    response: Response,
    buildReply: () => Promise<TypedContent>,
  ): Promise<void> {
    const reply = repliesByUrl.get(url) ?? (await buildReply());
    repliesByUrl.set(url, reply);
    response.type(reply.mime).send(reply.content);
  }

  const httpServer = express()
    .get("/tiles/:z/:x/:y.png", (request, response) => {
      const address = tileAddressSchema.safeParse(request.params).data;
      if (!address || address.z > MAX_ZOOM) return response.sendStatus(404);
      return sendMemoizedReply(request, response, async () => ({
        mime: "image/png",
        content: await renderStreetMapTile(address),
      }));
    })
    .get("/wms", (request, response) =>
      sendMemoizedReply(request, response, () => handleWmsRequest(new URL(request.url, origin))),
    )
    .listen(port, HOST);
  await once(httpServer, "listening");
  return {
    xyzUrl: `${origin}/tiles/{z}/{x}/{y}.png`,
    wmsUrl: `${origin}/wms`,
    stopTileSource: () => httpServer.close().closeAllConnections(),
  };
}
