import type { ReactNode } from "react";

const RING_COUNT = 22;
const INNER_RADIUS = 36;
const RING_SPACING = 30;
const POINTS_PER_RING = 180;
const MAX_OPACITY = 0.24;

/** A closed ring whose radius varies by a few sine waves, as a polygon's `points`. */
function listRingPoints(ringIndex: number): string {
  const phase = ringIndex * 0.08;
  return Array.from({ length: POINTS_PER_RING }, (_, pointIndex) => {
    const angle = (2 * Math.PI * pointIndex) / POINTS_PER_RING;
    const variation =
      0.12 * Math.sin(2 * angle + phase) + 0.07 * Math.cos(3 * angle - phase) + 0.03 * Math.sin(5 * angle);
    const radius = (INNER_RADIUS + ringIndex * RING_SPACING) * (1 + variation);
    return `${(radius * Math.cos(angle)).toFixed(1)},${(radius * Math.sin(angle)).toFixed(1)}`;
  }).join(" ");
}

const RINGS = Array.from({ length: RING_COUNT }, (_, ringIndex) => listRingPoints(ringIndex));

/** Decoration that spreads from its top left corner, in the current text colour. An ancestor must clip it. */
export function ContourLines({ className }: { className?: string }): ReactNode {
  return (
    <svg className={className} width={1} height={1} overflow="visible" fill="none" aria-hidden>
      {RINGS.map((points, ringIndex) => (
        <polygon
          key={ringIndex}
          points={points}
          stroke="currentColor"
          strokeOpacity={MAX_OPACITY * (1 - ringIndex / RING_COUNT)}
        />
      ))}
    </svg>
  );
}
