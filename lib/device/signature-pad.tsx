import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import { useImperativeHandle, useRef, type ReactNode, type Ref } from "react";
import SignatureCanvas, { type SignatureViewRef } from "react-native-signature-canvas";
import type { CapturedFile } from "./file-store";

export interface SignaturePadHandle {
  clearSignature: () => void;
  /** An opaque PNG, or undefined when the pad is blank. */
  readSignature: () => Promise<CapturedFile | undefined>;
}

/** A drawing surface that fills its parent and has no controls of its own. */
export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  strokeColor: string;
  backgroundColor: string;
  onStrokeStart: () => void;
}

/** `dataUrl` is undefined when the pad is blank. */
type ReplyListener = (dataUrl: string | undefined) => void;

const READ_TIMEOUT_MS = 5_000;
const PNG_DATA_URL_PREFIX = "data:image/png;base64,";
const PAGE_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: none; border-radius: 0; box-shadow: none; background: none;
  }
  .m-signature-pad--footer { display: none; }
`;

function writeTemporaryPng(dataUrl: string): CapturedFile {
  const file = new File(Paths.cache, `signature-${randomUUID()}.png`);
  file.create();
  file.write(dataUrl.slice(PNG_DATA_URL_PREFIX.length), { encoding: "base64" });
  return { uri: file.uri, mime: "image/png" };
}

function readDataUrl(canvas: SignatureViewRef, replyListeners: ReplyListener[]): Promise<string | undefined> {
  return new Promise((resolve, reject) => {
    // A WebView that is loading, or whose process was killed, never replies.
    const timerId = setTimeout(
      () => reject(new Error(`signature WebView sent no reply within READ_TIMEOUT_MS ${READ_TIMEOUT_MS}`)),
      READ_TIMEOUT_MS,
    );
    replyListeners.push((dataUrl) => {
      clearTimeout(timerId);
      resolve(dataUrl);
    });
    // The library leaves the canvas transparent when it first sizes it. Undoing repaints the background.
    canvas.undo();
    canvas.redo();
    canvas.readSignature();
  });
}

/** Changing a colour reloads the WebView, which clears the pad. So does the loss of its process. */
export function WebViewSignaturePad({
  ref,
  strokeColor,
  backgroundColor,
  onStrokeStart,
}: SignaturePadProps): ReactNode {
  const canvasRef = useRef<SignatureViewRef>(null);
  const replyListenersRef = useRef<ReplyListener[]>([]);

  function deliverReply(dataUrl?: string): void {
    for (const listener of replyListenersRef.current.splice(0)) listener(dataUrl);
  }

  useImperativeHandle(ref, () => ({
    clearSignature: () => canvasRef.current?.clearSignature(),
    readSignature: async () => {
      if (!canvasRef.current) throw new Error("readSignature was called after the pad was unmounted");
      const dataUrl = await readDataUrl(canvasRef.current, replyListenersRef.current);
      return dataUrl === undefined ? undefined : writeTemporaryPng(dataUrl);
    },
  }));

  return (
    <SignatureCanvas
      ref={canvasRef}
      imageType="image/png"
      penColor={strokeColor}
      backgroundColor={backgroundColor}
      minWidth={1}
      minDistance={2}
      webStyle={PAGE_STYLE}
      webviewContainerStyle={{ backgroundColor }}
      // The library restarts a killed WebView process only on iOS.
      webviewProps={{ onRenderProcessGone: () => canvasRef.current?.reinitialize() }}
      onBegin={onStrokeStart}
      onOK={deliverReply}
      onEmpty={deliverReply}
    />
  );
}
