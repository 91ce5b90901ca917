import { hasAppearance } from "@cairnfield/form-engine";
import { summarizeRow } from "@cairnfield/form-text";
import { Stack, Text } from "@mantine/core";
import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IoAddCircleOutline, IoAlbumsOutline, IoChevronForward } from "react-icons/io5";
import { IconTile } from "~/components/icon-tile";
import controls from "../controls/controls.module.css";
import { FieldError } from "../controls/field-error";
import { FormButton } from "../controls/form-button";
import { addRow } from "../state/answer-actions";
import { useFormHost, useFormSelector } from "../state/form-context";
import { showRow } from "../state/navigation";
import { useRepeat } from "../state/use-repeat";
import type { QuestionInputProps } from "./question-input-props";
import { RepeatTable, type RowProps } from "./repeat-table";
import classes from "./repeat.module.css";

// The page shows the newest rows, which keeps "Add" within reach.
const ROW_BATCH_SIZE = 50;

const RowCard = memo(function RowCard({ rowId, rowNumber }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useFormHost();
  const { answers, errorText } = useFormSelector((form) => summarizeRow(form, rowId));
  return (
    <button
      type="button"
      className={classes.rowCard}
      data-invalid={errorText && true}
      onClick={() => showRow(store, rowId)}
    >
      <span className={classes.rowNumber}>{rowNumber}</span>
      <Stack gap={2} flex={1} miw={0}>
        {answers.length === 0 && <Text c="dimmed">{t("repeat.emptyRow")}</Text>}
        {answers.map(({ name, label, text }) => (
          <Text key={name} size="sm" c="dimmed" lineClamp={2}>
            <bdi>{label}</bdi>{" "}
            <Text component="bdi" inherit fw={600} c="bright">
              {text}
            </Text>
          </Text>
        ))}
        {errorText && <FieldError isSilent>{errorText}</FieldError>}
      </Stack>
      <IoChevronForward size={18} className={controls.directionalIcon} aria-hidden />
    </button>
  );
});

export function RepeatQuestion({ question, path, ariaProps }: QuestionInputProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useFormHost();
  const { rowIds, canAddRow, canDeleteRow } = useRepeat(path);
  const [rowLimit, setRowLimit] = useState(ROW_BATCH_SIZE);
  const rows = rowIds.map((rowId, index) => ({ rowId, rowNumber: index + 1 })).slice(-rowLimit);
  const isTable = hasAppearance(question, "table");

  return (
    <Stack gap="xs" role="group" {...ariaProps}>
      {rows.length === 0 && (
        <Stack className={controls.card} align="center" gap="xs" p="lg" ta="center">
          <IconTile icon={IoAlbumsOutline} size={44} />
          <Text size="sm" c="dimmed">
            {t(canAddRow ? "repeat.empty" : "repeat.emptyFixed")}
          </Text>
        </Stack>
      )}
      {rows.length < rowIds.length && (
        <FormButton variant="default" onClick={() => setRowLimit(rowLimit + ROW_BATCH_SIZE)}>
          {t("web.showMore")}
        </FormButton>
      )}
      {isTable && rows.length > 0 && (
        <RepeatTable
          repeatName={path.name}
          rows={rows}
          rowCount={rowIds.length}
          hint={t(canDeleteRow ? "repeat.editOrDeleteHint" : "repeat.editHint")}
        />
      )}
      {!isTable && rows.map((row) => <RowCard key={row.rowId} {...row} />)}
      {canAddRow && (
        <FormButton isLarge icon={IoAddCircleOutline} onClick={() => showRow(store, addRow(store, path))}>
          {t("repeat.add")}
        </FormButton>
      )}
      {canDeleteRow && !canAddRow && (
        <Text size="sm" c="dimmed">
          {t("repeat.limitReached")}
        </Text>
      )}
    </Stack>
  );
}
