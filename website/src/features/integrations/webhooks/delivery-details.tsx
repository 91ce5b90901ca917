import { Button, Group, Stack, Text, Timeline, Title } from "@mantine/core";
import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoOpenOutline, IoRefreshOutline } from "react-icons/io5";
import { Link } from "react-router";
import { getDeliveryPayloadQuery, resendDelivery, type DeliverySummary, type Webhook } from "~/api/webhooks";
import { QueryState } from "~/components/query-state";
import { showErrorToast, showToast } from "~/components/toasts";
import { getResponsePath } from "~/features/responses/response-path";
import { formatNumber } from "~/text/quantities";
import { ReplyExcerpt } from "./attempt-notice";
import { CodeBlock } from "./code-block";
import { describeAttempt, formatLogTime } from "./webhook-text";

const JSON_INDENT = 2;

interface DeliveryDetailsProps {
  webhook: Webhook;
  delivery: DeliverySummary;
}

function showResendResult({ attempts }: DeliverySummary): void {
  const attempt = attempts.at(-1);
  if (attempt?.isSuccessful) showToast("The event is delivered.");
  else if (attempt) showErrorToast(`The event was not delivered. ${describeAttempt(attempt)}.`);
}

function AttemptTimeline({ webhook, delivery }: DeliveryDetailsProps): ReactNode {
  const { attempts, nextAttemptAt } = delivery;
  return (
    <Timeline bulletSize={12} lineWidth={2} active={attempts.length - 1}>
      {attempts.map((attempt, index) => (
        <Timeline.Item
          key={index}
          color={attempt.isSuccessful ? "var(--cf-success)" : "var(--cf-error)"}
          mt={index > 0 ? "sm" : 0}
        >
          <Text size="sm" fw={500} lh={1.2}>
            {describeAttempt(attempt)}
          </Text>
          <Text size="xs" c="dimmed">
            {formatLogTime(attempt.startedAt)} · {formatNumber(attempt.durationMs)} ms
          </Text>
          <ReplyExcerpt attempt={attempt} />
        </Timeline.Item>
      ))}
      {nextAttemptAt !== null && (
        <Timeline.Item mt={attempts.length > 0 ? "sm" : 0}>
          <Text size="sm" c="dimmed" lh={1.2}>
            {webhook.isPaused
              ? "Waits until the webhook is resumed"
              : `Next attempt ${formatLogTime(nextAttemptAt)}`}
          </Text>
        </Timeline.Item>
      )}
    </Timeline>
  );
}

export function DeliveryDetails({ webhook, delivery }: DeliveryDetailsProps): ReactNode {
  const { id, responseId } = delivery;
  const payloadQuery = useQuery(getDeliveryPayloadQuery(webhook.id, id));
  const resend = useMutation({
    mutationFn: () => resendDelivery(webhook.id, id),
    onSuccess: showResendResult,
  });

  return (
    <Stack gap="md">
      <Group gap="xs">
        <Button
          variant="light"
          leftSection={<IoRefreshOutline size={16} aria-hidden />}
          loading={resend.isPending}
          onClick={() => resend.mutate()}
        >
          Redeliver
        </Button>
        {responseId !== null && (
          <Button
            component={Link}
            to={getResponsePath(webhook.surveyId, responseId)}
            variant="default"
            leftSection={<IoOpenOutline size={16} aria-hidden />}
          >
            Open response
          </Button>
        )}
      </Group>
      <div>
        <Title order={3} mb="xs">
          Attempts
        </Title>
        <AttemptTimeline webhook={webhook} delivery={delivery} />
      </div>
      <QueryState query={payloadQuery}>
        {(payload) => (
          <CodeBlock
            title="Payload"
            code={JSON.stringify(JSON.parse(payload), null, JSON_INDENT)}
            copiedText={payload}
          />
        )}
      </QueryState>
      <Text size="xs" c="dimmed">
        webhook-id: {id}
      </Text>
    </Stack>
  );
}
