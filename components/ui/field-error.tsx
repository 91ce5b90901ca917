import type { ReactNode } from "react";
import { useColors } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { FirstLineIcon } from "./first-line-icon";
import { Row } from "./row";
import { Text } from "./text";

interface FieldErrorProps {
  message: string;
  /** Leaves the announcement to the caller. */
  isSilent?: boolean;
}

export function FieldError({ message, isSilent }: FieldErrorProps): ReactNode {
  const color = useColors().tones.error.foreground;
  useAnnouncement(isSilent ? undefined : message);
  return (
    <Row role="alert" accessible gap="sm">
      <FirstLineIcon name="alert-circle" color={color} />
      <Text variant="secondaryStrong" color={color}>
        {message}
      </Text>
    </Row>
  );
}
