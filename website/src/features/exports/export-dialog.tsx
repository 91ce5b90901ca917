import { Checkbox, Group, Text } from "@mantine/core";
import { useForm } from "@mantine/form";
import { modals } from "@mantine/modals";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import type { Dataset } from "~/api/datasets";
import { describeError } from "~/api/error-text";
import { createExport, type NewExport } from "~/api/exports";
import { WGS84_WKID } from "~/api/projections";
import { DialogForm, openDialog } from "~/components/form-dialog";
import { IconTile } from "~/components/icon-tile";
import { ProjectionSelect } from "~/components/map/projection-select";
import { downloadWhenReady } from "./export-download";
import { FORMAT_DESCRIPTIONS } from "./export-formats";
import { EXPORT_ERROR_TEXTS } from "./export-text";
import { ChoiceFormatField, LabelLanguageField } from "./label-fields";
import { openRecentExportsDialog } from "./recent-exports-dialog";

interface ExportFormProps {
  surveyId: string;
  dataset: Dataset;
  request: Pick<NewExport, "format" | "filter" | "includesAttachments">;
  /** Such as "233 matching responses". */
  scopeText: string;
}

function ExportForm({ surveyId, dataset, request, scopeText }: ExportFormProps): ReactNode {
  const { icon, summary, hasProjection } = FORMAT_DESCRIPTIONS[request.format];
  const form = useForm<NewExport>({
    initialValues: { ...request, choiceFormat: "values", language: dataset.language, wkid: WGS84_WKID },
  });
  const creation = useMutation({
    mutationFn: async () => downloadWhenReady(await createExport(surveyId, form.values)),
    meta: { showsError: true, keepsQueries: true },
  });
  // A GIS database has aliases and domains in the language whichever way the choices are written.
  const hasLabels = form.values.choiceFormat === "labels" || hasProjection;

  function showProgress(): void {
    modals.closeAll();
    openRecentExportsDialog(surveyId);
  }

  return (
    <DialogForm
      submitLabel="Export"
      isPending={creation.isPending}
      errorText={creation.error && describeError(creation.error, EXPORT_ERROR_TEXTS)}
      onSubmit={form.onSubmit(() => creation.mutate(undefined, { onSuccess: showProgress }))}
    >
      <Group gap="sm" wrap="nowrap" p="sm" bg="var(--cf-tinted-background)" bdrs="md">
        <IconTile icon={icon} size={40} />
        <div>
          <Text size="sm" fw={600}>
            {scopeText}
          </Text>
          <Text size="xs" c="dimmed">
            {summary}
          </Text>
        </div>
      </Group>
      <ChoiceFormatField {...form.getInputProps("choiceFormat")} />
      {hasLabels && <LabelLanguageField languages={dataset.languages} {...form.getInputProps("language")} />}
      {hasProjection && (
        <ProjectionSelect
          label="Projection"
          value={form.values.wkid}
          onChange={(wkid) => form.setFieldValue("wkid", wkid)}
        />
      )}
      <Checkbox
        label="Include attachments"
        description="Adds the photos, audio and signatures, in one ZIP."
        {...form.getInputProps("includesAttachments", { type: "checkbox" })}
      />
    </DialogForm>
  );
}

export function openExportDialog(props: ExportFormProps): void {
  openDialog(`Export as ${FORMAT_DESCRIPTIONS[props.request.format].name}`, <ExportForm {...props} />);
}
