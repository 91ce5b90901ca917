import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Panel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { size, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import type { RangeControlProps } from "./question-input-props";

// The library builds an array of every step on each render, so a finer scale slides freely and is rounded here.
const MAX_SNAPPING_VALUE_COUNT = 101;

export function RangeSlider({
  label,
  scale,
  value,
  hasError,
  isReadOnly,
  formatValue,
  onSelectIndex,
}: RangeControlProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const index = value === undefined ? undefined : scale.findNearestIndex(value);
  const lastIndex = scale.valueCount - 1;
  const isAscending = scale.getValue(lastIndex) >= scale.getValue(0);
  const valueText = value === undefined ? t("form.notAnswered") : formatValue(value);
  const activeColor = value === undefined ? colors.outline : colors.primary;

  // Positions start at 1, because the library treats a value of 0 as no value.
  function selectPosition(position: number): void {
    onSelectIndex(Math.round(position) - 1);
  }

  function getAdjacentIndex(indexOffset: -1 | 1): number {
    return index === undefined ? 0 : Math.min(Math.max(index + indexOffset, 0), lastIndex);
  }

  function handleStepPress(indexOffset: -1 | 1): void {
    const newIndex = getAdjacentIndex(indexOffset);
    onSelectIndex(newIndex);
    AccessibilityInfo.announceForAccessibility(formatValue(scale.getValue(newIndex)));
  }

  function renderStepButton(indexOffset: -1 | 1): ReactNode {
    const isIncrease = indexOffset > 0 === isAscending;
    return (
      <IconButton
        icon={isIncrease ? "add" : "remove"}
        variant="tonal"
        label={`${t(isIncrease ? "form.increase" : "form.decrease")}: ${label}`}
        onPress={() => handleStepPress(indexOffset)}
      />
    );
  }

  return (
    <Panel
      style={[styles.panel, { direction: "ltr" }, hasError && { borderColor: colors.tones.error.foreground }]}
    >
      <Row justify={isReadOnly ? "center" : "space-between"}>
        {!isReadOnly && renderStepButton(-1)}
        <Text
          variant={value === undefined ? "body" : "figure"}
          color={value === undefined ? colors.secondaryText : colors.tones.primary.foreground}
          isCentered
        >
          {valueText}
        </Text>
        {!isReadOnly && renderStepButton(1)}
      </Row>
      {/* The native slider would announce its position instead of the value, and on iOS no label. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        aria-disabled={isReadOnly}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={
          isReadOnly
            ? undefined
            : ({ nativeEvent }) =>
                onSelectIndex(getAdjacentIndex(nativeEvent.actionName === "increment" ? 1 : -1))
        }
      >
        <View aria-hidden>
          <Slider
            minimumValue={1}
            maximumValue={scale.valueCount}
            step={scale.valueCount <= MAX_SNAPPING_VALUE_COUNT ? 1 : 0}
            value={(index ?? 0) + 1}
            onValueChange={selectPosition}
            onSlidingComplete={selectPosition}
            tapToSeek
            disabled={isReadOnly}
            thumbTintColor={activeColor}
            minimumTrackTintColor={activeColor}
            maximumTrackTintColor={colors.outline}
            style={styles.slider}
          />
        </View>
      </View>
      <Row aria-hidden justify="space-between" style={styles.limits}>
        <Text variant="caption" isMuted>
          {formatValue(scale.getValue(0))}
        </Text>
        <Text variant="caption" isMuted>
          {formatValue(scale.getValue(lastIndex))}
        </Text>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, padding: spacing.lg },
  slider: { height: size.minTarget },
  limits: { paddingHorizontal: spacing.xs },
});
