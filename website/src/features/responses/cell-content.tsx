import { isAttachmentType } from "@cairnfield/form-engine";
import { ColorSwatch } from "@mantine/core";
import type { ReactNode } from "react";
import type { DatasetQuestion } from "~/api/datasets";
import type { ResponseRow } from "~/api/response-table";
import { UserAvatar } from "~/components/user-avatar";
import { formatDay } from "~/features/response-filters/period-text";
import { QUESTION_TYPES } from "~/features/survey/question-types";
import { ANONYMOUS_AUTHOR_NAME } from "~/text/fallback-names";
import { formatTimestamp } from "~/text/quantities";
import { getChoiceColor } from "./choice-colors";
import classes from "./responses.module.css";
import { AUTHOR_COLUMN_NAME, type TableColumn } from "./table-columns";

const LOCAL_TIME_LENGTH = "YYYY-MM-DDTHH:mm".length;

function formatCell({ type, question }: TableColumn, cell: string | number): string {
  const text = String(cell);
  if (type === "date") return formatDay(text);
  // An answer keeps the time that was entered, whatever its offset.
  if (type === "datetime") return formatTimestamp(question ? text.slice(0, LOCAL_TIME_LENGTH) : text);
  return text;
}

function DecoratedText({ decoration, text }: { decoration?: ReactNode; text: string }): ReactNode {
  return (
    <span className={classes.cellContent}>
      {decoration}
      <span className={classes.cellText} dir="auto" title={text}>
        {text}
      </span>
    </span>
  );
}

interface CellContentProps {
  column: TableColumn;
  row: ResponseRow;
  colorQuestion: DatasetQuestion | undefined;
}

export function CellContent({ column, row, colorQuestion }: CellContentProps): ReactNode {
  const { name, question } = column;
  if (name === AUTHOR_COLUMN_NAME) {
    const authorName = row.authorName ?? ANONYMOUS_AUTHOR_NAME;
    return <DecoratedText decoration={<UserAvatar name={authorName} size={24} />} text={authorName} />;
  }
  const cell = row.cells[name] ?? null;
  if (cell === null) return <span className={classes.secondaryText}>–</span>;
  if (question && isAttachmentType(question.type)) {
    const { icon: Icon, label } = QUESTION_TYPES[question.type];
    return <DecoratedText decoration={<Icon size={16} aria-hidden />} text={label} />;
  }
  const dot = question && question === colorQuestion && (
    <ColorSwatch
      component="span"
      color={getChoiceColor(question, row.colorValue)}
      size={10}
      withShadow={false}
    />
  );
  return <DecoratedText decoration={dot} text={formatCell(column, cell)} />;
}
