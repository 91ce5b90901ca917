import { BarChart } from "@mantine/charts";
import { SegmentedControl, Skeleton, Text, Title } from "@mantine/core";
import { useId, useState, type ReactNode } from "react";
import type { ResponseTotals } from "~/api/dashboards";
import { formatCount } from "~/text/quantities";
import { scaleWithText } from "~/theme/text-scale";
import { formatCompactCount } from "./number-text";
import classes from "./overview.module.css";
import { getDefaultUnit, groupDays, TIMELINE_UNITS, type TimelineBar, type TimelineUnit } from "./timeline";

const CHART_HEIGHT_PX = 216;
const UNIT_LABELS: Record<TimelineUnit, string> = { day: "Day", week: "Week", month: "Month" };

function BarTooltip({ bar }: { bar: TimelineBar | undefined }): ReactNode {
  if (!bar) return null;
  return (
    <div className={classes.tooltip}>
      {bar.label} <b>{formatCount(bar.count, "response")}</b>
    </div>
  );
}

function TimelineChart({ bars, title }: { bars: TimelineBar[]; title: string }): ReactNode {
  const barsByFirstDay = new Map<unknown, TimelineBar>(bars.map((bar) => [bar.firstDay, bar]));
  const tick = { fontSize: scaleWithText(12), fill: "currentColor" };
  return (
    <BarChart
      h={CHART_HEIGHT_PX}
      data={bars}
      dataKey="firstDay"
      series={[{ name: "count", label: "Responses", color: "var(--cf-chart-bar)" }]}
      maxBarWidth={48}
      tickLine="none"
      strokeDasharray="0"
      gridColor="var(--cf-neutral-container)"
      textColor="var(--cf-secondary-text)"
      barChartProps={{
        barCategoryGap: "15%",
        margin: { top: scaleWithText(10) },
        desc: `${title}. The arrow keys move between the bars.`,
      }}
      barProps={{ radius: [4, 4, 0, 0], activeBar: { className: classes.activeBar } }}
      xAxisProps={{
        tick,
        tickMargin: scaleWithText(8),
        height: scaleWithText(30),
        minTickGap: 48,
        tickFormatter: (firstDay) => barsByFirstDay.get(firstDay)?.tick ?? "",
      }}
      yAxisProps={{
        tick,
        tickMargin: 8,
        allowDecimals: false,
        width: scaleWithText(44),
        tickFormatter: formatCompactCount,
      }}
      tooltipProps={{ cursor: false, content: ({ label }) => <BarTooltip bar={barsByFirstDay.get(label)} /> }}
    />
  );
}

function formatAverage(bars: TimelineBar[]): string {
  const average = bars.reduce((total, { count }) => total + count, 0) / bars.length;
  return average.toLocaleString("en", { maximumFractionDigits: 1 });
}

/** `totals` is undefined while loading. */
export function TimelineCard({ totals }: { totals: ResponseTotals | undefined }): ReactNode {
  const titleId = useId();
  const [chosenUnit, setChosenUnit] = useState<TimelineUnit>();
  const { days = [], implausibleDateCount = 0 } = totals ?? {};
  const unit = chosenUnit ?? getDefaultUnit(days.length);
  const bars = groupDays(days, unit);
  const title = `Responses per ${unit}`;
  return (
    <section className={classes.timeline} aria-labelledby={titleId}>
      <div className={classes.cardHeader}>
        <Title order={2} id={titleId} fz={15}>
          {title}
        </Title>
        {bars.length > 0 && (
          <Text fz={13} c="dimmed">
            Average {formatAverage(bars)}
          </Text>
        )}
        <SegmentedControl
          aria-label="Group by"
          size="xs"
          radius="xl"
          ml="auto"
          withItemsBorders={false}
          data={TIMELINE_UNITS.map((value) => ({ value, label: UNIT_LABELS[value] }))}
          value={unit}
          onChange={setChosenUnit}
        />
      </div>
      <div className={classes.timelineBody}>
        {totals ? (
          <TimelineChart bars={bars} title={title} />
        ) : (
          <Skeleton h={CHART_HEIGHT_PX} w="auto" ml="md" mb={8} />
        )}
        {implausibleDateCount > 0 && (
          <Text size="xs" c="dimmed" mt={4}>
            Not shown: {formatCount(implausibleDateCount, "response")} from a device whose clock was wrong.
          </Text>
        )}
      </div>
    </section>
  );
}
