import type { ReactNode } from "react";

export function PublicFormPage(): ReactNode {
  return null;
}
