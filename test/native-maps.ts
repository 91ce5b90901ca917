// Runs the app's `NativeMapView` and the real react-native-maps on host views, with each platform's events.
// Import `NativeMapView` from here, so that the native modules exist first. Each function acts on the last map.
//   createFakeDevice({ MapView: NativeMapView })
//   loadNativeMap()                the map is ready, which mounts its tiles and markers
//   dragNativeMap(center, zoom?)   one whole gesture by the user
//   tapNativeMap(position)         one tap beside the markers
//   finishNativeMapMove()          carries out the last `camera` move, and returns the camera
//   pressNativeMarker(label), getNativeFeatures("UrlTile" | "Marker" | "Circle")
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { NativeMapView } from "@/lib/device/native-map/native-map-view";
import { fitBounds, getVisibleBounds, type MapCamera } from "@/lib/geo/camera";
import type { LatLon } from "@/lib/geo/web-mercator";

export { NativeMapView };

/** The commands that the native map has received and not carried out. */
const mockCommands: { name: string; argument }[] = [];

jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));
jest.mock("react-native-maps/src/specs/NativeComponentMapView", () => {
  const spec = jest.requireActual("react-native-maps/src/specs/NativeComponentMapView");
  const commands = Object.keys(spec.Commands).map((name) => [
    name,
    (_view, json) => mockCommands.push({ name, argument: JSON.parse(json) }),
  ]);
  return { __esModule: true, default: spec.default, Commands: Object.fromEntries(commands) };
});

beforeEach(() => void mockCommands.splice(0));

function findHostViews(root, typeSuffix: string) {
  return root.findAll(({ type }) => typeof type === "string" && type.endsWith(typeSuffix));
}

export function getNativeMapView() {
  const view = findHostViews(screen.UNSAFE_root, "MapView").at(-1);
  if (!view) throw new Error("no native map view is mounted");
  return view;
}

/** The props of the map's native children of one kind, in the order of mounting. */
export function getNativeFeatures(kind: "UrlTile" | "Marker" | "Circle") {
  return findHostViews(getNativeMapView(), kind).map(({ props }) => props);
}

function getMapProps() {
  return screen.UNSAFE_getAllByType(NativeMapView).at(-1).props;
}

/** The region between the insets. Google's latitude is the mean of its edges, and Apple's is the centre's. */
function buildRegion(camera: MapCamera) {
  const { size, verticalInset } = getMapProps();
  const { west, south, east, north } = getVisibleBounds(camera, {
    ...size,
    height: size.height - 2 * verticalInset,
  });
  const region = { longitude: camera.center.lon, latitudeDelta: north - south };
  return Platform.OS === "android"
    ? { ...region, latitude: (north + south) / 2, longitudeDelta: east - west }
    : { ...region, latitude: camera.center.lat, longitudeDelta: (east - west + 360) % 360 };
}

/** Fires the events of one move to `camera`. Apple's map never sets `isGesture`. */
export function moveNativeMap(camera: MapCamera, isByUser: boolean): void {
  const nativeEvent = { region: buildRegion(camera), isGesture: isByUser && Platform.OS === "android" };
  for (const eventName of [
    "onRegionChangeStart",
    "onRegionChange",
    "onRegionChange",
    "onRegionChangeComplete",
  ]) {
    act(() => getNativeMapView().props[eventName]({ nativeEvent }));
  }
}

export function loadNativeMap(): void {
  act(() => getNativeMapView().props.onMapReady({ nativeEvent: {} }));
}

export function touchNativeMap(): void {
  fireEvent(getNativeMapView(), "touchStart", { nativeEvent: {} });
}

/** `zoom` defaults to that of the `camera` prop. */
export function dragNativeMap(center: LatLon, zoom: number = getMapProps().camera.zoom): void {
  if (!getNativeMapView().props.scrollEnabled) throw new Error("the native map has scrollEnabled false");
  touchNativeMap();
  moveNativeMap({ center, zoom }, true);
}

export function tapNativeMap({ lat, lon }: LatLon): void {
  touchNativeMap();
  fireEvent(getNativeMapView(), "press", { nativeEvent: { coordinate: { latitude: lat, longitude: lon } } });
}

function getTargetCamera({ name, argument }): MapCamera {
  if (name !== "fitToCoordinates") {
    return { center: { lat: argument.center.latitude, lon: argument.center.longitude }, zoom: argument.zoom };
  }
  const [first, last] = [argument.at(0), argument.at(-1)];
  const bounds = { west: first.longitude, north: first.latitude, east: last.longitude, south: last.latitude };
  return fitBounds(bounds, getMapProps().size);
}

/** Undefined when the native map has received no command since the last call. */
export function finishNativeMapMove(): MapCamera | undefined {
  const command = mockCommands.splice(0).at(-1);
  if (!command) return undefined;
  const camera = getTargetCamera(command);
  moveNativeMap(camera, false);
  return camera;
}

export function pressNativeMarker(label: string | RegExp): void {
  touchNativeMap();
  fireEvent(screen.getByRole("button", { name: label }), "press", {
    nativeEvent: { action: "marker-press" },
  });
}
