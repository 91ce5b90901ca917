import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { motion, radius } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";

interface ProgressBarProps {
  label: string;
  value: number;
  maxValue: number;
  tone?: "primary" | "info";
}

export function ProgressBar({ label, value, maxValue, tone = "primary" }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const width = `${maxValue > 0 ? 100 * Math.min(value / maxValue, 1) : 0}%` as const;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(width, { duration: motion.slideDurationMs }),
  }));

  return (
    <View
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(maxValue)}
      aria-valuenow={Math.round(value)}
      style={[styles.track, { backgroundColor: colors.tones[tone].container }]}
    >
      <Animated.View
        style={[
          styles.fill,
          { backgroundColor: tone === "primary" ? colors.primary : colors.tones[tone].foreground },
          fillStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 6, borderRadius: radius.full },
  fill: { height: "100%", borderRadius: radius.full },
});
