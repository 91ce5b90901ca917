import { Button, Group, Loader, Modal, Stack, Text } from "@mantine/core";
import { useMediaQuery } from "@mantine/hooks";
import { useEffect, useRef, type ReactNode } from "react";
import { hasProblemCode } from "~/api/client";
import { findRefusal } from "~/api/refusal-text";
import { Notice } from "~/components/notice";
import { ConversionReview } from "./conversion-review";
import { describeConversionError } from "./conversion-text";
import { DropZone } from "./drop-zone";
import { FileList } from "./file-list";
import type { FileRefusal } from "./file-selection";
import { ImportActions } from "./import-actions";
import type { ConversionState } from "./use-conversion";
import classes from "./xlsform.module.css";

function RefusalNotice({ refusals }: { refusals: FileRefusal[] }): ReactNode {
  if (refusals.length === 0) return null;
  return (
    <Notice tone="error" title="Not added">
      {refusals.map(({ fileName, reason }, index) => (
        <div key={index}>
          <Text component="bdi" inherit fw={600}>
            {fileName}
          </Text>
          : {reason}
        </div>
      ))}
    </Notice>
  );
}

function FailureNotice({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const isFileRefused =
    hasProblemCode(error, "invalid_file") ||
    hasProblemCode(error, "payload_too_large") ||
    findRefusal(error)?.reason === "count_limit";
  const retryButton = (
    <Button variant="default" size="xs" onClick={onRetry}>
      Try again
    </Button>
  );
  return (
    <Notice tone="error" title="The form could not be read" action={!isFileRefused && retryButton}>
      {describeConversionError(error)}
    </Notice>
  );
}

function ReadingState(): ReactNode {
  return (
    <Group role="status" justify="center" gap="sm" py="xl">
      <Loader size="sm" />
      <Text size="sm">Reading the form…</Text>
    </Group>
  );
}

interface ImportDialogProps {
  title: string;
  introduction: string;
  state: ConversionState;
  /** Stays in view, above the buttons. */
  notice: ReactNode;
  draftChanges?: ReactNode;
  isImporting?: boolean;
  onImport: () => void;
  onClose: () => void;
}

export function ImportDialog({
  state,
  isImporting = false,
  onClose,
  ...props
}: ImportDialogProps): ReactNode {
  const { selection, refusals, isDragging, query, openPicker } = state;
  const conversion = query.data;
  const hasWorkbook = selection.workbook !== undefined;
  const isNarrow = useMediaQuery("(width < 36em)", false, { getInitialValueInEffect: false });
  const dropZoneRef = useRef<HTMLButtonElement>(null);
  // The button that changed the files may have unmounted, and a refusal must be scrolled into view.
  useEffect(() => dropZoneRef.current?.focus(), [selection, refusals]);

  return (
    <Modal
      opened
      size={760}
      fullScreen={isNarrow}
      title={props.title}
      classNames={{ content: classes.dialog, body: classes.dialogBody }}
      closeOnClickOutside={false}
      onClose={() => {
        if (!isImporting) onClose();
      }}
    >
      <Stack gap="md" className={classes.scroller} inert={isImporting}>
        {!hasWorkbook && <Text size="sm">{props.introduction}</Text>}
        <Stack gap="xs">
          <DropZone
            ref={dropZoneRef}
            hasWorkbook={hasWorkbook}
            isDragging={isDragging}
            onClick={openPicker}
          />
          <RefusalNotice refusals={refusals} />
          <FileList
            selection={selection}
            missingFileNames={conversion?.missingFileNames ?? []}
            onAdd={openPicker}
            onRemove={state.removeChosenFile}
          />
        </Stack>
        {query.isFetching && <ReadingState />}
        {query.error && !query.isFetching && (
          <FailureNotice error={query.error} onRetry={() => void query.refetch()} />
        )}
        {conversion && (
          <ConversionReview
            key={query.dataUpdatedAt}
            conversion={conversion}
            draftChanges={props.draftChanges}
          />
        )}
      </Stack>
      <Stack gap="sm" className={classes.footer}>
        {props.notice}
        {conversion && !state.importedDefinition && (
          <Notice tone="error">There is no question that can be imported.</Notice>
        )}
        <ImportActions
          conversion={conversion}
          isImporting={isImporting}
          onImport={props.onImport}
          onChooseFiles={openPicker}
          onCancel={onClose}
        />
      </Stack>
    </Modal>
  );
}
