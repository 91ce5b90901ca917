import type { components, paths } from "@cairnfield/api-types";
import { z } from "zod";
import type { ApiClient, PortalConnection } from "./client";

export type Credentials = paths["/auth/login"]["post"]["requestBody"]["content"]["application/json"];
export type SessionReply = components["schemas"]["Session"];
type SingleSignOnRequest = paths["/auth/sso/start"]["post"]["requestBody"]["content"]["application/json"];
type SingleSignOnCode = paths["/auth/sso/token"]["post"]["requestBody"]["content"]["application/json"];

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

export function startSingleSignOn(
  client: ApiClient,
  baseUrl: string,
  body: SingleSignOnRequest,
): Promise<{ authorizationUrl: string }> {
  const replySchema = z.object({ authorizationUrl: z.string() });
  return client.sendRequest({ baseUrl }, { method: "POST", path: "/auth/sso/start", body, replySchema });
}

export function exchangeSingleSignOnCode(
  client: ApiClient,
  baseUrl: string,
  body: SingleSignOnCode,
): Promise<SessionReply> {
  return client.sendRequest(
    { baseUrl },
    { method: "POST", path: "/auth/sso/token", body, replySchema: sessionSchema },
  );
}

export async function revokeToken(client: ApiClient, connection: PortalConnection): Promise<void> {
  await client.sendRequest(connection, { method: "POST", path: "/auth/logout", replySchema: z.unknown() });
}
