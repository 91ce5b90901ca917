import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import {
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from "expo-location";
import { Linking } from "react-native";

/** `location` covers the foreground only. */
export type PermissionName = "camera" | "microphone" | "location";
export type PermissionStatus = "granted" | "denied" | "undetermined";

export interface Permissions {
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  /** Shows the system prompt unless the permission is granted in full or the system no longer asks. */
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  /** Whether iOS's Precise Location is off. Only the system settings can turn it on; Android asks again instead. */
  isPreciseLocationOff: () => Promise<boolean>;
  openSystemSettings: () => Promise<void>;
}

// The photo picker and the barcode scanner share the system's one camera permission.
const PERMISSION_APIS = {
  camera: { getResponse: getCameraPermissionsAsync, showPrompt: requestCameraPermissionsAsync },
  microphone: { getResponse: getRecordingPermissionsAsync, showPrompt: requestRecordingPermissionsAsync },
  location: { getResponse: getForegroundPermissionsAsync, showPrompt: requestForegroundPermissionsAsync },
};

/** Android's approximate location is kilometres off. Asking again offers the user the precise one. */
function isGrantedInFull({ granted, android }: LocationPermissionResponse): boolean {
  return granted && android?.accuracy !== "coarse";
}

export const expoPermissions: Permissions = {
  getStatus: async (name) => (await PERMISSION_APIS[name].getResponse()).status,
  requestPermission: async (name) => {
    const { getResponse, showPrompt } = PERMISSION_APIS[name];
    // On Android a request can take the app out of the foreground even when it shows no prompt.
    if (isGrantedInFull(await getResponse())) return "granted";
    return (await showPrompt()).status;
  },
  isPreciseLocationOff: async () => (await getForegroundPermissionsAsync()).ios?.accuracy === "reduced",
  openSystemSettings: () => Linking.openSettings(),
};
