import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import type { ScreenProps } from "@/app/routes";
import { WelcomeFeatures } from "@/components/account/welcome-features";
import { LogoMark, Wordmark } from "@/components/shared/brand";
import { ContourLines } from "@/components/shared/contour-lines";
import { ScreenScrollView } from "@/components/shared/screen";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { brandColors, lightColorScheme } from "@/constants/color-schemes";
import { radius, size, spacing } from "@/constants/design-tokens";
import { ThemeContext } from "@/contexts/theme-context";
import { useFontScale } from "@/hooks/use-font-scale";
import { addEmailBreakPoints } from "@/lib/i18n/line-breaks";
import { getAccountPortal } from "@/lib/services/auth-service";
import { useListUnsentWorkQuery } from "@/store/local-data-api";

// The height of the whole screen at the default text size.
const FULL_LAYOUT_HEIGHT_DP = 740;

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { data: unsentWork = [] } = useListUnsentWorkQuery(undefined);
  const fontScale = useFontScale();
  // Where the screen scrolls, the features follow the buttons so that those stay in view.
  const fitsWindow = useSafeAreaFrame().height >= FULL_LAYOUT_HEIGHT_DP * fontScale;
  const features = unsentWork.length === 0 && <WelcomeFeatures />;

  return (
    <LinearGradient colors={brandColors.gradient} style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <ScreenScrollView contentStyle={[styles.content, { paddingTop: insets.top + spacing.xxxl }]}>
        <View style={styles.brand}>
          <View>
            <ContourLines color={brandColors.onBrand} opacity={0.2} />
            <View style={styles.logoCircle}>
              <LogoMark size={76} color={brandColors.mark} />
            </View>
          </View>
          <Wordmark size={42} color={brandColors.onBrand} />
          <Text variant="label" color={brandColors.onBrand} isCentered style={styles.tagline}>
            {t("welcome.tagline")}
          </Text>
        </View>
        {fitsWindow && features}
        {/* The brand gradient is the same in dark mode, so the notices on it stay light. */}
        <ThemeContext value={lightColorScheme}>
          {unsentWork.map(({ account, responseCount }) => (
            <Notice
              key={account.id}
              tone="warning"
              icon="cloud-upload-outline"
              title={t("welcome.unsentWork.title", { count: responseCount })}
              message={t("welcome.unsentWork.message", { email: addEmailBreakPoints(account.email) })}
              action={{
                label: t("welcome.unsentWork.action", { displayName: account.displayName }),
                onPress: () =>
                  navigation.navigate("SignIn", { portal: getAccountPortal(account), email: account.email }),
              }}
            />
          ))}
        </ThemeContext>
        <View style={styles.actions}>
          <Button
            label={t("welcome.signIn")}
            trailingIcon="arrow-forward"
            variant="onBrand"
            onPress={() => navigation.navigate("PortalChoice", { nextScreen: "SignIn" })}
            style={styles.button}
          />
          <Button
            label={t("public.title")}
            icon="globe-outline"
            variant="outlineOnBrand"
            onPress={() => navigation.navigate("PublicEntry")}
            style={styles.button}
          />
        </View>
        {!fitsWindow && features}
      </ScreenScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    maxWidth: size.narrowContentWidth,
    gap: spacing.xxl,
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.md,
  },
  brand: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.md },
  logoCircle: {
    width: 120,
    height: 120,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: brandColors.onBrand,
    boxShadow: `0 12px 28px ${brandColors.shadow}`,
  },
  tagline: { marginTop: -spacing.md, fontWeight: "500" },
  actions: { gap: spacing.md },
  button: { borderRadius: radius.full },
});
