import { client, readReply, type Schemas } from "./client";
import type { ApiQuery } from "./query-options";

export type Group = Schemas["Group"];

export const groupListQuery: ApiQuery<Group[]> = {
  queryKey: ["groups"],
  queryFn: async () => (await readReply(client.GET("/groups"))).items,
};

export function createGroup(group: Schemas["NewGroup"]): Promise<Group> {
  return readReply(client.POST("/groups", { body: group }));
}

export function updateGroup(id: string, update: Schemas["GroupUpdate"]): Promise<Group> {
  return readReply(client.PATCH("/groups/{id}", { params: { path: { id } }, body: update }));
}

export async function deleteGroup(id: string): Promise<void> {
  await readReply(client.DELETE("/groups/{id}", { params: { path: { id } } }));
}
