import {
  addRepeatRow,
  getQuestionState,
  listRowAncestry,
  removeRepeatRow,
  setAnswer,
  type AnswerValue,
  type QuestionPath,
} from "@cairnfield/form-engine";
import { getScalarText } from "@cairnfield/form-text";
import { v4 as createUuid } from "uuid";
import type { Attachment, FormSession, FormStore } from "./form-store";

/** A GPS fix or a processed file can arrive after its question or row has gone. */
function hasPath({ survey, formState }: FormSession, { name, rowId }: QuestionPath): boolean {
  const repeatName = survey.questionsByName.get(name)?.repeats.at(-1)?.name;
  const row = listRowAncestry(survey, formState, rowId).at(-1);
  return survey.questionsByName.has(name) && repeatName === row?.repeatPath.name;
}

export function changeAnswer(store: FormStore, path: QuestionPath, value: AnswerValue | undefined): void {
  const session = store.getState();
  if (hasPath(session, path))
    store.setState({ formState: setAnswer(session.survey, session.formState, path, value) });
}

/** Sets a file answer and releases the file that it replaces. */
export function changeAttachment(
  store: FormStore,
  path: QuestionPath,
  attachment: Attachment | undefined,
): void {
  const session = store.getState();
  if (!hasPath(session, path)) return;
  const replacedId = getScalarText(getQuestionState(session.formState, path).value);
  const attachments = Object.fromEntries(
    Object.entries(session.attachments).filter(([id]) => id !== replacedId),
  );
  store.setState({
    attachments: attachment ? { ...attachments, [attachment.id]: attachment } : attachments,
    formState: setAnswer(session.survey, session.formState, path, attachment?.id),
  });
}

/** Counts `capture` as pending until it settles. */
export async function trackCapture(store: FormStore, capture: () => Promise<void>): Promise<void> {
  const addToCount = (change: number): void =>
    store.setState(({ pendingCaptureCount }) => ({ pendingCaptureCount: pendingCaptureCount + change }));
  addToCount(1);
  try {
    await capture();
  } finally {
    addToCount(-1);
  }
}

/** Returns the new row's id. */
export function addRow(store: FormStore, repeatPath: QuestionPath): string {
  const rowId = createUuid();
  store.setState(({ survey, formState }) => ({
    formState: addRepeatRow(survey, formState, repeatPath, rowId),
  }));
  return rowId;
}

export function deleteRow(store: FormStore, rowId: string): void {
  store.setState(({ survey, formState }) => ({ formState: removeRepeatRow(survey, formState, rowId) }));
}
