import { useEffect, type ReactNode } from "react";
import type { BarcodeScannerProps } from "@/lib/device/barcode-scanner";

interface FakeBarcodeScannerProps extends BarcodeScannerProps {
  isCameraBusy: boolean;
}

/** A viewfinder that scans the text of its input when Enter is pressed. The torch brightens it. */
export function FakeBarcodeScanner({
  isTorchOn,
  isCameraBusy,
  onScan,
  onError,
}: FakeBarcodeScannerProps): ReactNode {
  useEffect(() => {
    if (isCameraBusy) onError(new Error("the camera is in use by another app"));
  }, [isCameraBusy, onError]);

  return (
    <div
      style={{
        position: "absolute",
        inset: 0,
        display: "grid",
        placeItems: "center",
        background: `radial-gradient(circle, ${isTorchOn ? "#8a8478" : "#3a3d42"}, #101114)`,
      }}
    >
      <input
        aria-label="Barcode in view"
        placeholder="Code, then Enter"
        onKeyDown={({ key, currentTarget }) => {
          if (key === "Enter" && currentTarget.value) onScan(currentTarget.value);
        }}
        style={{
          width: 200,
          padding: 16,
          border: "1px dashed #ffffff99",
          borderRadius: 14,
          font: "16px system-ui, sans-serif",
          textAlign: "center",
          textSizeAdjust: "100%",
          colorScheme: "dark",
        }}
      />
    </div>
  );
}
