import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { ScreenProps } from "@/app/routes";
import { AccountSummary } from "@/components/account/account-summary";
import { DisplaySettings } from "@/components/settings/display-settings";
import { FieldSettings } from "@/components/settings/field-settings";
import { SignOutButton } from "@/components/settings/sign-out-button";
import { ContentColumn, Screen } from "@/components/shared/screen";
import { ScreenHeader } from "@/components/shared/screen-header";
import { Text } from "@/components/ui/text";
import { getAccentSurfaceScheme } from "@/constants/color-schemes";
import { spacing } from "@/constants/design-tokens";
import { useDeviceServices } from "@/contexts/services-context";
import { ThemeContext, useColors } from "@/contexts/theme-context";
import { useAppSelector } from "@/hooks/use-store";
import { addEmailBreakPoints } from "@/lib/i18n/line-breaks";
import { selectAccount } from "@/store/auth-slice";

function AccentSurface({ children }: { children: ReactNode }): ReactNode {
  const colors = getAccentSurfaceScheme(useColors());
  return (
    <ThemeContext value={colors}>
      <View style={{ backgroundColor: colors.background }}>{children}</View>
    </ThemeContext>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useDeviceServices();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { displayName, email, orgName, portalUrl } = useAppSelector(selectAccount);

  return (
    <Screen>
      {isFocused && <StatusBar style="light" />}
      <AccentSurface>
        <ScreenHeader title={t("settings.title")} onBack={() => navigation.goBack()} />
      </AccentSurface>
      <ScrollView bounces={false} contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <AccentSurface>
          <ContentColumn style={styles.account}>
            <AccountSummary displayName={displayName} details={[addEmailBreakPoints(email), orgName]} />
          </ContentColumn>
        </AccentSurface>
        <ContentColumn style={styles.content}>
          <DisplaySettings />
          <FieldSettings />
          <SignOutButton />
          <Text variant="caption" isMuted isCentered selectable>
            {t("settings.version", { appVersion, host: new URL(portalUrl).host })}
          </Text>
        </ContentColumn>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  account: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  content: { gap: spacing.lg, padding: spacing.lg },
});
