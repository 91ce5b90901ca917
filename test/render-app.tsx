import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "@/app/app";
import type { DeviceServices } from "@/lib/device/device-services";
import type { FakeApi } from "./fake-api";
import { flushPromises } from "./fake-clock";
import { createServiceFixture } from "./service-fixture";

const FRAME_DURATION_MS = 20;
const MAP_SIZE = { width: 390, height: 600 };

// Debounces, animations and list batching then advance only while a test waits.
beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] }));

/** Runs `action` and lets the work that it starts reach the screen. */
export async function runAndSettle(action: () => unknown) {
  await act(async () => {
    await action();
    await flushPromises();
  });
  await act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));
}

/** Starts a new process: the app keeps one set of services for each `DeviceServices` object. */
export async function renderApp(device: DeviceServices) {
  render(<App services={{ ...device }} />);
  await runAndSettle(flushPromises);
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await runAndSettle(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await runAndSettle(() => fireEvent.changeText(field, text));
}

/** Jest has no layout engine, and a map mounts only once it has been measured. */
export async function layOutMaps() {
  for (const canvas of await screen.findAllByTestId("map-canvas")) {
    await runAndSettle(() => fireEvent(canvas, "layout", { nativeEvent: { layout: MAP_SIZE } }));
  }
}

export async function openSurveyHome(device: DeviceServices) {
  await renderApp(device);
  await pressButton(/Site visit/);
}

export async function renderSurveyHome(...fixtureArguments: Parameters<typeof createServiceFixture>) {
  const fixture = await createServiceFixture(...fixtureArguments);
  await openSurveyHome(fixture.device);
  return fixture;
}

export async function renderNewResponse(...fixtureArguments: Parameters<typeof createServiceFixture>) {
  const fixture = await renderSurveyHome(...fixtureArguments);
  await pressButton("New response");
  await screen.findByRole("button", { name: "More options" });
  return fixture;
}

/** Submits the open form and resolves to what the server received. */
export async function submitAndSend(api: FakeApi) {
  await pressButton("Submit");
  await screen.findByText("Response sent");
  return api.submissions.at(-1);
}

/** Submits the open `LOCATION_SURVEY` form and resolves to the geopoint that the server received. */
export async function submitGeopoint(api: FakeApi) {
  return (await submitAndSend(api)).answers.site_location;
}
