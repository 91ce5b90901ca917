export const MAX_FIX_AGE_MS = 10_000;
const MAX_INTERVAL_ERROR_MS = 1000;
const MIN_LIVE_INTERVAL_MS = 500;

export interface FixTiming {
  /** By the provider's clock. */
  timestampMs: number;
  /** By the device's clock. */
  receivedAtMs: number;
}

/**
 * How old a fix was on arrival. The first one of a watch can be the system's cached position, hours old.
 *
 * A satellite fix carries satellite time, and a phone that has been offline for days can have a wrong clock.
 * So a fix also counts as new when the provider's clock has kept pace with the device's since `previous`.
 */
export function getFixAgeMs(current: FixTiming, previous: FixTiming | undefined): number {
  const clockDifferenceMs = Math.abs(current.receivedAtMs - current.timestampMs);
  if (!previous) return clockDifferenceMs;
  const providerIntervalMs = current.timestampMs - previous.timestampMs;
  const deviceIntervalMs = current.receivedAtMs - previous.receivedAtMs;
  const isLiveStream =
    Math.min(providerIntervalMs, deviceIntervalMs) >= MIN_LIVE_INTERVAL_MS &&
    Math.abs(providerIntervalMs - deviceIntervalMs) <= MAX_INTERVAL_ERROR_MS;
  return isLiveStream ? 0 : clockDifferenceMs;
}
