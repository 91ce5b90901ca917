import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, size, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { Row, RowContent } from "./row";
import { ScalePressable } from "./scale-pressable";
import { Text } from "./text";

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current value of a setting. */
  value?: string;
  /** A colour sample before the value. */
  swatchColor?: string;
  /** Makes the row a switch. */
  isChecked?: boolean;
  leading: ReactNode;
  trailing?: ReactNode;
  onPress: () => void;
  hasError?: boolean;
  isDisabled?: boolean;
  /** Adjacent rows form one panel, with corners on the first and the last. */
  isFirst?: boolean;
  isLast?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  swatchColor,
  isChecked,
  leading,
  trailing,
  onPress,
  hasError,
  isDisabled,
  isFirst,
  isLast,
}: ListRowProps): ReactNode {
  const colors = useColors();
  const backgroundColor = hasError ? colors.tones.error.container : colors.surface;
  return (
    <View
      style={[
        { borderWidth: colors.borderWidth, borderTopWidth: isFirst ? colors.borderWidth : 0 },
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor, borderColor: colors.border },
      ]}
    >
      <ScalePressable
        onPress={onPress}
        disabled={isDisabled}
        role={isChecked === undefined ? "button" : "switch"}
        aria-checked={isChecked}
        aria-label={[title, value, subtitle].filter(Boolean).join(", ")}
        style={styles.row}
      >
        {leading}
        <RowContent>
          <Row gap="sm" justify="space-between" isWrapping style={styles.titleRow}>
            <Text variant="bodyStrong" numberOfLines={3} style={subtitle === undefined && styles.soleTitle}>
              {title}
            </Text>
            {value !== undefined && (
              <Row gap="sm">
                {swatchColor !== undefined && (
                  <View style={[styles.swatch, { backgroundColor: swatchColor }]} />
                )}
                <Text variant="secondary" isMuted>
                  {value}
                </Text>
              </Row>
            )}
          </Row>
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
  titleRow: { rowGap: 0 },
  soleTitle: { fontWeight: "500" },
  swatch: { width: 14, height: 14, borderRadius: radius.full },
  first: { borderTopLeftRadius: radius.panel, borderTopRightRadius: radius.panel },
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
