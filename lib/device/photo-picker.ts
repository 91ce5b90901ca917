import type { CapturedFile } from "./file-store";

export type PhotoSource = "camera" | "gallery";

/** Every photo is an upright JPEG of at most 2048 px on its long edge. */
export interface PhotoPicker {
  /** Resolves to undefined when the user cancels. The camera needs its permission first. */
  pickPhoto: (source: PhotoSource) => Promise<CapturedFile | undefined>;
  /** The photo that was picked while Android had killed the app, if any. */
  recoverPendingPhoto: () => Promise<CapturedFile | undefined>;
}
