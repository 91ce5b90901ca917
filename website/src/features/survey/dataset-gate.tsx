import { Button } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoCreateOutline } from "react-icons/io5";
import { Link } from "react-router";
import { getDatasetQuery, type Dataset } from "~/api/datasets";
import { QueryState } from "~/components/query-state";
import { StateMessage } from "~/components/state-message";
import { useSurvey } from "./survey-layout";

/** Loads the survey's tables for a tab that needs a published version. */
export function DatasetGate({ children }: { children: (dataset: Dataset) => ReactNode }): ReactNode {
  const { id, version } = useSurvey();
  const query = useQuery({ ...getDatasetQuery(id, version), enabled: version !== null });
  if (version !== null) return <QueryState query={query}>{children}</QueryState>;
  return (
    <StateMessage
      icon={IoCreateOutline}
      title="This survey is not published yet"
      message="Publish it, and its responses will arrive here."
    >
      <Button component={Link} to={`/surveys/${id}/design`} variant="light">
        Open the designer
      </Button>
    </StateMessage>
  );
}
