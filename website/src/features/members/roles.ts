import type { User } from "~/api/session";

export type Role = User["role"];

export const ROLE_LABELS: Record<Role, string> = { admin: "Administrator", member: "Member" };
