import { Button, Group, Text } from "@mantine/core";
import { notifications } from "@mantine/notifications";

const UNDO_TOAST_DURATION_MS = 10_000;

interface UndoToastOptions {
  text: string;
  tone?: "success" | "warning";
  onUndo: () => void;
  onClose?: () => void;
}

/** Reports a deletion in a toast that Undo closes. Returns the toast's id. */
export function showUndoToast({ text, tone = "success", onUndo, onClose }: UndoToastOptions): string {
  const toastId = notifications.show({
    role: "status",
    color: `var(--cf-${tone})`,
    withBorder: true,
    autoClose: UNDO_TOAST_DURATION_MS,
    onClose,
    message: (
      <Group justify="space-between" wrap="nowrap" gap="xs">
        <Text size="sm" miw={0}>
          {text}
        </Text>
        <Button variant="light" size="xs" flex="none" aria-label="Undo delete" onClick={handleUndo}>
          Undo
        </Button>
      </Group>
    ),
  });

  function handleUndo(): void {
    notifications.hide(toastId);
    onUndo();
  }

  return toastId;
}
