import { notifications } from "@mantine/notifications";
import type { ReactNode } from "react";

const ERROR_DURATION_MS = 8000;

export function showToast(message: ReactNode): void {
  notifications.show({ message, color: "var(--cf-success)", withBorder: true, role: "status" });
}

export function showErrorToast(message: string): void {
  notifications.show({ message, color: "var(--cf-error)", withBorder: true, autoClose: ERROR_DURATION_MS });
}
