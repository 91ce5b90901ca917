import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { STATUS_APPEARANCE } from "@/components/responses/status-appearance";
import { StatusCountGrid, type StatusCount } from "@/components/responses/status-count-grid";
import { Icon } from "@/components/ui/icon";
import { GradientPanel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { radius, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import type { CountsByStatus, ListedStatus } from "@/lib/services/response-counts";
import { SyncStatusPill } from "./sync-status-pill";

const GRID_LAYOUT = { columnCounts: [3], minColumnWidthDp: 80, gapDp: spacing.sm };

interface SurveyOverviewProps {
  counts: CountsByStatus;
  sentTodayCount: number;
  onSelect: (status: ListedStatus) => void;
}

function TileContent({ status, label, count }: StatusCount): ReactNode {
  const { tone, icon } = STATUS_APPEARANCE[status];
  const color = useColors().tones[count > 0 ? tone : "neutral"].foreground;
  return (
    <>
      <Row gap="xs" justify="space-between">
        <Text variant="figure" color={color} numberOfLines={1} adjustsFontSizeToFit>
          {count}
        </Text>
        <Icon name={icon} color={color} />
      </Row>
      <Text variant="caption" isMuted>
        {label}
      </Text>
    </>
  );
}

export function SurveyOverview({ counts, sentTodayCount, onSelect }: SurveyOverviewProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const statusCounts: StatusCount[] = [
    { status: "draft", count: counts.draft, label: t("responses.lists.draft") },
    { status: "outbox", count: counts.outbox, label: t("responses.lists.outbox") },
    { status: "sent", count: sentTodayCount, label: t("surveys.sentToday") },
  ];

  return (
    <GradientPanel>
      <Row gap="sm" justify="space-between" isWrapping style={styles.heading}>
        <Text role="heading" variant="title">
          {t("surveys.title")}
        </Text>
        <SyncStatusPill counts={counts} />
      </Row>
      <StatusCountGrid
        statusCounts={statusCounts}
        layout={GRID_LAYOUT}
        TileContent={TileContent}
        tileStyle={[styles.tile, { backgroundColor: colors.background }]}
        onSelect={onSelect}
      />
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: spacing.xs },
  tile: {
    flexGrow: 1,
    gap: 0,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});
