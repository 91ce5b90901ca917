import { fireEvent, screen } from "@testing-library/react-native";
import { silenceLogs } from "@/test/console-logs";
import { emitNativeLocation, expoLocation } from "@/test/native-location";
import { pressButton, renderSurveyHome, runAndSettle } from "@/test/render-app";
import { QUICK_CAPTURE_SURVEY } from "@/test/surveys";

async function renderQuickCapture(deviceOverrides = {}) {
  const fixture = await renderSurveyHome(QUICK_CAPTURE_SURVEY, deviceOverrides);
  await pressButton("Quick capture");
  await screen.findByRole("button", { name: /^Pothole/ });
  return fixture;
}

async function renderWithFix(fix = {}, deviceOverrides = {}) {
  const fixture = await renderQuickCapture(deviceOverrides);
  await runAndSettle(() => fixture.location.emitFix(fix));
  return fixture;
}

test("acceptance 10: three taps on the platform's location event give three outbox responses with geometry", async () => {
  const { clock, listResponses, getResponse } = await renderQuickCapture({ location: expoLocation });
  const position = { lat: 52.73, lon: -4.08, accuracyM: 4 };
  await emitNativeLocation({ ...position, timestampMs: clock.getCurrentTime().getTime() });

  for (let tapCount = 0; tapCount < 3; tapCount++) await pressButton(/^Pothole/);

  const responses = await Promise.all((await listResponses()).map(({ id }) => getResponse(id)));
  const expectedResponse = { status: "outbox", submission: { geometry: { ...position, source: "gps" } } };
  expect(responses).toMatchObject([expectedResponse, expectedResponse, expectedResponse]);
});

test("ten taps in one frame count as ten", async () => {
  await renderWithFix();
  const button = screen.getByRole("button", { name: "Pothole, 0 today" });

  await runAndSettle(() => Array.from({ length: 10 }, () => fireEvent.press(button)));

  expect(await screen.findByRole("button", { name: "Pothole, 10 today" })).toBeOnTheScreen();
});

test("Undo removes the last capture", async () => {
  const { listResponses } = await renderWithFix();
  await pressButton(/^Pothole/);
  await pressButton(/^Crack/);

  await pressButton("Undo");

  expect(screen.getByText("Crack removed")).toBeOnTheScreen();
  expect(await listResponses()).toMatchObject([{ title: "Pothole" }]);
});

test("a capture is confirmed by a toast", async () => {
  await renderWithFix();

  await pressButton(/^Pothole/);

  expect(screen.getByText("Pothole saved to Outbox")).toBeOnTheScreen();
});

test("a failed write says that nothing was saved", async () => {
  silenceLogs();
  const { disk } = await renderWithFix();
  disk.isFull = true;

  await pressButton(/^Pothole/);

  expect(screen.getByText(/Pothole was not saved/)).toBeOnTheScreen();
});

test.each([
  ["a capture", "success", false],
  ["a failed write", "error", true],
])("%s gives the %s haptic", async (_description, expectedFeedback, isDiskFull) => {
  silenceLogs();
  const playedFeedback = [];
  const haptics = { playFeedback: (name) => playedFeedback.push(name) };
  const { disk } = await renderWithFix({}, { haptics });
  disk.isFull = isDiskFull;

  await pressButton(/^Pothole/);

  expect(playedFeedback).toEqual([expectedFeedback]);
});

test("disables the buttons and says why when the fix goes stale", async () => {
  const { clock } = await renderWithFix();

  await runAndSettle(() => clock.advanceTime(10_000));

  expect(screen.getByRole("button", { name: /^Pothole/ })).toBeDisabled();
  expect(screen.getByText("Waiting for GPS")).toBeOnTheScreen();
});

test("explains a denied permission", async () => {
  const { permissions } = await renderWithFix();

  await runAndSettle(() => permissions.setDenied("location", true));

  expect(screen.getByRole("button", { name: /^Pothole/ })).toBeDisabled();
  expect(screen.getByText("Location access is off")).toBeOnTheScreen();
});

test("warns of poor accuracy without blocking", async () => {
  await renderWithFix({ accuracyM: 18 });

  expect(screen.getByText("Accuracy is worse than 10 m")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Pothole/ })).toBeEnabled();
});

test("keeps the screen awake and the GPS running only while it is open", async () => {
  const { system, location } = await renderWithFix();
  expect([system.isScreenKeptAwake, location.activeWatchCount]).toEqual([true, 1]);

  await pressButton("Go back");

  expect([system.isScreenKeptAwake, location.activeWatchCount]).toEqual([false, 0]);
});
