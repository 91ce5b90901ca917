import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Panel } from "@/components/ui/panel";
import { ScalePressable } from "@/components/ui/scale-pressable";
import { Text } from "@/components/ui/text";
import { size, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import type { RangeControlProps } from "./question-input-props";

export function RatingStars({
  label,
  scale,
  value,
  hasError,
  isReadOnly,
  onSelectIndex,
}: RangeControlProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const selectedIndex = value === undefined ? -1 : scale.findNearestIndex(value);
  const maxValue = scale.getValue(scale.valueCount - 1);

  return (
    <Panel style={[styles.panel, hasError && { borderColor: colors.tones.error.foreground }]}>
      <View role="radiogroup" aria-label={label} style={styles.stars}>
        {Array.from({ length: scale.valueCount }, (_, index) => (
          <ScalePressable
            key={index}
            role="radio"
            aria-label={t("form.rating", { value: scale.getValue(index), maxValue })}
            aria-checked={index === selectedIndex}
            disabled={isReadOnly}
            onPress={() => onSelectIndex(index)}
            style={styles.star}
          >
            <Icon
              name={index <= selectedIndex ? "star" : "star-outline"}
              size={40}
              color={index <= selectedIndex ? colors.primary : colors.outline}
            />
          </ScalePressable>
        ))}
      </View>
      <Text variant="secondaryStrong" isMuted isCentered>
        {value === undefined ? t("form.notAnswered") : t("form.rating", { value, maxValue })}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.lg },
  stars: { width: "100%", maxWidth: 340, flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  star: { width: "20%", height: size.control, alignItems: "center", justifyContent: "center" },
});
