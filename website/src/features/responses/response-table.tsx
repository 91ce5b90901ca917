import { Checkbox, Table, UnstyledButton } from "@mantine/core";
import type { ReactNode } from "react";
import { IoArrowDown, IoArrowUp } from "react-icons/io5";
import type { DatasetQuestion } from "~/api/datasets";
import type { ResponseRow } from "~/api/response-table";
import { ResponseTableRow } from "./response-row";
import classes from "./responses.module.css";
import { isNumericColumn, type TableColumn } from "./table-columns";
import type { RowSelection } from "./use-row-selection";

interface ResponseTableProps {
  rows: ResponseRow[];
  columns: TableColumn[];
  colorQuestion: DatasetQuestion | undefined;
  selection: RowSelection;
  /** False while `rows` are placeholder data, which the current filter may exclude. */
  isSelectable: boolean;
  openId: string | undefined;
  isOldestFirst: boolean;
  onOpen: (responseId: string) => void;
  onReverseOrder: () => void;
}

export function ResponseTable(props: ResponseTableProps): ReactNode {
  const {
    rows,
    columns,
    colorQuestion,
    selection,
    isSelectable,
    openId,
    isOldestFirst,
    onOpen,
    onReverseOrder,
  } = props;
  const rowIds = rows.map(({ id }) => id);
  const selectedRowCount = rowIds.filter((id) => selection.ids.includes(id)).length;
  const Arrow = isOldestFirst ? IoArrowUp : IoArrowDown;
  return (
    <Table aria-label="Responses" className={classes.table}>
      <Table.Thead>
        <Table.Tr>
          <Table.Th className={classes.checkboxCell}>
            <label>
              <Checkbox
                size="xs"
                aria-label="Select this page"
                disabled={!isSelectable}
                checked={selectedRowCount === rows.length}
                indeterminate={selectedRowCount > 0 && selectedRowCount < rows.length}
                onChange={({ target }) => selection.setSelected(rowIds, target.checked)}
              />
            </label>
          </Table.Th>
          {columns.map((column) => (
            <Table.Th key={column.name} ta={isNumericColumn(column) ? "right" : undefined}>
              <span className={classes.headingText} dir="auto" title={column.label}>
                {column.label}
              </span>
            </Table.Th>
          ))}
          <Table.Th className={classes.receivedCell} aria-sort={isOldestFirst ? "ascending" : "descending"}>
            <UnstyledButton className={classes.sortButton} onClick={onReverseOrder}>
              Received
              <Arrow aria-hidden />
            </UnstyledButton>
          </Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {rows.map((row) => (
          <ResponseTableRow
            key={row.id}
            row={row}
            columns={columns}
            colorQuestion={colorQuestion}
            isOpen={row.id === openId}
            isSelected={selection.ids.includes(row.id)}
            isSelectable={isSelectable}
            onOpen={() => onOpen(row.id)}
            onSelect={(isSelected) => selection.setSelected([row.id], isSelected)}
          />
        ))}
      </Table.Tbody>
    </Table>
  );
}
