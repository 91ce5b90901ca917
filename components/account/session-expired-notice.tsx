import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import { useResponseCounts } from "@/hooks/use-response-counts";
import { useAppSelector } from "@/hooks/use-store";
import { countQueuedResponses } from "@/lib/services/response-counts";
import { selectIsSessionExpired } from "@/store/auth-slice";

interface SessionExpiredNoticeProps {
  onSignIn?: () => void;
}

/** Renders nothing while the session is valid. */
export function SessionExpiredNotice({ onSignIn }: SessionExpiredNoticeProps): ReactNode {
  const { t } = useTranslation();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const counts = useResponseCounts();
  if (!isSessionExpired) return null;

  return (
    <Notice
      tone="warning"
      icon="key-outline"
      title={t("account.expired.title")}
      message={t("account.expired.message", { count: countQueuedResponses(counts) })}
      action={onSignIn && { label: t("account.expired.action"), onPress: onSignIn }}
    />
  );
}
