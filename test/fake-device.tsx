import { randomUUID } from "node:crypto";
import { TextInput } from "react-native";
import { FakeDisk } from "@/dev/fakes/fake-disk";
import { FakeLinks } from "@/dev/fakes/fake-links";
import { FakeLocationProvider } from "@/dev/fakes/fake-location-provider";
import { FakeNetworkMonitor } from "@/dev/fakes/fake-network-monitor";
import { FakePermissions } from "@/dev/fakes/fake-permissions";
import { createFakeSecureStore } from "@/dev/fakes/fake-secure-store";
import { ExpoBarcodeScanner } from "@/lib/device/barcode-scanner";
import type { DeviceServices } from "@/lib/device/device-services";
import { moveNativeScreenReaderFocus } from "@/lib/device/screen-reader";
import { createFakeServer, FakeApi, PORTAL } from "./fake-api";
import { FakeClock } from "./fake-clock";
import { FakeMapView } from "./fake-map-view";
import { createFakeSignaturePad, FakeMedia } from "./fake-media";
import { FakeTileStore } from "./fake-tile-store";
import { createMemoryConnection } from "./libsql-connection";

/** A device with real SQLite. Its storage outlives the services, so creating them again is an app restart. */
export function createFakeDevice(overrides: Partial<DeviceServices> = {}, sharedServer?) {
  const clock = new FakeClock();
  const media = new FakeMedia(clock);
  const api = new FakeApi(media.readFile, sharedServer ?? createFakeServer(clock));
  const permissions = new FakePermissions();
  const links = new FakeLinks();
  const location = new FakeLocationProvider(clock);
  const tileStore = new FakeTileStore();
  const system = { isScreenKeptAwake: false, isBackgroundSyncScheduled: false, colorScheme: "system" };
  const disk = new FakeDisk();
  const network = new FakeNetworkMonitor();
  const connection = disk.wrapConnection(createMemoryConnection());
  const secureItems = new Map<string, string>();
  const foregroundListeners = new Set<(isInForeground: boolean) => void>();

  const device: DeviceServices = {
    openSqliteConnection: async () => connection,
    secureStore: createFakeSecureStore({
      getItem: (key) => secureItems.get(key) ?? null,
      setItem: (key, value) => secureItems.set(key, value),
      removeItem: (key) => secureItems.delete(key),
    }),
    httpAdapter: network.wrapHttpAdapter(api.httpAdapter),
    uploadFile: network.wrapUploadFile(api.uploadFile),
    downloadFile: network.wrapDownloadFile(async (request) => {
      const { status, content } = await api.downloadFile(request);
      if (status !== 200) throw new Error(`download returned status ${status}`);
      return media.createTemporaryFile(content, "").uri;
    }),
    links,
    authBrowser: {
      redirectUrl: "cairnfield://sso",
      openAuthSession: async (url) => api.followAuthorizationUrl(url),
    },
    keepScreenAwake: async (work) => {
      system.isScreenKeptAwake = true;
      await work;
      system.isScreenKeptAwake = false;
    },
    scheduleBackgroundSync: async (isNeeded) => void (system.isBackgroundSyncScheduled = isNeeded),
    setColorScheme: (colorScheme) => void (system.colorScheme = colorScheme),
    moveScreenReaderFocus: moveNativeScreenReaderFocus,
    appVersion: "1.2.3",
    network,
    files: disk.wrapFileStore(media.files),
    tileStore: disk.wrapTileStore(tileStore),
    permissions,
    location,
    photoPicker: media.photoPicker,
    startRecording: media.startRecording,
    createAudioPlayer: media.createAudioPlayer,
    BarcodeScanner: ExpoBarcodeScanner,
    SignaturePad: createFakeSignaturePad(media),
    MapView: FakeMapView,
    lifecycle: permissions.wrapLifecycle({
      addForegroundListener: (listener) => {
        foregroundListeners.add(listener);
        return () => foregroundListeners.delete(listener);
      },
    }),
    clock,
    haptics: { playFeedback: () => undefined },
    createUuid: randomUUID,
    getFontScale: () => 1,
    preferredLanguages: ["en-GB"],
    cloudPortalUrl: PORTAL.baseUrl,
    DatePicker: ({ value, onChange, confirmButton }) => (
      <>
        <TextInput aria-label="Date picker" value={value} onChangeText={onChange} />
        {confirmButton}
      </>
    ),
    ...overrides,
  };

  function setForeground(isInForeground: boolean) {
    for (const listener of foregroundListeners) listener(isInForeground);
  }

  return {
    device,
    api,
    clock,
    disk,
    links,
    location,
    media,
    network,
    permissions,
    system,
    tileStore,
    setForeground,
  };
}
