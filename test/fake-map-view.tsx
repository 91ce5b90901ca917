// A map for screen tests. It mounts only after its parent has had a layout event.
//   getMapProps().tileLayers     the props of the map that was mounted last
//   dragMap(center, zoom?)       one whole gesture by the user
// A marker with `onPress` is a button named by its `accessibilityLabel`.
import { act, screen } from "@testing-library/react-native";
import { useEffect, useEffectEvent } from "react";
import { Pressable, View } from "react-native";
import type { MapViewProps } from "@/lib/device/map-view";
import type { LatLon } from "@/lib/geo/web-mercator";

export function FakeMapView({ camera, markers, onReady, onCameraChange }: MapViewProps) {
  const reportReady = useEffectEvent(onReady);
  const reportCamera = useEffectEvent(onCameraChange);
  useEffect(() => void reportReady(), []);
  useEffect(() => void reportCamera(camera, true), [camera]);

  return (
    <View testID="map-view">
      {markers.map(({ id, content, accessibilityLabel, onPress }) => (
        <Pressable
          key={id}
          testID="map-marker"
          role={onPress ? "button" : "img"}
          aria-label={accessibilityLabel}
          onPress={onPress}
        >
          {content}
        </Pressable>
      ))}
    </View>
  );
}

export function getMapProps(): MapViewProps {
  return screen.UNSAFE_getAllByType(FakeMapView).at(-1).props;
}

/** `zoom` defaults to that of the `camera` prop. */
export function dragMap(center: LatLon, zoom = getMapProps().camera.zoom): void {
  if (!getMapProps().isInteractive) throw new Error("the map that was mounted last is not interactive");
  act(() => getMapProps().onGestureStart());
  act(() => getMapProps().onCameraChange({ center, zoom }, false));
  act(() => getMapProps().onCameraChange({ center, zoom }, true));
}
