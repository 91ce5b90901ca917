import { memo, type ReactNode } from "react";
import type { XlsformIssue } from "~/api/xlsforms";
import classes from "./xlsform.module.css";

const QUOTATION_PATTERN = /(?<=“)([^”]*)(?=”)/;

/** Keeps a quotation in a right-to-left script from reordering the English around it. */
function isolateQuotations(text: string): ReactNode {
  return text
    .split(QUOTATION_PATTERN)
    .map((part, index) => (index % 2 === 1 ? <bdi key={index}>{part}</bdi> : part));
}

interface IssueListProps {
  label: string;
  issues: XlsformIssue[];
}

/** Plain elements and `content-visibility` keep thousands of rows quick, and the browser can still search them. */
function IssueList({ label, issues }: IssueListProps): ReactNode {
  return (
    <ul className={classes.issues} aria-label={label}>
      {issues.map(({ severity, sheet, row, column, message, effect }, index) => (
        <li key={index} data-severity={severity}>
          <div className={classes.location}>
            <div>
              <strong>Row {row}</strong> in <bdi>{sheet}</bdi>
            </div>{" "}
            {column !== undefined && (
              <div>
                Column: <bdi>{column}</bdi>
              </div>
            )}
          </div>
          <div>
            <p>{isolateQuotations(message)}</p>
            {effect !== undefined && <p className={classes.effect}>{isolateQuotations(effect)}</p>}
          </div>
        </li>
      ))}
    </ul>
  );
}

export const MemoizedIssueList = memo(IssueList);
