import type { ReactNode } from "react";
import { IoAlertCircle, IoCheckmarkCircle, IoPause, IoRefresh, IoTimeOutline } from "react-icons/io5";
import type { DeliverySummary, Webhook } from "~/api/webhooks";
import { Pill } from "~/components/pill";

export function HealthPill({ webhook: { isPaused, lastAttempt } }: { webhook: Webhook }): ReactNode {
  if (isPaused)
    return (
      <Pill tone="neutral" icon={IoPause}>
        Paused
      </Pill>
    );
  if (!lastAttempt)
    return (
      <Pill tone="info" icon={IoTimeOutline}>
        Ready
      </Pill>
    );
  if (lastAttempt.isSuccessful)
    return (
      <Pill tone="success" icon={IoCheckmarkCircle}>
        Working
      </Pill>
    );
  return (
    <Pill tone="error" icon={IoAlertCircle}>
      Failing
    </Pill>
  );
}

export function DeliveryPill({ delivery: { status, attempts } }: { delivery: DeliverySummary }): ReactNode {
  if (status === "succeeded")
    return (
      <Pill tone="success" icon={IoCheckmarkCircle}>
        Delivered
      </Pill>
    );
  if (status === "failed")
    return (
      <Pill tone="error" icon={IoAlertCircle}>
        Failed
      </Pill>
    );
  if (attempts.length > 0)
    return (
      <Pill tone="warning" icon={IoRefresh}>
        Retrying
      </Pill>
    );
  return (
    <Pill tone="info" icon={IoTimeOutline}>
      Waiting
    </Pill>
  );
}
