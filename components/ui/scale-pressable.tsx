import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { motion } from "@/constants/design-tokens";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.85;

interface ScalePressableProps extends Omit<PressableProps, "style" | "onPressIn" | "onPressOut"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it dims when pressed and, unless motion is reduced, shrinks. */
export function ScalePressable({
  role = "button",
  style,
  ...pressableProps
}: ScalePressableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const pressedScale = useReducedMotion() ? 1 : motion.pressedScale;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      style={[style, pressStyle]}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: motion.pressDurationMs }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: motion.pressDurationMs }))}
    />
  );
}
