import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { Panel } from "@/components/ui/panel";
import { RowContent } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import type { ListedStatus } from "@/lib/services/response-counts";
import { STATUS_APPEARANCE } from "./status-appearance";

interface StatusCountRowProps {
  status: ListedStatus;
  label: string;
  count: number;
  onPress: () => void;
}

/** Replaces a count tile where large text leaves room for only one column. */
export function StatusCountRow({ status, label, count, onPress }: StatusCountRowProps): ReactNode {
  return (
    <Panel aria-label={`${label}, ${count}`} onPress={onPress} style={styles.row}>
      <IconTile {...STATUS_APPEARANCE[status]} />
      <RowContent>
        <Text variant="secondary">{label}</Text>
      </RowContent>
      <Text variant="title">{count}</Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
});
