import { ActionIcon, Button, Tooltip } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoCloudUploadOutline, IoCreateOutline, IoDownloadOutline, IoTrashOutline } from "react-icons/io5";
import { deleteTemplate, getTemplateFileUrl, renameTemplate, type ReportTemplate } from "~/api/reports";
import { confirmAction } from "~/components/confirmation";
import { IconTile } from "~/components/icon-tile";
import { openNameDialog } from "~/components/name-dialog";
import { Panel, PanelRow } from "~/components/panel";
import { RowMenu } from "~/components/row-menu";
import { showToast } from "~/components/toasts";
import { useSurvey } from "~/features/survey/survey-layout";
import { formatFileSize, formatTimeAgo } from "~/text/quantities";
import { openTemplateDialog } from "./template-dialog";
import { KIND_DESCRIPTIONS, STARTER_TEMPLATES, type TemplateOption } from "./template-kinds";

function TemplateMenu({ template }: { template: ReportTemplate }): ReactNode {
  const { id: surveyId } = useSurvey();
  const { id, name } = template;
  const renaming = useMutation({
    mutationFn: (newName: string) => renameTemplate(surveyId, id, newName),
    meta: { showsError: true },
  });
  const deletion = useMutation({
    mutationFn: () => deleteTemplate(surveyId, id),
    onSuccess: () => showToast(`“${name}” was deleted.`),
  });

  function openRenameDialog(): void {
    openNameDialog({
      title: "Rename template",
      label: "Name",
      initialName: name,
      submitLabel: "Rename",
      onSubmit: renaming.mutateAsync,
    });
  }

  function confirmDeletion(): void {
    confirmAction({
      title: `Delete “${name}”?`,
      message: "This cannot be undone. Reports that were already created from it are kept.",
      confirmLabel: "Delete",
      onConfirm: () => deletion.mutate(),
    });
  }

  return (
    <RowMenu
      name={name}
      actions={[
        {
          label: "Replace file",
          icon: IoCloudUploadOutline,
          onSelect: () => openTemplateDialog({ surveyId, template }),
        },
        { label: "Rename", icon: IoCreateOutline, onSelect: openRenameDialog },
        { label: "Delete", icon: IoTrashOutline, isDestructive: true, onSelect: confirmDeletion },
      ]}
    />
  );
}

interface TemplateRowProps {
  template: TemplateOption;
  metadataTexts: string[];
  language: string;
  children?: ReactNode;
}

function TemplateRow({
  template: { id, name, kind },
  metadataTexts,
  language,
  children,
}: TemplateRowProps): ReactNode {
  const { id: surveyId } = useSurvey();
  const { icon, label } = KIND_DESCRIPTIONS[kind];
  return (
    <PanelRow
      leading={<IconTile icon={icon} />}
      title={name}
      description={[label, ...metadataTexts].join(" · ")}
    >
      {children}
      <Tooltip label="Download template">
        <ActionIcon
          component="a"
          href={getTemplateFileUrl(surveyId, id, language)}
          download
          flex="none"
          aria-label={`Download the template ${name}`}
        >
          <IoDownloadOutline size={18} aria-hidden />
        </ActionIcon>
      </Tooltip>
    </PanelRow>
  );
}

interface TemplatesPanelProps {
  templates: ReportTemplate[];
  /** Of the starter templates' labels. */
  language: string;
}

export function TemplatesPanel({ templates, language }: TemplatesPanelProps): ReactNode {
  const { id: surveyId } = useSurvey();
  const uploadButton = (
    <Button
      variant="default"
      leftSection={<IoCloudUploadOutline size={16} aria-hidden />}
      onClick={() => openTemplateDialog({ surveyId })}
    >
      Upload template
    </Button>
  );
  return (
    <Panel
      title="Templates"
      description="For your own layout, download a starter, edit it in Word and upload it."
      action={uploadButton}
    >
      {templates.map((template) => (
        <TemplateRow
          key={template.id}
          template={template}
          metadataTexts={[formatFileSize(template.sizeBytes), formatTimeAgo(template.uploadedAt)]}
          language={language}
        >
          <TemplateMenu template={template} />
        </TemplateRow>
      ))}
      {STARTER_TEMPLATES.map((template) => (
        <TemplateRow
          key={template.id}
          template={template}
          metadataTexts={["Follows the survey’s questions"]}
          language={language}
        />
      ))}
    </Panel>
  );
}
