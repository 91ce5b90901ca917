import type { ReactNode } from "react";

export function SsoReturnPage(): ReactNode {
  return null;
}
