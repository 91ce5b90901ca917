import { useEffect, useState } from "react";
import { useDeviceServices } from "@/contexts/services-context";
import type { PermissionName, PermissionStatus } from "@/lib/device/permissions";
import { useToast } from "./use-toast";

interface PermissionControls {
  isDenied: boolean;
  /** Asks for the permission when it is not granted yet, and calls `action` once it is. */
  runWithPermission: (action: () => void) => void;
}

/** Reads the status again whenever the app returns to the foreground, as it does from the system settings. */
export function usePermission(name: PermissionName): PermissionControls {
  const { permissions, lifecycle } = useDeviceServices();
  const { showError } = useToast();
  const [status, setStatus] = useState<PermissionStatus>("undetermined");

  useEffect(() => {
    function readStatus(): void {
      permissions
        .getStatus(name)
        .then(setStatus, (error: unknown) => console.warn(`reading permission "${name}" failed`, error));
    }
    readStatus();
    return lifecycle.addForegroundListener((isInForeground) => {
      if (isInForeground) readStatus();
    });
  }, [permissions, lifecycle, name]);

  function runWithPermission(action: () => void): void {
    permissions.requestPermission(name).then((newStatus) => {
      setStatus(newStatus);
      if (newStatus === "granted") action();
    }, showError);
  }

  return { isDenied: status === "denied", runWithPermission };
}
