import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Grid } from "@/components/ui/grid";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Panel } from "@/components/ui/panel";
import { Text } from "@/components/ui/text";
import { radius, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { useColumnCount } from "@/hooks/use-column-count";
import { LISTED_STATUSES, type CountsByStatus, type ListedStatus } from "@/lib/services/response-counts";
import { STATUS_APPEARANCE } from "./status-appearance";
import { StatusCountRow } from "./status-count-row";

const GRID = { columnCounts: [4, 2], minColumnWidthDp: 140 };

interface StatusTilesProps {
  counts: CountsByStatus;
  onSelect: (status: ListedStatus) => void;
}

export function StatusTiles({ counts, onSelect }: StatusTilesProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isSingleColumn = useColumnCount(GRID.columnCounts, GRID.minColumnWidthDp) === 1;

  return (
    <Grid {...GRID} gapDp={spacing.md}>
      {LISTED_STATUSES.map((status) => {
        const label = t(`responses.lists.${status}`);
        if (isSingleColumn) {
          return (
            <StatusCountRow
              key={status}
              status={status}
              label={label}
              count={counts[status]}
              onPress={() => onSelect(status)}
            />
          );
        }
        return (
          <Panel
            key={status}
            aria-label={`${label}, ${counts[status]}`}
            onPress={() => onSelect(status)}
            style={styles.tile}
          >
            <IconTile {...STATUS_APPEARANCE[status]} />
            <View style={styles.texts}>
              <Text variant="secondary" isMuted numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </Text>
              <Text style={styles.figure} variant="figure" numberOfLines={1} adjustsFontSizeToFit>
                {counts[status]}
              </Text>
            </View>
            <View style={styles.chevron}>
              <Icon name="chevron-forward" size={18} color={colors.secondaryText} />
            </View>
          </Panel>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    paddingVertical: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radius.tile,
  },
  figure: { marginRight: spacing.lg },
  // Out of the flow, so that a long label can extend above it.
  chevron: { position: "absolute", right: spacing.sm },
  texts: { flex: 1, paddingLeft: 10 },
});
