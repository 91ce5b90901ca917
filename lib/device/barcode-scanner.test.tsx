import { fireEvent, render } from "@testing-library/react-native";
import { Platform } from "react-native";
import { fireNativeEan13Scan, fireNativeScan, getNativeCameraView } from "@/test/native-camera";
import { ExpoBarcodeScanner } from "./barcode-scanner";

function renderScanner({ isTorchOn = false } = {}) {
  const scannedValues = [];
  const errors = [];
  render(
    <ExpoBarcodeScanner
      isTorchOn={isTorchOn}
      onScan={(value) => scannedValues.push(value)}
      onError={(error) => errors.push(error)}
    />,
  );
  return { scannedValues, errors };
}

test.each(["5901234123457", "0885909950805", "0012345678905"])(
  "reports all 13 digits of the EAN-13 %s",
  (code) => {
    const { scannedValues } = renderScanner();

    fireNativeEan13Scan(code);

    expect(scannedValues).toEqual([code]);
  },
);

test.each([
  ["code128", "123456789012"],
  ["ean8", "96385074"],
  ["upc_e", "04252614"],
  ["datamatrix", "PUMP-17"],
])("reports the %s code %s unchanged", (type, data) => {
  const { scannedValues } = renderScanner();

  fireNativeScan({ type, data });

  expect(scannedValues).toEqual([data]);
});

test("reports the whole content of a structured QR code", () => {
  const content = "MECARD:N:Depot;TEL:5550100;;";
  const { scannedValues } = renderScanner();

  fireNativeScan(
    Platform.select({
      ios: { type: "qr", data: content },
      android: { type: "qr", data: "Depot", raw: content },
    }),
  );

  expect(scannedValues).toEqual([content]);
});

test.each([true, false])("passes isTorchOn %s to the native view", (isTorchOn) => {
  renderScanner({ isTorchOn });

  expect(getNativeCameraView().props.enableTorch).toBe(isTorchOn);
});

test("reports a camera that cannot start", () => {
  const { errors } = renderScanner();

  fireEvent(getNativeCameraView(), "mountError", { nativeEvent: { message: "Camera is in use" } });

  expect(errors).toEqual([new Error("Camera is in use")]);
});
