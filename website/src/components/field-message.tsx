import { Group, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { IoAlertCircle, IoWarningOutline } from "react-icons/io5";

export interface FieldMessageProps {
  tone: "error" | "warning";
  children: ReactNode;
}

/** An error or a warning under the control that it concerns. */
export function FieldMessage({ tone, children }: FieldMessageProps): ReactNode {
  const Icon = tone === "error" ? IoAlertCircle : IoWarningOutline;
  return (
    <Group role="status" gap={6} wrap="nowrap" align="flex-start" c={`var(--cf-${tone})`}>
      <Icon size={16} aria-hidden style={{ flex: "none" }} />
      <Text size="xs" miw={0}>
        {children}
      </Text>
    </Group>
  );
}
