import { render } from "@testing-library/react-native";
import type { MapViewProps } from "@/lib/device/map-view";
import type { MapCamera } from "@/lib/geo/camera";
import { loadNativeMap, NativeMapView } from "./native-maps";

export const TOWN_CAMERA: MapCamera = { center: { lat: 52.73038, lon: -4.07911 }, zoom: 17 };

/** Mounts a map that is not ready yet. `events` records its callbacks in order. */
export function mountMap(overrides: Partial<MapViewProps> = {}) {
  const events = [];
  let props: MapViewProps = {
    size: { width: 390, height: 844 },
    camera: TOWN_CAMERA,
    isAnimated: true,
    isInteractive: true,
    isDark: false,
    tileLayers: [],
    markers: [],
    circles: [],
    showsPlatformBaseMap: true,
    verticalInset: 120,
    onReady: () => events.push({ type: "ready" }),
    onGestureStart: () => events.push({ type: "gestureStart" }),
    onCameraChange: (camera, isSettled) => events.push({ type: isSettled ? "settled" : "moved", camera }),
    ...overrides,
  };
  const { rerender } = render(<NativeMapView {...props} />);

  function setProps(changes: Partial<MapViewProps>) {
    props = { ...props, ...changes };
    rerender(<NativeMapView {...props} />);
  }

  return { events, setProps };
}

/** A ready map with no events recorded yet. */
export function renderMap(overrides: Partial<MapViewProps> = {}) {
  const map = mountMap(overrides);
  loadNativeMap();
  map.events.splice(0);
  return map;
}
