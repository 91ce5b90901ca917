import "@mantine/charts/styles.css";
import { Text } from "@mantine/core";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { getTotalsQuery, type ResponseTotals } from "~/api/dashboards";
import type { Dataset } from "~/api/datasets";
import { ErrorState } from "~/components/query-state";
import { FilterBar } from "~/features/response-filters/filter-bar";
import { useResponseFilter } from "~/features/response-filters/use-response-filter";
import { EmptyTable } from "~/features/responses/empty-table";
import { DatasetGate } from "~/features/survey/dataset-gate";
import { useSurvey } from "~/features/survey/survey-layout";
import { SurveyTab } from "~/features/survey/survey-tab";
import { formatCount, formatNumber } from "~/text/quantities";
import { LocationsCard } from "./locations-card";
import classes from "./overview.module.css";
import { QuestionSection } from "./question-section";
import { describeDayRange } from "./timeline";
import { TimelineCard } from "./timeline-card";
import { TotalsCard } from "./totals-card";

function MatchCount({ totals: { days, matchingCount, totalCount } }: { totals: ResponseTotals }): ReactNode {
  if (totalCount === 0) return null;
  return (
    <Text role="status" fz={13} c="dimmed">
      {matchingCount > 0 && days.length > 0 && `${describeDayRange(days)} · `}
      <Text span inherit fw={700} c="bright">
        {formatNumber(matchingCount)}
      </Text>{" "}
      of {formatCount(totalCount, "response")}
    </Text>
  );
}

/** The cards mount before the totals arrive, so that their requests run at the same time. */
function Dashboard({ dataset }: { dataset: Dataset }): ReactNode {
  const { filter } = useResponseFilter();
  const query = useQuery({ ...getTotalsQuery(useSurvey().id, filter), placeholderData: keepPreviousData });
  const { data: totals, isPlaceholderData } = query;
  const rootQuestions = dataset.tables[0]?.questions ?? [];
  const { hasLocations } = dataset;

  function renderContent(): ReactNode {
    if (query.isError && !totals)
      return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    if (totals?.matchingCount === 0) return <EmptyTable />;
    return (
      <div className={classes.dashboard}>
        <div className={classes.topRow} data-has-map={hasLocations || undefined}>
          <div
            className={classes.activity}
            aria-busy={!totals || isPlaceholderData}
            data-is-stale={isPlaceholderData || undefined}
          >
            <TotalsCard totals={totals} hasAccuracy={hasLocations} />
            <TimelineCard totals={totals} />
          </div>
          {hasLocations && <LocationsCard questions={rootQuestions} />}
        </div>
        <QuestionSection dataset={dataset} />
      </div>
    );
  }

  return (
    <>
      <FilterBar dataset={dataset}>{totals && <MatchCount totals={totals} />}</FilterBar>
      {renderContent()}
    </>
  );
}

export function OverviewPage(): ReactNode {
  const { id } = useSurvey();
  return (
    <SurveyTab isWide>
      <DatasetGate>{(dataset) => <Dashboard key={id} dataset={dataset} />}</DatasetGate>
    </SurveyTab>
  );
}
