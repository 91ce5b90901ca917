import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { Confirmation } from "./confirmation";

interface DeleteButtonProps {
  /** Read by screen readers. */
  label: string;
  confirmationTitle: string;
  /** Called once the user has confirmed. */
  onDelete: () => void;
}

export function DeleteButton({ label, confirmationTitle, onDelete }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function confirmDeletion(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <IconButton icon="trash-outline" variant="danger" label={label} onPress={openConfirmation} />
      {isConfirming && (
        <BottomSheet onClose={() => setIsConfirming(false)}>
          <Confirmation
            title={confirmationTitle}
            message={t("common.cannotBeUndone")}
            cancelLabel={t("common.keep")}
            confirmLabel={t("common.delete")}
            confirmIcon="trash-outline"
            onCancel={() => setIsConfirming(false)}
            onConfirm={confirmDeletion}
          />
        </BottomSheet>
      )}
    </>
  );
}
