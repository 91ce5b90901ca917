import { UnstyledButton } from "@mantine/core";
import type { ReactNode } from "react";
import classes from "./charts.module.css";
import type { ChoiceFilter } from "./use-choice-filter";

interface AnswerRowProps {
  label: string;
  /** Makes the row a button. */
  choiceFilter: ChoiceFilter | undefined;
  children: ReactNode;
}

/** A row of a bar list or a legend. */
export function AnswerRow({ label, choiceFilter, children }: AnswerRowProps): ReactNode {
  return (
    <li className={classes.item}>
      {choiceFilter ? (
        <UnstyledButton
          className={classes.row}
          title={choiceFilter.isActive ? "Remove this filter" : `Show only “${label}”`}
          aria-pressed={choiceFilter.isActive}
          onClick={choiceFilter.toggle}
        >
          {children}
        </UnstyledButton>
      ) : (
        <div className={classes.row} title={label}>
          {children}
        </div>
      )}
    </li>
  );
}
