import type { ReactNode } from "react";

export function DesignerPage(): ReactNode {
  return null;
}
