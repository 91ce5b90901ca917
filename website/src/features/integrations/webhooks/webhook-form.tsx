import { Checkbox, Stack, TextInput } from "@mantine/core";
import { schemaResolver, useForm } from "@mantine/form";
import { modals } from "@mantine/modals";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { z } from "zod";
import { describeError } from "~/api/error-text";
import { findRefusal } from "~/api/refusal-text";
import { createWebhook, updateWebhook, type Webhook } from "~/api/webhooks";
import { DialogForm, openDialog } from "~/components/form-dialog";
import { openSecretDialog } from "./secret-dialog";

const URL_ERROR_TEXT = "Enter a full address that starts with https://";
const DEFAULT_EVENTS: Webhook["events"] = ["add", "edit"];

// The server decides whether it allows http:.
const formSchema = z.object({
  url: z.url({ protocol: /^https?$/, error: URL_ERROR_TEXT }),
  events: z.array(z.string()).min(1, "Choose at least one."),
});

function describeSaveError(error: unknown): string {
  const refusal = findRefusal(error);
  if (refusal?.reason === "https_required") return URL_ERROR_TEXT;
  if (refusal?.reason === "invalid_field" && refusal.path === "body.url") {
    return "The address is too long. Enter a shorter one.";
  }
  if (refusal?.reason === "count_limit") {
    return `A survey can have at most ${refusal.maxCount} webhooks. Delete one first.`;
  }
  return describeError(error);
}

function WebhookForm({ surveyId, webhook }: { surveyId: string; webhook?: Webhook }): ReactNode {
  const form = useForm({
    initialValues: { url: webhook?.url ?? "", events: webhook?.events ?? DEFAULT_EVENTS },
    validate: schemaResolver(formSchema, { sync: true }),
  });
  const { url, events } = form.values;

  function saveWebhook(): Promise<Webhook> {
    if (!webhook) return createWebhook(surveyId, { url, events });
    // An unchanged field is omitted, so that it cannot undo another admin's change.
    return updateWebhook(webhook.id, {
      url: form.isDirty("url") ? url : undefined,
      events: form.isDirty("events") ? events : undefined,
    });
  }

  function handleSaved({ id }: Webhook): void {
    modals.closeAll();
    if (!webhook) openSecretDialog(id);
  }

  const save = useMutation({ mutationFn: saveWebhook, meta: { showsError: true } });

  return (
    <DialogForm
      submitLabel={webhook ? "Save" : "Add webhook"}
      isPending={save.isPending}
      errorText={save.error && describeSaveError(save.error)}
      onSubmit={form.onSubmit(() => save.mutate(undefined, { onSuccess: handleSaved }))}
    >
      <TextInput
        label="Endpoint address"
        description="Each response is posted here as JSON, with all of its answers."
        placeholder="https://example.org/webhook"
        type="url"
        autoComplete="off"
        data-autofocus
        {...form.getInputProps("url")}
      />
      <Checkbox.Group label="When to send" {...form.getInputProps("events")}>
        <Stack gap="sm" my={4}>
          <Checkbox
            value="add"
            label="A response is added"
            description="Sent once all of its files have arrived."
          />
          <Checkbox
            value="edit"
            label="A response is edited"
            description="By its author or an administrator."
          />
        </Stack>
      </Checkbox.Group>
    </DialogForm>
  );
}

/** Edits `webhook`, or creates one when it is undefined. */
export function openWebhookDialog(surveyId: string, webhook?: Webhook): void {
  openDialog(webhook ? "Edit webhook" : "New webhook", <WebhookForm surveyId={surveyId} webhook={webhook} />);
}
