import { Box, Button } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { describeError } from "~/api/error-text";
import { Notice } from "~/components/notice";
import { ConflictDialog } from "./conflict-dialog";
import type { Draft, DraftSaver } from "./draft-saver";

function ConflictNotice({ saver, remoteDraft }: { saver: DraftSaver; remoteDraft: Draft }): ReactNode {
  const [isDialogOpen, dialog] = useDisclosure(true);
  const action = (
    <Button variant="default" size="xs" onClick={dialog.open}>
      Compare changes
    </Button>
  );
  return (
    <>
      <Notice tone="warning" title="Saving is paused" action={action}>
        Someone else changed the same part of this survey. Choose which changes to keep.
      </Notice>
      {isDialogOpen && <ConflictDialog saver={saver} remoteDraft={remoteDraft} onClose={dialog.close} />}
    </>
  );
}

/** Says why the draft is not being saved. */
export function SaveNotice({ saver }: { saver: DraftSaver }): ReactNode {
  const state = useStore(saver.stateStore);
  if (state.status === "saved" || state.status === "saving") return null;
  const retryButton = (
    <Button variant="default" size="xs" onClick={() => saver.saveInBackground()}>
      Try again
    </Button>
  );

  return (
    <Box p="xs" style={{ borderBottom: "1px solid var(--cf-border)" }}>
      {state.status === "conflict" ? (
        <ConflictNotice key={state.remoteDraft.revision} saver={saver} remoteDraft={state.remoteDraft} />
      ) : (
        <Notice
          tone={state.isRetrying ? "warning" : "error"}
          title="Your latest changes are not saved yet"
          action={retryButton}
        >
          {state.isRetrying
            ? "Keep this page open. Saving resumes as soon as the server answers."
            : describeError(state.error)}
        </Notice>
      )}
    </Box>
  );
}
