/** The designer shows its import dialog while the address has this search parameter. */
export const IMPORT_PARAMETER = "import";

export function getImportPath(surveyId: string): string {
  return `/surveys/${surveyId}/design?${IMPORT_PARAMETER}`;
}
