import { Button, Modal, Text } from "@mantine/core";
import { useWindowEvent } from "@mantine/hooks";
import { useEffect, type ReactNode } from "react";
import { useBlocker } from "react-router";
import { useStore } from "zustand";
import { DialogButtons } from "~/components/dialog-buttons";
import type { DraftSaver } from "./draft-saver";

/** Saves before the admin leaves, and asks only when that fails. */
export function LeaveGuard({ saver }: { saver: DraftSaver }): ReactNode {
  const status = useStore(saver.stateStore, (state) => state.status);
  const blocker = useBlocker(({ currentLocation, nextLocation }) => {
    const isBlocked = currentLocation.pathname !== nextLocation.pathname && saver.hasUnsavedChanges();
    if (isBlocked) saver.saveInBackground();
    return isBlocked;
  });
  useEffect(() => {
    if (blocker.state === "blocked" && status === "saved") blocker.proceed();
  }, [blocker, status]);

  useWindowEvent("beforeunload", (event) => {
    if (!saver.hasUnsavedChanges()) return;
    saver.saveInBackground();
    event.preventDefault();
  });
  // A phone's browser may discard a hidden tab without `beforeunload`.
  useWindowEvent("visibilitychange", () => saver.saveInBackground());
  useWindowEvent("online", () => saver.saveInBackground());

  function discardEditsAndProceed(): void {
    saver.deleteBackup();
    blocker.proceed?.();
  }

  if (blocker.state !== "blocked" || status === "saving" || status === "saved") return null;
  return (
    <Modal opened title="Leave without saving?" onClose={blocker.reset}>
      <Text size="sm">Your latest changes could not be saved yet. If you leave now, they are lost.</Text>
      <DialogButtons mt="lg">
        <Button variant="default" data-autofocus onClick={blocker.reset}>
          Stay here
        </Button>
        <Button color="error" onClick={discardEditsAndProceed}>
          Leave and lose changes
        </Button>
      </DialogButtons>
    </Modal>
  );
}
