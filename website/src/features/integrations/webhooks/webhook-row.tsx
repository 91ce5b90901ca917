import { Button, Drawer, Group, Stack, Text } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoFlashOutline, IoListOutline, IoPaperPlaneOutline } from "react-icons/io5";
import { retryFailedDeliveries, sendTestEvent, type Webhook } from "~/api/webhooks";
import { IconTile } from "~/components/icon-tile";
import { MetadataText } from "~/components/metadata-text";
import { Notice } from "~/components/notice";
import { PanelSection } from "~/components/panel";
import { useSearchParameter } from "~/components/use-search-parameter";
import { useSurvey } from "~/features/survey/survey-layout";
import { formatCount, formatNumber, formatTimeAgo } from "~/text/quantities";
import { TestResultNotice } from "./attempt-notice";
import { DeliveryLog } from "./delivery-log";
import { DELIVERIES_PARAMETER } from "./delivery-log-path";
import { HealthPill } from "./status-pills";
import { WebhookMenu } from "./webhook-menu";
import { describeAttempt, describeEvents, formatEndpoint } from "./webhook-text";
import classes from "./webhooks.module.css";

/** Such as "Status 503", "2 minutes ago" and "4 waiting". */
function listActivityTexts({ lastAttempt, pendingCount }: Webhook): string[] {
  const parts = lastAttempt
    ? [describeAttempt(lastAttempt), formatTimeAgo(lastAttempt.startedAt)]
    : ["Nothing sent yet"];
  if (pendingCount > 0) parts.push(`${formatNumber(pendingCount)} waiting`);
  return parts;
}

function FailedDeliveriesNotice({ webhook }: { webhook: Webhook }): ReactNode {
  const retry = useMutation({ mutationFn: () => retryFailedDeliveries(webhook.id) });
  const retryButton = (
    <Button variant="default" loading={retry.isPending} onClick={() => retry.mutate()}>
      Retry failed
    </Button>
  );
  return (
    <Notice
      tone="warning"
      title={`${formatCount(webhook.failedCount, "event")} not delivered`}
      action={retryButton}
    >
      Three days of retries did not succeed. Retry once the endpoint works again.
    </Notice>
  );
}

export function WebhookRow({ webhook }: { webhook: Webhook }): ReactNode {
  const isPublished = useSurvey().version !== null;
  const [linkedWebhookId, updateLinkedWebhookId] = useSearchParameter(DELIVERIES_PARAMETER);
  const [isLogOpen, logDisclosure] = useDisclosure(linkedWebhookId === webhook.id);
  const testEvent = useMutation({ mutationFn: () => sendTestEvent(webhook.id) });
  const testAttempt = testEvent.data?.attempts.at(-1);
  const endpoint = formatEndpoint(webhook.url);

  function closeLog(): void {
    logDisclosure.close();
    if (linkedWebhookId !== null) updateLinkedWebhookId(() => undefined, { replace: true });
  }

  return (
    <PanelSection>
      <Group gap={12} wrap="nowrap" align="flex-start">
        <IconTile icon={IoFlashOutline} tone={webhook.isPaused ? "neutral" : "primary"} />
        <Group gap="xs" flex={1} miw={0} align="flex-start">
          <Stack gap={0} flex="1 1 12.5rem" miw={0}>
            <Text size="sm" fw={500}>
              {endpoint}
            </Text>
            <Text size="xs" c="dimmed">
              {describeEvents(webhook)}
            </Text>
            <MetadataText parts={listActivityTexts(webhook)} />
          </Stack>
          <Group mih={36}>
            <HealthPill webhook={webhook} />
          </Group>
        </Group>
        <WebhookMenu webhook={webhook} />
      </Group>
      <Stack gap="sm" mt="sm" className={classes.rowBody} role="group" aria-label={endpoint}>
        <Group gap="xs">
          <Button
            variant="default"
            leftSection={<IoPaperPlaneOutline size={16} aria-hidden />}
            disabled={!isPublished}
            loading={testEvent.isPending}
            onClick={() => testEvent.mutate()}
          >
            Send test
          </Button>
          <Button
            variant="default"
            leftSection={<IoListOutline size={16} aria-hidden />}
            onClick={logDisclosure.open}
          >
            Deliveries
          </Button>
        </Group>
        {testAttempt && <TestResultNotice attempt={testAttempt} onDismiss={() => testEvent.reset()} />}
        {webhook.failedCount > 0 && <FailedDeliveriesNotice webhook={webhook} />}
      </Stack>
      <Drawer opened={isLogOpen} onClose={closeLog} title="Deliveries" size={640}>
        <DeliveryLog webhook={webhook} />
      </Drawer>
    </PanelSection>
  );
}
