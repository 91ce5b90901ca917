import { useAudioRecorder, type AudioRecorder, type RecordingOptions } from "expo-audio";
import { useKeepAwake } from "expo-keep-awake";
import { createRef, useEffect, useImperativeHandle, useState, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";

interface RecorderRequest {
  id: number;
  options: RecordingOptions;
  onCreate: (recorder: AudioRecorder) => void;
  onError: (error: unknown) => void;
}

const hostRef = createRef<{ setRequest: (request: RecorderRequest | undefined) => void }>();
let requestCount = 0;

/** Creates a native recorder and keeps the screen awake until `unmountRecorder`. */
export function mountRecorder(options: RecordingOptions): Promise<AudioRecorder> {
  return new Promise((resolve, reject) => {
    if (!hostRef.current) throw new Error("AudioRecorderHost is not mounted");
    requestCount += 1;
    hostRef.current.setRequest({ id: requestCount, options, onCreate: resolve, onError: reject });
  });
}

export function unmountRecorder(): void {
  hostRef.current?.setRequest(undefined);
}

function MountedRecorder({ request }: { request: RecorderRequest }): ReactNode {
  const recorder = useAudioRecorder(request.options);
  // Deactivation fails once Android has destroyed the activity, which has then released the screen itself.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => request.onCreate(recorder), [request, recorder]);
  return null;
}

/**
 * expo-audio offers a recorder only through a hook, so the entry point renders this beside the app.
 * The hook runs only during a recording: at start-up it would throw if Android had no activity yet.
 */
export function AudioRecorderHost(): ReactNode {
  const [request, setRequest] = useState<RecorderRequest>();
  useImperativeHandle(hostRef, () => ({ setRequest }), []);
  if (!request) return null;
  return (
    <ErrorBoundary key={request.id} fallback={null} onError={request.onError}>
      <MountedRecorder request={request} />
    </ErrorBoundary>
  );
}
