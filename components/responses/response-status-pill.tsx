import { differenceInSeconds } from "date-fns";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/components/ui/pill";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useAppSelector } from "@/hooks/use-store";
import { hasHttpStatus } from "@/lib/api/request-failure";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";
import { STATUS_APPEARANCE } from "./status-appearance";

const COUNTDOWN_INTERVAL_MS = 1000;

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
  const isSessionExpired = useAppSelector((state) => state.auth.isSessionExpired);
  const isOnline = useAppSelector((state) => state.sync.networkStatus === "online");

  if (isSessionExpired)
    return <Pill tone="warning" icon="key-outline" label={t("responses.status.waitingForSignIn")} />;
  if (hasHttpStatus(response.failure, 429)) {
    return <Pill tone="warning" icon="hourglass-outline" label={t("responses.status.serverBusy")} />;
  }
  if (!isOnline)
    return (
      <Pill tone="warning" icon="cloud-offline-outline" label={t("responses.status.waitingForConnection")} />
    );
  return <Pill {...STATUS_APPEARANCE.outbox} label={t("responses.status.outbox")} />;
}

/** The status of a response and, when it waits, what for. */
export function ResponseStatusPill({ response }: ResponseStatusPillProps): ReactNode {
  const { t } = useTranslation();
  const { status, nextAttemptAt } = response;

  if (status === "outbox") return <OutboxReasonPill response={response} />;
  if (status === "sending")
    return <Pill tone="info" icon="arrow-up-circle-outline" label={t("responses.status.sending")} />;
  if (status === "failed" && nextAttemptAt) return <RetryCountdownPill nextAttemptAt={nextAttemptAt} />;
  return <Pill {...STATUS_APPEARANCE[status]} label={t(`responses.status.${status}`)} />;
}
