import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DeleteButton } from "@/components/shared/delete-button";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Panel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { CAPTURE_ICONS, type CaptureKind } from "./capture-kinds";

interface CapturedCardProps {
  kind: Exclude<CaptureKind, "location">;
  questionLabel: string;
  detail?: string;
  isReadOnly: boolean;
  isBusy?: boolean;
  onReplace: () => void;
  /** Called once the user has confirmed. */
  onDelete: () => void;
  children: ReactNode;
}

/** The preview of an answered photo, audio, signature or barcode question, with its actions. */
export function CapturedCard({
  kind,
  questionLabel,
  detail,
  isReadOnly,
  isBusy,
  onReplace,
  onDelete,
  children,
}: CapturedCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const statusColor = colors.tones.success.foreground;

  return (
    <Panel style={styles.card}>
      {children}
      <Row gap="sm" isWrapping style={[styles.footer, { borderColor: colors.border }]}>
        <View accessible style={styles.status}>
          <Row gap="xs">
            <Icon name="checkmark-circle" size={18} color={statusColor} />
            <Text variant="secondaryStrong" color={statusColor}>
              {t(`media.${kind}.added`)}
            </Text>
          </Row>
          {detail !== undefined && (
            <Text variant="caption" isMuted>
              {detail}
            </Text>
          )}
        </View>
        {!isReadOnly && (
          <Row gap="sm" style={styles.actions}>
            <Button
              label={t(`media.${kind}.replace`)}
              icon={CAPTURE_ICONS[kind]}
              variant="tonal"
              isCompact
              isBusy={isBusy}
              onPress={onReplace}
              style={styles.replaceButton}
            />
            <DeleteButton
              label={`${t("common.delete")}: ${questionLabel}`}
              confirmationTitle={t(`media.${kind}.confirmDelete`)}
              onDelete={onDelete}
            />
          </Row>
        )}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  footer: { padding: spacing.sm, borderTopWidth: 1 },
  // On one line the status takes the spare width. After a wrap the actions fill their own line.
  status: { flexGrow: 1000, maxWidth: "100%", paddingStart: spacing.sm },
  actions: { flexGrow: 1, maxWidth: "100%" },
  replaceButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
});
