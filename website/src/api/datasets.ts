import { client, readReply, type Schemas } from "./client";
import type { ApiQuery } from "./query-options";

export type Dataset = Schemas["DatasetDescription"];
export type DatasetQuestion = Schemas["DatasetQuestion"];
export type ResponseFilter = Schemas["ResponseFilter"];

/** Changes only when `latestVersion` does. */
export function getDatasetQuery(id: string, latestVersion: number | null): ApiQuery<Dataset> {
  return {
    queryKey: ["surveys", id, "dataset", latestVersion],
    queryFn: () => readReply(client.GET("/surveys/{id}/dataset", { params: { path: { id } } })),
    staleTime: "static",
  };
}
