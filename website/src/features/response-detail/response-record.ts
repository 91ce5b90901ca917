import {
  createFormState,
  getResponseTitle,
  listAttachmentAnswers,
  type CompiledSurvey,
} from "@cairnfield/form-engine";
import type { FormTextContext } from "@cairnfield/form-text";
import type { TFunction } from "i18next";
import { getAttachmentUrl, type SurveyResponse } from "~/api/responses";
import type { StoredFile } from "~/features/web-form/state/form-store";
import { ANONYMOUS_AUTHOR_NAME } from "~/text/fallback-names";

/** A response in the form of its own survey version. */
export interface ResponseRecord extends FormTextContext {
  response: SurveyResponse;
  title: string;
  authorName: string;
  /** Keyed by the id as the answers spell it. */
  storedFiles: Record<string, StoredFile>;
}

/** A declaration's id is lowercase; an answer keeps the case that was sent. */
function getStoredFiles(survey: CompiledSurvey, response: SurveyResponse): Record<string, StoredFile> {
  const storedFiles: Record<string, StoredFile> = {};
  for (const { id } of listAttachmentAnswers(survey, response.answers)) {
    const declaration = response.attachments.find((attachment) => attachment.id === id.toLowerCase());
    if (!declaration) continue;
    const { mime, sizeBytes, sha256, isReceived } = declaration;
    const url = isReceived ? getAttachmentUrl(response.id, declaration.id) : undefined;
    storedFiles[id] = { id, mime, sizeBytes, sha256, url };
  }
  return storedFiles;
}

export function buildResponseRecord(
  t: TFunction,
  survey: CompiledSurvey,
  response: SurveyResponse,
  language = survey.definition.defaultLang,
): ResponseRecord {
  const formState = createFormState(survey, response.answers, {
    now: response.submittedAt,
    username: response.userEmail ?? undefined,
    deviceId: response.deviceId ?? undefined,
  });
  return {
    t,
    survey,
    formState,
    language,
    response,
    title: getResponseTitle(survey, formState, language) || "Response",
    authorName: response.userDisplayName ?? ANONYMOUS_AUTHOR_NAME,
    storedFiles: getStoredFiles(survey, response),
  };
}
