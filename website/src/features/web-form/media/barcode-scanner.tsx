import { Text } from "@mantine/core";
import { BarcodeFormat, BrowserMultiFormatReader, DecodeHintType } from "@zxing/library";
import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import controls from "../controls/controls.module.css";
import { FormButton } from "../controls/form-button";
import { stopStream } from "./device-access";
import classes from "./media.module.css";

// UPC-A is left out, because with it an EAN-13 code that starts with 0 loses that digit.
const FORMATS = [
  BarcodeFormat.EAN_13,
  BarcodeFormat.EAN_8,
  BarcodeFormat.UPC_E,
  BarcodeFormat.CODE_128,
  BarcodeFormat.CODE_39,
  BarcodeFormat.CODE_93,
  BarcodeFormat.ITF,
  BarcodeFormat.QR_CODE,
  BarcodeFormat.DATA_MATRIX,
  BarcodeFormat.AZTEC,
  BarcodeFormat.PDF_417,
];
const DECODE_INTERVAL_MS = 150;

export interface BarcodeScannerProps {
  onScan: (code: string) => void;
  onFailure: (error: unknown) => void;
  onCancel: () => void;
}

/** Shows the camera in `video` and resolves to the first code in view. Aborting releases the camera. */
async function scanBarcode(video: HTMLVideoElement, signal: AbortSignal): Promise<string> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: "environment", width: 1280 },
  });
  const reader = new BrowserMultiFormatReader(new Map([[DecodeHintType.POSSIBLE_FORMATS, FORMATS]]));
  reader.timeBetweenDecodingAttempts = DECODE_INTERVAL_MS;
  signal.addEventListener("abort", () => {
    reader.stopAsyncDecode();
    stopStream(stream);
  });
  video.addEventListener("ended", () => reader.stopAsyncDecode(), { signal });
  try {
    signal.throwIfAborted();
    // `decodeOnceFromStream` would start the video twice, and log a warning.
    video.srcObject = stream;
    await video.play();
    signal.throwIfAborted();
    return (await reader.decodeOnce(video)).getText();
  } finally {
    stopStream(stream);
  }
}

export function BarcodeScanner({ onScan, onFailure, onCancel }: BarcodeScannerProps): ReactNode {
  const { t } = useTranslation();
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportScan = useEffectEvent(onScan);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (!videoRef.current) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    scanBarcode(videoRef.current, signal).then(
      (code) => {
        if (!signal.aborted) reportScan(code);
      },
      (error: unknown) => {
        if (!signal.aborted) reportFailure(error);
      },
    );
    return () => controller.abort();
  }, []);

  return (
    <div className={controls.card}>
      <div className={classes.viewfinder}>
        <video ref={videoRef} muted playsInline aria-hidden />
      </div>
      <div className={controls.cardFooter}>
        <Text role="status" size="sm" flex={1}>
          {t("media.barcode.instruction")}
        </Text>
        <FormButton autoFocus variant="default" onClick={onCancel}>
          {t("common.cancel")}
        </FormButton>
      </div>
    </div>
  );
}
