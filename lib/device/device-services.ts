import type { AxiosAdapter } from "axios";
import type { ComponentType } from "react";
import type { AppLifecycle } from "./app-lifecycle";
import type { CreateAudioPlayer } from "./audio-player";
import type { StartRecording } from "./audio-recorder";
import type { AuthBrowser } from "./auth-browser";
import type { ScheduleBackgroundSync } from "./background-sync";
import type { BarcodeScannerProps } from "./barcode-scanner";
import type { Clock } from "./clock";
import type { SetColorScheme } from "./color-scheme";
import type { DatePickerProps } from "./date-picker";
import type { DownloadFile } from "./file-downloader";
import type { FileStore } from "./file-store";
import type { UploadFile } from "./file-uploader";
import type { Haptics } from "./haptics";
import type { KeepScreenAwake } from "./keep-awake";
import type { Links } from "./links";
import type { LocationProvider } from "./location";
import type { MapViewProps } from "./map-view";
import type { NetworkMonitor } from "./network-monitor";
import type { Permissions } from "./permissions";
import type { PhotoPicker } from "./photo-picker";
import type { MoveScreenReaderFocus } from "./screen-reader";
import type { SecureStore } from "./secure-store";
import type { SignaturePadProps } from "./signature-pad";
import type { SqliteConnection } from "./sqlite-connection";
import type { TileStore } from "./tile-store";

/** Everything that the app needs from the device. The entry point chooses the implementations. */
export interface DeviceServices {
  openSqliteConnection: () => Promise<SqliteConnection>;
  secureStore: SecureStore;
  files: FileStore;
  tileStore: TileStore;
  httpAdapter: AxiosAdapter;
  uploadFile: UploadFile;
  downloadFile: DownloadFile;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  links: Links;
  authBrowser: AuthBrowser;
  keepScreenAwake: KeepScreenAwake;
  scheduleBackgroundSync: ScheduleBackgroundSync;
  setColorScheme: SetColorScheme;
  moveScreenReaderFocus: MoveScreenReaderFocus;
  clock: Clock;
  haptics: Haptics;
  permissions: Permissions;
  location: LocationProvider;
  photoPicker: PhotoPicker;
  startRecording: StartRecording;
  createAudioPlayer: CreateAudioPlayer;
  createUuid: () => string;
  /** The system's text size as a factor, 1 by default. */
  getFontScale: () => number;
  /** The user's languages as BCP 47 tags, most preferred first. */
  preferredLanguages: string[];
  appVersion: string;
  /** Undefined in a build that is made for self-hosted servers only. */
  cloudPortalUrl: string | undefined;
  DatePicker: ComponentType<DatePickerProps>;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  /** Undefined on Android in a build with no Google Maps key. */
  MapView: ComponentType<MapViewProps> | undefined;
}
