import type { ReactNode } from "react";

export function WebMapListPage(): ReactNode {
  return null;
}
