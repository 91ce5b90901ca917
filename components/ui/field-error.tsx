import type { ReactNode, Ref } from "react";
import type { View } from "react-native";
import { useColors } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { FirstLineIcon } from "./first-line-icon";
import { Row } from "./row";
import { Text } from "./text";

interface FieldErrorProps {
  message: string;
  /** Leaves the announcement to the caller. */
  isSilent?: boolean;
  /** Read by screen readers instead of `message`. */
  screenReaderText?: string;
  ref?: Ref<View>;
}

export function FieldError({ message, isSilent, screenReaderText, ref }: FieldErrorProps): ReactNode {
  const color = useColors().tones.error.foreground;
  useAnnouncement(isSilent ? undefined : message);
  return (
    <Row ref={ref} role="alert" aria-label={screenReaderText} accessible gap="sm">
      <FirstLineIcon name="alert-circle" color={color} />
      <Text variant="secondaryStrong" color={color}>
        {message}
      </Text>
    </Row>
  );
}
