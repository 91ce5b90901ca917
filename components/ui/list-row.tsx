import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, size, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { RowContent } from "./row";
import { ScalePressable } from "./scale-pressable";
import { Text } from "./text";

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading: ReactNode;
  trailing?: ReactNode;
  onPress: () => void;
  hasError?: boolean;
  /** Adjacent rows form one panel, with corners on the first and the last. */
  isFirst?: boolean;
  isLast?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  hasError,
  isFirst,
  isLast,
}: ListRowProps): ReactNode {
  const colors = useColors();
  const backgroundColor = hasError ? colors.tones.error.container : colors.surface;
  return (
    <View
      style={[
        styles.frame,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor, borderColor: colors.border },
      ]}
    >
      <ScalePressable
        onPress={onPress}
        aria-label={subtitle ? `${title}, ${subtitle}` : title}
        style={styles.row}
      >
        {leading}
        <RowContent>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text
              variant="secondary"
              color={hasError ? colors.tones.error.foreground : colors.secondaryText}
              numberOfLines={2}
            >
              {subtitle}
            </Text>
          )}
        </RowContent>
        {trailing}
      </ScalePressable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.panel, borderTopRightRadius: radius.panel },
  last: { borderBottomLeftRadius: radius.panel, borderBottomRightRadius: radius.panel },
  row: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
});
