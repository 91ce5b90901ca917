import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import { spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { IconButton } from "./icon-button";
import { ModalWindow } from "./modal-window";
import { Row, RowContent } from "./row";
import { Text } from "./text";

interface FullScreenModalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open while mounted. */
export function FullScreenModal({ title, onClose, children }: FullScreenModalProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <ModalWindow backgroundColor={colors.background} onClose={onClose}>
      <StatusBar style={colors.isDark ? "light" : "dark"} />
      <SafeAreaProvider>
        <SafeAreaView onAccessibilityEscape={onClose} style={styles.fill}>
          <Row gap="xs" style={styles.header}>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
            <RowContent>
              <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.5}>
                {title}
              </Text>
            </RowContent>
          </Row>
          {children}
        </SafeAreaView>
      </SafeAreaProvider>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: 60, padding: spacing.xs, paddingEnd: spacing.lg },
});
