import type { Question, SurveyDefinition } from "@cairnfield/form-engine";
import { v4 as createUuid } from "uuid";
import { findQuestion } from "~/features/designer/edits/question-edits";
import { isQuickCaptureCandidate } from "~/features/designer/edits/question-kinds";
import { listDefinitionChanges, type DefinitionChange } from "~/features/publishing/definition-changes";

export interface DraftReplacement {
  /** The next draft. */
  definition: SurveyDefinition;
  addedQuestions: Question[];
  removedQuestions: Question[];
  /** To the settings, the languages and the questions that keep their name. */
  otherChanges: DefinitionChange[];
  /** The draft's quick-capture question, when the next draft has none. */
  lostQuickCaptureName: string | undefined;
}

/** Each id belongs to one name, so a published question that the draft has renamed is left out. */
function indexKnownIds(
  draft: SurveyDefinition,
  published: SurveyDefinition | undefined,
): Map<string, string> {
  const draftIds = new Set(draft.questions.map(({ id }) => id));
  const deletedQuestions = published?.questions.filter(({ id }) => !draftIds.has(id)) ?? [];
  return new Map([...deletedQuestions, ...draft.questions].map(({ name, id }) => [name, id]));
}

/** A new name gets a new id, because its imported id may be that of another question in the draft. */
function assignIds(imported: SurveyDefinition, knownIdsByName: Map<string, string>): SurveyDefinition {
  const idsByImportedId = new Map<string | undefined, string>(
    imported.questions.map(({ id, name }) => [id, knownIdsByName.get(name) ?? createUuid()]),
  );
  return {
    ...imported,
    quickCaptureFieldId: idsByImportedId.get(imported.quickCaptureFieldId),
    questions: imported.questions.map((question) => ({
      ...question,
      id: idsByImportedId.get(question.id) ?? question.id,
      parentGroupId: idsByImportedId.get(question.parentGroupId),
      parentRepeatId: idsByImportedId.get(question.parentRepeatId),
    })),
  };
}

function keepQuickCapture(next: SurveyDefinition, draft: SurveyDefinition): SurveyDefinition {
  if (next.quickCaptureFieldId !== undefined) return next;
  const question = findQuestion(next, draft.quickCaptureFieldId);
  return question && isQuickCaptureCandidate(question) ? { ...next, quickCaptureFieldId: question.id } : next;
}

function partitionQuestions(
  { questions }: SurveyDefinition,
  other: SurveyDefinition,
): { shared: Question[]; own: Question[] } {
  const otherIds = new Set(other.questions.map(({ id }) => id));
  return {
    shared: questions.filter(({ id }) => otherIds.has(id)),
    own: questions.filter(({ id }) => !otherIds.has(id)),
  };
}

/** A workbook has no ids, so its questions take those of the same name in `draft`, or else in `published`. */
export function buildDraftReplacement(
  imported: SurveyDefinition,
  draft: SurveyDefinition,
  published?: SurveyDefinition,
): DraftReplacement {
  const definition = keepQuickCapture(assignIds(imported, indexKnownIds(draft, published)), draft);
  const before = partitionQuestions(draft, definition);
  const after = partitionQuestions(definition, draft);
  return {
    definition,
    addedQuestions: after.own,
    removedQuestions: before.own,
    otherChanges: listDefinitionChanges(
      { ...draft, questions: before.shared },
      { ...definition, questions: after.shared },
    ),
    lostQuickCaptureName:
      definition.quickCaptureFieldId === undefined
        ? findQuestion(draft, draft.quickCaptureFieldId)?.name
        : undefined,
  };
}
