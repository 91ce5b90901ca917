import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { darkColorScheme } from "@/constants/color-schemes";
import { radius, size, spacing } from "@/constants/design-tokens";
import { ContentColumn } from "./screen";

// Clears a screen's bottom bar.
const BOTTOM_OFFSET_DP = size.control + 3 * spacing.md;

interface ToastCardProps {
  tone: "success" | "error";
  message?: string;
}

/** Dark in both themes. */
function ToastCard({ tone, message }: ToastCardProps): ReactNode {
  return (
    <ContentColumn style={styles.column}>
      <Row style={styles.card}>
        <Icon
          name={tone === "success" ? "checkmark-circle" : "alert-circle"}
          size={26}
          color={darkColorScheme.tones[tone].foreground}
        />
        <Text variant="secondaryStrong" color={darkColorScheme.text}>
          {message}
        </Text>
      </Row>
    </ContentColumn>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard tone="success" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard tone="error" message={text1} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET_DP} />;
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: spacing.lg },
  card: {
    minHeight: size.control,
    padding: spacing.lg,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: darkColorScheme.border,
    backgroundColor: darkColorScheme.tones.neutral.container,
  },
});
