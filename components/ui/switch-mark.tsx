import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { motion, radius } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";

const THUMB_SIZE_DP = 26;
const THUMB_TRAVEL_DP = 20;

/** Decorative: the enclosing row is the control. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactNode {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL_DP : 0, { duration: motion.pressDurationMs }) }],
  }));

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.background }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: radius.full },
  thumb: {
    width: THUMB_SIZE_DP,
    height: THUMB_SIZE_DP,
    marginRight: THUMB_TRAVEL_DP,
    borderRadius: radius.full,
  },
});
