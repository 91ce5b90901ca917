import { findLanguageCode } from "@cairnfield/form-engine";
import { getLanguageName, getSurveyLanguageName } from "@cairnfield/form-text";
import { createI18n } from "./create-i18n";

test.each(["es", "ES", "es-MX", "Spanish", "Español", "Español (es)"])("reads %j as Spanish", (language) => {
  expect(findLanguageCode(language)).toBe("es");
});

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
  expect(getSurveyLanguageName(createI18n(["en"]).t, languages, languages[0])).toBe(expectedName);
});

test.each([
  [["es-MX"], "system", "es-MX"],
  [["cy-GB", "es-ES"], "system", "es-ES"],
  [["cy-GB"], "system", "en"],
  [["en-GB"], "Español (es)", "es"],
  [["en-GB"], "sw", "en-GB"],
])(
  "with device languages %j and requested language %j, translates into %s",
  (deviceLanguages, requested, expected) => {
    expect(createI18n(deviceLanguages, [requested]).language).toBe(expected);
  },
);
