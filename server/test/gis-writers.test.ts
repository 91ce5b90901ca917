// Reads each format back without GDAL. No other reader of a file geodatabase exists here: see interop/gis.test.ts.

import { readdir, readFile, rm } from "node:fs/promises";
import { join } from "node:path";
import type { Answers, Geopoint, Question } from "@cairnfield/form-engine";
import type { Feature } from "geojson";
import Database from "libsql";
import * as shapefile from "shapefile";
import { describe, expect, test } from "vitest";
import type { ExportContext, ExportWriter } from "../src/modules/exports/export-writer.ts";
import {
  writeFileGeodatabase,
  writeGeoJson,
  writeGeoPackage,
  writeShapefile,
} from "../src/modules/exports/gis/writers.ts";
import {
  COMPLETE_SUBMISSION,
  EDGE_CASE_DEFINITION,
  EDGE_CASE_LOCATION,
  EDGE_CASE_SCALAR_ANSWERS,
  LONG_TEXT,
  UNLOCATED_SUBMISSION,
} from "./support/edge-case-survey.ts";
import { createExportContext } from "./support/export-context.ts";
import { readCsv } from "./support/exports.ts";
import { buildDefinition, buildQuestion } from "./support/factories.ts";

type TestContext = Awaited<ReturnType<typeof createExportContext>>;

const EDGE_CASE_POINT = { type: "Point", coordinates: [EDGE_CASE_LOCATION.lon, EDGE_CASE_LOCATION.lat] };
const LOCATION_QUESTION = buildQuestion("location", { type: "geopoint" });

async function writeEdgeCaseSurvey(
  writeExport: ExportWriter,
  overrides?: Partial<ExportContext>,
): Promise<TestContext> {
  const answerSets = [COMPLETE_SUBMISSION.answers, UNLOCATED_SUBMISSION.answers];
  const context = await createExportContext(EDGE_CASE_DEFINITION, answerSets, overrides);
  await writeExport(context);
  return context;
}

async function writeSurvey(
  writeExport: ExportWriter,
  questions: Question[],
  answerSets: Answers[],
  overrides?: Partial<ExportContext>,
): Promise<TestContext> {
  const context = await createExportContext(buildDefinition({ questions }), answerSets, overrides);
  await writeExport(context);
  return context;
}

function readOutput({ outputDirectory }: ExportContext, fileName: string): Promise<string> {
  return readFile(join(outputDirectory, fileName), "utf8");
}

async function readShapefile(
  { outputDirectory }: ExportContext,
  layerName = "responses",
): Promise<Feature[]> {
  const path = join(outputDirectory, layerName);
  return (await shapefile.read(`${path}.shp`, `${path}.dbf`, { encoding: "utf-8" })).features;
}

function queryGeoPackage({ outputDirectory }: ExportContext, query: string): unknown[] {
  const database = new Database(join(outputDirectory, "survey.gpkg"));
  const rows = database.prepare(query).all();
  database.close();
  return rows;
}

function buildNotice(kind: string, text: string): object {
  return { kind, message: expect.stringContaining(text) };
}

describe("writeShapefile", () => {
  test("writes each answer in the field that fields.csv gives for it", async () => {
    const context = await writeEdgeCaseSurvey(writeShapefile);

    const [feature] = await readShapefile(context);
    const mapping = readCsv(await readOutput(context, "fields.csv")).filter(
      ({ layer }) => layer === "responses",
    );
    const cells = mapping.map(({ column, field = "" }) => [column, feature?.properties?.[field]]);
    expect(Object.fromEntries(cells)).toMatchObject({
      ...EDGE_CASE_SCALAR_ANSWERS,
      // 253 bytes: the next character has two.
      long_text: LONG_TEXT.slice(0, 127),
      planted_on: new Date(1987, 9, 16),
    });
  });

  test("includes a response with no location", async () => {
    const features = await readShapefile(await writeEdgeCaseSurvey(writeShapefile));

    expect(features.map(({ geometry }) => geometry)).toEqual([EDGE_CASE_POINT, null]);
  });

  test("writes a shapefile for a repeat with a geopoint, and a table for one without", async () => {
    const { outputDirectory } = await writeEdgeCaseSurvey(writeShapefile);

    expect((await readdir(outputDirectory)).filter((name) => /^(stems|defects)/.test(name)).sort()).toEqual([
      ...["defects.cpg", "defects.dbf"],
      ...["stems.cpg", "stems.dbf", "stems.prj", "stems.shp", "stems.shx"],
    ]);
  });

  test.each([
    ["254 bytes and an emoji", `${"a".repeat(252)}🌳`],
    ["a space at each end", " padded "],
  ])("puts a text with %s in full_text.csv", async (_description, note) => {
    const context = await writeSurvey(
      writeShapefile,
      [buildQuestion("note")],
      [{ note: "a".repeat(254) }, { note }],
    );

    const [, feature] = await readShapefile(context);
    expect(readCsv(await readOutput(context, "full_text.csv"))).toEqual([
      { layer: "responses", id: feature?.properties?.respons_id, field: "note", text: note },
    ]);
    expect(context.notices).toContainEqual(buildNotice("shortened", "in: note."));
  });

  test.each([
    [
      [0.1, -123456789.12345679, 1.5e-12],
      [0.1, -123456789.12345679, 1.5e-12],
    ],
    [
      [1e21, 5],
      [1e21, 5],
    ],
    [
      [1e300, 5e-324],
      ["1e+300", "5e-324"],
    ],
  ])("writes the decimals %j as %j", async (values, expectedValues) => {
    const questions = [buildQuestion("value", { type: "decimal" })];

    const context = await writeSurvey(
      writeShapefile,
      questions,
      values.map((value) => ({ value })),
    );

    expect((await readShapefile(context)).map(({ properties }) => properties?.value)).toEqual(expectedValues);
  });

  test("continues in another shapefile past the size limit", async () => {
    const limits = { maxFieldCount: 255, maxRecordBytes: 3_999, maxTableBytes: 1_000 };
    const notes = ["a", "b", "c"].map((letter) => letter.repeat(250));

    const context = await writeSurvey(
      (exportContext) => writeShapefile(exportContext, limits),
      [buildQuestion("note")],
      notes.map((note) => ({ note })),
    );

    const features = [
      ...(await readShapefile(context)),
      ...(await readShapefile(context, "responses_rows2")),
    ];
    expect(features.map(({ properties }) => properties?.note)).toEqual(notes);
    expect(context.notices).toContainEqual(buildNotice("split", "responses_rows2"));
  });

  test("continues in another shapefile past 255 fields", async () => {
    const questions = Array.from({ length: 300 }, (_, index) => buildQuestion(`q${index}`));

    const context = await writeSurvey(writeShapefile, questions, [{ q0: "first", q299: "last" }]);

    const [first] = await readShapefile(context);
    expect(await readShapefile(context, "responses_fields2")).toMatchObject([
      { properties: { respons_id: first?.properties?.respons_id, q299: "last" } },
    ]);
  });

  test("keeps a row whose point the projection cannot show", async () => {
    const antipode: Geopoint = { lat: -52, lon: -170, accuracyM: null, source: "map" };
    const centre: Geopoint = { ...antipode, lat: 52, lon: 10 };

    const context = await writeSurvey(
      writeShapefile,
      [LOCATION_QUESTION],
      [{ location: antipode }, { location: centre }],
      { wkid: 3035 },
    );

    expect(await readShapefile(context)).toMatchObject([
      { geometry: null, properties: { locati_lat: -52, locati_lon: -170 } },
      { geometry: { coordinates: [expect.closeTo(4_321_000), expect.closeTo(3_210_000)] } },
    ]);
    expect(context.notices).toContainEqual(buildNotice("changed", "cannot show 1 of the locations"));
  });

  test("writes a shapefile with no features for no responses", async () => {
    expect(await readShapefile(await writeSurvey(writeShapefile, [LOCATION_QUESTION], []))).toEqual([]);
  });
});

describe("writeGeoPackage", () => {
  test("writes each answer", async () => {
    const { Owner, checked_at, ...answers } = EDGE_CASE_SCALAR_ANSWERS;

    const context = await writeEdgeCaseSurvey(writeGeoPackage);

    expect(queryGeoPackage(context, "select * from responses")).toMatchObject([
      { ...answers, Owner_2: Owner, checked_at: "2026-03-01T18:15:10.250Z", checked_at_local: checked_at },
      { ...UNLOCATED_SUBMISSION.answers, geom: null },
    ]);
  });

  test("has labels and no domain when it exports labels", async () => {
    const context = await writeEdgeCaseSurvey(writeGeoPackage, { choiceFormat: "labels" });

    expect(queryGeoPackage(context, "select species from responses")).toEqual([
      { species: "Ash & elm" },
      { species: "English oak" },
    ]);
    expect(
      queryGeoPackage(context, "select * from gpkg_data_columns where constraint_name not null"),
    ).toEqual([]);
  });

  test("makes a numeric calculation text when a device sent text for it", async () => {
    const questions = [buildQuestion("total", { type: "calculate", calculation: "once(random())" })];

    const context = await writeSurvey(writeGeoPackage, questions, [{ total: 1.5 }, { total: "none" }]);

    expect(queryGeoPackage(context, "select total from responses")).toEqual([
      { total: "1.5" },
      { total: "none" },
    ]);
  });

  test("keeps only the local text of a datetime that is past the year 9999 in UTC", async () => {
    const questions = [buildQuestion("expiry", { type: "datetime" })];
    const expiry = "9999-12-31T23:59:00-05:00";

    const context = await writeSurvey(writeGeoPackage, questions, [{ expiry }]);

    expect(queryGeoPackage(context, "select expiry, expiry_local from responses")).toEqual([
      { expiry: null, expiry_local: expiry },
    ]);
  });

  test("numbers the aliases of questions with one label", async () => {
    const questions = ["a", "b"].map((name) => buildQuestion(name, { labels: { en: "Other" } }));

    const context = await writeSurvey(writeGeoPackage, questions, []);

    expect(queryGeoPackage(context, "select name from gpkg_data_columns where name like 'Other%'")).toEqual([
      { name: "Other" },
      { name: "Other_2" },
    ]);
  });

  test("continues in another table past SQLite's column limit", async () => {
    const questions = Array.from({ length: 2_100 }, (_, index) => buildQuestion(`q${index}`));

    const context = await writeSurvey(writeGeoPackage, questions, [{ q0: "first", q2099: "last" }]);

    const query = "select q0, q2099 from responses join responses_fields2 using (response_id)";
    expect(queryGeoPackage(context, query)).toEqual([{ q0: "first", q2099: "last" }]);
  });
});

describe("writeFileGeodatabase", () => {
  test("reports each renamed field", async () => {
    const { notices } = await writeEdgeCaseSurvey(writeFileGeodatabase);

    expect(notices).toContainEqual(
      buildNotice("renamed", "shape → shape_, objectid → objectid_, select → select_, Owner → Owner_2."),
    );
  });

  test("lists 30 of many renamed fields, and has all of them in fields.csv", async () => {
    const questions = Array.from({ length: 40 }, (_, index) => buildQuestion(`q.${index}`));

    const context = await writeSurvey(writeFileGeodatabase, questions, []);

    expect(context.notices).toContainEqual(buildNotice("renamed", "q.29 → q_29 and 10 more."));
    expect(readCsv(await readOutput(context, "fields.csv")).at(-1)).toMatchObject({
      column: "q.39",
      field: "q_39",
    });
  });
});

test.each([writeShapefile, writeFileGeodatabase, writeGeoPackage])(
  "$name fails with GDAL's message when GDAL cannot write",
  async (writeExport) => {
    const context = await createExportContext(buildDefinition(), [{ species: "oak" }]);
    await rm(context.outputDirectory, { recursive: true });

    await expect(writeExport(context)).rejects.toThrow(/conversion of .* failed: ERROR/);
  },
);

describe("writeGeoJson", () => {
  test("writes each answer under its own name", async () => {
    const context = await writeEdgeCaseSurvey(writeGeoJson);

    expect(JSON.parse(await readOutput(context, "responses.geojson")).features).toMatchObject([
      { geometry: EDGE_CASE_POINT, properties: EDGE_CASE_SCALAR_ANSWERS },
      { geometry: null, properties: { ...UNLOCATED_SUBMISSION.answers, depth: null } },
    ]);
  });

  test("stays in WGS 84 when a projection is requested, and says so", async () => {
    const context = await writeEdgeCaseSurvey(writeGeoJson, { wkid: 27700 });

    expect(JSON.parse(await readOutput(context, "responses.geojson")).features[0].geometry).toEqual(
      EDGE_CASE_POINT,
    );
    expect(context.notices).toEqual([buildNotice("changed", "27700 was not applied")]);
  });

  test("writes an empty collection for no responses", async () => {
    const context = await writeSurvey(writeGeoJson, [LOCATION_QUESTION], []);

    const collection = JSON.parse(await readOutput(context, "responses.geojson"));
    expect(collection).toEqual({ type: "FeatureCollection", features: [] });
  });
});
