import { screen } from "@testing-library/react-native";
import { pressButton, renderApp } from "@/test/render-app";
import { createServiceFixture } from "@/test/service-fixture";

test("keeps the session when a sign-out with an unsent response is not confirmed", async () => {
  const { device, network, submitResponse } = await createServiceFixture();
  network.setStatus("offline");
  await submitResponse();
  await renderApp(device);
  await pressButton("Settings");
  await pressButton("Sign out");

  await pressButton("Stay signed in");

  expect(await device.secureStore.getItem("session")).not.toBeNull();
});

test("signs out at once when there is no unsent work", async () => {
  await renderApp((await createServiceFixture()).device);
  await pressButton("Settings");

  await pressButton("Sign out");

  expect(await screen.findByText("Works without signal")).toBeOnTheScreen();
});

test("reports unsent work on Welcome after a confirmed sign-out", async () => {
  const { device, saveDraft } = await createServiceFixture();
  await saveDraft();
  await renderApp(device);
  await screen.findByText("1 draft");
  await pressButton("Settings");
  await pressButton("Sign out");

  await pressButton("Sign out anyway");

  expect(await screen.findByText("1 response has not been sent")).toBeOnTheScreen();
});
