import { Button, Menu } from "@mantine/core";
import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoDocumentTextOutline } from "react-icons/io5";
import { fetchResponseReport, getTemplateListQuery } from "~/api/reports";
import { saveFile } from "~/components/save-file";
import { showErrorToast } from "~/components/toasts";
import { useSurvey } from "~/features/survey/survey-layout";
import { describeReportError } from "./report-errors";
import { listTemplateOptions, STARTER_TEMPLATES } from "./template-kinds";

/** Downloads a response's report. It asks for the template only if the survey has an uploaded one. */
export function CreateReportButton({ responseId }: { responseId: string }): ReactNode {
  const { data: uploadedTemplates, isPending } = useQuery(getTemplateListQuery(useSurvey().id));
  const templates = listTemplateOptions(uploadedTemplates).filter(({ kind }) => kind === "response");
  const download = useMutation({
    mutationFn: async (templateId: string) => saveFile(await fetchResponseReport(responseId, templateId)),
    meta: { showsError: true, keepsQueries: true },
    onError: (error) => showErrorToast(describeReportError(error)),
  });
  const hasChoice = templates.length > 1;
  const button = (
    <Button
      variant="default"
      px="sm"
      leftSection={<IoDocumentTextOutline size={16} aria-hidden />}
      loading={isPending || download.isPending}
      onClick={hasChoice ? undefined : () => download.mutate(STARTER_TEMPLATES[0].id)}
    >
      Create report
    </Button>
  );
  if (!hasChoice) return button;

  return (
    <Menu position="top-start">
      <Menu.Target>{button}</Menu.Target>
      <Menu.Dropdown miw={200} maw={320} mah={360} style={{ overflowY: "auto" }}>
        <Menu.Label>Template</Menu.Label>
        {templates.map(({ id, name }) => (
          <Menu.Item key={id} onClick={() => download.mutate(id)}>
            {name}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
