import { FORM_TRANSLATIONS } from "@cairnfield/form-text";
import en from "./en.json";
import es from "./es.json";

/** Replaces each string with the sorted list of its placeholders. */
function extractPlaceholders(translations) {
  const replaceString = (_key, value) =>
    typeof value === "string" ? (value.match(/{{\w+/g) ?? []).sort().join() : value;
  return JSON.parse(JSON.stringify(translations, replaceString));
}

test.each([
  ["app", { en, es }],
  ["form", FORM_TRANSLATIONS],
])("Spanish has every English %s key, with the same placeholders", (_name, translations) => {
  expect(extractPlaceholders(translations.es)).toEqual(extractPlaceholders(translations.en));
});

// i18next's `list` and `relativetime` formats need `Intl` constructors that Hermes lacks.
test("no translation uses a format other than number or datetime", () => {
  const placeholders = JSON.stringify([en, es, FORM_TRANSLATIONS]).matchAll(/{{\w+, *(\w+)/g);

  const formatNames = new Set(Array.from(placeholders, ([, formatName]) => formatName));

  expect(formatNames).toEqual(new Set(["number", "datetime"]));
});
