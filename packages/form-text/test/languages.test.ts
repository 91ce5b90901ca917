import { expect, test } from "vitest";
import {
  createI18nInstance,
  FORM_TRANSLATIONS,
  getLanguageName,
  getSurveyLanguageName,
} from "../src/index.ts";

const { t } = createI18nInstance({ en: { translation: FORM_TRANSLATIONS.en } }, ["en"], []);

test.each([
  ["es", "Español"],
  ["English (en)", "English"],
  ["english", "English"],
  ["French(fr)", "Français"],
  ["العربية", "العربية"],
  ["Q'eqchi'", "Q'eqchi'"],
  ["Q'eqchi' (kek)", "Q'eqchi'"],
  ["Chinese (Traditional)", "Chinese (Traditional)"],
])("names the language %j %j", (language, expectedName) => {
  expect(getLanguageName(language)).toBe(expectedName);
});

test.each([
  [["default", "fr"], "Original language"],
  [["Portuguese (pt-BR)", "Portuguese (pt-PT)"], "Portuguese (pt-BR)"],
])("names the first of the survey languages %j %j", (languages, expectedName) => {
  expect(getSurveyLanguageName(t, languages, languages[0])).toBe(expectedName);
});
