import type { ReactNode } from "react";
import type { BarcodeScannerProps } from "@/lib/device/barcode-scanner";

/** A viewfinder that scans the text of its input when Enter is pressed. The torch brightens it. */
export function FakeBarcodeScanner({ isTorchOn, onScan }: BarcodeScannerProps): ReactNode {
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
          colorScheme: "dark",
        }}
      />
    </div>
  );
}
