import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PoorAccuracyNotice } from "@/components/location/poor-accuracy-notice";
import { ToastCard } from "@/components/shared/toast-host";
import { Notice } from "@/components/ui/notice";
import { useAccuracy } from "@/hooks/use-accuracy";
import type { CaptureFeedback } from "@/hooks/use-quick-capture";
import type { LocationState } from "@/lib/services/location-tracker";

interface CaptureToastProps {
  feedback: CaptureFeedback;
  onUndo: () => void;
  onOpenDraft: (responseId: string) => void;
}

export function CaptureToast({ feedback, onUndo, onOpenDraft }: CaptureToastProps): ReactNode {
  const { t } = useTranslation();
  const { getAccuracyText } = useAccuracy();
  const message = t(`quickCapture.feedback.${feedback.status}`, { label: feedback.choice.label });

  if (feedback.status === "queued") {
    const parts = [t("dates.timeAt", { date: feedback.capturedAt }), getAccuracyText(feedback.geopoint)];
    const action = { label: t("quickCapture.undo"), onPress: onUndo };
    return (
      <ToastCard
        tone="success"
        message={message}
        detail={parts.filter(Boolean).join(" · ")}
        action={action}
      />
    );
  }
  if (feedback.status === "draft") {
    const action = { label: t("quickCapture.openDraft"), onPress: () => onOpenDraft(feedback.responseId) };
    return (
      <ToastCard tone="error" message={message} detail={t("quickCapture.draftReason")} action={action} />
    );
  }
  return <ToastCard tone={feedback.status === "undone" ? "success" : "error"} message={message} />;
}

/** Whether a tap will record, while location is allowed and switched on. */
export function CaptureReadiness({ location }: { location: LocationState }): ReactNode {
  const { t } = useTranslation();
  const { hasPoorAccuracy } = useAccuracy();

  if (location.status === "searching") {
    return (
      <Notice
        tone="info"
        icon="hourglass-outline"
        title={t("location.searching.title")}
        message={t("quickCapture.searching")}
      />
    );
  }
  if (location.status !== "ready") return null;
  if (hasPoorAccuracy(location.geopoint))
    return <PoorAccuracyNotice message={t("quickCapture.poorAccuracy")} />;
  return (
    <Notice
      tone="neutral"
      icon="flash-outline"
      title={t("quickCapture.ready.title")}
      message={t("quickCapture.ready.message")}
    />
  );
}
