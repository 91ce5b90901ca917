import sharp from "sharp";
import { describe, expect } from "vitest";
import { parseWmsCapabilities } from "../src/modules/layers/wms-capabilities.ts";
import type { Point } from "../src/modules/projections/geometry.ts";
import { createImage, startSource, startWmsSource, type FakeSource } from "./support/map-sources.ts";
import {
  createLayer,
  locatePosition,
  measureMarkerError,
  requestTile,
  sendNewLayer,
  test,
  TOWN_GRID_POINT,
  TOWN_POSITION,
} from "./support/web-maps.ts";

const TOWN_WMS = { version: "1.3.0", crsName: "EPSG:27700", marker: TOWN_GRID_POINT } as const;

// Markers recorded with: echo LON LAT | gdaltransform -s_srs EPSG:4326 -t_srs CRS -output_xy
const STUTTGART = { position: [9.1829, 48.7758], crsName: "EPSG:31467", marker: [3513518.435, 5404271.421] };
const FIJI = { position: [-179.9, -16.6], crsName: "EPSG:3460", marker: [2144030.458, 4043771.215] };
const TOWN = { position: TOWN_POSITION, crsName: "EPSG:27700", marker: TOWN_GRID_POINT };
const WGS84 = { position: [-64.08, 72.73], marker: [-64.08, 72.73] };

const PLACEMENT_CASES = [
  { ...TOWN, version: "1.3.0", zoom: 18 },
  { ...TOWN, version: "1.3.0", zoom: 10 },
  { ...TOWN, version: "1.3.0", zoom: 3 },
  { ...TOWN, version: "1.3.0", zoom: 0 },
  { ...TOWN, version: "1.3.0", zoom: 18, crsName: "EPSG:3857", marker: [-454183.522, 6933210.556] },
  { ...TOWN, version: "1.1.1", zoom: 18, crsName: "EPSG:900913", marker: [-454183.522, 6933210.556] },
  { ...STUTTGART, version: "1.3.0", zoom: 15, isNorthingFirst: true },
  { ...STUTTGART, version: "1.1.1", zoom: 15 },
  { ...FIJI, version: "1.3.0", zoom: 9, bounds: [176, -21, -178, -12] },
  { ...WGS84, version: "1.3.0", zoom: 12, crsName: "EPSG:4326", isNorthingFirst: true },
  { ...WGS84, version: "1.3.0", zoom: 0, crsName: "CRS:84" },
  { ...WGS84, version: "1.1.1", zoom: 5, crsName: "EPSG:4326" },
];

function buildWmsSource({ baseUrl }: FakeSource, layerNames = ["roads"]) {
  return {
    type: "wms" as const,
    url: `${baseUrl}/wms?map=town&service=wms&request=GetCapabilities`,
    layerNames,
  };
}

describe("saving a WMS layer", () => {
  test("refuses an unknown layer name and lists the service's", async ({ admin, webMapId }) => {
    const source = await startWmsSource(TOWN_WMS);

    const reply = await sendNewLayer(admin, webMapId, buildWmsSource(source, ["rivers"]));

    expect(reply.body).toMatchObject({
      code: "invalid_layer_source",
      detail: expect.stringMatching(/"rivers".*roads/),
    });
  });

  test("refuses a reply that is not a capabilities document", async ({ admin, webMapId }) => {
    const source = await startSource(() => ({ body: "<html><body>Sign in</body></html>" }));

    const reply = await sendNewLayer(admin, webMapId, buildWmsSource(source));

    expect(reply).toMatchObject({ status: 422, body: { code: "invalid_layer_source" } });
  });

  test("refuses a service with no known coordinate system", async ({ admin, webMapId }) => {
    const source = await startWmsSource({ ...TOWN_WMS, crsName: "EPSG:999" });

    const reply = await sendNewLayer(admin, webMapId, buildWmsSource(source));

    expect(reply.body).toMatchObject({
      code: "invalid_layer_source",
      detail: expect.stringContaining("EPSG:999"),
    });
  });

  test("takes the bounds that the layer inherits", async ({ admin, webMapId }) => {
    const source = await startWmsSource({ ...TOWN_WMS, bounds: [-5, 52, -4, 53] });

    const layer = await createLayer(admin, webMapId, buildWmsSource(source));

    expect(layer.bounds).toEqual({ west: -5, south: 52, east: -4, north: 53 });
  });

  test("offers only the coordinate systems that all its layers have", () => {
    const capabilities = `<WMS_Capabilities version="1.3.0"><Capability><Layer><CRS>EPSG:27700</CRS>
      <Layer><Name>1</Name><CRS>EPSG:3857</CRS></Layer><Layer><Name>2</Name></Layer>
    </Layer></Capability></WMS_Capabilities>`;

    expect(parseWmsCapabilities(Buffer.from(capabilities), ["1", "2"]).crsNames).toEqual(["EPSG:27700"]);
  });

  test.for([
    { label: "UTF-8", encoding: "utf8", name: "Gewässer" },
    { label: "ISO-8859-1", encoding: "latin1", name: "Gewässer" },
    { label: "US-ASCII", encoding: "ascii", name: "Gew&#228;sser" },
    { label: "ISO-8859-1", encoding: "utf8", name: "Gewässer" },
  ] as const)(
    "finds the layer $name in $encoding that is declared as $label",
    ({ label, encoding, name }) => {
      const capabilities = `<?xml version='1.0' encoding='${label}'?><WMS_Capabilities version="1.3.0"><Capability>
      <Layer><Name>${name}</Name><CRS>EPSG:3857</CRS></Layer>
    </Capability></WMS_Capabilities>`;

      const { crsNames } = parseWmsCapabilities(Buffer.from(capabilities, encoding), ["Gewässer"]);

      expect(crsNames).toEqual(["EPSG:3857"]);
    },
  );
});

describe("a WMS tile", () => {
  test.for(PLACEMENT_CASES)(
    "puts a known point within a pixel from $version in $crsName at zoom $zoom",
    async ({ position, zoom, ...options }, { admin, webMapId }) => {
      const { id } = await createLayer(admin, webMapId, buildWmsSource(await startWmsSource(options)));

      expect(await measureMarkerError(admin, id, position, zoom)).toBeLessThan(1);
    },
  );

  test("is drawn from a layer whose name has a space", async ({ admin, webMapId }) => {
    const source = await startWmsSource({ ...TOWN_WMS, layerName: "Main Roads" });
    const { id } = await createLayer(admin, webMapId, buildWmsSource(source, ["Main Roads"]));

    const reply = await requestTile(admin, id, locatePosition(TOWN_POSITION, 15).tilePath);

    expect(reply.status).toBe(200);
  });

  test("is warped with no gap at its edges", async ({ admin, webMapId }) => {
    const source = await startWmsSource(TOWN_WMS);
    const { id } = await createLayer(admin, webMapId, buildWmsSource(source));
    source.createReply = async () => ({ body: await createImage() });

    const reply = await requestTile(admin, id, locatePosition(TOWN_POSITION, 15).tilePath);

    expect((await sharp(reply.body).stats()).isOpaque).toBe(true);
  });

  test.for(["exceptions=application/vnd.ogc.se_inimage", "srs=EPSG:4326"])(
    "is requested without the pasted URL's %s",
    async (parameter, { admin, webMapId }) => {
      const source = await startWmsSource(TOWN_WMS);
      const { id } = await createLayer(admin, webMapId, {
        ...buildWmsSource(source),
        url: `${source.baseUrl}/?${parameter}`,
      });

      await requestTile(admin, id, locatePosition(TOWN_POSITION, 15).tilePath).expect(200);

      expect(decodeURIComponent(source.requests[1].url.search)).not.toContain(parameter);
    },
  );

  test("is empty outside the area of its coordinate system", async ({ admin, webMapId }) => {
    const { id } = await createLayer(admin, webMapId, buildWmsSource(await startWmsSource(TOWN_WMS)));
    const sydney: Point = [151.2, -33.9];

    const reply = await requestTile(admin, id, locatePosition(sydney, 10).tilePath);

    expect(reply.status).toBe(204);
  });

  test.for([{ body: "<ServiceExceptionReport/>" }, { status: 404 }])(
    "fails when the service answers %j",
    async (sourceReply, { admin, webMapId }) => {
      const source = await startWmsSource(TOWN_WMS);
      const { id } = await createLayer(admin, webMapId, buildWmsSource(source));
      source.createReply = () => sourceReply;

      const reply = await requestTile(admin, id, locatePosition(TOWN_POSITION, 15).tilePath);

      expect(reply).toMatchObject({ status: 502, body: { code: "layer_source_unavailable" } });
    },
  );
});
