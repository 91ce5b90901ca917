import type { TFunction } from "i18next";

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;
const METERS_PER_FOOT = 0.3048;

export function formatDistance(t: TFunction, distanceM: number, unitSystem: "metric" | "imperial"): string {
  return unitSystem === "metric"
    ? t("units.meters", { value: Math.round(distanceM) })
    : t("units.feet", { value: Math.round(distanceM / METERS_PER_FOOT) });
}

export function formatByteCount(t: TFunction, byteCount: number): string {
  return byteCount < BYTES_PER_MEGABYTE
    ? t("units.kilobytes", { value: Math.ceil(byteCount / BYTES_PER_KILOBYTE) })
    : t("units.megabytes", { value: byteCount / BYTES_PER_MEGABYTE });
}

/** `m:ss` */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}
