import type { AttachmentKind } from "@cairnfield/form-engine";

/** None of these can hold a script, as SVG and HTML can. */
export const ALLOWED_MIMES_BY_KIND: Record<AttachmentKind, string[]> = {
  photo: ["image/jpeg", "image/png", "image/webp"],
  signature: ["image/png"],
  audio: ["audio/mp4", "audio/webm", "audio/ogg", "audio/mpeg", "audio/wav"],
};

const FILE_EXTENSION_BY_MIME = new Map([
  ["image/jpeg", "jpg"],
  ["audio/mp4", "m4a"],
  ["audio/mpeg", "mp3"],
]);

/** For the allowed types that are not listed, the subtype is the extension. */
export function getFileExtension(mime: string): string {
  return FILE_EXTENSION_BY_MIME.get(mime) ?? mime.slice(mime.indexOf("/") + 1);
}

// Leading bytes identify a container, not its tracks, so file-type calls some recordings video.
const DECLARED_MIME_BY_DETECTED_MIME = new Map([
  // Brand "M4A ", from iOS.
  ["audio/x-m4a", "audio/mp4"],
  // Brands "mp42", "isom" and "3gp4", from Android.
  ["video/mp4", "audio/mp4"],
  ["video/3gpp", "audio/mp4"],
  ["video/webm", "audio/webm"],
  ["audio/ogg; codecs=opus", "audio/ogg"],
  ["image/apng", "image/png"],
]);

/** Maps a type that file-type detects to the one that a client declares for such a file. */
export function getDeclaredMime(detectedMime: string): string {
  return DECLARED_MIME_BY_DETECTED_MIME.get(detectedMime) ?? detectedMime;
}
