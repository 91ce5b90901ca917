import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";

/** For a question type that the server accepts and this release of the app cannot draw. */
export function UnsupportedQuestion(): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="warning-outline"
      title={t("form.unsupported.title")}
      message={t("form.unsupported.message")}
    />
  );
}
