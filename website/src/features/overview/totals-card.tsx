import { Skeleton, VisuallyHidden } from "@mantine/core";
import type { ReactNode } from "react";
import { IoArrowDown, IoArrowUp } from "react-icons/io5";
import type { ResponseTotals } from "~/api/dashboards";
import { useResponseFilter } from "~/features/response-filters/use-response-filter";
import { useSurvey } from "~/features/survey/survey-layout";
import { formatCount, formatNumber, formatTimeAgo } from "~/text/quantities";
import { formatShare } from "./number-text";
import classes from "./overview.module.css";

interface Figure {
  value: string;
  unit?: string;
  caption: ReactNode;
}

function Change({ count, previousCount }: { count: number; previousCount: number }): ReactNode {
  if (previousCount === 0) return "None in the period before";
  if (previousCount === count) return "Same as the period before";
  const hasRisen = count > previousCount;
  const Icon = hasRisen ? IoArrowUp : IoArrowDown;
  return (
    <>
      <b className={classes.change} data-has-risen={hasRisen || undefined}>
        <Icon aria-hidden />
        <VisuallyHidden>{hasRisen ? "Up " : "Down "}</VisuallyHidden>
        {formatShare(Math.abs(count - previousCount), previousCount)}
      </b>{" "}
      from {formatNumber(previousCount)}
      <VisuallyHidden> in the period before</VisuallyHidden>
    </>
  );
}

function getResponsesFigure(totals: ResponseTotals, isFiltered: boolean): Figure {
  const { matchingCount, totalCount, previousCount } = totals;
  const value = formatNumber(matchingCount);
  if (previousCount !== null)
    return { value, caption: <Change count={matchingCount} previousCount={previousCount} /> };
  return { value, caption: isFiltered ? `${formatShare(matchingCount, totalCount)} of all` : "All time" };
}

function getTodayFigure({ todayCount, latestReceivedAt }: ResponseTotals): Figure {
  const caption = latestReceivedAt && `Latest ${formatTimeAgo(latestReceivedAt).replace("Just", "just")}`;
  return { value: formatNumber(todayCount), caption };
}

function getContributorsFigure(
  { contributorCount, anonymousCount }: ResponseTotals,
  memberCount: number,
): Figure {
  const value = formatNumber(contributorCount);
  if (anonymousCount > 0)
    return { value, caption: `and ${formatCount(anonymousCount, "anonymous response")}` };
  // An admin, or a member who has since lost access, contributes without being among those members.
  const isAmongMembers = contributorCount <= memberCount;
  return { value, caption: isAmongMembers ? `of ${formatCount(memberCount, "member")}` : "Signed in" };
}

function getAccuracyFigure({ medianAccuracyM }: ResponseTotals): Figure {
  if (medianAccuracyM === null) return { value: "–", caption: "No GPS locations" };
  const maximumFractionDigits = medianAccuracyM < 1 ? 2 : 1;
  return {
    value: medianAccuracyM.toLocaleString("en", { maximumFractionDigits }),
    unit: "m",
    caption: "Median",
  };
}

function Statistic({ label, figure }: { label: string; figure: Figure | undefined }): ReactNode {
  return (
    <div className={classes.statistic}>
      <dt>{label}</dt>
      <dd className={classes.figure}>
        {figure ? figure.value : <Skeleton w={72} h={26} my={5} />}
        {figure?.unit !== undefined && <small> {figure.unit}</small>}
      </dd>
      <dd className={classes.caption}>{figure?.caption}</dd>
    </div>
  );
}

interface TotalsCardProps {
  /** Undefined while loading. */
  totals: ResponseTotals | undefined;
  hasAccuracy: boolean;
}

export function TotalsCard({ totals, hasAccuracy }: TotalsCardProps): ReactNode {
  const { memberCount } = useSurvey().sharing;
  const { isFiltered } = useResponseFilter();
  return (
    <section className={classes.totals} aria-label="Totals">
      <dl>
        <Statistic label="Responses" figure={totals && getResponsesFigure(totals, isFiltered)} />
        <Statistic label="Today" figure={totals && getTodayFigure(totals)} />
        <Statistic label="Contributors" figure={totals && getContributorsFigure(totals, memberCount)} />
        {hasAccuracy && <Statistic label="GPS accuracy" figure={totals && getAccuracyFigure(totals)} />}
      </dl>
    </section>
  );
}
