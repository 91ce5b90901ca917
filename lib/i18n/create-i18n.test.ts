import { createI18n } from "./create-i18n";

test.each([
  [["es-MX"], "system", "es-MX"],
  [["cy-GB", "es-ES"], "system", "es-ES"],
  [["cy-GB"], "system", "en"],
  [["en-GB"], "Español (es)", "es"],
  [["en-GB"], "sw", "en-GB"],
])(
  "with device languages %j and requested language %j, translates into %s",
  (deviceLanguages, requestedLanguage, expectedLanguage) => {
    expect(createI18n(deviceLanguages, [requestedLanguage]).language).toBe(expectedLanguage);
  },
);
