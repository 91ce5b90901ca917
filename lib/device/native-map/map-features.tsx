import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Marker, UrlTile } from "react-native-maps";
import { MAX_ZOOM } from "@/lib/geo/camera";
import type { MapCircle, MapMarker, MapViewProps } from "../map-view";
import { TILE_PATH_TEMPLATE } from "../tile-store";
import { convertToLatLng } from "./map-provider";
import { useTileStacks, type TileStack } from "./use-tile-stacks";

type MapFeaturesProps = Pick<MapViewProps, "tileLayers" | "markers" | "circles" | "showsPlatformBaseMap">;

/** On a dense screen MapKit asks for tiles of a closer level than the camera's. */
const MAX_REQUESTED_ZOOM = MAX_ZOOM + 3;
const Z_INDEXES_PER_STACK = 100;
/** The highest priority that MapKit defines. */
const TOP_MARKER_Z_INDEX = 1000;

/** In `offlineMode` the library only reads `tileCachePath`, and scales a lower level in place of a missing tile. */
function renderTileStack({ id: stackId, layers, replacesBaseMap }: TileStack): ReactElement[] {
  return layers.map(({ id, urlTemplate, opacity, maxNativeZoom }, index) => (
    <UrlTile
      key={`tiles/${stackId}/${id}`}
      urlTemplate={urlTemplate}
      tileCachePath={urlTemplate.replace(TILE_PATH_TEMPLATE, "")}
      offlineMode
      maximumNativeZ={maxNativeZoom}
      maximumZ={MAX_REQUESTED_ZOOM}
      opacity={opacity}
      shouldReplaceMapContent={replacesBaseMap && index === 0}
      zIndex={stackId * Z_INDEXES_PER_STACK + index}
      style={styles.feature}
    />
  ));
}

/** iOS draws overlays in the order of mounting, so a circle mounts again after each new tile stack. */
function renderCircle(
  { id, center, radiusM, fillColor, strokeColor }: MapCircle,
  stackId: number,
): ReactElement {
  return (
    <Circle
      key={`circle/${stackId}/${id}`}
      center={convertToLatLng(center)}
      radius={radiusM}
      fillColor={fillColor}
      strokeColor={strokeColor}
      zIndex={(stackId + 1) * Z_INDEXES_PER_STACK - 1}
      style={styles.feature}
    />
  );
}

/** `tracksViewChanges` stays on: Android then draws the content for a few frames after each layout, and stops. */
function renderMarker(marker: MapMarker, zIndex: number): ReactElement {
  const { id, position, anchor, size, content, accessibilityLabel, onPress } = marker;
  return (
    <Marker
      key={`marker/${id}`}
      coordinate={convertToLatLng(position)}
      // Google's map reads `anchor` and Apple's reads `centerOffset`.
      anchor={{ x: 0.5, y: anchor === "bottom" ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: anchor === "bottom" ? -size.height / 2 : 0 }}
      zIndex={zIndex}
      onPress={() => onPress?.()}
      style={[styles.feature, size]}
    >
      <View
        collapsable={false}
        accessible={accessibilityLabel !== undefined}
        role={onPress ? "button" : "img"}
        aria-label={accessibilityLabel}
        style={size}
      >
        {content}
      </View>
    </Marker>
  );
}

/** `elements` in the order in which their keys first appeared. */
function useInsertionOrder(elements: ReactElement[]): ReactElement[] {
  const [keys, setKeys] = useState(elements.map(({ key }) => key));
  const indexesByKey = new Map(keys.map((key, index) => [key, index]));
  const getIndex = ({ key }: ReactElement): number => indexesByKey.get(key) ?? keys.length;
  const orderedElements = [...elements].sort((first, second) => getIndex(first) - getIndex(second));

  if (elements.length !== keys.length || elements.some(({ key }) => !indexesByKey.has(key))) {
    setKeys(orderedElements.map(({ key }) => key));
  }
  return orderedElements;
}

/**
 * The children of the native map. On Android, a child inserted before another overwrites that one's record,
 * and it can then never be removed. So children are only appended, and `zIndex` gives the drawing order.
 */
export function MapFeatures({
  tileLayers,
  markers,
  circles,
  showsPlatformBaseMap,
}: MapFeaturesProps): ReactNode {
  const { current, previous } = useTileStacks(tileLayers, !showsPlatformBaseMap);
  return useInsertionOrder([
    ...(previous ? renderTileStack(previous) : []),
    ...renderTileStack(current),
    ...circles.map((circle) => renderCircle(circle, current.id)),
    // Android reads a marker's `zIndex` only once. Counting from the top keeps the last markers above newer ones.
    ...markers.map((marker, index) =>
      renderMarker(marker, TOP_MARKER_Z_INDEX - (markers.length - 1 - index)),
    ),
  ]);
}

const styles = StyleSheet.create({
  // React Native would otherwise insert the native children in the order of their `zIndex`.
  feature: { position: "static" },
});
