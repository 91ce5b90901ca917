import type { ReactNode, Ref } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { spacing } from "@/constants/design-tokens";

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  justify?: ViewStyle["justifyContent"];
  /** Moves children to a new line when large text leaves no room for them. */
  isWrapping?: boolean;
  ref?: Ref<View>;
}

export function Row({ gap = "md", justify, isWrapping, style, ...viewProps }: RowProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { gap: spacing[gap], justifyContent: justify },
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

/** Takes the width that the other children of a `Row` leave. */
export function RowContent({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.content, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
  content: { flex: 1 },
});
