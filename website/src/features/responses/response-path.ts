/** The search parameter that names the open response. */
export const RESPONSE_PARAMETER = "response";

/** The Responses tab with a response open. `searchParams`, such as the filter, are kept. */
export function getResponsePath(
  surveyId: string,
  responseId: string,
  searchParams?: URLSearchParams,
): string {
  const nextParams = new URLSearchParams(searchParams);
  nextParams.set(RESPONSE_PARAMETER, responseId);
  return `/surveys/${surveyId}/responses?${nextParams}`;
}
