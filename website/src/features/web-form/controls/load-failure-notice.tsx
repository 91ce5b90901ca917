import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "~/components/notice";

function LoadFailureNotice(): ReactNode {
  const { t } = useTranslation();
  return <Notice tone="warning">{t("web.loadFailed")}</Notice>;
}

/** For `lazy`, in place of a component whose code could not be fetched. The rest of the form stays usable. */
export const LOAD_FAILURE_MODULE = { default: LoadFailureNotice };
