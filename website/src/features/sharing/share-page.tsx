import type { ReactNode } from "react";

export function SharePage(): ReactNode {
  return null;
}
