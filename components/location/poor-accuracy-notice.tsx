import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import { useAccuracy } from "@/hooks/use-accuracy";

export function PoorAccuracyNotice({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const title = t("location.poorAccuracy.title", { threshold: useAccuracy().thresholdText });
  return <Notice tone="warning" icon="warning" title={title} message={message} />;
}
