import { ColorSwatch } from "@mantine/core";
import type { ReactNode } from "react";
import type { DatasetQuestion } from "~/api/datasets";
import type { MapSummary } from "~/api/response-map";
import { getChoiceColor, NEUTRAL_CHOICE_COLOR } from "~/features/responses/choice-colors";
import { formatNumber } from "~/text/quantities";
import classes from "./response-map.module.css";

interface LegendEntry {
  label: string;
  color: string;
  count: number;
}

interface MapLegendProps {
  summary: MapSummary;
  question: DatasetQuestion;
}

/** The coloured choices in list order, then one entry for everything that is drawn in the neutral colour. */
function listEntries(summary: MapSummary, question: DatasetQuestion): LegendEntry[] {
  const countsByValue = new Map(summary.legend.map(({ value, count }) => [value, count]));
  const entries = question.choices
    .filter(({ value }) => countsByValue.has(value))
    .map(({ value, label }) => ({
      label,
      color: getChoiceColor(question, value),
      count: countsByValue.get(value) ?? 0,
    }))
    .filter(({ color }) => color !== NEUTRAL_CHOICE_COLOR);
  const count = summary.locatedCount - entries.reduce((total, entry) => total + entry.count, 0);
  const label = count === countsByValue.get(null) ? "No answer" : "All others";
  return count === 0 ? entries : [...entries, { label, color: NEUTRAL_CHOICE_COLOR, count }];
}

export function MapLegend({ summary, question }: MapLegendProps): ReactNode {
  return (
    <ul className={classes.legend} aria-label={`Locations by ${question.label}`}>
      {listEntries(summary, question).map(({ label, color, count }) => (
        <li key={color} title={label}>
          <ColorSwatch color={color} size={10} withShadow={false} flex="none" />
          <span>{label}</span>
          <b>{formatNumber(count)}</b>
        </li>
      ))}
    </ul>
  );
}
