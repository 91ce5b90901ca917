import { Table } from "@mantine/core";
import type { ReactNode } from "react";
import type { QuestionSummary } from "~/api/dashboards";
import { formatNumber } from "~/text/quantities";
import classes from "./charts.module.css";
import { formatShare } from "./number-text";
import {
  listFrequencyRows,
  listNumberBins,
  listPeriodBins,
  listStatistics,
  type SummaryRow,
} from "./summary-text";

function listRows(summary: QuestionSummary): SummaryRow[] {
  switch (summary.kind) {
    case "frequencies":
      return listFrequencyRows(summary);
    case "numbers":
      return listNumberBins(summary);
    case "periods":
      return listPeriodBins(summary);
    case "count":
      return [];
  }
}

export function SummaryTable({ label, summary }: { label: string; summary: QuestionSummary }): ReactNode {
  const statistics = listStatistics(summary);
  return (
    // Focusable, so that the keyboard can scroll it.
    <div className={classes.tableArea} role="group" aria-label={`Table of ${label}`} tabIndex={0}>
      {statistics.length > 0 && (
        <dl className={classes.statistics}>
          {statistics.map((statistic) => (
            <div key={statistic.label}>
              <dt>{statistic.label}</dt>
              <dd>{statistic.text}</dd>
            </div>
          ))}
        </dl>
      )}
      <Table
        className={classes.table}
        horizontalSpacing={6}
        verticalSpacing={4}
        borderColor="var(--cf-border)"
      >
        <Table.Thead>
          <Table.Tr>
            <Table.Th>Answer</Table.Th>
            <Table.Th>Count</Table.Th>
            <Table.Th>Share</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {listRows(summary).map((row, index) => (
            <Table.Tr key={index}>
              <Table.Td dir="auto">{row.label}</Table.Td>
              <Table.Td>{formatNumber(row.count)}</Table.Td>
              <Table.Td>{formatShare(row.count, summary.answeredCount)}</Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </div>
  );
}
