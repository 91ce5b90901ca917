import { buildFileBody, client, readReply, type Schemas } from "./client";
import type { ApiQuery } from "./query-options";

export type WebMap = Schemas["WebMap"];
export type Layer = Schemas["Layer"];

export const webMapListQuery: ApiQuery<WebMap[]> = {
  queryKey: ["web-maps"],
  queryFn: async () => (await readReply(client.GET("/web-maps"))).items,
};

/** The operator's base layer, which a map without its own shows. */
export const defaultLayerQuery: ApiQuery<Schemas["MapLayer"] | null> = {
  queryKey: ["default-layer"],
  queryFn: async () => (await readReply(client.GET("/default-layer"))).layer,
  staleTime: "static",
};

export function getWebMapQuery(id: string): ApiQuery<WebMap> {
  return {
    queryKey: ["web-maps", id],
    queryFn: () => readReply(client.GET("/web-maps/{id}", { params: { path: { id } } })),
  };
}

export function createWebMap(webMap: Schemas["NewWebMap"]): Promise<WebMap> {
  return readReply(client.POST("/web-maps", { body: webMap }));
}

export function updateWebMap(id: string, update: Schemas["WebMapUpdate"]): Promise<WebMap> {
  return readReply(client.PATCH("/web-maps/{id}", { params: { path: { id } }, body: update }));
}

export async function deleteWebMap(id: string): Promise<void> {
  await readReply(client.DELETE("/web-maps/{id}", { params: { path: { id } } }));
}

export function createLayer(webMapId: string, layer: Schemas["NewLayer"]): Promise<Layer> {
  return readReply(client.POST("/web-maps/{id}/layers", { params: { path: { id: webMapId } }, body: layer }));
}

export function updateLayer(id: string, update: Schemas["LayerUpdate"]): Promise<Layer> {
  return readReply(client.PATCH("/layers/{id}", { params: { path: { id } }, body: update }));
}

export function replaceLayerFeatures(id: string, file: File): Promise<Layer> {
  return readReply(client.PUT("/layers/{id}/features", { params: { path: { id } }, ...buildFileBody(file) }));
}

export async function deleteLayer(id: string): Promise<void> {
  await readReply(client.DELETE("/layers/{id}", { params: { path: { id } } }));
}
