import { quoteText } from "@cairnfield/form-engine/authoring";
import fc from "fast-check";

const INPUT_TYPES = [
  "text",
  "barcode",
  "integer",
  "decimal",
  "range",
  "date",
  "time",
  "datetime",
  "geopoint",
];
const SELECT_TYPES = ["select_one", "select_multiple"];
const OTHER_TYPES = ["photo", "audio", "signature", "note", "calculate"];
const NAME_STEMS = ["tree", "constructor", "_id", "Höhe", "اسم", "a.b-c", "end", "label"];
const PROPERTY_NAMES = ["district", "District", "label", "Name", "value", "image", "list name", "label::en"];
const EDGE_CASE_TEXTS = [
  ...[
    "=1+1",
    "+44",
    "-5",
    "@SUM(A1)",
    "007",
    "1e5",
    "2,5",
    "2030-12-31",
    "TRUE",
    "yes",
    "null",
    "N/A",
    "today()",
  ],
  ...[
    "<b>bold</b>",
    "a &amp; b",
    "## Title",
    "[a](https://b)",
    "NO_LABEL",
    "**bold**",
    "_x000D_",
    "one\ntwo",
    "a  b",
  ],
  ...["it's", '"quoted"', "‘smart’ “quotes”", "🌳", "شجرة", "a\tb"],
];

const textArbitrary = fc
  .oneof(fc.constantFrom(...EDGE_CASE_TEXTS), fc.string({ unit: "grapheme", maxLength: 12 }))
  .map((value) => value.trim())
  .filter((value) => value !== "" && !value.includes("${"));

function buildTextsArbitrary(languages, minKeys = 1) {
  return fc.dictionary(fc.constantFrom(...languages), textArbitrary, {
    minKeys,
    maxKeys: languages.length,
    noNullPrototype: true,
  });
}

function buildChoiceListArbitrary(languages) {
  const choice = fc.record(
    {
      value: textArbitrary.map((value) => value.replace(/\s/g, "_")),
      labels: buildTextsArbitrary(languages, 0),
      properties: fc.dictionary(fc.constantFrom(...PROPERTY_NAMES), textArbitrary, {
        minKeys: 1,
        maxKeys: 3,
        noNullPrototype: true,
      }),
    },
    { requiredKeys: ["value", "labels"], noNullPrototype: true },
  );
  const items = fc.uniqueArray(choice, { minLength: 1, maxLength: 4, selector: ({ value }) => value });
  return fc.record({
    id: fc.oneof(fc.uuid({ version: 4 }), fc.constantFrom("trees", "Trees", "yes_no")),
    items,
  });
}

const DEFAULTS_BY_TYPE = {
  text: fc.oneof(textArbitrary.map(quoteText), fc.constant("concat('a', uuid())")),
  integer: fc.integer().map(String),
  decimal: fc.constantFrom("2.5", "-0.125", "1 div 3"),
  range: fc.constant("1"),
  date: fc.constantFrom("date('2030-12-31')", "today() - 1"),
  time: fc.constantFrom("'09:05'", "now()"),
  datetime: fc.constant("now()"),
  calculate: fc.oneof(
    textArbitrary.map(quoteText),
    fc.constantFrom("5", "''", "now()", "today()", "property('username')"),
  ),
};

/** Expressions read only the first question, `first`, so that every definition is valid. */
function buildFieldsArbitrary(type, languages, lists) {
  const condition = fc.oneof(
    textArbitrary.map((value) => `\${first} = ${quoteText(value)}`),
    fc.constant("true()"),
  );
  const texts = buildTextsArbitrary(languages);
  const common = { labels: buildTextsArbitrary(languages, 0), hints: texts, relevant: condition };
  const answerable = {
    required: fc.constant(true),
    requiredMsg: texts,
    readOnly: fc.constant(true),
    constraint: condition,
    constraintMsg: texts,
  };
  const computable = {
    calculation: fc.constantFrom("${first}", "now()"),
    ...(DEFAULTS_BY_TYPE[type] && { defaultValue: DEFAULTS_BY_TYPE[type] }),
  };
  const appearance = fc.constantFrom("hidden", "minimal", "field-list", "w2 multiline");
  const buildRecordArbitrary = (fields, requiredKeys = []) =>
    fc.record(
      { type: fc.constant(type), appearance, ...common, ...fields },
      { requiredKeys: ["type", "labels", ...requiredKeys] },
    );

  if (type === "group") return buildRecordArbitrary({});
  if (type === "note")
    return fc.oneof(
      buildRecordArbitrary({}),
      buildRecordArbitrary({ blocking: fc.constant(true) }, ["blocking", "relevant"]),
    );
  if (type === "repeat")
    return buildRecordArbitrary({ ...answerable, repeatCount: fc.constantFrom("3", "${first}") });
  if (type === "calculate")
    return fc.oneof(
      buildRecordArbitrary(computable, ["calculation"]),
      buildRecordArbitrary(computable, ["defaultValue"]),
    );
  if (type === "range")
    return buildRecordArbitrary({
      ...answerable,
      ...computable,
      range: fc.constantFrom({ start: 0, end: 2.5, step: 0.5 }, { start: 5, end: -5, step: 1 }),
    });
  if (INPUT_TYPES.includes(type)) {
    return fc.oneof(
      buildRecordArbitrary({ ...answerable, ...computable }),
      buildRecordArbitrary({ ...computable, trigger: fc.constant("${first}") }, ["calculation", "trigger"]),
    );
  }
  if (!SELECT_TYPES.includes(type)) return buildRecordArbitrary(answerable);
  return fc.constantFrom(...lists).chain(({ id, items }) =>
    buildRecordArbitrary(
      {
        ...answerable,
        choiceListId: fc.constant(id),
        choiceFilter: fc.constant("name != ${first}"),
        defaultValue: fc.constantFrom(...items.map(({ value }) => quoteText(value))),
      },
      ["choiceListId"],
    ),
  );
}

function buildNodesArbitrary(languages, lists, depth) {
  const leaf = fc
    .constantFrom(...INPUT_TYPES, ...SELECT_TYPES, ...OTHER_TYPES)
    .chain((type) => buildFieldsArbitrary(type, languages, lists));
  if (depth === 0) return fc.array(leaf, { maxLength: 4 });
  const block = fc
    .tuple(
      fc.constantFrom("group", "repeat").chain((type) => buildFieldsArbitrary(type, languages, lists)),
      buildNodesArbitrary(languages, lists, depth - 1),
    )
    .map(([fields, children]) => ({ ...fields, children }));
  return fc.array(fc.oneof({ arbitrary: leaf, weight: 3 }, block), { maxLength: 6 });
}

function flattenNodes(nodes, parentIds = {}, questions = []) {
  nodes.forEach(({ children = [], ...fields }, index) => {
    const number = questions.length;
    const id = `id-${number}`;
    questions.push({
      id,
      name: `${NAME_STEMS[number % NAME_STEMS.length]}${number}`,
      order: index + 1,
      ...parentIds,
      ...fields,
    });
    flattenNodes(
      children,
      { ...parentIds, [fields.type === "group" ? "parentGroupId" : "parentRepeatId"]: id },
      questions,
    );
  });
  return questions;
}

const dataTableArbitrary = fc.record({
  id: fc.constantFrom("areas", "a name that is too long for a sheet", "2030/31"),
  columns: fc.constant(["id", "label", "Area (m²)"]),
  rows: fc.array(fc.tuple(textArbitrary, fc.oneof(textArbitrary, fc.constant("")), textArbitrary), {
    maxLength: 3,
  }),
});

/** Publishable definitions with every question type and field, and text that spreadsheets or XLSForm treat specially. */
export const definitionArbitrary = fc
  .shuffledSubarray(["en", "es", "pt-BR", "pt-PT", "default", "Français (fr)", "العربية"], {
    minLength: 1,
    maxLength: 3,
  })
  .chain((languages) =>
    fc
      .uniqueArray(buildChoiceListArbitrary(languages), {
        minLength: 1,
        maxLength: 3,
        selector: ({ id }) => id,
      })
      .chain((choiceLists) =>
        fc.record(
          {
            title: textArbitrary,
            languages: fc.constant(languages),
            defaultLang: fc.constantFrom(...languages),
            choiceLists: fc.constant(choiceLists),
            questions: buildNodesArbitrary(languages, choiceLists, 3).map((nodes) =>
              flattenNodes([{ type: "text", name: "first", labels: {} }, ...nodes]),
            ),
            dataTables: fc.uniqueArray(dataTableArbitrary, {
              minLength: 1,
              selector: ({ id }) => id,
              maxLength: 2,
            }),
            responseTitle: fc.constant("concat('No. ', ${first})"),
          },
          { requiredKeys: ["title", "languages", "defaultLang", "choiceLists", "questions"] },
        ),
      ),
  );
