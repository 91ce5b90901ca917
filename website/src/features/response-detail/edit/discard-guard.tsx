import { Button, Modal, Text } from "@mantine/core";
import { useWindowEvent } from "@mantine/hooks";
import type { ReactNode } from "react";
import { useBlocker } from "react-router";
import { DialogButtons } from "~/components/dialog-buttons";

interface DiscardGuardProps {
  hasUnsavedChanges: () => boolean;
  message: string;
}

export function DiscardGuard({ hasUnsavedChanges, message }: DiscardGuardProps): ReactNode {
  const blocker = useBlocker(hasUnsavedChanges);
  useWindowEvent("beforeunload", (event) => {
    if (hasUnsavedChanges()) event.preventDefault();
  });
  return (
    <Modal
      opened={blocker.state === "blocked"}
      title="Discard your changes?"
      onClose={() => blocker.reset?.()}
    >
      <Text size="sm">{message}</Text>
      <DialogButtons mt="lg">
        <Button variant="default" data-autofocus onClick={blocker.reset}>
          Keep editing
        </Button>
        <Button color="error" onClick={blocker.proceed}>
          Discard changes
        </Button>
      </DialogButtons>
    </Modal>
  );
}
