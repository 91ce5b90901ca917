import type { Clock } from "@/lib/device/clock";
import type { LocationFix, LocationProvider } from "@/lib/device/location";

interface Watch {
  onFix: (fix: LocationFix) => void;
  onError: (error: unknown) => void;
}

/** In the demo town. */
const DEFAULT_FIX = { lat: 52.73038, lon: -4.07911, accuracyM: 4 };

/** Reports a fix only when `emitFix` is called. */
export class FakeLocationProvider implements LocationProvider {
  private areServicesOn = true;
  private readonly watches = new Set<Watch>();

  constructor(private readonly clock: Clock) {}

  isEnabled = (): Promise<boolean> => Promise.resolve(this.areServicesOn);

  /** The user accepts Android's dialog. */
  requestEnable = (): Promise<void> => {
    this.setEnabled(true);
    return Promise.resolve();
  };

  watchPosition: LocationProvider["watchPosition"] = (onFix, onError) => {
    const watch = { onFix, onError };
    this.watches.add(watch);
    return () => void this.watches.delete(watch);
  };

  get activeWatchCount(): number {
    return this.watches.size;
  }

  /** While the services are off, watches stay silent, as they do on Android. */
  setEnabled(isEnabled: boolean): void {
    this.areServicesOn = isEnabled;
  }

  /** Omitted fields come from `DEFAULT_FIX` and the clock. */
  emitFix(fields: Partial<LocationFix> = {}): void {
    if (!this.areServicesOn) return;
    const fix = { ...DEFAULT_FIX, timestampMs: this.clock.getCurrentTime().getTime(), ...fields };
    for (const { onFix } of [...this.watches]) onFix(fix);
  }

  /** Ends every watch with `error`. */
  failWatches(error: unknown): void {
    const endedWatches = [...this.watches];
    this.watches.clear();
    for (const { onError } of endedWatches) onError(error);
  }
}
