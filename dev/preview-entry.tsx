import { getAdapter } from "axios";
import { registerRootComponent } from "expo";
import { randomUUID } from "expo-crypto";
import { App } from "@/app/app";
import { nativeAppLifecycle } from "@/lib/device/app-lifecycle";
import { systemClock } from "@/lib/device/clock";
import type { DeviceServices } from "@/lib/device/device-services";
import { openExpoSqliteConnection, type SqliteConnection } from "@/lib/device/sqlite-connection";
import { FakeDatePicker } from "./fakes/fake-date-picker";
import { FakeDisk } from "./fakes/fake-disk";
import { FakeNetworkMonitor } from "./fakes/fake-network-monitor";
import { createFakeSecureStore } from "./fakes/fake-secure-store";
import { bindSwitch } from "./preview-switches";

const serverPort =
  new URLSearchParams(location.search).get("serverPort") ?? String(process.env.EXPO_PUBLIC_SERVER_PORT);
const network = new FakeNetworkMonitor();
const disk = new FakeDisk();
let isAirplaneModeOn = false;

function updateNetworkStatus(): void {
  network.setStatus(isAirplaneModeOn || !navigator.onLine ? "offline" : "online");
}

async function openPreviewConnection(): Promise<SqliteConnection> {
  const connection = await openExpoSqliteConnection();
  // The browser's SQLite has no shared memory, so it can use the write-ahead log only with this lock.
  await connection.executeStatement("PRAGMA locking_mode = EXCLUSIVE", []);
  return disk.wrapConnection(connection);
}

window.addEventListener("online", updateNetworkStatus);
window.addEventListener("offline", updateNetworkStatus);
bindSwitch("airplane-mode", (isOn) => {
  isAirplaneModeOn = isOn;
  updateNetworkStatus();
});
bindSwitch("storage-full", (isOn) => {
  disk.isFull = isOn;
});

const services: DeviceServices = {
  openSqliteConnection: openPreviewConnection,
  secureStore: createFakeSecureStore(localStorage),
  httpAdapter: network.wrapHttpAdapter(getAdapter("xhr")),
  network,
  lifecycle: nativeAppLifecycle,
  clock: systemClock,
  haptics: { playFeedback: () => undefined },
  createUuid: randomUUID,
  // The screenshot run enlarges the text with this CSS property.
  getFontScale: () =>
    parseFloat(getComputedStyle(document.body).getPropertyValue("text-size-adjust")) / 100 || 1,
  preferredLanguages: [...navigator.languages],
  cloudPortalUrl: `http://${location.hostname}:${serverPort}`,
  DatePicker: FakeDatePicker,
};

registerRootComponent(() => <App services={services} />);
