import { Button } from "@mantine/core";
import type { ReactNode } from "react";
import { IoFileTrayOutline, IoSearchOutline, IoTrashOutline } from "react-icons/io5";
import { Link } from "react-router";
import { StateMessage } from "~/components/state-message";
import { useResponseFilter } from "~/features/response-filters/use-response-filter";
import { useSurvey } from "~/features/survey/survey-layout";

export function EmptyTable(): ReactNode {
  const { id } = useSurvey();
  const { state, isFiltered, clearFilter } = useResponseFilter();
  if (!isFiltered) {
    return (
      <StateMessage
        icon={IoFileTrayOutline}
        title="No responses yet"
        message="They appear here once they are sent from a phone or the web form."
      >
        <Button component={Link} to={`/surveys/${id}/share`} variant="light">
          Share the survey
        </Button>
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon={state.isDeleted ? IoTrashOutline : IoSearchOutline}
      tone="neutral"
      title={state.isDeleted ? "No deleted responses match" : "No responses match"}
      message="Change or remove a filter to see more."
    >
      <Button variant="light" onClick={clearFilter}>
        Clear filters
      </Button>
    </StateMessage>
  );
}
