import type { ReactNode } from "react";

export function OrganizationPage(): ReactNode {
  return null;
}
