import { expect, test } from "vitest";
import en from "./en.json";
import es from "./es.json";

function listKeysAndPlaceholders(translations: object) {
  return JSON.stringify(translations).match(/"\w+":|{{\w+/g);
}

test("Spanish has every English key, with the same placeholders", () => {
  expect(listKeysAndPlaceholders(es)).toEqual(listKeysAndPlaceholders(en));
});
