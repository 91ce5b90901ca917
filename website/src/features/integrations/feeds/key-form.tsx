import { TextInput } from "@mantine/core";
import { schemaResolver, useForm } from "@mantine/form";
import { modals } from "@mantine/modals";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { z } from "zod";
import type { Schemas } from "~/api/client";
import type { Dataset } from "~/api/datasets";
import { describeError } from "~/api/error-text";
import { createFeedKey, type CreatedFeedKey } from "~/api/feeds";
import { DialogForm, openDialog } from "~/components/form-dialog";
import { nameSchema } from "~/features/auth/field-schemas";
import { ChoiceFormatField, LabelLanguageField } from "~/features/exports/label-fields";

const formSchema = z.object({ name: nameSchema });

interface KeyFormProps {
  surveyId: string;
  dataset: Dataset;
  onCreate: (key: CreatedFeedKey) => void;
}

function KeyForm({ surveyId, dataset, onCreate }: KeyFormProps): ReactNode {
  const form = useForm<Schemas["NewFeedKey"]>({
    initialValues: { name: "", choiceFormat: "values", language: dataset.language },
    validate: schemaResolver(formSchema, { sync: true }),
  });
  const creation = useMutation({
    mutationFn: () => createFeedKey(surveyId, form.values),
    // Here rather than in mutate(), so that the address is shown even if the dialog was closed meanwhile.
    onSuccess: (key) => onCreate(key),
    meta: { showsError: true },
  });

  return (
    <DialogForm
      submitLabel="Create key"
      isPending={creation.isPending}
      errorText={creation.error && describeError(creation.error)}
      onSubmit={form.onSubmit(() => creation.mutate(undefined, { onSuccess: () => modals.closeAll() }))}
    >
      <TextInput
        label="Name"
        description="Who or what will use it, such as “Planning office map”."
        autoComplete="off"
        data-autofocus
        {...form.getInputProps("name")}
      />
      <ChoiceFormatField {...form.getInputProps("choiceFormat")} />
      <LabelLanguageField languages={dataset.languages} {...form.getInputProps("language")} />
    </DialogForm>
  );
}

export function openKeyDialog(props: KeyFormProps): void {
  openDialog("New feed key", <KeyForm {...props} />);
}
