import { ActionIcon, Button } from "@mantine/core";
import type { ReactNode } from "react";
import { IoAlertCircleOutline, IoClose, IoDocumentTextOutline, IoGridOutline } from "react-icons/io5";
import { IconTile } from "~/components/icon-tile";
import { Panel, PanelRow } from "~/components/panel";
import { formatFileSize, formatTimestamp } from "~/text/quantities";
import { listFiles, type FileSelection } from "./file-selection";

interface FileListProps {
  selection: FileSelection;
  missingFileNames: string[];
  onAdd: () => void;
  onRemove: (id: string) => void;
}

/** The time tells two saves of one file apart. */
function describeFile({ size, lastModified }: File): string {
  return `${formatFileSize(size)} · ${formatTimestamp(new Date(lastModified).toISOString())}`;
}

export function FileList({ selection, missingFileNames, onAdd, onRemove }: FileListProps): ReactNode {
  const files = listFiles(selection);
  if (files.length === 0) return null;
  return (
    <div role="group" aria-label="Files">
      <Panel>
        {files.map(({ id, file }) => (
          <PanelRow
            key={id}
            leading={
              <IconTile icon={id === selection.workbook?.id ? IoGridOutline : IoDocumentTextOutline} />
            }
            title={<bdi>{file.name}</bdi>}
            description={describeFile(file)}
          >
            <ActionIcon aria-label={`Remove ${file.name}`} onClick={() => onRemove(id)}>
              <IoClose size={18} aria-hidden />
            </ActionIcon>
          </PanelRow>
        ))}
        {missingFileNames.map((name) => (
          <PanelRow
            key={name}
            leading={<IconTile icon={IoAlertCircleOutline} tone="error" />}
            title={<bdi>{name}</bdi>}
            description="Missing. The form needs a file with this name."
          >
            <Button variant="default" flex="none" aria-label={`Add ${name}`} onClick={onAdd}>
              Add
            </Button>
          </PanelRow>
        ))}
      </Panel>
    </div>
  );
}
