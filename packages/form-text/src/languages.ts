import { findLanguageCode, isSameLanguage } from "@cairnfield/form-engine";
import ISO6391 from "iso-639-1";

/** The language's own name for itself, or the author's label where that is not a plain code. */
export function getLanguageName(language: string): string {
  return ISO6391.getNativeName(language) || language;
}

export function getLanguageAbbreviation(language: string): string {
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
