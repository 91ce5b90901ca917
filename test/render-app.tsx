import { act, fireEvent, render, screen } from "@testing-library/react-native";
import Toast from "react-native-toast-message";
import { App } from "@/app/app";
import type { DeviceServices } from "@/lib/device/device-services";
import { flushPromises } from "./fake-clock";
import { createServiceFixture } from "./service-fixture";

/** Runs `action` and lets the work that it starts reach the screen. */
export function runAndSettle(action: () => unknown) {
  return act(async () => {
    await action();
    await flushPromises();
    await new Promise(requestAnimationFrame);
  });
}

// A visible toast has a timer that would outlive the test.
afterEach(() => act(() => Toast.hide()));

export async function renderApp(device: DeviceServices) {
  render(<App services={device} />);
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

export async function renderNewResponse(...fixtureArguments: Parameters<typeof createServiceFixture>) {
  const fixture = await createServiceFixture(...fixtureArguments);
  await renderApp(fixture.device);
  await pressButton(/Site visit/);
  await pressButton("New response");
  await screen.findByRole("progressbar");
  return fixture;
}
