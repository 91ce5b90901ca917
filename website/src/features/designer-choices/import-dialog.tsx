import type { SurveyDefinition } from "@cairnfield/form-engine";
import { Button, Checkbox, FileButton, Group, Modal, Stack, Text, Textarea } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { IoCloudUploadOutline } from "react-icons/io5";
import { parseTable } from "~/api/tables";
import { Notice } from "~/components/notice";
import { showToast } from "~/components/toasts";
import { formatCount } from "~/text/quantities";
import type { ChoiceScope } from "./choice-edits";
import { setChoices } from "./choice-lists";
import { describeChoiceFileError } from "./import-errors";
import { ImportPreview } from "./import-preview";
import { createPastedFile, guessHasColumns } from "./pasted-text";

interface ImportDialogProps {
  scope: ChoiceScope;
  initialText: string;
  onChange: (definition: SurveyDefinition) => void;
  onClose: () => void;
}

export function ImportDialog({ scope, initialText, onChange, onClose }: ImportDialogProps): ReactNode {
  const [text, setText] = useState(initialText);
  const [hasColumnsOverride, setHasColumnsOverride] = useState<boolean>();
  const hasColumns = hasColumnsOverride ?? guessHasColumns(text);
  const parsing = useMutation({ mutationFn: parseTable, meta: { showsError: true, keepsQueries: true } });

  return (
    <Modal
      opened
      title="Paste or import choices"
      size={parsing.data ? 860 : "lg"}
      closeOnClickOutside={false}
      onClose={onClose}
    >
      {parsing.data ? (
        <ImportPreview
          scope={scope}
          parsedTable={parsing.data}
          onBack={parsing.reset}
          onImport={(choices, importedCount) => {
            onChange(setChoices(scope.definition, scope.question, choices));
            showToast(`Imported ${formatCount(importedCount, "choice")}.`);
            onClose();
          }}
        />
      ) : (
        <Stack gap="md">
          <Textarea
            data-autofocus
            label="Choices"
            description="One on each line, or cells copied from a spreadsheet."
            placeholder={"Oak\nAsh\nSilver birch"}
            rows={8}
            value={text}
            onChange={({ currentTarget }) => setText(currentTarget.value)}
          />
          {/[,;]/.test(text) && (
            <Checkbox
              label="Each line has several columns"
              checked={hasColumns}
              onChange={({ currentTarget }) => setHasColumnsOverride(currentTarget.checked)}
            />
          )}
          <Text size="xs" c="dimmed">
            A file or spreadsheet can have columns for the stored value, a label in each language, and the
            earlier answer that a choice belongs to. For example: value, label, label:es, region.
          </Text>
          {parsing.error && (
            <Notice tone="error" title="The choices could not be read">
              {describeChoiceFileError(parsing.error)}
            </Notice>
          )}
          <Group justify="space-between" gap="xs">
            <FileButton
              key={parsing.submittedAt}
              accept=".csv,.tsv,.txt,text/csv"
              onChange={(file) => file && parsing.mutate(file)}
            >
              {({ onClick }) => (
                <Button
                  variant="default"
                  leftSection={<IoCloudUploadOutline size={18} aria-hidden />}
                  disabled={parsing.isPending}
                  onClick={onClick}
                >
                  Choose a CSV file
                </Button>
              )}
            </FileButton>
            <Button
              ml="auto"
              disabled={text.trim() === ""}
              loading={parsing.isPending}
              onClick={() => parsing.mutate(createPastedFile(text, hasColumns))}
            >
              Continue
            </Button>
          </Group>
        </Stack>
      )}
    </Modal>
  );
}
