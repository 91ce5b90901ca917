export type PermissionName = "camera" | "microphone";
export type PermissionStatus = "granted" | "denied" | "undetermined";

export interface Permissions {
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  /** Shows the system prompt unless the permission is granted or the system no longer asks. */
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  openSystemSettings: () => Promise<void>;
}
