import { surveyDefinitionSchema, validateDefinition } from "@cairnfield/form-engine";
import fc from "fast-check";
import { expect, test } from "vitest";
import { convertForm } from "../support/xlsforms.ts";

const TYPES = [
  ...[
    "text",
    "integer",
    "range",
    "date",
    "image",
    "note",
    "calculate",
    "hidden",
    "acknowledge",
    "start",
    "video",
    "",
  ],
  ...[
    "select_one trees",
    "select_multiple trees or_other",
    "select_one_from_file sites.csv",
    "select_one missing",
  ],
  ...["begin group", "end group", "begin repeat", "end repeat", "begin loop over trees"],
];
const nameArbitrary = fc.constantFrom("a", "b", "c", "a_other", "__proto__", "2 x", "");
const expressionArbitrary = fc.constantFrom(
  ...[
    "${a}",
    "${b} > 1",
    "../c",
    ".",
    "${a_other}",
    "${z}",
    "yes",
    "oak",
    "1 +",
    "uuid()",
    "kind = ${a}",
    "5",
  ],
  ...[
    "jr:choice-name(${a}, '${a}')",
    "indexed-repeat(${a}, ${b}, 1)",
    "pulldata('sites', 'name', 'name', ${c})",
  ],
);
const rowArbitrary = fc.record(
  {
    type: fc.constantFrom(...TYPES),
    name: nameArbitrary,
    label: fc.constantFrom("Label", "${a} and ${z}", "<b>${b}"),
    appearance: fc.constantFrom("hidden", "field-list", "signature"),
    parameters: fc.constantFrom("step=0", "end=x", "value=kind"),
    ...Object.fromEntries(
      [
        "required",
        "relevant",
        "constraint",
        "default",
        "calculation",
        "trigger",
        "choice_filter",
        "repeat_count",
      ].map((column) => [column, expressionArbitrary]),
    ),
  },
  { requiredKeys: ["type", "name"] },
);
const choiceArbitrary = fc.record({
  list_name: fc.constantFrom("trees", ""),
  name: fc.constantFrom("oak", "red oak", ""),
  label: fc.constantFrom("Oak", "${z}"),
  kind: fc.constantFrom("tree", ""),
});

test("whatever faults a form has, what is imported can be published", async () => {
  const property = fc.asyncProperty(
    fc.array(rowArbitrary, { maxLength: 8 }),
    fc.array(choiceArbitrary, { minLength: 1, maxLength: 3 }),
    fc.record({ instance_name: expressionArbitrary, quick_capture: nameArbitrary }),
    async (rows, choices, settings) => {
      const csvFiles = { "sites.csv": "name,label\nnorth,North" };

      const { definition } = await convertForm([{ type: "text", name: "first" }, ...rows], {
        choices,
        settings,
        csvFiles,
      });

      expect(validateDefinition(surveyDefinitionSchema.parse(definition))).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 8, numRuns: 300 });
});
