import { Button, Group, Text } from "@mantine/core";
import type { ReactNode } from "react";

export const UNDO_TOAST_DURATION_MS = 10_000;

/** The content of a toast that reports a deletion. */
export function UndoMessage({ text, onUndo }: { text: string; onUndo: () => void }): ReactNode {
  return (
    <Group justify="space-between" wrap="nowrap" gap="xs">
      <Text size="sm" miw={0}>
        {text}
      </Text>
      <Button variant="light" size="xs" flex="none" aria-label="Undo delete" onClick={onUndo}>
        Undo
      </Button>
    </Group>
  );
}
