import { Stack } from "@mantine/core";
import { modals } from "@mantine/modals";
import type { ComponentProps, ReactNode } from "react";
import { DialogActions } from "./dialog-actions";
import { Notice } from "./notice";

/** A click beside the dialog does not close it, so that nothing typed or shown once is lost. */
export function openDialog(title: string, children: ReactNode): void {
  modals.open({ title, children, size: 520, closeOnClickOutside: false });
}

interface DialogFormProps {
  submitLabel: string;
  isPending: boolean;
  errorText: string | null;
  onSubmit: ComponentProps<"form">["onSubmit"];
  children: ReactNode;
}

export function DialogForm({
  submitLabel,
  isPending,
  errorText,
  onSubmit,
  children,
}: DialogFormProps): ReactNode {
  return (
    <form noValidate onSubmit={onSubmit}>
      <Stack gap="md">
        {children}
        {errorText !== null && <Notice tone="error">{errorText}</Notice>}
        <DialogActions submitLabel={submitLabel} isPending={isPending} onCancel={() => modals.closeAll()} />
      </Stack>
    </form>
  );
}
