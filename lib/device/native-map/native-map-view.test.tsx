import { act } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";
import { mountMap, renderMap, TOWN_CAMERA } from "@/test/native-map-fixture";
import {
  dragNativeMap,
  finishNativeMapMove,
  getNativeMapView,
  loadNativeMap,
  moveNativeMap,
  touchNativeMap,
} from "@/test/native-maps";
import { balanceInsets } from "./map-provider";

const HARBOUR_CAMERA = { center: { lat: 52.7251, lon: -4.0862 }, zoom: 15.5 };

function matchCamera({ center, zoom }) {
  return {
    center: { lat: expect.closeTo(center.lat, 7), lon: expect.closeTo(center.lon, 7) },
    zoom: expect.closeTo(zoom, 5),
  };
}

function listTypes(events) {
  return events.map(({ type }) => type);
}

test("opens the native map at the camera", () => {
  mountMap();

  const center = { latitude: 52.73038, longitude: -4.07911 };
  expect(getNativeMapView().props).toMatchObject(
    Platform.select({
      android: { initialCamera: { center, zoom: 17 } },
      ios: { initialRegion: { ...center, longitudeDelta: expect.closeTo(0.004184, 6) } },
    }),
  );
});

test("treats a tap on a place label as a tap on the map", () => {
  mountMap();

  expect(getNativeMapView().props.poiClickEnabled).toBe(false);
});

test("reports the initial camera when the map is ready", () => {
  const { events } = mountMap();

  loadNativeMap();

  expect(events).toEqual([{ type: "settled", camera: TOWN_CAMERA }, { type: "ready" }]);
});

test("ignores the region of a map that is not ready", () => {
  const { events } = mountMap();

  moveNativeMap(HARBOUR_CAMERA, false);

  expect(events).toEqual([]);
});

test.each([
  ["a street", HARBOUR_CAMERA],
  ["a continent", { center: { lat: 60, lon: 15 }, zoom: 4 }],
  ["the antimeridian", { center: { lat: -16.8, lon: 179.999 }, zoom: 12 }],
])("reports the view's centre and zoom after a drag over %s", (_description, camera) => {
  const { events } = renderMap();

  dragNativeMap(camera.center, camera.zoom);

  expect(events.at(-1)).toEqual({ type: "settled", camera: matchCamera(camera) });
});

test("reports the start of each drag once, before its moves", () => {
  const { events } = renderMap();

  dragNativeMap(HARBOUR_CAMERA.center);
  dragNativeMap(TOWN_CAMERA.center);

  const dragTypes = ["gestureStart", "moved", "moved", "settled"];
  expect(listTypes(events)).toEqual([...dragTypes, ...dragTypes]);
});

test.each([true, false])("moves to a new camera with isAnimated %s", (isAnimated) => {
  const { setProps } = renderMap({ isAnimated });

  setProps({ camera: HARBOUR_CAMERA });

  expect(finishNativeMapMove()).toEqual(matchCamera(HARBOUR_CAMERA));
});

test("returns to an equal camera that is a new object", () => {
  const { setProps } = renderMap();
  dragNativeMap(HARBOUR_CAMERA.center);

  setProps({ camera: { ...TOWN_CAMERA } });

  expect(finishNativeMapMove()).toEqual(matchCamera(TOWN_CAMERA));
});

test("stays where it was dragged when another prop changes", () => {
  const { setProps } = renderMap();
  dragNativeMap(HARBOUR_CAMERA.center);

  setProps({ isAnimated: false });

  expect(finishNativeMapMove()).toBeUndefined();
});

test("moves to a camera that was set before the map was ready", () => {
  const { setProps } = mountMap();
  setProps({ camera: HARBOUR_CAMERA });

  loadNativeMap();

  expect(finishNativeMapMove()).toEqual(matchCamera(HARBOUR_CAMERA));
});

test("reports no gesture for a camera move that follows a tap", () => {
  const { events, setProps } = renderMap();
  touchNativeMap();

  setProps({ camera: HARBOUR_CAMERA });
  finishNativeMapMove();

  expect(listTypes(events)).toEqual(["moved", "moved", "settled"]);
});

test("turns off the gestures of a map that is not interactive", () => {
  renderMap({ isInteractive: false });

  expect(getNativeMapView().props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
});

test("subtracts the safe area from the padding only on iOS, whose map adds it", () => {
  const { padding } = balanceInsets(120, { top: 59, right: 0, bottom: 34, left: 0 });

  expect(padding).toMatchObject(
    Platform.select({ android: { top: 120, bottom: 120 }, ios: { top: 61, bottom: 86 } }),
  );
});

if (Platform.OS === "android") {
  test("sets the padding only once the map is ready", () => {
    mountMap();
    const initialPadding = getNativeMapView().props.mapPadding;

    loadNativeMap();

    expect([initialPadding, getNativeMapView().props.mapPadding?.bottom]).toEqual([undefined, 120]);
  });

  test.each([
    ["the screen", loadNativeMap],
    ["the foreground", () => act(() => jest.mocked(AppState.addEventListener).mock.lastCall[1]("active"))],
  ])("creates a new native view at the same camera on a return to %s", (_description, returnToMap) => {
    renderMap();
    dragNativeMap(HARBOUR_CAMERA.center, HARBOUR_CAMERA.zoom);
    const previousView = getNativeMapView();

    returnToMap();

    expect(getNativeMapView() === previousView).toBe(false);
    expect(getNativeMapView().props.initialCamera).toMatchObject({
      center: { latitude: expect.closeTo(52.7251, 7), longitude: expect.closeTo(-4.0862, 7) },
      zoom: expect.closeTo(15.5, 5),
    });
  });
}
