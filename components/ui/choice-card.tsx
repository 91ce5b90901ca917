import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, size, spacing } from "@/constants/design-tokens";
import { useDeviceServices } from "@/contexts/services-context";
import { useColors } from "@/contexts/theme-context";
import { Icon, type IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { RowContent } from "./row";
import { ScalePressable } from "./scale-pressable";
import { SelectionMark } from "./selection-mark";
import { Text } from "./text";

export interface ChoiceCardProps {
  role: "radio" | "checkbox";
  label: string;
  description?: string;
  /** With an icon, the selection mark moves to the trailing edge. */
  icon?: IconName;
  /** A colour sample at the trailing edge. */
  swatchColor?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ChoiceCard({
  role,
  label,
  description,
  icon,
  swatchColor,
  isSelected,
  isDisabled,
  onPress,
}: ChoiceCardProps): ReactNode {
  const colors = useColors();
  const { haptics } = useDeviceServices();
  const borderWidth = isSelected ? 2 : colors.borderWidth;
  const selectionMark = <SelectionMark role={role} isSelected={isSelected} />;
  const tileColors = isSelected && { color: colors.onPrimary, backgroundColor: colors.primary };

  function handlePress(): void {
    haptics.playFeedback("selection");
    onPress();
  }

  return (
    <ScalePressable
      role={role}
      aria-label={description ? `${label}, ${description}` : label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.card,
        isSelected
          ? { backgroundColor: colors.tones.primary.container, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.border },
        { borderWidth, padding: spacing.lg - borderWidth },
      ]}
    >
      {icon ? <IconTile icon={icon} size={size.minTarget} {...tileColors} /> : selectionMark}
      <RowContent>
        <Text variant={isSelected || icon ? "bodyStrong" : "body"}>{label}</Text>
        {description !== undefined && (
          <Text variant="secondary" isMuted>
            {description}
          </Text>
        )}
      </RowContent>
      {icon && selectionMark}
      {swatchColor !== undefined && (
        <View style={[styles.swatch, { backgroundColor: swatchColor, borderColor: colors.outline }]} />
      )}
      {!icon && !swatchColor && role === "radio" && isSelected && (
        <Icon name="checkmark" color={colors.primary} />
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 24, height: 24, borderRadius: radius.full, borderWidth: 1 },
  card: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    borderRadius: radius.control,
  },
});
