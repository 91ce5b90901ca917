import { randomUUID } from "node:crypto";
import { compileSurvey, type Answers, type ChoiceList, type Question } from "@cairnfield/form-engine";
import { expect, test } from "vitest";
import { buildDataset } from "../src/modules/datasets/dataset-builder.ts";
import type { Dataset, DatasetTable } from "../src/modules/datasets/dataset.ts";
import { createResponseConverter, type ChoiceFormat } from "../src/modules/datasets/rows.ts";
import { PHOTO } from "./support/attachments.ts";
import { buildDefinition, buildQuestion } from "./support/factories.ts";
import { START_TIME } from "./support/fake-clock.ts";

const RESPONSE_ID = randomUUID();
const LOCATION = { lat: 52.7, lon: -4.1, accuracyM: 3, source: "gps" } as const;
const CHOICE_LISTS: ChoiceList[] = [
  {
    id: "species",
    items: [
      { value: "oak", labels: { en: "**Oak**", es: "Roble" } },
      { value: "elm", labels: { en: "Elm" } },
    ],
  },
  {
    id: "wards",
    items: [
      { value: "central", labels: { en: "North Central" }, properties: { district: "north" } },
      { value: "central", labels: { en: "South Central" }, properties: { district: "south" } },
    ],
  },
];
const STEMS = buildQuestion("stems", { type: "repeat" });

function buildVersions(versions: Question[][], language?: string) {
  const surveys = versions.map((questions) =>
    compileSurvey(buildDefinition({ questions, languages: ["en", "es"], choiceLists: CHOICE_LISTS })),
  );
  return buildDataset("survey", new Map(surveys.map((survey, index) => [index + 1, survey])), language);
}

function listAnswerColumns(table: DatasetTable) {
  return table.columns.filter(({ source }) => source.kind !== "metadata");
}

function listAnswerColumnNames(table: DatasetTable) {
  return listAnswerColumns(table).map(({ name }) => name);
}

/** Each row as an object keyed by column name. */
function convertAnswers(dataset: Dataset, answers: Answers, choiceFormat: ChoiceFormat = "values") {
  const response = {
    id: RESPONSE_ID,
    surveyVersion: 1,
    answers,
    attachments: [PHOTO.declaration],
    missingFileIds: [],
    submittedAt: START_TIME,
  };
  return createResponseConverter(
    dataset,
    choiceFormat,
  )(response).map(({ table, cells }) =>
    Object.fromEntries(table.columns.map(({ name }, index) => [name, cells[index]])),
  );
}

test("lists the latest version's columns in form order, then the removed ones", () => {
  const [height, age, girth] = ["height", "age", "girth"].map((name) => buildQuestion(name));

  const { rootTable } = buildVersions([
    [height, age],
    [girth, age],
  ]);

  expect(listAnswerColumnNames(rootTable)).toEqual(["girth", "age", "height"]);
});

test("gives a note and a group no column", () => {
  const questions = [
    buildQuestion("section", { type: "group" }),
    buildQuestion("advice", { type: "note", parentGroupId: "section" }),
    buildQuestion("age", { parentGroupId: "section" }),
  ];

  expect(listAnswerColumnNames(buildVersions([questions]).rootTable)).toEqual(["age"]);
});

test("renames a question whose name a metadata column has", () => {
  const { rootTable } = buildVersions([[buildQuestion("response_id")]]);

  expect(listAnswerColumns(rootTable)).toMatchObject([
    { name: "response_id_2", preferredName: "response_id" },
  ]);
});

test("keeps a column's name when a later version adds a question with that name", () => {
  const site = buildQuestion("site", { type: "geopoint" });

  const { rootTable } = buildVersions([[site], [buildQuestion("site_lat"), site]]);

  expect(listAnswerColumnNames(rootTable).slice(0, 2)).toEqual(["site_lat_2", "site_lat"]);
});

test.each([
  [{ type: "integer" }, { type: "integer" }, "integer"],
  [{ type: "integer" }, { type: "decimal" }, "decimal"],
  [{ type: "integer" }, { type: "calculate", calculation: "1 + 1" }, "decimal"],
  [{ type: "integer" }, { type: "calculate", calculation: "'none'" }, "text"],
  [{ type: "barcode" }, { type: "text" }, "text"],
])("a question that was %o and is %o has a column of type %s", (first, second, expectedType) => {
  const { rootTable } = buildVersions([[buildQuestion("size", first)], [buildQuestion("size", second)]]);

  expect(listAnswerColumns(rootTable)[0].type).toBe(expectedType);
});

test("gives a repeat a second table when it moves into another repeat", () => {
  const plots = buildQuestion("plots", { type: "repeat" });

  const { tables } = buildVersions([[STEMS], [plots, { ...STEMS, parentRepeatId: "plots" }]]);

  expect(tables.map(({ name, parent }) => [name, parent?.table.name])).toEqual([
    ["responses", undefined],
    ["stems", "responses"],
    ["plots", "responses"],
    ["stems_2", "plots"],
  ]);
});

test("keys a nested row to its parent row and its response", () => {
  const knots = buildQuestion("knots", { type: "repeat", parentRepeatId: "stems" });
  const answers = { stems: [{ id: randomUUID(), answers: { knots: [{ id: randomUUID(), answers: {} }] } }] };

  const [, stem, knot] = convertAnswers(buildVersions([[STEMS, knots]]), answers);

  expect(knot).toMatchObject({ parent_row_id: stem.row_id, response_id: RESPONSE_ID, row_number: 1 });
});

test("splits a geopoint into four cells", () => {
  const dataset = buildVersions([[buildQuestion("site", { type: "geopoint" })]]);

  const [row] = convertAnswers(dataset, { site: LOCATION });

  expect(row).toMatchObject({ site_lat: 52.7, site_lon: -4.1, site_accuracy_m: 3, site_source: "gps" });
});

test("gives a file's cell its path in an export", () => {
  const [row] = convertAnswers(buildVersions([[buildQuestion("photo", { type: "photo" })]]), {
    photo: PHOTO.id,
  });

  expect(row.photo).toBe(`attachments/${RESPONSE_ID}/${PHOTO.id}.jpg`);
});

test("finds the file of an answer whose id is in uppercase", () => {
  const [row] = convertAnswers(buildVersions([[buildQuestion("photo", { type: "photo" })]]), {
    photo: PHOTO.id.toUpperCase(),
  });

  expect(row.photo).toBe(`attachments/${RESPONSE_ID}/${PHOTO.id}.jpg`);
});

test("leaves an unanswered question named constructor empty", () => {
  const [row] = convertAnswers(buildVersions([[buildQuestion("constructor")]]), {});

  expect(row.constructor).toBeNull();
});

test.each([
  ["values", "en", "oak elm"],
  ["labels", "en", "Oak, Elm"],
  ["labels", "es", "Roble, Elm"],
])("writes several choices as %s in %s", (choiceFormat, language, expectedCell) => {
  const question = buildQuestion("species", { type: "select_multiple", choiceListId: "species" });

  const [row] = convertAnswers(
    buildVersions([[question]], language),
    { species: ["oak", "elm"] },
    choiceFormat,
  );

  expect(row.species).toBe(expectedCell);
});

test("labels a value that a cascade repeats by its row's other answers", () => {
  const questions = [
    STEMS,
    buildQuestion("district", { parentRepeatId: "stems" }),
    buildQuestion("ward", {
      type: "select_one",
      parentRepeatId: "stems",
      choiceListId: "wards",
      choiceFilter: "district = ${district}",
    }),
  ];
  const stems = ["south", "north"].map((district) => ({
    id: randomUUID(),
    answers: { district, ward: "central" },
  }));

  const [, ...rows] = convertAnswers(buildVersions([questions]), { stems }, "labels");

  expect(rows.map(({ ward }) => ward)).toEqual(["South Central", "North Central"]);
});
