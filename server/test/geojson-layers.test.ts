import sharp from "sharp";
import { describe, expect } from "vitest";
import { MAX_IMPORT_BYTES } from "../src/imports/limits.ts";
import { parseFeatureFile } from "../src/modules/layers/feature-file.ts";
import type { Layer } from "../src/modules/layers/schemas.ts";
import {
  createLayer,
  GEOJSON_SOURCE,
  locatePosition,
  measureMarkerError,
  requestTile,
  test as baseTest,
  TOWN_GRID_POINT,
  TOWN_POSITION,
  uploadFeatures,
} from "./support/web-maps.ts";

const LAYER_COLOR = [0x1d, 0x4e, 0xd8, 255];
const TOWN_TILE_PATH = locatePosition(TOWN_POSITION, 15).tilePath;

const test = baseTest.extend<{ layer: Layer }>({
  layer: async ({ admin, webMapId }, provide) =>
    provide(await createLayer(admin, webMapId, GEOJSON_SOURCE, { maxZoom: 22 })),
});

function buildCollection(...geometries: (object | null)[]): object {
  return {
    type: "FeatureCollection",
    features: geometries.map((geometry) => ({ type: "Feature", geometry })),
  };
}

function buildPoint(coordinates: unknown[] = TOWN_POSITION): object {
  return { type: "Point", coordinates };
}

function buildSquare(radius: number): number[][] {
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(([x, y]) => [x * radius, y * radius]);
}

function parseDocument(document: object | string): ReturnType<typeof parseFeatureFile> {
  return parseFeatureFile(Buffer.from(typeof document === "string" ? document : JSON.stringify(document)));
}

async function readPixel(image: Buffer, left: number, top: number): Promise<number[]> {
  return [...(await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

describe("a GeoJSON file", () => {
  test.for([
    { document: '{"type": "Feat', cause: "not JSON" },
    { document: "", cause: "file is empty" },
    { document: 'Trees\r\n{"type": "Point"}', cause: 'not GeoJSON: it starts with "Trees"' },
    { document: { name: "Trees" }, cause: "expected a GeoJSON type" },
    { document: '{"type": "Point", "coordinates": [-4,5, 52,7]}', cause: "[-4,5, 52,7] has decimal commas" },
    { document: buildCollection(null), cause: "no feature with a geometry" },
    { document: { geometryType: "esriGeometryPoint", features: [] }, cause: "Esri JSON" },
    {
      document: buildCollection(buildPoint(), buildPoint([1, "2"])),
      cause: "feature 2: geometry.coordinates.1",
    },
    {
      document: buildCollection(buildPoint(TOWN_GRID_POINT)),
      cause: 'look projected; export the file in WGS 84, or add a "crs"',
    },
    { document: buildCollection(buildPoint([-33.9, 151.2])), cause: "longitude must come before latitude" },
    {
      document: { ...buildPoint(), crs: { type: "link", properties: { href: "a.prj" } } },
      cause: "names no EPSG code",
    },
    {
      document: { ...buildPoint(), crs: { properties: { name: "EPSG:27700" } } },
      cause: "look like degrees",
    },
    { document: { type: "LineString", coordinates: Array(200_000).fill(1) }, cause: "not valid GeoJSON" },
  ])("is refused with: $cause", async ({ document, cause }) => {
    await expect(parseDocument(document)).rejects.toThrow(cause);
  });

  test.for([
    { form: "a byte order mark", document: `\uFEFF${JSON.stringify(buildPoint())}` },
    { form: "CRLF", document: JSON.stringify(buildPoint(), null, 2).replaceAll("\n", "\r\n") },
    { form: "upper case", document: JSON.stringify(buildCollection(buildPoint())).toUpperCase() },
    { form: "a capitalized member name", document: { type: "Feature", Geometry: buildPoint() } },
    { form: "a single feature", document: { type: "Feature", geometry: buildPoint() } },
    { form: "heights", document: buildPoint([...TOWN_POSITION, 12, null]) },
    { form: "empty geometries", document: buildCollection(null, buildPoint([]), buildPoint()) },
    { form: "a geometry collection", document: { type: "GeometryCollection", geometries: [buildPoint()] } },
    {
      form: "the CRS84 name",
      document: { ...buildPoint(), crs: { properties: { name: "urn:ogc:def:crs:OGC:1.3:CRS84" } } },
    },
  ])("with $form gives the plain file's result", async ({ document }) => {
    expect(await parseDocument(document)).toEqual(await parseDocument(buildCollection(buildPoint())));
  });

  test("has bounds across the antimeridian when its features surround it", async () => {
    const { bounds } = await parseDocument(buildCollection(buildPoint([179, -17]), buildPoint([-179, -16])));

    expect(bounds).toEqual({ west: 179, south: -17, east: -179, north: -16 });
  });

  test("keeps a projected line short across the antimeridian", async () => {
    const coordinates = [
      [2_122_000, 4_043_771],
      [2_144_030, 4_043_771],
    ];

    const { bounds } = await parseDocument({
      type: "LineString",
      coordinates,
      crs: { properties: { name: "EPSG:3460" } },
    });

    expect(bounds).toMatchObject({ west: expect.closeTo(179.9, 1), east: expect.closeTo(-179.9, 1) });
  });
});

describe("PUT /layers/:id/features", () => {
  test("refuses a layer of another type", async ({ admin, xyzLayer }) => {
    expect((await uploadFeatures(admin, xyzLayer.id, buildPoint())).status).toBe(422);
  });

  test("keeps the stored features after a bad file", async ({ admin, layer }) => {
    await uploadFeatures(admin, layer.id, buildPoint()).expect(200);

    const reply = await uploadFeatures(admin, layer.id, "{");

    expect(reply).toMatchObject({ status: 422, body: { code: "invalid_file" } });
    expect((await requestTile(admin, layer.id, TOWN_TILE_PATH)).status).toBe(200);
  });

  test("refuses a file over 25 MB", async ({ admin, layer }) => {
    await uploadFeatures(admin, layer.id, " ".repeat(MAX_IMPORT_BYTES + 1)).expect(413);
  });

  test.for(["urn:ogc:def:crs:EPSG::27700", "EPSG:27700"])(
    "projects a file whose crs is %s",
    async (name, { admin, layer }) => {
      const crs = { type: "name", properties: { name } };

      await uploadFeatures(admin, layer.id, { ...buildCollection(buildPoint(TOWN_GRID_POINT)), crs }).expect(
        200,
      );

      expect(await measureMarkerError(admin, layer.id, TOWN_POSITION, 18)).toBeLessThan(1);
    },
  );

  test("changes the revision for new features", async ({ admin, layer }) => {
    const { body: updatedLayer } = await uploadFeatures(admin, layer.id, buildPoint()).expect(200);

    expect(updatedLayer.revision).not.toBe(layer.revision);
  });

  test("keeps the revision for the same features", async ({ admin, layer }) => {
    const { body: firstResult } = await uploadFeatures(admin, layer.id, buildPoint()).expect(200);

    const { body: secondResult } = await uploadFeatures(admin, layer.id, buildPoint()).expect(200);

    expect(secondResult.revision).toBe(firstResult.revision);
  });
});

describe("a GeoJSON tile", () => {
  test("is empty before a file is uploaded", async ({ admin, layer }) => {
    expect((await requestTile(admin, layer.id)).status).toBe(204);
  });

  test("is empty between features", async ({ admin, layer }) => {
    await uploadFeatures(admin, layer.id, buildCollection(buildPoint([-5, 52]), buildPoint([-3, 53]))).expect(
      200,
    );

    expect((await requestTile(admin, layer.id, TOWN_TILE_PATH)).status).toBe(204);
  });

  test.for([0, 22])("puts a point within a pixel at zoom %i", async (zoom, { admin, layer }) => {
    await uploadFeatures(admin, layer.id, buildPoint()).expect(200);

    expect(await measureMarkerError(admin, layer.id, TOWN_POSITION, zoom)).toBeLessThan(1);
  });

  test("draws a point on a tile's corner in the neighbouring tile too", async ({ admin, layer }) => {
    await uploadFeatures(admin, layer.id, buildPoint([0.001, -0.001])).expect(200);

    const { body: image } = await requestTile(admin, layer.id, "1/0/0");

    expect(await readPixel(image, 255, 255)).toEqual(LAYER_COLOR);
  });

  test("puts a projected point east of the antimeridian within a pixel", async ({ admin, layer }) => {
    const crs = { properties: { name: "EPSG:3460" } };
    await uploadFeatures(admin, layer.id, { ...buildPoint([2144030.458, 4043771.215]), crs }).expect(200);

    expect(await measureMarkerError(admin, layer.id, [-179.9, -16.6], 9)).toBeLessThan(1);
  });

  test("fills a polygon lightly, with no outline where the tile cuts it", async ({ admin, layer }) => {
    await uploadFeatures(admin, layer.id, { type: "Polygon", coordinates: [buildSquare(40)] }).expect(200);

    const { body: image } = await requestTile(admin, layer.id, "4/8/8");

    expect((await sharp(image).stats()).channels[3]).toMatchObject({ min: 30, max: 30 });
  });

  test("leaves a polygon's hole clear", async ({ admin, layer }) => {
    await uploadFeatures(admin, layer.id, {
      type: "Polygon",
      coordinates: [buildSquare(40), buildSquare(10)],
    });

    const { body: image } = await requestTile(admin, layer.id, "4/8/8");

    expect(await readPixel(image, 5, 5)).toEqual([0, 0, 0, 0]);
  });

  test("draws a line in the layer's new colour", async ({ admin, layer }) => {
    await uploadFeatures(admin, layer.id, {
      type: "LineString",
      coordinates: [
        [-90, 0],
        [90, 0],
      ],
    });
    await requestTile(admin, layer.id, "0/0/0").expect(200);
    await admin.patch(`/layers/${layer.id}`).send({ source: { type: "geojson", color: "#ff0000" } });

    const { body: image } = await requestTile(admin, layer.id, "0/0/0");

    expect(await readPixel(image, 128, 128)).toEqual([255, 0, 0, 255]);
  });
});
