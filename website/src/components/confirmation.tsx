import { Text } from "@mantine/core";
import { modals } from "@mantine/modals";
import type { ReactNode } from "react";
import classes from "./dialog-buttons.module.css";

interface Confirmation {
  title: string;
  message: ReactNode;
  confirmLabel: string;
  onConfirm: () => void;
}

/** Asks before a destructive action. The focus starts on the safe choice. */
export function confirmAction({ title, message, confirmLabel, onConfirm }: Confirmation): void {
  modals.openConfirmModal({
    title,
    children: <Text size="sm">{message}</Text>,
    labels: { confirm: confirmLabel, cancel: "Cancel" },
    confirmProps: { color: "error" },
    cancelProps: { "data-autofocus": true },
    groupProps: { gap: "xs", className: classes.row },
    onConfirm,
  });
}
