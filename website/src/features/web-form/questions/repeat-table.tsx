import { getGenericLabel, getQuestionState, listRowQuestions } from "@cairnfield/form-engine";
import { findRowErrorText, formatAnswer } from "@cairnfield/form-text";
import { Group, Text, VisuallyHidden } from "@mantine/core";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IoChevronForward } from "react-icons/io5";
import controls from "../controls/controls.module.css";
import { FieldError } from "../controls/field-error";
import { useFormHost, useFormSelector } from "../state/form-context";
import { showRow } from "../state/navigation";
import classes from "./repeat.module.css";

const NUMERIC_TYPES = ["integer", "decimal", "range", "calculate"];

export interface RowProps {
  rowId: string;
  rowNumber: number;
}

interface Column {
  name: string;
  label: string;
  isNumeric: boolean;
}

const TableRow = memo(function TableRow({
  rowId,
  rowNumber,
  columns,
}: RowProps & { columns: Column[] }): ReactNode {
  const { t } = useTranslation();
  const { store } = useFormHost();
  const errorText = useFormSelector((form) => findRowErrorText(form, rowId));
  const cellTexts = useFormSelector((form) =>
    columns.map(({ name }) =>
      getQuestionState(form.formState, { name, rowId }).isRelevant ? formatAnswer(form, { name, rowId }) : "",
    ),
  );
  return (
    <tbody data-invalid={errorText && true} onClick={() => showRow(store, rowId)}>
      <tr>
        <th scope="row">{rowNumber}</th>
        {columns.map(({ name, isNumeric }, index) => (
          <td key={name} data-numeric={isNumeric || undefined}>
            <Text inherit lineClamp={2}>
              <bdi>{cellTexts[index] || t("repeat.emptyCell")}</bdi>
            </Text>
          </td>
        ))}
        <td className={classes.actionCell}>
          <button type="button" aria-label={t("web.editRow", { rowNumber })}>
            <IoChevronForward size={18} className={controls.directionalIcon} aria-hidden />
          </button>
        </td>
      </tr>
      {errorText && (
        <tr>
          <td colSpan={columns.length + 2}>
            <FieldError isSilent>{errorText}</FieldError>
          </td>
        </tr>
      )}
    </tbody>
  );
});

interface RepeatTableProps {
  repeatName: string;
  rows: RowProps[];
  rowCount: number;
  hint: string;
}

export function RepeatTable({ repeatName, rows, rowCount, hint }: RepeatTableProps): ReactNode {
  const { t } = useTranslation();
  const columns = useFormSelector(({ survey, language }) =>
    listRowQuestions(survey, repeatName)
      .filter(({ type }) => type !== "note")
      .map(({ name, type }) => ({
        name,
        label: getGenericLabel(survey, name, language) || name,
        isNumeric: NUMERIC_TYPES.includes(type),
      })),
  );
  return (
    <div className={controls.card}>
      <div className={classes.tableScroller}>
        <table className={classes.table}>
          <thead>
            <tr>
              <th scope="col">{t("repeat.indexHeading")}</th>
              {columns.map(({ name, label, isNumeric }) => (
                <th key={name} scope="col" data-numeric={isNumeric || undefined}>
                  <bdi>{label}</bdi>
                </th>
              ))}
              <th scope="col">
                <VisuallyHidden>{hint}</VisuallyHidden>
              </th>
            </tr>
          </thead>
          {rows.map((row) => (
            <TableRow key={row.rowId} {...row} columns={columns} />
          ))}
        </table>
      </div>
      <Group justify="space-between" gap={4} px="sm" py="xs">
        <Text size="sm" fw={600}>
          {t("repeat.rowCount", { count: rowCount })}
        </Text>
        <Text size="sm" c="dimmed">
          {hint}
        </Text>
      </Group>
    </div>
  );
}
