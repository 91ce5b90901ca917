import { screen } from "@testing-library/react-native";
import { listAnnouncements } from "@/test/announcements";
import { emitNativeLocation, expoLocation } from "@/test/native-location";
import {
  fillField,
  pressButton,
  pressControl,
  renderNewResponse,
  renderSurveyHome,
  runAndSettle,
  submitGeopoint,
} from "@/test/render-app";
import { LOCATION_SURVEY } from "@/test/surveys";

const USE_GPS_TARGET = "Use GPS: Site location";

async function typeCoordinates(lat: string, lon: string) {
  await pressButton("Type coordinates");
  await fillField("Latitude", lat);
  await fillField("Longitude", lon);
  await pressButton("Use these coordinates");
}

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

test("a poor answer shows the live accuracy once", async () => {
  const { location } = await renderNewResponse(LOCATION_SURVEY);
  await runAndSettle(() => location.emitFix({ accuracyM: 18 }));

  await pressButton(USE_GPS_TARGET);

  expect(screen.getAllByText(/ · ±18 m$/)).toHaveLength(1);
});

test("the changing accuracy of a waiting request is not announced", async () => {
  const { location } = await renderNewResponse(LOCATION_SURVEY);
  await pressButton(USE_GPS_TARGET);

  await runAndSettle(() => location.emitFix({ accuracyM: 900 }));

  expect(screen.getByText(/±900 m/)).toBeOnTheScreen();
  expect(listAnnouncements().join()).not.toContain("900");
});

test("Use GPS does not take a stale fix", async () => {
  const { location, clock } = await renderNewResponse(LOCATION_SURVEY);
  await runAndSettle(() => location.emitFix());
  await runAndSettle(() => clock.advanceTime(60_000));

  await pressButton(USE_GPS_TARGET);

  expect(screen.getByText("Waiting for GPS")).toBeOnTheScreen();
});

test.each([
  [20_000, ["Source: GPS"]],
  [600_000, []],
])(
  "a waiting request after %i ms in the background gives the sources %j",
  async (durationMs, expectedSources) => {
    const { location, clock, setForeground } = await renderNewResponse(LOCATION_SURVEY);
    await pressButton(USE_GPS_TARGET);
    await runAndSettle(() => setForeground(false));
    await runAndSettle(() => clock.advanceTime(durationMs));
    await runAndSettle(() => setForeground(true));

    await runAndSettle(() => location.emitFix());

    expect(screen.queryAllByText(/^Source/).map(({ props }) => props.children)).toEqual(expectedSources);
  },
);

test("a late fix does not replace typed coordinates", async () => {
  const { api, location } = await renderNewResponse(LOCATION_SURVEY);
  await pressButton(USE_GPS_TARGET);
  await typeCoordinates("1,5", "2 30 W");

  await runAndSettle(() => location.emitFix());

  expect(await submitGeopoint(api)).toEqual({ lat: 1.5, lon: -2.5, accuracyM: null, source: "manual" });
});

test("offers to turn on location services that are off", async () => {
  const { location, clock } = await renderNewResponse(LOCATION_SURVEY);
  location.setEnabled(false);
  await runAndSettle(() => clock.advanceTime(3000));

  await pressButton("Turn on location");

  expect(screen.getByRole("button", { name: USE_GPS_TARGET })).toBeOnTheScreen();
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

describe("with Precise Location off", () => {
  async function renderWithApproximateLocation() {
    const fixture = await renderNewResponse(LOCATION_SURVEY);
    await runAndSettle(() => fixture.permissions.setLocationApproximate(true));
    return fixture;
  }

  test("the question says so and offers the settings", async () => {
    await renderWithApproximateLocation();

    expect(screen.getByText("Precise Location is off")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  });

  test("turning it on restores GPS", async () => {
    const { permissions, location } = await renderWithApproximateLocation();

    await runAndSettle(() => permissions.setLocationApproximate(false));
    await runAndSettle(() => location.emitFix({ accuracyM: 4 }));

    expect(screen.getByText("GPS ready · ±4 m")).toBeOnTheScreen();
  });
});
