import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/design-tokens";

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View>
      <Text role="heading" variant="captionStrong" isMuted style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { padding: spacing.xs, paddingBottom: spacing.sm, letterSpacing: 0.8, textTransform: "uppercase" },
});
