import { useEffect, useEffectEvent } from "react";
import { getRetryDelayMs, type RequestFailure } from "./response/request-failure";

/** Calls `onRetry` after a transient failure's delay, or sooner when the connection returns. */
export function useAutomaticRetry(failure: RequestFailure, failureCount: number, onRetry: () => void): void {
  const retryRequest = useEffectEvent(onRetry);
  useEffect(() => {
    const delayMs = getRetryDelayMs(failure, failureCount);
    if (delayMs === undefined) return undefined;
    const startRetry = (): void => retryRequest();
    const timeoutId = setTimeout(startRetry, delayMs);
    if (failure.kind !== "rateLimited") window.addEventListener("online", startRetry);
    return () => {
      clearTimeout(timeoutId);
      window.removeEventListener("online", startRetry);
    };
  }, [failure, failureCount]);
}
