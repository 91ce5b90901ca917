import { findLanguageCode, isSameLanguage } from "@cairnfield/form-engine";
import type { TFunction } from "i18next";
import ISO6391 from "iso-639-1";

// XLSForm's name for the language of a column that names none.
const UNNAMED_LANGUAGE = "default";
// The "(fr)" of "French (fr)".
const TRAILING_TAG = /\s*\([a-z]{2,3}(-\w+)*\)\s*$/i;

/** The language's own name for itself, or else the author's name for it without its tag. */
export function getLanguageName(language: string): string {
  const name = language.replace(TRAILING_TAG, "") || language;
  return ISO6391.getNativeName(ISO6391.getCode(name) || name.toLowerCase()) || name;
}

/** Names one of a survey's `languages`. Two that would have the same name keep the author's spelling. */
export function getSurveyLanguageName(t: TFunction, languages: string[], language: string): string {
  if (language === UNNAMED_LANGUAGE) return t("form.defaultLanguage");
  const name = getLanguageName(language);
  const isAmbiguous = languages.some((other) => other !== language && getLanguageName(other) === name);
  return isAmbiguous ? language : name;
}

export function getLanguageAbbreviation(language: string): string {
  if (language === UNNAMED_LANGUAGE) return "–";
  return (findLanguageCode(language) ?? language.slice(0, 3)).toUpperCase();
}

/** Returns the entry of `availableLanguages` that matches the earliest of `preferredLanguages`. */
export function findBestLanguage(
  availableLanguages: string[],
  preferredLanguages: string[],
): string | undefined {
  return preferredLanguages.flatMap((preferred) =>
    availableLanguages.filter((available) => isSameLanguage(available, preferred)),
  )[0];
}
