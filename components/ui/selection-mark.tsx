import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { Icon } from "./icon";

interface SelectionMarkProps {
  role: "radio" | "checkbox";
  isSelected: boolean;
}

export function SelectionMark({ role, isSelected }: SelectionMarkProps): ReactNode {
  const colors = useColors();
  const borderColor = isSelected ? colors.primary : colors.outline;

  if (role === "radio") {
    return (
      <View style={[styles.mark, styles.radio, { borderColor }]}>
        {isSelected && <View style={[styles.radioDot, { backgroundColor: colors.primary }]} />}
      </View>
    );
  }
  return (
    <View style={[styles.mark, { borderColor }, isSelected && { backgroundColor: colors.primary }]}>
      {isSelected && <Icon name="checkmark-sharp" size={17} color={colors.onPrimary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: 6,
  },
  radio: { borderRadius: radius.full },
  radioDot: { width: 12, height: 12, borderRadius: radius.full },
});
