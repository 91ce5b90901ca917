import { expect, test } from "vitest";
import { z } from "zod";

import { surveyDefinitionSchema } from "../src/index.ts";
import { buildCalculate, buildChoice, buildQuestion } from "./builders.ts";
import expressionCases from "./expression-cases.json";
import { FormScenario } from "./form-scenario.ts";

// `expected` is the value that @getodk/xforms-engine 0.22.0 gives a calculate field, in UTC.
const expressionCaseSchema = z.object({
  topic: z.string(),
  expression: z.string(),
  answers: z.record(z.string(), z.string()),
  types: z.record(z.string(), surveyDefinitionSchema.shape.questions.element.shape.type),
  expected: z.string(),
});

function evaluateCase({ expression, answers, types }: z.infer<typeof expressionCaseSchema>): string {
  const inputs = Object.entries(types).map(([name, type]) => {
    const text = answers[name] ?? "";
    return { name, type, text, words: text.split(" ").filter(Boolean) };
  });
  const form = new FormScenario(
    [
      ...inputs.map(({ name, type }) => buildQuestion(name, type, { choiceListId: name })),
      buildCalculate("result", expression),
    ],
    {
      choiceLists: inputs.map(({ name, words }) => ({
        id: name,
        items: words.map((word) => buildChoice(word, word)),
      })),
    },
    { now: "2026-03-02T09:30:00Z" },
  );
  for (const { name, type, text, words } of inputs)
    form.setAnswer(name, type === "select_multiple" ? words : text);
  return String(form.getValue("result") ?? "");
}

test.each(z.array(expressionCaseSchema).parse(expressionCases))(
  "$topic: $expression with $answers gives $expected",
  (expressionCase) => {
    expect(evaluateCase(expressionCase)).toBe(expressionCase.expected);
  },
);
