import { screen, within } from "@testing-library/react-native";
import { Modal } from "react-native";
import { silenceLogs } from "@/test/console-logs";
import { pressButton, pressControl, renderApp } from "@/test/render-app";
import { createServiceFixture } from "@/test/service-fixture";

const STORAGE_ERROR_TEXT = /^That could not be saved on this device/;

async function failToSaveInSheet() {
  const { device, disk } = await createServiceFixture();
  await renderApp(device);
  await pressButton("Settings");
  await pressButton(/^Units,/);
  silenceLogs();
  disk.isFull = true;
  await pressControl("radio", /^Imperial/);
}

test("a toast is shown in the window of the open sheet", async () => {
  await failToSaveInSheet();

  expect(within(screen.UNSAFE_getByType(Modal)).getByText(STORAGE_ERROR_TEXT)).toBeOnTheScreen();
});

test("a toast stays when its sheet closes", async () => {
  await failToSaveInSheet();

  await pressButton("Close");

  expect(screen.getByText(STORAGE_ERROR_TEXT)).toBeOnTheScreen();
});
