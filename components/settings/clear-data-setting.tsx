import { formatByteCount } from "@cairnfield/form-text";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmationSheet } from "@/components/shared/confirmation";
import { useAction } from "@/hooks/use-action";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { useToast } from "@/hooks/use-toast";
import { selectAccount } from "@/store/auth-slice";
import { useMeasureDownloadedDataQuery } from "@/store/local-data-api";
import { clearDownloadedData } from "@/store/service-thunks";
import { SettingRow } from "./setting-row";

export function ClearDataSetting(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { runAction } = useAction();
  const accountId = useAppSelector(selectAccount).id;
  const { data: sizeBytes } = useMeasureDownloadedDataQuery(accountId);
  const [isConfirming, setIsConfirming] = useState(false);

  async function clearData(): Promise<void> {
    await dispatch(clearDownloadedData(accountId));
    showToast("success", t("settings.clearData.done"));
  }

  return (
    <>
      <SettingRow
        icon="trash-outline"
        title={t("settings.clearData.title")}
        value={sizeBytes === undefined ? undefined : formatByteCount(t, sizeBytes)}
        isLast
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t("settings.clearData.question", { size: formatByteCount(t, sizeBytes ?? 0) })}
          message={t("settings.clearData.message")}
          cancelLabel={t("common.keep")}
          confirmLabel={t("settings.clearData.confirm")}
          confirmIcon="trash-outline"
          onClose={() => setIsConfirming(false)}
          onConfirm={() => runAction(clearData)}
        />
      )}
    </>
  );
}
