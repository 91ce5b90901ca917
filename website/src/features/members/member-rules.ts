import type { Group } from "~/api/groups";
import type { Member } from "~/api/members";

export const LAST_ADMIN_TEXT =
  "An organization needs one active administrator. Make someone else an administrator first.";

function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/\p{Mark}/gu, "")
    .toLowerCase();
}

/** Matches part of a name or e-mail address, ignoring case and accents. */
export function searchMembers(members: Member[], searchText: string): Member[] {
  const term = normalizeText(searchText.trim());
  if (term === "") return members;
  return members.filter(({ displayName, email }) => normalizeText(`${displayName} ${email}`).includes(term));
}

/** The id of the only administrator who can sign in, if there is just one. */
export function findLastAdminId(members: Member[]): string | undefined {
  const admins = members.filter(({ role, status }) => role === "admin" && status === "active");
  return admins.length === 1 ? admins[0]?.id : undefined;
}

export function indexGroupNamesByMemberId(groups: Group[]): Map<string, string[]> {
  const namesByMemberId = new Map<string, string[]>();
  for (const { name, memberIds } of groups) {
    for (const id of memberIds) namesByMemberId.set(id, [...(namesByMemberId.get(id) ?? []), name]);
  }
  return namesByMemberId;
}
