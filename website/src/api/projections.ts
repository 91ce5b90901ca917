import { client, readReply, type Schemas } from "./client";
import type { ApiQuery } from "./query-options";

export type Projection = Schemas["Projection"];

export const WEB_MERCATOR_WKID = 3857;
export const WGS84_WKID = 4326;

export function getProjectionQuery(wkid: number): ApiQuery<Projection> {
  return {
    queryKey: ["projections", wkid],
    queryFn: () => readReply(client.GET("/projections/{wkid}", { params: { path: { wkid } } })),
    staleTime: "static",
  };
}

export function getProjectionSearchQuery(q: string): ApiQuery<Projection[]> {
  return {
    queryKey: ["projections", { q }],
    queryFn: async () => (await readReply(client.GET("/projections", { params: { query: { q } } }))).items,
    staleTime: "static",
  };
}

export function formatProjectionCode({ wkid, epsgCode }: Projection): string {
  return epsgCode === null ? `ESRI:${wkid}` : `EPSG:${epsgCode}`;
}
