import { FileInput, Radio, Stack, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { modals } from "@mantine/modals";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoDocumentTextOutline } from "react-icons/io5";
import { MAX_NAME_LENGTH } from "~/api/limits";
import { findFileSizeError } from "~/api/refusal-text";
import { createTemplate, replaceTemplateFile, type ReportTemplate, type TemplateKind } from "~/api/reports";
import { DialogForm, openDialog } from "~/components/form-dialog";
import { showToast } from "~/components/toasts";
import { IssueList } from "./issue-list";
import { describeTemplateFileError, listTemplateIssues } from "./report-errors";
import { KIND_DESCRIPTIONS, TEMPLATE_KINDS } from "./template-kinds";

interface TemplateValues {
  file: File | null;
  name: string;
  kind: TemplateKind;
}

interface TemplateFormProps {
  surveyId: string;
  /** The template whose file is replaced. */
  template?: ReportTemplate;
}

function TemplateForm({ surveyId, template }: TemplateFormProps): ReactNode {
  const form = useForm<TemplateValues>({
    initialValues: { file: null, name: template?.name ?? "", kind: template?.kind ?? "response" },
    validate: {
      file: (file) => (file ? findFileSizeError(file) : "Choose a Word file."),
      name: (name) => (name.trim() ? null : "Enter a name."),
    },
  });
  const upload = useMutation({
    mutationFn: (file: File) =>
      template
        ? replaceTemplateFile(surveyId, template.id, file)
        : createTemplate(surveyId, form.values.name, form.values.kind, file),
    meta: { showsError: true },
    onSuccess: ({ name }) => {
      modals.closeAll();
      showToast(`“${name}” is ready to use.`);
    },
    onError: (error) => {
      // A browser cannot read a chosen file again once Word has saved over it.
      if (listTemplateIssues(error).length > 0) form.setFieldValue("file", null);
      else form.setFieldError("file", describeTemplateFileError(error));
    },
  });
  const issues = listTemplateIssues(upload.error);

  function submitFile({ file }: TemplateValues): void {
    if (file) upload.mutate(file);
  }

  function chooseFile(file: File | null): void {
    form.setFieldValue("file", file);
    if (file && form.values.name === "") {
      form.setFieldValue("name", file.name.replace(/\.\w+$/, "").slice(0, MAX_NAME_LENGTH));
    }
  }

  return (
    <DialogForm
      submitLabel="Upload"
      isPending={upload.isPending}
      errorText={null}
      onSubmit={form.onSubmit(submitFile)}
    >
      {issues.length > 0 && <IssueList issues={issues} />}
      <FileInput
        label="Word file"
        description="A .docx file of up to 25 MB. Its placeholders are checked before it is saved."
        placeholder="Choose a file"
        accept=".docx"
        leftSection={<IoDocumentTextOutline size={16} aria-hidden />}
        errorProps={{ role: "alert" }}
        fileInputProps={{ onClick: (event) => (event.currentTarget.value = "") }}
        {...form.getInputProps("file")}
        onChange={chooseFile}
      />
      {!template && (
        <>
          <TextInput
            label="Name"
            maxLength={MAX_NAME_LENGTH}
            errorProps={{ role: "alert" }}
            {...form.getInputProps("name")}
          />
          <Radio.Group label="Kind of report" {...form.getInputProps("kind")}>
            <Stack gap="xs" mt={4}>
              {TEMPLATE_KINDS.map((kind) => {
                const { label, summary } = KIND_DESCRIPTIONS[kind];
                return <Radio key={kind} value={kind} label={label} description={summary} />;
              })}
            </Stack>
          </Radio.Group>
        </>
      )}
    </DialogForm>
  );
}

export function openTemplateDialog(props: TemplateFormProps): void {
  openDialog(
    props.template ? `Replace “${props.template.name}”` : "Upload a template",
    <TemplateForm {...props} />,
  );
}
