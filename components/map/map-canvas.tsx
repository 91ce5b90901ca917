import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useDeviceServices } from "@/contexts/services-context";
import { useColors } from "@/contexts/theme-context";
import type { MapController } from "@/hooks/use-map";
import type { MapCircle, MapMarker } from "@/lib/device/map-view";
import type { MapCamera } from "@/lib/geo/camera";
import type { LatLon } from "@/lib/geo/web-mercator";
import { getExtentFraction } from "@/lib/services/tile-coverage";

export interface MapCanvasProps {
  map: MapController;
  isInteractive: boolean;
  markers?: MapMarker[];
  circles?: MapCircle[];
  /** How much of the map other views cover at its bottom edge, in dp. */
  verticalInset?: number;
  onPress?: (position: LatLon) => void;
  onGestureStart?: () => void;
  onCameraChange?: (camera: MapCamera) => void;
}

/** Fills its parent with the device's map view, or with a plain ground where there is none. */
export function MapCanvas({
  map,
  isInteractive,
  markers = [],
  circles = [],
  verticalInset = 0,
  onPress,
  onGestureStart,
  onCameraChange,
}: MapCanvasProps): ReactNode {
  const { MapView } = useDeviceServices();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const { requestedCamera, viewport, layers, tiles } = map;
  const isFilledByBaseLayer =
    tiles.coverage !== "none" &&
    layers.some((layer) => layer.isBaseLayer && viewport && getExtentFraction(layer, viewport) === 1);

  function handleCameraChange(camera: MapCamera, isSettled: boolean): void {
    onCameraChange?.(camera);
    if (isSettled) map.handleSettled(camera);
  }

  return (
    <View
      testID="map-canvas"
      onLayout={map.handleLayout}
      style={[styles.canvas, { direction: "ltr", backgroundColor: colors.tones.neutral.container }]}
    >
      {MapView && requestedCamera && viewport && (
        <ErrorBoundary fallback={null} onError={map.handleError}>
          <MapView
            size={viewport.size}
            camera={requestedCamera}
            isAnimated={isInteractive && !isMotionReduced}
            isInteractive={isInteractive}
            isDark={colors.isDark}
            tileLayers={tiles.tileLayers}
            markers={markers}
            circles={circles}
            showsPlatformBaseMap={!isFilledByBaseLayer}
            verticalInset={verticalInset}
            onReady={map.handleReady}
            onPress={onPress}
            onGestureStart={() => onGestureStart?.()}
            onCameraChange={handleCameraChange}
          />
        </ErrorBoundary>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFill, overflow: "hidden" },
});
