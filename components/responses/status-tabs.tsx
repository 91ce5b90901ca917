import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Grid } from "@/components/ui/grid";
import { Panel } from "@/components/ui/panel";
import { ScalePressable } from "@/components/ui/scale-pressable";
import { Text } from "@/components/ui/text";
import { radius, size, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { LISTED_STATUSES, type CountsByStatus, type ListedStatus } from "@/lib/services/response-counts";

interface StatusTabsProps {
  counts: CountsByStatus;
  selectedStatus: ListedStatus;
  onSelect: (status: ListedStatus) => void;
}

export function StatusTabs({ counts, selectedStatus, onSelect }: StatusTabsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <Panel role="tablist" style={styles.tabs}>
      <Grid columnCounts={[4, 2]} minColumnWidthDp={72} gapDp={0}>
        {LISTED_STATUSES.map((status) => {
          const isSelected = status === selectedStatus;
          const label = t(`responses.lists.${status}`);
          return (
            <ScalePressable
              key={status}
              role="tab"
              aria-label={`${label}, ${counts[status]}`}
              aria-selected={isSelected}
              onPress={() => onSelect(status)}
              style={[styles.tab, isSelected && { backgroundColor: colors.primary }]}
            >
              <Text variant="title" color={isSelected ? colors.onPrimary : colors.text}>
                {counts[status]}
              </Text>
              <Text variant="secondary" color={isSelected ? colors.onPrimary : colors.secondaryText}>
                {label}
              </Text>
            </ScalePressable>
          );
        })}
      </Grid>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tabs: { padding: 3 },
  tab: {
    flexGrow: 1,
    minHeight: size.minTarget,
    alignItems: "center",
    paddingVertical: spacing.xs,
    borderRadius: radius.small,
  },
});
