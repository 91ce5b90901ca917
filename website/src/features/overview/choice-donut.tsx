import { DonutChart } from "@mantine/charts";
import { ColorSwatch, rem } from "@mantine/core";
import type { ReactNode } from "react";
import type { Schemas } from "~/api/client";
import type { DatasetQuestion } from "~/api/datasets";
import { getChoiceColor } from "~/features/responses/choice-colors";
import { scaleWithText } from "~/theme/text-scale";
import { AnswerRow } from "./answer-row";
import classes from "./charts.module.css";
import { formatShare } from "./number-text";
import { useChoiceFilter } from "./use-choice-filter";

const RING_SIZE_PX = 124;

interface ChoiceDonutProps {
  question: DatasetQuestion;
  summary: Schemas["FrequencySummary"];
}

/** For a single choice from a short list, whose order the segments keep. The legend holds every figure. */
export function ChoiceDonut({ question, summary: { items, answeredCount } }: ChoiceDonutProps): ReactNode {
  const getChoiceFilter = useChoiceFilter(question);
  const getListIndex = (value: string): number =>
    question.choices.findIndex((choice) => choice.value === value);
  const segments = items
    .toSorted((left, right) => getListIndex(left.value) - getListIndex(right.value))
    .map((item) => ({ ...item, color: getChoiceColor(question, item.value) }));
  const [topItem] = items;
  return (
    <div className={classes.donut}>
      <div className={classes.ring} aria-hidden>
        <DonutChart
          size={scaleWithText(RING_SIZE_PX)}
          // The ring is drawn in pixels, but its box takes `size` as rem and would be scaled twice.
          vars={() => ({ root: { "--chart-size": rem(RING_SIZE_PX) } })}
          thickness={scaleWithText(18)}
          startAngle={90}
          endAngle={-270}
          strokeWidth={2}
          strokeColor="var(--cf-background)"
          withTooltip={false}
          accessibilityLayer={false}
          pieProps={{ rootTabIndex: -1 }}
          data={segments.map(({ label, count, color }) => ({ name: label, value: count, color }))}
        />
        {topItem && (
          <div className={classes.ringText}>
            <b>{formatShare(topItem.count, answeredCount)}</b>
            <span className={classes.label} dir="auto">
              {topItem.label}
            </span>
          </div>
        )}
      </div>
      <ul className={classes.legend}>
        {segments.map(({ value, label, count, color }) => (
          <AnswerRow key={value} label={label} choiceFilter={getChoiceFilter(value)}>
            <ColorSwatch component="span" color={color} size={10} withShadow={false} />
            <span className={classes.label} dir="auto">
              {label}
            </span>{" "}
            <span className={classes.count}>{formatShare(count, answeredCount)}</span>
          </AnswerRow>
        ))}
      </ul>
    </div>
  );
}
