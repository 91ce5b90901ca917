import { silenceLogs } from "@/test/console-logs";
import { flushPromises } from "@/test/fake-clock";
import { createFakeDevice } from "@/test/fake-device";
import { LocationTracker } from "./location-tracker";

const HOUR_MS = 3_600_000;

async function startTracker() {
  const fakes = createFakeDevice();
  const tracker = new LocationTracker(fakes.device);
  const stopListening = tracker.addListener(() => undefined);
  await flushPromises();

  async function advanceSeconds(secondCount: number, onEachSecond = () => undefined) {
    for (let second = 0; second < secondCount; second++) {
      await fakes.clock.advanceTime(1000);
      onEachSecond();
    }
  }
  function emitOffsetFix(offsetMs: number) {
    fakes.location.emitFix({ timestampMs: fakes.clock.getCurrentTime().getTime() + offsetMs });
  }
  return { ...fakes, tracker, stopListening, advanceSeconds, emitOffsetFix };
}

test("offers a new fix as a GPS geopoint", async () => {
  const { tracker, location } = await startTracker();

  location.emitFix({ lat: 1, lon: 2, accuracyM: 3 });

  expect(tracker.findFreshGeopoint()).toEqual({ lat: 1, lon: 2, accuracyM: 3, source: "gps" });
});

test("does not offer the system's cached position", async () => {
  const { tracker, emitOffsetFix } = await startTracker();

  emitOffsetFix(-HOUR_MS);

  expect(tracker.getState().status).toBe("searching");
});

test("does not offer a cached position that is delivered again", async () => {
  const { tracker, location, clock, advanceSeconds } = await startTracker();
  const timestampMs = clock.getCurrentTime().getTime() - HOUR_MS;

  await advanceSeconds(3, () => location.emitFix({ timestampMs }));

  expect(tracker.getState().status).toBe("searching");
});

test.each([HOUR_MS, -HOUR_MS])(
  "offers live fixes on a device whose clock is off by %d ms",
  async (offsetMs) => {
    const { tracker, emitOffsetFix, advanceSeconds } = await startTracker();

    await advanceSeconds(2, () => emitOffsetFix(offsetMs));

    expect(tracker.getState().status).toBe("ready");
  },
);

test("withdraws a fix 10 s after the signal is lost", async () => {
  const { tracker, location, advanceSeconds } = await startTracker();
  location.emitFix();

  await advanceSeconds(10);

  expect(tracker.getState().status).toBe("searching");
});

test("stays ready while the same position is reported", async () => {
  const { tracker, location, advanceSeconds } = await startTracker();

  await advanceSeconds(120, () => location.emitFix());

  expect(tracker.getState().status).toBe("ready");
});

test("stays ready on a stationary phone that reports only when a watch starts", async () => {
  const { tracker, location, advanceSeconds } = await startTracker();
  const { watchPosition } = location;
  location.watchPosition = (onFix, onError) => {
    void Promise.resolve().then(() => location.emitFix());
    return watchPosition(onFix, onError);
  };
  location.emitFix();
  const statuses = new Set();

  await advanceSeconds(120, () => void statuses.add(tracker.getState().status));

  expect([...statuses]).toEqual(["ready"]);
});

test("discards the fix and stops the receiver in the background", async () => {
  const { tracker, location, setForeground } = await startTracker();
  location.emitFix();

  setForeground(false);

  expect(tracker.findFreshGeopoint()).toBeUndefined();
  expect(location.activeWatchCount).toBe(0);
});

test("stops the receiver with the last listener", async () => {
  const { location, stopListening, advanceSeconds } = await startTracker();
  await advanceSeconds(4);

  stopListening();
  await advanceSeconds(10);

  expect(location.activeWatchCount).toBe(0);
});

test("detects that location services were switched off", async () => {
  const { tracker, location, advanceSeconds } = await startTracker();
  location.emitFix();

  location.setEnabled(false);
  await advanceSeconds(3);

  expect(tracker.getState().status).toBe("disabled");
});

test("detects that the permission was withdrawn", async () => {
  const { tracker, permissions } = await startTracker();

  permissions.setDenied("location", true);
  await flushPromises();

  expect(tracker.getState().status).toBe("denied");
});

test("starts again after a watch fails", async () => {
  silenceLogs();
  const { tracker, location, advanceSeconds } = await startTracker();
  location.failWatches(new Error("location is unknown"));

  await advanceSeconds(3);
  location.emitFix();

  expect(tracker.getState().status).toBe("ready");
});
