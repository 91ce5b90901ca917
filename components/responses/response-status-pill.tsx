import { differenceInSeconds } from "date-fns";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useAppSelector } from "@/hooks/use-store";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";
import { classifyFailure } from "@/lib/services/failure-category";
import { selectWaitReason, type WaitReason } from "@/store/sync-slice";
import { STATUS_APPEARANCE } from "./status-appearance";

const COUNTDOWN_INTERVAL_MS = 1000;
const ICONS_BY_WAIT_REASON: Record<WaitReason, IconName> = {
  signIn: "key-outline",
  wifi: "wifi-outline",
  connection: "cloud-offline-outline",
  serverBusy: "hourglass-outline",
  queue: "cloud-upload-outline",
};

interface ResponseStatusPillProps {
  response: ResponseSummary;
}

function RetryCountdownPill({ nextAttemptAt }: { nextAttemptAt: string }): ReactNode {
  const { t } = useTranslation();
  const seconds = differenceInSeconds(nextAttemptAt, useCurrentTime(COUNTDOWN_INTERVAL_MS), {
    roundingMethod: "ceil",
  });
  const countdown =
    seconds < 60
      ? t("responses.status.retryInSeconds", { seconds })
      : t("responses.status.retryInMinutes", { minutes: Math.round(seconds / 60) });
  return (
    <Pill
      tone="warning"
      icon="timer-outline"
      label={seconds > 0 ? countdown : t("responses.status.retryDue")}
    />
  );
}

function OutboxReasonPill({ response }: ResponseStatusPillProps): ReactNode {
  const { t } = useTranslation();
  const reason = useAppSelector((state) => selectWaitReason(state, response));
  if ((reason === "connection" || reason === "wifi") && response.uploadedCount > 0) {
    return <Pill tone="info" icon="pause-circle-outline" label={t("responses.status.uploadPaused")} />;
  }
  return (
    <Pill tone="warning" icon={ICONS_BY_WAIT_REASON[reason]} label={t(`responses.waitReason.${reason}`)} />
  );
}

/** The status of a response and, when it waits, what for. */
export function ResponseStatusPill({ response }: ResponseStatusPillProps): ReactNode {
  const { t } = useTranslation();
  const { status, nextAttemptAt } = response;

  if (status === "outbox") return <OutboxReasonPill response={response} />;
  if (status === "sending")
    return <Pill tone="info" icon="arrow-up-circle-outline" label={t("responses.status.sending")} />;
  if (status === "failed" && nextAttemptAt) return <RetryCountdownPill nextAttemptAt={nextAttemptAt} />;
  const statusKey = classifyFailure(response) === "versionRetired" ? "versionRetired" : status;
  return <Pill {...STATUS_APPEARANCE[status]} label={t(`responses.status.${statusKey}`)} />;
}
