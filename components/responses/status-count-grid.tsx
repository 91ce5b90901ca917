import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { Grid, type GridProps } from "@/components/ui/grid";
import { IconTile } from "@/components/ui/icon-tile";
import { Panel } from "@/components/ui/panel";
import { RowContent } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useColumnCount } from "@/hooks/use-column-count";
import type { ListedStatus } from "@/lib/services/response-counts";
import { STATUS_APPEARANCE } from "./status-appearance";

export interface StatusCount {
  status: ListedStatus;
  label: string;
  count: number;
}

interface StatusCountGridProps {
  statusCounts: StatusCount[];
  layout: Pick<GridProps, "columnCounts" | "minColumnWidthDp" | "gapDp">;
  TileContent: (statusCount: StatusCount) => ReactNode;
  tileStyle: StyleProp<ViewStyle>;
  onSelect: (status: ListedStatus) => void;
}

function CountRowContent({ status, label, count }: StatusCount): ReactNode {
  return (
    <>
      <IconTile {...STATUS_APPEARANCE[status]} />
      <RowContent>
        <Text variant="secondary">{label}</Text>
      </RowContent>
      <Text variant="title">{count}</Text>
    </>
  );
}

/** A button for each count: a tile, or a row where large text leaves room for only one column. */
export function StatusCountGrid({
  statusCounts,
  layout,
  TileContent,
  tileStyle,
  onSelect,
}: StatusCountGridProps): ReactNode {
  const isSingleColumn = useColumnCount(layout.columnCounts, layout.minColumnWidthDp) === 1;
  const Content = isSingleColumn ? CountRowContent : TileContent;
  return (
    <Grid {...layout}>
      {statusCounts.map(({ status, label, count }) => (
        <Panel
          key={status}
          aria-label={`${label}, ${count}`}
          onPress={() => onSelect(status)}
          style={isSingleColumn ? styles.row : tileStyle}
        >
          <Content status={status} label={label} count={count} />
        </Panel>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
});
