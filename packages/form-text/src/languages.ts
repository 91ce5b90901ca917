import ISO6391 from "iso-639-1";

/** Gives `es` for `es`, `es-MX`, `Spanish`, `Español` and XLSForm's `Español (es)`. */
export function findLanguageCode(language: string): string | undefined {
  const tag = /\(([\w-]+)\)\s*$/.exec(language)?.[1] ?? language;
  const primarySubtag = tag.toLowerCase().replace(/[-_].*/, "");
  return ISO6391.validate(primarySubtag) ? primarySubtag : ISO6391.getCode(language) || undefined;
}

/** The language's own name for itself, or the author's label where that is not a plain code. */
export function getLanguageName(language: string): string {
  return ISO6391.getNativeName(language) || language;
}

export function getLanguageAbbreviation(language: string): string {
  return (findLanguageCode(language) ?? language.slice(0, 3)).toUpperCase();
}

export function isSameLanguage(first: string, second: string): boolean {
  const code = findLanguageCode(first);
  return code !== undefined && code === findLanguageCode(second);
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
