import { useState } from "react";
import type { PortalCheckResult } from "@/lib/services/portal-service";
import type { Portal } from "@/lib/services/preferences";
import { checkPortal } from "@/store/auth-thunks";
import { useAppDispatch } from "./use-store";

type PortalCheck = PortalCheckResult | { status: "unchecked" | "checking" };

interface PortalCheckControls {
  check: PortalCheck;
  runCheck: () => Promise<PortalCheckResult>;
}

/** A result applies only to the `kind` and `address` that it was obtained for. */
export function usePortalCheck(kind: Portal["kind"], address: string): PortalCheckControls {
  const dispatch = useAppDispatch();
  const [lastCheck, setLastCheck] = useState<{ kind: Portal["kind"]; address: string; check: PortalCheck }>();

  async function runCheck(): Promise<PortalCheckResult> {
    setLastCheck({ kind, address, check: { status: "checking" } });
    const result = await dispatch(checkPortal(kind, address));
    setLastCheck({ kind, address, check: result });
    return result;
  }

  const isCurrent = lastCheck?.kind === kind && lastCheck.address === address;
  return { check: isCurrent ? lastCheck.check : { status: "unchecked" }, runCheck };
}
