import { Anchor, Box } from "@mantine/core";
import type { ReactNode } from "react";
import { FieldMessage, type FieldMessageProps } from "~/components/field-message";

interface TileStatusProps {
  tone: FieldMessageProps["tone"];
  text: string;
  onRetry?: () => void;
}

/** Says under a layer's title why the preview does not show it. */
export function TileStatus({ tone, text, onRetry }: TileStatusProps): ReactNode {
  return (
    <Box pr="xs" py={4}>
      <FieldMessage tone={tone}>
        {text}{" "}
        {onRetry && (
          <Anchor component="button" inherit fw={600} c="inherit" underline="always" onClick={onRetry}>
            Try again
          </Anchor>
        )}
      </FieldMessage>
    </Box>
  );
}
