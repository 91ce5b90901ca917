import { Button, Text } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoAdd, IoClipboardOutline } from "react-icons/io5";
import { surveyListQuery, type SurveyOverview } from "~/api/surveys";
import { Page } from "~/components/page";
import { Panel } from "~/components/panel";
import { QueryState } from "~/components/query-state";
import { StateMessage } from "~/components/state-message";
import { formatCount, formatNumber } from "~/text/quantities";
import { AttentionPanel } from "./attention-panel";
import { NewSurveyDialog } from "./new-survey-dialog";
import { SurveyTable } from "./survey-table";

function describeTotals(allSurveys: SurveyOverview[]): ReactNode {
  const surveys = allSurveys.filter(({ deletedAt }) => deletedAt === null);
  if (surveys.length === 0) return undefined;
  const responseCount = surveys.reduce((total, survey) => total + survey.responseCount, 0);
  const todayCount = surveys.reduce((total, survey) => total + (survey.dailyResponseCounts.at(-1) ?? 0), 0);
  return (
    <>
      {formatCount(responseCount, "response")} across {formatCount(surveys.length, "survey")},{" "}
      <Text span inherit fw={700} c="var(--cf-text)">
        {formatNumber(todayCount)} today
      </Text>
    </>
  );
}

export function SurveyListPage(): ReactNode {
  const query = useQuery(surveyListQuery);
  const [isCreating, dialog] = useDisclosure();

  const emptyState = (
    <Panel>
      <StateMessage
        icon={IoClipboardOutline}
        title="No surveys yet"
        message="Start from a template or a blank page. You can try it as you build, and nobody sees it until you publish."
      >
        <Button variant="light" onClick={dialog.open}>
          Create your first survey
        </Button>
      </StateMessage>
    </Panel>
  );

  return (
    <Page
      title="Surveys"
      description={describeTotals(query.data ?? [])}
      actions={
        <Button leftSection={<IoAdd size={18} aria-hidden />} onClick={dialog.open}>
          New survey
        </Button>
      }
    >
      <QueryState query={query}>
        {(surveys) => (
          <>
            {surveys.length === 0 ? emptyState : <SurveyTable surveys={surveys} />}
            <AttentionPanel surveys={surveys} />
          </>
        )}
      </QueryState>
      {isCreating && <NewSurveyDialog onClose={dialog.close} />}
    </Page>
  );
}
