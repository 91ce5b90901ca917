import * as fc from "fast-check";
import { expect, test } from "vitest";

import { parseExpression } from "../src/expressions/parser.ts";
import { validateDefinition } from "../src/index.ts";
import { buildCalculate, buildCascade, buildDefinition, buildQuestion } from "./builders.ts";
import { copyThroughJson, FormScenario } from "./form-scenario.ts";

const PARAMETERS = { seed: 20260302, numRuns: 1_000 };

const OPERANDS = [
  "0",
  "2",
  "-1.5",
  "1e999",
  "''",
  "'oak'",
  "'2024-02-29'",
  "..",
  "${ward}",
  "${trees}",
  "${height}",
];
const OPERATORS = ["+", "-", "*", "/", "div", "mod", "=", "!=", "<", ">=", "and", "or"];
const FUNCTION_NAMES = [
  "if",
  "not",
  "round",
  "substr",
  "uuid",
  "date",
  "format-date",
  "regex",
  "join",
  "sum",
  "position",
  "selected-at",
  "indexed-repeat",
  "jr:choice-name",
  "pulldata",
  "digest",
  "base64-decode",
  "extract-signed",
  "randomize",
  "distance",
];
const FRAGMENTS = [...OPERANDS, ...OPERATORS, ...FUNCTION_NAMES, "(", ")", ",", " ", ".", "'", "${", "}"];

const sourceArbitrary = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({ unit: fc.constantFrom(...FRAGMENTS) }),
);

const { expression: expressionArbitrary } = fc.letrec<{ expression: string }>((tie) => ({
  expression: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom(...OPERANDS),
    fc
      .tuple(tie("expression"), fc.constantFrom(...OPERATORS), tie("expression"))
      .map((parts) => parts.join(" ")),
    fc
      .tuple(fc.constantFrom(...FUNCTION_NAMES), fc.array(tie("expression"), { minLength: 1, maxLength: 4 }))
      .map(([name, args]) => `${name}(${args.join(", ")})`),
  ),
}));

test("the parser answers any string with a tree or an error positioned inside it", () => {
  const property = fc.property(sourceArbitrary, (source) => {
    const result = parseExpression(source);
    return (
      result.status === "parsed" || (result.error.position >= 0 && result.error.position <= source.length)
    );
  });

  fc.assert(property, { ...PARAMETERS, numRuns: 5_000 });
});

test("any expression that may be published evaluates to a storable answer", () => {
  const property = fc.property(expressionArbitrary, (expression) => {
    const questions = [
      ...buildCascade(),
      buildQuestion("trees", "repeat"),
      buildQuestion("height", "decimal", { parentRepeatId: "trees" }),
      buildCalculate("result", expression),
    ];
    fc.pre(validateDefinition(buildDefinition(questions)).length === 0);
    const form = new FormScenario(questions);

    form.addRow("trees", { height: 4 });

    expect(copyThroughJson(form.getSubmission())).toEqual(form.getSubmission());
  });

  fc.assert(property, PARAMETERS);
});
