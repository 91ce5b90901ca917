import type { ReactNode, Ref } from "react";
import {
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { size, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { useFontScale } from "@/hooks/use-font-scale";

// The room to keep between the caret and the keyboard. The bar's grows with the text, because its buttons wrap.
const ERROR_ROW_CLEARANCE_DP = 64;
const BOTTOM_BAR_CLEARANCE_DP = 85;
const KEYBOARD_HEIGHT_DP = 300;
// A header, a field with its error and the bottom bar, at the default text size.
const MIN_HEIGHT_ABOVE_KEYBOARD_DP = 260;

interface ScreenScrollViewProps {
  /** Set when a `BottomBar` follows, which then takes the bottom inset. */
  hasBottomBar?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  onScroll?: ScrollViewProps["onScroll"];
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

interface BottomBarProps {
  isTransparent?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** False in landscape and with large text on a short phone, where the bar would cover the focused field. */
function useIsBottomBarSticky(): boolean {
  const fontScale = useFontScale();
  return useSafeAreaFrame().height - KEYBOARD_HEIGHT_DP >= MIN_HEIGHT_ABOVE_KEYBOARD_DP * fontScale;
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
  onScroll,
  ref,
  children,
}: ScreenScrollViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const fontScale = useFontScale();
  const barClearanceDp = useIsBottomBarSticky() && hasBottomBar ? BOTTOM_BAR_CLEARANCE_DP : 0;
  return (
    <KeyboardAwareScrollView
      ref={ref}
      onScroll={onScroll}
      // In the default mode, Android cannot drag a short page out from under the keyboard.
      mode="layout"
      bottomOffset={ERROR_ROW_CLEARANCE_DP + barClearanceDp * fontScale}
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
  const bottomInset = useSafeAreaInsets().bottom;
  const isSticky = useIsBottomBarSticky();
  return (
    <KeyboardStickyView
      enabled={isSticky}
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
