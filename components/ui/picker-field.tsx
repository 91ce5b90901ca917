import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { getFieldFrameStyle } from "./field-frame";
import { Icon, type IconName } from "./icon";
import { ScalePressable } from "./scale-pressable";
import { Text } from "./text";

interface PickerFieldProps {
  label: string;
  value: string;
  placeholder: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  isOpen: boolean;
  hasError: boolean;
  isReadOnly: boolean;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  label,
  value,
  placeholder,
  onPress,
  icon,
  trailingIcon,
  isOpen,
  hasError,
  isReadOnly,
}: PickerFieldProps): ReactNode {
  const colors = useColors();
  const displayText = value || placeholder;
  return (
    <ScalePressable
      aria-label={`${label}: ${displayText}`}
      aria-expanded={isOpen}
      disabled={isReadOnly}
      onPress={onPress}
      style={getFieldFrameStyle(colors, { isActive: isOpen, hasError, isReadOnly })}
    >
      {icon && <Icon name={icon} size={22} color={colors.primary} />}
      <Text isMuted={!value} style={styles.value}>
        {displayText}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={colors.secondaryText} />}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, paddingVertical: spacing.md },
});
