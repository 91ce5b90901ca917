import { systemClock } from "@/lib/device/clock";
import type { LocationProvider } from "@/lib/device/location";
import type { LatLon } from "@/lib/geo/web-mercator";
import { FakeLocationProvider } from "./fakes/fake-location-provider";
import { bindSwitch, bindTextField, turnSwitchOff } from "./preview-switches";

const FIX_INTERVAL_MS = 1000;
const POOR_ACCURACY_M = 18;

/** Undefined unless `text` is "LAT, LON" in decimal degrees. */
function parsePosition(text: string): LatLon | undefined {
  const [lat = NaN, lon = NaN] = text.split(",").map((part) => parseFloat(part));
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : undefined;
}

/** Reports a fix each second, as the location controls of `preview.html` describe it. */
export function startPreviewLocation(): LocationProvider {
  const provider = new FakeLocationProvider(systemClock);
  const readPositionText = bindTextField("gps-position");
  const signal = { isLost: false, isPoor: false };
  bindSwitch("location-off", (isOn) => provider.setEnabled(!isOn));
  bindSwitch("gps-no-signal", (isOn) => (signal.isLost = isOn));
  bindSwitch("gps-poor-accuracy", (isOn) => (signal.isPoor = isOn));

  setInterval(() => {
    if (signal.isLost) return;
    provider.emitFix({
      ...parsePosition(readPositionText()),
      ...(signal.isPoor && { accuracyM: POOR_ACCURACY_M }),
    });
  }, FIX_INTERVAL_MS);

  return {
    isEnabled: provider.isEnabled,
    watchPosition: provider.watchPosition,
    requestEnable: () => {
      turnSwitchOff("location-off");
      return Promise.resolve();
    },
  };
}
