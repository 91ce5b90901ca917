import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from "expo-camera";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

/** A camera preview that fills its parent. Needs the camera permission. */
export interface BarcodeScannerProps {
  isTorchOn: boolean;
  /** May be called for every frame in which a code is visible. */
  onScan: (value: string) => void;
  /** The camera could not be started. */
  onError: (error: Error) => void;
}

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    "aztec",
    "codabar",
    "code39",
    "code93",
    "code128",
    "datamatrix",
    "ean8",
    "ean13",
    "itf14",
    "pdf417",
    "qr",
    "upc_a",
    "upc_e",
  ],
};
const EAN_13_DIGIT_COUNT = 13;

function getScannedValue({ type, data, raw }: BarcodeScanningResult): string {
  // Android's `data` is a display text that omits parts of a structured code. iOS sends no `raw`.
  const value = raw ?? data;
  // iOS drops an EAN-13's leading zero, and Android reports such a code as a 12-digit UPC-A.
  return type === "ean13" || type === "upc_a" ? value.padStart(EAN_13_DIGIT_COUNT, "0") : value;
}

export function ExpoBarcodeScanner({ isTorchOn, onScan, onError }: BarcodeScannerProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={(result) => onScan(getScannedValue(result))}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
