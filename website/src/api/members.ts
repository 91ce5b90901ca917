import { client, readReply, type Schemas } from "./client";
import type { ApiQuery } from "./query-options";

export type Member = Schemas["Member"];

/** Includes invited and deactivated members. */
export const memberListQuery: ApiQuery<Member[]> = {
  queryKey: ["users"],
  queryFn: async () => (await readReply(client.GET("/users"))).items,
};
