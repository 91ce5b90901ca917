import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ContentColumn } from "@/components/shared/screen";
import { IconTile } from "@/components/ui/icon-tile";
import { mapColors } from "@/constants/color-schemes";
import { radius, size, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import type { LatLon } from "@/lib/geo/web-mercator";
import type { LocationState } from "@/lib/services/location-tracker";
import { MapAttribution } from "./map-attribution";
import { MapCanvas, type MapCanvasProps } from "./map-canvas";
import { OwnPositionSymbol, SYMBOL_SIZE } from "./map-symbols";

// The map extends this far under the card, to fill its rounded corners.
const CARD_OVERLAP_DP = radius.sheet;
// Keeps the status bar readable over any tile.
const STATUS_BAR_FADE_RATIO = 1.5;

interface MapLayoutProps extends Omit<MapCanvasProps, "isInteractive" | "verticalInset" | "circles"> {
  location: LocationState;
  /** Drawn over the map, around its centre. */
  centerMark?: ReactNode;
  controls: ReactNode;
  /** The bottom card's content, which scrolls when it is tall. */
  children: ReactNode;
  /** The bottom card's buttons, which stay in view. */
  actions?: ReactNode;
}

/** A full-bleed map with the user's position, above a card. */
export function MapLayout({
  location,
  centerMark,
  controls,
  actions,
  children,
  markers = [],
  onPress,
  ...canvasProps
}: MapLayoutProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { map } = canvasProps;
  const fix = location.status === "ready" ? location.geopoint : undefined;
  const ownMarker =
    fix &&
    ({
      id: "own-position",
      position: fix,
      anchor: "center",
      size: SYMBOL_SIZE,
      content: <OwnPositionSymbol />,
      accessibilityLabel: t("map.ownPosition"),
    } as const);
  const circleColors = { fillColor: mapColors.ownAccuracy, strokeColor: mapColors.ownAccuracy };

  /** The search field's keyboard covers the card, and iOS has no key that hides it. */
  function handleMapPress(position: LatLon): void {
    if (KeyboardController.isVisible()) void KeyboardController.dismiss();
    else onPress?.(position);
  }

  return (
    <View style={[styles.layout, { backgroundColor: colors.background }]}>
      <View style={styles.mapArea}>
        <View style={styles.map}>
          <MapCanvas
            {...canvasProps}
            isInteractive
            onPress={handleMapPress}
            verticalInset={CARD_OVERLAP_DP}
            markers={ownMarker ? [ownMarker, ...markers] : markers}
            circles={
              fix?.accuracyM
                ? [{ ...circleColors, id: "own-accuracy", center: fix, radiusM: fix.accuracyM }]
                : []
            }
          />
          {map.isUnavailable ? (
            <View style={[styles.placeholder, { top: insets.top + size.control }]}>
              <IconTile
                icon="map-outline"
                tone="neutral"
                size={88}
                isRound
                backgroundColor={colors.background}
              />
            </View>
          ) : (
            centerMark
          )}
        </View>
        <LinearGradient
          colors={[`${colors.background}E6`, `${colors.background}00`]}
          style={[styles.statusBarFade, { height: insets.top * STATUS_BAR_FADE_RATIO }]}
        />
        {controls}
        <View style={styles.attribution}>
          <MapAttribution map={map} />
        </View>
      </View>
      <View
        style={[
          styles.card,
          { backgroundColor: colors.background },
          { paddingBottom: insets.bottom + spacing.md, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
          <ContentColumn style={styles.content}>{children}</ContentColumn>
        </ScrollView>
        {actions && <ContentColumn style={styles.actions}>{actions}</ContentColumn>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  mapArea: { flex: 1 },
  map: { ...StyleSheet.absoluteFill, bottom: -CARD_OVERLAP_DP },
  statusBarFade: { position: "absolute", width: "100%", pointerEvents: "none" },
  // The controls end above this strip, which also holds the platform's logo.
  attribution: { minHeight: spacing.xxl, justifyContent: "flex-end", pointerEvents: "none" },
  placeholder: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center" },
  card: {
    maxHeight: "58%",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: `0 -2px 10px ${mapColors.shadow}`,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  actions: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
});
