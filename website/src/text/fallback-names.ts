export const ANONYMOUS_AUTHOR_NAME = "Anonymous";

export function formatSurveyTitle(title: string): string {
  return title.trim() || "Untitled survey";
}
