import type { ReactNode, Ref } from "react";
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { size, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";

// Keeps the bottom bar and an error row clear of the focused field.
const KEYBOARD_CLEARANCE_DP = 150;

interface ScreenScrollViewProps {
  /** Set when a `BottomBar` follows, which then takes the bottom inset. */
  hasBottomBar?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

interface BottomBarProps {
  isTransparent?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const { left, right } = useSafeAreaInsets();
  return (
    <View
      style={[styles.screen, { backgroundColor: colors.background, paddingLeft: left, paddingRight: right }]}
    >
      {children}
    </View>
  );
}

/** Centres its content and limits its width on a tablet. */
export function ContentColumn({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.column, style]} />;
}

export function ScreenScrollView({
  hasBottomBar,
  contentStyle,
  ref,
  children,
}: ScreenScrollViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_CLEARANCE_DP}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContainer, !hasBottomBar && { paddingBottom: insets.bottom }]}
    >
      <ContentColumn style={[styles.scrollContent, contentStyle]}>{children}</ContentColumn>
    </KeyboardAwareScrollView>
  );
}

/** Holds a screen's main actions and stays above the keyboard. */
export function BottomBar({ isTransparent, contentStyle, children }: BottomBarProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomInset = Math.max(insets.bottom - spacing.md, 0);
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[
        { paddingBottom: bottomInset },
        !isTransparent && [
          styles.bottomBar,
          { backgroundColor: colors.background, borderColor: colors.border },
        ],
      ]}
    >
      <ContentColumn style={[styles.bottomBarContent, contentStyle]}>{children}</ContentColumn>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { width: "100%", maxWidth: size.maxContentWidth, alignSelf: "center" },
  scrollContainer: { flexGrow: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  bottomBar: { borderTopWidth: 1 },
  bottomBarContent: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
});
