import { getScalarText } from "@cairnfield/form-text";
import { lazy, Suspense, useState, type ComponentType, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IoBarcodeOutline } from "react-icons/io5";
import { Notice } from "~/components/notice";
import { LoadingState } from "~/components/state-message";
import controls from "../controls/controls.module.css";
import { FormButton } from "../controls/form-button";
import { LOAD_FAILURE_MODULE } from "../controls/load-failure-notice";
import type { QuestionInputProps } from "../questions/question-input-props";
import type { BarcodeScannerProps } from "./barcode-scanner";
import { classifyAccessError, type AccessFailure } from "./device-access";

const BarcodeScanner = lazy<ComponentType<BarcodeScannerProps>>(() =>
  import("./barcode-scanner").then(
    (module) => ({ default: module.BarcodeScanner }),
    () => LOAD_FAILURE_MODULE,
  ),
);
const FAILURE_KEYS = {
  insecure: "web.insecure",
  denied: "web.barcode.permission",
  unavailable: "media.barcode.cameraFailed.message",
} as const;

export function BarcodeQuestion({
  value,
  isReadOnly,
  ariaProps,
  validityProps,
  onChange,
}: QuestionInputProps): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<"idle" | "scanning" | AccessFailure>("idle");

  function acceptCode(code: string): void {
    setStatus("idle");
    onChange(code);
  }

  return (
    <>
      <input
        {...ariaProps}
        {...validityProps}
        className={controls.field}
        placeholder={isReadOnly ? undefined : t("media.barcode.type")}
        autoComplete="off"
        autoCapitalize="off"
        spellCheck={false}
        readOnly={isReadOnly}
        value={getScalarText(value)}
        onChange={(event) => onChange(event.target.value)}
      />
      {status === "scanning" && (
        <Suspense fallback={<LoadingState label={t("common.loading")} />}>
          <BarcodeScanner
            onScan={acceptCode}
            onFailure={(error) => setStatus(classifyAccessError(error))}
            onCancel={() => setStatus("idle")}
          />
        </Suspense>
      )}
      {status !== "scanning" && !isReadOnly && (
        <FormButton icon={IoBarcodeOutline} onClick={() => setStatus("scanning")}>
          {t(value === undefined ? "media.barcode.capture" : "media.barcode.replace")}
        </FormButton>
      )}
      {status !== "scanning" && status !== "idle" && (
        <Notice
          tone="warning"
          title={t(status === "denied" ? "media.cameraOff" : "media.barcode.cameraFailed.title")}
        >
          {t(FAILURE_KEYS[status])}
        </Notice>
      )}
    </>
  );
}
