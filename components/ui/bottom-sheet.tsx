import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView, KeyboardController } from "react-native-keyboard-controller";
import Animated, { FadeInDown, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { mapColors } from "@/constants/color-schemes";
import { motion, radius, size, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { IconButton } from "./icon-button";
import { ModalWindow } from "./modal-window";
import { Row } from "./row";
import { Text } from "./text";

const DISMISS_DISTANCE_DP = 80;

interface BottomSheetProps {
  title?: string;
  onClose: () => void;
  /** For a virtualized list, which needs a fixed height and scrolls itself. */
  isFullHeight?: boolean;
  /** Leaves the top of the screen uncovered and undimmed. */
  isOverMap?: boolean;
  children: ReactNode;
}

/** Open while mounted. iOS cannot present one modal while dismissing another: change the content instead. */
export function BottomSheet({
  title,
  onClose,
  isFullHeight,
  isOverMap,
  children,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > DISMISS_DISTANCE_DP ? onClose() : dragOffset.set(withTiming(0)),
    );

  /** A tap outside a field is the usual way to hide the keyboard, and must not discard what was typed. */
  function handleScrimPress(): void {
    if (KeyboardController.isVisible()) void KeyboardController.dismiss();
    else onClose();
  }

  return (
    <ModalWindow backgroundColor={isOverMap ? "transparent" : colors.scrim} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="sheet-scrim"
          onPress={handleScrimPress}
          style={[!isFullHeight && styles.fill, { minHeight: isOverMap ? "34%" : insets.top + spacing.xxxl }]}
        />
        <Animated.View
          entering={FadeInDown.duration(motion.slideDurationMs)}
          style={[
            isFullHeight ? styles.fill : styles.shrink,
            { paddingLeft: insets.left, paddingRight: insets.right },
          ]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              {
                backgroundColor: colors.background,
                borderColor: colors.border,
                paddingBottom: insets.bottom,
              },
              isOverMap && styles.raised,
              dragStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={[styles.handle, { backgroundColor: colors.outline }]} />
                {title !== undefined && (
                  <Row justify="space-between">
                    <Text role="heading" variant="title" numberOfLines={2}>
                      {title}
                    </Text>
                    <IconButton icon="close" variant="outline" label={t("common.close")} onPress={onClose} />
                  </Row>
                )}
              </View>
            </GestureDetector>
            {isFullHeight ? (
              <View style={[styles.content, styles.fill]}>{children}</View>
            ) : (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    width: "100%",
    maxWidth: size.maxContentWidth,
    alignSelf: "center",
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  raised: { boxShadow: `0 -2px 10px ${mapColors.shadow}` },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  handle: { width: 36, height: 4, alignSelf: "center", borderRadius: radius.full, opacity: 0.6 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
