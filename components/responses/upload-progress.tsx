import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Row } from "@/components/ui/row";
import { useAppSelector } from "@/hooks/use-store";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";

export function isUploadStarted({ status, attachmentCount, uploadedCount }: ResponseSummary): boolean {
  if (status === "sending") return attachmentCount > 0;
  return (status === "outbox" || status === "failed") && uploadedCount > 0;
}

export function UploadProgress({ response }: { response: ResponseSummary }): ReactNode {
  const { t } = useTranslation();
  const sentBytes = useAppSelector((state) => state.sync.sentBytesByResponseId[response.id] ?? 0);
  if (!isUploadStarted(response)) return null;

  return (
    <Row>
      <ProgressBar
        label={t("responses.uploadProgress")}
        value={Math.max(sentBytes, response.uploadedBytes)}
        maxValue={response.attachmentBytes}
        tone="info"
      />
    </Row>
  );
}
