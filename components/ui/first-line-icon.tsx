import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { typography } from "@/constants/design-tokens";
import { useFontScale } from "@/hooks/use-font-scale";
import { Icon } from "./icon";

/** An icon that stays centred on the first line of the `secondary` text beside it, at any text size. */
export function FirstLineIcon(iconProps: ComponentProps<typeof Icon>): ReactNode {
  const lineHeight = typography.secondary.lineHeight * useFontScale();
  return (
    <View style={[styles.line, { minHeight: lineHeight }]}>
      <Icon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: "flex-start", justifyContent: "center" },
});
