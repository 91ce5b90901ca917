import ISO6391 from "iso-639-1";

/** Gives `es` for `es`, `es-MX`, `Spanish`, `Español` and XLSForm's `Español (es)`. */
export function findLanguageCode(language: string): string | undefined {
  const tag = /\(([\w-]+)\)\s*$/.exec(language)?.[1] ?? language;
  const primarySubtag = tag.toLowerCase().replace(/[-_].*/, "");
  return ISO6391.validate(primarySubtag) ? primarySubtag : ISO6391.getCode(language) || undefined;
}

export function isSameLanguage(first: string, second: string): boolean {
  const code = findLanguageCode(first);
  return code !== undefined && code === findLanguageCode(second);
}
