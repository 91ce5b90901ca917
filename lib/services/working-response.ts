import {
  findFirstGeopoint,
  getResponseTitle,
  listAttachmentAnswers,
  setFormContext,
  type Answers,
  type CompiledSurvey,
  type FormContext,
  type FormState,
  type Geopoint,
} from "@cairnfield/form-engine";
import { declareAttachments, listBaseRevisionIds } from "@cairnfield/form-text";
import { formatRFC3339 } from "date-fns";
import type { ResponseSubmission } from "@/lib/api/responses";
import type { Attachment } from "@/lib/db/repositories/attachment-repository";
import type { ResponseContent, ResponseIdentity } from "@/lib/db/repositories/response-repository";
import type { Clock } from "@/lib/device/clock";

export interface FormPosition {
  pageName: string | null;
  /** The repeat row that is open in place of the page. */
  rowId: string | null;
}

/** A response that is open in the form. Plain data, held in the store. */
export interface WorkingResponse extends FormPosition {
  identity: ResponseIdentity;
  formState: FormState;
  language: string;
  /** By id. Includes those that have been replaced since the form was opened. */
  attachments: Record<string, Attachment>;
  /** Null until the response is first submitted. */
  lastSubmission: ResponseSubmission | null;
  /** A location that no answer holds: quick capture's fix in a survey without a geopoint question. */
  capturedGeometry: Geopoint | null;
}

/** An edit keeps the time of the first Submit, so that date rules and calculations do not move. */
export function getEvaluationTime(lastSubmission: ResponseSubmission | null, clock: Clock): string {
  return lastSubmission?.submittedAt ?? formatRFC3339(clock.getCurrentTime(), { fractionDigits: 3 });
}

/** A form can stay open for hours, and an expression may read the clock. */
export function refreshFormTime(
  survey: CompiledSurvey,
  { formState, lastSubmission }: WorkingResponse,
  clock: Clock,
): FormState {
  return setFormContext(survey, formState, {
    ...formState.context,
    now: getEvaluationTime(lastSubmission, clock),
  });
}

/** `capturedGeometry` is dropped once a geopoint is answered, so that clearing that answer clears the geometry. */
export function buildGeometryColumns(
  survey: CompiledSurvey,
  answers: Answers,
  capturedGeometry: Geopoint | null,
): Pick<ResponseContent, "lat" | "lon" | "capturedGeometry"> {
  const answeredGeopoint = findFirstGeopoint(survey, answers);
  const geometry = answeredGeopoint ?? capturedGeometry;
  return {
    lat: geometry?.lat ?? null,
    lon: geometry?.lon ?? null,
    capturedGeometry: answeredGeopoint ? null : capturedGeometry,
  };
}

/** What is stored for `answers`, which are either the response's draft or its submission. */
export function buildResponseContent(
  survey: CompiledSurvey,
  response: WorkingResponse,
  answers: Answers,
  updatedAt: Date,
): ResponseContent {
  const attachmentIds = new Set(listAttachmentAnswers(survey, answers).map(({ id }) => id));
  return {
    ...response.identity,
    ...buildGeometryColumns(survey, answers, response.capturedGeometry),
    title: getResponseTitle(survey, response.formState, response.language) ?? null,
    pageName: response.pageName,
    rowId: response.rowId,
    updatedAt: updatedAt.toISOString(),
    draftAnswers: answers,
    submission: response.lastSubmission,
    attachments: Object.values(response.attachments).filter(({ id }) => attachmentIds.has(id)),
  };
}

export function buildSubmission(
  survey: CompiledSurvey,
  content: ResponseContent,
  context: FormContext,
  revisionId: string,
): ResponseSubmission {
  const { submission: earlier } = content;
  return {
    id: content.remoteId ?? content.id,
    revisionId,
    baseRevisionIds: earlier ? listBaseRevisionIds(earlier) : undefined,
    surveyVersion: content.surveyVersion,
    answers: content.draftAnswers,
    geometry: findFirstGeopoint(survey, content.draftAnswers) ?? content.capturedGeometry,
    createdAt: content.createdAt,
    submittedAt: context.now,
    deviceId: context.deviceId,
    attachments: declareAttachments(survey, content.draftAnswers, content.attachments),
  };
}
