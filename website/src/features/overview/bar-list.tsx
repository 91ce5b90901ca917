import type { ReactNode } from "react";
import type { DatasetQuestion } from "~/api/datasets";
import { formatNumber } from "~/text/quantities";
import { AnswerRow } from "./answer-row";
import classes from "./charts.module.css";
import type { SummaryRow } from "./summary-text";
import { useChoiceFilter } from "./use-choice-filter";

/** `rows` has the most frequent first. The row for the remaining answers has no bar, which would dwarf theirs. */
export function BarList({ question, rows }: { question: DatasetQuestion; rows: SummaryRow[] }): ReactNode {
  const getChoiceFilter = useChoiceFilter(question);
  const [maxCount = 0, secondCount = 0] = rows.map(({ count }) => count);
  return (
    <ul className={classes.barList}>
      {rows.map(({ label, count, value }, index) => (
        <AnswerRow key={value ?? ""} label={label} choiceFilter={getChoiceFilter(value)}>
          <span className={classes.label} dir="auto">
            {label}
          </span>{" "}
          <span
            className={classes.bar}
            style={{ width: `${(100 * count) / maxCount}%` }}
            data-is-hidden={count === 0 || value === undefined || undefined}
            data-is-top={(index === 0 && count > secondCount) || undefined}
          />
          <span className={classes.count}>{formatNumber(count)}</span>
        </AnswerRow>
      ))}
    </ul>
  );
}
