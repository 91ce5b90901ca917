import { client, readReply, type Schemas } from "./client";
import type { ApiQuery } from "./query-options";

export type Member = Schemas["Member"];

/** Includes invited and deactivated members. */
export const memberListQuery: ApiQuery<Member[]> = {
  queryKey: ["users"],
  queryFn: async () => (await readReply(client.GET("/users"))).items,
};

export function inviteMember(invitation: Schemas["NewInvitation"]): Promise<Schemas["Invitation"]> {
  return readReply(client.POST("/users/invitations", { body: invitation }));
}

/** Replaces the member's earlier link. */
export function createPasswordLink(id: string): Promise<Schemas["PasswordLink"]> {
  return readReply(client.POST("/users/{id}/password-link", { params: { path: { id } } }));
}

export function updateMember(id: string, update: Schemas["MemberUpdate"]): Promise<Member> {
  return readReply(client.PATCH("/users/{id}", { params: { path: { id } }, body: update }));
}

export async function revokeMemberTokens(id: string): Promise<void> {
  await readReply(client.DELETE("/users/{id}/tokens", { params: { path: { id } } }));
}
