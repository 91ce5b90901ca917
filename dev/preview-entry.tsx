import { getAdapter } from "axios";
import { registerRootComponent } from "expo";
import { randomUUID } from "expo-crypto";
import { App } from "@/app/app";
import { nativeAppLifecycle } from "@/lib/device/app-lifecycle";
import { createExpoAudioPlayer } from "@/lib/device/audio-player";
import { startExpoRecording, type Recording } from "@/lib/device/audio-recorder";
import { AudioRecorderHost } from "@/lib/device/audio-recorder-host";
import { systemClock } from "@/lib/device/clock";
import type { DeviceServices } from "@/lib/device/device-services";
import { createExpoPhotoPicker } from "@/lib/device/photo-picker";
import { openExpoSqliteConnection, type SqliteConnection } from "@/lib/device/sqlite-connection";
import packageJson from "@/package.json";
import { createFakeAuthBrowser } from "./fakes/fake-auth-browser";
import { FakeBarcodeScanner } from "./fakes/fake-barcode-scanner";
import { FakeDatePicker } from "./fakes/fake-date-picker";
import { FakeDisk } from "./fakes/fake-disk";
import { downloadFileWithXhr } from "./fakes/fake-file-downloader";
import { openFakeFileStore } from "./fakes/fake-file-store";
import { uploadFileWithXhr } from "./fakes/fake-file-uploader";
import { FakeLinks } from "./fakes/fake-links";
import { createFakeMapView } from "./fakes/fake-map-view";
import { FakeNetworkMonitor } from "./fakes/fake-network-monitor";
import { FakePermissions } from "./fakes/fake-permissions";
import { createFakeSecureStore } from "./fakes/fake-secure-store";
import { FakeSignaturePad } from "./fakes/fake-signature-pad";
import { openFakeTileStore } from "./fakes/fake-tile-store";
import { startPreviewLocation } from "./preview-location";
import { bindSwitch } from "./preview-switches";

const serverPort =
  new URLSearchParams(location.search).get("serverPort") ?? String(process.env.EXPO_PUBLIC_SERVER_PORT);
const network = new FakeNetworkMonitor();
const disk = new FakeDisk();
const permissions = new FakePermissions();
const links = new FakeLinks(consumeLinkParameter());
let isAirplaneModeOn = false;
let isMapUnavailable = false;
let isCameraBusy = false;

function updateNetworkStatus(): void {
  network.setStatus(isAirplaneModeOn || !navigator.onLine ? "offline" : "online");
}

async function openPreviewConnection(): Promise<SqliteConnection> {
  const connection = await openExpoSqliteConnection();
  // Lets a benchmark insert thousands of rows in one statement.
  Object.assign(globalThis, { previewConnection: connection });
  // The browser's SQLite has no shared memory, so it can use the write-ahead log only with this lock.
  await connection.executeStatement("PRAGMA locking_mode = EXCLUSIVE", []);
  return disk.wrapConnection(connection);
}

/** In a browser, expo-audio records WebM. */
async function startPreviewRecording(): Promise<Recording> {
  const { getStatus, stopRecording } = await startExpoRecording();
  return { getStatus, stopRecording: async () => ({ ...(await stopRecording()), mime: "audio/webm" }) };
}

/** Removes the `link` parameter from the page's URL, so that a reload is a launch without a link. */
function consumeLinkParameter(): string | undefined {
  const pageUrl = new URL(location.href);
  const link = pageUrl.searchParams.get("link") ?? undefined;
  pageUrl.searchParams.delete("link");
  history.replaceState(null, "", pageUrl);
  return link;
}

window.addEventListener("online", updateNetworkStatus);
window.addEventListener("offline", updateNetworkStatus);
bindSwitch("airplane-mode", (isOn) => {
  isAirplaneModeOn = isOn;
  updateNetworkStatus();
});
bindSwitch("mobile-data", (isOn) => network.setCellular(isOn));
bindSwitch("storage-full", (isOn) => {
  disk.isFull = isOn;
});
bindSwitch("camera-denied", (isOn) => permissions.setDenied("camera", isOn));
bindSwitch("camera-busy", (isOn) => {
  isCameraBusy = isOn;
});
bindSwitch("microphone-denied", (isOn) => permissions.setDenied("microphone", isOn));
bindSwitch("location-denied", (isOn) => permissions.setDenied("location", isOn));
bindSwitch("location-approximate", (isOn) => permissions.setLocationApproximate(isOn));
bindSwitch("map-unavailable", (isOn) => {
  isMapUnavailable = isOn;
});

const servicesWithoutStorage: Omit<DeviceServices, "files" | "tileStore" | "MapView"> = {
  openSqliteConnection: openPreviewConnection,
  secureStore: createFakeSecureStore(localStorage),
  httpAdapter: network.wrapHttpAdapter(getAdapter("xhr")),
  uploadFile: network.wrapUploadFile(uploadFileWithXhr),
  downloadFile: network.wrapDownloadFile(downloadFileWithXhr),
  network,
  lifecycle: permissions.wrapLifecycle(nativeAppLifecycle),
  links,
  authBrowser: createFakeAuthBrowser(links),
  keepScreenAwake: async (work) => {
    await Promise.allSettled([work]);
  },
  scheduleBackgroundSync: () => Promise.resolve(),
  setColorScheme: (scheme) => {
    document.documentElement.style.colorScheme = scheme === "system" ? "light dark" : scheme;
  },
  moveScreenReaderFocus: () => undefined,
  clock: systemClock,
  haptics: { playFeedback: () => undefined },
  permissions,
  location: startPreviewLocation(),
  photoPicker: createExpoPhotoPicker((uri) => URL.revokeObjectURL(uri)),
  startRecording: startPreviewRecording,
  createAudioPlayer: createExpoAudioPlayer,
  createUuid: randomUUID,
  // The screenshot run enlarges the text with this CSS property.
  getFontScale: () =>
    parseFloat(getComputedStyle(document.body).getPropertyValue("text-size-adjust")) / 100 || 1,
  preferredLanguages: [...navigator.languages],
  appVersion: packageJson.version,
  cloudPortalUrl: `http://${location.hostname}:${serverPort}`,
  DatePicker: FakeDatePicker,
  BarcodeScanner: (props) => <FakeBarcodeScanner {...props} isCameraBusy={isCameraBusy} />,
  SignaturePad: FakeSignaturePad,
};

void Promise.all([openFakeFileStore(), openFakeTileStore()]).then(([files, { tileStore, tileImages }]) => {
  const services: DeviceServices = {
    ...servicesWithoutStorage,
    files: disk.wrapFileStore(files),
    tileStore: disk.wrapTileStore(tileStore),
    MapView: isMapUnavailable ? undefined : createFakeMapView(tileImages),
  };
  registerRootComponent(() => (
    <>
      <App services={services} />
      <AudioRecorderHost />
    </>
  ));
});
