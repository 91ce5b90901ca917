/** A camera preview that fills its parent. Needs the camera permission. */
export interface BarcodeScannerProps {
  isTorchOn: boolean;
  /** May be called for every frame in which a code is visible. */
  onScan: (value: string) => void;
  /** The camera could not be started. */
  onError: (error: Error) => void;
}
