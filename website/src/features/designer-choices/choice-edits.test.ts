import { expect, test } from "vitest";
import { buildChoice, buildScope, buildSurvey } from "~/test/survey-builder";
import {
  appendChoice,
  findValueError,
  listBrokenReaders,
  setChoiceLabel,
  setChoiceValue,
} from "./choice-edits";

const SPECIES = [buildChoice("oak", "Oak"), buildChoice("a1", "Ash")];

function buildSpeciesScope({
  relevant,
  ...fields
}: { relevant?: string; type?: string; defaultValue?: string } = {}) {
  const questions = [
    { name: "species", type: "select_one", choiceListId: "species", ...fields },
    { name: "acorns", type: "integer", labels: { en: "Acorns" }, relevant },
  ];
  return buildScope(buildSurvey(questions, { species: SPECIES }), "species");
}

test.each([
  ["Árbol caído (viejo)", "arbol_caido_viejo"],
  ["OAK", "oak_2"],
  ["नीम", "नीम"],
  ["👍", "choice"],
])("the new choice %s stores %s", (label, expectedValue) => {
  expect(appendChoice(buildSpeciesScope(), label, []).choiceLists[0].items[2].value).toBe(expectedValue);
});

test("a derived value follows its label", () => {
  expect(setChoiceLabel(buildSpeciesScope(), 0, "en", "Red oak").choiceLists[0].items[0].value).toBe(
    "red_oak",
  );
});

test.each([
  ["was edited", buildSpeciesScope(), 1, "en"],
  ["is only being translated", buildSpeciesScope(), 0, "es"],
  ["is published", { ...buildSpeciesScope(), publishedDefinition: buildSpeciesScope().definition }, 0, "en"],
  ["is named by a rule", buildSpeciesScope({ relevant: "contains(${species}, 'oak')" }), 0, "en"],
  ["is the default", buildSpeciesScope({ defaultValue: "'oak'" }), 0, "en"],
])("a value that %s stays when the label changes", (_reason, scope, index, language) => {
  const edited = setChoiceLabel(scope, index, language, "Elm");

  expect(edited.choiceLists[0].items[index].value).toBe(SPECIES[index].value);
});

test.each([
  ["${species}='oak' or \"oak\" != ../species", "${species}='q' or 'q' != ../species"],
  ["not(selected(${species}, 'oak'))", "not(selected(${species}, 'q'))"],
  ["${species} = 'a1' and ${acorns} = 'oak'", "${species} = 'a1' and ${acorns} = 'oak'"],
  ["contains(${species}, 'oak')", "contains(${species}, 'oak')"],
])("a new value is carried into %s", (relevant, expectedRelevant) => {
  expect(setChoiceValue(buildSpeciesScope({ relevant }), 0, "q").questions[1].relevant).toBe(
    expectedRelevant,
  );
});

test("a new value is carried into a multiple choice's default", () => {
  const scope = buildSpeciesScope({ type: "select_multiple", defaultValue: "'a1 oak'" });

  expect(setChoiceValue(scope, 0, "q").questions[0].defaultValue).toBe("'a1 q'");
});

test.each([
  ["", "A stored value cannot be empty."],
  ["red oak", "In a multiple choice, stored values cannot have spaces."],
  ["a1", "Another choice already stores “a1”."],
])("refuses the value %j", (value, expectedError) => {
  expect(findValueError(buildSpeciesScope({ type: "select_multiple" }), 0, value)).toBe(expectedError);
});

test("names the questions whose rules a removal would break", () => {
  const scope = buildSpeciesScope({ relevant: "${species} = 'oak'" });

  expect(listBrokenReaders(scope, SPECIES.slice(1))).toEqual(["Acorns"]);
  expect(listBrokenReaders(scope, SPECIES.slice(0, 1))).toEqual([]);
});
