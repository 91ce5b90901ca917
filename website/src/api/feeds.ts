import { client, readReply, type Schemas } from "./client";
import type { ApiQuery } from "./query-options";

export type FeedKey = Schemas["FeedKey"];
export type CreatedFeedKey = Schemas["CreatedFeedKey"];

export function getFeedKeyListQuery(id: string): ApiQuery<FeedKey[]> {
  return {
    queryKey: ["surveys", id, "feed-keys"],
    queryFn: async () =>
      (await readReply(client.GET("/surveys/{id}/feed-keys", { params: { path: { id } } }))).items,
  };
}

export function createFeedKey(id: string, key: Schemas["NewFeedKey"]): Promise<CreatedFeedKey> {
  return readReply(client.POST("/surveys/{id}/feed-keys", { params: { path: { id } }, body: key }));
}

export async function revokeFeedKey(id: string, keyId: string): Promise<void> {
  await readReply(client.DELETE("/surveys/{id}/feed-keys/{keyId}", { params: { path: { id, keyId } } }));
}
