import { Button, Group, PasswordInput, Stack, Text } from "@mantine/core";
import { modals } from "@mantine/modals";
import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoRefreshOutline } from "react-icons/io5";
import { getWebhookSecretQuery, rotateWebhookSecret } from "~/api/webhooks";
import { confirmAction } from "~/components/confirmation";
import { CopyButton } from "~/components/copy-field";
import { openDialog } from "~/components/form-dialog";
import { QueryState } from "~/components/query-state";
import { showToast } from "~/components/toasts";
import { CodeBlock } from "./code-block";

const VERIFICATION_SNIPPET = `import { Webhook } from "standardwebhooks";

const webhook = new Webhook(process.env.WEBHOOK_SECRET);
// Pass the body as it arrived. A forged request throws.
const event = webhook.verify(rawBody, request.headers);
console.log(event.type, event.data.answers);`;

function SecretDialog({ webhookId }: { webhookId: string }): ReactNode {
  const query = useQuery(getWebhookSecretQuery(webhookId));
  const rotation = useMutation({
    mutationFn: () => rotateWebhookSecret(webhookId),
    onSuccess: () => showToast("The secret is replaced. Give the new one to your endpoint within 24 hours."),
  });

  function confirmRotation(): void {
    confirmAction({
      title: "Replace the secret?",
      message:
        "For 24 hours, requests are signed with both the current secret and the new one. After that, an endpoint that still has the current secret rejects them.",
      confirmLabel: "Replace secret",
      onConfirm: () => rotation.mutate(),
    });
  }

  return (
    <Stack gap="md">
      <Text size="sm" c="dimmed">
        Your endpoint can use this secret to check that a request came from Cairnfield. Any Standard Webhooks
        library can do the check.
      </Text>
      <QueryState query={query}>
        {(secret) => (
          <Group gap="xs" align="flex-end" wrap="nowrap">
            <PasswordInput
              label="Secret"
              value={secret}
              readOnly
              autoComplete="off"
              flex={1}
              visibilityToggleButtonProps={{ "aria-label": "Show secret", tabIndex: 0 }}
            />
            <CopyButton label="Secret" value={secret} />
          </Group>
        )}
      </QueryState>
      <CodeBlock title="Example for Node.js" code={VERIFICATION_SNIPPET} />
      <Group justify="space-between" gap="xs">
        <Button
          variant="subtle"
          px="xs"
          ml={-10}
          leftSection={<IoRefreshOutline size={16} aria-hidden />}
          loading={rotation.isPending}
          onClick={confirmRotation}
        >
          Replace secret
        </Button>
        <Button data-autofocus onClick={() => modals.closeAll()}>
          Done
        </Button>
      </Group>
    </Stack>
  );
}

export function openSecretDialog(webhookId: string): void {
  openDialog("Signing secret", <SecretDialog webhookId={webhookId} />);
}
