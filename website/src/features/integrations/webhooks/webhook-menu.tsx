import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import {
  IoCreateOutline,
  IoKeyOutline,
  IoPauseOutline,
  IoPlayOutline,
  IoTrashOutline,
} from "react-icons/io5";
import { deleteWebhook, updateWebhook, type Webhook } from "~/api/webhooks";
import { confirmAction } from "~/components/confirmation";
import { RowMenu } from "~/components/row-menu";
import { showToast } from "~/components/toasts";
import { formatCount } from "~/text/quantities";
import { openSecretDialog } from "./secret-dialog";
import { openWebhookDialog } from "./webhook-form";
import { formatEndpoint } from "./webhook-text";

export function WebhookMenu({ webhook }: { webhook: Webhook }): ReactNode {
  const { id, surveyId, isPaused, pendingCount } = webhook;
  const endpoint = formatEndpoint(webhook.url);
  const pauseChange = useMutation({
    mutationFn: () => updateWebhook(id, { isPaused: !isPaused }),
    onSuccess: (updated) =>
      showToast(
        updated.isPaused
          ? "Paused. Events are kept, and are sent when you resume."
          : "The webhook is resumed.",
      ),
  });
  const deletion = useMutation({
    mutationFn: () => deleteWebhook(id),
    onSuccess: () => showToast("The webhook is deleted."),
  });

  function confirmDeletion(): void {
    const pendingText = pendingCount > 0 ? `, with ${formatCount(pendingCount, "unsent event")}` : "";
    confirmAction({
      title: "Delete this webhook?",
      message: `Nothing more is sent to ${endpoint}, and its delivery log is deleted${pendingText}. The responses are kept. This cannot be undone.`,
      confirmLabel: "Delete webhook",
      onConfirm: () => deletion.mutate(),
    });
  }

  return (
    <RowMenu
      name={endpoint}
      actions={[
        { label: "Edit", icon: IoCreateOutline, onSelect: () => openWebhookDialog(surveyId, webhook) },
        { label: "Signing secret", icon: IoKeyOutline, onSelect: () => openSecretDialog(id) },
        {
          label: isPaused ? "Resume" : "Pause",
          icon: isPaused ? IoPlayOutline : IoPauseOutline,
          onSelect: () => pauseChange.mutate(),
        },
        { label: "Delete", icon: IoTrashOutline, isDestructive: true, onSelect: confirmDeletion },
      ]}
    />
  );
}
