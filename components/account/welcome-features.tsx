import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { Row, RowContent } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { brandColors } from "@/constants/color-schemes";
import { radius, spacing } from "@/constants/design-tokens";

const FEATURES = [
  { name: "offline", icon: "cloud-offline-outline" },
  { name: "autosave", icon: "shield-checkmark-outline" },
  { name: "media", icon: "camera-outline" },
] as const;

export function WelcomeFeatures(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {FEATURES.map(({ name, icon }) => (
        <Row key={name} accessible style={styles.feature}>
          <IconTile
            icon={icon}
            size={40}
            isRound
            color={brandColors.mark}
            backgroundColor={brandColors.onBrand}
          />
          <RowContent>
            <Text variant="bodyStrong" color={brandColors.onBrand}>
              {t(`welcome.features.${name}.title`)}
            </Text>
            <Text variant="secondary" color={brandColors.onBrand}>
              {t(`welcome.features.${name}.description`)}
            </Text>
          </RowContent>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  feature: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: brandColors.translucentBorder,
    backgroundColor: brandColors.translucentFill,
  },
});
