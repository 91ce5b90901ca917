import en from "./en.json";
import es from "./es.json";

/** Replaces each string with the sorted list of its placeholders. */
function extractPlaceholders(translations) {
  const replaceString = (_key, value) =>
    typeof value === "string" ? (value.match(/{{\w+/g) ?? []).sort().join() : value;
  return JSON.parse(JSON.stringify(translations, replaceString));
}

test("Spanish has every English key, with the same placeholders", () => {
  expect(extractPlaceholders(es)).toEqual(extractPlaceholders(en));
});
