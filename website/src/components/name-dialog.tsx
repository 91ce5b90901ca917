import { Stack, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { modals } from "@mantine/modals";
import type { ReactNode } from "react";
import { describeError } from "~/api/error-text";
import { MAX_NAME_LENGTH } from "~/api/limits";
import { DialogActions } from "./dialog-actions";

interface NameFormProps {
  label: string;
  placeholder?: string;
  initialName?: string;
  submitLabel: string;
  /** A rejection is shown beside the field. */
  onSubmit: (name: string) => Promise<unknown>;
  describeFailure?: (error: unknown) => string;
}

function NameForm({
  label,
  placeholder,
  initialName = "",
  submitLabel,
  onSubmit,
  describeFailure = describeError,
}: NameFormProps): ReactNode {
  const form = useForm({
    initialValues: { name: initialName },
    validate: { name: (name) => (name.trim() ? null : `Enter a ${label.toLowerCase()}.`) },
  });

  async function submitName({ name }: { name: string }): Promise<void> {
    try {
      await onSubmit(name.trim());
      modals.closeAll();
    } catch (error) {
      form.setFieldError("name", describeFailure(error));
    }
  }

  return (
    <form onSubmit={form.onSubmit(submitName)}>
      <Stack>
        <TextInput
          label={label}
          placeholder={placeholder}
          maxLength={MAX_NAME_LENGTH}
          errorProps={{ role: "alert" }}
          data-autofocus
          {...form.getInputProps("name")}
          onFocus={(event) => event.target.select()}
        />
        <DialogActions submitLabel={submitLabel} isPending={form.submitting} onCancel={modals.closeAll} />
      </Stack>
    </form>
  );
}

export function openNameDialog({ title, ...formProps }: NameFormProps & { title: string }): void {
  modals.open({ title, children: <NameForm {...formProps} /> });
}
