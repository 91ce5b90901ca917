import { getOwnValue } from "../utils/collections.ts";
import type { LocalizedText, SurveyDefinition } from "./schema.ts";

/** A missing or blank translation falls back to the default language, and then to "". */
export function getLocalizedText(
  survey: { definition: SurveyDefinition },
  texts: LocalizedText | undefined,
  language: string,
): string {
  const translation = getOwnValue(texts, language) ?? "";
  return translation.trim() === "" ? (getOwnValue(texts, survey.definition.defaultLang) ?? "") : translation;
}
