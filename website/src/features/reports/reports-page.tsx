import { Stack, Text } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import type { Dataset } from "~/api/datasets";
import { getTemplateListQuery, type ReportTemplate } from "~/api/reports";
import { Panel, PanelSection } from "~/components/panel";
import { QueryState } from "~/components/query-state";
import { ExportList } from "~/features/exports/export-list";
import { DatasetGate } from "~/features/survey/dataset-gate";
import { useSurvey } from "~/features/survey/survey-layout";
import { SurveyTab } from "~/features/survey/survey-tab";
import { CreationPanel } from "./creation-panel";
import { PlaceholderReference } from "./placeholder-reference";
import classes from "./reports.module.css";
import { listTemplateOptions, type TemplateOption } from "./template-kinds";
import { TemplatesPanel } from "./templates-panel";

function RecentReportsPanel({ templates }: { templates: TemplateOption[] }): ReactNode {
  const emptyState = (
    <Text size="sm" c="dimmed">
      None yet. A report that you create above shows its progress here.
    </Text>
  );
  return (
    <Panel title="Recent reports" description="Kept for 7 days.">
      <PanelSection>
        <ExportList
          surveyId={useSurvey().id}
          kind="report"
          emptyState={emptyState}
          getTitle={({ templateId }) => templates.find(({ id }) => id === templateId)?.name ?? "Report"}
        />
      </PanelSection>
    </Panel>
  );
}

function ReportPanels({ dataset, templates }: { dataset: Dataset; templates: ReportTemplate[] }): ReactNode {
  const [language, setLanguage] = useState(dataset.language);
  const templateOptions = listTemplateOptions(templates);
  return (
    <div className={classes.columns}>
      <Stack gap="md">
        <CreationPanel
          dataset={dataset}
          templates={templateOptions}
          language={language}
          onLanguageChange={setLanguage}
        />
        <RecentReportsPanel templates={templateOptions} />
      </Stack>
      <Stack gap="md">
        <TemplatesPanel templates={templates} language={language} />
        <PlaceholderReference />
      </Stack>
    </div>
  );
}

function PublishedReports({ dataset }: { dataset: Dataset }): ReactNode {
  const query = useQuery(getTemplateListQuery(useSurvey().id));
  return (
    <QueryState query={query}>
      {(templates) => <ReportPanels dataset={dataset} templates={templates} />}
    </QueryState>
  );
}

export function ReportsPage(): ReactNode {
  return (
    <SurveyTab isWide>
      <DatasetGate>{(dataset) => <PublishedReports dataset={dataset} />}</DatasetGate>
    </SurveyTab>
  );
}
