import { findFunction } from "@cairnfield/form-engine/authoring";
import { CompletionContext } from "@codemirror/autocomplete";
import { EditorState } from "@codemirror/state";
import { expect, test } from "vitest";
import { buildChoice, buildScope, buildSurvey } from "~/test/survey-builder";
import { findCompletions } from "./expression-completion";
import { DESCRIPTIONS_BY_SIGNATURE } from "./function-help";

const DEFINITION = buildSurvey(
  [
    { name: "dbh", type: "decimal", labels: { en: "Trunk girth" } },
    { name: "ward", type: "select_one", choiceListId: "wards" },
  ],
  { wards: [buildChoice("a", "A", { region: "north" })] },
);

/** `|` marks the cursor. Returns the text after the first completion's label replaces its range. */
function applyFirstCompletion(text: string): string | undefined {
  const doc = text.replace("|", "");
  const context = new CompletionContext(EditorState.create({ doc }), text.indexOf("|"), false);
  const result = findCompletions(context, { ...buildScope(DEFINITION, "ward"), field: "choiceFilter" });
  return result ? doc.slice(0, result.from) + result.options[0].label + doc.slice(result.to) : undefined;
}

test.each([
  ["1 + $|", "1 + ${dbh}"],
  ["${gir|", "${dbh}"],
  ["${d|x} > 1", "${dbh} > 1"],
  ["round(${d|)", "round(${dbh})"],
  ["${d| > ${ward}", "${dbh} > ${ward}"],
  ["girth|", "${dbh}"],
  ["tod|", "today()"],
  ["regi|", "region"],
  ["'gir|", undefined],
  ["${dbh}|", undefined],
])("completes %s to %s", (text, expectedText) => {
  expect(applyFirstCompletion(text)).toBe(expectedText);
});

test("offers only functions that the engine has", () => {
  const names = Object.keys(DESCRIPTIONS_BY_SIGNATURE).map((signature) => signature.split("(")[0]);

  expect(names.filter((name) => !findFunction(name))).toEqual([]);
});
