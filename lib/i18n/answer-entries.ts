import {
  getQuestion,
  getQuestionState,
  isAttachmentType,
  listPages,
  listRepeatRowIds,
  listRowQuestionPaths,
  type QuestionPath,
} from "@cairnfield/form-engine";
import { formatAnswer, getQuestionLabel, getScalarText, type FormTextContext } from "@cairnfield/form-text";

export interface AnswerEntry {
  key: string;
  /** The number of repeat rows that enclose the entry. */
  depth: number;
  label: string;
  /** Undefined for the heading of a repeat row, and "" for an unanswered question. */
  text?: string;
  attachmentId?: string;
}

function listEntries(context: FormTextContext, paths: readonly QuestionPath[], depth: number): AnswerEntry[] {
  const { t, survey, formState } = context;
  return paths.flatMap((path): AnswerEntry[] => {
    const { type } = getQuestion(survey, path.name);
    if (type === "note") return [];
    const label = getQuestionLabel(context, path);
    const rowIds = listRepeatRowIds(formState, path);
    if (rowIds.length > 0) {
      return rowIds.flatMap((rowId, index) => [
        { key: rowId, depth, label: `${label} · ${t("repeat.rowNumber", { rowNumber: index + 1 })}` },
        ...listEntries(context, listRowQuestionPaths(survey, formState, rowId), depth + 1),
      ]);
    }
    const attachmentId = isAttachmentType(type)
      ? getScalarText(getQuestionState(formState, path).value)
      : undefined;
    return [
      {
        key: `${path.rowId ?? ""}/${path.name}`,
        depth,
        label,
        text: formatAnswer(context, path),
        attachmentId,
      },
    ];
  });
}

/** Every visible question of a response with its answer, in form order. */
export function listAnswerEntries(context: FormTextContext): AnswerEntry[] {
  const paths = listPages(context.survey, context.formState).flatMap((page) => page.questionPaths);
  return listEntries(context, paths, 0);
}
