import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

const VIEW_BOX_SIZE = 800;
const RING_COUNT = 20;
const RING_SPACING = 19;
const POINTS_PER_RING = 120;

/** A closed ring whose radius varies by a few sine waves, like a hill on a topographic map. */
function createRingPath(ringIndex: number): string {
  const baseRadius = 50 + ringIndex * RING_SPACING;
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
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width={VIEW_BOX_SIZE}
        height={VIEW_BOX_SIZE}
        viewBox={`${-VIEW_BOX_SIZE / 2} ${-VIEW_BOX_SIZE / 2} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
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
    position: "absolute",
    top: "50%",
    left: "50%",
    width: VIEW_BOX_SIZE,
    height: VIEW_BOX_SIZE,
    marginTop: -VIEW_BOX_SIZE / 2,
    marginLeft: -VIEW_BOX_SIZE / 2,
    pointerEvents: "none",
  },
});
