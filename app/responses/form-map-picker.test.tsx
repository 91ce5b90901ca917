import { fireEvent, screen } from "@testing-library/react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { MAX_ZOOM } from "@/lib/geo/camera";
import { flushPromises } from "@/test/fake-clock";
import { dragMap, getMapProps } from "@/test/fake-map-view";
import {
  dragNativeMap,
  finishNativeMapMove,
  loadNativeMap,
  moveNativeMap,
  NativeMapView,
  tapNativeMap,
} from "@/test/native-maps";
import {
  fillField,
  layOutMaps,
  pressButton,
  renderNewResponse,
  runAndSettle,
  submitAndSend,
  submitGeopoint,
} from "@/test/render-app";
import { LOCATION_SURVEY } from "@/test/surveys";

const USE_GPS_TARGET = "Use GPS: Site location";
const DRAGGED_POSITION = { lat: 52.7312, lon: -4.0771 };
const TAPPED_POSITION = { lat: 10.001, lon: 20.001 };
const DRAGGED_GEOPOINT = { ...DRAGGED_POSITION, accuracyM: null, source: "map" };

async function openMapPicker() {
  await pressButton("Map");
  await layOutMaps();
}

/** The form is still mounted under the picker, with a button of the same name. */
function pressPickerButton(name: string) {
  return runAndSettle(() => fireEvent.press(screen.getAllByRole("button", { name }).at(-1)));
}

async function dragPicker(center, zoom: number) {
  dragMap(center, zoom);
  await runAndSettle(flushPromises);
}

test("acceptance 6: dragging the platform's map and confirming shows the point with source map", async () => {
  const { api } = await renderNewResponse(LOCATION_SURVEY, { MapView: NativeMapView });
  await openMapPicker();
  loadNativeMap();

  dragNativeMap(DRAGGED_POSITION, 17);
  await runAndSettle(flushPromises);
  await pressButton("Confirm");

  expect(screen.getByText("52.73120")).toBeOnTheScreen();
  expect(screen.getByText("−4.07710")).toBeOnTheScreen();
  expect(screen.getByText("Source: map")).toBeOnTheScreen();
  expect(await submitAndSend(api)).toMatchObject({ geometry: DRAGGED_GEOPOINT });
});

describe("without dragging", () => {
  async function openNativePickerAtFix() {
    const fixture = await renderNewResponse(LOCATION_SURVEY, { MapView: NativeMapView });
    await runAndSettle(() => fixture.location.emitFix({ lat: 10, lon: 20 }));
    await openMapPicker();
    loadNativeMap();
    return fixture;
  }

  test("a tap on the platform's map sets the point", async () => {
    const { api } = await openNativePickerAtFix();

    await runAndSettle(() => tapNativeMap(TAPPED_POSITION));
    await pressButton("Confirm");

    expect(await submitGeopoint(api)).toEqual({ ...TAPPED_POSITION, accuracyM: null, source: "map" });
  });

  test("a tap moves the crosshair to the tapped position", async () => {
    await openNativePickerAtFix();

    await runAndSettle(() => tapNativeMap(TAPPED_POSITION));

    const camera = finishNativeMapMove();
    await runAndSettle(flushPromises);
    expect(camera?.center).toEqual({ lat: expect.closeTo(10.001, 6), lon: expect.closeTo(20.001, 6) });
  });

  test("a tap that hides the keyboard leaves the point in place", async () => {
    const { api } = await openNativePickerAtFix();
    jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);

    await runAndSettle(() => tapNativeMap(TAPPED_POSITION));
    await pressButton("Confirm");

    expect(await submitGeopoint(api)).toMatchObject({ lat: 10, lon: 20 });
  });

  test("a tap on a whole continent cannot be confirmed", async () => {
    await renderNewResponse(LOCATION_SURVEY);
    await openMapPicker();
    await dragPicker(DRAGGED_POSITION, 4);

    await runAndSettle(() => getMapProps().onPress(TAPPED_POSITION));

    expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
  });

  test("coordinates typed in the picker set the point", async () => {
    const { api } = await openNativePickerAtFix();
    await pressButton(/Edit coordinates$/);

    await fillField("Latitude", "11");
    await pressButton("Use these coordinates");
    await pressButton("Confirm");

    expect(await submitGeopoint(api)).toEqual({ lat: 11, lon: 20, accuracyM: null, source: "manual" });
  });
});

test.each([
  ["Zoom in", 16],
  ["Zoom out", 14],
])("%s changes the zoom by one level around the crosshair", async (buttonName, expectedZoom) => {
  await renderNewResponse(LOCATION_SURVEY);
  await openMapPicker();
  await dragPicker(DRAGGED_POSITION, 15);

  await pressButton(buttonName);

  expect(getMapProps().camera).toEqual({ center: DRAGGED_POSITION, zoom: expectedZoom });
});

test("Zoom in stops at the closest zoom", async () => {
  await renderNewResponse(LOCATION_SURVEY);
  await openMapPicker();
  await dragPicker(DRAGGED_POSITION, MAX_ZOOM - 0.5);

  await pressButton("Zoom in");

  expect(getMapProps().camera.zoom).toBe(MAX_ZOOM);
});

test("a zoom button keeps the chosen fix and its accuracy", async () => {
  const { api, location } = await renderNewResponse(LOCATION_SURVEY);
  await runAndSettle(() => location.emitFix({ accuracyM: 4 }));
  await pressButton(USE_GPS_TARGET);
  await openMapPicker();

  await pressButton("Zoom out");
  await pressButton("Confirm");

  expect(await submitGeopoint(api)).toMatchObject({ source: "gps", accuracyM: 4 });
});

test("a late fix does not replace a point dragged in the picker", async () => {
  const { api, location } = await renderNewResponse(LOCATION_SURVEY);
  await openMapPicker();
  await pressPickerButton("Use GPS");
  await dragPicker(DRAGGED_POSITION, 17);

  await runAndSettle(() => location.emitFix());
  await pressButton("Confirm");

  expect(await submitGeopoint(api)).toEqual(DRAGGED_GEOPOINT);
});

test("the picker moves to the first fix until the user has touched it", async () => {
  const { location } = await renderNewResponse(LOCATION_SURVEY);
  await openMapPicker();

  await runAndSettle(() => location.emitFix({ lat: 10, lon: 20 }));

  expect(getMapProps().camera.center).toMatchObject({ lat: 10, lon: 20 });
});

test("confirming an unmoved picker keeps the fix and its accuracy", async () => {
  const { api, location } = await renderNewResponse(LOCATION_SURVEY);
  await runAndSettle(() => location.emitFix({ accuracyM: 4 }));
  await pressButton(USE_GPS_TARGET);

  await openMapPicker();
  await pressButton("Confirm");

  expect(await submitGeopoint(api)).toMatchObject({ source: "gps", accuracyM: 4 });
});

async function startMoveToFix() {
  const { location } = await renderNewResponse(LOCATION_SURVEY, { MapView: NativeMapView });
  await openMapPicker();
  loadNativeMap();
  await runAndSettle(() => location.emitFix({ lat: 10, lon: 20 }));
  await pressPickerButton("Use GPS");
  finishNativeMapMove();
  await runAndSettle(flushPromises);
}

async function stopMapBesideFix() {
  moveNativeMap({ center: { lat: 10.001, lon: 20 }, zoom: 17 }, false);
  await runAndSettle(flushPromises);
}

test("a map that comes to rest beside the chosen fix moves its crosshair back to it", async () => {
  await startMoveToFix();

  await stopMapBesideFix();

  const camera = finishNativeMapMove();
  await runAndSettle(flushPromises);
  expect(camera?.center).toEqual({ lat: expect.closeTo(10, 6), lon: expect.closeTo(20, 6) });
});

test("a map that cannot reach the chosen fix is not moved again", async () => {
  await startMoveToFix();
  await stopMapBesideFix();
  const { camera } = screen.UNSAFE_getByType(NativeMapView).props;

  await stopMapBesideFix();

  expect(screen.UNSAFE_getByType(NativeMapView).props.camera).toBe(camera);
});

test("the picker cannot confirm the centre of a whole continent", async () => {
  await renderNewResponse(LOCATION_SURVEY);
  await openMapPicker();

  await dragPicker(DRAGGED_POSITION, 4);

  expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
});

test("with the permission denied, the point can be picked on the map", async () => {
  const { api, permissions } = await renderNewResponse(LOCATION_SURVEY);
  await runAndSettle(() => permissions.setDenied("location", true));
  expect(screen.getByText("Location access is off")).toBeOnTheScreen();

  await openMapPicker();
  await dragPicker(DRAGGED_POSITION, 17);
  await pressButton("Confirm");

  expect(await submitGeopoint(api)).toEqual(DRAGGED_GEOPOINT);
});

test("with no map on the device, the picker takes a GPS fix", async () => {
  const { api, location } = await renderNewResponse(LOCATION_SURVEY, { MapView: undefined });
  await openMapPicker();
  expect(screen.getByText("The map is not available")).toBeOnTheScreen();

  await runAndSettle(() => location.emitFix());
  await pressPickerButton("Use GPS");
  await pressButton("Confirm");

  expect(await submitGeopoint(api)).toMatchObject({ source: "gps" });
});

test("a map that never becomes ready is reported as unavailable", async () => {
  const { clock } = await renderNewResponse(LOCATION_SURVEY, { MapView: () => null });
  await openMapPicker();

  await runAndSettle(() => clock.advanceTime(15_000));

  expect(screen.getByText("The map is not available")).toBeOnTheScreen();
});
