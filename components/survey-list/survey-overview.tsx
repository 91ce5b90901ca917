import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { STATUS_APPEARANCE } from "@/components/responses/status-appearance";
import { StatusCountRow } from "@/components/responses/status-count-row";
import { Grid } from "@/components/ui/grid";
import { Icon } from "@/components/ui/icon";
import { GradientPanel, Panel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { radius, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { useColumnCount } from "@/hooks/use-column-count";
import type { CountsByStatus, ListedStatus } from "@/lib/services/response-counts";
import { SyncStatusPill } from "./sync-status-pill";

const GRID = { columnCounts: [3], minColumnWidthDp: 80 };

interface SurveyOverviewProps {
  counts: CountsByStatus;
  sentTodayCount: number;
  onSelect: (status: ListedStatus) => void;
}

export function SurveyOverview({ counts, sentTodayCount, onSelect }: SurveyOverviewProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isSingleColumn = useColumnCount(GRID.columnCounts, GRID.minColumnWidthDp) === 1;
  const figures = [
    { status: "draft", count: counts.draft, label: t("responses.lists.draft") },
    { status: "outbox", count: counts.outbox, label: t("responses.lists.outbox") },
    { status: "sent", count: sentTodayCount, label: t("surveys.sentToday") },
  ] as const;

  return (
    <GradientPanel>
      <Row gap="sm" justify="space-between" isWrapping style={styles.heading}>
        <Text role="heading" variant="title">
          {t("surveys.title")}
        </Text>
        <SyncStatusPill counts={counts} />
      </Row>
      <Grid {...GRID} gapDp={spacing.sm}>
        {figures.map(({ status, count, label }) => {
          if (isSingleColumn) {
            return (
              <StatusCountRow
                key={status}
                status={status}
                label={label}
                count={count}
                onPress={() => onSelect(status)}
              />
            );
          }
          const { tone, icon } = STATUS_APPEARANCE[status];
          const color = colors.tones[count > 0 ? tone : "neutral"].foreground;
          return (
            <Panel
              key={status}
              aria-label={`${label}, ${count}`}
              onPress={() => onSelect(status)}
              style={[styles.figure, { backgroundColor: colors.background }]}
            >
              <Row gap="xs" justify="space-between">
                <Text variant="figure" color={color} numberOfLines={1} adjustsFontSizeToFit>
                  {count}
                </Text>
                <Icon name={icon} color={color} />
              </Row>
              <Text variant="caption" isMuted>
                {label}
              </Text>
            </Panel>
          );
        })}
      </Grid>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: spacing.xs },
  figure: {
    flexGrow: 1,
    gap: 0,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});
