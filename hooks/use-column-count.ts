import { useSafeAreaFrame } from "react-native-safe-area-context";
import { size, spacing } from "@/constants/design-tokens";
import { useFontScale } from "./use-font-scale";

/** The first of `columnCounts` that fits the content width, or 1. `minColumnWidthDp` scales with the text. */
export function useColumnCount(columnCounts: number[], minColumnWidthDp: number): number {
  const fontScale = useFontScale();
  const contentWidthDp = Math.min(useSafeAreaFrame().width, size.maxContentWidth) - 2 * spacing.lg;
  return columnCounts.find((count) => count * minColumnWidthDp * fontScale <= contentWidthDp) ?? 1;
}
