import { Text, UnstyledButton } from "@mantine/core";
import type { ReactNode, Ref } from "react";
import { IoCloudUploadOutline } from "react-icons/io5";
import { IconTile } from "~/components/icon-tile";
import classes from "./xlsform.module.css";

interface DropZoneProps {
  ref: Ref<HTMLButtonElement>;
  /** Makes it one line. It stays the same element, so it keeps the focus. */
  hasWorkbook: boolean;
  isDragging: boolean;
  onClick: () => void;
}

export function DropZone({ ref, hasWorkbook, isDragging, onClick }: DropZoneProps): ReactNode {
  return (
    <UnstyledButton
      ref={ref}
      className={classes.dropZone}
      data-autofocus
      data-compact={hasWorkbook || undefined}
      data-dragging={isDragging || undefined}
      onClick={onClick}
    >
      {hasWorkbook ? (
        <>
          <IoCloudUploadOutline size={18} aria-hidden />
          Add CSV files or replace the workbook
        </>
      ) : (
        <>
          <IconTile icon={IoCloudUploadOutline} size={56} isRound />
          <Text span fw={600} mt={8}>
            Choose a workbook, or drop it here
          </Text>
          <Text span size="sm" c="dimmed" fw={400} maw={380}>
            An .xlsx or .xls file of up to 25 MB, with any CSV files that the form refers to.
          </Text>
        </>
      )}
    </UnstyledButton>
  );
}
