import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/color-schemes";
import { spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";

interface StateMessageProps {
  icon?: IconName;
  tone?: Tone;
  illustration?: ReactNode;
  title: string;
  message: string;
  action?: { label: string; icon: IconName; onPress: () => void; isBusy?: boolean };
}

/** An empty or error state: what happened, and what to do next. */
export function StateMessage({
  icon,
  tone,
  illustration,
  title,
  message,
  action,
}: StateMessageProps): ReactNode {
  useAnnouncement(tone === "error" || tone === "warning" ? `${title}. ${message}` : undefined);
  return (
    <View style={styles.state}>
      {icon ? <IconTile icon={icon} tone={tone} size={88} isRound /> : illustration}
      <View style={styles.texts}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text isMuted isCentered>
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="tonal" style={styles.action} />}
    </View>
  );
}

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.state}>
      <ActivityIndicator accessible size="large" color={colors.primary} aria-label={t("common.loading")} />
    </View>
  );
}

/** A failure on the device, as opposed to a failed request. */
export function LocalErrorState({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="warning-outline"
      tone="error"
      title={t("errors.local.title")}
      message={t("errors.local.message")}
      action={{ label: t("common.tryAgain"), icon: "refresh-outline", onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxl,
    paddingHorizontal: spacing.xl,
    paddingVertical: 2 * spacing.xxxl,
  },
  texts: { width: "100%", maxWidth: 420, gap: spacing.sm },
  action: { paddingHorizontal: spacing.xxl },
});
