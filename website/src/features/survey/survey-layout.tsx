import { Button } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoTrashOutline } from "react-icons/io5";
import { Navigate, Outlet, useOutletContext, useParams } from "react-router";
import { getSurveyQuery, type SurveyOverview } from "~/api/surveys";
import { QueryState } from "~/components/query-state";
import { StateMessage } from "~/components/state-message";
import { useSurveyActions } from "./use-survey-actions";

/** The survey of the current route. */
export function useSurvey(): SurveyOverview {
  return useOutletContext<SurveyOverview>();
}

function DeletedSurvey({ survey }: { survey: SurveyOverview }): ReactNode {
  const { restore, isBusy } = useSurveyActions(survey);
  return (
    <StateMessage
      icon={IoTrashOutline}
      tone="neutral"
      title={`“${survey.title}” was deleted`}
      message="It can be restored, with its responses, for 30 days."
    >
      <Button variant="light" loading={isBusy} onClick={restore}>
        Restore survey
      </Button>
    </StateMessage>
  );
}

/** Opens a published survey on its results, and any other in the designer. */
export function SurveyIndex(): ReactNode {
  return <Navigate to={useSurvey().version === null ? "design" : "overview"} replace />;
}

export function SurveyLayout(): ReactNode {
  const { surveyId = "" } = useParams();
  return (
    <QueryState query={useQuery(getSurveyQuery(surveyId))}>
      {(survey) =>
        survey.deletedAt ? <DeletedSurvey survey={survey} /> : <Outlet key={survey.id} context={survey} />
      }
    </QueryState>
  );
}
