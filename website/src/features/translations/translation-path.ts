/** The designer opens with the missing texts of the language that this search parameter names. */
export const TRANSLATE_PARAMETER = "translate";

export function getTranslationPath(surveyId: string, language: string): string {
  return `/surveys/${surveyId}/design?${new URLSearchParams({ [TRANSLATE_PARAMETER]: language })}`;
}
