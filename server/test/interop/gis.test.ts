import { execFile, execFileSync } from "node:child_process";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { promisify } from "node:util";
import { MAX_TEXT_ANSWER_LENGTH, type Geopoint } from "@cairnfield/form-engine";
import type { Feature } from "geojson";
import { describe, expect } from "vitest";
import { getAttachmentPath } from "../../src/modules/datasets/rows.ts";
import {
  writeFileGeodatabase,
  writeGeoPackage,
  writeShapefile,
} from "../../src/modules/exports/gis/writers.ts";
import type { DataExportRequest } from "../../src/modules/exports/schemas.ts";
import {
  COMPLETE_SUBMISSION,
  createEdgeCaseSurvey,
  EDGE_CASE_DEFECT_ROWS,
  EDGE_CASE_DEFINITION,
  EDGE_CASE_LOCATION,
  EDGE_CASE_SCALAR_ANSWERS,
  EDGE_CASE_STEM_POINT,
  EDGE_CASE_STEM_ROWS,
  LONG_TEXT,
  UNLOCATED_SUBMISSION,
} from "../support/edge-case-survey.ts";
import { createExportContext } from "../support/export-context.ts";
import { readCsv, readZip, runExport } from "../support/exports.ts";
import { buildDefinition, buildQuestion } from "../support/factories.ts";
import { test as baseTest } from "../support/fixtures.ts";
import { createTemporaryDirectory } from "../support/temporary-directory.ts";

type Cells = Record<string, unknown>;
type Row = { geometry: unknown; properties: Cells };
type Tables = Record<"responses" | "stems" | "defects", Row[]>;

const TABLE_NAMES = ["responses", "stems", "defects"] as const;
const RESPONSE_ID = COMPLETE_SUBMISSION.id;
const BRITISH_GRID_WKID = 27700;
const UTC_CHECKED_AT = "2026-03-01T18:15:10.250Z";

async function runGdal(program: string, ...args: string[]): Promise<string> {
  const { stdout, stderr } = await promisify(execFile)(program, args);
  expect(stderr).toBe("");
  return stdout;
}

async function readFeatures(path: string, layerName: string, ...args: string[]): Promise<Feature[]> {
  return JSON.parse(await runGdal("ogr2ogr", "-f", "GeoJSON", "/vsistdout/", path, layerName, ...args))
    .features;
}

/** GDAL rounds this number to -0.3 whenever it prints it, so only a filter shows that it read every digit. */
async function readExactDepth(path: string): Promise<number | undefined> {
  const { depth } = EDGE_CASE_SCALAR_ANSWERS;
  const matches = await readFeatures(path, "responses", "-where", `depth = ${depth} and depth < -0.3`);
  return matches.length === 1 ? depth : undefined;
}

/** Reads the edge case survey's layers. A record of `mapping` renames a field to its column, unless it is an added one. */
async function readTables(
  getPath: (layerName: string) => string,
  mapping: Record<string, string>[] = [],
): Promise<Tables> {
  const tables: Tables = { responses: [], stems: [], defects: [] };
  for (const layerName of TABLE_NAMES) {
    const renames = mapping.filter(({ layer, field }) => layer === layerName && !field?.endsWith("_local"));
    const columnsByField = new Map(renames.map(({ field, column }) => [field, column]));
    for (const { geometry, properties } of await readFeatures(getPath(layerName), layerName)) {
      const cells = Object.entries(properties ?? {}).map(([field, cell]) => [
        columnsByField.get(field) ?? field,
        cell,
      ]);
      tables[layerName].push({ geometry, properties: Object.fromEntries(cells) });
    }
  }
  Object.assign(tables.responses[0]?.properties ?? {}, { depth: await readExactDepth(getPath("responses")) });
  return tables;
}

/** Where the system's gdaltransform puts `geopoint`, to within 5 mm. */
function getExpectedPoint({ lon, lat }: Geopoint, srs?: string): object {
  if (!srs) return { type: "Point", coordinates: [lon, lat] };
  const args = ["-s_srs", "EPSG:4326", "-t_srs", srs, "-output_xy"];
  const output = execFileSync("gdaltransform", args, { input: `${lon} ${lat}\n`, encoding: "utf8" });
  return { type: "Point", coordinates: output.split(" ").map((text) => expect.closeTo(Number(text), 2)) };
}

function getGeopointCells(name: string, { lat, lon, accuracyM, source }: Geopoint): Cells {
  return {
    [`${name}_lat`]: lat,
    [`${name}_lon`]: lon,
    [`${name}_accuracy_m`]: accuracyM,
    [`${name}_source`]: source,
  };
}

function getExpectedTables(answers: Cells, srs?: string): Tables {
  const [firstStemId, secondStemId] = EDGE_CASE_STEM_ROWS.map(({ id }) => `${RESPONSE_ID}_${id}`);
  const filePaths = COMPLETE_SUBMISSION.attachments.map((file) => [
    file.questionName,
    getAttachmentPath(RESPONSE_ID, file),
  ]);
  const completeCells = {
    ...answers,
    ...Object.fromEntries(filePaths),
    ...getGeopointCells("location", EDGE_CASE_LOCATION),
    response_id: RESPONSE_ID,
    hazards: "wires road",
  };
  return {
    responses: [
      { geometry: getExpectedPoint(EDGE_CASE_LOCATION, srs), properties: completeCells },
      {
        geometry: null,
        properties: { ...UNLOCATED_SUBMISSION.answers, response_id: UNLOCATED_SUBMISSION.id, balance: null },
      },
    ],
    stems: [
      {
        geometry: getExpectedPoint(EDGE_CASE_STEM_POINT, srs),
        properties: {
          row_id: firstStemId,
          response_id: RESPONSE_ID,
          girth: 1.25,
          ...getGeopointCells("stem_point", EDGE_CASE_STEM_POINT),
        },
      },
      { geometry: null, properties: { row_id: secondStemId, response_id: RESPONSE_ID, girth: 3 } },
    ],
    defects: EDGE_CASE_DEFECT_ROWS.map((row, index) => ({
      geometry: null,
      properties: { ...row.answers, parent_row_id: firstStemId, row_number: index + 1 },
    })),
  };
}

async function readCsvFile(directory: string, fileName: string): Promise<Record<string, string>[]> {
  return readCsv(await readFile(join(directory, fileName)));
}

interface GisFixtures {
  /** Exports the edge case survey through the API, and returns the directory of the unpacked download. */
  exportSurvey: (options: Partial<DataExportRequest>) => Promise<string>;
}

const test = baseTest.extend<GisFixtures>({
  exportSurvey: ({ admin, runJobs }, provide) =>
    provide(async (options) => {
      const { fileName, content } = await runExport(
        admin,
        runJobs,
        await createEdgeCaseSurvey(admin),
        options,
      );
      const files = fileName?.endsWith(".gpkg") ? { "survey.gpkg": content } : await readZip(content);
      const directory = await createTemporaryDirectory();
      for (const [path, fileContent] of Object.entries(files)) {
        await mkdir(dirname(join(directory, path)), { recursive: true });
        await writeFile(join(directory, path), fileContent);
      }
      return directory;
    }),
});

describe("GDAL reads what was submitted from an exported", () => {
  const srs = `EPSG:${BRITISH_GRID_WKID}`;
  const { Owner, checked_at, ...otherAnswers } = EDGE_CASE_SCALAR_ANSWERS;

  test("shapefile", async ({ exportSurvey }) => {
    const directory = await exportSurvey({ format: "shapefile", wkid: BRITISH_GRID_WKID });

    const tables = await readTables(() => directory, await readCsvFile(directory, "fields.csv"));

    const answers = { ...EDGE_CASE_SCALAR_ANSWERS, long_text: LONG_TEXT.slice(0, 127) };
    expect(tables).toMatchObject(getExpectedTables(answers, srs));
    expect(await readCsvFile(directory, "full_text.csv")).toEqual([
      { layer: "responses", id: RESPONSE_ID, field: "long_text", text: LONG_TEXT },
    ]);
  });

  test("file geodatabase", async ({ exportSurvey }) => {
    const directory = await exportSurvey({ format: "filegdb", wkid: BRITISH_GRID_WKID });

    const path = join(directory, "edge_case_survey.gdb");
    const tables = await readTables(() => path, await readCsvFile(directory, "fields.csv"));

    const answers = {
      ...EDGE_CASE_SCALAR_ANSWERS,
      planted_on: "1987-10-16T00:00:00Z",
      // Older versions of GDAL read whole seconds.
      checked_at: expect.stringMatching(/^2026-03-01T18:15:10(\.250)?Z$/),
      checked_at_local: checked_at,
    };
    expect(tables).toMatchObject(getExpectedTables(answers, srs));
  });

  test("GeoPackage", async ({ exportSurvey }) => {
    const directory = await exportSurvey({ format: "geopackage", wkid: BRITISH_GRID_WKID });

    const tables = await readTables(() => join(directory, "survey.gpkg"));

    const answers = {
      ...otherAnswers,
      Owner_2: Owner,
      checked_at: UTC_CHECKED_AT,
      checked_at_local: checked_at,
    };
    expect(tables).toMatchObject(getExpectedTables(answers, srs));
  });

  test("GeoJSON file", async ({ exportSurvey }) => {
    const directory = await exportSurvey({ format: "geojson" });

    const tables = await readTables((layerName) => join(directory, `${layerName}.geojson`));

    // GDAL takes "07:05" for a time, and prints it with seconds.
    const answers = { ...EDGE_CASE_SCALAR_ANSWERS, visit_time: expect.stringMatching(/^07:05(:00)?$/) };
    expect(tables).toMatchObject(getExpectedTables(answers));
  });
});

describe.each([
  { writeExport: writeShapefile, fileName: "responses.shp" },
  { writeExport: writeFileGeodatabase, fileName: "survey.gdb" },
  { writeExport: writeGeoPackage, fileName: "survey.gpkg" },
])("$fileName", ({ writeExport, fileName }) => {
  test.for([
    { wkid: 28992, srs: "EPSG:28992", name: "Amersfoort / RD New" },
    // Its authority puts the northing first.
    { wkid: 3035, srs: "EPSG:3035", name: "LAEA Europe" },
    { wkid: 102100, srs: "EPSG:3857", name: "Pseudo-Mercator" },
    { wkid: 54009, srs: "ESRI:54009", name: "World_Mollweide" },
  ])("declares and applies projection $wkid", async ({ wkid, srs, name }) => {
    const location: Geopoint = { lat: 53.1, lon: 7.1, accuracyM: null, source: "map" };
    const context = await createExportContext(EDGE_CASE_DEFINITION, [{ location }], { wkid });

    await writeExport(context);

    const path = join(context.outputDirectory, fileName);
    expect(await runGdal("ogrinfo", "-so", path, "responses")).toContain(name);
    expect(await readFeatures(path, "responses")).toMatchObject([
      { geometry: getExpectedPoint(location, srs) },
    ]);
  });

  test("is a point layer with its fields when no response matches", async () => {
    const context = await createExportContext(EDGE_CASE_DEFINITION, []);

    await writeExport(context);

    const summary = await runGdal("ogrinfo", "-so", join(context.outputDirectory, fileName), "responses");
    expect(summary).toMatch(/Geometry: Point\nFeature Count: 0\n.*\nremarks: String/s);
  });
});

describe.each([
  { writeExport: writeFileGeodatabase, fileName: "survey.gdb" },
  { writeExport: writeGeoPackage, fileName: "survey.gpkg" },
])("$fileName", ({ writeExport, fileName }) => {
  test("gives a single choice a coded-value domain", async () => {
    const context = await createExportContext(EDGE_CASE_DEFINITION, []);

    await writeExport(context);

    const path = join(context.outputDirectory, fileName);
    expect(await runGdal("ogrinfo", "-so", path, "responses")).toMatch(
      /^species: String.*domain name=species$/m,
    );
    expect(await runGdal("ogrinfo", "-fielddomain", "species", path)).toMatch(
      /007: Ash & elm\s+oak: English oak/,
    );
  });

  test("keeps the longest text answer, and the first and last dates", async () => {
    const answerSets = [
      { remarks: "木".repeat(MAX_TEXT_ANSWER_LENGTH), planted_on: "0001-01-01" },
      { remarks: " padded ", planted_on: "9999-12-31" },
    ];
    const context = await createExportContext(EDGE_CASE_DEFINITION, answerSets);

    await writeExport(context);

    expect(await readFeatures(join(context.outputDirectory, fileName), "responses")).toMatchObject(
      answerSets.map(({ remarks, planted_on }) => ({
        properties: { remarks, planted_on: expect.stringContaining(planted_on) },
      })),
    );
  });

  test("has a table for a repeat with an Arabic name or a system table's name", async () => {
    const questions = ["السيقان", "gpkg_contents"].flatMap((name, index) => [
      buildQuestion(name, { type: "repeat" }),
      buildQuestion(`girth${index}`, { parentRepeatId: name }),
    ]);
    const context = await createExportContext(buildDefinition({ questions }), []);

    await writeExport(context);

    const summary = await runGdal("ogrinfo", join(context.outputDirectory, fileName));
    expect(summary).toMatch(/السيقان \(None\).*x_gpkg_contents \(None\)/s);
  });
});

test.for([
  ['Depth <m> & "sign"', 'Depth <m> & "sign"'],
  ["النوع\n🌳؟", "النوع ؟"],
  ["a".repeat(300), "a".repeat(230)],
])("a geodatabase has an alias for the label %j", async ([label = "", expectedAlias]) => {
  const questions = [buildQuestion("depth", { labels: { en: label } })];
  const context = await createExportContext(buildDefinition({ questions }), []);

  await writeFileGeodatabase(context);

  const summary = await runGdal("ogrinfo", "-so", join(context.outputDirectory, "survey.gdb"), "responses");
  expect(summary).toContain(`depth: String (255.0), alternative name="${expectedAlias}"`);
});
