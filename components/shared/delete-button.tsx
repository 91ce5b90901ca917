import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { ConfirmationSheet } from "./confirmation";

interface DeleteButtonProps {
  /** Read by screen readers. */
  label: string;
  confirmationTitle: string;
  confirmationMessage?: string;
  variant?: "danger" | "plain";
  color?: string;
  /** Called once the user has confirmed. */
  onDelete: () => void;
}

export function DeleteButton({
  label,
  confirmationTitle,
  confirmationMessage,
  variant = "danger",
  color,
  onDelete,
}: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        variant={variant}
        color={color}
        label={label}
        onPress={openConfirmation}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={confirmationTitle}
          message={confirmationMessage ?? t("common.cannotBeUndone")}
          cancelLabel={t("common.keep")}
          confirmLabel={t("common.delete")}
          confirmIcon="trash-outline"
          onClose={() => setIsConfirming(false)}
          onConfirm={onDelete}
        />
      )}
    </>
  );
}
