import { findFirstGeopoint, getSubmissionAnswers, type Answers } from "@cairnfield/form-engine";
import { declareAttachments, listBaseRevisionIds } from "@cairnfield/form-text";
import isEqual from "fast-deep-equal";
import { v4 as createUuid } from "uuid";
import type { Submission } from "~/api/responses";
import { createFormStore, type FormSession, type FormStore } from "~/features/web-form/state/form-store";
import type { ResponseRecord } from "../response-record";
import { mergeAnswers } from "./merge-answers";

/** An edit that the server refused with `revision_conflict`. */
export interface ConflictingEdit {
  baseAnswers: Answers;
  session: FormSession;
}

function getSessionAnswers({ survey, formState }: Pick<FormSession, "survey" | "formState">): Answers {
  return getSubmissionAnswers(survey, formState);
}

/** Opens the response's current revision, with the changes of `conflictingEdit` applied to it. */
export function createEditStore(record: ResponseRecord, conflictingEdit?: ConflictingEdit): FormStore {
  const { survey, language, response, formState, storedFiles } = record;
  return createFormStore({
    survey,
    language,
    answers: conflictingEdit
      ? mergeAnswers(
          conflictingEdit.baseAnswers,
          getSessionAnswers(conflictingEdit.session),
          response.answers,
        )
      : response.answers,
    attachments: conflictingEdit?.session.attachments,
    storedFiles: { ...conflictingEdit?.session.storedFiles, ...storedFiles },
    author: formState.context,
    submittedAt: response.submittedAt,
    isSinglePage: true,
  });
}

export function hasChangedAnswers(record: ResponseRecord, session: FormSession): boolean {
  return !isEqual(getSessionAnswers(record), getSessionAnswers(session));
}

/** Follows the first geopoint only when that changed, so a quick capture's fix survives other edits. */
function getEditedGeometry({ survey, response }: ResponseRecord, answers: Answers): Submission["geometry"] {
  const geopoint = findFirstGeopoint(survey, answers);
  return isEqual(geopoint, findFirstGeopoint(survey, response.answers)) ? response.geometry : geopoint;
}

/** `earlier` is an attempt that may have arrived. Unchanged answers repeat it, so that the server sees a replay. */
export function buildEditSubmission(
  record: ResponseRecord,
  session: FormSession,
  earlier?: Submission,
): Submission {
  const answers = getSessionAnswers(session);
  if (earlier && isEqual(earlier.answers, answers)) return earlier;
  const { id, revisionId, surveyVersion, createdAt, submittedAt, deviceId } = record.response;
  const files = Object.values({ ...session.storedFiles, ...session.attachments });
  return {
    id,
    revisionId: createUuid(),
    baseRevisionIds: earlier ? listBaseRevisionIds(earlier) : [revisionId],
    surveyVersion,
    answers,
    geometry: getEditedGeometry(record, answers),
    createdAt,
    submittedAt,
    deviceId,
    attachments: declareAttachments(record.survey, answers, files),
  };
}
