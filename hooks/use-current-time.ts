import { useEffect, useState } from "react";
import { useDeviceServices } from "@/contexts/services-context";

export function useCurrentTime(refreshIntervalMs: number): Date {
  const { clock } = useDeviceServices();
  const [currentTime, setCurrentTime] = useState(clock.getCurrentTime);
  useEffect(
    () => clock.startTimer(() => setCurrentTime(clock.getCurrentTime()), refreshIntervalMs),
    [clock, currentTime, refreshIntervalMs],
  );
  return currentTime;
}
