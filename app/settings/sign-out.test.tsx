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
