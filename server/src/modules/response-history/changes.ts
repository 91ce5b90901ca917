import { isDeepStrictEqual } from "node:util";
import { getQuestion, type AnswerValue, type CompiledSurvey, type RepeatRow } from "@cairnfield/form-engine";
import type { ChoiceLabeler } from "../datasets/choice-labels.ts";
import { getLabelOrName } from "../datasets/questions.ts";
import { listRepeatRows } from "../datasets/rows.ts";
import type { StoredAnswers } from "../datasets/stored-answers.ts";
import type { ChangedValue, ResponseChange } from "./schemas.ts";

type RowPath = ResponseChange["rowPath"];

/** A revision with its own survey version. */
export interface LabelledRevision {
  stored: StoredAnswers;
  survey: CompiledSurvey;
  labeler: ChoiceLabeler;
  language: string;
}

/** The top level of a revision, or one of its repeat rows. */
interface Scope {
  revision: LabelledRevision;
  rowId: string | undefined;
  answers: Map<string, AnswerValue>;
}

function createScope(revision: LabelledRevision, row: Partial<RepeatRow> | undefined): Scope {
  return { revision, rowId: row?.id, answers: new Map(Object.entries(row?.answers ?? {})) };
}

function getChangedValue({ revision, rowId, answers }: Scope, name: string): ChangedValue {
  const answer = answers.get(name);
  if (answer === undefined) return null;
  const isChoice = Array.isArray(answer) || getQuestion(revision.survey, name).type === "select_one";
  if (!isChoice) return answer;
  const choiceValues = [answer].flat().filter((item) => typeof item === "string");
  return revision.labeler.getLabel(revision.stored, name, rowId, choiceValues);
}

/** In the later version's form order, then those that only the earlier version has. */
function listAnsweredNames(before: Scope, after: Scope): string[] {
  const { questionsByName } = after.revision.survey;
  const getFormIndex = (name: string): number => questionsByName.get(name)?.formIndex ?? questionsByName.size;
  const names = new Set([...after.answers.keys(), ...before.answers.keys()]);
  return [...names].toSorted((first, second) => getFormIndex(first) - getFormIndex(second));
}

/** Rows are matched by id, so removing one does not change those after it. */
function* generateRowChanges(
  before: Scope,
  after: Scope,
  { name, label }: { name: string; label: string },
  parentPath: RowPath,
): Generator<ResponseChange> {
  const earlierRows = listRepeatRows(before.answers.get(name));
  const laterRows = listRepeatRows(after.answers.get(name));
  const earlierRowsById = new Map(earlierRows.map((row) => [row.id, row]));
  const laterRowIds = new Set(laterRows.map(({ id }) => id));

  function* compareRows(index: number, earlier?: RepeatRow, later?: RepeatRow): Generator<ResponseChange> {
    const rowPath = [...parentPath, { label, rowNumber: index + 1 }];
    if (!earlier) yield { kind: "row_added", rowPath };
    if (!later) yield { kind: "row_removed", rowPath };
    yield* generateScopeChanges(
      createScope(before.revision, earlier),
      createScope(after.revision, later),
      rowPath,
    );
  }

  for (const [index, row] of earlierRows.entries()) {
    if (!laterRowIds.has(row.id)) yield* compareRows(index, row, undefined);
  }
  for (const [index, row] of laterRows.entries()) yield* compareRows(index, earlierRowsById.get(row.id), row);
}

function* generateScopeChanges(before: Scope, after: Scope, rowPath: RowPath): Generator<ResponseChange> {
  for (const name of listAnsweredNames(before, after)) {
    if (isDeepStrictEqual(before.answers.get(name), after.answers.get(name))) continue;
    const { survey, language } = (after.answers.has(name) ? after : before).revision;
    const questionType = getQuestion(survey, name).type;
    const label = getLabelOrName(survey, name, language);
    if (questionType === "repeat") {
      yield* generateRowChanges(before, after, { name, label }, rowPath);
    } else {
      const values = { from: getChangedValue(before, name), to: getChangedValue(after, name) };
      yield { kind: "answer", rowPath, questionName: name, questionType, label, ...values };
    }
  }
}

export function generateChanges(
  before: LabelledRevision,
  after: LabelledRevision,
): Generator<ResponseChange> {
  return generateScopeChanges(
    createScope(before, { answers: before.stored.answers }),
    createScope(after, { answers: after.stored.answers }),
    [],
  );
}
