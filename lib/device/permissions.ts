import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from "expo-location";
import { Linking } from "react-native";

/** `location` covers the foreground only. */
export type PermissionName = "camera" | "microphone" | "location";
export type PermissionStatus = "granted" | "denied" | "undetermined";

export interface Permissions {
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  /** Shows the system prompt unless the permission is granted or the system no longer asks. */
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  openSystemSettings: () => Promise<void>;
}

// The photo picker and the barcode scanner share the system's one camera permission.
const PERMISSION_APIS = {
  camera: { getResponse: getCameraPermissionsAsync, showPrompt: requestCameraPermissionsAsync },
  microphone: { getResponse: getRecordingPermissionsAsync, showPrompt: requestRecordingPermissionsAsync },
  location: { getResponse: getForegroundPermissionsAsync, showPrompt: requestForegroundPermissionsAsync },
};

export const expoPermissions: Permissions = {
  getStatus: async (name) => (await PERMISSION_APIS[name].getResponse()).status,
  requestPermission: async (name) => {
    const { getResponse, showPrompt } = PERMISSION_APIS[name];
    // On Android a request can take the app out of the foreground even when it shows no prompt.
    if ((await getResponse()).granted) return "granted";
    return (await showPrompt()).status;
  },
  openSystemSettings: () => Linking.openSettings(),
};
