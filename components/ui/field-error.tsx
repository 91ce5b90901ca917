import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useColors } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { Icon } from "./icon";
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
    <Row role="alert" accessible gap="sm" style={styles.row}>
      <Icon name="alert-circle" color={color} />
      <Text variant="secondaryStrong" color={color}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
});
