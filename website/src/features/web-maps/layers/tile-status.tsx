import { Anchor, Group, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { IoAlertCircle, IoWarning } from "react-icons/io5";

interface TileStatusProps {
  tone: "error" | "warning";
  text: string;
  onRetry?: () => void;
}

/** Says under a layer's title why the preview does not show it. */
export function TileStatus({ tone, text, onRetry }: TileStatusProps): ReactNode {
  const Icon = tone === "error" ? IoAlertCircle : IoWarning;
  return (
    <Group role="status" gap={6} wrap="nowrap" align="flex-start" c={`var(--cf-${tone})`} pr="xs" py={4}>
      <Icon size={16} aria-hidden style={{ flex: "none" }} />
      <Text size="xs">
        {text}{" "}
        {onRetry && (
          <Anchor component="button" inherit fw={600} c="inherit" underline="always" onClick={onRetry}>
            Try again
          </Anchor>
        )}
      </Text>
    </Group>
  );
}
