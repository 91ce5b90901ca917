import { screen } from "@testing-library/react-native";
import { silenceLogs } from "@/test/console-logs";
import { fireNativeEan13Scan, getNativeCameraView } from "@/test/native-camera";
import { fillField, pressButton, renderNewResponse, runAndSettle, submitAndSend } from "@/test/render-app";
import { BARCODE_SURVEY } from "@/test/surveys";

test.each(["5901234123457", "0885909950805"])(
  "acceptance 7: the platform's scan event for EAN-13 %s gives a 13-digit answer",
  async (code) => {
    const { api } = await renderNewResponse(BARCODE_SURVEY);
    await pressButton("Scan barcode: Tag");

    fireNativeEan13Scan(code);

    expect(screen.getByText(code)).toBeOnTheScreen();
    expect((await submitAndSend(api)).answers).toEqual({ tag: code });
  },
);

test("turns the torch on", async () => {
  await renderNewResponse(BARCODE_SURVEY);
  await pressButton("Scan barcode: Tag");

  await pressButton("Torch on");

  expect(getNativeCameraView().props.enableTorch).toBe(true);
});

test("Try again restarts a camera that did not start", async () => {
  silenceLogs();
  await renderNewResponse(BARCODE_SURVEY);
  await pressButton("Scan barcode: Tag");
  await runAndSettle(() => getNativeCameraView().props.onMountError({ nativeEvent: { message: "in use" } }));

  await pressButton("Try again");
  fireNativeEan13Scan("5901234123457");

  expect(screen.getByText("5901234123457")).toBeOnTheScreen();
});

test("takes a typed code while the camera is denied", async () => {
  const { api, permissions } = await renderNewResponse(BARCODE_SURVEY);
  await runAndSettle(() => permissions.setDenied("camera", true));

  await pressButton("Type the code");
  await fillField("Tag", "007");

  expect((await submitAndSend(api)).answers).toEqual({ tag: "007" });
});
