import type { ReactNode } from "react";

export function SetPasswordPage(): ReactNode {
  return null;
}
