import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/design-tokens";

interface ConfirmationProps {
  title: string;
  message: string;
  cancelLabel: string;
  confirmLabel: string;
  confirmIcon: IconName;
  onCancel: () => void;
  onConfirm: () => void;
  children?: ReactNode;
}

/** Sheet content that confirms a destructive action. The safe choice is the main button. */
export function Confirmation({
  title,
  message,
  cancelLabel,
  confirmLabel,
  confirmIcon,
  onCancel,
  onConfirm,
  children,
}: ConfirmationProps): ReactNode {
  return (
    <>
      <View style={styles.summary}>
        <IconTile icon="warning-outline" tone="warning" size={64} isRound />
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text isMuted isCentered>
          {message}
        </Text>
        {children}
      </View>
      <Button label={cancelLabel} onPress={onCancel} />
      <Button label={confirmLabel} icon={confirmIcon} variant="danger" onPress={onConfirm} />
    </>
  );
}

/** Closes itself on either choice. */
export function ConfirmationSheet({
  onClose,
  onConfirm,
  ...props
}: Omit<ConfirmationProps, "onCancel"> & { onClose: () => void }): ReactNode {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <BottomSheet onClose={onClose}>
      <Confirmation {...props} onCancel={onClose} onConfirm={handleConfirm} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
});
