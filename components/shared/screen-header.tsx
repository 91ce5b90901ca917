import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/ui/icon-button";
import { Row, RowContent } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { ContentColumn } from "./screen";

interface ScreenHeaderProps {
  /** Without a title the header is a back button with no divider. */
  title?: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  backLabel?: string;
  onBack: () => void;
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  backLabel,
  onBack,
  children,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[title !== undefined && styles.divider, { paddingTop: insets.top, borderColor: colors.border }]}
    >
      <ContentColumn>
        <Row gap="xs" style={[styles.titleRow, !actions && styles.titleRowWithoutActions]}>
          <IconButton icon="arrow-back" label={backLabel ?? t("common.goBack")} onPress={onBack} />
          <RowContent>
            {title !== undefined && (
              <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.5}>
                {title}
              </Text>
            )}
            {subtitle}
          </RowContent>
          {actions}
        </Row>
        {children}
      </ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { borderBottomWidth: 1 },
  titleRow: { minHeight: 60, padding: spacing.xs },
  titleRowWithoutActions: { paddingEnd: spacing.lg },
});
