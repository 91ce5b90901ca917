import getPort from "get-port";
import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { startTileSource } from "./http-server";
import { projectToGrid } from "./national-grid";

const { xyzUrl, wmsUrl, stopTileSource } = await startTileSource(await getPort());
afterAll(stopTileSource);

function fetchTile(address: string) {
  return fetch(xyzUrl.replace("{z}/{x}/{y}", address));
}

function fetchMap(overrides: Record<string, string> = {}) {
  const parameters = new URLSearchParams({
    service: "WMS",
    version: "1.3.0",
    request: "GetMap",
    layers: "survey_plan",
    styles: "",
    crs: "EPSG:27700",
    bbox: "258050,316050,258250,316150",
    width: "200",
    height: "100",
    format: "image/png",
    transparent: "TRUE",
    ...overrides,
  });
  return fetch(`${wmsUrl}?${parameters}`);
}

async function readPixel(response: Response, left: number, top: number) {
  const image = sharp(await response.arrayBuffer()).extract({ left, top, width: 1, height: 1 });
  const [red, green, blue, alpha] = await image.ensureAlpha().raw().toBuffer();
  return { red, green, blue, alpha };
}

// The expected values are from `gdaltransform -s_srs EPSG:4326 -t_srs EPSG:27700`.
test.for([
  { lat: 52.722811, lon: -4.093322, easting: 258719.64, northing: 315962.84 },
  { lat: 52.7315, lon: -4.0825, easting: 259478.41, northing: 316908.03 },
  { lat: 52.737189, lon: -4.066678, easting: 260564.82, northing: 317509.97 },
])("projects $lat, $lon to within 2 m of GDAL", ({ lat, lon, easting, northing }) => {
  const { x, y } = projectToGrid({ lat, lon });

  expect(Math.hypot(x - easting, y - northing)).toBeLessThan(2);
});

test("an XYZ tile is a PNG of 256 px", async () => {
  const response = await fetchTile("16/32024/21428");

  const metadata = await sharp(await response.arrayBuffer()).metadata();
  expect(metadata).toMatchObject({ format: "png", width: 256, height: 256 });
});

test("the sea continues beyond the town's data", async () => {
  const pixel = await readPixel(await fetchTile("12/1990/1338"), 128, 128);

  expect(pixel).toEqual({ red: 0xa9, green: 0xd2, blue: 0xea, alpha: 255 });
});

test("an address outside the tile grid is not found", async () => {
  expect((await fetchTile("2/4/0")).status).toBe(404);
});

test("the WMS offers EPSG:27700 alone", async () => {
  const response = await fetch(`${wmsUrl}?SERVICE=WMS&REQUEST=GetCapabilities`);

  expect((await response.text()).match(/<CRS>.*<\/CRS>/g)).toEqual(["<CRS>EPSG:27700</CRS>"]);
});

test("the WMS draws a grid line at its easting", async () => {
  expect((await readPixel(await fetchMap(), 150, 50)).alpha).toBeGreaterThan(0);
});

test("the WMS leaves the sea transparent", async () => {
  expect((await readPixel(await fetchMap(), 148, 50)).alpha).toBe(0);
});

test.for([
  [{ crs: "EPSG:3857" }, "InvalidCRS"],
  [{ layers: "roads" }, "LayerNotDefined"],
  [{ format: "image/tiff" }, "InvalidFormat"],
  [{ request: "GetFeatureInfo" }, "OperationNotSupported"],
])("the WMS answers %o with %s", async ([overrides, expectedCode]) => {
  const response = await fetchMap(overrides);

  expect(await response.text()).toContain(`<ServiceException code="${expectedCode}">`);
});
