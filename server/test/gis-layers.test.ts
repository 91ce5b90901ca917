import { describe, expect, test } from "vitest";
import type { DatasetTable } from "../src/modules/datasets/dataset.ts";
import {
  planLayers,
  type Layer,
  type LayerLimits,
  type TableFields,
} from "../src/modules/exports/gis/layers.ts";
import { FILE_NAME_RULES } from "../src/modules/exports/gis/names.ts";
import { buildShapefileFields } from "../src/modules/exports/gis/shapefile-fields.ts";
import { TableSpool } from "../src/modules/exports/gis/table-spool.ts";
import { buildTestDataset } from "./support/datasets.ts";
import { buildDefinition, buildQuestion } from "./support/factories.ts";

const FIELD_WIDTH = 10;
const NO_LIMITS: LayerLimits = { maxFieldCount: Infinity, maxRecordBytes: Infinity, maxTableBytes: Infinity };
const REPEAT_QUESTIONS = [
  buildQuestion("stems", { type: "repeat" }),
  ...["a", "b", "c"].map((name) => buildQuestion(name, { parentRepeatId: "stems" })),
];

function buildTableFields(table: DatasetTable, rowCount = 0): TableFields {
  const spool = Object.assign(new TableSpool(table, "unused", "EPSG:4326"), { rowCount });
  return { spool, fields: buildShapefileFields(spool).map((field) => ({ ...field, width: FIELD_WIDTH })) };
}

/** The layers of every repeat. */
function planRepeatLayers(limits: Partial<LayerLimits>, rowCount = 0, questions = REPEAT_QUESTIONS): Layer[] {
  const repeatTables = buildTestDataset(buildDefinition({ questions })).tables.slice(1);
  const tables = repeatTables.map((table) => buildTableFields(table, rowCount));
  return planLayers(tables, FILE_NAME_RULES, { ...NO_LIMITS, ...limits });
}

describe("planLayers", () => {
  test.each([{ maxFieldCount: 4 }, { maxRecordBytes: 4 * FIELD_WIDTH }])(
    "splits fields past %j, and repeats both keys",
    (limits) => {
      const layers = planRepeatLayers(limits);

      expect(layers.map(({ name, fields }) => [name, fields.map(({ column }) => column.name)])).toEqual([
        ["stems", ["row_id", "response_id", "row_number", "a"]],
        ["stems_fields2", ["row_id", "response_id", "b", "c"]],
      ]);
    },
  );

  test.each([
    [0, [{ start: 0, end: 0 }]],
    [2, [{ start: 0, end: 2 }]],
    [
      3,
      [
        { start: 0, end: 2 },
        { start: 2, end: 3 },
      ],
    ],
  ])("splits %i rows into layers of up to 2", (rowCount, expectedRanges) => {
    const layers = planRepeatLayers({ maxTableBytes: 2 * 6 * FIELD_WIDTH }, rowCount);

    expect(layers.map(({ rowRange }) => rowRange)).toEqual(expectedRanges);
  });

  test("keeps the name of a repeat that is named like another's second layer", () => {
    const questions = [
      ...REPEAT_QUESTIONS,
      buildQuestion("stems_fields2", { type: "repeat" }),
      buildQuestion("d", { parentRepeatId: "stems_fields2" }),
    ];

    const layers = planRepeatLayers({ maxFieldCount: 4 }, 0, questions);

    expect(layers.map(({ name }) => name)).toEqual(["stems", "stems_fields2_2", "stems_fields2"]);
  });
});

test("keeps a shapefile field's name when a later version puts a similar question before it", () => {
  const [first, second] = [buildQuestion("temperature1"), buildQuestion("temperature2")];
  const dataset = buildTestDataset(
    buildDefinition({ questions: [second] }),
    buildDefinition({ questions: [first, second] }),
  );

  const { fields } = buildTableFields(dataset.rootTable);

  expect(fields.slice(-2)).toMatchObject([
    { preferredName: "temperature1", name: "temperat_2" },
    { preferredName: "temperature2", name: "temperatur" },
  ]);
});
