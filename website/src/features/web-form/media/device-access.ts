/** Why a camera, microphone or GPS request failed. `insecure` is a plain-http origin. */
export type AccessFailure = "insecure" | "denied" | "unavailable";

export function classifyAccessError(error: unknown): AccessFailure {
  if (!window.isSecureContext) return "insecure";
  const isDenied =
    (error instanceof DOMException && error.name === "NotAllowedError") ||
    (error instanceof GeolocationPositionError && error.code === error.PERMISSION_DENIED);
  return isDenied ? "denied" : "unavailable";
}

export function stopStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}
