import proj4 from "proj4";
import { describe, expect } from "vitest";
import { getRingBounds } from "../src/modules/projections/geometry.ts";
import { test } from "./support/fixtures.ts";
import { TOWN_GRID_POINT, TOWN_POSITION } from "./support/web-maps.ts";

const METRES_PER_DEGREE = 111_320;

// Recorded with GDAL 3.6.2: echo LON LAT | gdaltransform -s_srs EPSG:4326 -t_srs EPSG:WKID -output_xy
// 102718 is Esri's name for EPSG:2263, and 54030 was recorded with -t_srs ESRI:54030.
const CONTROL_POINTS = [
  { wkid: 27700, lon: -0.1246, lat: 51.5007, x: 530269.902, y: 179640.717 },
  { wkid: 2263, lon: -73.9857, lat: 40.7484, x: 988212.237, y: 211939.279 },
  { wkid: 102718, lon: -73.9857, lat: 40.7484, x: 988212.237, y: 211939.279 },
  { wkid: 28992, lon: 4.8936, lat: 52.3731, x: 121385.852, y: 487361.626 },
  { wkid: 31467, lon: 9.1829, lat: 48.7758, x: 3513518.435, y: 5404271.421 },
  { wkid: 32633, lon: 14.4378, lat: 50.0755, x: 459772.016, y: 5547176.551 },
  { wkid: 23030, lon: -3.7038, lat: 40.4168, x: 440399.546, y: 4474464.786 },
  { wkid: 54030, lon: -4.08, lat: 52.73, x: -327831.972, y: 5607665.688 },
];

function buildWebMap(projectionWkid: number, [xmin, ymin, xmax, ymax]: number[]): object {
  return { title: "Town", projectionWkid, bookmarks: [{ name: "Centre", xmin, ymin, xmax, ymax }] };
}

describe("GET /projections/:wkid", () => {
  test.for([999, 5703, 4978, 104905])(
    "refuses %i, which is no map projection of the Earth",
    async (wkid, { admin }) => {
      const reply = await admin.get(`/projections/${wkid}`);

      expect(reply).toMatchObject({ status: 422, body: { code: "unknown_projection" } });
    },
  );

  test("describes an EPSG code", async ({ admin }) => {
    const reply = await admin.get("/projections/28992");

    expect(reply.body).toEqual({
      wkid: 28992,
      epsgCode: 28992,
      name: "Amersfoort / RD New",
      units: "metre",
      areaOfUse: {
        name: expect.stringContaining("Netherlands"),
        bounds: { west: 3.2, south: 50.75, east: 7.22, north: 53.7 },
      },
      proj4: expect.stringContaining("+proj=sterea"),
    });
  });

  test.for([
    { wkid: 102100, epsgCode: 3857, units: "metre" },
    { wkid: 102718, epsgCode: 2263, units: "US survey foot" },
    { wkid: 54030, epsgCode: null, units: "metre" },
    { wkid: 4326, epsgCode: 4326, units: "degree" },
    { wkid: 10592, epsgCode: 10592, units: "metre" },
    { wkid: 7405, epsgCode: 7405, units: "metre" },
  ])("gives $wkid the EPSG code $epsgCode and its units", async (projection, { admin }) => {
    const reply = await admin.get(`/projections/${projection.wkid}`);

    expect(reply.body).toMatchObject(projection);
  });
});

describe("a projection's proj4 definition", () => {
  // GDAL shifts the datum of 23030 differently in each country, which one definition cannot follow.
  test.for(CONTROL_POINTS.filter(({ wkid }) => wkid !== 23030))(
    "agrees with GDAL within 2 units in $wkid",
    async ({ wkid, lon, lat, x, y }, { admin }) => {
      const { body: projection } = await admin.get(`/projections/${wkid}`);

      const [easting, northing] = proj4("EPSG:4326", projection.proj4, [lon, lat]);

      expect(Math.hypot(easting - x, northing - y)).toBeLessThan(2);
    },
  );

  test("is null for a method that proj4js lacks", async ({ admin }) => {
    expect((await admin.get("/projections/54052")).body.proj4).toBeNull();
  });
});

describe("GET /projections", () => {
  test.for([
    { q: "27700", wkid: 27700 },
    { q: "epsg:2263", wkid: 2263 },
    { q: "102100", wkid: 102100 },
    { q: "british nat", wkid: 27700 },
    { q: "Netherlands", wkid: 28992 },
    { q: "United Kingdom", wkid: 27700 },
    { q: "utm 33n", wkid: 32633 },
    { q: "WGS84 UTM 33N", wkid: 32633 },
  ])("puts $wkid first for $q", async ({ q, wkid }, { admin }) => {
    const reply = await admin.get("/projections").query({ q });

    expect(reply.body.items[0].wkid).toBe(wkid);
  });

  test.for([
    { q: "utm", count: 20 },
    { q: "atlantis grid", count: 0 },
    { q: "104905", count: 0 },
  ])("returns $count projections for $q", async ({ q, count }, { admin }) => {
    expect((await admin.get("/projections").query({ q })).body.items).toHaveLength(count);
  });
});

test("GDAL stays usable after transforming 20,000 points", async ({ workers }) => {
  const points = Array.from({ length: 20_000 }, () => TOWN_GRID_POINT);

  const positions = await workers.maps.runTask("transformPoints", points, "EPSG:27700", "EPSG:4326");

  expect(positions[19_999]).toEqual(TOWN_POSITION.map((degrees) => expect.closeTo(degrees, 5)));
  expect(await workers.maps.runTask("findCoordinateSystem", 28992)).toMatchObject({ units: "metre" });
});

describe("a bookmark's bounds", () => {
  test.for(CONTROL_POINTS)(
    "agree with gdaltransform within 2 m in $wkid",
    async ({ wkid, lon, lat, x, y }, { admin }) => {
      const reply = await admin.post("/web-maps").send(buildWebMap(wkid, [x, y, x + 0.01, y + 0.01]));

      const { west, south } = reply.body.bookmarks[0].bounds;
      const errorDegrees = Math.hypot((west - lon) * Math.cos((lat * Math.PI) / 180), south - lat);
      expect(errorDegrees * METRES_PER_DEGREE).toBeLessThan(2);
    },
  );

  test("include an edge that bulges beyond its corners", async ({ admin }) => {
    const reply = await admin
      .post("/web-maps")
      .send(buildWebMap(32633, [100_000, 6_000_000, 900_000, 7_000_000]));

    // The corners are at 62.91°; the top edge reaches 63.129° on the central meridian.
    expect(reply.body.bookmarks[0].bounds.north).toBeCloseTo(63.129, 2);
  });

  test("have west above east across the antimeridian", async ({ admin }) => {
    const reply = await admin.post("/web-maps").send(buildWebMap(3460, [2122560, 4021771, 2144030, 4043771]));

    expect(reply.body.bookmarks[0].bounds).toMatchObject({
      west: expect.closeTo(179.9, 2),
      east: expect.closeTo(-179.9, 2),
    });
  });

  test("reach the pole that the bookmark encloses", () => {
    const bounds = getRingBounds([
      [0, -70],
      [120, -71],
      [-120, -72],
      [0, -70],
    ]);

    expect(bounds).toEqual({ west: -180, south: -90, east: 180, north: -70 });
  });

  test.for([
    { wkid: 4326, extent: [259000, 316000, 260000, 317000] },
    { wkid: 28992, extent: [9e6, 9e6, 9.1e6, 9.1e6] },
  ])("are refused outside the area of $wkid", async ({ wkid, extent }, { admin }) => {
    const reply = await admin.post("/web-maps").send(buildWebMap(wkid, extent));

    expect(reply).toMatchObject({
      status: 422,
      body: { detail: expect.stringContaining('bookmark "Centre"') },
    });
  });
});
