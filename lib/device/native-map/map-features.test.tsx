import { act } from "@testing-library/react-native";
import { Platform, Text } from "react-native";
import { renderMap } from "@/test/native-map-fixture";
import { getNativeFeatures, getNativeMapView, pressNativeMarker } from "@/test/native-maps";
import { STACK_OVERLAP_MS } from "./use-tile-stacks";

const POSITION = { lat: 52.73, lon: -4.08 };

function buildLayer(id, overrides = {}) {
  return {
    id,
    urlTemplate: `file:///tiles/${id}/{z}/{x}/{y}`,
    opacity: 1,
    maxNativeZoom: 17,
    redrawKey: 0,
    ...overrides,
  };
}

function buildMarker(id, overrides = {}) {
  const size = { width: 32, height: 40 };
  return {
    id,
    position: POSITION,
    anchor: "center",
    size,
    content: <Text>{id}</Text>,
    accessibilityLabel: id,
    ...overrides,
  };
}

function listTileSetNames() {
  return getNativeFeatures("UrlTile").map(({ tileCachePath }) => tileCachePath.split("/").at(-1));
}

function endOverlap() {
  act(() => jest.advanceTimersByTime(STACK_OVERLAP_MS));
}

beforeEach(() => jest.useFakeTimers());

test("reads a layer's tiles from its directory only", () => {
  renderMap({ tileLayers: [buildLayer("wards", { opacity: 0.6 })] });

  expect(getNativeFeatures("UrlTile")).toMatchObject([
    { tileCachePath: "file:///tiles/wards", offlineMode: true, maximumNativeZ: 17, opacity: 0.6 },
  ]);
});

test.each([
  [true, "standard"],
  [false, "none"],
])(
  "with showsPlatformBaseMap %s, sets mapType %s and its iOS counterpart",
  (showsPlatformBaseMap, mapType) => {
    renderMap({ showsPlatformBaseMap, tileLayers: [buildLayer("base"), buildLayer("wards")] });

    expect(getNativeMapView().props.mapType).toBe(mapType);
    expect(getNativeFeatures("UrlTile").map((tile) => tile.shouldReplaceMapContent)).toEqual([
      !showsPlatformBaseMap,
      false,
    ]);
  },
);

test("draws redrawn layers above the previous ones, and circles above both", () => {
  const circles = [{ id: "accuracy", center: POSITION, radiusM: 4, fillColor: "#00f3", strokeColor: "#00f" }];
  const { setProps } = renderMap({ tileLayers: [buildLayer("base"), buildLayer("wards")], circles });

  setProps({ tileLayers: [buildLayer("base", { redrawKey: 1 }), buildLayer("wards")] });

  const features = [...getNativeFeatures("UrlTile"), ...getNativeFeatures("Circle")];
  expect(listTileSetNames()).toEqual(["base", "wards", "base", "wards"]);
  expect(features.map(({ zIndex }) => zIndex)).toEqual([0, 1, 100, 101, 199]);
});

test("removes the previous layers after the overlap", () => {
  const { setProps } = renderMap({ tileLayers: [buildLayer("base")] });
  setProps({ tileLayers: [buildLayer("base", { maxNativeZoom: 18 })] });

  endOverlap();

  expect(getNativeFeatures("UrlTile")).toMatchObject([{ maximumNativeZ: 18 }]);
});

test("applies only the last of the changes made during an overlap", () => {
  const { setProps } = renderMap({ tileLayers: [buildLayer("base")] });
  for (const maxNativeZoom of [16, 15, 14]) setProps({ tileLayers: [buildLayer("base", { maxNativeZoom })] });

  endOverlap();

  expect(getNativeFeatures("UrlTile")).toMatchObject([{ maximumNativeZ: 16 }, { maximumNativeZ: 14 }]);
});

test("does not redraw for equal layers in a new array", () => {
  const { setProps } = renderMap({ tileLayers: [buildLayer("base")] });

  setProps({ tileLayers: [buildLayer("base")] });

  expect(listTileSetNames()).toEqual(["base"]);
});

test("removes a layer without waiting for the overlap", () => {
  const { setProps } = renderMap({ tileLayers: [buildLayer("base"), buildLayer("wards")] });

  setProps({ tileLayers: [buildLayer("base")] });

  expect(listTileSetNames()).not.toContain("wards");
});

test("appends a marker that is listed first, and draws it below the others", () => {
  const { setProps } = renderMap({ markers: [buildMarker("pin")] });

  setProps({ markers: [buildMarker("cluster"), buildMarker("pin")] });

  const markers = getNativeFeatures("Marker").map(({ children, zIndex }) => [
    children.props["aria-label"],
    zIndex,
  ]);
  expect(markers).toEqual([
    ["pin", 1000],
    ["cluster", 999],
  ]);
});

test("puts the bottom edge of a marker on its position", () => {
  renderMap({ markers: [buildMarker("pin", { anchor: "bottom" })] });

  expect(getNativeFeatures("Marker")).toMatchObject([
    Platform.select({ android: { anchor: { x: 0.5, y: 1 } }, ios: { centerOffset: { x: 0, y: -20 } } }),
  ]);
});

test("reports the press of a marker", () => {
  const pressedIds = [];
  renderMap({ markers: ["oak", "ash"].map((id) => buildMarker(id, { onPress: () => pressedIds.push(id) })) });

  pressNativeMarker("ash");

  expect(pressedIds).toEqual(["ash"]);
});
