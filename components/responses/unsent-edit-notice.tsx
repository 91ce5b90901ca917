import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";
import { getListedStatus } from "@/lib/services/response-counts";
import { STATUS_APPEARANCE } from "./status-appearance";

/** Says which list holds the unsent edit of a sent response. */
export function UnsentEditNotice({ edit }: { edit: ResponseSummary }): ReactNode {
  const { t } = useTranslation();
  const status = getListedStatus(edit.status);
  return (
    <Notice
      {...STATUS_APPEARANCE[status]}
      title={t("detail.unsentEdit.title")}
      message={t("detail.unsentEdit.message", { listName: t(`responses.lists.${status}`) })}
    />
  );
}
