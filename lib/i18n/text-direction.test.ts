import { getDirectionMark, getLanguageDirection } from "@cairnfield/form-text";
import { buildDefinition } from "@/dev/demo/survey-builder";
import { ARABIC_SURVEY, BILINGUAL_SURVEY } from "@/test/surveys";

test.each([
  ["ar", "rtl", ARABIC_SURVEY],
  ["es", "ltr", BILINGUAL_SURVEY],
])("the labels in %s are %s", (language, expectedDirection, outline) => {
  expect(getLanguageDirection(buildDefinition(outline), language)).toBe(expectedDirection);
});

test.each([
  ["an Arabic label that starts with Latin letters", "GPS متوفر؟", "rtl", "\u200F"],
  ["an untranslated label in an Arabic form", "Remarks?", "rtl", ""],
  ["an English label that quotes an Arabic answer", "How old is سلمى?", "ltr", ""],
])("gives the direction mark of %s", (_description, text, direction, expectedMark) => {
  expect(getDirectionMark(text, direction)).toBe(expectedMark);
});
