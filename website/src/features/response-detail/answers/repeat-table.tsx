import { Table } from "@mantine/core";
import type { ReactNode } from "react";
import type { AnswerEntry, RepeatEntry } from "./answer-entries";
import classes from "./answers.module.css";

const MAX_CELL_TEXT_LENGTH = 40;

/** The questions of the repeat's rows, or undefined when a table would not show them all legibly. */
export function listTableColumns({ rows }: RepeatEntry, maxColumnCount: number): AnswerEntry[] | undefined {
  const entries = rows.flatMap((row) => row.entries);
  const columnsByName = new Map(entries.map((entry) => [entry.name, entry]));
  const fitsCells = entries.every(
    (entry) =>
      entry.kind === "text" &&
      entry.text.length <= MAX_CELL_TEXT_LENGTH &&
      // A label that quotes its row's answers cannot head a column.
      entry.label === columnsByName.get(entry.name)?.label,
  );
  const hasSuitableWidth = columnsByName.size > 0 && columnsByName.size <= maxColumnCount;
  return fitsCells && hasSuitableWidth ? [...columnsByName.values()] : undefined;
}

function getCellText(entries: AnswerEntry[], name: string): string {
  const entry = entries.find((candidate) => candidate.name === name);
  return entry?.kind === "text" && entry.text !== "" ? entry.text : "–";
}

interface RepeatTableProps {
  label: string;
  columns: AnswerEntry[];
  rows: RepeatEntry["rows"];
}

export function RepeatTable({ label, columns, rows }: RepeatTableProps): ReactNode {
  return (
    <div className={classes.tableFrame}>
      <Table
        aria-label={label}
        layout="fixed"
        fz={13}
        horizontalSpacing="sm"
        verticalSpacing={6}
        borderColor="var(--cf-border)"
      >
        <Table.Thead>
          <Table.Tr>
            {columns.map((column) => (
              <Table.Th key={column.name} scope="col" fz="xs">
                <bdi>{column.label}</bdi>
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map(({ id, entries }) => (
            <Table.Tr key={id}>
              {columns.map(({ name }) => (
                <Table.Td key={name}>
                  <bdi className={classes.text}>{getCellText(entries, name)}</bdi>
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </div>
  );
}
