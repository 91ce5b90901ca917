import { useFileDialog, useWindowEvent } from "@mantine/hooks";
import { useState } from "react";
import {
  ACCEPTED_EXTENSIONS,
  addFile,
  EMPTY_SELECTION,
  readFiles,
  removeFile,
  type FileRefusal,
  type FileSelection,
} from "./file-selection";

export interface FileSelectionState {
  selection: FileSelection;
  /** Of the latest drop or pick. */
  refusals: FileRefusal[];
  isDragging: boolean;
  openPicker: () => void;
  removeChosenFile: (id: string) => void;
}

/** Takes files from the browser's picker, and from a drop anywhere in the window, which would otherwise open them. */
export function useFileSelection(): FileSelectionState {
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const [refusals, setRefusals] = useState<FileRefusal[]>([]);
  const [isDragging, setIsDragging] = useState(false);

  async function addFiles(files: FileList | null | undefined): Promise<void> {
    if (!files?.length) return;
    const result = await readFiles([...files]);
    setSelection((current) => result.chosenFiles.reduce(addFile, current));
    setRefusals(result.refusals);
  }

  function removeChosenFile(id: string): void {
    setSelection((current) => removeFile(current, id));
    setRefusals([]);
  }

  const picker = useFileDialog({ accept: ACCEPTED_EXTENSIONS, onChange: (files) => void addFiles(files) });
  useWindowEvent("dragover", (event) => {
    if (!event.dataTransfer?.types.includes("Files")) return;
    event.preventDefault();
    setIsDragging(true);
  });
  useWindowEvent("dragleave", ({ relatedTarget }) => {
    if (relatedTarget === null) setIsDragging(false);
  });
  useWindowEvent("drop", (event) => {
    if (!event.dataTransfer?.types.includes("Files")) return;
    event.preventDefault();
    setIsDragging(false);
    void addFiles(event.dataTransfer.files);
  });

  return { selection, refusals, isDragging, openPicker: picker.open, removeChosenFile };
}
