import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { radius, size, spacing } from "@/constants/design-tokens";
import { useDeviceServices } from "@/contexts/services-context";
import { useColors } from "@/contexts/theme-context";
import { Icon, type IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { RowContent } from "./row";
import { ScalePressable } from "./scale-pressable";
import { SelectionMark } from "./selection-mark";
import { Text } from "./text";

interface ChoiceCardProps {
  role: "radio" | "checkbox";
  label: string;
  description?: string;
  /** With an icon, the selection mark moves to the trailing edge. */
  icon?: IconName;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ChoiceCard({
  role,
  label,
  description,
  icon,
  isSelected,
  isDisabled,
  onPress,
}: ChoiceCardProps): ReactNode {
  const colors = useColors();
  const { haptics } = useDeviceServices();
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
          ? [
              styles.selected,
              { backgroundColor: colors.tones.primary.container, borderColor: colors.primary },
            ]
          : { backgroundColor: colors.surface, borderColor: colors.border },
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
      {!icon && role === "radio" && isSelected && <Icon name="checkmark" color={colors.primary} />}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg - 1,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  selected: { padding: spacing.lg - 2, borderWidth: 2 },
});
