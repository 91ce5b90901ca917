import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

const INNER_RADIUS_DP = 50;
const MAX_RADIUS_VARIATION = 0.19;
const RING_COUNT = 16;
const RING_SPACING_DP = 19;
const POINTS_PER_RING = 120;

/** A closed ring whose radius varies by a few sine waves, like a hill on a topographic map. */
function createRingPath(ringIndex: number): string {
  const baseRadius = INNER_RADIUS_DP + ringIndex * RING_SPACING_DP;
  const phase = ringIndex * 0.09;
  const points = Array.from({ length: POINTS_PER_RING }, (_, pointIndex) => {
    const angle = (2 * Math.PI * pointIndex) / POINTS_PER_RING;
    const variation =
      0.1 * Math.sin(2 * angle + 0.8 + phase) +
      0.06 * Math.sin(3 * angle - phase) +
      0.03 * Math.sin(5 * angle + 2 * phase);
    const radius = baseRadius * (1 + variation);
    return `${(radius * Math.cos(angle)).toFixed(1)} ${(radius * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${points.join("L")}Z`;
}

const RING_PATHS = Array.from({ length: RING_COUNT }, (_, ringIndex) => createRingPath(ringIndex));

interface ContourLinesProps {
  color: string;
  opacity: number;
  /** The rings fade out towards this one. */
  ringCount?: number;
}

/** Decoration that spreads from the centre of its parent. An ancestor must clip it. */
export function ContourLines({ color, opacity, ringCount = RING_COUNT }: ContourLinesProps): ReactNode {
  // Android allocates a bitmap of the whole canvas, so it is no larger than the outer ring.
  const outerRadiusDp = INNER_RADIUS_DP + (ringCount - 1) * RING_SPACING_DP;
  const canvasSizeDp = Math.ceil(2 * outerRadiusDp * (1 + MAX_RADIUS_VARIATION));
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        style={styles.canvas}
        width={canvasSizeDp}
        height={canvasSizeDp}
        viewBox={`${-canvasSizeDp / 2} ${-canvasSizeDp / 2} ${canvasSizeDp} ${canvasSizeDp}`}
      >
        {RING_PATHS.slice(0, ringCount).map((path, ringIndex) => (
          <Path
            key={ringIndex}
            d={path}
            fill="none"
            stroke={color}
            strokeOpacity={opacity * (1 - ringIndex / ringCount)}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  canvas: { flexShrink: 0 },
});
