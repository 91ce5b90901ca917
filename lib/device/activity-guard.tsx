import { reloadAppAsync } from "expo";
import { useEffect, useState, type ReactNode } from "react";
import { Platform } from "react-native";

let hasMounted = false;

/**
 * Reloads the app when Android mounts it in a second activity. expo-image-picker stays bound to the first one:
 * it refuses every later request, or reports it as cancelled, until its native module is created again.
 */
export function ActivityGuard({ children }: { children?: ReactNode }): ReactNode {
  const [needsReload, setNeedsReload] = useState(() => Platform.OS === "android" && hasMounted);

  useEffect(() => {
    hasMounted = true;
    if (!needsReload) return;
    reloadAppAsync("activity recreated").catch((error: unknown) => {
      console.warn("reloading after activity recreation failed", error);
      setNeedsReload(false);
    });
  }, [needsReload]);

  return needsReload ? null : children;
}
