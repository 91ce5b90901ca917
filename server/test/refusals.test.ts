import { describe, expect } from "vitest";
import { MAP_SERVER_PATH, startSource, startWmsSource } from "./support/map-sources.ts";
import {
  buildXyzSource,
  createLayer,
  GEOJSON_SOURCE,
  requestTile,
  sendNewLayer,
  test,
  TOWN_GRID_POINT,
  uploadFeatures,
} from "./support/web-maps.ts";

describe("a problem's refusal", () => {
  test("gives the path of an invalid field", async ({ admin, webMapId }) => {
    const reply = await sendNewLayer(admin, webMapId, { type: "xyz", url: "not an address" });

    expect(reply.body.refusal).toEqual({ reason: "invalid_field", path: "body.source.url" });
  });

  test("gives the status of a tile source", async ({ admin, webMapId }) => {
    const source = await startSource(() => ({ status: 403, body: "" }));
    const { id } = await createLayer(admin, webMapId, buildXyzSource(source));

    const reply = await requestTile(admin, id);

    expect(reply.body.refusal).toEqual({ reason: "source_status", status: 403 });
  });

  test("gives the error code of an ArcGIS service", async ({ admin, webMapId }) => {
    const { baseUrl } = await startSource(() => ({ body: JSON.stringify({ error: { code: 499 } }) }));

    const reply = await sendNewLayer(admin, webMapId, { type: "arcgis", url: baseUrl + MAP_SERVER_PATH });

    expect(reply.body.refusal).toEqual({ reason: "arcgis_error", status: 499 });
  });

  test("lists the layers that a WMS offers", async ({ admin, webMapId }) => {
    const { baseUrl } = await startWmsSource({
      version: "1.3.0",
      crsName: "EPSG:27700",
      marker: TOWN_GRID_POINT,
    });

    const reply = await sendNewLayer(admin, webMapId, { type: "wms", url: baseUrl, layerNames: ["rivers"] });

    expect(reply.body.refusal).toEqual({
      reason: "wms_layer_missing",
      layerName: "rivers",
      offeredNames: ["roads"],
    });
  });

  test("gives the position of a feature whose latitude is first", async ({ admin, webMapId }) => {
    const { id } = await createLayer(admin, webMapId, GEOJSON_SOURCE);

    const reply = await uploadFeatures(admin, id, { type: "Point", coordinates: [35, 139] });

    expect(reply.body.refusal).toEqual({
      reason: "swapped_coordinates",
      featureNumber: 1,
      position: [35, 139],
    });
  });
});
