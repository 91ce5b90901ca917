import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { radius, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { LISTED_STATUSES, type CountsByStatus, type ListedStatus } from "@/lib/services/response-counts";
import { STATUS_APPEARANCE } from "./status-appearance";
import { StatusCountGrid, type StatusCount } from "./status-count-grid";

const GRID_LAYOUT = { columnCounts: [4, 2], minColumnWidthDp: 140, gapDp: spacing.md };

interface StatusTilesProps {
  counts: CountsByStatus;
  onSelect: (status: ListedStatus) => void;
}

function TileContent({ status, label, count }: StatusCount): ReactNode {
  const colors = useColors();
  return (
    <>
      <IconTile {...STATUS_APPEARANCE[status]} />
      <View style={styles.texts}>
        <Text variant="secondary" isMuted numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Text>
        <Text style={styles.figure} variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {count}
        </Text>
      </View>
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={18} color={colors.secondaryText} />
      </View>
    </>
  );
}

export function StatusTiles({ counts, onSelect }: StatusTilesProps): ReactNode {
  const { t } = useTranslation();
  const statusCounts = LISTED_STATUSES.map((status) => ({
    status,
    label: t(`responses.lists.${status}`),
    count: counts[status],
  }));

  return (
    <StatusCountGrid
      statusCounts={statusCounts}
      layout={GRID_LAYOUT}
      TileContent={TileContent}
      tileStyle={styles.tile}
      onSelect={onSelect}
    />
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
