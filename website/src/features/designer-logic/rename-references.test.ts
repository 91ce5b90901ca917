import { expect, test } from "vitest";
import { buildChoice, buildSurvey } from "~/test/survey-builder";
import { renameReferences } from "./rename-references";

test.each([
  ["${age}>1  and ${ age }<9", "${years}>1  and ${years}<9"],
  ["../age + current()/../age + ../age_2", "../years + current()/../years + ../age_2"],
  ["${age_2} = '${age}' or age = \"../age\"", "${age_2} = '${age}' or age = \"../age\""],
  [
    "jr:choice-name(concat(${age}, '${age}'), '${age}')",
    "jr:choice-name(concat(${years}, '${age}'), '${years}')",
  ],
  ["jr:choice-name('${age}', ${age})", "jr:choice-name('${age}', ${years})"],
  ["${age} > (", "${years} > ("],
])("renames in %s", (calculation, expectedCalculation) => {
  const definition = buildSurvey([{ name: "total", type: "calculate", calculation }]);

  expect(renameReferences(definition, "age", "years").questions[0].calculation).toBe(expectedCalculation);
});

test("renames in texts, choice labels and the response title", () => {
  const questions = [
    { name: "note", type: "note", labels: { en: "**${age}** age" }, hints: { es: "${age}" } },
  ];
  const definition = {
    ...buildSurvey(questions, { list: [buildChoice("a", "Over ${age}")] }),
    responseTitle: "${age}",
  };

  expect(renameReferences(definition, "age", "years")).toMatchObject({
    questions: [{ labels: { en: "**${years}** age" }, hints: { es: "${years}" } }],
    choiceLists: [{ items: [{ labels: { en: "Over ${years}" } }] }],
    responseTitle: "${years}",
  });
});

test("shares the objects that do not change", () => {
  const definition = buildSurvey(
    [
      { name: "site", type: "text", relevant: "${stage} = 1" },
      { name: "note", type: "note", relevant: "${age} = 1" },
    ],
    { list: [buildChoice("age")] },
  );

  const renamed = renameReferences(definition, "age", "years");

  expect(renamed.questions[0]).toBe(definition.questions[0]);
  expect(renamed.choiceLists).toBe(definition.choiceLists);
  expect(renameReferences(definition, "height", "size")).toBe(definition);
});
