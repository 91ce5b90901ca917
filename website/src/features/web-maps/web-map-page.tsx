import type { ReactNode } from "react";

export function WebMapPage(): ReactNode {
  return null;
}
