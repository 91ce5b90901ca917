import { Button } from "@mantine/core";
import type { ReactNode } from "react";
import { DialogButtons } from "./dialog-buttons";

interface DialogActionsProps {
  submitLabel: string;
  isPending?: boolean;
  onCancel: () => void;
}

export function DialogActions({ submitLabel, isPending, onCancel }: DialogActionsProps): ReactNode {
  return (
    <DialogButtons>
      <Button variant="default" disabled={isPending} onClick={onCancel}>
        Cancel
      </Button>
      <Button type="submit" loading={isPending}>
        {submitLabel}
      </Button>
    </DialogButtons>
  );
}
