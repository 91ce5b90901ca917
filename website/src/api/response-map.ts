import { client, readReply, type Schemas } from "./client";
import type { ResponseFilter } from "./datasets";
import type { ApiQuery } from "./query-options";

export type BoundingBox = Schemas["BoundingBox"];
export type MapPoint = Schemas["ResponseMapPoint"];
export type MapSummary = Schemas["ResponseMapSummary"];

export interface MapRequest {
  filter: ResponseFilter;
  colorQuestionName: string | undefined;
}

export interface MapWindow {
  area: BoundingBox;
  zoom: number;
}

export function getMapSummaryQuery(id: string, body: MapRequest): ApiQuery<MapSummary> {
  return {
    queryKey: ["surveys", id, "map-summary", body],
    queryFn: ({ signal }) =>
      readReply(client.POST("/surveys/{id}/map-summary", { params: { path: { id } }, body, signal })),
  };
}

export function getMapPointsQuery(id: string, body: MapRequest & MapWindow): ApiQuery<MapPoint[]> {
  return {
    queryKey: ["surveys", id, "map-points", body],
    queryFn: async ({ signal }) =>
      (await readReply(client.POST("/surveys/{id}/map-points", { params: { path: { id } }, body, signal })))
        .items,
  };
}
