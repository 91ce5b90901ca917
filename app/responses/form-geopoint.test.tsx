import { fireEvent, screen } from "@testing-library/react-native";
import { flushPromises } from "@/test/fake-clock";
import { dragMap, getMapProps } from "@/test/fake-map-view";
import { emitNativeLocation, expoLocation } from "@/test/native-location";
import { dragNativeMap, loadNativeMap, NativeMapView } from "@/test/native-maps";
import {
  fillField,
  layOutMaps,
  pressButton,
  pressControl,
  renderNewResponse,
  renderSurveyHome,
  runAndSettle,
  submitAndSend,
} from "@/test/render-app";
import { LOCATION_SURVEY } from "@/test/surveys";

const USE_GPS_TARGET = "Use GPS: Site location";
const DRAGGED_POSITION = { lat: 52.7312, lon: -4.0771 };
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

async function typeCoordinates(lat: string, lon: string) {
  await pressButton("Type coordinates");
  await fillField("Latitude", lat);
  await fillField("Longitude", lon);
  await pressButton("Use these coordinates");
}

async function submitGeopoint(api) {
  return (await submitAndSend(api)).answers.site_location;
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

test("Use GPS records the platform's location event", async () => {
  const { api, clock } = await renderNewResponse(LOCATION_SURVEY, { location: expoLocation });
  const position = { lat: 52.73, lon: -4.08, accuracyM: 4 };
  await pressButton(USE_GPS_TARGET);

  await emitNativeLocation({ ...position, timestampMs: clock.getCurrentTime().getTime() });

  expect(await submitGeopoint(api)).toEqual({ ...position, source: "gps" });
});

test("shows the live accuracy in the user's units", async () => {
  const { location } = await renderSurveyHome(LOCATION_SURVEY);
  await pressButton("Go back");
  await pressButton("Settings");
  await pressButton(/^Units/);
  await pressControl("radio", /Imperial/);
  await pressButton("Go back");
  await pressButton(/Site visit/);
  await pressButton("New response");

  await runAndSettle(() => location.emitFix({ accuracyM: 4 }));

  expect(screen.getByText("GPS ready · ±13 ft")).toBeOnTheScreen();
});

test("poor accuracy warns and does not block", async () => {
  const { api, location } = await renderNewResponse(LOCATION_SURVEY);
  await runAndSettle(() => location.emitFix({ accuracyM: 18 }));

  await pressButton(USE_GPS_TARGET);

  expect(screen.getByText("Accuracy is worse than 10 m")).toBeOnTheScreen();
  expect(await submitGeopoint(api)).toMatchObject({ accuracyM: 18 });
});

test("a waiting request passes over a poor first fix", async () => {
  const { api, location, clock } = await renderNewResponse(LOCATION_SURVEY);
  await pressButton(USE_GPS_TARGET);

  await runAndSettle(() => location.emitFix({ accuracyM: 900 }));
  await runAndSettle(() => clock.advanceTime(1000));
  await runAndSettle(() => location.emitFix({ accuracyM: 6 }));

  expect(await submitGeopoint(api)).toMatchObject({ accuracyM: 6 });
});

test("Use GPS does not take a stale fix", async () => {
  const { location, clock } = await renderNewResponse(LOCATION_SURVEY);
  await runAndSettle(() => location.emitFix());
  await runAndSettle(() => clock.advanceTime(60_000));

  await pressButton(USE_GPS_TARGET);

  expect(screen.getByText("Waiting for GPS")).toBeOnTheScreen();
});

test("a late fix does not replace typed coordinates", async () => {
  const { api, location } = await renderNewResponse(LOCATION_SURVEY);
  await pressButton(USE_GPS_TARGET);
  await typeCoordinates("1,5", "2 30 W");

  await runAndSettle(() => location.emitFix());

  expect(await submitGeopoint(api)).toEqual({ lat: 1.5, lon: -2.5, accuracyM: null, source: "manual" });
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

test("offers to turn on location services that are off", async () => {
  const { location, clock } = await renderNewResponse(LOCATION_SURVEY);
  location.setEnabled(false);
  await runAndSettle(() => clock.advanceTime(3000));

  await pressButton("Turn on location");

  expect(screen.getByRole("button", { name: USE_GPS_TARGET })).toBeOnTheScreen();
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

test("names the fault in typed coordinates", async () => {
  await renderNewResponse(LOCATION_SURVEY);

  await typeCoordinates("95", "4.08");

  expect(screen.getByText("A latitude is between −90 and 90.")).toBeOnTheScreen();
});

test("a pasted pair fills both fields", async () => {
  await renderNewResponse(LOCATION_SURVEY);
  await pressButton("Type coordinates");

  await fillField("Latitude", "52.73, -4.08");

  expect(screen.getByLabelText("Longitude")).toHaveDisplayValue("-4.08");
});

test("an unanswered required geopoint blocks Submit", async () => {
  await renderNewResponse(LOCATION_SURVEY);

  await pressButton("Submit");

  expect(screen.getByText("This question needs an answer.")).toBeOnTheScreen();
});
