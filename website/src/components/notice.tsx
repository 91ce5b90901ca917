import { Group, Text } from "@mantine/core";
import type { ReactNode } from "react";
import type { IconType } from "react-icons";
import { IoAlertCircle, IoCheckmarkCircle, IoInformationCircle, IoWarning } from "react-icons/io5";
import type { Tone } from "~/theme/theme";

const ICONS_BY_TONE: Partial<Record<Tone, IconType>> = {
  success: IoCheckmarkCircle,
  warning: IoWarning,
  error: IoAlertCircle,
};

interface NoticeProps {
  tone: Tone;
  title?: string;
  action?: ReactNode;
  /** Stays in the top corner, whereas `action` wraps below the text. */
  closeButton?: ReactNode;
  children?: ReactNode;
}

export function Notice({ tone, title, action, closeButton, children }: NoticeProps): ReactNode {
  const Icon = ICONS_BY_TONE[tone] ?? IoInformationCircle;
  const color = `var(--cf-${tone})`;
  return (
    <Group
      role={tone === "error" ? "alert" : "status"}
      gap="sm"
      p="sm"
      bg={`var(--cf-${tone}-container)`}
      bdrs="md"
    >
      <Group gap="xs" align="flex-start" wrap="nowrap" flex="1 1 12rem" miw={0}>
        <Icon size={20} color={color} aria-hidden style={{ flex: "none" }} />
        <Text component="div" size="sm" flex={1} miw={0}>
          {title !== undefined && (
            <Text inherit fw={600} c={color}>
              {title}
            </Text>
          )}
          {children}
        </Text>
        {closeButton}
      </Group>
      {action}
    </Group>
  );
}
