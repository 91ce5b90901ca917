import type { ReactNode } from "react";

export function AddressListPanel(): ReactNode {
  return null;
}
