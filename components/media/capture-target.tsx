import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Icon } from "@/components/ui/icon";
import { ScalePressable } from "@/components/ui/scale-pressable";
import { Text } from "@/components/ui/text";
import { radius, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { CAPTURE_ICONS, type CaptureKind } from "./capture-kinds";

const ICON_SIZE_DP = 36;

interface CaptureTargetProps {
  kind: CaptureKind;
  questionLabel: string;
  hasError: boolean;
  isReadOnly: boolean;
  isBusy?: boolean;
  onPress: () => void;
  children?: ReactNode;
}

/** The dashed area of an unanswered photo, audio, signature, barcode or location question. */
export function CaptureTarget({
  kind,
  questionLabel,
  hasError,
  isReadOnly,
  isBusy = false,
  onPress,
  children,
}: CaptureTargetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const actionLabel = t(kind === "location" ? "location.useGps" : `media.${kind}.capture`);
  if (isReadOnly) return <Text isMuted>{t("form.notAnswered")}</Text>;

  return (
    <ScalePressable
      aria-label={`${actionLabel}: ${questionLabel}`}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[
        styles.target,
        {
          backgroundColor: colors.tintedBackground,
          borderColor: hasError ? colors.tones.error.foreground : colors.primary,
        },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      ) : (
        <Icon name={CAPTURE_ICONS[kind]} size={ICON_SIZE_DP} color={colors.primary} />
      )}
      <Text variant="bodyStrong" color={colors.primary} isCentered>
        {isBusy ? t("media.busy") : actionLabel}
      </Text>
      {children}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: 116,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.panel,
    borderWidth: 1.5,
    borderStyle: "dashed",
  },
});
