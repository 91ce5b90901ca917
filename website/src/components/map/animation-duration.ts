const ANIMATION_DURATION_MS = 250;

/** For a map's pan or zoom, which OpenLayers draws without regard to the system's reduced motion setting. */
export function getAnimationDurationMs(): number {
  return matchMedia("(prefers-reduced-motion: reduce)").matches ? 0 : ANIMATION_DURATION_MS;
}
