import { Text } from "@mantine/core";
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

interface AttemptNoticeProps {
  /** What was sent, such as "Test event". */
  subject: string;
  attempt: WebhookAttempt;
  action?: ReactNode;
}

export function AttemptNotice({ subject, attempt, action }: AttemptNoticeProps): ReactNode {
  const { isSuccessful, durationMs } = attempt;
  return (
    <Notice
      tone={isSuccessful ? "success" : "error"}
      title={`${subject} ${isSuccessful ? "delivered" : "not delivered"}`}
      action={action}
    >
      {describeAttempt(attempt)} · {formatNumber(durationMs)} ms
      <ReplyExcerpt attempt={attempt} />
    </Notice>
  );
}
