import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

const SCAN_GEOMETRY = {
  bounds: { origin: { x: 60, y: 300 }, size: { width: 270, height: 120 } },
  cornerPoints: [
    { x: 60, y: 300 },
    { x: 330, y: 300 },
    { x: 330, y: 420 },
    { x: 60, y: 420 },
  ],
};

/** The host view that expo-camera's `CameraView` has mounted on `screen`. */
export function getNativeCameraView() {
  return screen.UNSAFE_root.find(({ type }) => typeof type === "string" && type.includes("ExpoCamera"));
}

/** Fires a scan event, provided that the view's props would make the native scanner detect `event.type`. */
export function fireNativeScan(event: { type: string; data: string; raw?: string }): void {
  const { barcodeScannerEnabled, barcodeScannerSettings, onBarcodeScanned } = getNativeCameraView().props;
  if (!barcodeScannerEnabled || !barcodeScannerSettings?.barcodeTypes.includes(event.type)) {
    throw new Error(`the native camera view does not scan for type "${event.type}"`);
  }
  const platformFields = Platform.select({ android: { target: 1, raw: event.data, extra: {} } });
  act(() => onBarcodeScanned({ nativeEvent: { ...SCAN_GEOMETRY, ...platformFields, ...event } }));
}

/** Fires the event that the current platform sends for the 13-digit `code`. */
export function fireNativeEan13Scan(code: string): void {
  if (!code.startsWith("0")) return fireNativeScan({ type: "ean13", data: code });
  // expo-camera drops the zero on iOS. On Android, ML Kit reads the same bars as UPC-A.
  fireNativeScan({ type: Platform.OS === "ios" ? "ean13" : "upc_a", data: code.slice(1) });
}
