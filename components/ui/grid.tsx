import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColumnCount } from "@/hooks/use-column-count";

export interface GridProps {
  /** The counts that leave no row part-filled, largest first. */
  columnCounts: number[];
  minColumnWidthDp: number;
  gapDp: number;
  /** Shares the height that the parent has left among the rows. */
  fillsHeight?: boolean;
  children: ReactNode;
}

/** Equal columns, fewer of them on a narrow screen or with large text. */
export function Grid({ columnCounts, minColumnWidthDp, gapDp, fillsHeight, children }: GridProps): ReactNode {
  const columnCount = useColumnCount(columnCounts, minColumnWidthDp);
  const cells = Children.map(Children.toArray(children), (child) => <View style={styles.cell}>{child}</View>);

  return (
    <View style={[{ gap: gapDp }, fillsHeight && styles.growing]}>
      {Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap: gapDp }, fillsHeight && styles.growing]}>
          {cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  growing: { flexGrow: 1 },
  cell: { flex: 1 },
});
