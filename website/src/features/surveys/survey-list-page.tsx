import { Button, Group, Text } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { useRef, useState, type ReactNode } from "react";
import { IoAdd, IoClipboardOutline, IoCloudUploadOutline } from "react-icons/io5";
import { surveyListQuery, type SurveyOverview } from "~/api/surveys";
import { Page } from "~/components/page";
import { Panel } from "~/components/panel";
import { QueryState } from "~/components/query-state";
import { StateMessage } from "~/components/state-message";
import { NewSurveyImport } from "~/features/xlsform/new-survey-import";
import { formatCount, formatNumber } from "~/text/quantities";
import { AttentionPanel } from "./attention-panel";
import { LatestResponsesPanel } from "./latest-responses-panel";
import { NewSurveyDialog } from "./new-survey-dialog";
import { SurveyTable } from "./survey-table";
import classes from "./surveys.module.css";

function describeTotals(surveys: SurveyOverview[]): ReactNode {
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
  const [dialogName, setDialogName] = useState<"new" | "import">();
  const importButtonRef = useRef<HTMLButtonElement>(null);
  const undeletedSurveys = query.data?.filter(({ deletedAt }) => deletedAt === null) ?? [];

  // A dialog that is unmounted, instead of closed, does not return the focus itself.
  function closeImport(): void {
    setDialogName(undefined);
    importButtonRef.current?.focus();
  }

  const emptyState = (
    <Panel>
      <StateMessage
        icon={IoClipboardOutline}
        title="No surveys yet"
        message="Start from a template, a blank page or an XLSForm that you already have. You can try it as you build, and nobody sees it until you publish."
      >
        <Group gap="xs" justify="center">
          <Button variant="light" onClick={() => setDialogName("new")}>
            Create your first survey
          </Button>
          <Button variant="default" onClick={() => setDialogName("import")}>
            Import an XLSForm
          </Button>
        </Group>
      </StateMessage>
    </Panel>
  );

  return (
    <Page
      title="Surveys"
      description={describeTotals(undeletedSurveys)}
      actions={
        <>
          <Button
            ref={importButtonRef}
            className={classes.pageAction}
            variant="default"
            leftSection={<IoCloudUploadOutline size={18} aria-hidden />}
            onClick={() => setDialogName("import")}
          >
            Import XLSForm
          </Button>
          <Button
            className={classes.pageAction}
            leftSection={<IoAdd size={18} aria-hidden />}
            onClick={() => setDialogName("new")}
          >
            New survey
          </Button>
        </>
      }
    >
      <QueryState query={query}>
        {(surveys) => (surveys.length === 0 ? emptyState : <SurveyTable surveys={surveys} />)}
      </QueryState>
      {undeletedSurveys.length > 0 && (
        <div className={classes.panels}>
          <LatestResponsesPanel surveys={undeletedSurveys} />
          <AttentionPanel surveys={undeletedSurveys} />
        </div>
      )}
      {dialogName === "new" && (
        <NewSurveyDialog onImport={() => setDialogName("import")} onClose={() => setDialogName(undefined)} />
      )}
      {dialogName === "import" && <NewSurveyImport onClose={closeImport} />}
    </Page>
  );
}
