import { useEffect, useRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastShowParams } from "react-native-toast-message";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Row, RowContent } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { darkColorScheme } from "@/constants/color-schemes";
import { radius, size, spacing } from "@/constants/design-tokens";
import { ContentColumn } from "./screen";

// Clears a screen's bottom bar.
const BOTTOM_OFFSET_DP = size.control + 3 * spacing.md;
const NO_ANIMATION = { type: "timing", duration: 0 } as const;

interface ToastCardProps {
  tone: "success" | "error";
  message?: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

/** Dark in both themes. */
export function ToastCard({ tone, message, detail, action }: ToastCardProps): ReactNode {
  return (
    <Row style={[styles.card, action && styles.cardWithAction]}>
      <Icon
        name={tone === "success" ? "checkmark-circle" : "alert-circle"}
        size={26}
        color={darkColorScheme.tones[tone].foreground}
      />
      <RowContent>
        <Text variant="secondaryStrong" color={darkColorScheme.text}>
          {message}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color={darkColorScheme.secondaryText}>
            {detail}
          </Text>
        )}
      </RowContent>
      {action && (
        <Button {...action} variant="plain" color={darkColorScheme.primary} isCompact style={styles.action} />
      )}
    </Row>
  );
}

function renderToast(tone: ToastCardProps["tone"], message: string | undefined): ReactNode {
  return (
    <ContentColumn style={styles.column}>
      <ToastCard tone={tone} message={message} />
    </ContentColumn>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && renderToast("success", text1),
  error: ({ text1, isVisible }) => isVisible && renderToast("error", text1),
};

/** The host that mounted last shows the toasts. One that unmounts passes its toast to the host before it. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  const visibleToastRef = useRef<ToastShowParams>(undefined);
  useEffect(
    () => () => {
      if (visibleToastRef.current) Toast.show(visibleToastRef.current);
    },
    [],
  );

  return (
    <Toast
      onShow={(toast) => (visibleToastRef.current = toast)}
      onHide={() => (visibleToastRef.current = undefined)}
      config={TOAST_CONFIG}
      animationConfig={animationConfig}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET_DP}
    />
  );
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: spacing.lg },
  card: {
    minHeight: size.control,
    padding: spacing.lg,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: darkColorScheme.outline,
    backgroundColor: darkColorScheme.tones.neutral.container,
  },
  cardWithAction: { paddingVertical: spacing.sm, paddingEnd: spacing.xs },
  action: { paddingHorizontal: spacing.md },
});
