import { getLocalizedText, type Question, type SurveyDefinition } from "@cairnfield/form-engine";

/** How the admin knows a question: its label in the default language, or else its name. */
export function getQuestionTitle(definition: SurveyDefinition, { labels, name }: Question): string {
  return getLocalizedText({ definition }, labels, definition.defaultLang).trim() || name;
}
