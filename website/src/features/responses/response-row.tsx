import { Checkbox, Table, Tooltip, UnstyledButton } from "@mantine/core";
import { useEffect, useRef, type ReactNode } from "react";
import type { IconType } from "react-icons";
import { IoCloudOfflineOutline, IoCreateOutline } from "react-icons/io5";
import type { DatasetQuestion } from "~/api/datasets";
import type { ResponseRow } from "~/api/response-table";
import { formatCount, formatTimestamp } from "~/text/quantities";
import { CellContent } from "./cell-content";
import classes from "./responses.module.css";
import { isNumericColumn, type TableColumn } from "./table-columns";

export function getRowTitle({ title, receivedAt }: ResponseRow): string {
  return title ?? `Response of ${formatTimestamp(receivedAt)}`;
}

function RowMark({ icon: Icon, label, color }: { icon: IconType; label: string; color?: string }): ReactNode {
  return (
    <Tooltip label={label}>
      <span role="img" aria-label={label} className={classes.cellContent}>
        <Icon size={16} color={color} aria-hidden />
      </span>
    </Tooltip>
  );
}

interface ResponseTableRowProps {
  row: ResponseRow;
  columns: TableColumn[];
  colorQuestion: DatasetQuestion | undefined;
  isOpen: boolean;
  isSelected: boolean;
  isSelectable: boolean;
  onOpen: () => void;
  onSelect: (isSelected: boolean) => void;
}

export function ResponseTableRow(props: ResponseTableRowProps): ReactNode {
  const { row, columns, colorQuestion, isOpen, isSelected, isSelectable, onOpen, onSelect } = props;
  const rowRef = useRef<HTMLTableRowElement>(null);
  const title = getRowTitle(row);

  useEffect(() => {
    if (isOpen) rowRef.current?.scrollIntoView({ block: "nearest" });
  }, [isOpen]);

  // The first cell is the keyboard's way in. Its click reaches the row's handler.
  function renderCell(content: ReactNode, columnIndex: number): ReactNode {
    if (columnIndex > 0) return content;
    return (
      <UnstyledButton className={classes.openButton} aria-label={`Open ${title}`}>
        {content}
      </UnstyledButton>
    );
  }

  return (
    <Table.Tr ref={rowRef} className={classes.row} aria-current={isOpen} onClick={onOpen}>
      <Table.Td className={classes.checkboxCell} onClick={(event) => event.stopPropagation()}>
        <label>
          <Checkbox
            size="xs"
            aria-label={`Select ${title}`}
            disabled={!isSelectable}
            checked={isSelected}
            onChange={({ target }) => onSelect(target.checked)}
          />
        </label>
      </Table.Td>
      {columns.map((column, index) => (
        <Table.Td key={column.name} ta={isNumericColumn(column) ? "right" : undefined}>
          {renderCell(<CellContent column={column} row={row} colorQuestion={colorQuestion} />, index)}
        </Table.Td>
      ))}
      <Table.Td className={classes.receivedCell}>
        <span className={classes.cellContent}>
          {renderCell(formatTimestamp(row.receivedAt), columns.length)}
          {row.missingFileCount > 0 && (
            <RowMark
              icon={IoCloudOfflineOutline}
              label={`${formatCount(row.missingFileCount, "file")} still to arrive`}
              color="var(--cf-warning)"
            />
          )}
          {row.isEdited && <RowMark icon={IoCreateOutline} label="Edited" />}
        </span>
      </Table.Td>
    </Table.Tr>
  );
}
