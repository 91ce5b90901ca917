import { Button, Group, Select, Stack, Text } from "@mantine/core";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import type { Dataset } from "~/api/datasets";
import { createReportExport, type TemplateKind } from "~/api/reports";
import { getResponseCountQuery } from "~/api/response-table";
import { Notice } from "~/components/notice";
import { Panel, PanelSection } from "~/components/panel";
import { downloadWhenReady } from "~/features/exports/export-download";
import { LabelLanguageField } from "~/features/exports/label-fields";
import { FilterBar } from "~/features/response-filters/filter-bar";
import { FilterChip } from "~/features/response-filters/filter-chip";
import { useResponseFilter } from "~/features/response-filters/use-response-filter";
import { useSurvey } from "~/features/survey/survey-layout";
import { formatCount, formatNumber } from "~/text/quantities";
import { describeReportError } from "./report-errors";
import { KIND_DESCRIPTIONS, STARTER_TEMPLATES, TEMPLATE_KINDS, type TemplateOption } from "./template-kinds";
import { useReportSelection } from "./use-report-selection";

/** The server's limit. */
const MAX_BATCH_REPORT_COUNT = 2_000;

function describeOutcome(kind: TemplateKind, count: number): { text: string; isPossible: boolean } {
  if (count === 0) return { text: "There is nothing to report on.", isPossible: false };
  if (kind === "summary") return { text: "You get one Word document that sums them up.", isPossible: true };
  if (count === 1) return { text: "You get one Word document.", isPossible: true };
  if (count <= MAX_BATCH_REPORT_COUNT) {
    return { text: "You get a ZIP with a Word document for each.", isPossible: true };
  }
  return {
    text: `A batch holds up to ${formatNumber(MAX_BATCH_REPORT_COUNT)}. Add a filter, or choose a summary.`,
    isPossible: false,
  };
}

interface CreationPanelProps {
  dataset: Dataset;
  templates: TemplateOption[];
  language: string;
  onLanguageChange: (language: string) => void;
}

export function CreationPanel({
  dataset,
  templates,
  language,
  onLanguageChange,
}: CreationPanelProps): ReactNode {
  const { id: surveyId } = useSurvey();
  const { filter: addressFilter, isFiltered } = useResponseFilter();
  const { selection, clearSelection } = useReportSelection();
  const filter = selection ?? addressFilter;
  const [chosenId, setChosenId] = useState<string | null>(null);
  const template = templates.find(({ id }) => id === chosenId) ?? templates[0] ?? STARTER_TEMPLATES[0];
  const { data: count, isError } = useQuery(getResponseCountQuery(surveyId, filter));
  const outcome = count === undefined ? undefined : describeOutcome(template.kind, count);
  const creation = useMutation({
    mutationFn: async () =>
      downloadWhenReady(await createReportExport(surveyId, { templateId: template.id, filter, language })),
    meta: { showsError: true },
  });
  const templateGroups = TEMPLATE_KINDS.map((kind) => ({
    group: KIND_DESCRIPTIONS[kind].label,
    items: templates
      .filter((option) => option.kind === kind)
      .map(({ id, name }) => ({ value: id, label: name })),
  }));
  const pendingCountText = isError ? "The responses could not be counted" : "Counting the responses…";

  return (
    <Panel title="Create reports" description="Word documents, filled in from the responses that you choose.">
      <PanelSection>
        <Stack gap="md">
          <Group gap="sm" align="flex-end">
            <Select
              label="Template"
              data={templateGroups}
              value={template.id}
              onChange={setChosenId}
              flex="2 1 13.75rem"
            />
            <LabelLanguageField
              languages={dataset.languages}
              value={language}
              onChange={(value) => onLanguageChange(value ?? language)}
              flex="1 1 10rem"
            />
          </Group>
          {selection ? (
            <Group>
              <FilterChip subject="Only" value="selected responses" onRemove={clearSelection} />
            </Group>
          ) : (
            <FilterBar dataset={dataset} />
          )}
          {creation.isError && <Notice tone="error">{describeReportError(creation.error)}</Notice>}
        </Stack>
      </PanelSection>
      <PanelSection>
        <Group justify="space-between" gap="sm">
          <Stack gap={0} flex="1 1 12.5rem" mih={38} justify="center" role="status">
            <Text size="sm" fw={600}>
              {count === undefined
                ? pendingCountText
                : formatCount(count, isFiltered || selection ? "matching response" : "response")}
            </Text>
            <Text size="xs" c="dimmed">
              {outcome?.text}
            </Text>
          </Stack>
          <Button
            disabled={outcome?.isPossible === false}
            loading={creation.isPending}
            onClick={() => creation.mutate()}
          >
            {template.kind === "summary" ? "Create summary" : "Create reports"}
          </Button>
        </Group>
      </PanelSection>
    </Panel>
  );
}
