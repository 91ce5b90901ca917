import { Button, Group, Stack } from "@mantine/core";
import { modals } from "@mantine/modals";
import type { ComponentProps, ReactNode } from "react";
import { Notice } from "~/components/notice";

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
        <Group justify="flex-end" gap="xs" mt={4}>
          <Button variant="default" onClick={() => modals.closeAll()}>
            Cancel
          </Button>
          <Button type="submit" loading={isPending}>
            {submitLabel}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
