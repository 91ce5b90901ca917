import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LogoMark, Wordmark } from "@/components/shared/brand";
import { Screen, ScreenScrollView } from "@/components/shared/screen";
import { ScreenHeader } from "@/components/shared/screen-header";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { size, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import type { Portal } from "@/lib/services/preferences";

interface SignInLayoutProps {
  portal: Portal;
  onBack: () => void;
  children: ReactNode;
}

export function SignInLayout({ portal, onBack, children }: SignInLayoutProps): ReactNode {
  const colors = useColors();
  const { host, protocol } = new URL(portal.baseUrl);

  return (
    <Screen>
      <LinearGradient colors={[colors.tones.primary.container, colors.background]} style={styles.backdrop} />
      <ScreenHeader onBack={onBack} />
      <ScreenScrollView contentStyle={styles.content}>
        <View style={styles.brand}>
          <LogoMark size={72} color={colors.primary} />
          <Wordmark size={34} color={colors.primary} />
        </View>
        <View style={styles.portal}>
          <Text role="heading" variant="heading" isCentered>
            {portal.name}
          </Text>
          <Row gap="xs" justify="center">
            <Icon
              name={protocol === "https:" ? "lock-closed" : "lock-open-outline"}
              size={15}
              color={colors.secondaryText}
            />
            <Text variant="secondary" isMuted>
              {host}
            </Text>
          </Row>
        </View>
        {children}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", top: 0, left: 0, right: 0, height: 320 },
  content: {
    maxWidth: size.narrowContentWidth,
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
  },
  brand: { alignItems: "center" },
  portal: { gap: spacing.xs, marginBottom: spacing.md },
});
