import type { components, paths } from "@cairnfield/api-types";
import { z } from "zod";
import type { ApiClient, PortalConnection } from "./client";

export type Credentials = paths["/auth/login"]["post"]["requestBody"]["content"]["application/json"];
type SessionReply = components["schemas"]["Session"];

const sessionSchema = z.object({
  token: z.string(),
  user: z.object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    role: z.enum(["member", "admin"]),
    orgId: z.string(),
    orgName: z.string(),
  }),
});

export function createToken(client: ApiClient, baseUrl: string, body: Credentials): Promise<SessionReply> {
  return client.sendRequest(
    { baseUrl },
    { method: "POST", path: "/auth/login", body, replySchema: sessionSchema },
  );
}

export async function revokeToken(client: ApiClient, connection: PortalConnection): Promise<void> {
  await client.sendRequest(connection, { method: "POST", path: "/auth/logout", replySchema: z.unknown() });
}
