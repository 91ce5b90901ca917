import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";

/** For an answer whose file was removed from outside the app, as a partial backup restore does. */
export function MissingFileNotice({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="error"
      icon="alert-circle-outline"
      title={t("media.missingFile.title")}
      message={t("media.missingFile.message")}
      action={{ label: t("form.clearAnswer"), onPress: onClear }}
    />
  );
}
