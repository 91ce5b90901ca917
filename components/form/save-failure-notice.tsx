import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import { useAppDispatch } from "@/hooks/use-store";
import { saveDraft } from "@/store/form-thunks";

export function SaveFailureNotice(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Notice
      tone="error"
      icon="alert-circle-outline"
      title={t("form.saveFailed.title")}
      message={t("form.saveFailed.message")}
      action={{ label: t("common.tryAgain"), onPress: () => void dispatch(saveDraft()) }}
    />
  );
}
