import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { STATUS_APPEARANCE } from "@/components/responses/status-appearance";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { lightColorScheme, mapColors } from "@/constants/color-schemes";
import { radius, size } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import type { MapMarker } from "@/lib/device/map-view";
import type { LatLon } from "@/lib/geo/web-mercator";
import type { ListedStatus } from "@/lib/services/response-counts";

// Tiles are light in both themes, so symbols keep their light colours and have a white edge.

export const SYMBOL_SIZE = { width: size.minTarget, height: size.minTarget };
const PIN_SIZE = { width: 36, height: 46 };
const CROSSHAIR_SIZE_DP = 72;
const CROSSHAIR_PATH =
  "M36 3v16M36 53v16M3 36h16M53 36h16M36 12a24 24 0 1 0 0 48a24 24 0 1 0 0-48M36 35a1 1 0 1 0 0 2a1 1 0 1 0 0-2";

function PinSymbol(): ReactNode {
  const { accent } = useColors();
  return (
    <Svg {...PIN_SIZE} viewBox="0 0 36 46">
      <Path
        d="M18 45C18 45 2 29.5 2 18a16 16 0 0 1 32 0C34 29.5 18 45 18 45Z"
        fill={accent}
        stroke={mapColors.edge}
        strokeWidth={2}
      />
      <Circle cx={18} cy={18} r={6} fill={mapColors.edge} />
    </Svg>
  );
}

export function createPinMarker(position: LatLon): MapMarker {
  return { id: "pin", position, anchor: "bottom", size: PIN_SIZE, content: <PinSymbol /> };
}

/** Marks the centre of its parent. */
export function Crosshair(): ReactNode {
  const { accent } = useColors();
  return (
    <View aria-hidden style={styles.crosshair}>
      <Svg width={CROSSHAIR_SIZE_DP} height={CROSSHAIR_SIZE_DP} fill="none" strokeLinecap="round">
        <Path d={CROSSHAIR_PATH} stroke={mapColors.edge} strokeWidth={6} />
        <Path d={CROSSHAIR_PATH} stroke={accent} strokeWidth={3} />
        <Circle cx={CROSSHAIR_SIZE_DP / 2} cy={CROSSHAIR_SIZE_DP / 2} r={3} fill={accent} />
      </Svg>
    </View>
  );
}

export function OwnPositionSymbol(): ReactNode {
  return (
    <View style={styles.target}>
      <View style={[styles.disc, styles.dot, { backgroundColor: mapColors.ownPosition }]} />
    </View>
  );
}

/** The small form is for responses that are only a backdrop, as in the map picker. */
export function StatusSymbol({ status, isSmall }: { status: ListedStatus; isSmall?: boolean }): ReactNode {
  const { tone, mapIcon } = STATUS_APPEARANCE[status];
  const backgroundColor = lightColorScheme.tones[tone].foreground;
  return (
    <View style={styles.target}>
      <View style={[styles.disc, isSmall && styles.smallDot, { backgroundColor }]}>
        {!isSmall && <Icon name={mapIcon} size={16} color={mapColors.edge} />}
      </View>
    </View>
  );
}

export function ClusterSymbol({ label, isSmall }: { label: string; isSmall?: boolean }): ReactNode {
  const { accent } = useColors();
  return (
    <View style={styles.target}>
      {!isSmall && <View style={[styles.halo, { backgroundColor: accent }]} />}
      <View
        style={[styles.disc, isSmall ? styles.smallCluster : styles.cluster, { backgroundColor: accent }]}
      >
        <Text variant="captionStrong" color={mapColors.edge} allowFontScaling={false} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  crosshair: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  target: { ...SYMBOL_SIZE, alignItems: "center", justifyContent: "center" },
  disc: {
    minWidth: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: mapColors.edge,
    boxShadow: `0 1px 3px ${mapColors.shadow}`,
  },
  dot: { minWidth: 20, height: 20, borderWidth: 3 },
  smallDot: { minWidth: 14, height: 14 },
  cluster: { minWidth: 36, height: 36, paddingHorizontal: 2 },
  smallCluster: { minWidth: 24, height: 24, paddingHorizontal: 4 },
  halo: { ...StyleSheet.absoluteFill, margin: 2, borderRadius: radius.full, opacity: 0.25 },
});
