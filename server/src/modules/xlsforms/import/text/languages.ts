import { isSameLanguage } from "@cairnfield/form-engine";
import { quoteExcerpt, type IssueLog } from "../issue-log.ts";
import type { Settings } from "../settings.ts";
import { isTextField, toLookupKey } from "../sheets/headers.ts";
import type { Table } from "../sheets/table.ts";

/** For a form that names no language. */
const ASSUMED_LANGUAGE = "en";
/** XLSForm's name for the language of a plain `label` column beside translated ones. */
const UNTAGGED_LANGUAGE = "default";

export interface FormLanguages {
  languages: string[];
  /** Also the language of the columns that name none. */
  defaultLang: string;
}

/** Prefers the same spelling, and otherwise takes "Arabic" for "العربية" or "en" for "English (en)". */
export function findLanguage(languages: string[], language: string): string | undefined {
  return (
    languages.find((candidate) => toLookupKey(candidate) === toLookupKey(language)) ??
    languages.find((candidate) => isSameLanguage(candidate, language))
  );
}

/** Templates come with empty columns for further languages, which count only when the settings list them. */
function listTaggedLanguages(tables: Table[], listedLanguages: string[]): string[] {
  const languagesByKey = new Map<string, string>();
  for (const { field, language, filledRowNumbers } of tables.flatMap(({ columns }) => columns)) {
    if (language === undefined || !isTextField(field) || languagesByKey.has(toLookupKey(language))) continue;
    const isUsed = filledRowNumbers.length > 0 || listedLanguages.includes(language);
    if (isUsed) languagesByKey.set(toLookupKey(language), language);
  }
  return [...languagesByKey.values()];
}

/** A plain `label` column that has only a few cells is a leftover, and not a language of its own. */
function hasUntaggedLabels(survey: Table): boolean {
  const columns = survey.listFilledColumns().filter(({ field }) => field === "label");
  const untaggedCount = columns.find(({ language }) => language === undefined)?.filledRowNumbers.length ?? 0;
  return (
    untaggedCount > 0 && columns.every(({ filledRowNumbers }) => filledRowNumbers.length <= 2 * untaggedCount)
  );
}

export function readLanguages(
  survey: Table,
  choiceTables: Table[],
  settings: Settings,
  log: IssueLog,
): FormLanguages {
  const { defaultLanguage } = settings;
  const languages = listTaggedLanguages(
    [survey, ...choiceTables],
    settings.languages?.value.split("\n") ?? [],
  );
  const configuredLanguage = findLanguage(languages, defaultLanguage?.value ?? UNTAGGED_LANGUAGE);
  if (configuredLanguage !== undefined) return { languages, defaultLang: configuredLanguage };

  const [firstLanguage] = languages;
  if (firstLanguage === undefined || hasUntaggedLabels(survey)) {
    const defaultLang = defaultLanguage?.value ?? (firstLanguage ? UNTAGGED_LANGUAGE : ASSUMED_LANGUAGE);
    return { languages: [defaultLang, ...languages], defaultLang };
  }
  if (defaultLanguage) {
    const message = `No column is in ${quoteExcerpt(defaultLanguage.value)}, so the default language is ${quoteExcerpt(firstLanguage)}.`;
    log.addWarning(defaultLanguage.location, message);
  }
  return { languages, defaultLang: firstLanguage };
}
