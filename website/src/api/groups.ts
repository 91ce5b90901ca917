import { client, readReply, type Schemas } from "./client";
import type { ApiQuery } from "./query-options";

export type Group = Schemas["Group"];

export const groupListQuery: ApiQuery<Group[]> = {
  queryKey: ["groups"],
  queryFn: async () => (await readReply(client.GET("/groups"))).items,
};
