import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Pill } from "@/components/ui/pill";
import { spacing } from "@/constants/design-tokens";
import type { MapController } from "@/hooks/use-map";
import type { MapCircle, MapMarker } from "@/lib/device/map-view";
import { getViewOffset, type MapTarget } from "@/lib/geo/map-target";
import type { MapViewport } from "@/lib/services/tile-coverage";
import { MapAttribution } from "./map-attribution";
import { MapCanvas } from "./map-canvas";
import { useMapProblem } from "./use-map-problem";

interface MapPreviewProps {
  map: MapController;
  target: MapTarget;
  markers: MapMarker[];
  circles?: MapCircle[];
  /** For a press beside the markers. Give screen readers a button of their own for it. */
  onPress?: () => void;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function PreviewMarker({ marker, viewport }: { marker: MapMarker; viewport: MapViewport }): ReactNode {
  const { position, anchor, size, content, accessibilityLabel, onPress } = marker;
  const { x, y } = getViewOffset(position, viewport.camera, viewport.size);
  const top = y - (anchor === "bottom" ? size.height : size.height / 2);
  const style = [styles.marker, size, { left: x - size.width / 2, top }];
  if (!onPress) return <View style={[style, styles.inert]}>{content}</View>;
  return (
    <Pressable role="button" aria-label={accessibilityLabel} onPress={onPress} style={style}>
      {content}
    </Pressable>
  );
}

/** A still map inside a scrolling page. Markers are ordinary views, because the map view takes no touches. */
export function MapPreview({
  map,
  target,
  markers,
  circles,
  onPress,
  style,
  children,
}: MapPreviewProps): ReactNode {
  const { t } = useTranslation();
  const problem = useMapProblem(map);
  const { viewport } = map;

  const showTarget = useEffectEvent(() => map.moveTo(target));
  const targetKey = JSON.stringify([target, viewport?.size]);
  useEffect(() => showTarget(), [targetKey]);

  return (
    <View style={[styles.preview, { direction: "ltr" }, style]}>
      <MapCanvas map={map} isInteractive={false} circles={circles} />
      <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
      {viewport &&
        markers.map((marker) => <PreviewMarker key={marker.id} marker={marker} viewport={viewport} />)}
      {problem && problem !== "layerFailed" && (
        <View style={[styles.problem, styles.inert, markers.length === 0 && styles.centeredProblem]}>
          <Pill tone="warning" icon="map-outline" label={t(`map.problems.${problem}.title`)} />
        </View>
      )}
      <View style={[styles.attribution, styles.inert]}>
        <MapAttribution map={map} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { overflow: "hidden" },
  attribution: { ...StyleSheet.absoluteFill, justifyContent: "flex-end" },
  marker: { position: "absolute" },
  inert: { pointerEvents: "none" },
  centeredProblem: { top: spacing.sm, justifyContent: "center" },
  problem: {
    position: "absolute",
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    alignItems: "center",
  },
});
