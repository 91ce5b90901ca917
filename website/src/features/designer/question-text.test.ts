import { expect, test } from "vitest";
import { getQuestionLabel } from "~/features/designer-logic/question-lookup";
import { buildScope, buildSurvey } from "~/test/survey-builder";
import { getDisplayTitle } from "./question-text";

function buildNoteScope(label: string): ReturnType<typeof buildScope> {
  return buildScope(buildSurvey([{ name: "intro", type: "note", labels: { en: label } }]), "intro");
}

test.each([
  ["Measure **at ground level**", "Measure at ground level"],
  ["Is _${tree_tag}_ right?", "Is ${tree_tag} right?"],
  ["Length * width of plot_a", "Length * width of plot_a"],
])("the outline shows the label %s as %s", (label, expectedTitle) => {
  const { question } = buildNoteScope(label);

  expect(getDisplayTitle(question, "en")).toBe(expectedTitle);
});

test("question pickers and change lists show a label without its emphasis delimiters", () => {
  const { definition, question } = buildNoteScope("Measure **at ground level**");

  expect(getQuestionLabel(definition, question)).toBe("Measure at ground level");
});
