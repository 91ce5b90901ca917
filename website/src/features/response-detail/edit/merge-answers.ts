import type { Answers, AnswerValue, RepeatRow } from "@cairnfield/form-engine";
import isEqual from "fast-deep-equal";

/** A question may be named like an inherited property, such as `constructor`. */
function getAnswer(answers: Answers, name: string): AnswerValue | undefined {
  return Object.hasOwn(answers, name) ? answers[name] : undefined;
}

function listRows(value: AnswerValue | undefined): RepeatRow[] {
  return Array.isArray(value) ? value.filter((item) => typeof item === "object") : [];
}

function findRow(rows: RepeatRow[], id: string): RepeatRow | undefined {
  return rows.find((row) => row.id === id);
}

function mergeRows(base: RepeatRow[], local: RepeatRow[], remote: RepeatRow[]): RepeatRow[] {
  const remoteRows = remote.flatMap((remoteRow) => {
    const { id } = remoteRow;
    const baseRow = findRow(base, id);
    const localRow = findRow(local, id);
    if (!localRow) return baseRow ? [] : [remoteRow];
    return [{ id, answers: mergeAnswers(baseRow?.answers ?? {}, localRow.answers, remoteRow.answers) }];
  });
  // Added locally, or changed locally while the remote edit removed them.
  const localOnlyRows = local.filter(
    (row) => !findRow(remote, row.id) && !isEqual(row, findRow(base, row.id)),
  );
  return [...remoteRows, ...localOnlyRows];
}

function mergeValue(
  base: AnswerValue | undefined,
  local: AnswerValue | undefined,
  remote: AnswerValue | undefined,
): AnswerValue | undefined {
  if (isEqual(base, local)) return remote;
  const isRepeat = listRows(base).length > 0 || listRows(local).length > 0;
  return isRepeat ? mergeRows(listRows(base), listRows(local), listRows(remote)) : local;
}

/** A three-way merge of two edits of `base`. Where both changed an answer, `local` wins. */
export function mergeAnswers(base: Answers, local: Answers, remote: Answers): Answers {
  const merged: Answers = {};
  for (const name of new Set([...Object.keys(remote), ...Object.keys(local)])) {
    const value = mergeValue(getAnswer(base, name), getAnswer(local, name), getAnswer(remote, name));
    if (value !== undefined) merged[name] = value;
  }
  return merged;
}
