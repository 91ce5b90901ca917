import { findLanguageCode } from "@cairnfield/form-engine";
import { getLanguageName } from "@cairnfield/form-text";
import { createI18n } from "./create-i18n";

test.each(["es", "ES", "es-MX", "Spanish", "Español", "Español (es)"])("reads %j as Spanish", (language) => {
  expect(findLanguageCode(language)).toBe("es");
});

test.each([
  ["es", "Español"],
  ["Q'eqchi'", "Q'eqchi'"],
])("names the language %j %j", (language, expectedName) => {
  expect(getLanguageName(language)).toBe(expectedName);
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
