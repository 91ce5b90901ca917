import type { Geopoint } from "@cairnfield/form-engine";
import type { TFunction } from "i18next";
import { formatDistance } from "./quantity-text.ts";

// About 1 m.
const DISPLAYED_DECIMAL_COUNT = 5;

/** Always with a decimal point, so that a comma can separate latitude from longitude in every language. */
export function formatDegrees(degrees: number): string {
  const magnitude = Math.abs(degrees).toFixed(DISPLAYED_DECIMAL_COUNT);
  return degrees < 0 && Number(magnitude) > 0 ? `\u2212${magnitude}` : magnitude;
}

export function formatPosition({ lat, lon }: Pick<Geopoint, "lat" | "lon">): string {
  // The isolate keeps the order and the signs inside right-to-left text.
  return `\u2066${formatDegrees(lat)}, ${formatDegrees(lon)}\u2069`;
}

export function formatAccuracy(t: TFunction, accuracyM: number, unitSystem: "metric" | "imperial"): string {
  return `±${formatDistance(t, Math.max(accuracyM, 1), unitSystem)}`;
}
