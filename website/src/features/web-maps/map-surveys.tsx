import { Anchor, Text } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { Fragment, type ReactNode } from "react";
import { Link } from "react-router";
import { surveyListQuery, type SurveyOverview } from "~/api/surveys";
import { formatSurveyTitle } from "~/text/fallback-names";

/** The surveys that use a web map; undefined until they have loaded. */
export function useMapSurveys(webMapId: string): SurveyOverview[] | undefined {
  const { data: surveys } = useQuery(surveyListQuery);
  return surveys?.filter((survey) => survey.webMapId === webMapId && !survey.deletedAt);
}

export function MapSurveyLinks({ webMapId, emptyText }: { webMapId: string; emptyText: string }): ReactNode {
  const surveys = useMapSurveys(webMapId);
  return (
    <Text size="sm" c="dimmed">
      {surveys?.length === 0 && emptyText}
      {surveys?.map(({ id, title }, index) => (
        <Fragment key={id}>
          {index > 0 && ", "}
          <Anchor component={Link} to={`/surveys/${id}/settings`} inherit fw={500}>
            {formatSurveyTitle(title)}
          </Anchor>
        </Fragment>
      ))}
    </Text>
  );
}
