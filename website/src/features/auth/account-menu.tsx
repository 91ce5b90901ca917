import type { ReactNode } from "react";

export function AccountMenu(_props: { onNavigate?: () => void }): ReactNode {
  return null;
}
