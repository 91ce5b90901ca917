import { useEffect } from "react";
import { useDeviceServices } from "@/contexts/services-context";

export function useKeepAwake(isActive: boolean): void {
  const { keepScreenAwake } = useDeviceServices();
  useEffect(() => {
    if (!isActive) return undefined;
    let releaseScreen: (() => void) | undefined;
    void keepScreenAwake(new Promise<void>((resolve) => (releaseScreen = resolve)));
    return releaseScreen;
  }, [keepScreenAwake, isActive]);
}
