import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ContentColumn } from "@/components/shared/screen";
import { IconButton } from "@/components/ui/icon-button";
import { Row, RowContent } from "@/components/ui/row";
import { spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import type { Account } from "@/lib/db/repositories/account-repository";
import { AccountSummary } from "./account-summary";

interface AccountBarProps {
  account: Account;
  queuedCount: number;
  onOpenQueue: () => void;
  onOpenSettings: () => void;
}

export function AccountBar({
  account,
  queuedCount,
  onOpenQueue,
  onOpenSettings,
}: AccountBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isQueueEmpty = queuedCount === 0;

  return (
    <ContentColumn style={{ paddingTop: insets.top }}>
      <Row gap="sm" style={styles.bar}>
        <RowContent>
          <AccountSummary displayName={account.displayName} details={[account.orgName]} isCompact />
        </RowContent>
        <IconButton
          icon={isQueueEmpty ? "cloud-done-outline" : "cloud-upload-outline"}
          variant="outline"
          color={isQueueEmpty ? colors.tones.success.foreground : colors.text}
          label={isQueueEmpty ? t("sync.nothingToSend") : t("sync.waitingCount", { count: queuedCount })}
          badgeCount={queuedCount}
          onPress={onOpenQueue}
        />
        <IconButton
          icon="settings-outline"
          variant="outline"
          label={t("settings.title")}
          onPress={onOpenSettings}
        />
      </Row>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.sm },
});
