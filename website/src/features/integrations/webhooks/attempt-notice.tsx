import { CloseButton, Text } from "@mantine/core";
import type { ReactNode } from "react";
import type { WebhookAttempt } from "~/api/webhooks";
import { Notice } from "~/components/notice";
import { formatNumber } from "~/text/quantities";
import { describeAttempt } from "./webhook-text";
import classes from "./webhooks.module.css";

export function ReplyExcerpt({ attempt }: { attempt: WebhookAttempt }): ReactNode {
  if (attempt.replyExcerpt.trim() === "") return null;
  return (
    <Text size="xs" c="dimmed" mt={2} className={classes.excerpt}>
      {attempt.replyExcerpt}
    </Text>
  );
}

interface TestResultNoticeProps {
  attempt: WebhookAttempt;
  onDismiss: () => void;
}

export function TestResultNotice({ attempt, onDismiss }: TestResultNoticeProps): ReactNode {
  const { isSuccessful, durationMs } = attempt;
  return (
    <Notice
      tone={isSuccessful ? "success" : "error"}
      title={`Test event ${isSuccessful ? "delivered" : "not delivered"}`}
      closeButton={<CloseButton aria-label="Dismiss the test’s result" flex="none" onClick={onDismiss} />}
    >
      {describeAttempt(attempt)} · {formatNumber(durationMs)} ms
      <ReplyExcerpt attempt={attempt} />
    </Notice>
  );
}
