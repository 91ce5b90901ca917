import ISO6391 from "iso-639-1";

/** The English name of a survey's language, or the author's label where that is not a plain code. */
export function getEnglishLanguageName(language: string): string {
  return ISO6391.getName(language) || language;
}
