import { Avatar } from "@mantine/core";
import type { ReactNode } from "react";

const AVATAR_TONES = ["primary", "info", "success", "warning"];

/** Decorative initials. The name must be beside it. */
export function UserAvatar({ name, size = 32 }: { name: string; size?: number }): ReactNode {
  return <Avatar name={name} color="initials" allowedInitialsColors={AVATAR_TONES} size={size} aria-hidden />;
}
