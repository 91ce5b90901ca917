import type { XlsformIssue } from "../schemas.ts";

const MAX_ISSUE_COUNT_PER_SEVERITY = 1_000;
const MAX_LISTED_ROW_COUNT = 20;
const MAX_QUOTED_LENGTH = 100;

export type CellLocation = Pick<XlsformIssue, "sheet" | "row" | "column">;

/** Quotes the author's text for a message, shortened so that the cause stays readable. */
export function quoteExcerpt(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH).toWellFormed()}…` : text}”`;
}

function formatOtherRows(rowNumbers: number[]): string {
  if (rowNumbers.length === 0) return "";
  const unlistedCount = rowNumbers.length - MAX_LISTED_ROW_COUNT;
  const listedRows = rowNumbers.slice(0, MAX_LISTED_ROW_COUNT).join(", ");
  const remainder = unlistedCount > 0 ? ` and ${unlistedCount} more` : "";
  return ` The same in ${rowNumbers.length === 1 ? "row" : "rows"} ${listedRows}${remainder}.`;
}

function sortAndTruncate(issues: XlsformIssue[]): XlsformIssue[] {
  // Descending by name puts "survey" and "settings" before "choices".
  const sortedIssues = issues.toSorted(
    (first, second) => second.sheet.localeCompare(first.sheet, "en") || first.row - second.row,
  );
  const firstUnlisted = sortedIssues[MAX_ISSUE_COUNT_PER_SEVERITY];
  if (!firstUnlisted) return sortedIssues;
  const { severity, sheet, row } = firstUnlisted;
  const message = `From here on, ${issues.length - MAX_ISSUE_COUNT_PER_SEVERITY} more ${severity}s are not listed.`;
  return [...sortedIssues.slice(0, MAX_ISSUE_COUNT_PER_SEVERITY), { severity, sheet, row, message }];
}

/** Collects a conversion's issues. A warning that repeats down a column is reported once, with its rows. */
export class IssueLog {
  private readonly errorsByCause = new Map<string, XlsformIssue>();
  private readonly warningsByCause = new Map<string, { issue: XlsformIssue; rowNumbers: Set<number> }>();

  addError(location: CellLocation, message: string, effect: string): void {
    const cause = [location.sheet, location.row, location.column, message].join("\n");
    this.errorsByCause.set(cause, { severity: "error", ...location, message, effect });
  }

  addWarning(location: CellLocation, message: string): void {
    const cause = [location.sheet, location.column, message].join("\n");
    const warning = this.warningsByCause.get(cause);
    if (warning) {
      warning.rowNumbers.add(location.row);
      return;
    }
    const issue: XlsformIssue = { severity: "warning", ...location, message };
    this.warningsByCause.set(cause, { issue, rowNumbers: new Set([location.row]) });
  }

  listIssues(): XlsformIssue[] {
    const warnings = Array.from(this.warningsByCause.values(), ({ issue, rowNumbers }) => ({
      ...issue,
      message: issue.message + formatOtherRows([...rowNumbers].slice(1)),
    }));
    return [...sortAndTruncate([...this.errorsByCause.values()]), ...sortAndTruncate(warnings)];
  }
}
