import { client, readReply, type Schemas } from "./client";
import type { ApiQuery } from "./query-options";

export type SsoSettings = Schemas["SingleSignOnSettings"];

export const portalQuery: ApiQuery<Schemas["Portal"]> = {
  queryKey: ["portal"],
  queryFn: () => readReply(client.GET("/portal")),
};

export const ssoSettingsQuery: ApiQuery<SsoSettings> = {
  queryKey: ["organization", "sso"],
  queryFn: () => readReply(client.GET("/organization/sso")),
};

export async function renameOrganization(name: string): Promise<void> {
  await readReply(client.PATCH("/organization", { body: { name } }));
}

export async function saveIdentityProvider(provider: Schemas["IdentityProvider"]): Promise<void> {
  await readReply(client.PUT("/organization/sso", { body: provider }));
}

export async function deleteIdentityProvider(): Promise<void> {
  await readReply(client.DELETE("/organization/sso"));
}
