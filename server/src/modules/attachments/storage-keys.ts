export function getSurveyDirectory(surveyId: string): string {
  return surveyId;
}

export function getResponseDirectory(surveyId: string, responseId: string): string {
  return `${getSurveyDirectory(surveyId)}/${responseId}`;
}

export function getAttachmentStorageKey(surveyId: string, responseId: string, attachmentId: string): string {
  return `${getResponseDirectory(surveyId, responseId)}/${attachmentId}`;
}
