import { format, parseISO } from "date-fns";
import type { Schemas } from "~/api/client";
import type { QuestionSummary } from "~/api/dashboards";
import { describePeriod, formatDay } from "~/features/response-filters/period-text";
import { formatNumber } from "~/text/quantities";
import { formatAnswer, formatStatistic } from "./number-text";
import type { OverviewQuestion } from "./overview-questions";

type FrequencySummary = Schemas["FrequencySummary"];
type NumberSummary = Schemas["NumberSummary"];
type PeriodSummary = Schemas["PeriodSummary"];

/** A bar of a chart, or a row of its table. */
export interface SummaryRow {
  label: string;
  count: number;
  /** The answer, unless the row stands for several. */
  value?: string;
}

export interface HistogramBin extends SummaryRow {
  /** The axis label. */
  tick: string;
}

/** At most `maxRowCount` rows. The last stands for the remaining answers, if any remain. */
export function listFrequencyRows(summary: FrequencySummary, maxRowCount = Infinity): SummaryRow[] {
  const { items, distinctCount, otherCount } = summary;
  if (otherCount === 0 && distinctCount <= maxRowCount) return items.slice(0, maxRowCount);
  const shownItems = items.slice(0, maxRowCount - 1);
  const count = items.slice(shownItems.length).reduce((total, item) => total + item.count, otherCount);
  return [...shownItems, { label: `${formatNumber(distinctCount - shownItems.length)} more`, count }];
}

/** Whether each bin holds one value, so that its tick names the bar instead of the bar's left edge. */
export function hasSingleValueBins({ bins, isWhole, min, max }: NumberSummary): boolean {
  return min === max || (isWhole && bins.every(({ from, before }) => before - from === 1));
}

export function listNumberBins(summary: NumberSummary): HistogramBin[] {
  const isSingleValue = hasSingleValueBins(summary);
  return summary.bins.map(({ from, before, count }) => {
    const tick = formatAnswer(summary.min === summary.max ? summary.min : from);
    const end = summary.isWhole ? formatAnswer(before - 1) : `under ${formatAnswer(before)}`;
    return { tick, label: isSingleValue ? tick : `${tick} to ${end}`, count };
  });
}

function describePeriodBin(
  unit: PeriodSummary["unit"],
  first: string,
  last: string,
): Omit<HistogramBin, "count"> {
  const formatFirst = (pattern: string): string => format(parseISO(first), pattern);
  switch (unit) {
    case "hour":
      return { tick: first, label: `${first} – ${last}` };
    case "day":
    case "week":
      return { tick: formatFirst("d MMM"), label: describePeriod({ firstDay: first, lastDay: last }) };
    case "month":
      return { tick: formatFirst("MMM"), label: formatFirst("MMMM yyyy") };
    case "quarter":
      return { tick: formatFirst("QQQ yyyy"), label: formatFirst("QQQ yyyy") };
    case "year": {
      const [firstYear, lastYear] = [first.slice(0, 4), last.slice(0, 4)];
      return { tick: firstYear, label: firstYear === lastYear ? firstYear : `${firstYear} – ${lastYear}` };
    }
  }
}

export function listPeriodBins({ unit, bins }: PeriodSummary): HistogramBin[] {
  return bins.map(({ first, last, count }) => ({ ...describePeriodBin(unit, first, last), count }));
}

function formatPeriodAnswer({ unit }: PeriodSummary, answer: string): string {
  return unit === "hour" ? answer : formatDay(answer);
}

/** The figures that a table shows above its rows. */
export function listStatistics(summary: QuestionSummary): { label: string; text: string }[] {
  if (summary.kind === "periods") {
    return [
      { label: "Earliest", text: formatPeriodAnswer(summary, summary.earliest) },
      { label: "Latest", text: formatPeriodAnswer(summary, summary.latest) },
    ];
  }
  if (summary.kind !== "numbers") return [];
  return [
    { label: "Min", text: formatAnswer(summary.min) },
    { label: "Median", text: formatStatistic(summary.median) },
    { label: "Mean", text: formatStatistic(summary.mean) },
    { label: "Max", text: formatAnswer(summary.max) },
  ];
}

function describeAnswers({ type }: OverviewQuestion, summary: QuestionSummary): string | undefined {
  if (summary.kind === "numbers") return `median ${formatStatistic(summary.median)}`;
  if (summary.kind === "periods") return `by ${summary.unit}`;
  if (type === "select_multiple") return "several allowed";
  if (summary.kind !== "frequencies" || type === "select_one") return undefined;
  return `${formatNumber(summary.distinctCount)} different`;
}

/** A card's subtitle, such as "164 answered · several allowed". */
export function describeSummary(question: OverviewQuestion, summary: QuestionSummary): string {
  const { type, repeatLabel, isInLatestVersion } = question;
  const parts = [
    `${formatNumber(summary.answeredCount)} ${type === "calculate" ? "calculated" : "answered"}`,
    describeAnswers(question, summary),
    repeatLabel === undefined ? undefined : `in “${repeatLabel}”`,
    isInLatestVersion ? undefined : "no longer asked",
  ];
  return parts.filter((part) => part !== undefined).join(" · ");
}
